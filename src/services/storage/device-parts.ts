import type { Unsubscribe } from '../data-layer/primitives/emitter';
import { createTurns, type InTurn } from '../data-layer/primitives/turns';

/** Holds one secret. On iOS it outlives the app's other storage. */
export interface Keychain {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  erase(): Promise<void>;
}

/** React Native's `FormData` reads a file by its URI. */
export interface NativeFilePart {
  uri: string;
  name: string;
  type: string;
}

export interface PhotoFiles {
  keep(id: string, sourceUri: string): Promise<void>;
  /** Null when the photo is not on this device. */
  read(id: string): Promise<Blob | NativeFilePart | null>;
  remove(id: string): Promise<void>;
  listIds(): Promise<string[]>;
}

/** The other copies of the app that share this storage. */
export interface Tabs {
  /** Runs the task once no tab is running another of that name. */
  exclusively<Result>(
    name: string,
    task: () => Promise<Result>,
  ): Promise<Result>;
  /** Reaches every tab but this one. */
  announce(channel: string, news: unknown): void;
  listen<News>(channel: string, listener: (news: News) => void): Unsubscribe;
}

export function createLoneTab(): Tabs {
  const turnsByName = new Map<string, InTurn>();
  return {
    exclusively(name, task) {
      const inTurn = turnsByName.get(name) ?? createTurns();
      turnsByName.set(name, inTurn);
      return inTurn(task);
    },
    announce: () => undefined,
    listen: () => () => undefined,
  };
}
