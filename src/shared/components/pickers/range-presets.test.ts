import { rangePresets } from './range-presets';

test('presets follow the first day of the week and the length of each month', () => {
  expect(rangePresets('2028-03-01', 7)).toMatchObject({
    thisWeek: { from: '2028-02-27', to: '2028-03-04' },
    lastWeek: { from: '2028-02-20', to: '2028-02-26' },
    thisMonth: { from: '2028-03-01', to: '2028-03-31' },
    lastMonth: { from: '2028-02-01', to: '2028-02-29' },
  });
});
