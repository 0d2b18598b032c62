import { authRoutes } from '../../../core/contract/auth.contract';
import { peopleRoutes } from '../../../core/contract/people.contract';
import { scheduleRoutes as routes } from '../../../core/contract/schedule.contract';
import type { TestCompany } from '../../testing/test-company';
import { startTestServer, type TestServer } from '../../testing/test-server';
import { openSocket } from '../../testing/test-socket';
import { allShifts, local, punchAt } from './testing/schedule-scene';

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

const tonight = (details = {}) =>
  add('2027-02-08 18:00', '2027-02-08 23:00', details);
const mails = async (person, subject) =>
  (await server.mailTo(person.email))
    .filter(mail => mail.subject.startsWith(subject))
    .map(({ body }) => body.split('\n\n')[0]!.replace(/\u202f/g, ' '));
const dueAt = async time => {
  server.clock.set(local(`2027-02-08 ${time}`));
  await server.runDueWork();
};
const edit = ({ id }, body) =>
  co.admin.call(routes.editShift, { params: { id }, body });

describe('news of changes', () => {
  const news = person => mails(person, 'Your schedule changed');

  test('tells of a shift in the next 7 days being added, moved and removed', async () => {
    const socket = await openSocket(co.staff);
    const shift = await tonight();
    expect((await socket.next('alert')).alert).toMatchObject({
      kind: 'scheduleChanges',
      path: 'schedule',
    });
    await edit(shift, { start: local('2027-02-08 19:00') });
    await edit(shift, { templateId: null });
    await edit(shift, { userId: co.manager.id });
    expect((await news(co.staff)).sort()).toEqual([
      'Moved to: Mon, Feb 8, 7:00 PM – 11:00 PM · Acme Tower',
      'New shift: Mon, Feb 8, 6:00 PM – 11:00 PM · Acme Tower',
      'Removed: Mon, Feb 8, 7:00 PM – 11:00 PM · Acme Tower',
    ]);
    expect(await news(co.manager)).toHaveLength(1);
    socket.raw.close();
  });

  test('is one alert for a repeat, and none for the past, the far future or one’s own change', async () => {
    await add('2027-02-01 08:00', '2027-02-01 09:00');
    await add('2027-02-15 12:00', '2027-02-15 13:00');
    await tonight({ userId: co.admin.id });
    await tonight({ repeatWeekly: true, weekdays: [3, 5] });
    expect((await news(co.staff)).map(body => body.split('\n').length)).toEqual(
      [3],
    );
    expect(await news(co.admin)).toEqual([]);
  });
});

describe('the emailed reminder', () => {
  const reminders = () => mails(co.staff, 'Your shift starts soon');
  const report = (phone, { id, start }) =>
    phone.call(routes.reportPhoneReminders, {
      body: { shifts: [{ id, start }] },
    });

  test('goes 30 minutes ahead, once, and again if the shift moves', async () => {
    const shift = await tonight();
    await dueAt('17:29');
    expect(await reminders()).toEqual([]);
    await dueAt('17:30');
    await dueAt('17:31');
    expect(await reminders()).toEqual([
      'Mon, Feb 8, 6:00 PM – 11:00 PM · Acme Tower',
    ]);
    await edit(shift, { start: local('2027-02-08 20:00') });
    await dueAt('19:30');
    expect(await reminders()).toHaveLength(2);
  });

  test('is not sent after a phone has shown it and dropped it from its list', async () => {
    await report(co.staff, await tonight());
    await dueAt('17:31');
    await co.staff.call(routes.reportPhoneReminders, { body: { shifts: [] } });
    await dueAt('17:32');
    expect(await reminders()).toEqual([]);
  });

  test.each([
    ['a phone has scheduled it', 0, shift => report(co.staff, shift)],
    [
      'it is switched off',
      0,
      () =>
        co.staff.call(peopleRoutes.editMe, {
          body: { notifications: { shiftReminders: false } },
        }),
    ],
    [
      'the cleaner is already clocked in',
      0,
      () => punchAt(server, co, 'in', '2027-02-08 17:20'),
    ],
    ['someone else’s phone claims it', 1, shift => report(co.manager, shift)],
    [
      'the shift moved after the phone scheduled it',
      1,
      async shift => {
        await report(co.staff, shift);
        await edit(shift, { start: local('2027-02-08 17:55') });
      },
    ],
    [
      'the phone has signed out',
      1,
      async shift => {
        const phone = await server.signIn(co.staff.id);
        await report(phone, shift);
        await phone.call(authRoutes.signOut);
      },
    ],
  ])('when %s, is sent %i times', async (_, count, prepare) => {
    await prepare(await tonight());
    await dueAt('17:30');
    expect(await reminders()).toHaveLength(count);
  });
});

describe('a missed shift', () => {
  const alerts = person => mails(person, 'Missed shift: Sam Cleaner');
  const cover = ({ id }, body) =>
    co.admin.attempt(routes.coverShift, { params: { id }, body });

  test('alerts every manager at once, and once', async () => {
    const { id } = await tonight();
    const socket = await openSocket(co.manager);
    await dueAt('18:30');
    expect(await alerts(co.manager)).toEqual([]);
    await dueAt('18:31');
    await dueAt('18:32');
    expect((await socket.next('alert')).alert).toMatchObject({
      kind: 'missedShifts',
      path: `shifts/${id}/cover`,
    });
    expect(
      [await alerts(co.manager), await alerts(co.admin)].map(
        list => list.length,
      ),
    ).toEqual([1, 1]);
    socket.raw.close();
  });

  test('raises nothing if it was entered after the fact, or the cleaner came', async () => {
    await add('2027-02-08 06:00', '2027-02-08 13:00');
    await tonight();
    await punchAt(server, co, 'in', '2027-02-08 18:20');
    await dueAt('18:40');
    expect(await alerts(co.admin)).toEqual([]);
  });

  test('offers free people, those who know the site first', async () => {
    const { id } = await tonight();
    const zed = await co.addPerson('staff', { name: 'Zed Regular' });
    await add('2027-02-08 14:00', '2027-02-08 18:40', { userId: zed.id });
    await add('2027-02-08 22:00', '2027-02-09 02:00', {
      userId: co.manager.id,
    });
    await dueAt('18:40');
    expect(
      (
        await co.admin.call(routes.listFreeCleaners, {
          params: { id },
          query: {},
        })
      ).items,
    ).toMatchObject([
      { name: 'Zed Regular', knowsSite: true, weekSeconds: 280 * 60 },
      { name: 'Alex Admin', knowsSite: false, weekSeconds: 0 },
    ]);
  });

  test.each([
    ['19:40', false],
    ['19:41', true],
  ])(
    'marks overtime for one whose last shift that week ends at %s',
    async (end, addsOvertime) => {
      const { id } = await tonight();
      const { id: userId } = await co.addPerson('staff', { name: 'Busy Bee' });
      await add('2027-02-09 06:00', '2027-02-09 18:00', { userId });
      await add('2027-02-10 06:00', '2027-02-10 18:00', { userId });
      await add('2027-02-11 08:00', `2027-02-11 ${end}`, { userId });
      await dueAt('18:40');
      const { items } = await co.admin.call(routes.listFreeCleaners, {
        params: { id },
        query: { search: 'Busy' },
      });
      expect(items).toMatchObject([{ userId, addsOvertime }]);
    },
  );

  test('is covered by a new shift, whose person is told, and stays on record', async () => {
    const shift = await tonight({ repeatWeekly: true });
    const params = { id: shift.id };
    await dueAt('18:40');
    const { body: sent } = await cover(shift, { userId: co.manager.id });
    expect(sent).toMatchObject({
      start: local('2027-02-08 18:40'),
      end: shift.end,
      status: 'scheduled',
      repeatWeekly: false,
    });
    expect(await mails(co.manager, 'Your schedule changed')).toHaveLength(1);
    expect(await co.admin.call(routes.getShift, { params })).toMatchObject({
      status: 'missed',
      userId: co.staff.id,
      cover: { shiftId: sent.id },
    });
    expect((await cover(shift, { userId: co.admin.id })).body.code).toBe(
      'shift_covered',
    );
    await co.admin.call(routes.deleteShift, {
      params,
      query: { scope: 'following' },
    });
    expect(await allShifts(co.staff)).toMatchObject([params]);

    await co.admin.call(routes.deleteShift, {
      params: { id: sent.id },
      query: {},
    });
    expect((await cover(shift, { userId: co.admin.id })).status).toBe(201);
  });

  test('cannot be covered before it starts, after it ends, by its own person or by a busy one', async () => {
    const shift = await tonight();
    await tonight({ userId: co.manager.id });
    const refusal = async userId => (await cover(shift, { userId })).body.code;
    expect(await refusal(co.admin.id)).toBe('shift_not_started');
    await dueAt('18:40');
    expect([await refusal(co.staff.id), await refusal(co.manager.id)]).toEqual([
      'same_employee',
      'shift_overlap',
    ]);
    await dueAt('23:00');
    expect(await refusal(co.admin.id)).toBe('shift_over');
  });
});
