import { lazy, Suspense, type ReactElement } from 'react';
import { useMe } from '../../../services/session';
import { ClientRecords } from '../../service-logs';
import { CleanerToday } from '../components/CleanerToday';

const ManagerToday = lazy(async () => ({
  default: (await import('../components/ManagerToday')).ManagerToday,
}));

export function TodayScreen(): ReactElement {
  const { role } = useMe();
  return role === 'staff' ? (
    <CleanerToday />
  ) : (
    <Suspense>
      {role === 'manager' ? <ManagerToday /> : <ClientRecords />}
    </Suspense>
  );
}
