import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { authRoutes } from '../../../../core/contract/auth.contract';
import { useAuthTexts } from '../../../i18n/texts/auth.texts';
import { authApi } from '../../../services/api/endpoints/auth.api';
import {
  SubmitButton,
  TextField,
  useRouteForm,
} from '../../../shared/components/form';
import { Column } from '../../../shared/components/layout';
import { Button, toast, toastRefusal } from '../../../shared/components/ui';
import { usePastedLink, type OnLink } from '../hooks/usePastedLink';
import { signInWith } from '../sign-in';

interface CodeStepProps {
  email: string;
  onBack: () => void;
  onLink: OnLink;
}

export function CodeStep({
  email,
  onBack,
  onLink,
}: CodeStepProps): ReactElement {
  const t = useAuthTexts();
  const form = useRouteForm({
    schema: authRoutes.verifySignIn.body,
    values: { code: '' },
    toBody: ({ code }) => ({ email, code: code.replace(/[\s-]/g, '') }),
    onSubmit: signInWith,
  });
  usePastedLink(form.watch('code'), onLink);

  const sendAgain = useMutation({
    mutationFn: () => authApi.requestCode({ body: { email } }),
    onSuccess: () => toast(t('sentAgain')),
    onError: toastRefusal,
  });

  return (
    <>
      <TextField
        form={form}
        name="code"
        kind="code"
        label={t('code')}
        hint={t('codeHint')}
        autoFocus
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('signIn')} />
      <Column gap="xs">
        <Button
          variant="plain"
          label={t('sendAgain')}
          busy={sendAgain.isPending}
          onPress={sendAgain.mutate}
        />
        <Button variant="quiet" label={t('otherEmail')} onPress={onBack} />
      </Column>
    </>
  );
}
