import { unitFor } from './supply-units';

test.each([
  [5, 'case', 'cases'],
  [1, 'case', 'case'],
  [0.5, 'Box', 'boxes'],
  [1, 'rolls', 'roll'],
  [2, 'case of 12', 'cases of 12'],
  [3, 'galón', 'galones'],
  [5, 'gal', 'gal'],
  [5, 'each', 'each'],
])('%s of "%s" reads "%s"', (qty, unit, reading) => {
  expect(unitFor(qty, unit)).toBe(reading);
});
