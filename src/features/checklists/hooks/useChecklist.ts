import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Checklist } from '../../../../core/contract/checklists.contract';
import {
  checklistsApi,
  keptChecklist,
  tickWrites,
  undoWrites,
} from '../../../services/api/endpoints/checklists.api';
import { useMe } from '../../../services/session';
import { showItems, type ShownItem } from '../shown-items';

interface LiveChecklist {
  query: UseQueryResult<Checklist>;
  list: Checklist | undefined;
  items: ShownItem[];
}

/** Works offline, and includes what is waiting in the outbox. */
export function useChecklist(shiftId: string): LiveChecklist {
  const me = useMe();
  const query = useQuery({
    ...checklistsApi.ofShift({ params: { id: shiftId } }),
    notifyOnChangeProps: ['data', 'error', 'status'],
  });
  useQuery({
    ...checklistsApi.mine(),
    notifyOnChangeProps: ['data'],
    refetchOnMount: false,
  });
  const ticks = tickWrites.useItems();
  const undos = undoWrites.useItems();
  const list = keptChecklist(shiftId);
  const items = useMemo(
    () => (list ? showItems(list, ticks, undos, me) : []),
    [list, ticks, undos, me],
  );
  return { query, list, items };
}
