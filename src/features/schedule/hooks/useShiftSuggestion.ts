import { useQuery } from '@tanstack/react-query';
import { calendarDate } from '../../../../core/contract/fields';
import { peopleApi } from '../../../services/api/endpoints/people.api';
import { sitesApi } from '../../../services/api/endpoints/sites.api';
import { useScreenParams } from '../../../services/navigation';
import type { QueryLike } from '../../../shared/components/list';
import type { Picked } from '../../../shared/components/pickers';
import { useFormat } from '../../../shared/hooks';
import { blankShift, type ShiftValues } from '../shift-values';

function pickedOf(record?: { id: string; name: string }): Picked | null {
  return record ? { id: record.id, label: record.name } : null;
}

/** What a new shift starts with, from the URL. A name that cannot be read is left blank. */
export function useShiftSuggestion(): QueryLike<ShiftValues> {
  const { userId = '', siteId = '', date } = useScreenParams<'NewShift'>();
  const today = useFormat().dateOf(Date.now());
  const person = useQuery({
    ...peopleApi.user({ params: { id: userId } }),
    enabled: !!userId,
  });
  const site = useQuery({
    ...sitesApi.one({ params: { id: siteId } }),
    enabled: !!siteId,
  });
  const isFirstLoad = [person, site].some(
    query => query.isLoading && !query.isFetched,
  );
  return {
    data: isFirstLoad
      ? undefined
      : {
          ...blankShift(
            calendarDate().required().isValidSync(date) ? date : today,
          ),
          userId: pickedOf(person.data),
          siteId: pickedOf(site.data),
        },
  };
}
