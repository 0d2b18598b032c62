import { createLoneTab, type Tabs } from '../../storage/device-parts';
import type { KeyValueStore } from '../../storage/shelf';
import type { Device } from '../create-data-layer';
import { createEmitter } from '../primitives/emitter';

export function createMemoryStore(
  values = new Map<string, string>(),
): KeyValueStore {
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
}

/** What outlives the app's process. Tabs of one browser share one. */
export interface MemoryDisk {
  stores: Record<string, Map<string, string>>;
  secret: string | null;
  photos: Map<string, Blob>;
  isFull: boolean;
}

export function createMemoryDisk(): MemoryDisk {
  return { stores: {}, secret: null, photos: new Map(), isFull: false };
}

/** Gives a function that opens one more tab of the same browser. */
export function createMemoryBrowser(): () => Tabs {
  const { exclusively } = createLoneTab();
  const broadcasts = createEmitter<{
    from: Tabs;
    channel: string;
    news: unknown;
  }>();
  return () => {
    const tab: Tabs = {
      exclusively,
      announce(channel, news) {
        setTimeout(() => broadcasts.emit({ from: tab, channel, news }), 0);
      },
      listen: (name, listener) =>
        broadcasts.subscribe(({ from, channel, news }) => {
          if (from !== tab && channel === name) {
            listener(news as never);
          }
        }),
    };
    return tab;
  };
}

export interface MemoryDevice extends Device {
  /** From now on nothing reaches the disk or the network, as after SIGKILL. */
  kill(): void;
}

type Operations = Record<string, (...args: unknown[]) => unknown>;

export function createMemoryDevice(
  disk: MemoryDisk,
  wires: Pick<Device, 'exchange' | 'openSocket'>,
  tabs: Tabs = createLoneTab(),
): MemoryDevice {
  let isDead = false;

  function mortal<Part extends object>(part: Part): Part {
    const guarded = Object.entries(part as Operations).map(([name, run]) => [
      name,
      (...args: unknown[]) => (isDead ? new Promise(() => {}) : run(...args)),
    ]);
    return Object.fromEntries(guarded) as Part;
  }

  return {
    tabs,
    openSocket: wires.openSocket,
    ...mortal({ exchange: wires.exchange }),
    openStore(name) {
      const store = createMemoryStore((disk.stores[name] ??= new Map()));
      return mortal<KeyValueStore>({
        ...store,
        setItem: (key, value) =>
          disk.isFull
            ? Promise.reject(new Error('The disk is full.'))
            : store.setItem(key, value),
      });
    },
    keychain: mortal<Device['keychain']>({
      read: async () => disk.secret,
      write: async secret => void (disk.secret = secret),
      erase: async () => void (disk.secret = null),
    }),
    photoFiles: mortal<Device['photoFiles']>({
      // As in a browser, a new photo is at a `blob:` URL.
      keep: async (id, uri) =>
        void disk.photos.set(id, await (await fetch(uri)).blob()),
      read: async id => disk.photos.get(id) ?? null,
      remove: async id => void disk.photos.delete(id),
      listIds: async () => [...disk.photos.keys()],
    }),
    kill() {
      isDead = true;
    },
  };
}
