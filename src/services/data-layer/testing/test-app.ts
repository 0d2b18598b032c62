import { filledText, newId, shape } from '../../../../core/contract/fields';
import { replies, route } from '../../../../core/contract/route';
import { createQueuedWrite, type QueuedWrite } from '../../outbox/queued-write';
import type { Tabs } from '../../storage/device-parts';
import { createDataLayer, type DataLayer } from '../create-data-layer';
import { createMemoryDevice, type MemoryDisk } from './memory-device';
import { SCRIPTED_SERVER_URL, type ScriptedServer } from './scripted-server';

/** The outbox treats every route alike, so its tests use one of their own. */
export const noteRoute = route({
  method: 'POST',
  path: '/notes',
  summary: 'Save a note.',
  access: 'signedIn',
  body: shape({ id: newId().required(), text: filledText() }),
  reply: replies<{ id: string }>(),
});

export interface TestApp extends DataLayer {
  notes: QueuedWrite<typeof noteRoute, null>;
  faults: unknown[];
  kill(): void;
}

/** One run of the app's data layer on a disk in memory. Use it with fake timers. */
export async function launch(
  server: ScriptedServer,
  disk: MemoryDisk,
  tabs?: Tabs,
): Promise<TestApp> {
  const device = createMemoryDevice(disk, server, tabs);
  const layer = createDataLayer(device);
  const faults: unknown[] = [];
  layer.onFault(fault => faults.push(fault));
  const notes = createQueuedWrite<typeof noteRoute, null>(layer.outbox, {
    kind: 'note',
    route: noteRoute,
    topics: ['time'],
    stampsAttempts: true,
    onSent: reply =>
      layer.cache.queryClient.setQueryData(['time', 'last'], reply),
  });
  layer.cache.keepOffline(['time']);
  await layer.start(SCRIPTED_SERVER_URL);
  return {
    ...layer,
    notes,
    faults,
    kill() {
      device.kill();
      layer.stop();
    },
  };
}
