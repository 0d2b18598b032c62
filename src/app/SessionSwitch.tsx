import type { ReactElement } from 'react';
import {
  loadLinkScreen,
  loadSignInScreen,
  useAccountLanguage,
  useOpenedLink,
} from '../features/auth';
import { loadGateScreen, loadSetupScreen } from '../features/company';
import { useSession } from '../services/session';
import { Deferred, LoadingView } from '../shared/components/layout';
import { SignedInApp } from './SignedInApp';

/** Chooses between the steps before the app opens, and the app. */
export function SessionSwitch(): ReactElement {
  const { status, me } = useSession();
  const { link, openLink, leaveLink } = useOpenedLink();
  useAccountLanguage();

  if (status === 'loading' || link === undefined) {
    return <LoadingView />;
  }
  if (link) {
    return (
      <Deferred
        key={link.token}
        load={link.kind === 'setup' ? loadSetupScreen : loadLinkScreen}
        props={{ link, onDone: leaveLink }}
      />
    );
  }
  if (status === 'signedOut') {
    return <Deferred load={loadSignInScreen} props={{ onLink: openLink }} />;
  }
  if (status === 'gated') {
    return <Deferred load={loadGateScreen} props={{}} />;
  }
  // Nothing that one account or role had on screen outlives it.
  return <SignedInApp key={`${me?.id} ${me?.role}`} />;
}
