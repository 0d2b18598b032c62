import type {
  Checklist,
  ChecklistItem,
} from '../../../core/contract/checklists.contract';
import type { Page } from '../../../core/contract/route';
import { isDueOn, withTick } from '../../../core/rules/checklists/progress';
import { DAY_MS } from '../../../core/rules/durations';
import { LONGEST_SHIFT_MS } from '../../../core/rules/shift-status';
import { workdayOf } from '../../../core/rules/workdays';
import { found, type Caller, type CompanyScope } from '../../services/work';
import { selectAreasAt } from '../areas';
import { groupedBy } from './attendance';
import {
  selectNextShift,
  selectShifts,
  selectShiftsDuring,
  type CrewShift,
} from './crews.queries';
import { selectOneOffsAt } from './one-offs.queries';
import { taskOfOneOff } from './one-offs.service';
import { crewOf, planShifts } from './plans';
import { selectVersions } from './templates.queries';
import { readVisitWork } from './visit-items';
import { selectVisit, type VisitTask } from './visits.queries';

/** How far ahead a phone keeps checklists, and so how stale one may be. */
export const OFFLINE_REACH_MS = 8 * DAY_MS;

/** Waiting one-off items show on a site's next shift and on those that overlap it, so offline phones have them. */
export async function oneOffsAhead(
  scope: CompanyScope,
  shifts: readonly CrewShift[],
): Promise<(shift: CrewShift) => VisitTask[]> {
  const siteIds = [...new Set(shifts.map(({ siteId }) => siteId))];
  const waitingAt = groupedBy(
    siteIds.length ? await selectOneOffsAt(scope, siteIds, 'waiting') : [],
    ({ siteId }) => siteId,
  );
  const nextAt = new Map<string, CrewShift | undefined>();
  for (const siteId of waitingAt.keys()) {
    nextAt.set(siteId, await selectNextShift(scope, siteId));
  }
  return ({ siteId, visitId, startAt, endAt }) => {
    const next = nextAt.get(siteId);
    const takesThem =
      next &&
      !visitId &&
      endAt > scope.now &&
      startAt >= next.startAt &&
      startAt < next.endAt;
    return takesThem ? (waitingAt.get(siteId) ?? []).map(taskOfOneOff) : [];
  };
}

async function checklistsOf(
  scope: CompanyScope,
  shifts: readonly CrewShift[],
): Promise<Checklist[]> {
  const plans = await planShifts(scope, shifts);
  const work = await readVisitWork(
    scope,
    plans.flatMap(({ visit }) => visit?.id ?? []),
  );
  const versions = await selectVersions(
    scope,
    plans.flatMap(({ visit, template }) =>
      template && !visit ? template.versionId : [],
    ),
  );
  const oneOffsFor = await oneOffsAhead(scope, shifts);

  const lists = plans.map(({ shift, visit, template }) => {
    const workday = workdayOf(shift.startAt, scope.company);
    const planned = (
      versions.find(({ id }) => id === template?.versionId)?.items ?? []
    ).filter(item => isDueOn(item, workday));
    const own: ChecklistItem[] = visit
      ? work.itemsOf(visit.id)
      : planned.map(({ weekdays: _, ...task }) =>
          withTick({ ...task, oneOff: false }, null),
        );
    const extra = oneOffsFor(shift).filter(
      task => !own.some(({ id }) => id === task.id),
    );
    return {
      shiftId: shift.id,
      siteId: shift.siteId,
      siteName: shift.siteName,
      visitId: visit?.id ?? null,
      templateName: (visit ? visit.templateName : template?.name) ?? null,
      versionId: (visit ?? template)?.versionId ?? null,
      items: [...extra.map(task => withTick(task, null)), ...own],
    };
  });
  const areas = await selectAreasAt(scope, [
    ...new Set(lists.map(({ siteId }) => siteId)),
  ]);
  return lists.map(list => {
    const usedIds = new Set(list.items.map(({ areaId }) => areaId));
    return {
      ...list,
      areas: areas
        .filter(
          ({ id, siteId, removed }) =>
            usedIds.has(id) ||
            (siteId === list.siteId && !removed && usedIds.size > 0),
        )
        .map(({ id, name, codeHash }) => ({ id, name, codeHash })),
    };
  });
}

export async function getChecklist(
  caller: Caller,
  shiftId: string,
): Promise<Checklist> {
  const shifts = await selectShifts(caller, [shiftId]);
  const [checklist] = await checklistsOf(
    caller,
    shifts.filter(
      ({ userId }) => caller.role === 'manager' || userId === caller.userId,
    ),
  );
  return found(checklist);
}

/** Shifts that are over count too, for as long as someone can still be clocked in on them. */
export async function listMyChecklists(
  caller: Caller,
): Promise<Page<Checklist>> {
  const span = {
    start: caller.now - LONGEST_SHIFT_MS,
    end: caller.now + OFFLINE_REACH_MS,
  };
  const shifts = await selectShiftsDuring(caller, span, [
    'userId',
    caller.userId,
  ]);
  return { items: await checklistsOf(caller, shifts), nextCursor: null };
}

export async function maySeeVisit(
  caller: Caller,
  visitId: string,
): Promise<boolean> {
  const visit = await selectVisit(caller, visitId);
  return (
    visit !== undefined &&
    (caller.role === 'manager' ||
      (await crewOf(caller, visit)).some(
        ({ userId }) => userId === caller.userId,
      ))
  );
}
