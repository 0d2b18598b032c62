import type { Page, QueryOf } from '../../../core/contract/route';
import type {
  Visit,
  VisitListing,
  VisitState,
  visitsRoutes as routes,
} from '../../../core/contract/visits.contract';
import { paceScans } from '../../../core/rules/checklists/scans';
import { weekdayOf } from '../../../core/rules/dates';
import {
  HOUR_MS,
  SECOND_MS,
  toIso,
  type Span,
} from '../../../core/rules/durations';
import { MISSED_AFTER_MS } from '../../../core/rules/shift-status';
import { spanOfWorkdays, workdayOf } from '../../../core/rules/workdays';
import { mapPage } from '../../services/database/paging';
import { found, type CompanyScope } from '../../services/work';
import { selectAreas } from '../areas';
import {
  earliest,
  groupedBy,
  withAttendance,
  type AttendedShift,
} from './attendance';
import { oneOffsAhead } from './checklist.service';
import type { VisitRow } from './checklists.tables';
import { selectShiftsDuring, selectShiftsOfVisits } from './crews.queries';
import { crewOf, fitsWith, planShifts, spanOf, type Plan } from './plans';
import { selectScans, toTick } from './runs.queries';
import { readVisitWork } from './visit-items';
import { selectVisit, selectVisitPage } from './visits.queries';

/** Last night's visits are still on the board in the morning. */
const STAYS_ON_BOARD_MS = 12 * HOUR_MS;

function toCrew(crew: readonly AttendedShift[]): VisitListing['crew'] {
  return crew.map(({ id, userId, userName, arrivedAt, leftAt }) => ({
    shiftId: id,
    userId,
    name: userName,
    arrivedAt: toIso(arrivedAt),
    leftAt: toIso(leftAt),
  }));
}

function toListing(
  visit: VisitRow,
  crew: readonly AttendedShift[],
): VisitListing {
  const {
    id,
    siteId,
    templateName,
    workday,
    total,
    done,
    skipped,
    damagedLabels,
    fastScans,
  } = visit;
  return {
    id,
    visitId: id,
    state: visit.endedAt === null ? 'in_progress' : 'ended',
    siteId,
    siteName: crew[0]?.siteName ?? '',
    templateName,
    workday,
    scheduledStart: toIso(visit.startAt),
    scheduledEnd: toIso(visit.endAt),
    startedAt: toIso(visit.startedAt),
    endedAt: toIso(visit.endedAt),
    lastActivityAt: toIso(visit.lastActivityAt),
    crew: toCrew(crew),
    progress: { total, done, skipped },
    damagedLabels,
    fastScans,
  };
}

function stateOf(
  { now }: CompanyScope,
  crew: readonly AttendedShift[],
): VisitState {
  if (crew.some(({ arrivedAt }) => arrivedAt !== null)) {
    return crew.some(({ present }) => present) ? 'in_progress' : 'ended';
  }
  return crew.every(({ startAt }) => now > startAt + MISSED_AFTER_MS)
    ? 'missed'
    : 'scheduled';
}

/** For a crew that has not come yet, or that has no checklist. */
function toForecast(
  scope: CompanyScope,
  { shift, template }: Plan,
  crew: readonly AttendedShift[],
  oneOffCount: number,
): VisitListing {
  const workday = workdayOf(shift.startAt, scope.company);
  const dueCounts: number[] = JSON.parse(template?.dueCounts ?? '[]');
  const { start, end } = spanOf(...crew);
  return {
    id: shift.id,
    visitId: null,
    state: stateOf(scope, crew),
    siteId: shift.siteId,
    siteName: shift.siteName,
    templateName: template?.name ?? null,
    workday,
    scheduledStart: toIso(start),
    scheduledEnd: toIso(end),
    startedAt: toIso(earliest(crew.map(({ arrivedAt }) => arrivedAt))),
    endedAt: null,
    lastActivityAt: null,
    crew: toCrew(crew),
    progress: {
      total: (dueCounts[weekdayOf(workday) - 1] ?? 0) + oneOffCount,
      done: 0,
      skipped: 0,
    },
    damagedLabels: 0,
    fastScans: 0,
  };
}

interface Gathering {
  first: Plan;
  crew: AttendedShift[];
}

/** Plans must come earliest first. */
function gather(plans: readonly Plan<AttendedShift>[]): Gathering[] {
  const gatherings: Gathering[] = [];
  const latestOf = new Map<string, Gathering>();
  for (const plan of plans) {
    const { shift, visit, template } = plan;
    const key = visit?.id ?? template?.id ?? shift.siteId;
    const earlier = latestOf.get(key);
    if (earlier && (visit || fitsWith(shift, earlier.crew))) {
      earlier.crew.push(shift);
    } else {
      const gathering = { first: plan, crew: [shift] };
      gatherings.push(gathering);
      latestOf.set(key, gathering);
    }
  }
  return gatherings;
}

export async function getBoard(
  scope: CompanyScope,
  { date }: QueryOf<typeof routes.getVisitBoard>,
): Promise<Page<VisitListing>> {
  const workday = date ?? workdayOf(scope.now, scope.company);
  const day = spanOfWorkdays({ from: workday, to: workday }, scope.company);
  const from = date
    ? day.start
    : Math.min(day.start, scope.now - STAYS_ON_BOARD_MS);
  // Wider than the day, so that a crew that straddles its edge is whole.
  const reach = {
    start: from - STAYS_ON_BOARD_MS,
    end: day.end + STAYS_ON_BOARD_MS,
  };
  const shifts = await withAttendance(
    scope,
    await selectShiftsDuring(scope, reach, ['companyId', scope.companyId]),
  );
  const oneOffsFor = await oneOffsAhead(scope, shifts);
  const items = gather(await planShifts(scope, shifts))
    .filter(({ crew }) => {
      const { start, end } = spanOf(...crew);
      return (
        start < day.end &&
        (start >= day.start || (!date && end > scope.now - STAYS_ON_BOARD_MS))
      );
    })
    .map(({ first, crew }) =>
      first.visit
        ? toListing(first.visit, crew)
        : toForecast(scope, first, crew, oneOffsFor(first.shift).length),
    );
  return { items, nextCursor: null };
}

/** The visits with a checklist that began in a span, are over, and that nobody came to. */
export async function listMissedVisits(
  scope: CompanyScope,
  siteId: string,
  span: Span,
): Promise<VisitListing[]> {
  const shifts = await selectShiftsDuring(scope, span, ['siteId', siteId]);
  const unvisited = shifts.filter(({ visitId }) => visitId === null);
  return gather(await planShifts(scope, await withAttendance(scope, unvisited)))
    .filter(({ first, crew }) => {
      const { start, end } = spanOf(...crew);
      return !first.visit && start >= span.start && end <= scope.now;
    })
    .map(({ first, crew }) => toForecast(scope, first, crew, 0))
    .filter(({ state, progress }) => state === 'missed' && progress.total > 0);
}

export async function listVisits(
  scope: CompanyScope,
  filter: QueryOf<typeof routes.listVisits>,
): Promise<Page<VisitListing>> {
  const page = await selectVisitPage(
    scope,
    spanOfWorkdays(filter, scope.company),
    filter,
  );
  const visitIds = page.items.map(({ id }) => id);
  const shifts = visitIds.length
    ? await selectShiftsOfVisits(scope, visitIds)
    : [];
  const crews = groupedBy(
    await withAttendance(scope, shifts),
    ({ visitId }) => visitId,
  );
  return mapPage(page, visit => toListing(visit, crews.get(visit.id) ?? []));
}

export async function getVisit(
  scope: CompanyScope,
  id: string,
): Promise<Visit> {
  const visit = found(await selectVisit(scope, id));
  const { itemsOf, runs } = await readVisitWork(scope, [id]);
  const items = itemsOf(id);
  const scans = await selectScans(scope, id);
  const areas = await selectAreas(
    scope,
    [...items, ...scans].map(({ areaId }) => areaId),
  );
  return {
    ...toListing(
      visit,
      await withAttendance(scope, await crewOf(scope, visit)),
    ),
    items,
    areas: areas.map(area => ({ id: area.id, name: area.name })),
    ticks: runs.map(run => ({
      ...toTick(run),
      undoneAt: toIso(run.undoneAt),
      receivedAt: toIso(run.receivedAt),
    })),
    scans: paceScans(scans).map(({ scan, tooSoonAfter }) => ({
      areaId: scan.areaId,
      userId: scan.userId,
      userName: scan.userName,
      scannedAt: toIso(scan.scannedAt),
      tooFast: tooSoonAfter && {
        afterAreaId: tooSoonAfter.areaId,
        seconds: Math.round(
          (scan.scannedAt - tooSoonAfter.scannedAt) / SECOND_MS,
        ),
      },
    })),
  };
}
