import type { ReactElement } from 'react';
import type { SupplyRequest } from '../../../../core/contract/supplies.contract';
import { pluralOf } from '../../../../core/rules/supply-units';
import { useInventoryTexts } from '../../../i18n/texts/inventory.texts';
import { useScreenParams } from '../../../services/navigation';
import {
  FormGroup,
  FormPage,
  TextField,
  type RouteForm,
} from '../../../shared/components/form';
import { Loaded } from '../../../shared/components/list';
import { SelectField } from '../../../shared/components/pickers';
import { useFences } from '../../timeclock';
import {
  useEditRequestForm,
  useNewRequestForm,
  type RequestValues,
} from '../hooks/useRequestForm';
import { useCatalogue, useRequest } from '../hooks/useSupplies';

interface RequestPageProps {
  form: RouteForm<RequestValues>;
  submitLabel?: string;
}

/** Both pickers search lists that are on the device, so the form works with no signal. */
function RequestPage({ form, submitLabel }: RequestPageProps): ReactElement {
  const t = useInventoryTexts();
  const sites = useFences();
  return (
    <Loaded query={useCatalogue()}>
      {items => (
        <FormPage form={form} submitLabel={submitLabel}>
          <FormGroup title={t('requestDetails')}>
            <SelectField
              form={form}
              name="siteId"
              label={t('site')}
              options={sites.map(({ id, name, address }) => ({
                id,
                label: name,
                detail: address,
              }))}
            />
            <SelectField
              form={form}
              name="itemId"
              label={t('item')}
              emptyHint={t('noItemsToPick')}
              options={items.map(({ id, name, unit }) => ({
                id,
                label: name,
                detail: unit,
              }))}
            />
            <TextField
              form={form}
              name="qty"
              kind="decimal"
              label={t('quantity')}
              unit={pluralOf(form.watch('itemId')?.detail ?? '')}
            />
          </FormGroup>
        </FormPage>
      )}
    </Loaded>
  );
}

export function NewRequestScreen(): ReactElement {
  const t = useInventoryTexts();
  return <RequestPage form={useNewRequestForm()} submitLabel={t('send')} />;
}

function EditRequest({ request }: { request: SupplyRequest }): ReactElement {
  return <RequestPage form={useEditRequestForm(request)} />;
}

export function EditRequestScreen(): ReactElement {
  const { requestId } = useScreenParams<'EditSupplyRequest'>();
  return (
    <Loaded query={useRequest(requestId)}>
      {request => <EditRequest request={request} />}
    </Loaded>
  );
}
