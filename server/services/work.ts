import { setImmediate as nextTurn } from 'node:timers/promises';
import type {
  CompanySettings,
  SubscriptionStatus,
} from '../../core/contract/company.contract';
import type { Language } from '../../core/contract/language';
import { Refusal } from '../../core/contract/refusal';
import type { Role } from '../../core/contract/route';
import { isDeadlock } from './database/faults';
import type { Db } from './database/tables';
import type { Platform } from './platform';

const MOST_DEADLOCK_RETRIES = 3;

/** One request or job. In a write, `db` is its transaction. */
export interface Work {
  platform: Platform;
  db: Db;
  now: number;
  afterCommit(action: () => void): void;
}

export interface CompanyFacts extends CompanySettings {
  name: string;
  subscriptionStatus: SubscriptionStatus;
}

export interface CompanyScope extends Work {
  companyId: string;
  company: CompanyFacts;
}

export interface Caller extends CompanyScope {
  userId: string;
  sessionId: string;
  name: string;
  role: Role;
  isAdmin: boolean;
  customerId: string | null;
  language: Language;
  /** Set only on a route that admits deactivated people. */
  deactivatedAt: number | null;
}

export function beginWork(platform: Platform): Work {
  return {
    platform,
    db: platform.db,
    now: platform.clock.now(),
    afterCommit: action => action(),
  };
}

/** Runs `write` with one commit point, or as part of the transaction already open. */
export async function inTransaction<Scope extends Work, Result>(
  scope: Scope,
  write: (scope: Scope) => Promise<Result>,
): Promise<Result> {
  if (scope.db.isTransaction) {
    return write(scope);
  }
  for (let retries = 0; ; retries += 1) {
    const actions: (() => void)[] = [];
    try {
      const result = await scope.db
        .transaction()
        .execute(db =>
          write({ ...scope, db, afterCommit: action => actions.push(action) }),
        );
      actions.forEach(action => action());
      return result;
    } catch (error) {
      if (!isDeadlock(error) || retries === MOST_DEADLOCK_RETRIES) {
        throw error;
      }
    }
  }
}

/** One commit for each item. SQLite's calls block, so requests get a turn between them. */
export async function commitEach<Scope extends Work, Item>(
  scope: Scope,
  items: Iterable<Item>,
  write: (scope: Scope, item: Item) => Promise<void>,
): Promise<void> {
  for (const item of items) {
    await inTransaction(scope, writing => write(writing, item));
    if (!scope.db.isTransaction) {
      await nextTurn();
    }
  }
}

/** For writes that do not depend on each other. A failure is thrown only once all have stopped, so none outlives the rollback. */
export async function sideBySide<Item>(
  items: readonly Item[],
  write: (item: Item) => Promise<void>,
): Promise<void> {
  const faults: unknown[] = [];
  await Promise.all(
    items.map(item => write(item).catch(fault => faults.push(fault))),
  );
  if (faults.length > 0) {
    throw faults[0];
  }
}

/** A record that is unknown and one that is out of scope get the same 404. */
export function found<Row>(row: Row | undefined | null, field?: string): Row {
  if (row === undefined || row === null) {
    throw new Refusal('not_found', field ? { field } : undefined);
  }
  return row;
}
