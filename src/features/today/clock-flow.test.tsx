import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { alertKinds } from '../../../core/contract/people.contract';
import { sitesRoutes } from '../../../core/contract/sites.contract';
import { timeclockRoutes } from '../../../core/contract/timeclock.contract';
import { north, siteAt } from '../../../core/rules/clock/testing/examples';
import { HOUR_MS, toIso } from '../../../core/rules/durations';
import { punchWrites } from '../../services/api/endpoints/timeclock.api';
import { queryClient } from '../../services/cache';
import { signInToScriptedServer } from '../../services/data-layer/testing/scripted-app';
import { refusal } from '../../services/data-layer/testing/scripted-server';
import { outbox } from '../../services/outbox';
import { renderScreen } from '../../shared/testing/render-screen';
import { device } from '../../testing/device';
import { timeclockFeature } from '../timeclock';
import { CleanerToday } from './components/CleanerToday';

const site = { ...siteAt('tower', 0), name: 'Acme Tower' };
const { Background } = timeclockFeature;

async function openToday({ prompts = false } = {}) {
  const notifications = Object.fromEntries(
    alertKinds.map(kind => [kind, prompts]),
  );
  const server = await signInToScriptedServer({ me: { notifications } });
  const place = { siteId: site.id, siteName: site.name };
  const start = toIso(Date.now());
  const shift = {
    ...place,
    id: 'shift',
    start,
    end: toIso(Date.now() + HOUR_MS),
  };
  const punches = [];
  server.answer(sitesRoutes.listSites, () => ({
    items: [site],
    nextCursor: null,
  }));
  server.answer(timeclockRoutes.getClockState, () => ({
    serverTime: toIso(Date.now()),
    openEntry: punches[0] && {
      ...place,
      id: punches[0].id,
      shiftId: shift.id,
      start,
    },
    shifts: [{ ...shift, status: punches[0] ? 'in_progress' : 'scheduled' }],
    sites: [site],
  }));
  server.answer(timeclockRoutes.createPunch, ({ body }) => {
    punches.push(body);
    return { held: false };
  });
  renderScreen(
    <QueryClientProvider client={queryClient}>
      <CleanerToday />
      <Background />
    </QueryClientProvider>,
  );
  await screen.findByRole('button', { name: 'Clock In' });
  return { server, punches };
}

const press = name =>
  act(async () => {
    fireEvent.press(screen.getByRole('button', { name }));
  });
const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));

jest.useFakeTimers();

test('taps in a burst make one punch, which carries the fix', async () => {
  device.moveTo({ ...north(40), mocked: true });
  const { punches } = await openToday();
  await press('Clock In');
  await pass(200);
  await press('Clocked in');
  await pass(200);
  await press('Clocked in');
  await pass(2_000);
  expect(screen.getByRole('button', { name: 'Clock Out' })).toBeTruthy();
  expect(punches).toMatchObject([
    { ...north(40), type: 'in', siteId: 'tower', mocked: true, queued: false },
  ]);
});

test.each([
  ['outside the fence', north(900), 'You are 900 m from Acme Tower'],
  ['accurate to 101 m', north(40, 101), 'Wait for a better fix'],
  [
    'three hours old',
    { ...north(40), ageMs: 3 * HOUR_MS },
    'Wait for a fresh fix',
  ],
  ['that never comes', undefined, 'No location found'],
])(
  'a fix %s saves nothing, and a good one then does',
  async (_, place, title) => {
    device.moveTo(place);
    const { punches } = await openToday();
    await press('Clock In');
    await pass(15_000);
    expect(screen.getByText(title)).toBeTruthy();
    expect(punches).toEqual([]);

    device.moveTo(north(40));
    await press('Try again');
    await waitFor(() => expect(punches).toHaveLength(1));
  },
);

test('a weak fix that improves while waiting needs no second tap', async () => {
  device.moveTo(north(40, 400));
  const { punches } = await openToday();
  await press('Clock In');
  await pass(5_000);
  device.moveTo(north(40, 30));
  await waitFor(() => expect(punches).toMatchObject([{ accuracyM: 30 }]));
});

test('a cancelled wait makes no punch when the fix arrives', async () => {
  const { punches } = await openToday();
  await press('Clock In');
  await pass(3_000);
  await press('Cancel');
  device.moveTo(north(40));
  await pass(15_000);
  expect(punches).toEqual([]);
  expect(screen.getByRole('button', { name: 'Clock In' })).toBeTruthy();
});

test.each([
  [
    'refused',
    () => device.denyLocation(),
    /A punch counts only at the work site/,
  ],
  [
    'approximate',
    () => device.moveTo(north(40, 2_000)),
    'Turn on precise location',
  ],
])(
  '%s location is explained, with a link to Settings',
  async (_, arrange, words) => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockClear();
    arrange();
    const { punches } = await openToday();
    await press('Clock In');
    await pass(15_000);
    expect(screen.getByText(words)).toBeTruthy();
    await press('Open Settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
    expect(punches).toEqual([]);
  },
);

test("the server's refusal undoes the clock-in and says why", async () => {
  device.moveTo(north(40));
  const { server } = await openToday();
  server.answer(timeclockRoutes.createPunch, () => {
    throw refusal('outside_fence', {
      distanceM: 700,
      radiusM: 50,
      siteName: 'Acme Tower',
    });
  });
  await press('Clock In');
  expect(await screen.findByText(/You are 700 m from Acme Tower/)).toBeTruthy();
  await press('OK');
  expect(screen.getByRole('button', { name: 'Clock In' })).toBeTruthy();
});

test.each([
  [1_000, 0],
  [10_000, 1],
])(
  'a refusal after %i ms leaves %i punches in the outbox to be seen',
  async (delay, kept) => {
    device.moveTo(north(40));
    const { server } = await openToday();
    server.answer(timeclockRoutes.createPunch, async () => {
      await new Promise(resolve => setTimeout(resolve, delay));
      throw refusal('outside_fence', {
        distanceM: 700,
        radiusM: 50,
        siteName: 'Acme Tower',
      });
    });
    await press('Clock In');
    await pass(delay + 1_000);
    await press('OK');
    await pass(1_000);
    expect(punchWrites.getItems().filter(item => item.refusal)).toHaveLength(
      kept,
    );
    expect(screen.queryAllByText(/You are 700 m/)).toHaveLength(kept);
    await act(() =>
      Promise.all(punchWrites.getItems().map(({ id }) => outbox.discard(id))),
    );
  },
);

test('a sent punch stays on show when the network goes before the next fetch', async () => {
  device.moveTo(north(40));
  const { server } = await openToday();
  server.answer(timeclockRoutes.createPunch, () => {
    server.isReachable = false;
    return { held: false };
  });
  await press('Clock In');
  await pass(5_000);
  expect(screen.getByRole('button', { name: 'Clock Out' })).toBeTruthy();
  expect(screen.queryByText('Saved on this phone')).toBeNull();
});

test.each([
  [true, 1],
  [false, 0],
])(
  'five minutes of fixes either side of the fence, prompt on: %s',
  async (prompts, expected) => {
    await openToday({ prompts });
    let asked = 0;
    for (let fix = 0; fix < 20; fix += 1) {
      device.moveTo(north(fix % 2 ? 140 : 180));
      await pass(15_000);
      if (screen.queryByText('Clock in?')) {
        asked += 1;
        await press('Not now');
      }
    }
    expect(asked).toBe(expected);
  },
);
