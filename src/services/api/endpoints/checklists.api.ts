import {
  checklistsRoutes as routes,
  type Checklist,
  type ChecklistRun,
} from '../../../../core/contract/checklists.contract';
import { withTick } from '../../../../core/rules/checklists/progress';
import { queryClient } from '../../cache';
import { defineQueuedWrite } from '../../outbox';
import { read } from '../builders';

export const checklistsApi = {
  ofShift: read('visits', routes.getChecklist, { keepOffline: true }),
  /** Under `shifts`, so that a crewmate's tick does not fetch a week of lists again. */
  mine: read('shifts', routes.listMyChecklists, { keepOffline: true }),
};

/** A shift's own copy once its visit has begun, and until then whichever copy is newer. */
export function keptChecklist(shiftId: string): Checklist | undefined {
  const own = queryClient.getQueryState(
    checklistsApi.ofShift({ params: { id: shiftId } }).queryKey,
  );
  const stock = queryClient.getQueryState(checklistsApi.mine().queryKey);
  const stocked = stock?.data?.items.find(list => list.shiftId === shiftId);
  const isOwnBetter =
    own?.data &&
    (own.data.visitId || own.dataUpdatedAt >= (stock?.dataUpdatedAt ?? 0));
  return isOwnBetter ? own.data : (stocked ?? own?.data);
}

function foldIn({ shiftId, itemId, standing }: ChecklistRun): void {
  const { queryKey } = checklistsApi.ofShift({ params: { id: shiftId } });
  const list = keptChecklist(shiftId);
  const isFetching = queryClient.isFetching({ queryKey }) > 0;
  if (list) {
    queryClient.setQueryData(queryKey, {
      ...list,
      items: list.items.map(item =>
        item.id === itemId ? withTick(item, standing) : item,
      ),
    });
  }
  // A reply already on its way may have been read before this tick.
  if (isFetching || !list?.visitId) {
    queryClient.invalidateQueries({ queryKey });
  }
}

export interface TickDisplay {
  title: string;
  shiftId: string;
  itemId: string;
}

const queuedWork = { topics: [], stampsAttempts: true };

export const tickWrites = defineQueuedWrite<
  typeof routes.createChecklistRun,
  TickDisplay
>({
  ...queuedWork,
  kind: 'tick',
  route: routes.createChecklistRun,
  onSent: foldIn,
});

export const undoWrites = defineQueuedWrite<
  typeof routes.undoChecklistRun,
  TickDisplay
>({
  ...queuedWork,
  kind: 'untick',
  route: routes.undoChecklistRun,
  onSent: foldIn,
});

export const scanWrites = defineQueuedWrite<
  typeof routes.createAreaScan,
  { title: string }
>({ ...queuedWork, kind: 'scan', route: routes.createAreaScan });
