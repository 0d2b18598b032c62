import type { ReactElement } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useLogTexts } from '../../../i18n/texts/service-logs.texts';
import { itemsOf } from '../../../services/api';
import type { RouteForm } from '../../../shared/components/form';
import { SelectField } from '../../../shared/components/pickers';
import { useAreas } from '../../areas';

interface AreaFieldProps<Values extends FieldValues> {
  form: RouteForm<Values>;
  name: Path<Values>;
  siteId: string;
}

/** Left out at a site that has no areas. */
export function AreaField<Values extends FieldValues>({
  siteId,
  ...field
}: AreaFieldProps<Values>): ReactElement | null {
  const t = useLogTexts();
  const areas = itemsOf(useAreas(siteId).data);
  return areas.length === 0 ? null : (
    <SelectField
      {...field}
      optional
      label={t('area')}
      options={areas.map(({ id, name }) => ({ id, label: name }))}
    />
  );
}
