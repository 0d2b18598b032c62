import { authRoutes } from '../../../core/contract/auth.contract';
import { companyRoutes } from '../../../core/contract/company.contract';
import { peopleRoutes } from '../../../core/contract/people.contract';
import { closeCodes } from '../../../core/contract/socket';
import { DAY_MS, MINUTE_MS } from '../../../core/rules/durations';
import { ApiUser } from '../../client/api-user';
import { everyRecordOf } from '../../testing/every-record';
import { startTestServer } from '../../testing/test-server';
import { openSocket } from '../../testing/test-socket';

let server, co;
const logged = [];
beforeAll(async () => {
  server = await startTestServer({
    environment: { LOG_LEVEL: 'debug' },
    logTo: { write: line => logged.push(line) },
  });
});
beforeEach(async () => {
  server.clock.set('2027-02-08T12:00:00Z');
  co = await server.newCompany();
});
afterAll(() => server.close());

async function mailedCode({ email } = co.staff) {
  await server.anonymous.call(authRoutes.requestCode, { body: { email } });
  const { body } = (await server.mailTo(email)).findLast(({ subject }) =>
    /sign-in code/.test(subject),
  );
  return {
    code: /\d{6}/.exec(body)[0],
    linkToken: /#token=(\S+)/.exec(body)[1],
    link: /http\S+/.exec(body)[0],
  };
}
const verify = body =>
  server.anonymous.attempt(authRoutes.verifySignIn, { body });
const tryCode = async (code, { email } = co.staff) =>
  (await verify({ email, code })).status;
const tryLink = async linkToken => (await verify({ linkToken })).status;
const meStatus = async user => (await user.attempt(peopleRoutes.getMe)).status;
const guess = (count, right) =>
  Promise.all(
    Array.from({ length: count }, () =>
      tryCode(right === '000000' ? '000001' : '000000'),
    ),
  );
const editStaff = body =>
  co.admin.call(peopleRoutes.editUser, { params: { id: co.staff.id }, body });

describe('signing in', () => {
  test('a code works once, typed as people type it', async () => {
    const { code, linkToken } = await mailedCode();
    const { body } = await verify({
      email: ` ${co.staff.email.toUpperCase()} `,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });
    expect(
      await new ApiUser(server.url, body.token).call(peopleRoutes.getMe),
    ).toMatchObject({ id: co.staff.id });
    expect([await tryCode(code), await tryLink(linkToken)]).toEqual([401, 401]);
  });

  test('a link that a mail scanner opened twice still works, once', async () => {
    const { link, linkToken } = await mailedCode();
    await fetch(link);
    await fetch(link);
    expect(
      (await Promise.all([tryLink(linkToken), tryLink(linkToken)])).sort(),
    ).toEqual([200, 401]);
  });

  test('code and link last ten minutes', async () => {
    const { code, linkToken } = await mailedCode();
    server.clock.advance(10 * MINUTE_MS);
    expect([await tryCode(code), await tryLink(linkToken)]).toEqual([401, 401]);
  });

  test('an unknown address gets the same reply and no mail', async () => {
    const ask = email =>
      server.anonymous.attempt(authRoutes.requestCode, { body: { email } });
    const [known, unknown] = [
      await ask(co.staff.email),
      await ask('nobody@example.com'),
    ];
    expect([unknown.status, unknown.body]).toEqual([202, known.body]);
    expect(await server.mailTo('nobody@example.com')).toEqual([]);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])(
    'after %i wrong tries sent at once, the right code gets %i',
    async (tries, status) => {
      const { code } = await mailedCode();
      await guess(tries, code);
      expect(await tryCode(code)).toBe(status);
    },
  );

  test('twenty wrong tries leave only the link, until a day has passed', async () => {
    for (let round = 0; round < 4; round += 1) {
      await guess(5, (await mailedCode()).code);
    }
    const { code, linkToken } = await mailedCode();
    expect([await tryCode(code), await tryLink(linkToken)]).toEqual([401, 200]);
    server.clock.advance(DAY_MS);
    expect(await tryCode((await mailedCode()).code)).toBe(200);
  });

  test('nobody can flood an inbox', async () => {
    for (let round = 0; round < 15; round += 1) {
      await mailedCode();
    }
    expect(
      (await server.mailTo(co.staff.email)).filter(({ subject }) =>
        /code/.test(subject),
      ),
    ).toHaveLength(10);
  });

  test('sixty people on one address all get in', async () => {
    const statuses = [];
    for (let person = 0; person < 60; person += 1) {
      const cleaner = await co.addPerson('staff');
      statuses.push(await tryCode((await mailedCode(cleaner)).code, cleaner));
    }
    expect(statuses).toEqual(Array(60).fill(200));
  });

  test("an admin can show a cleaner's code, and no one else's, and it is logged", async () => {
    const show = ({ id }) =>
      co.admin.attempt(authRoutes.showSignInCode, { params: { id } });
    expect(await tryCode((await show(co.staff)).body.code)).toBe(200);
    expect([
      (await show(co.manager)).status,
      (await show(co.client)).status,
    ]).toEqual([403, 403]);
    const entries = await server.platform.db
      .selectFrom('auditEntries')
      .selectAll()
      .where('companyId', '=', co.id)
      .execute();
    expect(entries).toMatchObject([
      {
        actorId: co.admin.id,
        subjectId: co.staff.id,
        action: 'sign-in code shown',
      },
    ]);
  });

  test('a code shown to a cleaner does not open the manager they become', async () => {
    const { code } = await co.admin.call(authRoutes.showSignInCode, {
      params: { id: co.staff.id },
    });
    await editStaff({ role: 'manager' });
    expect(await tryCode(code)).toBe(401);
  });

  test('no secret reaches the database or the log', async () => {
    const { code, linkToken } = await mailedCode();
    const user = new ApiUser(
      server.url,
      (await verify({ email: co.staff.email, code })).body.token,
    );
    const ticket = await user.call(authRoutes.createSocketToken);
    (await openSocket(user)).raw.close();
    await fetch(`${server.url}/nowhere?token=${user.token}`);
    const kept =
      JSON.stringify(await everyRecordOf(server.platform.db)) + logged.join();
    expect(kept).toContain('/auth/verify');
    for (const secret of [linkToken, user.token, ticket.token, `"${code}`]) {
      expect(kept).not.toContain(secret);
    }
  });
});

describe('a token', () => {
  test('lapses after 90 days unused', async () => {
    const user = new ApiUser(
      server.url,
      (await verify({ linkToken: (await mailedCode()).linkToken })).body.token,
    );
    for (const [days, status] of [
      [89, 200],
      [89, 200],
      [91, 401],
    ]) {
      server.clock.advance(days * DAY_MS);
      expect(await meStatus(user)).toBe(status);
    }
  });

  test("ends with its sockets at sign-out, and the person's other devices go on", async () => {
    const laptop = await server.signIn(co.staff.id);
    const [phoneSocket, laptopSocket] = [
      await openSocket(co.staff),
      await openSocket(laptop),
    ];
    expect((await co.staff.attempt(authRoutes.signOut)).status).toBe(204);
    expect(await phoneSocket.closed).toBe(closeCodes.signedOut);
    await laptopSocket.settle();
    expect([await meStatus(co.staff), await meStatus(laptop)]).toEqual([
      401, 200,
    ]);
  });

  test('ends at deactivation, and stays ended when the person returns', async () => {
    const socket = await openSocket(co.staff);
    const { linkToken } = await mailedCode();
    await editStaff({ active: false });
    expect(await socket.closed).toBe(closeCodes.signedOut);
    expect([await meStatus(co.staff), await tryLink(linkToken)]).toEqual([
      401, 401,
    ]);
    await editStaff({ active: true });
    expect([
      await meStatus(co.staff),
      await tryCode((await mailedCode()).code),
    ]).toEqual([401, 200]);
  });

  test("loses a manager's socket with the role", async () => {
    const socket = await openSocket(co.manager);
    await co.admin.call(peopleRoutes.editUser, {
      params: { id: co.manager.id },
      body: { role: 'staff' },
    });
    expect(await socket.closed).toBe(closeCodes.accountChanged);
  });

  test('for a socket works once, for a minute, and for nothing else', async () => {
    const ticket = async () =>
      new ApiUser(
        server.url,
        (await co.staff.call(authRoutes.createSocketToken)).token,
      );
    const [used, late] = [await ticket(), await ticket()];
    expect(await meStatus(used)).toBe(401);
    await (await openSocket(used)).settle();
    await expect(openSocket(used)).rejects.toThrow('401');
    server.clock.advance(MINUTE_MS);
    await expect(openSocket(late)).rejects.toThrow('401');
  });
});

test.each(['past_due', 'canceled', 'none'])(
  'a %s subscription closes sockets and leaves only the way to the gate',
  async status => {
    const socket = await openSocket(co.staff);
    await co.setSubscription(status);
    expect(await socket.closed).toBe(closeCodes.subscriptionRequired);
    await expect(openSocket(co.staff)).rejects.toThrow('402');
    expect(await tryCode((await mailedCode()).code)).toBe(200);
    expect(await meStatus(co.staff)).toBe(200);
    expect(await co.staff.call(companyRoutes.getCompany)).toMatchObject({
      subscriptionStatus: status,
    });
    expect((await co.staff.attempt(authRoutes.signOut)).status).toBe(204);
  },
);
