import type { ReactElement } from 'react';
import type { Customer } from '../../../../core/contract/people.contract';
import { usePeopleTexts } from '../../../i18n/texts/people.texts';
import { useScreenParams } from '../../../services/navigation';
import {
  FormGroup,
  FormPage,
  TextField,
} from '../../../shared/components/form';
import { Loaded } from '../../../shared/components/list';
import { useCustomer } from '../hooks/usePeople';
import { useCustomerForm } from '../hooks/usePeopleForms';

function CustomerForm({ customer }: { customer?: Customer }): ReactElement {
  const t = usePeopleTexts();
  const form = useCustomerForm(customer);
  return (
    <FormPage form={form}>
      <FormGroup title={t('details')}>
        <TextField
          form={form}
          name="name"
          kind="name"
          autoComplete="off"
          label={t('name')}
        />
        <TextField
          form={form}
          name="billingEmail"
          kind="email"
          autoComplete="off"
          label={t('billingEmail')}
          optional
        />
      </FormGroup>
    </FormPage>
  );
}

export function NewCustomerScreen(): ReactElement {
  return <CustomerForm />;
}

export function EditCustomerScreen(): ReactElement {
  const { customerId } = useScreenParams<'EditCustomer'>();
  return (
    <Loaded query={useCustomer(customerId)}>
      {customer => <CustomerForm customer={customer} />}
    </Loaded>
  );
}
