import { useIsOffline } from '../../../services/network';
import { useOutboxCount } from '../../../services/outbox';
import { useDebounced } from '../../../shared/hooks';

export interface SyncNotice {
  kind: 'offline' | 'refused';
  count: number;
}

/** What everyone should know about the connection and the outbox, if anything. */
export function useSyncNotice(): SyncNotice | null {
  const isOffline = useIsOffline();
  const refused = useOutboxCount(item => !!item.refusal);
  const waiting = useOutboxCount(item => isOffline && !item.refusal);
  // A refusal that its own screen shows and discards at once needs no banner.
  const refusalLingers = useDebounced(refused > 0);
  if (isOffline) {
    return { kind: 'offline', count: waiting };
  }
  return refused > 0 && refusalLingers
    ? { kind: 'refused', count: refused }
    : null;
}
