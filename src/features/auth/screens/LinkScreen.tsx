import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { describeRefusal } from '../../../i18n';
import { useAuthTexts } from '../../../i18n/texts/auth.texts';
import { copyText } from '../../../services/files';
import { phoneLinkOf, webLinkOf } from '../../../services/navigation';
import { canChooseServer, useSession } from '../../../services/session';
import { Column, MonogramCard } from '../../../shared/components/layout';
import {
  Button,
  Callout,
  toast,
  toastRefusal,
} from '../../../shared/components/ui';
import type { LinkScreenProps } from '../hooks/useOpenedLink';
import { useLinkSignIn } from '../hooks/useLinkSignIn';

/** Mail scanners open links, so nothing is spent until a button is pressed. */
export function LinkScreen({ link, onDone }: LinkScreenProps): ReactElement {
  const t = useAuthTexts();
  const { me } = useSession();
  const isInBrowser = !canChooseServer;

  const signIn = useLinkSignIn(link, onDone);

  const copy = (): Promise<void> =>
    copyText(webLinkOf(link)).then(() => toast(t('copied')), toastRefusal);

  return (
    <MonogramCard
      title={t('title')}
      subtitle={t(isInBrowser ? 'linkIntro' : 'linkIntroOnPhone')}
    >
      {me && !signIn.isPending && (
        <Callout message={t('signedInAs', { name: me.name })} />
      )}
      {signIn.error && (
        <Callout tone="red" message={describeRefusal(signIn.error)} />
      )}
      <Column gap="sm">
        <Button
          label={t('signInHere')}
          icon="login"
          busy={signIn.isPending}
          onPress={signIn.mutate}
        />
        {isInBrowser && (
          <>
            <Button
              variant="secondary"
              icon="cellphone"
              label={t('openApp')}
              onPress={() => Linking.openURL(phoneLinkOf(link))}
            />
            <Button
              variant="secondary"
              icon="content-copy"
              label={t('copyLink')}
              onPress={copy}
            />
          </>
        )}
        <Button
          variant="plain"
          label={me ? t('stay', { name: me.name }) : t('useEmail')}
          onPress={onDone}
        />
      </Column>
    </MonogramCard>
  );
}
