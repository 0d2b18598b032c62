import type { ComponentType, ReactElement } from 'react';
import { useMe } from '../../../services/session';
import { Deferred } from '../../../shared/components/layout';
import { ClientRecords } from '../../service-logs';
import { CleanerToday } from '../components/CleanerToday';

const loadManagerToday = async (): Promise<ComponentType> =>
  (await import('../components/ManagerToday')).ManagerToday;

export function TodayScreen(): ReactElement {
  const { role } = useMe();
  if (role === 'manager') {
    return <Deferred load={loadManagerToday} props={{}} />;
  }
  return role === 'staff' ? <CleanerToday /> : <ClientRecords />;
}
