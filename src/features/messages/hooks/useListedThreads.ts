import { useSyncExternalStore } from 'react';
import type { Thread } from '../../../../core/contract/threads.contract';
import {
  heldStandIns,
  lastingIdOf,
  useHasUnsent,
} from '../../../services/messages';
import { drafts } from '../../../services/storage';
import { draftOf, hasContent } from './useMessageDraft';

/**
 * The threads that are worth a row. Merely opening one starts it, so one with
 * no message is listed only if it is a group, or holds something yet to be sent.
 */
export function useListedThreads(
  fetched: readonly Thread[],
  withStandIns: boolean,
): Thread[] {
  const hasUnsent = useHasUnsent();
  // A string, so that typing draws the list again only when a row comes or goes.
  const draftedIds = useSyncExternalStore(drafts.subscribe, () =>
    [...heldStandIns(), ...fetched.filter(({ lastMessage }) => !lastMessage)]
      .filter(thread => hasContent(draftOf(lastingIdOf(thread))))
      .map(({ id }) => id)
      .join(),
  );
  return [...(withStandIns ? heldStandIns() : []), ...fetched].filter(
    thread =>
      thread.lastMessage ||
      thread.kind === 'group' ||
      hasUnsent(thread) ||
      draftedIds.includes(thread.id),
  );
}
