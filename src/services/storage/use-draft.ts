import { useCallback, useState, useSyncExternalStore } from 'react';
import { dataLayer } from '../data-layer/data-layer';
import type { Drafts } from './draft-store';

export const drafts: Drafts = dataLayer.drafts;

export interface Draft<Value> {
  draft: Value;
  setDraft(value: Value): void;
  clearDraft(): void;
}

/** Like `useState` for a JSON value, but it survives a restart until sign-out. */
export function useDraft<Value>(key: string, initial: Value): Draft<Value> {
  const [blank] = useState(initial);
  const saved = useSyncExternalStore(drafts.subscribe, () =>
    drafts.get<Value>(key),
  );
  return {
    draft: saved ?? blank,
    setDraft: useCallback(value => drafts.set(key, value), [key]),
    clearDraft: useCallback(() => drafts.remove(key), [key]),
  };
}
