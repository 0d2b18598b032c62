import type { ServerFrame } from '../../../core/contract/socket';

export type BusEvent =
  /** For every socket on one of the channels. */
  | { kind: 'frame'; channels: string[]; frame: ServerFrame }
  /** The sockets on these channels may have lost their right to be open. */
  | { kind: 'recheck'; channels: string[] }
  /** Events from other servers may have been lost. */
  | { kind: 'gap' };

export interface EventBus {
  publish(event: BusEvent): void;
  subscribe(listener: (event: BusEvent) => void): void;
  close(): Promise<void>;
}

export function createLocalBus(): EventBus {
  const listeners: ((event: BusEvent) => void)[] = [];
  return {
    publish: event => listeners.forEach(listener => listener(event)),
    subscribe: listener => listeners.push(listener),
    close: async () => {
      listeners.length = 0;
    },
  };
}
