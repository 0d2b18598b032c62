import { useMemo, type ReactElement } from 'react';
import { overtimeRules } from '../../../../core/contract/company.contract';
import { useCommonTexts } from '../../../i18n';
import { useCompanyTexts } from '../../../i18n/texts/company.texts';
import {
  ChoiceField,
  FormGroup,
  FormPage,
  SwitchField,
  TextField,
} from '../../../shared/components/form';
import { SelectField, TimeField } from '../../../shared/components/pickers';
import { useFormat } from '../../../shared/hooks';
import { zoneOptions } from '../time-zones';
import { useCompanyForm } from '../hooks/useCompanyForm';

const weekdays = [1, 2, 3, 4, 5, 6, 7];

export function CompanySettingsScreen(): ReactElement {
  const t = useCompanyTexts();
  const common = useCommonTexts();
  const format = useFormat();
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
        <ChoiceField
          form={form}
          name="weekStartsOn"
          label={t('weekStartsOn')}
          choices={weekdays.map(day => ({
            value: day,
            label: format.weekdayName(day, 'short'),
          }))}
        />
        <TimeField
          form={form}
          name="dayStartsAt"
          label={t('dayStartsAt')}
          hint={t('dayStartsAtHint')}
        />
        <ChoiceField
          form={form}
          name="overtimeRule"
          label={t('overtimeRule')}
          hint={t(`overtimeHint_${form.watch('overtimeRule')}`)}
          choices={overtimeRules.map(rule => ({
            value: rule,
            label: t(`overtime_${rule}`),
          }))}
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
