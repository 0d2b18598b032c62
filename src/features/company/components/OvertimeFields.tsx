import type { ReactElement } from 'react';
import { useWatch, type Path } from 'react-hook-form';
import {
  overtimeRules,
  type OvertimeRule,
} from '../../../../core/contract/company.contract';
import { useCompanyTexts } from '../../../i18n/texts/company.texts';
import { ChoiceField, type RouteForm } from '../../../shared/components/form';
import { useFormat } from '../../../shared/hooks';

const weekdays = [1, 2, 3, 4, 5, 6, 7];

export interface OvertimeValues {
  overtimeRule: OvertimeRule | null;
  weekStartsOn: number;
}

export function OvertimeFields<Values extends OvertimeValues>({
  form,
}: {
  form: RouteForm<Values>;
}): ReactElement {
  const t = useCompanyTexts();
  const format = useFormat();
  const name = 'overtimeRule' as Path<Values>;
  const value = useWatch({ control: form.control, name });
  const chosen = overtimeRules.find(rule => rule === value);
  return (
    <>
      <ChoiceField
        form={form}
        name={name}
        label={t('overtimeRule')}
        hint={t(chosen ? `overtimeHint_${chosen}` : 'overtimeHint')}
        choices={overtimeRules.map(rule => ({
          value: rule,
          label: t(`overtime_${rule}`),
        }))}
      />
      <ChoiceField
        form={form}
        name={'weekStartsOn' as Path<Values>}
        label={t('weekStartsOn')}
        choices={weekdays.map(day => ({
          value: day,
          label: format.weekdayName(day, 'short'),
        }))}
      />
    </>
  );
}
