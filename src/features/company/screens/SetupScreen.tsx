import { useMemo, type ReactElement } from 'react';
import { companyRoutes } from '../../../../core/contract/company.contract';
import { currentLanguage } from '../../../i18n';
import { useCompanyTexts } from '../../../i18n/texts/company.texts';
import { companyApi } from '../../../services/api/endpoints/company.api';
import {
  SubmitButton,
  TextField,
  useRouteForm,
} from '../../../shared/components/form';
import { Column, MonogramCard } from '../../../shared/components/layout';
import { SelectField } from '../../../shared/components/pickers';
import { Button } from '../../../shared/components/ui';
import {
  chooseLanguageBeforeSignIn,
  enterWithToken,
  LanguageChoice,
  moveToServerOf,
  type LinkScreenProps,
} from '../../auth';
import { deviceZone, zoneOption, zoneOptions } from '../time-zones';

export function SetupScreen({ link, onDone }: LinkScreenProps): ReactElement {
  const t = useCompanyTexts();
  const zones = useMemo(zoneOptions, []);
  const form = useRouteForm({
    schema: companyRoutes.setUpCompany.body,
    values: {
      name: '',
      timezone: zoneOption(deviceZone()),
      adminName: '',
      adminEmail: '',
    },
    toBody: values => ({
      ...values,
      language: currentLanguage(),
      setupToken: link.token,
    }),
    async onSubmit(body) {
      if (await moveToServerOf(link)) {
        const { token } = await companyApi.setUp({ body });
        await enterWithToken(token);
        onDone();
      }
    },
  });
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
