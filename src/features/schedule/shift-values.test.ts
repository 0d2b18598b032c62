import {
  blankShift,
  bodyOfNewShift,
  bodyOfShiftEdit,
  hoursOf,
} from './shift-values';

const ZONE = 'America/Chicago';
const opened = {
  ...blankShift('2027-02-08'),
  siteId: { id: 'tower', label: 'Tower' },
  userId: { id: 'sam', label: 'Sam' },
  repeatWeekly: true,
  weekdays: [3, 5],
};

test('an end before the start falls on the next day', () => {
  expect(hoursOf({ ...opened, start: '22:00', end: '06:00' }, ZONE)).toEqual({
    start: '2027-02-09T04:00:00.000Z',
    end: '2027-02-09T12:00:00.000Z',
  });
});

test.each([
  [{ date: '' }, 'required', 'date'],
  [{ end: '' }, 'required', 'end'],
  [{ end: '18:00' }, 'end_before_start', 'end'],
  [{ end: '10:01' }, 'shift_too_long', 'end'],
])('%j is refused as %s, beside %s', (typed, code, field) => {
  expect(() => bodyOfNewShift({ ...opened, ...typed }, ZONE)).toThrow(
    expect.objectContaining({ code, details: { field } }),
  );
});

test('an edit names only what changed', () => {
  const userId = { id: 'luis', label: 'Luis' };
  expect(
    bodyOfShiftEdit({ ...opened, userId, weekdays: [5, 3] }, opened, ZONE),
  ).toEqual({ userId, scope: 'this' });
});

test('a change to the repeat reaches the following shifts', () => {
  expect(bodyOfShiftEdit({ ...opened, weekdays: [3] }, opened, ZONE)).toEqual({
    repeatWeekly: true,
    weekdays: [3],
    scope: 'following',
  });
  expect(
    bodyOfShiftEdit({ ...opened, repeatWeekly: false }, opened, ZONE),
  ).toEqual({ repeatWeekly: false, scope: 'following' });
});
