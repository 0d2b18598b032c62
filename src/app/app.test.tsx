import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { authRoutes } from '../../core/contract/auth.contract';
import { newRecordId } from '../services/api';
import { signInToScriptedServer } from '../services/data-layer/testing/scripted-app';
import { refusal } from '../services/data-layer/testing/scripted-server';
import { noteRoute } from '../services/data-layer/testing/test-app';
import { installFeatures, phoneLinkOf } from '../services/navigation';
import { network } from '../services/network';
import { defineQueuedWrite } from '../services/outbox';
import { session } from '../services/session';
import { features } from './features';
import { RootProviders } from './providers/RootProviders';
import { SessionSwitch } from './SessionSwitch';

// Other features' background work has tests of its own.
installFeatures(features.map(({ screens }) => ({ screens })));

const notes = defineQueuedWrite({ kind: 'note', route: noteRoute, topics: [] });
const queueNote = title =>
  act(() =>
    notes.enqueue(
      { body: { id: newRecordId() } },
      { lane: 'notes', display: { title } },
    ),
  );

const patiently = { timeout: 15_000 };
const see = text => screen.findByText(text, {}, patiently);
// A dialog's button comes after the screen's of the same name.
const press = async name => {
  const buttons = await screen.findAllByRole(
    'button',
    { name, busy: false },
    patiently,
  );
  await act(async () => {
    fireEvent.press(buttons.at(-1));
  });
};
const reconnect = server =>
  act(async () => {
    server.isReachable = true;
    await network.check();
  });

function launchAt(url) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  render(
    <RootProviders>
      <SessionSwitch />
    </RootProviders>,
  );
}

test('a link to another server is followed only once the person agrees', async () => {
  const server = await signInToScriptedServer();
  await session.signOut();
  server.answer(authRoutes.verifySignIn, () => ({ token: 'rosa' }));
  const verifications = () =>
    server.requests.filter(({ url }) => url === '/auth/verify');
  launchAt(
    phoneLinkOf({
      kind: 'sign-in',
      token: 'secret',
      server: 'https://other.test',
    }),
  );

  await press('Sign in here');
  await see(/This link leads to https:\/\/other.test/);
  await press('Cancel');
  expect(verifications()).toEqual([]);
  expect(session.getState().serverUrl).toBe('https://jsm.test');

  await press('Sign in here');
  await press('Use this server');
  await screen.findByRole('tab', { name: 'More' }, patiently);
  expect(verifications()).toMatchObject([{ body: { linkToken: 'secret' } }]);
  expect(session.getState().serverUrl).toBe('https://other.test');
});

test('the server address can be typed, and a bad one is explained', async () => {
  await signInToScriptedServer();
  await session.signOut();
  launchAt(null);

  await press(/^Server: /);
  fireEvent.changeText(screen.getByLabelText('Server address'), 'my company');
  await press('Continue');
  await see(/not a web address/);

  fireEvent.changeText(screen.getByLabelText('Server address'), ' Crew.Test ');
  await press('Continue');
  await see('Server: https://crew.test. Change');
});

test('a deep link opens its screen, with a way back', async () => {
  await signInToScriptedServer();
  launchAt('janitorialstaff://outbox');
  await see('Everything is sent');
  await press('Back');
  await see('Rosa Vega');
});

test.each([
  ['signed_out', 'You were signed out. Sign in again to go on.'],
  ['subscription_required', 'Subscription required'],
])(
  'when the server answers %s, the screen says that two items wait',
  async (code, words) => {
    const server = await signInToScriptedServer();
    launchAt('janitorialstaff://outbox');
    server.isReachable = false;
    await queueNote('In');
    await queueNote('Out');
    await see('You’re offline · 2 items are waiting');

    server.answer(noteRoute, () => {
      server.company = { ...server.company, subscriptionStatus: 'canceled' };
      throw refusal(code);
    });
    await reconnect(server);
    await see(words);
    await see('2 items are waiting');
  },
);

test('a refused item shows why, and can be tried again or discarded', async () => {
  const server = await signInToScriptedServer();
  server.answer(noteRoute, () => {
    throw refusal('not_found');
  });
  launchAt('janitorialstaff://more');
  await queueNote('First');
  await queueNote('Second');
  await press(/2 items were refused/);
  await see(/First/);

  server.answer(noteRoute, ({ body }) => body);
  await press('Try again');
  await see(/1 item was refused/);
  await press('Discard');
  await see('Discard this?');
  await press('Discard');
  await see('Everything is sent');
  expect(notes.getItems()).toEqual([]);
});

test('signing out warns of what has not been sent, and keeps it', async () => {
  const server = await signInToScriptedServer();
  server.isReachable = false;
  launchAt('janitorialstaff://settings');
  await queueNote('In');
  await press('Sign out');
  await see(/1 item has not been sent/);
  await press('Sign out');
  await see('1 item is waiting');
});
