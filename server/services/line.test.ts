import { createLines } from './line';

test('those who wait share a batch, and a batch that fails harms only its own', async () => {
  const batches = [];
  let latecomer;
  const join = createLines<number, number>({
    fits: (_, batch) => batch.length < 2,
    serve: async batch => {
      batches.push(batch);
      latecomer ??= join('a', 9);
      if (batch.includes(1)) {
        throw new Error('one');
      }
      return batch.map(item => item * 10);
    },
  });
  const results = await Promise.allSettled([
    join('a', 1),
    join('a', 2),
    join('a', 3),
    join('b', 4),
  ]);
  expect(results.map(({ value, reason }) => value ?? reason.message)).toEqual([
    'one',
    'one',
    30,
    40,
  ]);
  expect(await latecomer).toBe(90);
  expect(batches.sort()).toEqual([[1, 2], [3, 9], [4]]);
});
