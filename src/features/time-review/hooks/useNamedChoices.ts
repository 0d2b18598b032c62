import { useQuery } from '@tanstack/react-query';
import { peopleApi } from '../../../services/api/endpoints/people.api';
import { sitesApi } from '../../../services/api/endpoints/sites.api';
import type { Picked } from '../../../shared/components/pickers';
import type { WhoAndWhere } from './useReviewCounts';

interface NamedChoices {
  employee: Picked | null;
  site: Picked | null;
  isLoading: boolean;
}

function picked(id: string | undefined, label = '…'): Picked | null {
  return id ? { id, label } : null;
}

/** A URL holds ids, and a picker shows names. */
export function useNamedChoices({ userId, siteId }: WhoAndWhere): NamedChoices {
  const person = useQuery({
    ...peopleApi.user({ params: { id: userId ?? '' } }),
    enabled: !!userId,
  });
  const site = useQuery({
    ...sitesApi.one({ params: { id: siteId ?? '' } }),
    enabled: !!siteId,
  });
  return {
    employee: picked(userId, person.data?.name),
    site: picked(siteId, site.data?.name),
    isLoading: person.isLoading || site.isLoading,
  };
}
