import type { ReactElement } from 'react';
import { authRoutes } from '../../../../core/contract/auth.contract';
import { useAuthTexts } from '../../../i18n/texts/auth.texts';
import { authApi } from '../../../services/api/endpoints/auth.api';
import { addressBar } from '../../../services/navigation';
import {
  SubmitButton,
  TextField,
  useRouteForm,
} from '../../../shared/components/form';
import { Button } from '../../../shared/components/ui';
import { usePastedLink, type OnLink } from '../hooks/usePastedLink';

export interface AwaitedCode {
  email: string;
  wasEmailed: boolean;
}

interface EmailStepProps {
  email: string;
  onNext: (awaited: AwaitedCode) => void;
  onLink: OnLink;
}

export function EmailStep({
  email,
  onNext,
  onLink,
}: EmailStepProps): ReactElement {
  const t = useAuthTexts();
  const form = useRouteForm({
    schema: authRoutes.requestCode.body,
    values: { email },
    async onSubmit(body) {
      await authApi.requestCode({ body });
      addressBar.rememberScreen();
      onNext({ email: body.email, wasEmailed: true });
    },
  });
  usePastedLink(form.watch('email'), onLink);

  // Asking for a new code would end the one that the person holds.
  const skipSending = form.handleSubmit(() =>
    onNext({ email: form.getValues('email').trim(), wasEmailed: false }),
  );

  return (
    <>
      <TextField
        form={form}
        name="email"
        kind="email"
        label={t('email')}
        hint={t('emailHint')}
        autoComplete="email"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('sendCode')} />
      <Button variant="plain" label={t('haveCode')} onPress={skipSending} />
    </>
  );
}
