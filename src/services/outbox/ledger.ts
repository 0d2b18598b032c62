import { createTurns } from '../data-layer/primitives/turns';
import { parseStored, type Shelf } from '../storage/shelf';
import { ITEM_VERSION, type NewItem, type OutboxItem } from './outbox-item';

/** One account's items. Memory changes only after the disk has. */
export interface Ledger {
  readonly account: string;
  items(): readonly OutboxItem[];
  find(id: string): OutboxItem | undefined;
  /** Reads what other tabs have written. */
  reload(): Promise<void>;
  /** An id that is already waiting is left as it is, and gives nothing. */
  add(item: NewItem): Promise<OutboxItem | undefined>;
  setRefusal(id: string, refusal: OutboxItem['refusal']): Promise<void>;
  remove(id: string): Promise<void>;
}

export function createLedger(
  shelf: Shelf,
  account: string,
  onChange: (origin: 'here' | 'disk') => void,
): Ledger {
  const prefix = `${account} `;
  const inTurn = createTurns();
  /** An item keeps its identity for as long as its stored text is the same. */
  let entries = new Map<string, { text: string; item: OutboxItem }>();
  let items: readonly OutboxItem[] = [];

  function publish(origin: 'here' | 'disk'): void {
    const sorted = [...entries.values()]
      .map(entry => entry.item)
      .sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));
    if (
      sorted.length !== items.length ||
      sorted.some((item, index) => item !== items[index])
    ) {
      items = sorted;
      onChange(origin);
    }
  }

  async function write(item: OutboxItem): Promise<void> {
    const text = JSON.stringify(item);
    await shelf.write(prefix + item.id, text);
    entries.set(item.id, { text, item });
    publish('here');
  }

  const find: Ledger['find'] = id => entries.get(id)?.item;

  return {
    account,
    items: () => items,
    find,
    reload: () =>
      inTurn(async () => {
        const stored = await shelf.readAll(prefix);
        const known = entries;
        entries = new Map();
        for (const [id, text] of stored) {
          const entry = known.get(id);
          const item =
            entry?.text === text ? entry.item : parseStored<OutboxItem>(text);
          // What a newer release wrote stays on disk for that release.
          if (item?.version === ITEM_VERSION) {
            entries.set(id, { text, item });
          }
        }
        publish('disk');
      }),
    add: item =>
      inTurn(async () => {
        if (find(item.id)?.refusal === null) {
          return undefined;
        }
        const createdAt = Date.now();
        const order = Math.max(createdAt, (items.at(-1)?.order ?? 0) + 1);
        await write({
          version: ITEM_VERSION,
          ...item,
          order,
          createdAt,
          refusal: null,
        });
        return find(item.id);
      }),
    setRefusal: (id, refusal) =>
      inTurn(async () => {
        const item = find(id);
        if (item) {
          await write({ ...item, refusal });
        }
      }),
    remove: id =>
      inTurn(async () => {
        await shelf.remove(prefix + id);
        entries.delete(id);
        publish('here');
      }),
  };
}
