import { useState, type ReactElement } from 'react';
import type { SupplyOrder } from '../../../../core/contract/inventory.contract';
import { pluralOf } from '../../../../core/rules/supply-units';
import { useInventoryTexts } from '../../../i18n/texts/inventory.texts';
import { useScreenParams } from '../../../services/navigation';
import {
  FormGroup,
  FormPage,
  TextField,
} from '../../../shared/components/form';
import { Loaded } from '../../../shared/components/list';
import { Callout } from '../../../shared/components/ui';
import { useAmountWords } from '../hooks/useAmountWords';
import { useOrderForm, type OrderChange } from '../hooks/useOrderForm';
import { useOrder } from '../hooks/useStock';
import { linesBySite } from '../order-look';

interface OrderFormProps {
  order: SupplyOrder;
  change: OrderChange;
}

function OrderForm({ order, change }: OrderFormProps): ReactElement {
  const t = useInventoryTexts();
  const amount = useAmountWords();
  const form = useOrderForm(order, change);
  // Fields go by position, which renaming an item meanwhile would change.
  const [sites] = useState(() => linesBySite(order.lines));
  const isReceipt = change === 'receiveOrder';
  return (
    <FormPage form={form} submitLabel={isReceipt ? t('addToStock') : undefined}>
      {isReceipt && <Callout tone="blue" message={t('receiveHint')} />}
      {sites.map(({ siteId, siteName, lines }) => (
        <FormGroup key={siteId} title={siteName}>
          {lines.map(({ at, itemName, qty, unit }) => (
            <TextField
              key={at}
              form={form}
              name={`lines.${at}.qty`}
              kind="decimal"
              label={itemName}
              unit={pluralOf(unit)}
              hint={t('orderedAmount', { amount: amount(qty, unit) })}
              onSubmitEditing={undefined}
            />
          ))}
        </FormGroup>
      ))}
    </FormPage>
  );
}

function LoadedOrderForm({
  change,
}: Pick<OrderFormProps, 'change'>): ReactElement {
  const { orderId } = useScreenParams<'SupplyOrder'>();
  return (
    <Loaded query={useOrder(orderId)}>
      {order => <OrderForm order={order} change={change} />}
    </Loaded>
  );
}

export function EditOrderScreen(): ReactElement {
  return <LoadedOrderForm change="editOrder" />;
}

export function ReceiveOrderScreen(): ReactElement {
  return <LoadedOrderForm change="receiveOrder" />;
}
