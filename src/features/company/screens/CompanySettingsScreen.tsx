import { useMemo, type ReactElement } from 'react';
import { useCommonTexts } from '../../../i18n';
import { useCompanyTexts } from '../../../i18n/texts/company.texts';
import {
  FormGroup,
  FormPage,
  SwitchField,
  TextField,
} from '../../../shared/components/form';
import { SelectField, TimeField } from '../../../shared/components/pickers';
import { OvertimeFields } from '../components/OvertimeFields';
import { zoneOptions } from '../time-zones';
import { useCompanyForm } from '../hooks/useCompanyForm';

export function CompanySettingsScreen(): ReactElement {
  const t = useCompanyTexts();
  const common = useCommonTexts();
  const zones = useMemo(zoneOptions, []);
  const form = useCompanyForm();
  return (
    <FormPage form={form} submitLabel={common('save')}>
      <FormGroup title={t('company')}>
        <TextField form={form} name="name" kind="name" label={t('name')} />
        <SelectField
          form={form}
          name="timezone"
          label={t('timezone')}
          hint={t('timezoneHint')}
          options={zones}
        />
      </FormGroup>
      <FormGroup title={t('hours')} hint={t('hoursHint')}>
        <OvertimeFields form={form} />
        <TimeField
          form={form}
          name="dayStartsAt"
          label={t('dayStartsAt')}
          hint={t('dayStartsAtHint')}
        />
        <TextField
          form={form}
          name="graceMinutes"
          kind="whole"
          unit={t('minutes')}
          label={t('graceMinutes')}
          hint={t('graceHint')}
        />
      </FormGroup>
      <FormGroup title={t('messages')}>
        <SwitchField
          form={form}
          name="staffClientThreads"
          label={t('staffClientThreads')}
          hint={t('staffClientThreadsHint')}
        />
      </FormGroup>
    </FormPage>
  );
}
