import { useState, useSyncExternalStore } from 'react';
import type { Company } from '../../../core/contract/company.contract';
import type { Me } from '../../../core/contract/people.contract';
import { dataLayer } from '../data-layer/data-layer';
import type { Session, SessionState } from './session-state';

export const session: Session = dataLayer.session;

export function useSession(): SessionState {
  return useSyncExternalStore(session.subscribe, session.getState);
}

/** A screen on its way out after sign-out may render once more. */
function useWhileSignedIn<Value>(pick: () => Value | null): Value {
  const current = useSyncExternalStore(session.subscribe, pick);
  const [atMount] = useState(current);
  const value = current ?? atMount;
  if (!value) {
    throw new Error('This screen needs someone to be signed in.');
  }
  return value;
}

export function useMe(): Me {
  return useWhileSignedIn(() => session.getState().me);
}

export function useCompany(): Company {
  return useWhileSignedIn(() => session.getState().company);
}
