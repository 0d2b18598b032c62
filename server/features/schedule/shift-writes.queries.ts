import type { CompanyScope } from '../../services/work';
import type { SeriesRow, ShiftRow } from './schedule.tables';

const ROWS_PER_STATEMENT = 500;

export function inBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / ROWS_PER_STATEMENT) },
    (_, at) =>
      items.slice(at * ROWS_PER_STATEMENT, (at + 1) * ROWS_PER_STATEMENT),
  );
}

export async function upsertShifts(
  { db, companyId }: CompanyScope,
  shifts: readonly ShiftRow[],
): Promise<void> {
  const rows = shifts.map(shift => ({
    id: shift.id,
    companyId,
    siteId: shift.siteId,
    userId: shift.userId,
    startAt: shift.startAt,
    endAt: shift.endAt,
    templateId: shift.templateId,
    seriesId: shift.seriesId,
    repeatDate: shift.repeatDate ?? null,
  }));
  for (const batch of inBatches(rows)) {
    await db
      .insertInto('shifts')
      .values(batch)
      .onConflict(conflict =>
        conflict
          .column('id')
          .doUpdateSet(({ ref }) => ({
            siteId: ref('excluded.siteId'),
            userId: ref('excluded.userId'),
            startAt: ref('excluded.startAt'),
            endAt: ref('excluded.endAt'),
            templateId: ref('excluded.templateId'),
            seriesId: ref('excluded.seriesId'),
            repeatDate: ref('excluded.repeatDate'),
          }))
          .where('shifts.companyId', '=', companyId),
      )
      .execute();
  }
}

export async function shiftIdIsTaken(
  { db }: CompanyScope,
  id: string,
): Promise<boolean> {
  const rows = await db
    .selectFrom('shifts')
    .select('id')
    .where('id', '=', id)
    .execute();
  return rows.length > 0;
}

export async function deleteShifts(
  { db }: CompanyScope,
  ids: readonly string[],
): Promise<void> {
  for (const batch of inBatches(ids)) {
    await db
      .deleteFrom('shiftCovers')
      .where('coverShiftId', 'in', batch)
      .execute();
    await db.deleteFrom('shifts').where('id', 'in', batch).execute();
  }
}

export async function insertCover(
  { db }: CompanyScope,
  shiftId: string,
  coverShiftId: string,
): Promise<void> {
  await db
    .insertInto('shiftCovers')
    .values({ shiftId, coverShiftId })
    .execute();
}

/** Reads a repeat and makes other changes to it wait, since its shifts may be several people's. */
export function lockSeries(
  { db, companyId }: CompanyScope,
  id: string,
): Promise<SeriesRow> {
  return db
    .updateTable('shiftSeries')
    .set({ companyId })
    .where('id', '=', id)
    .where('companyId', '=', companyId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** `id` must name a person or a site of the scope's company. */
export function selectOngoingSeries(
  { db }: CompanyScope,
  owner: 'userId' | 'siteId',
  id: string,
): Promise<SeriesRow[]> {
  return db
    .selectFrom('shiftSeries')
    .selectAll()
    .where(owner, '=', id)
    .where('ongoing', '=', 1)
    .execute();
}

export function selectSeriesPlannedShortOf(
  { db, companyId }: CompanyScope,
  date: string,
): Promise<Pick<SeriesRow, 'id'>[]> {
  return db
    .selectFrom('shiftSeries')
    .select('id')
    .where('companyId', '=', companyId)
    .where('ongoing', '=', 1)
    .where('plannedThrough', '<', date)
    .execute();
}

export async function upsertSeries(
  { db }: CompanyScope,
  series: SeriesRow,
): Promise<void> {
  await db
    .insertInto('shiftSeries')
    .values(series)
    .onConflict(conflict => conflict.column('id').doUpdateSet(series))
    .execute();
}
