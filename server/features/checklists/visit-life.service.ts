import { randomUUID } from 'node:crypto';
import { isDueOn, openCountOf } from '../../../core/rules/checklists/progress';
import { HOUR_MS, MINUTE_MS } from '../../../core/rules/durations';
import { LONGEST_ORDINARY_MS } from '../../../core/rules/entries/entry';
import { CLOCK_TOLERANCE_MS } from '../../../core/rules/entries/punch-time';
import { MISSED_AFTER_MS } from '../../../core/rules/shift-status';
import { workdayOf } from '../../../core/rules/workdays';
import { toBit } from '../../services/database/tables';
import {
  commitEach,
  found,
  sideBySide,
  type CompanyScope,
} from '../../services/work';
import { lockSite } from '../areas';
import {
  groupedBy,
  latest,
  withAttendance,
  type AttendedShift,
} from './attendance';
import type { VisitRow } from './checklists.tables';
import {
  insertVisitShift,
  selectClockOuts,
  selectShifts,
} from './crews.queries';
import { selectOneOffsAt } from './one-offs.queries';
import { assignOneOffs, carryOverOneOffs } from './one-offs.service';
import { crewOf, planShifts, spanOf, type Plan } from './plans';
import {
  selectSitesWithChecklists,
  selectVersionAt,
} from './templates.queries';
import { reviseVisit } from './visit-outcome';
import {
  appendVisitItems,
  insertVisit,
  selectOpenVisits,
  selectVisit,
} from './visits.queries';

/** After this long past its shifts and its last tick, a visit ends without a clock-out. */
const QUIET_BEFORE_ENDING_MS = 2 * HOUR_MS;

/** A phone back in signal sends its clock-out ahead of its ticks and photos, which get this long to follow. */
const TICKS_FOLLOW_WITHIN_MS = 10 * MINUTE_MS;
const SENT_AT_ONCE_MS = MINUTE_MS;

interface Clocking {
  entries: { siteId: string; shiftId: string | null; at: number | null }[];
}

/** A clock-in that waited on a phone gets the checklist of its own time. */
function frozenAt({ now }: CompanyScope, arrivedAt: number): number {
  return now - arrivedAt > CLOCK_TOLERANCE_MS ? arrivedAt : now;
}

export async function openVisit(
  scope: CompanyScope,
  { shift, template }: Plan,
  arrivedAt: number,
): Promise<VisitRow> {
  const version =
    template &&
    (await selectVersionAt(scope, template.id, frozenAt(scope, arrivedAt)));
  const visit: VisitRow = {
    id: randomUUID(),
    companyId: scope.companyId,
    siteId: shift.siteId,
    templateId: template?.id ?? null,
    templateName: template?.name ?? null,
    versionId: version?.id ?? null,
    byDefault: toBit(shift.templateId === null),
    workday: workdayOf(shift.startAt, scope.company),
    startAt: shift.startAt,
    endAt: shift.endAt,
    startedAt: arrivedAt,
    endedAt: null,
    lastActivityAt: null,
    total: 0,
    done: 0,
    skipped: 0,
    damagedLabels: 0,
    fastScans: 0,
  };
  const due = (version?.items ?? []).filter(item =>
    isDueOn(item, visit.workday),
  );
  await insertVisit(scope, visit);
  await appendVisitItems(
    scope,
    visit,
    due.map(item => ({ ...item, oneOff: false })),
  );
  return { ...visit, total: due.length };
}

/** Makes a shift part of its visit, which is opened if it is the first. The site must be locked. */
export async function joinVisit(
  scope: CompanyScope,
  plan: Plan,
  arrivedAt: number,
): Promise<VisitRow> {
  const { shift } = plan;
  const visit = plan.visit ?? (await openVisit(scope, plan, arrivedAt));
  if (!shift.visitId) {
    await insertVisitShift(scope, {
      shiftId: shift.id,
      visitId: visit.id,
      userId: shift.userId,
    });
  }
  const waiting = await selectOneOffsAt(scope, [shift.siteId], 'waiting');
  await assignOneOffs(
    scope,
    visit,
    waiting.filter(({ createdAt }) => createdAt <= frozenAt(scope, arrivedAt)),
  );
  const { start, end } = spanOf(visit, shift);
  return reviseVisit(scope, visit.id, {
    startAt: start,
    endAt: end,
    startedAt: Math.min(visit.startedAt, arrivedAt),
    endedAt: null,
  });
}

/** Someone is yet to come, may be on a break, or has a phone that is still sending. */
async function isWorkExpected(
  scope: CompanyScope,
  crew: readonly AttendedShift[],
): Promise<boolean> {
  const { now } = scope;
  return (
    crew.some(
      ({ arrivedAt, startAt, endAt }) =>
        now < (arrivedAt === null ? startAt + MISSED_AFTER_MS : endAt),
    ) ||
    (await selectClockOuts(scope, crew)).some(
      ({ at, serverTime }) =>
        serverTime - at > SENT_AT_ONCE_MS &&
        now - serverTime < TICKS_FOLLOW_WITHIN_MS,
    )
  );
}

/** Ends a visit once nobody is working on it, or is still expected to. The site must be locked. */
export async function endIfOver(
  scope: CompanyScope,
  visit: VisitRow,
): Promise<void> {
  if (visit.endedAt !== null) {
    return;
  }
  const { now } = scope;
  const crew = await withAttendance(scope, await crewOf(scope, visit));
  const isQuiet =
    now - Math.max(visit.endAt, visit.lastActivityAt ?? 0) >=
    QUIET_BEFORE_ENDING_MS;
  if (
    (isQuiet || !crew.some(({ present }) => present)) &&
    (openCountOf(visit) === 0 || !(await isWorkExpected(scope, crew)))
  ) {
    const endedAt = latest([
      visit.startedAt,
      visit.lastActivityAt,
      ...crew.map(({ leftAt }) => leftAt),
    ]);
    await carryOverOneOffs(
      scope,
      await reviseVisit(scope, visit.id, { endedAt }),
    );
  }
}

/**
 * Punches share commits, so those at sites that never had a checklist are set aside in
 * one query, and the other sites go side by side and share their round trips.
 */
async function forEachPlan(
  scope: CompanyScope,
  { entries }: Clocking,
  act: (plan: Plan, at: number | null) => Promise<unknown>,
): Promise<void> {
  const bySite = groupedBy(
    entries.flatMap(({ siteId, shiftId, at }) =>
      shiftId ? { siteId, shiftId, at } : [],
    ),
    ({ siteId }) => siteId,
  );
  const sites = bySite.size
    ? await selectSitesWithChecklists(scope, { siteIds: [...bySite.keys()] })
    : [];
  await sideBySide(sites, async ({ siteId }) => {
    await lockSite(scope, siteId);
    for (const { shiftId, at } of bySite.get(siteId) ?? []) {
      const [plan] = await planShifts(
        scope,
        await selectShifts(scope, [shiftId]),
      );
      if (plan) {
        await act(plan, at);
      }
    }
  });
}

/** A shift with nothing to do opens no visit. */
export function beginVisits(
  scope: CompanyScope,
  clocking: Clocking,
): Promise<void> {
  return forEachPlan(scope, clocking, async (plan, at) => {
    if (
      plan.visit ||
      plan.template ||
      (await selectOneOffsAt(scope, [plan.shift.siteId], 'waiting')).length > 0
    ) {
      await joinVisit(scope, plan, at ?? scope.now);
    }
  });
}

export function endVisits(
  scope: CompanyScope,
  clocking: Clocking,
): Promise<void> {
  return forEachPlan(scope, clocking, async ({ shift, visit }, at) => {
    if (visit?.endedAt === null) {
      await endIfOver(scope, visit);
    } else if (
      visit &&
      at !== null &&
      at > visit.endedAt &&
      at - shift.startAt <= LONGEST_ORDINARY_MS
    ) {
      // The visit was ended while this clock-out waited on a phone.
      await reviseVisit(scope, visit.id, { endedAt: at });
    }
  });
}

/** For visits that no clock-out will end: it was forgotten or early, or a crewmate never came. */
export async function endAbandonedVisits(scope: CompanyScope): Promise<void> {
  const open = await selectOpenVisits(scope);
  await commitEach(scope, open, async (writing, { id, siteId }) => {
    await lockSite(writing, siteId);
    await endIfOver(writing, found(await selectVisit(writing, id)));
  });
}
