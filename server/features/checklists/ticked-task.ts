import type { checklistsRoutes } from '../../../core/contract/checklists.contract';
import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf } from '../../../core/contract/route';
import { isDueOn } from '../../../core/rules/checklists/progress';
import type { CompanyScope } from '../../services/work';
import { OFFLINE_REACH_MS } from './checklist.service';
import type { VisitRow } from './checklists.tables';
import { selectOneOff } from './one-offs.queries';
import { taskOfOneOff } from './one-offs.service';
import { selectRecentVersions } from './templates.queries';
import {
  appendVisitItems,
  selectVisitItem,
  toTask,
  type VisitTask,
} from './visits.queries';

export type RunBody = BodyOf<typeof checklistsRoutes.createChecklistRun>;

/** The item as a phone may have kept it, from another version than the visit's. */
async function staleTask(
  scope: CompanyScope,
  visit: VisitRow,
  { itemId, versionId, doneAt }: RunBody,
): Promise<VisitTask | undefined> {
  const { siteId, templateId, startedAt } = visit;
  const of = versionId
    ? { versionId }
    : templateId && doneAt
      ? { templateId, madeBy: startedAt }
      : null;
  if (!of || versionId === visit.versionId) {
    return undefined;
  }
  const versions = await selectRecentVersions(scope, {
    siteId,
    since: startedAt - OFFLINE_REACH_MS,
    of,
  });
  const item = versions
    .flatMap(({ items }) => items)
    .find(({ id }) => id === itemId);
  return item && isDueOn(item, visit.workday)
    ? { ...item, oneOff: false }
    : undefined;
}

/** The item that a tick is judged by. If the visit lacks it, but the phone rightly showed it, it is added. */
export async function tickedTask(
  scope: CompanyScope,
  visit: VisitRow,
  tick: RunBody,
): Promise<VisitTask> {
  const frozen = await selectVisitItem(scope, visit.id, tick.itemId);
  if (frozen) {
    const shown =
      tick.queued && tick.versionId
        ? await staleTask(scope, visit, tick)
        : undefined;
    return shown ?? toTask(frozen);
  }
  const oneOff = await selectOneOff(scope, tick.itemId);
  const task =
    oneOff?.siteId === visit.siteId
      ? taskOfOneOff(oneOff)
      : await staleTask(scope, visit, tick);
  if (!task) {
    throw new Refusal('not_on_checklist', { field: 'itemId' });
  }
  await appendVisitItems(scope, visit, [task]);
  return task;
}
