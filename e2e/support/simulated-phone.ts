import WebSocket from 'ws';
import type { BodyOf } from '../../core/contract/route';
import {
  timeclockRoutes,
  type Punch,
  type PunchType,
} from '../../core/contract/timeclock.contract';
import { toIso } from '../../core/rules/durations';
import { newRecordId } from '../../src/services/api/record-id';
import { exchange } from '../../src/services/api/transport';
import {
  createDataLayer,
  type DataLayer,
} from '../../src/services/data-layer/create-data-layer';
import type { Timing } from '../../src/services/data-layer/primitives/timing';
import {
  createMemoryDevice,
  createMemoryDisk,
  type MemoryDisk,
} from '../../src/services/data-layer/testing/memory-device';
import type { Enqueued } from '../../src/services/outbox/create-outbox';
import { isWaiting } from '../../src/services/outbox/outbox-item';
import { createQueuedWrite } from '../../src/services/outbox/queued-write';
import type { Socket } from '../../src/services/realtime/socket-client';

const { createPunch } = timeclockRoutes;

const QUICK_RETRIES: Timing = { timeoutMs: 15_000, firstRetryMs: 10 };
const PATIENCE_MS = 20_000;

/** The app's real data layer, in Node, on a disk in memory. */
export interface SimulatedPhone extends DataLayer {
  disk: MemoryDisk;
  /** What the app would have reported as a crash. */
  faults: unknown[];
  /** Made now, at the site's own position, unless the details say otherwise. */
  punch(
    type: PunchType,
    site: { id: string; lat: number; lng: number },
    details?: Partial<BodyOf<typeof createPunch>>,
  ): Promise<Enqueued<Punch>>;
  waitingCount(): number;
  /** Resolves once nothing waits. Refused items may remain. */
  drained(): Promise<void>;
  /** Stops dead, with no chance to save anything. */
  kill(): void;
  /** Kills this run of the app, and starts another on the same disk. */
  relaunch(): Promise<SimulatedPhone>;
}

export async function until(isMet: () => unknown): Promise<void> {
  const deadline = performance.now() + PATIENCE_MS;
  while (!(await isMet())) {
    if (performance.now() > deadline) {
      throw new Error(`Gave up waiting for ${isMet}`);
    }
    await new Promise(resolve => setTimeout(resolve, 5));
  }
}

export async function launchPhone(
  serverUrl: string,
  {
    disk = createMemoryDisk(),
    ...timing
  }: Partial<Timing> & { disk?: MemoryDisk } = {},
): Promise<SimulatedPhone> {
  const device = createMemoryDevice(disk, {
    exchange,
    openSocket: url => new WebSocket(url) as unknown as Socket,
  });
  const layer = createDataLayer(device, { ...QUICK_RETRIES, ...timing });
  const punches = createQueuedWrite<typeof createPunch, null>(layer.outbox, {
    kind: 'punch',
    route: createPunch,
    topics: ['time', 'shifts'],
    stampsAttempts: true,
  });

  const phone: SimulatedPhone = {
    ...layer,
    disk,
    faults: [],
    punch(type, { id: siteId, lat, lng }, details) {
      const body = {
        id: newRecordId(),
        deviceId: layer.session.deviceId(),
        deviceTime: toIso(Date.now()),
        accuracyM: 10,
        type,
        siteId,
        lat,
        lng,
        ...details,
      };
      return punches.enqueue({ body }, { lane: 'punches', display: null });
    },
    waitingCount: () => layer.outbox.items.get().filter(isWaiting).length,
    drained: () => until(() => phone.waitingCount() === 0),
    kill() {
      device.kill();
      layer.stop();
    },
    relaunch() {
      phone.kill();
      return launchPhone(serverUrl, { disk, ...timing });
    },
  };
  layer.onFault(fault => phone.faults.push(fault));
  await layer.start(serverUrl);
  return phone;
}
