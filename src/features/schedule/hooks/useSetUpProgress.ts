import { useInfiniteQuery } from '@tanstack/react-query';
import { itemsOf } from '../../../services/api/builders';
import { peopleApi } from '../../../services/api/endpoints/people.api';
import { scheduleApi } from '../../../services/api/endpoints/schedule.api';
import { sitesApi } from '../../../services/api/endpoints/sites.api';

interface SetUpProgress {
  siteId: string | undefined;
  /** Someone besides the founder. */
  hasEmployees: boolean;
}

/** Null once the company has a shift, and until it is known that it has none. */
export function useSetUpProgress(): SetUpProgress | null {
  const shifts = useInfiniteQuery(
    scheduleApi.list({ query: { limit: '1' } }),
  ).data;
  const enabled = shifts !== undefined && itemsOf(shifts).length === 0;
  const sites = useInfiniteQuery({
    ...sitesApi.list({ query: { limit: '1' } }),
    enabled,
  }).data;
  const people = useInfiniteQuery({
    ...peopleApi.users({ query: { role: 'employee', limit: '2' } }),
    enabled,
  }).data;
  return enabled && sites && people
    ? {
        siteId: itemsOf(sites)[0]?.id,
        hasEmployees: itemsOf(people).length > 1,
      }
    : null;
}
