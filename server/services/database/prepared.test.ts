import fc from 'fast-check';
import { closePlatform, openPlatform } from '../../app/open-platform';
import { createTestStorage } from '../../testing/test-database';
import { readSettings } from '../settings';
import { beginWork, commitEach, inTransaction } from '../work';
import { isDuplicateKey } from './faults';
import { prepared, preparedWrite } from './prepared';

let storage, platform, work;
beforeAll(async () => {
  storage = await createTestStorage();
  platform = await openPlatform(readSettings(storage.environment, ''));
  work = beginWork(platform);
});
beforeEach(() => platform.db.deleteFrom('dueJobs').execute());
afterAll(async () => {
  await closePlatform(platform);
  await storage.remove();
});

const insert = preparedWrite((db, { rows }) =>
  db.insertInto('dueJobs').values(rows),
);
const select = prepared((db, { names, from }) =>
  db
    .selectFrom('dueJobs')
    .selectAll()
    .where('name', 'in', names)
    .$if(from !== undefined, jobs => jobs.where('nextRunAt', '>=', from))
    .orderBy('nextRunAt'),
);
const job = at => ({ name: `job ${at}`, nextRunAt: at });

test('lists of any length and optional values give what a query built afresh would', async () => {
  const jobs = Array.from({ length: 50 }, (_, at) => job(at));
  await insert(work, { rows: jobs.slice(0, 5) });
  await insert(work, {
    rows: jobs.slice(5, 10).map(({ name, nextRunAt }) => ({ nextRunAt, name })),
  });
  await insert(work, { rows: jobs.slice(10) });
  await fc.assert(
    fc.asyncProperty(
      fc.subarray(jobs, { minLength: 1 }),
      fc.option(fc.nat(50), { nil: undefined }),
      async (wanted, from) => {
        const names = wanted.map(({ name }) => name);
        expect(await select(work, { names, from })).toEqual(
          wanted.filter(({ nextRunAt }) => nextRunAt >= (from ?? 0)),
        );
      },
    ),
    { seed: 7 },
  );
});

test.each([
  ['the commit', async () => {}],
  ['another write', writing => insert(writing, { rows: [job(2)] })],
  [
    'reads sent together',
    writing =>
      Promise.all([1, 2].map(from => select(writing, { names: ['a'], from }))),
  ],
])(
  'a write that fails just before %s fails the whole transaction with its own error',
  async (_, goOn) => {
    const announce = jest.fn();
    const error = await inTransaction(work, async writing => {
      writing.afterCommit(announce);
      await insert(writing, { rows: [job(1)] });
      await insert(writing, { rows: [job(1)] });
      await goOn(writing);
    }).catch(thrown => thrown);
    expect(isDuplicateKey(error)).toBe(true);
    expect(announce).not.toHaveBeenCalled();

    await inTransaction(work, writing => insert(writing, { rows: [job(3)] }));
    expect(
      await platform.db.selectFrom('dueJobs').selectAll().execute(),
    ).toEqual([job(3)]);
  },
);

test('a job of many commits lets other work in between them, and keeps those before a failure', async () => {
  const names = ['a', 'b', 'c'];
  const steps = [];
  const running = commitEach(work, [...names, 'a'], async (writing, name) => {
    steps.push(name);
    setImmediate(() => steps.push('request'));
    await insert(writing, { rows: [{ name, nextRunAt: steps.length }] });
  });

  expect(isDuplicateKey(await running.catch(error => error))).toBe(true);
  expect(steps.slice(0, 5)).toEqual(['a', 'request', 'b', 'request', 'c']);
  expect(await select(work, { names })).toHaveLength(3);
});
