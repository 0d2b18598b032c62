import {
  createEmitter,
  type Unsubscribe,
} from '../data-layer/primitives/emitter';
import { parseStored, type Shelf } from './shelf';

export interface Drafts {
  get<Value>(key: string): Value | undefined;
  set(key: string, value: unknown): void;
  remove(key: string): void;
  subscribe(listener: () => void): Unsubscribe;
}

export interface DraftStore extends Drafts {
  open(account: string): Promise<void>;
  close(): void;
}

/** Drafts are read into memory at sign-in, so a form has its own at first render. */
export function createDraftStore(
  shelf: Shelf,
  onFault: (error: unknown) => void,
): DraftStore {
  const changes = createEmitter();
  const values = new Map<string, unknown>();
  let prefix: string | null = null;

  return {
    get: <Value>(key: string) => (values.get(key) ?? undefined) as Value,
    set(key, value) {
      if (prefix) {
        values.set(key, value);
        shelf.write(prefix + key, JSON.stringify(value ?? null)).catch(onFault);
        changes.emit();
      }
    },
    remove(key) {
      if (prefix && values.delete(key)) {
        shelf.remove(prefix + key).catch(onFault);
        changes.emit();
      }
    },
    subscribe: changes.subscribe,
    async open(account) {
      prefix = `${account} draft `;
      for (const [key, text] of await shelf.readAll(prefix)) {
        values.set(key, parseStored(text));
      }
    },
    close() {
      prefix = null;
      values.clear();
    },
  };
}
