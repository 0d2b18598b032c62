import type { SelectQueryBuilder } from 'kysely';
import type { Span } from '../../../core/rules/durations';
import { LONGEST_SHIFT_MS } from '../../../core/rules/shift-status';
import { prepared, preparedWrite } from '../../services/database/prepared';
import type { Db, Tables } from '../../services/database/tables';
import type { CompanyScope } from '../../services/work';

export interface CrewShift {
  id: string;
  siteId: string;
  siteName: string;
  userId: string;
  userName: string;
  startAt: number;
  endAt: number;
  templateId: string | null;
  /** Set at its first clock-in. */
  visitId: string | null;
}

/** One stretch on the clock. */
export type Stint = Pick<
  Tables['timeEntries'],
  'shiftId' | 'startAt' | 'endAt' | 'running' | 'status'
>;

type ShiftQuery = SelectQueryBuilder<
  Tables,
  'shifts' | 'sites' | 'users' | 'visitShifts',
  CrewShift
>;

function crewShifts({
  db,
  companyId,
}: {
  db: Db;
  companyId: string;
}): ShiftQuery {
  return db
    .selectFrom('shifts')
    .innerJoin('sites', 'sites.id', 'shifts.siteId')
    .innerJoin('users', 'users.id', 'shifts.userId')
    .leftJoin('visitShifts', 'visitShifts.shiftId', 'shifts.id')
    .select([
      'shifts.id',
      'shifts.siteId',
      'sites.name as siteName',
      'shifts.userId',
      'users.name as userName',
      'shifts.startAt',
      'shifts.endAt',
      'shifts.templateId',
      'visitShifts.visitId',
    ])
    .where('sites.companyId', '=', companyId)
    .orderBy('shifts.startAt')
    .orderBy('shifts.id') as ShiftQuery;
}

const shiftsById = prepared(
  (db, { companyId, ids }: { companyId: string; ids: readonly string[] }) =>
    crewShifts({ db, companyId }).where('shifts.id', 'in', ids),
);

export function selectShifts(
  scope: CompanyScope,
  ids: readonly string[],
): Promise<CrewShift[]> {
  return shiftsById(scope, { companyId: scope.companyId, ids });
}

export function selectShiftsOfVisits(
  scope: CompanyScope,
  visitIds: readonly string[],
): Promise<CrewShift[]> {
  const members = scope.db
    .selectFrom('visitShifts')
    .select('shiftId')
    .where('visitId', 'in', visitIds);
  return crewShifts(scope).where('shifts.id', 'in', members).execute();
}

type Owner = ['companyId' | 'siteId' | 'userId', string];

const shiftsDuringBy = (
  column: Owner[0],
): ((
  scope: CompanyScope,
  args: Span & { companyId: string; id: string; longestAgo: number },
) => Promise<CrewShift[]>) =>
  prepared((db, { companyId, id, start, end, longestAgo }) =>
    crewShifts({ db, companyId })
      .where(`shifts.${column}`, '=', id)
      .where('shifts.startAt', '>', longestAgo)
      .where('shifts.startAt', '<', end)
      .where('shifts.endAt', '>', start),
  );

const shiftsDuring = {
  companyId: shiftsDuringBy('companyId'),
  siteId: shiftsDuringBy('siteId'),
  userId: shiftsDuringBy('userId'),
};

/** Shifts that overlap a span, earliest first. */
export function selectShiftsDuring(
  scope: CompanyScope,
  { start, end }: Span,
  [column, id]: Owner,
): Promise<CrewShift[]> {
  const { companyId } = scope;
  const longestAgo = start - LONGEST_SHIFT_MS;
  return shiftsDuring[column](scope, { companyId, id, start, end, longestAgo });
}

/** The first shift at a site that is not over and that nobody has clocked in to. */
export function selectNextShift(
  scope: CompanyScope,
  siteId: string,
): Promise<CrewShift | undefined> {
  return crewShifts(scope)
    .where('shifts.siteId', '=', siteId)
    .where('shifts.startAt', '>', scope.now - LONGEST_SHIFT_MS)
    .where('shifts.endAt', '>', scope.now)
    .where(eb =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('timeEntries')
            .select('timeEntries.id')
            .whereRef('timeEntries.shiftId', '=', 'shifts.id')
            .where('timeEntries.status', '!=', 'void'),
        ),
      ),
    )
    .limit(1)
    .executeTakeFirst();
}

/** Shifts that began after an instant, are over, have time that counts and are part of no visit. */
export function selectWorkedWithoutVisit(
  scope: CompanyScope,
  since: number,
): Promise<CrewShift[]> {
  return crewShifts(scope)
    .where('shifts.companyId', '=', scope.companyId)
    .where('shifts.startAt', '>', since)
    .where('shifts.startAt', '<', scope.now)
    .where('shifts.endAt', '<=', scope.now)
    .where('visitShifts.visitId', 'is', null)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('timeEntries')
          .select('timeEntries.id')
          .whereRef('timeEntries.shiftId', '=', 'shifts.id')
          .where('timeEntries.standing', '=', 'counted'),
      ),
    )
    .execute();
}

export function selectStints(
  { db }: CompanyScope,
  shifts: readonly CrewShift[],
): Promise<Stint[]> {
  return shifts.length === 0
    ? Promise.resolve([])
    : db
        .selectFrom('timeEntries')
        .select(['shiftId', 'startAt', 'endAt', 'running', 'status'])
        .where(
          'shiftId',
          'in',
          shifts.map(({ id }) => id),
        )
        .execute();
}

/** When the clock-outs of those shifts were made, and when each reached the server. */
export function selectClockOuts(
  { db }: CompanyScope,
  shifts: readonly CrewShift[],
): Promise<{ at: number; serverTime: number }[]> {
  return shifts.length === 0
    ? Promise.resolve([])
    : db
        .selectFrom('timeEntries')
        .innerJoin('punches', 'punches.id', 'timeEntries.outPunchId')
        .select(['punches.at', 'punches.serverTime'])
        .where(
          'timeEntries.shiftId',
          'in',
          shifts.map(({ id }) => id),
        )
        .execute();
}

export const insertVisitShift = preparedWrite(
  (db, row: Tables['visitShifts']) => db.insertInto('visitShifts').values(row),
);
