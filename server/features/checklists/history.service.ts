import type { QueryOf } from '../../../core/contract/route';
import type {
  SiteHistory,
  visitsRoutes,
} from '../../../core/contract/visits.contract';
import { addDays } from '../../../core/rules/dates';
import { toIso, type Span } from '../../../core/rules/durations';
import {
  requireBoundedRange,
  spanOfWorkdays,
  workdayOf,
} from '../../../core/rules/workdays';
import { found, type CompanyScope } from '../../services/work';
import { selectSite } from '../sites';
import { listMissedVisits } from './board.service';
import {
  selectAreasLastDone,
  selectDailyProgress,
  selectMostMissed,
} from './history.queries';

const USUAL_DAYS = 30;

async function daysOf(
  scope: CompanyScope,
  siteId: string,
  span: Span,
): Promise<SiteHistory['days']> {
  const worked = await selectDailyProgress(scope, siteId, span);
  const days = new Map(worked.map(day => [day.workday, { ...day, missed: 0 }]));
  for (const visit of await listMissedVisits(scope, siteId, span)) {
    const { workday } = visit;
    const day = days.get(workday);
    days.set(workday, {
      workday,
      done: day?.done ?? 0,
      skipped: day?.skipped ?? 0,
      total: (day?.total ?? 0) + visit.progress.total,
      missed: (day?.missed ?? 0) + 1,
    });
  }
  return [...days.values()].sort((a, b) => a.workday.localeCompare(b.workday));
}

export async function getSiteHistory(
  scope: CompanyScope,
  siteId: string,
  range: QueryOf<typeof visitsRoutes.getSiteHistory>,
): Promise<SiteHistory> {
  found(await selectSite(scope, siteId));
  const {
    to = workdayOf(scope.now, scope.company),
    from = addDays(to, 1 - USUAL_DAYS),
  } = range;
  const span = spanOfWorkdays({ from, to }, scope.company);
  requireBoundedRange(from, to);
  const areas = await selectAreasLastDone(scope, siteId);
  return {
    from,
    to,
    days: await daysOf(scope, siteId, span),
    mostMissed: await selectMostMissed(scope, siteId, span),
    areas: areas.map(area => ({ ...area, lastDoneAt: toIso(area.lastDoneAt) })),
  };
}
