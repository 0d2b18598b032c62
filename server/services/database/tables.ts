import type { Kysely } from 'kysely';

/** A boolean as both engines store it. */
export type Bit = 0 | 1;

/** Each feature adds its tables from its `*.tables.ts`. Instants are milliseconds. */
export interface Tables {
  receipts: {
    id: string;
    userId: string;
    fingerprint: string;
    recordId: string | null;
  };
  dueJobs: { name: string; nextRunAt: number };
  mails: {
    id: string;
    toAddress: string;
    subject: string;
    body: string;
    attempts: number;
    nextAttemptAt: number;
    expiresAt: number;
  };
  auditEntries: {
    id: string;
    companyId: string;
    actorId: string;
    action: string;
    subjectId: string;
    at: number;
  };
}

export type Db = Kysely<Tables>;

export function toBit(value: boolean): Bit;
export function toBit(value: boolean | undefined): Bit | undefined;
export function toBit(value: boolean | undefined): Bit | undefined {
  return value === undefined ? undefined : value ? 1 : 0;
}
