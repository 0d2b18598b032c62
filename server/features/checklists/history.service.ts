import type { QueryOf } from '../../../core/contract/route';
import type {
  SiteHistory,
  visitsRoutes,
} from '../../../core/contract/visits.contract';
import { addDays } from '../../../core/rules/dates';
import { toIso } from '../../../core/rules/durations';
import {
  requireBoundedRange,
  spanOfWorkdays,
  workdayOf,
} from '../../../core/rules/workdays';
import { found, type CompanyScope } from '../../services/work';
import { selectSite } from '../sites';
import {
  selectAreasLastDone,
  selectDailyProgress,
  selectMostMissed,
} from './history.queries';

const USUAL_DAYS = 30;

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
    days: await selectDailyProgress(scope, siteId, span),
    mostMissed: await selectMostMissed(scope, siteId, span),
    areas: areas.map(area => ({ ...area, lastDoneAt: toIso(area.lastDoneAt) })),
  };
}
