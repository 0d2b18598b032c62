import { authText } from '../../i18n/texts/auth.texts';
import type { AccountLink } from '../../services/navigation';
import {
  canChooseServer,
  readServerAddress,
  session,
} from '../../services/session';
import { confirm } from '../../shared/components/dialog';
import { toast } from '../../shared/components/ui';
import { carryLanguageIntoAccount } from './sign-in-language';

export async function enterWithToken(token: string): Promise<void> {
  await session.signInWithToken(token);
  carryLanguageIntoAccount();
}

export async function signInWith(
  proof: Parameters<typeof session.signIn>[0],
): Promise<void> {
  await session.signIn(proof);
  carryLanguageIntoAccount();
}

/** Anyone can send a link, so a phone asks before it follows one to another server. */
export async function moveToServerOf({
  server,
}: AccountLink): Promise<boolean> {
  if (!canChooseServer) {
    return true;
  }
  const address = readServerAddress(
    server ?? session.getState().serverUrl ?? '',
  );
  if ('problem' in address) {
    toast(authText(address.problem), { tone: 'red' });
    return false;
  }
  if (address.url === session.getState().serverUrl) {
    return true;
  }
  return confirm({
    icon: 'server-network',
    title: authText('newServerTitle'),
    message: authText('newServerMessage', { server: address.url }),
    confirmLabel: authText('newServerConfirm'),
    async action() {
      await session.signOut();
      session.setServerUrl(address.url);
    },
  });
}
