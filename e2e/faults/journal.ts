import type { MemoryDisk } from '../../src/services/data-layer/testing/memory-device';

export type WriteTable = 'punches' | 'messages' | 'checklistRuns' | 'photos';

export interface Write {
  id: string;
  table: WriteTable;
  /** Columns that its row must have. */
  columns: Record<string, unknown>;
  /** A photo is acknowledged with the record that holds it. */
  holderId?: string;
}

/** What the cleaners did and what the server answered, kept apart from both. */
export interface Journal {
  writes: Write[];
  violations: Set<string>;
  acknowledge(id: string): void;
  isAcknowledged(write: Write): boolean;
  /** Gives those of these writes that still wait. Each must be on the phone's disk. */
  checkWaiting(writes: Write[], disk: MemoryDisk): Write[];
}

export function createJournal(): Journal {
  const acknowledged = new Set<string>();
  const journal: Journal = {
    writes: [],
    violations: new Set(),
    acknowledge: id => void acknowledged.add(id),
    isAcknowledged: ({ id, holderId }) => acknowledged.has(holderId ?? id),
    checkWaiting(writes, { stores, photos }) {
      const keys = [...(stores.outbox?.keys() ?? [])];
      return writes.filter(write => {
        const { id, table } = write;
        if (journal.isAcknowledged(write)) {
          return false;
        }
        const isKept = photos.has(id) || keys.some(key => key.endsWith(id));
        if (!isKept) {
          journal.violations.add(`Vanished from its phone: ${table} ${id}`);
        }
        return isKept;
      });
    },
  };
  return journal;
}
