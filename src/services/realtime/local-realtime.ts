import type { ServerFrame } from '../../../core/contract/socket';
import { standardTiming } from '../data-layer/primitives/timing';
import { createFrameHub, type Realtime } from './frame-hub';

export interface LocalRealtime extends Realtime {
  /** Plays the server's part. */
  emit(frame: ServerFrame): void;
  connect(): void;
  disconnect(): void;
}

/** The socket's in-process stand-in. `onSent` hears what the app sends. */
export function createLocalRealtime(
  onSent: (frame: { type: string }) => void,
): LocalRealtime {
  const hub = createFrameHub(standardTiming.timeoutMs);
  return {
    ...hub.realtime,
    emit: hub.receive,
    connect: () => hub.attach(onSent),
    disconnect: hub.detach,
  };
}
