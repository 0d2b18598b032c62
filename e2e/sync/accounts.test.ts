import { authRoutes } from '../../core/contract/auth.contract';
import { peopleRoutes } from '../../core/contract/people.contract';
import { until } from '../support/simulated-phone';
import { setUpRig } from './rig';

const rig = setUpRig();
const state = () => rig.phone.session.getState();

async function mailFor({ email }) {
  await rig.phone.client.call(authRoutes.requestCode, { body: { email } });
  return (await rig.server.mailTo(email)).at(-1).body;
}

test('a wrong code ends no session, and the right one signs in', async () => {
  const { email, id } = rig.company.manager;
  const [code] = (await mailFor({ email })).match(/\b\d{6}\b/);
  await expect(
    rig.phone.session.signIn({ email, code: 'wrong' }),
  ).rejects.toMatchObject({ code: 'wrong_code' });
  expect(state().me.id).toBe(rig.company.staff.id);
  await rig.phone.session.signIn({ email, code });
  expect(state()).toMatchObject({ status: 'ready', me: { id } });
});

test('a sign-in whose signal drops after the code is accepted succeeds when tried again', async () => {
  const { email, id } = rig.company.manager;
  const [code] = (await mailFor({ email })).match(/\b\d{6}\b/);
  rig.wire.fail('unreachable', { only: 'GET /me' });
  await expect(rig.phone.session.signIn({ email, code })).rejects.toMatchObject(
    { code: 'unreachable' },
  );
  rig.wire.heal();
  await rig.phone.session.signIn({ email, code });
  expect(state()).toMatchObject({ status: 'ready', me: { id } });
});

test.each(['keeps running', 'is restarted'])(
  'a token erased offline ends when the network returns and the app %s',
  async app => {
    const { token } = rig.phone.session.credential();
    const statusOfToken = async () =>
      (
        await fetch(`${rig.server.url}/me`, {
          headers: { authorization: `Bearer ${token}` },
        })
      ).status;
    await rig.goOffline();
    await rig.phone.session.signOut();
    const { secret, stores } = rig.phone.disk;
    expect([secret, ...stores.device].join()).not.toContain(token);
    expect(await statusOfToken()).toBe(200);
    if (app === 'is restarted') {
      rig.phone.kill();
      rig.wire.heal();
      rig.phone = await rig.phone.relaunch();
    } else {
      rig.wire.heal();
    }
    await until(async () => (await statusOfToken()) === 401);
    await until(() => ![...stores.device.keys()].join().includes('revoke'));
  },
);

test('a link that a mail scanner opened twice still works, once', async () => {
  const [link, linkToken] = (await mailFor(rig.company.client)).match(
    /http\S+#token=(\S+)/,
  );
  await Promise.all([link, link].map(async url => (await fetch(url)).text()));
  await rig.phone.session.signIn({ linkToken });
  expect(state().me.id).toBe(rig.company.client.id);
  await expect(rig.phone.session.signIn({ linkToken })).rejects.toMatchObject({
    code: 'link_spent',
  });
});

test("a manager's reply that arrives after a client signs in is not shown or stored", async () => {
  const { cache, client, session, disk } = rig.phone;
  await rig.signInAs(rig.company.manager);
  cache.keepOffline(['users']);
  rig.wire.fail('slow', { only: 'GET /users' });
  const reply = client.call(peopleRoutes.listUsers);
  cache.queryClient.prefetchQuery({
    queryKey: ['users'],
    queryFn: () => reply,
  });
  await until(rig.wire.heldCount);
  await session.signOut();
  await rig.signInAs(rig.company.client);
  rig.wire.heal();

  await expect(reply).rejects.toMatchObject({ code: 'signed_out' });
  await cache.flush();
  expect(cache.queryClient.getQueryData(['users'])).toBeUndefined();
  expect([...disk.stores.account.values()].join()).not.toContain('Morgan');
  expect(state().me.id).toBe(rig.company.client.id);
});

test('a token left in the keychain by a reinstall signs nobody in', async () => {
  rig.phone.kill();
  rig.phone.disk.stores = {};
  rig.phone = await rig.phone.relaunch();
  expect([state().status, rig.phone.disk.secret]).toEqual(['signedOut', null]);
});

test('signing out ends the token on the server', async () => {
  const { staff } = rig.company;
  await rig.phone.session.signInWithToken(staff.token);
  await rig.phone.session.signOut();
  await until(
    async () => (await staff.attempt(peopleRoutes.getMe)).status === 401,
  );
  expect([rig.phone.realtime.isOpen(), rig.phone.disk.secret]).toEqual([
    false,
    null,
  ]);
});

test('an idle phone learns of a lapse, and of a deactivation, from its socket', async () => {
  await rig.company.setSubscription('canceled');
  await rig.untilStatus('gated');
  await rig.company.setSubscription('active');
  await until(async () => {
    await rig.phone.reconnect();
    return rig.phone.realtime.isOpen();
  });
  await rig.company.admin.call(peopleRoutes.editUser, {
    params: { id: rig.company.staff.id },
    body: { active: false },
  });
  await rig.untilStatus('signedOut');
  expect(state().endedByServer).toBe(true);
});
