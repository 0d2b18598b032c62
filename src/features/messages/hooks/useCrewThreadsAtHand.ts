import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { messagesApi } from '../../../services/api/endpoints/messages.api';
import { clockQuery } from '../../../services/api/endpoints/timeclock.api';
import { listedThreads, useThreads } from '../../../services/messages';
import { useMe } from '../../../services/session';

/** Starting a thread needs a signal, so a cleaner's phone starts those of the coming shifts' sites while it has one. */
export function useCrewThreadsAtHand(): void {
  const enabled = useMe().role === 'staff';
  const { data: shifts } = useQuery({
    ...clockQuery,
    enabled,
    select: snapshot => snapshot.shifts,
  });
  const { isFetchedAfterMount, isSuccess } = useThreads(undefined, { enabled });
  const isListed = enabled && isFetchedAfterMount && isSuccess;
  const asked = useRef(new Set<string>()).current;

  useEffect(() => {
    for (const { siteId } of (isListed && shifts) || []) {
      if (
        !asked.has(siteId) &&
        !listedThreads().some(thread => thread.siteId === siteId)
      ) {
        asked.add(siteId);
        messagesApi
          .start({ body: { siteId } })
          .catch(() => asked.delete(siteId));
      }
    }
  }, [asked, isListed, shifts]);
}
