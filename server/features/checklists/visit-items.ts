import type { ChecklistItem } from '../../../core/contract/checklists.contract';
import { withTick } from '../../../core/rules/checklists/progress';
import type { CompanyScope } from '../../services/work';
import { groupedBy } from './attendance';
import { selectRequestPhotos } from './one-offs.queries';
import { selectRunsOfVisits, toTick, type NamedRun } from './runs.queries';
import { selectVisitItems, toTask } from './visits.queries';

interface VisitWork {
  itemsOf(visitId: string): ChecklistItem[];
  runs: NamedRun[];
}

export async function readVisitWork(
  scope: CompanyScope,
  visitIds: readonly string[],
): Promise<VisitWork> {
  if (visitIds.length === 0) {
    return { itemsOf: () => [], runs: [] };
  }
  const items = await selectVisitItems(scope, visitIds);
  const rows = groupedBy(items, ({ visitId }) => visitId);
  const requestPhotos = await selectRequestPhotos(
    scope,
    items.filter(({ oneOff }) => oneOff).map(({ itemId }) => itemId),
  );
  const runs = await selectRunsOfVisits(scope, visitIds);
  const ticks = new Map(runs.map(run => [run.id, toTick(run)]));
  return {
    runs,
    itemsOf: visitId =>
      (rows.get(visitId) ?? []).map(row =>
        withTick(
          { ...toTask(row), requestPhotoUrl: requestPhotos.get(row.itemId) },
          ticks.get(row.runId ?? '') ?? null,
        ),
      ),
  };
}
