import { useState, type ReactElement, type ReactNode } from 'react';
import {
  orderStatuses,
  type OrderStatus,
  type SupplyOrder,
} from '../../../../core/contract/inventory.contract';
import { useCommonTexts } from '../../../i18n';
import { useInventoryTitles } from '../../../i18n/texts/inventory-titles.texts';
import { useInventoryTexts } from '../../../i18n/texts/inventory.texts';
import { openScreen } from '../../../services/navigation';
import { FilterPills, RecordList } from '../../../shared/components/list';
import type { StatusTagProps } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { useOrders } from '../hooks/useStock';
import { linesBySite, orderTones } from '../order-look';
import { statusCell } from './status-cell';

interface OrdersTabProps {
  tabs: ReactNode;
}

const MOST_SITES_NAMED = 3;

function siteNamesOf({ lines }: SupplyOrder): string {
  const names = linesBySite(lines).map(({ siteName }) => siteName);
  const more = names.length - MOST_SITES_NAMED;
  return (
    names.slice(0, MOST_SITES_NAMED).join(', ') + (more > 0 ? ` +${more}` : '')
  );
}

export function OrdersTab({ tabs }: OrdersTabProps): ReactElement {
  const t = useInventoryTexts();
  const titles = useInventoryTitles();
  const common = useCommonTexts();
  const f = useFormat();
  const [shown, setShown] = useState<OrderStatus | 'all'>('all');
  const query = useOrders(shown === 'all' ? undefined : shown);
  const nameOf = ({ number }: SupplyOrder): string =>
    t('orderNumber', { number });
  const statusOf = ({ status }: SupplyOrder): StatusTagProps => ({
    label: t(`order_${status}`),
    tone: orderTones[status],
  });
  return (
    <RecordList
      query={query}
      top={tabs}
      filters={
        <FilterPills
          value={shown}
          onChange={setShown}
          choices={[
            { value: 'all', label: common('all') },
            ...orderStatuses.map(value => ({
              value,
              label: t(`order_${value}`),
            })),
          ]}
        />
      }
      isFiltered={shown !== 'all'}
      countLabel={count => t('orders', { count })}
      empty={{
        icon: 'cart-outline',
        title: t('noOrders'),
        hint: t('noOrdersHint'),
      }}
      onOpen={({ id }) => openScreen('SupplyOrder', { orderId: id })}
      card={order => ({
        icon: 'cart-outline',
        tone: orderTones[order.status],
        title: nameOf(order),
        value: f.money(order.total),
        details: [siteNamesOf(order), f.relativeDay(order.createdAt)],
        status: statusOf(order),
      })}
      columns={[
        { title: titles('order'), cell: nameOf },
        { title: t('site'), flex: 3, cell: siteNamesOf },
        { title: t('created'), cell: order => f.relativeDay(order.createdAt) },
        {
          title: t('total'),
          align: 'right',
          cell: order => f.money(order.total),
        },
        {
          title: t('status'),
          width: 140,
          cell: order => statusCell(statusOf(order)),
        },
      ]}
    />
  );
}
