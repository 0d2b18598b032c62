import { useQuery } from '@tanstack/react-query';
import { checklistsApi } from '../../../services/api/endpoints/checklists.api';
import { useMe } from '../../../services/session';

/** Keeps the coming shifts' checklists on the device. */
export function ChecklistsBackground(): null {
  useQuery({ ...checklistsApi.mine(), enabled: useMe().role !== 'client' });
  return null;
}
