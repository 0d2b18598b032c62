import { lazy, Suspense, type ReactElement } from 'react';
import { useMe } from '../../../services/session';
import { CleanerToday } from '../components/CleanerToday';

const ManagerToday = lazy(async () => ({
  default: (await import('../components/ManagerToday')).ManagerToday,
}));

const ClientToday = lazy(async () => ({
  default: (await import('../components/ClientToday')).ClientToday,
}));

export function TodayScreen(): ReactElement {
  const { role } = useMe();
  return role === 'staff' ? (
    <CleanerToday />
  ) : (
    <Suspense>
      {role === 'manager' ? <ManagerToday /> : <ClientToday />}
    </Suspense>
  );
}
