import { rangeBeside, rangeToClose, weeksOf } from './pay-ranges';

const days = (from, to) => ({ from: `2027-${from}`, to: `2027-${to}` });

test.each([
  [days('02-01', '02-14'), days('02-15', '02-28')],
  [days('02-01', '02-15'), days('02-16', '02-28')],
  [days('02-16', '02-28'), days('03-01', '03-15')],
  [days('03-01', '03-31'), days('04-01', '04-30')],
  [days('03-08', '03-14'), days('03-15', '03-21')],
])('%j is followed by %j', (earlier, later) => {
  expect(rangeBeside(earlier, 1)).toEqual(later);
  expect(rangeBeside(later, -1)).toEqual(earlier);
});

test('the period to close is a reopened one, else the next, else the last two weeks', () => {
  const due = periods => rangeToClose(periods, '2027-03-03', 1);
  const first = days('01-04', '01-10');
  const second = { ...days('01-11', '01-17'), status: 'locked' };
  const reopened = { ...first, status: 'reopened' };
  expect(due([])).toEqual(days('02-15', '02-28'));
  expect(due([second, reopened])).toEqual(first);
  expect(due([second, { ...first, status: 'locked' }, reopened])).toEqual(
    days('01-18', '01-24'),
  );
});

test("a range's weeks start on the company's day", () => {
  expect(weeksOf(days('02-01', '02-14'), 7)).toEqual([
    '2027-01-31',
    '2027-02-07',
    '2027-02-14',
  ]);
});
