import { useEffect, useState } from 'react';
import {
  addressBar,
  readAccountLink,
  type AccountLink,
} from '../../../services/navigation';

export interface LinkScreenProps {
  link: AccountLink;
  onDone: () => void;
}

interface OpenedLink {
  /** Undefined until it is known how the app was opened. */
  link: AccountLink | null | undefined;
  openLink: (link: AccountLink) => void;
  leaveLink: () => void;
}

export function useOpenedLink(): OpenedLink {
  const [link, setLink] = useState<AccountLink | null>();
  useEffect(() => addressBar.watch(url => setLink(readAccountLink(url))), []);
  return {
    link,
    openLink: setLink,
    leaveLink() {
      addressBar.leaveLink();
      setLink(null);
    },
  };
}
