import type { ServerFrame } from '../../../core/contract/socket';
import { SECOND_MS } from '../../../core/rules/durations';
import {
  backoffMs,
  type Timer,
  type Timing,
} from '../data-layer/primitives/timing';
import { parseStored } from '../storage/shelf';
import { createFrameHub, type Realtime } from './frame-hub';

export const PING_INTERVAL_MS = 30 * SECOND_MS;
export const PONG_WAIT_MS = 10 * SECOND_MS;

const LONGEST_WAIT_FACTOR = 30;

export type Socket = Pick<
  WebSocket,
  'send' | 'close' | 'onopen' | 'onmessage' | 'onclose' | 'onerror'
>;

interface SocketDependencies {
  timing: Timing;
  /** An address with a fresh one-time token. */
  fetchUrl(): Promise<string>;
  openSocket(url: string): Socket;
  /** A socket was lost, with its close code if it had one. */
  onDrop(code?: number): void;
}

export interface SocketClient extends Realtime {
  start(): void;
  stop(): void;
  /** The network or the app's state changed: test the socket, or connect now. */
  nudge(): void;
}

type Phase = 'stopped' | 'waiting' | 'connecting' | 'open' | 'awaitingPong';

export function createSocketClient({
  timing,
  fetchUrl,
  openSocket,
  onDrop,
}: SocketDependencies): SocketClient {
  const hub = createFrameHub(timing.timeoutMs);
  let phase: Phase = 'stopped';
  let socket: Socket | null = null;
  /** Each phase has one thing that happens if nothing else does. */
  let timer: Timer | undefined;
  let failures = 0;
  let attempt = 0;

  function enter(next: Phase, delayMs: number, then: () => void): void {
    clearTimeout(timer);
    phase = next;
    timer = setTimeout(then, delayMs);
  }

  function release(): void {
    attempt += 1;
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = null;
    }
    hub.detach();
  }

  function reconnectLater(code?: number): void {
    const hadSocket = socket !== null;
    failures += 1;
    release();
    enter('waiting', backoffMs(timing, failures, LONGEST_WAIT_FACTOR), connect);
    if (hadSocket) {
      onDrop(code);
    }
  }

  function transmit(frame: { type: string }): void {
    socket?.send(JSON.stringify(frame));
  }

  function ping(): void {
    enter('awaitingPong', PONG_WAIT_MS, () => reconnectLater());
    transmit({ type: 'ping' });
  }

  function hear(text: string): void {
    const frame = parseStored<ServerFrame>(text);
    if (frame?.type === 'pong') {
      failures = 0;
      enter('open', PING_INTERVAL_MS, ping);
      // Only a pong shows that the server took the token and is sending events.
      if (!hub.realtime.isOpen()) {
        hub.attach(transmit);
      }
    } else if (frame) {
      hub.receive(frame);
    }
  }

  async function connect(): Promise<void> {
    const thisAttempt = attempt;
    enter('connecting', timing.timeoutMs, () => reconnectLater());
    const url = await fetchUrl().catch(() => null);
    if (attempt !== thisAttempt) {
      return;
    }
    if (!url) {
      return reconnectLater();
    }
    socket = openSocket(url);
    socket.onopen = ping;
    socket.onmessage = ({ data }) => hear(String(data));
    socket.onclose = ({ code }) => reconnectLater(code);
    // A close always follows.
    socket.onerror = () => undefined;
  }

  return {
    ...hub.realtime,
    start() {
      if (phase === 'stopped') {
        failures = 0;
        connect();
      }
    },
    stop() {
      clearTimeout(timer);
      phase = 'stopped';
      release();
    },
    nudge() {
      if (phase === 'open') {
        ping();
      } else if (phase === 'waiting') {
        connect();
      }
    },
  };
}
