import type { ChecklistItem } from '../../../core/contract/checklists.contract';
import { withTick } from '../../../core/rules/checklists/progress';
import type { CompanyScope } from '../../services/work';
import { groupedBy } from './attendance';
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
  const rows = groupedBy(
    await selectVisitItems(scope, visitIds),
    ({ visitId }) => visitId,
  );
  const runs = await selectRunsOfVisits(scope, visitIds);
  const ticks = new Map(runs.map(run => [run.id, toTick(run)]));
  return {
    runs,
    itemsOf: visitId =>
      (rows.get(visitId) ?? []).map(row =>
        withTick(toTask(row), ticks.get(row.runId ?? '') ?? null),
      ),
  };
}
