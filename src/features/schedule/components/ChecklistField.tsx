import type { ReactElement } from 'react';
import { useScheduleTexts } from '../../../i18n/texts/schedule.texts';
import type { RouteForm } from '../../../shared/components/form';
import { SelectField } from '../../../shared/components/pickers';
import { useSiteTemplates } from '../hooks/useShifts';
import type { ShiftValues } from '../shift-values';

interface ChecklistFieldProps {
  form: RouteForm<ShiftValues>;
  siteId: string;
}

export function ChecklistField({
  form,
  siteId,
}: ChecklistFieldProps): ReactElement {
  const t = useScheduleTexts();
  return (
    <SelectField
      optional
      form={form}
      name="templateId"
      label={t('checklist')}
      placeholder={t('siteDefault')}
      emptyHint={t('noChecklists')}
      useItems={function useMatchingTemplates(search) {
        return useSiteTemplates(siteId, search);
      }}
      optionOf={({ id, name, isDefault }) => ({
        id,
        label: name,
        detail: isDefault ? t('siteDefault') : undefined,
      })}
    />
  );
}
