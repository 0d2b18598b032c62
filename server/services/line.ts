import { setImmediate as nextTurn } from 'node:timers/promises';

const MOST_TURNS_GATHERING = 16;

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

interface Service<Item, Result> {
  /** Whether an item may be served along with those already chosen. The first always is. */
  fits(item: Item, batch: readonly Item[]): boolean;
  /** Gives each item's result, in order. */
  serve(batch: [Item, ...Item[]]): Promise<Result[]>;
}

/**
 * Lets requests share their trips to the database. Those that join a line while a batch
 * is being served make up the next one, so none waits for a timer, and none is
 * answered by work that began before it arrived.
 */
export function createLines<Item, Result>({
  fits,
  serve,
}: Service<Item, Result>): (line: unknown, item: Item) => Promise<Result> {
  const lines = new Map<unknown, Waiting<Item, Result>[]>();

  const serveNext = async (line: unknown): Promise<void> => {
    const batch: Item[] = [];
    const served: Waiting<Item, Result>[] = [];
    const left: Waiting<Item, Result>[] = [];
    for (const waiting of lines.get(line) ?? []) {
      if (batch.length === 0 || fits(waiting.item, batch)) {
        batch.push(waiting.item);
        served.push(waiting);
      } else {
        left.push(waiting);
      }
    }
    lines.set(line, left);
    try {
      const results = await serve(batch as [Item]);
      served.forEach(({ resolve }, at) => resolve(results[at] as Result));
    } catch (error) {
      served.forEach(({ reject }) => reject(error));
    }
  };

  // Node accepts one new connection in a turn, so a crowd arrives in single file.
  const gather = async (waiting: unknown[]): Promise<void> => {
    for (let turn = 0; turn < MOST_TURNS_GATHERING; turn += 1) {
      const before = waiting.length;
      await nextTurn();
      if (waiting.length === before) {
        return;
      }
    }
  };

  const drain = async (line: unknown): Promise<void> => {
    while (lines.get(line)?.length) {
      await gather(lines.get(line) ?? []);
      await serveNext(line);
    }
    lines.delete(line);
  };

  return (line, item) =>
    new Promise((resolve, reject) => {
      const waiting = { item, resolve, reject };
      if (!lines.get(line)?.push(waiting)) {
        lines.set(line, [waiting]);
        drain(line);
      }
    });
}
