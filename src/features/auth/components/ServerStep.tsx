import { useState, type ReactElement } from 'react';
import { useAuthTexts } from '../../../i18n/texts/auth.texts';
import {
  readServerAddress,
  session,
  useSession,
} from '../../../services/session';
import { TextBox } from '../../../shared/components/form';
import { Button } from '../../../shared/components/ui';
import { usePastedLink, type OnLink } from '../hooks/usePastedLink';

interface ServerStepProps {
  onNext: () => void;
  onLink: OnLink;
}

export function ServerStep({ onNext, onLink }: ServerStepProps): ReactElement {
  const t = useAuthTexts();
  const [typed, setTyped] = useState(useSession().serverUrl ?? '');
  const [wasTried, setTried] = useState(false);
  const address = readServerAddress(typed);
  usePastedLink(typed, onLink);

  const submit = (): void => {
    setTried(true);
    if ('url' in address) {
      session.setServerUrl(address.url);
      onNext();
    }
  };

  return (
    <>
      <TextBox
        kind="url"
        label={t('server')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        error={
          wasTried && 'problem' in address ? t(address.problem) : undefined
        }
      />
      <Button label={t('serverGo')} onPress={submit} />
    </>
  );
}
