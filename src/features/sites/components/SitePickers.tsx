import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { SiteListing } from '../../../../core/contract/sites.contract';
import { useScheduleTitles } from '../../../i18n/texts/schedule-titles.texts';
import type { FieldProps } from '../../../shared/components/form';
import {
  PickFilter,
  SelectField,
  type Picked,
  type PickSource,
} from '../../../shared/components/pickers';
import { useSites } from '../hooks/useSites';

export function siteOption({ id, name, address }: SiteListing): Picked {
  return { id, label: name, detail: address };
}

/** With `userId`, only that person's sites. */
function siteSource(userId?: string): PickSource<SiteListing> {
  return {
    useItems: function useMatchingSites(search) {
      return useSites({ search: search || undefined, userId });
    },
    optionOf: siteOption,
  };
}

interface SiteFieldProps<Values extends FieldValues> extends Omit<
  FieldProps<Values>,
  'label'
> {
  label?: string;
  userId?: string;
  multiple?: boolean;
  disabled?: boolean;
  onPick?: (picked: Picked[]) => void;
}

export function SiteField<Values extends FieldValues>({
  userId,
  ...field
}: SiteFieldProps<Values>): ReactElement {
  const t = useScheduleTitles();
  return (
    <SelectField
      label={t('site')}
      emptyHint={t('noSitesHint')}
      {...siteSource(userId)}
      {...field}
    />
  );
}

interface SiteFilterProps {
  value: Picked | null;
  onChange: (value: Picked | null) => void;
  userId?: string;
  clearable?: boolean;
}

export function SiteFilter({
  userId,
  ...filter
}: SiteFilterProps): ReactElement {
  const t = useScheduleTitles();
  return (
    <PickFilter
      label={t('site')}
      icon="office-building-outline"
      {...siteSource(userId)}
      {...filter}
    />
  );
}
