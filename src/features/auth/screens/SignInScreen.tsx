import { useEffect, useState, type ReactElement } from 'react';
import { useAuthTexts } from '../../../i18n/texts/auth.texts';
import { addressBar, readInvitedEmail } from '../../../services/navigation';
import { canChooseServer, useSession } from '../../../services/session';
import { Column, MonogramCard } from '../../../shared/components/layout';
import { Button, Callout } from '../../../shared/components/ui';
import { WaitingNotice } from '../../outbox';
import { CodeStep } from '../components/CodeStep';
import { EmailStep, type AwaitedCode } from '../components/EmailStep';
import { LanguageChoice } from '../components/LanguageChoice';
import { ServerStep } from '../components/ServerStep';
import type { OnLink } from '../hooks/usePastedLink';
import { chooseLanguageBeforeSignIn } from '../sign-in-language';

export interface SignInScreenProps {
  onLink: OnLink;
}

export function SignInScreen({ onLink }: SignInScreenProps): ReactElement {
  const t = useAuthTexts();
  const { serverUrl, endedByServer } = useSession();
  const [step, setStep] = useState<'server' | 'email' | 'code'>(
    serverUrl ? 'email' : 'server',
  );
  const [{ email, wasEmailed }, setAwaited] = useState<AwaitedCode>({
    email: '',
    wasEmailed: false,
  });
  useEffect(
    () =>
      addressBar.watch(url => {
        const invited = readInvitedEmail(url);
        if (invited) {
          setAwaited({ email: invited, wasEmailed: false });
        }
      }),
    [],
  );

  const heading = {
    server: { title: t('serverTitle'), subtitle: t('serverIntro') },
    email: { title: t('title'), subtitle: t('emailIntro') },
    code: {
      title: t('codeTitle'),
      subtitle: t(wasEmailed ? 'codeSentIntro' : 'codeHeldIntro', { email }),
    },
  }[step];

  const footer = (
    <Column align="center" gap="xs">
      <LanguageChoice onChange={chooseLanguageBeforeSignIn} />
      {canChooseServer && step === 'email' && (
        <Button
          variant="quiet"
          label={t('serverChange', { server: serverUrl })}
          onPress={() => setStep('server')}
        />
      )}
    </Column>
  );

  return (
    <MonogramCard {...heading} footer={footer}>
      {endedByServer && step === 'email' && <Callout message={t('ended')} />}
      <WaitingNotice message={t('waiting')} />
      {step === 'server' && (
        <ServerStep onNext={() => setStep('email')} onLink={onLink} />
      )}
      {step === 'email' && (
        <EmailStep
          key={email}
          email={email}
          onLink={onLink}
          onNext={awaited => {
            setAwaited(awaited);
            setStep('code');
          }}
        />
      )}
      {step === 'code' && (
        <CodeStep
          email={email}
          onBack={() => setStep('email')}
          onLink={onLink}
        />
      )}
    </MonogramCard>
  );
}
