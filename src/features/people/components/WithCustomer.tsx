import type { ReactElement } from 'react';
import { Loaded } from '../../../shared/components/list';
import type { Picked } from '../../../shared/components/pickers';
import { useCustomer } from '../hooks/usePeople';

interface WithCustomerProps {
  id: string | undefined;
  children: (customer: Picked | null) => ReactElement;
}

function LoadedCustomer({
  id,
  children,
}: WithCustomerProps & { id: string }): ReactElement {
  return (
    <Loaded query={useCustomer(id)}>
      {({ name }) => children({ id, label: name })}
    </Loaded>
  );
}

/** Opens a form with the customer that its URL names, if any, already picked. */
export function WithCustomer({
  id,
  children,
}: WithCustomerProps): ReactElement {
  return id ? (
    <LoadedCustomer id={id}>{children}</LoadedCustomer>
  ) : (
    children(null)
  );
}
