import { sql, type SelectQueryBuilder } from 'kysely';
import type { Page, QueryOf } from '../../../core/contract/route';
import type {
  serviceLogsRoutes,
  ServiceSummary,
} from '../../../core/contract/service-logs.contract';
import { spanOfWorkdays } from '../../../core/rules/workdays';
import { readPage } from '../../services/database/paging';
import type { Tables } from '../../services/database/tables';
import type { Caller, CompanyScope } from '../../services/work';
import { siteIdsWorkedBy } from '../people';
import type { AnnotationRow, LogRow } from './service-logs.tables';

export type LogFilter = QueryOf<typeof serviceLogsRoutes.listServiceLogs>;
type SiteLabel = Pick<
  Tables['sites'],
  'id' | 'name' | 'address' | 'customerId' | 'archived'
>;
type LogQuery = SelectQueryBuilder<Tables, 'serviceLogs', object>;

/** The sites whose logs a cleaner or a client may see. */
async function siteIdsOf(caller: Caller): Promise<string[]> {
  const sites = await (
    caller.role === 'staff'
      ? siteIdsWorkedBy(caller, caller.userId)
      : caller.db
          .selectFrom('sites')
          .select('id as siteId')
          .where('companyId', '=', caller.companyId)
          .where('customerId', '=', caller.customerId)
          .where('archived', '=', 0)
  ).execute();
  return sites.map(({ siteId }) => siteId);
}

async function visibleLogs(
  caller: Caller,
  { siteId, userId, status }: LogFilter,
): Promise<LogQuery> {
  const { role, companyId } = caller;
  let logs: LogQuery = caller.db.selectFrom('serviceLogs');
  const isOwnWork = role === 'staff' && userId === caller.userId;
  const isBySites = role !== 'manager' && !isOwnWork;
  if (isBySites) {
    const ids = await siteIdsOf(caller);
    logs = logs.where('siteId', 'in', ids.length ? ids : ['']);
  }
  if (role === 'client') {
    logs = logs.where('customerId', '=', caller.customerId);
  }
  if (siteId) {
    logs = logs.where('siteId', '=', siteId);
  }
  if (userId) {
    logs = logs.where('userId', '=', userId);
  }
  if (status === 'held') {
    logs = logs.where('heldIn', '=', companyId);
  }
  // As expressions these use no index, which leaves the narrower one to be chosen.
  if (role === 'client' || status === 'published') {
    logs = logs.where(sql`coalesce("heldIn", '')`, '=', '');
  }
  return isBySites || siteId || userId || status === 'held'
    ? logs.where(sql`"companyId" || ''`, '=', companyId)
    : logs.where('companyId', '=', companyId);
}

export async function selectLogPage(
  caller: Caller,
  filter: LogFilter,
): Promise<Page<LogRow>> {
  const { start, end } = spanOfWorkdays(filter, caller.company);
  return readPage(
    (await visibleLogs(caller, filter))
      .selectAll()
      .where('performedAt', '>=', start)
      .where('performedAt', '<', end),
    filter,
    {
      by: { 'serviceLogs.performedAt': 'integer', 'serviceLogs.id': 'text' },
      direction: 'desc',
    },
  );
}

export function selectLog(
  { db, companyId }: CompanyScope,
  id: string,
): Promise<LogRow | undefined> {
  return db
    .selectFrom('serviceLogs')
    .selectAll()
    .where('id', '=', id)
    .where('companyId', '=', companyId)
    .executeTakeFirst();
}

export async function selectVisibleLog(
  caller: Caller,
  id: string,
): Promise<LogRow | undefined> {
  const log = await selectLog(caller, id);
  if (
    !log ||
    (caller.role === 'client' &&
      (log.heldIn || log.customerId !== caller.customerId))
  ) {
    return undefined;
  }
  const maySee =
    caller.role === 'manager' ||
    (caller.role === 'staff' && log.userId === caller.userId) ||
    (await siteIdsOf(caller)).includes(log.siteId);
  return maySee ? log : undefined;
}

export async function sumLogsSince(
  caller: Caller,
  since: number,
): Promise<ServiceSummary> {
  const sums = await (
    await visibleLogs(caller, { status: 'published' })
  )
    .where('performedAt', '>=', since)
    .select(({ fn }) => [
      fn.count('visit').as('visits'),
      fn.sum('itemsDone').as('itemsDone'),
      fn.sum('itemsDue').as('itemsDue'),
      fn.sum('photoCount').as('photos'),
    ])
    .executeTakeFirstOrThrow();
  return {
    visits: Number(sums.visits),
    itemsDone: Number(sums.itemsDone),
    itemsDue: Number(sums.itemsDue),
    photos: Number(sums.photos),
  };
}

export function selectSiteLabels(
  { db }: CompanyScope,
  ids: readonly string[],
): Promise<SiteLabel[]> {
  return db
    .selectFrom('sites')
    .select(['id', 'name', 'address', 'customerId', 'archived'])
    .where('id', 'in', ids)
    .execute();
}

export async function isIdOfVisit(
  { db }: CompanyScope,
  id: string,
): Promise<boolean> {
  const visits = await db
    .selectFrom('visits')
    .select('id')
    .where('id', '=', id)
    .execute();
  return visits.length > 0;
}

export async function insertLog(
  { db }: CompanyScope,
  row: LogRow,
): Promise<void> {
  await db.insertInto('serviceLogs').values(row).execute();
}

export async function updateLog(
  { db }: CompanyScope,
  id: string,
  changes: Partial<LogRow>,
): Promise<void> {
  await db
    .updateTable('serviceLogs')
    .set(changes)
    .where('id', '=', id)
    .execute();
}

/** The held logs whose mail is due, each given once. One whose crew is back from a break is left. */
export function takeHeldLogsToMail({
  db,
  companyId,
  now,
}: CompanyScope): Promise<LogRow[]> {
  return db
    .updateTable('serviceLogs')
    .set({ mailDueAt: null })
    .where('heldIn', '=', companyId)
    .where('mailDueAt', '<=', now)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('visits')
          .select('visits.id')
          .whereRef('visits.id', '=', 'serviceLogs.id')
          .where('visits.endedAt', 'is not', null),
      ),
    )
    .returningAll()
    .execute();
}

/** The published logs that their clients are due to hear of, each given once. */
export function takePublishedLogsToMail({
  db,
  companyId,
  now,
}: CompanyScope): Promise<LogRow[]> {
  return (
    db
      .updateTable('serviceLogs')
      .set({ mailDueAt: null })
      .where('companyId', '=', companyId)
      .where('mailDueAt', '<=', now)
      // As an expression, so that the index of due mail is the one used.
      .where(sql`coalesce("heldIn", '')`, '=', '')
      .returningAll()
      .execute()
  );
}

export function selectAnnotations(
  { db }: CompanyScope,
  logIds: readonly string[],
): Promise<AnnotationRow[]> {
  return db
    .selectFrom('logAnnotations')
    .selectAll()
    .where('logId', 'in', logIds)
    .orderBy('position')
    .execute();
}

export async function insertAnnotation(
  { db }: CompanyScope,
  row: AnnotationRow,
): Promise<void> {
  await db.insertInto('logAnnotations').values(row).execute();
}
