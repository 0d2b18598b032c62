import { useMemo, type ReactElement } from 'react';
import { useCompanyTexts } from '../../../i18n/texts/company.texts';
import { SubmitButton, TextField } from '../../../shared/components/form';
import { Column, MonogramCard } from '../../../shared/components/layout';
import { SelectField } from '../../../shared/components/pickers';
import { Button } from '../../../shared/components/ui';
import {
  chooseLanguageBeforeSignIn,
  LanguageChoice,
  type LinkScreenProps,
} from '../../auth';
import { OvertimeFields } from '../components/OvertimeFields';
import { zoneOptions } from '../time-zones';
import { useSetupForm } from '../hooks/useSetupForm';

export function SetupScreen({ link, onDone }: LinkScreenProps): ReactElement {
  const t = useCompanyTexts();
  const zones = useMemo(zoneOptions, []);
  const form = useSetupForm({ link, onDone });
  return (
    <MonogramCard
      title={t('setupTitle')}
      subtitle={t('setupIntro')}
      footer={
        <Column align="center" gap="xs">
          <LanguageChoice onChange={chooseLanguageBeforeSignIn} />
          <Button variant="quiet" label={t('alreadySetUp')} onPress={onDone} />
        </Column>
      }
    >
      <TextField
        form={form}
        name="name"
        kind="name"
        label={t('name')}
        autoComplete="organization"
      />
      <SelectField
        form={form}
        name="timezone"
        label={t('timezone')}
        hint={t('timezoneHint')}
        options={zones}
      />
      <OvertimeFields form={form} />
      <TextField
        form={form}
        name="adminName"
        kind="name"
        label={t('adminName')}
        autoComplete="name"
      />
      <TextField
        form={form}
        name="adminEmail"
        kind="email"
        label={t('adminEmail')}
        hint={t('adminEmailHint')}
        autoComplete="email"
      />
      <SubmitButton form={form} label={t('create')} />
    </MonogramCard>
  );
}
