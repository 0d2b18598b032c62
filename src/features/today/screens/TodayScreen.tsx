import { lazy, Suspense, type ReactElement } from 'react';
import { useMe } from '../../../services/session';
import { CleanerToday } from '../components/CleanerToday';

const ManagerToday = lazy(async () => ({
  default: (await import('../components/ManagerToday')).ManagerToday,
}));

export function TodayScreen(): ReactElement {
  return useMe().role === 'staff' ? (
    <CleanerToday />
  ) : (
    <Suspense>
      <ManagerToday />
    </Suspense>
  );
}
