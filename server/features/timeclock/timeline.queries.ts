import { sql } from 'kysely';
import type { Span } from '../../../core/rules/durations';
import type { JoinedShift } from '../../../core/rules/entries/entry';
import type { Lock } from '../../../core/rules/hours/pay-calendar';
import {
  EARLIEST_ARRIVAL_MS,
  type SiteSpan,
} from '../../../core/rules/shift-match';
import { LONGEST_SHIFT_MS } from '../../../core/rules/shift-status';
import { prepared, preparedWrite } from '../../services/database/prepared';
import type { CompanyScope } from '../../services/work';
import type { MarkedEntryRow } from './entry-rows';
import type { EntryRow, PunchRow } from './timeclock.tables';

export const TAIL_LENGTH = 3;
/** Keeps a statement under both engines' limits on parameters. */
const ROWS_PER_STATEMENT = 500;

export type OwnShift = JoinedShift & SiteSpan & { userId: string };

const markColumns = sql.raw(
  ['in', 'out']
    .flatMap(end =>
      ['origin', 'deviceId', 'lat', 'lng', 'flags'].map(
        column => `"${end}"."${column}" as "${end}_${column}"`,
      ),
    )
    .join(', '),
);
const markJoins = sql.raw(
  'left join punches "in" on "in".id = e."inPunchId" left join punches "out" on "out".id = e."outPunchId"',
);

/** One person's entries that are listed inside `span`. */
export async function selectEntriesAround(
  { db, companyId }: CompanyScope,
  userId: string,
  span: Span,
): Promise<MarkedEntryRow[]> {
  const { rows } = await sql<MarkedEntryRow>`
    select e.*, ${markColumns} from "timeEntries" e ${markJoins}
    where e."userId" = (select id from users where id = ${userId} and "companyId" = ${companyId})
      and e."listedAt" >= ${span.start} and e."listedAt" <= ${span.end}`.execute(
    db,
  );
  return rows;
}

// One index probe for each place from the end, as SQLite has no lateral join.
const lastEntryIds = sql.raw(
  Array.from(
    { length: TAIL_LENGTH },
    (_, place) =>
      `select (select id from "timeEntries" where "userId" = crew.id order by "listedAt" desc, id desc limit 1 offset ${place}) from crew`,
  ).join(' union all '),
);

/** The last few entries of each of these callers. */
export const selectLastEntries = prepared(
  (db, { userIds }: { userIds: readonly string[] }) => ({
    compile: () =>
      sql<MarkedEntryRow>`
        with crew as (select id from users where id in (${sql.join(userIds)}))
        select e.*, ${markColumns} from "timeEntries" e ${markJoins}
        where e.id in (${lastEntryIds})`.compile(db),
  }),
);

const locksOverlapping = prepared(
  (db, { companyId, start, end }: Span & { companyId: string }) =>
    db
      .selectFrom('payPeriods')
      .select([
        'id',
        'fromDate as from',
        'toDate as to',
        'startAt as start',
        'endAt as end',
      ])
      .select(['timezone', 'dayStartsAt', 'weekStartsOn', 'overtimeRule'])
      .where('companyId', '=', companyId)
      .where('endAt', '>=', start)
      .where('startAt', '<=', end)
      .where('reopenedAt', 'is', null)
      .orderBy('endAt'),
);

/** Locked periods that overlap or touch `span`. */
export function selectLocks(
  scope: CompanyScope,
  { start, end }: Span,
): Promise<Lock[]> {
  return locksOverlapping(scope, { companyId: scope.companyId, start, end });
}

const shiftsStarting = prepared(
  (db, { userIds, start, end }: Span & { userIds: readonly string[] }) =>
    db
      .selectFrom('shifts')
      .select(['id', 'userId', 'siteId', 'startAt as start', 'endAt as end'])
      .where('userId', 'in', userIds)
      .where('startAt', '>', start)
      .where('startAt', '<=', end),
);

/** The shifts that an "in" made during `span` could join. */
export function selectJoinableShifts(
  scope: CompanyScope,
  userIds: readonly string[],
  span: Span,
): Promise<OwnShift[]> {
  return shiftsStarting(scope, {
    userIds,
    start: span.start - LONGEST_SHIFT_MS,
    end: span.end + EARLIEST_ARRIVAL_MS,
  });
}

export async function inStatements<Row>(
  rows: readonly Row[],
  run: (some: Row[]) => Promise<unknown>,
): Promise<void> {
  for (let at = 0; at < rows.length; at += ROWS_PER_STATEMENT) {
    await run(rows.slice(at, at + ROWS_PER_STATEMENT));
  }
}

const insertSomePunches = preparedWrite((db, { rows }: { rows: PunchRow[] }) =>
  db.insertInto('punches').values(rows),
);

export function insertPunches(
  scope: CompanyScope,
  punches: readonly PunchRow[],
): Promise<void> {
  return inStatements(punches, rows => insertSomePunches(scope, { rows }));
}

export async function movePunch(
  { db }: CompanyScope,
  id: string,
  entryId: string,
): Promise<void> {
  await db
    .updateTable('punches')
    .set({ entryId })
    .where('id', '=', id)
    .execute();
}

const upsertSomeEntries = preparedWrite(
  (db, { rows }: { rows: EntryRow[] }) => {
    const columns = Object.keys(rows[0] ?? {}).filter(
      column => column !== 'id',
    );
    const incoming = Object.fromEntries(
      columns.map(column => [column, sql.raw(`excluded."${column}"`)]),
    );
    return db
      .insertInto('timeEntries')
      .values(rows)
      .onConflict(conflict => conflict.column('id').doUpdateSet(incoming));
  },
);

export function upsertEntries(
  scope: CompanyScope,
  entries: readonly EntryRow[],
): Promise<void> {
  return inStatements(entries, rows => upsertSomeEntries(scope, { rows }));
}

export function deleteEntries(
  { db }: CompanyScope,
  ids: readonly string[],
): Promise<void> {
  return inStatements(ids, some =>
    db.deleteFrom('timeEntries').where('id', 'in', some).execute(),
  );
}
