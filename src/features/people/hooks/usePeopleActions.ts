import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { Customer, User } from '../../../../core/contract/people.contract';
import type { QueryOf } from '../../../../core/contract/route';
import type {
  SiteListing,
  sitesRoutes,
} from '../../../../core/contract/sites.contract';
import { usePeopleTexts } from '../../../i18n/texts/people.texts';
import { authApi } from '../../../services/api/endpoints/auth.api';
import { peopleApi } from '../../../services/api/endpoints/people.api';
import { scheduleApi } from '../../../services/api/endpoints/schedule.api';
import { sitesApi } from '../../../services/api/endpoints/sites.api';
import { openScreen } from '../../../services/navigation';
import { confirm } from '../../../shared/components/dialog';
import type { ListQuery } from '../../../shared/components/list';
import { useAction } from '../../../shared/hooks';

export function useSitesOf(
  query: QueryOf<typeof sitesRoutes.listSites>,
): ListQuery<SiteListing> {
  return useInfiniteQuery(sitesApi.list({ query }));
}

export function useFutureShifts(id: string): number {
  return useQuery(scheduleApi.futureCount({ params: { id } })).data?.count ?? 0;
}

interface SignInCodeState {
  code: string | null;
  show: () => void;
  hide: () => void;
}

export function useSignInCode({ id }: User): SignInCodeState {
  const [code, setCode] = useState<string | null>(null);
  const [show] = useAction(async () =>
    setCode((await authApi.showSignInCode({ params: { id } })).code),
  );
  return { code, show, hide: () => setCode(null) };
}

/** Deactivates after asking and then offers the hand-over, or reactivates. */
export function useActivation(
  { id, name, active }: User,
  futureShifts: number,
): () => void {
  const t = usePeopleTexts();
  const toggle = (): Promise<unknown> =>
    peopleApi.editUser({ params: { id }, body: { active: !active } });
  const [run] = useAction(async () => {
    if (!active) {
      await toggle();
      return;
    }
    const isDeactivated = await confirm({
      icon: 'account-off-outline',
      title: t('deactivateTitle', { name }),
      message: t('deactivateMessage'),
      confirmLabel: t('deactivate'),
      action: toggle,
    });
    if (isDeactivated && futureShifts > 0) {
      openScreen('HandOverShifts', { userId: id });
    }
  });
  return run;
}

/** Archives a customer after asking, or restores an archived one. */
export function useCustomerArchive({
  id,
  name,
  archived,
}: Customer): () => void {
  const t = usePeopleTexts();
  const action = (): Promise<unknown> =>
    peopleApi.editCustomer({ params: { id }, body: { archived: !archived } });
  const [run] = useAction(async () => {
    await (archived
      ? action()
      : confirm({
          icon: 'archive-outline',
          title: t('archiveTitle', { name }),
          message: t('archiveMessage'),
          confirmLabel: t('archive'),
          action,
        }));
  });
  return run;
}
