import { createCodeFilter } from './code-filter';

test('two labels in one frame are each reported once', () => {
  const filter = createCodeFilter();
  const reports = [0, 100, 200].map(now => filter(['a', 'b'], now));
  expect(reports).toEqual(['a', 'b', undefined]);
});

test('a label is reported again only after two seconds out of view', () => {
  const filter = createCodeFilter();
  const reports = [0, 1_900, 3_800, 5_800].map(now => filter(['a'], now));
  expect(reports).toEqual(['a', undefined, undefined, 'a']);
});

test('a pause neither repeats the label in view nor loses a new one', () => {
  const filter = createCodeFilter();
  filter(['a'], 0);
  expect(filter(['a', 'b'], 1_500, true)).toBeUndefined();
  expect(filter(['a', 'b'], 3_000)).toBe('b');
});
