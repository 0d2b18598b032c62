import type { ReactElement } from 'react';
import { hasFence } from '../../../../core/contract/sites.contract';
import { useSiteTexts } from '../../../i18n/texts/sites.texts';
import { useScreenParams } from '../../../services/navigation';
import {
  FormGroup,
  FormPage,
  TextField,
} from '../../../shared/components/form';
import { Loaded, rowsOf } from '../../../shared/components/list';
import { Button } from '../../../shared/components/ui';
import { CustomerField, useCustomers, WithCustomer } from '../../people';
import { FenceFields } from '../components/FenceFields';
import {
  blankSite,
  useSiteForm,
  valuesOfSite,
  type SiteFormStart,
} from '../hooks/useSiteForm';
import { useSite } from '../hooks/useSites';

function SiteForm(start: SiteFormStart): ReactElement {
  const t = useSiteTexts();
  const { form, isNewCustomer, setNewCustomer } = useSiteForm(start);
  return (
    <FormPage form={form}>
      <FormGroup title={t('building')}>
        <TextField form={form} name="name" kind="name" label={t('name')} />
        <TextField form={form} name="address" label={t('address')} />
        {isNewCustomer ? (
          <TextField
            form={form}
            name="customerName"
            kind="name"
            label={t('customerName')}
            hint={t('customerNameHint')}
          />
        ) : (
          <CustomerField form={form} name="customerId" />
        )}
        {start.hasCustomers && (
          <Button
            variant="plain"
            icon={isNewCustomer ? undefined : 'plus'}
            label={t(isNewCustomer ? 'existingCustomer' : 'newCustomer')}
            onPress={() => setNewCustomer(!isNewCustomer)}
          />
        )}
      </FormGroup>
      <FenceFields form={form} />
      <FormGroup title={t('sop')}>
        <TextField
          form={form}
          name="sop"
          kind="multiline"
          label={t('sopLabel')}
          hint={t('sopHint')}
          optional
        />
      </FormGroup>
    </FormPage>
  );
}

export function NewSiteScreen(): ReactElement {
  const { customerId } = useScreenParams<'NewSite'>();
  return (
    <Loaded query={useCustomers({ limit: '1' })}>
      {customers => (
        <WithCustomer id={customerId}>
          {customer => (
            <SiteForm
              values={{ ...blankSite, customerId: customer }}
              hasCustomers={rowsOf(customers).length > 0}
            />
          )}
        </WithCustomer>
      )}
    </Loaded>
  );
}

export function EditSiteScreen(): ReactElement {
  const { siteId } = useScreenParams<'EditSite'>();
  return (
    <Loaded query={useSite(siteId)}>
      {site => (
        <SiteForm
          siteId={siteId}
          values={hasFence(site) ? valuesOfSite(site) : blankSite}
          hasCustomers
        />
      )}
    </Loaded>
  );
}
