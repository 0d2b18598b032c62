import fc from 'fast-check';
import { addDays, weekdayOf } from '../../../core/rules/dates';
import { scheduleRoutes as routes } from '../../../core/contract/schedule.contract';
import { addChecklist } from '../../testing/test-checklists';
import type { TestCompany } from '../../testing/test-company';
import { startTestServer, type TestServer } from '../../testing/test-server';
import { allShifts, local, onWall, punchAt } from './testing/schedule-scene';

let server: TestServer;
let co: TestCompany;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(local('2027-02-08 12:00'));
  co = await server.newCompany();
});

const add = (start, end, details = {}) =>
  co.addShift(local(start), local(end), details);

const weekly = (start, end, details = {}) =>
  add(start, end, { repeatWeekly: true, ...details });
const starts = async (from, to) =>
  (await allShifts(co.admin, { from, to })).map(({ start }) => onWall(start));
const on = async date =>
  (await allShifts(co.admin, { from: date, to: date }))[0]!;
const edit = async (date, body) =>
  co.admin.attempt(routes.editShift, {
    params: { id: (await on(date)).id },
    body,
  });
const remove = async (date, scope?) =>
  co.admin.call(routes.deleteShift, {
    params: { id: (await on(date)).id },
    query: { scope },
  });
const passTo = async date => {
  server.clock.set(local(`${date} 12:00`));
  co.admin = await server.signIn(co.admin.id);
  await server.runDueWork();
};

test('a repeat keeps its wall time across a clock change', async () => {
  await weekly('2027-03-08 18:00', '2027-03-08 22:00');
  await weekly('2027-03-07 02:30', '2027-03-07 06:00');
  expect(await starts('2027-03-14', '2027-03-21')).toEqual([
    '2027-03-14 03:30',
    '2027-03-15 18:00',
    '2027-03-21 02:30',
  ]);
});

test('repeats may touch, and an overlap weeks later is refused with its date', async () => {
  await weekly('2027-02-09 18:00', '2027-02-09 20:00');
  await weekly('2027-02-09 20:00', '2027-02-09 22:00');
  await expect(add('2027-03-02 19:59', '2027-03-02 21:00')).rejects.toThrow(
    '2027-03-02',
  );
});

test('overlaps are found beyond the occurrences planned so far, whichever comes first', async () => {
  await weekly('2027-02-09 18:00', '2027-02-09 20:00');
  await expect(add('2030-01-01 19:00', '2030-01-01 21:00')).rejects.toThrow(
    '2030-01-01',
  );
  await add('2030-01-02 19:00', '2030-01-02 21:00');
  await expect(weekly('2027-02-10 18:00', '2027-02-10 20:00')).rejects.toThrow(
    '2030-01-02',
  );
  expect(await starts('2027-02-10', '2027-02-10')).toEqual([]);
});

test('a repeat on several weekdays always reaches a year ahead', async () => {
  const first = await weekly('2027-02-10 18:00', '2027-02-10 20:00', {
    weekdays: [1, 5],
  });
  expect(first.weekdays).toEqual([1, 3, 5]);
  expect(await starts('2027-02-08', '2027-02-15')).toEqual([
    '2027-02-10 18:00',
    '2027-02-12 18:00',
    '2027-02-15 18:00',
  ]);
  expect(await starts('2028-02-07', '2028-02-13')).toHaveLength(3);
  await passTo('2027-08-02');
  await server.runDueWork();
  expect(await starts('2028-02-07', '2028-08-06')).toHaveLength(26 * 3);
});

test('naming weekdays is enough to make a repeat', async () => {
  const shift = await add('2027-02-10 18:00', '2027-02-10 20:00', {
    weekdays: [5],
  });
  expect(shift).toMatchObject({ repeatWeekly: true, weekdays: [3, 5] });
});

test('a repeat cannot begin years ago', async () => {
  await expect(weekly('2020-02-10 18:00', '2020-02-10 20:00')).rejects.toThrow(
    'at most a year ago',
  );
});

describe('with a repeat on Tuesdays', () => {
  beforeEach(() => weekly('2027-02-09 18:00', '2027-02-09 20:00'));
  const hours = date => ({
    start: local(`${date} 19:00`),
    end: local(`${date} 23:00`),
  });

  test('a deleted week stays gone through due work and later edits', async () => {
    await remove('2027-03-02');
    await passTo('2027-02-22');
    await edit('2027-02-23', { ...hours('2027-02-23'), scope: 'following' });
    expect(await starts('2027-02-09', '2027-03-09')).toEqual([
      '2027-02-09 18:00',
      '2027-02-16 18:00',
      '2027-02-23 19:00',
      '2027-03-09 19:00',
    ]);
  });

  test('editing this shift leaves the others, and it still belongs to the repeat', async () => {
    await edit('2027-02-23', hours('2027-02-24'));
    expect(await starts('2027-02-16', '2027-03-02')).toEqual([
      '2027-02-16 18:00',
      '2027-02-24 19:00',
      '2027-03-02 18:00',
    ]);
    await remove('2027-02-16', 'following');
    await passTo('2027-04-05');
    expect(await starts('2027-02-01', '2029-01-01')).toEqual([
      '2027-02-09 18:00',
    ]);
  });

  test('editing the following changes only what it names', async () => {
    const { id: siteId } = await co.addSite();
    await edit('2027-03-02', { userId: co.manager.id, ...hours('2027-03-02') });
    await edit('2027-02-16', { siteId, scope: 'following' });
    expect(await allShifts(co.admin, { to: '2027-03-02' })).toMatchObject([
      { siteId: co.site.id },
      { siteId, userId: co.staff.id },
      { siteId, userId: co.staff.id },
      { siteId, userId: co.manager.id, ...hours('2027-03-02') },
    ]);
  });

  test.each([
    ['2027-02-15', ['2027-02-15', '2027-03-01']],
    ['2027-02-18', ['2027-02-18', '2027-03-04']],
  ])(
    'moving the following to %s takes their gaps along',
    async (date, expected) => {
      await remove('2027-02-23');
      await edit('2027-02-16', { ...hours(date), scope: 'following' });
      expect(await starts('2027-02-10', '2027-03-07')).toEqual(
        expected.map(day => `${day} 19:00`),
      );
      await passTo('2027-04-05');
      expect(await starts('2028-01-03', '2028-04-02')).toHaveLength(13);
    },
  );

  test('a checklist goes only to shifts at its site, and is lost with a change of site', async () => {
    const { id: siteId } = await co.addSite();
    const { template } = await addChecklist(co);
    const templateId = template.id;
    await edit('2027-02-23', { siteId });
    expect(
      (await edit('2027-02-23', { templateId })).status,
    ).toBeGreaterThanOrEqual(404);
    expect(
      (await edit('2027-02-09', { templateId, scope: 'following' })).body
        .templateName,
    ).toBe(template.name);
    await edit('2027-03-09', { siteId, scope: 'following' });
    const shifts = await allShifts(co.admin, { to: '2027-03-16' });
    expect(shifts.map(shift => shift.templateId)).toEqual([
      templateId,
      templateId,
      null,
      templateId,
      null,
      null,
    ]);
  });

  test('weekdays can be added and dropped, but only for the following', async () => {
    expect((await edit('2027-02-16', { weekdays: [2, 4] })).body.code).toBe(
      'repeat_needs_following',
    );
    await edit('2027-02-16', { weekdays: [2, 4], scope: 'following' });
    await edit('2027-02-25', { weekdays: [4], scope: 'following' });
    expect(
      (await starts('2027-02-08', '2027-03-07')).map(start =>
        start.slice(5, 10),
      ),
    ).toEqual(['02-09', '02-16', '02-18', '02-23', '02-25', '03-04']);
  });

  test('a repeat can be stopped at a shift, and that shift can repeat again', async () => {
    await edit('2027-02-16', { repeatWeekly: false, scope: 'following' });
    expect(await allShifts(co.admin)).toMatchObject([
      { repeatWeekly: true },
      { repeatWeekly: false },
    ]);
    await edit('2027-02-16', { repeatWeekly: true });
    expect(await starts('2027-02-08', '2027-03-07')).toHaveLength(4);
  });

  test('a worked shift among the following is left as it is', async () => {
    await punchAt(server, co, 'in', '2027-02-16 18:00');
    const worked = await on('2027-02-16');
    await edit('2027-02-09', {
      ...hours('2027-02-09'),
      userId: co.manager.id,
      scope: 'following',
    });
    expect(await on('2027-02-23')).toMatchObject({ userId: co.manager.id });
    await remove('2027-02-09', 'following');
    expect(await allShifts(co.admin)).toEqual([worked]);
  });

  test('an edit that would overlap in any later week changes nothing', async () => {
    await add('2027-06-01 22:00', '2027-06-01 23:30');
    const before = await allShifts(co.admin);
    expect(
      (await edit('2027-02-16', { ...hours('2027-02-16'), scope: 'following' }))
        .body.details.date,
    ).toBe('2027-06-01');
    expect(await allShifts(co.admin)).toEqual(before);
  });
});

test('any run of edits gives what a calendar on paper would', async () => {
  const step = fc.record({
    action: fc.constantFrom(
      'delete',
      'retime',
      'retimeFollowing',
      'weekdays',
      'wait',
    ),
    at: fc.nat(40),
    hour: fc.integer({ min: 10, max: 19 }),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { maxLength: 3 }),
  });
  const days = Array.from({ length: 370 }, (_, at) =>
    addDays('2027-02-09', at),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 3, maxLength: 6 }),
      async steps => {
        server.clock.set(local('2027-02-08 12:00'));
        co = await server.newCompany();
        let pattern = { weekdays: [2, 5], hour: 18 };
        await weekly('2027-02-09 18:00', '2027-02-09 20:00', { weekdays: [5] });
        const paper = new Map(
          days
            .filter(day => [2, 5].includes(weekdayOf(day)))
            .map(day => [day, 18]),
        );

        for (const { action, at, hour, weekdays } of steps) {
          const date = [...paper.keys()].sort()[at]!;
          const following = days.filter(day => day >= date);
          const times = {
            start: local(`${date} ${hour}:00`),
            end: local(`${date} ${hour + 2}:00`),
          };
          if (action === 'delete') {
            await remove(date);
            paper.delete(date);
          } else if (action === 'retime') {
            await edit(date, times);
            paper.set(date, hour);
          } else if (action === 'retimeFollowing') {
            await edit(date, {
              ...times,
              weekdays: pattern.weekdays,
              scope: 'following',
            });
            following
              .filter(day => paper.has(day))
              .forEach(day => paper.set(day, hour));
            pattern.hour = hour;
          } else if (action === 'wait') {
            server.clock.advance(9 * 86_400_000);
            await server.runDueWork();
          }
          if (action === 'weekdays' || action === 'retimeFollowing') {
            const wanted = [
              weekdayOf(date),
              ...(action === 'weekdays' ? weekdays : pattern.weekdays),
            ];
            if (action === 'weekdays') {
              await edit(date, { weekdays, scope: 'following' });
            }
            for (const day of following) {
              const [was, is] = [pattern.weekdays, wanted].map(list =>
                list.includes(weekdayOf(day)),
              );
              if (was && !is) {
                paper.delete(day);
              } else if (is && !was && !paper.has(day)) {
                paper.set(day, pattern.hour);
              }
            }
            pattern = { ...pattern, weekdays: [...new Set(wanted)] };
          }
        }
        expect(await starts(days[0], days.at(-1))).toEqual(
          [...paper].map(([day, hour]) => `${day} ${hour}:00`).sort(),
        );
      },
    ),
    { seed: 20270208, numRuns: 12 },
  );
}, 60_000);
