import { Settings } from 'luxon';
import { toIso } from './durations';
import { instantAt } from './workdays';

afterAll(() => {
  Settings.now = Date.now;
});

test.each([
  ['summer', '2027-07-01', '01:15', '2027-11-07T06:15:00.000Z'],
  ['winter', '2027-12-01', '01:45', '2027-11-07T06:45:00.000Z'],
])(
  'a time that the clocks repeat is the first, when asked in %s',
  (_, today, time, instant) => {
    Settings.now = () => Date.parse(today);
    Settings.resetCaches();
    expect(toIso(instantAt('2027-11-07', time, 'America/Chicago'))).toBe(
      instant,
    );
  },
);
