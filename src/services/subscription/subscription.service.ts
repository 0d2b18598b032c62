import type { SubscriptionStatus } from '../../../core/contract/company.contract';
import type { Session } from '../session/session-state';

export interface SubscriptionService {
  getStatus(): SubscriptionStatus;
  /** Asks again. An active answer lifts the gate. */
  refresh(): Promise<SubscriptionStatus>;
}

export function createServerSubscription(
  session: Pick<Session, 'getState' | 'refresh'>,
): SubscriptionService {
  const getStatus = (): SubscriptionStatus =>
    session.getState().company?.subscriptionStatus ?? 'none';
  return { getStatus, refresh: () => session.refresh().then(getStatus) };
}

export interface LocalSubscription extends SubscriptionService {
  setStatus(status: SubscriptionStatus): void;
}

export function createLocalSubscription(
  initial: SubscriptionStatus,
): LocalSubscription {
  let current = initial;
  return {
    getStatus: () => current,
    refresh: async () => current,
    setStatus(status) {
      current = status;
    },
  };
}
