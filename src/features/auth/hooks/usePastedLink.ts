import { useEffect } from 'react';
import {
  readAccountLink,
  type AccountLink,
} from '../../../services/navigation';

export type OnLink = (link: AccountLink) => void;

/** Whichever field a sign-in link is pasted into, it is followed. */
export function usePastedLink(typed: string, onLink: OnLink): void {
  useEffect(() => {
    const link = readAccountLink(typed);
    if (link) {
      onLink(link);
    }
  }, [typed, onLink]);
}
