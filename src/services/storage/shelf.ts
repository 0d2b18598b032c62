import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { createTurns } from '../data-layer/primitives/turns';

export type KeyValueStore = Pick<
  AsyncStorage,
  'getItem' | 'setItem' | 'removeItem' | 'getMany' | 'removeMany' | 'getAllKeys'
>;

/** A store whose operations take effect in the order they were asked for. */
export interface Shelf {
  read(key: string): Promise<string | null>;
  /** The values under a prefix, by the rest of their key. */
  readAll(prefix: string): Promise<Map<string, string>>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  removeWhere(matches: (key: string) => boolean): Promise<void>;
}

export function createShelf(store: KeyValueStore): Shelf {
  const inTurn = createTurns();
  const keysWhere = async (
    matches: (key: string) => boolean,
  ): Promise<string[]> => (await store.getAllKeys()).filter(matches);

  return {
    read: key => inTurn(() => store.getItem(key)),
    readAll: prefix =>
      inTurn(async () => {
        const keys = await keysWhere(key => key.startsWith(prefix));
        const entries = Object.entries(await store.getMany(keys));
        return new Map(
          entries.flatMap(([key, value]) =>
            value === null ? [] : [[key.slice(prefix.length), value] as const],
          ),
        );
      }),
    write: (key, value) => inTurn(() => store.setItem(key, value)),
    remove: key => inTurn(() => store.removeItem(key)),
    removeWhere: matches =>
      inTurn(async () => store.removeMany(await keysWhere(matches))),
  };
}

/** One damaged value must not stop the app from starting. */
export function parseStored<Value>(text: string | null): Value | null {
  try {
    return JSON.parse(text ?? 'null') as Value | null;
  } catch {
    return null;
  }
}
