import { standardTiming } from '../data-layer/primitives/timing';
import { createLocalRealtime } from './local-realtime';
import {
  createSocketClient,
  PING_INTERVAL_MS,
  PONG_WAIT_MS,
} from './socket-client';

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

let sockets, client, onDrop, onCatchUp;

const hear = frame => sockets.at(-1).onmessage({ data: JSON.stringify(frame) });
function accept() {
  sockets.at(-1).onopen();
  hear({ type: 'pong' });
}

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  sockets = [];
  onDrop = jest.fn();
  onCatchUp = jest.fn();
  client = createSocketClient({
    timing: standardTiming,
    onDrop,
    fetchUrl: async () => 'wss://jsm.test/ws',
    openSocket() {
      sockets.push({ send: jest.fn(), close: jest.fn(), openedAt: Date.now() });
      return sockets.at(-1);
    },
  });
  client.onCatchUp(onCatchUp);
  client.start();
  await pass();
});

afterEach(() => client.stop());

test('it is open, and catches up, only once the server has answered', () => {
  sockets[0].onopen();
  expect([client.isOpen(), client.send({ type: 'typing' })]).toEqual([
    false,
    false,
  ]);
  hear({ type: 'pong' });
  expect(client.isOpen()).toBe(true);
  hear({ type: 'resync' });
  expect(onCatchUp).toHaveBeenCalledTimes(2);
});

test('it pings every 30 s, and replaces a socket that misses a pong', async () => {
  accept();
  await pass(PING_INTERVAL_MS);
  expect(sockets[0].send.mock.calls).toEqual([
    ['{"type":"ping"}'],
    ['{"type":"ping"}'],
  ]);
  await pass(PONG_WAIT_MS + 1_000);
  expect(sockets[0].close).toHaveBeenCalled();
  accept();
  expect([sockets.length, onCatchUp.mock.calls.length]).toEqual([2, 2]);
});

test('sockets that open and are closed at once are retried ever more slowly', async () => {
  for (let round = 0; round < 8; round++) {
    sockets.at(-1).onopen();
    sockets.at(-1).onclose({ code: 4429 });
    await jest.advanceTimersToNextTimerAsync();
  }
  const lastWait = sockets[8].openedAt - sockets[7].openedAt;
  expect(sockets[1].openedAt).toBeLessThanOrEqual(1_000);
  expect(lastWait).toBeGreaterThanOrEqual(14_999);
  expect(lastWait).toBeLessThanOrEqual(30_000);
  expect(onDrop).toHaveBeenCalledTimes(8);
});

test('a nudge tests an open socket, and ends a wait', async () => {
  accept();
  client.nudge();
  expect(sockets[0].send).toHaveBeenCalledTimes(2);
  sockets[0].onclose({ code: 1006 });
  client.nudge();
  await pass();
  expect(sockets).toHaveLength(2);
});

test('stopping while the token is being fetched opens nothing', async () => {
  client.stop();
  client.start();
  client.stop();
  await pass(120_000);
  expect(sockets).toHaveLength(1);
});

test('unknown and unreadable frames are ignored', () => {
  const onChanged = jest.fn();
  client.subscribe('changed', onChanged);
  accept();
  hear({ type: 'from.the.future' });
  sockets[0].onmessage({ data: '<html>' });
  hear({ type: 'changed', topics: ['time'] });
  expect(onChanged.mock.calls).toEqual([
    [{ type: 'changed', topics: ['time'] }],
  ]);
});

test('a request gets its own answer, or fails when the connection goes', async () => {
  const local = createLocalRealtime(() => {});
  const ask = () =>
    local.request({ type: 'ping' }, frame => frame.type === 'pong');
  await expect(ask()).rejects.toMatchObject({ code: 'unreachable' });

  local.connect();
  const answered = ask();
  local.emit({ type: 'changed', topics: [] });
  local.emit({ type: 'pong' });
  expect(await answered).toEqual({ type: 'pong' });

  const cutOff = ask();
  local.disconnect();
  await expect(cutOff).rejects.toMatchObject({ code: 'unreachable' });
});
