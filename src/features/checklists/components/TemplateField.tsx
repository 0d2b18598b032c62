import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TemplateListing } from '../../../../core/contract/templates.contract';
import { useTemplateTexts } from '../../../i18n/texts/templates.texts';
import type { FieldProps } from '../../../shared/components/form';
import {
  SelectField,
  type PickSource,
} from '../../../shared/components/pickers';
import { useTemplates } from '../hooks/useTemplates';

/** One site's templates, or with no site all of the company's. */
export function templateSource(siteId?: string): PickSource<TemplateListing> {
  return {
    useItems: function useMatchingTemplates(search) {
      return useTemplates({ siteId, search: search || undefined });
    },
    optionOf: ({ id, name, siteName }) => ({
      id,
      label: name,
      detail: siteName,
    }),
  };
}

interface TemplateFieldProps<Values extends FieldValues> extends Omit<
  FieldProps<Values>,
  'label'
> {
  siteId: string;
}

export function TemplateField<Values extends FieldValues>({
  siteId,
  ...field
}: TemplateFieldProps<Values>): ReactElement {
  const t = useTemplateTexts();
  return (
    <SelectField
      optional
      label={t('field')}
      hint={t('fieldHint')}
      emptyHint={t('noTemplates')}
      {...templateSource(siteId)}
      {...field}
    />
  );
}
