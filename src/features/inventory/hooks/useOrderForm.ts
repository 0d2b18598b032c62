import {
  stockRoutes,
  type SupplyOrder,
} from '../../../../core/contract/inventory.contract';
import { useCommonTexts } from '../../../i18n';
import { inventoryApi } from '../../../services/api/endpoints/inventory.api';
import { goBack } from '../../../services/navigation';
import { useRouteForm, type RouteForm } from '../../../shared/components/form';
import { toast } from '../../../shared/components/ui';

export type OrderChange = 'editOrder' | 'receiveOrder';

interface OrderValues {
  lines: { siteId: string; itemId: string; qty: string }[];
}

export function useOrderForm(
  { id, lines }: SupplyOrder,
  change: OrderChange,
): RouteForm<OrderValues> {
  const common = useCommonTexts();
  return useRouteForm({
    schema: stockRoutes.editSupplyOrder.body,
    values: {
      lines: lines.map(({ siteId, itemId, qty }) => ({
        siteId,
        itemId,
        qty: String(qty),
      })),
    },
    onSubmit: body => inventoryApi[change]({ params: { id }, body }),
    onSaved: () => {
      toast(common('saved'));
      goBack();
    },
  });
}
