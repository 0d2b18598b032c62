import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { useBidTitles } from '../../../i18n/texts/bid-titles.texts';
import { useBidTexts } from '../../../i18n/texts/bids.texts';
import {
  FormGroup,
  TextField,
  type RouteForm,
} from '../../../shared/components/form';

export function ProspectFields<
  Values extends { name: string; address: string },
>({ form }: { form: RouteForm<Values> }): ReactElement {
  const t = useBidTexts();
  const titles = useBidTitles();
  return (
    <FormGroup title={titles('prospect')}>
      <TextField
        form={form}
        name={'name' as Path<Values>}
        kind="name"
        label={t('prospectName')}
      />
      <TextField
        form={form}
        name={'address' as Path<Values>}
        label={t('address')}
      />
    </FormGroup>
  );
}
