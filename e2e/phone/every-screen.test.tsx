/** @jest-environment ./e2e/phone/environment.js */
import { launchAs, resizeTo } from './phone';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import {
  FlatList,
  Image,
  Platform,
  Pressable,
  ScrollView,
  TextInput,
  View,
} from 'react-native';
import { queryClient } from '../../src/services/cache';
import {
  installedScreens,
  isInAudience,
  navigationRef,
  stateAt,
} from '../../src/services/navigation';
import { session } from '../../src/services/session';
import { nativeFaults } from './native-faults';

/** With an empty cache, each screen is compiled as it opens. */
const WHOLE_TOUR_MS = 240_000;

let server;
beforeAll(async () => {
  server = await office.startDemoServer();
}, WHOLE_TOUR_MS);
afterAll(() => server.close());

// One platform's admin holds a tablet, which covers the wide layouts at no extra cost.
const ADMIN_WIDTH = Platform.OS === 'ios' ? 1024 : 390;

/** A row of a table that has these values. */
function rowOf(table, values = {}) {
  const columns = Object.entries(values);
  return columns
    .reduce(
      (query, [column, value]) => query.where(column, '=', value),
      server.platform.db.selectFrom(table).selectAll(),
    )
    .executeTakeFirstOrThrow();
}

const idOf = async (table, values) => (await rowOf(table, values)).id;

/** For each parameter of a path, a record that this person may see. */
const recordsFor = me => ({
  areaId: () => idOf('areas'),
  bidId: () => idOf('bids'),
  countId: () => idOf('reconciliations'),
  customerId: async () => (await tower()).customerId,
  entryId: () => idOf('timeEntries', { status: 'needs_review' }),
  logId: async () => idOf('serviceLogs', { siteId: (await tower()).id }),
  messageId: () => idOf('messages', { senderRole: 'client' }),
  orderId: () => idOf('supplyOrders'),
  prospectId: async () => (await rowOf('bids')).prospectId,
  requestId: () => idOf('supplyRequests', { status: 'pending' }),
  shiftId: async () =>
    (await rowOf('visitShifts', me.role === 'staff' ? { userId: me.id } : {}))
      .shiftId,
  siteId: async () => (await tower()).id,
  templateId: () => idOf('templates'),
  threadId: async () => (await rowOf('seats', { userId: me.id })).threadId,
  userId: () => idOf('users', { name: 'María Delgado' }),
  visitId: async () => (await rowOf('checklistRuns')).visitId,
  walkthroughId: () => idOf('walkthroughs'),
});

const tower = () => rowOf('sites', { name: 'Meridian Tower' });

async function fillIn(path, records) {
  const segments = path
    .split('/')
    .map(part => (part.startsWith(':') ? records[part.slice(1)]() : part));
  return (await Promise.all(segments)).join('/');
}

const untilLoaded = path =>
  waitFor(
    () => {
      if (
        queryClient.isFetching() ||
        screen.queryAllByLabelText('Loading')[0]
      ) {
        throw new Error(`${path} is still loading`);
      }
    },
    { interval: 10 },
  );

const failedQueries = () =>
  queryClient
    .getQueryCache()
    .findAll({ type: 'active' })
    .flatMap(({ state }) => state.error?.message ?? []);

// An admin may open nearly all. The others see their own side of the screens that they share.
test.each([
  ['an admin', async () => rowOf('users', { isAdmin: 1 })],
  ['a cleaner', async () => rowOf('users', { name: 'María Delgado' })],
  [
    'a client',
    async () =>
      rowOf('users', {
        role: 'client',
        customerId: (await tower()).customerId,
      }),
  ],
])(
  'every screen of %s holds only what a phone can draw',
  async (_, person) => {
    await launchAs(server, await person());
    const { me } = session.getState();
    if (me.isAdmin) {
      resizeTo(ADMIN_WIDTH);
    }
    const faults = [];
    for (const { name, path, access } of installedScreens()) {
      if (isInAudience(access, me)) {
        const state = stateAt(await fillIn(path, recordsFor(me)));
        await act(async () => navigationRef.resetRoot(state));
        await untilLoaded(path);
        expect(navigationRef.getCurrentRoute().name).toBe(name);
        const found = [...nativeFaults(), ...failedQueries()];
        faults.push(...found.map(fault => `${path}: ${fault}`));
      }
    }
    expect(faults).toEqual([]);
  },
  WHOLE_TOUR_MS,
);

test.each([
  ['outside Text', <View> </View>],
  ['browser element', <div />],
  ['web-only style', <View style={{ position: 'sticky' }} />],
  ['web-only style', <View style={{ whiteSpace: 'pre' }} />],
  ['Android drops', <Image source={{ uri: 'photo', headers: {} }} />],
  [
    'scroll view inside',
    <ScrollView>
      <FlatList data={[]} />
    </ScrollView>,
  ],
  [
    'keyboard',
    <ScrollView>
      <TextInput />
    </ScrollView>,
  ],
  [
    'VoiceOver',
    <Pressable>
      <Pressable />
    </Pressable>,
  ],
])('the check itself finds: %s', (words, faulty) => {
  render(faulty);
  expect(nativeFaults()).toEqual([expect.stringContaining(words)]);
});
