import {
  groupByArea,
  progressOf,
} from '../../../core/rules/checklists/progress';
import { paceScans } from '../../../core/rules/checklists/scans';
import { managers, markChanged } from '../../services/events/audience';
import { announce } from '../../services/happenings';
import type { CompanyScope } from '../../services/work';
import { selectAreas } from '../areas';
import { earliest, latest, withAttendance } from './attendance';
import type { VisitOutcome } from './checklists.happenings';
import type { VisitRow } from './checklists.tables';
import { selectShiftsOfVisits } from './crews.queries';
import { crewOf } from './plans';
import { selectScans } from './runs.queries';
import { readVisitWork } from './visit-items';
import { tallyVisit, updateVisit } from './visits.queries';

async function outcomeOf(
  scope: CompanyScope,
  visit: VisitRow,
  endedAt: number,
): Promise<VisitOutcome> {
  const items = (await readVisitWork(scope, [visit.id])).itemsOf(visit.id);
  const areas = await selectAreas(
    scope,
    items.map(({ areaId }) => areaId),
  );
  const nameOf = (areaId: string | null): string | null =>
    areas.find(({ id }) => id === areaId)?.name ?? null;
  const crew = await withAttendance(
    scope,
    await selectShiftsOfVisits(scope, [visit.id]),
  );
  crew.sort((a, b) => (a.arrivedAt ?? endedAt) - (b.arrivedAt ?? endedAt));
  const progress = progressOf(items);
  return {
    visitId: visit.id,
    siteId: visit.siteId,
    templateName: visit.templateName,
    startedAt: visit.startedAt,
    endedAt,
    userIds: [...new Set(crew.map(({ userId }) => userId))],
    complete: progress.done === progress.total,
    progress,
    areas: groupByArea(items).map(group => {
      const done = group.items.filter(({ doneAt }) => doneAt !== null);
      const times = done.map(({ doneAt }) => Date.parse(doneAt ?? ''));
      return {
        ...progressOf(group.items),
        areaId: group.areaId,
        name: nameOf(group.areaId),
        startedAt: earliest(times),
        finishedAt: latest(times),
        tasks: done.map(({ text, textEs }) => ({ text, textEs })),
        photoUrls: [
          ...new Set(done.flatMap(({ tick }) => tick?.photoUrl ?? [])),
        ],
      };
    }),
    unfinished: items
      .filter(({ doneAt }) => doneAt === null)
      .map(({ text, textEs, areaId, tick }) => ({
        text,
        textEs,
        areaName: nameOf(areaId),
        reason: tick?.reason ?? null,
      })),
  };
}

interface Revision extends Partial<VisitRow> {
  /** Whose phone made the change, and so has no need to fetch it. */
  authorId?: string;
}

/** Stores a change to a visit, counts its items again and tells all who follow it. */
export async function reviseVisit(
  scope: CompanyScope,
  visitId: string,
  { authorId, ...changes }: Revision = {},
): Promise<VisitRow> {
  const [scans, tally] = await Promise.all([
    selectScans(scope, visitId),
    tallyVisit(scope, visitId),
  ]);
  const paced = paceScans(scans);
  const visit = await updateVisit(scope, visitId, {
    ...changes,
    ...tally,
    fastScans: paced.filter(({ tooSoonAfter }) => tooSoonAfter).length,
  });
  if (visit.endedAt !== null) {
    await announce(
      scope,
      'visitEnded',
      await outcomeOf(scope, visit, visit.endedAt),
    );
  }
  const userIds = (await crewOf(scope, visit))
    .map(({ userId }) => userId)
    .filter(id => id !== authorId);
  markChanged(scope, { ...managers, userIds }, 'visits');
  return visit;
}
