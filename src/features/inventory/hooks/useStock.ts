import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type {
  OrderStatus,
  Reconciliation,
  Stock,
  SupplyOrder,
} from '../../../../core/contract/inventory.contract';
import { useInventoryTexts } from '../../../i18n/texts/inventory.texts';
import { inventoryApi } from '../../../services/api/endpoints/inventory.api';
import { confirm } from '../../../shared/components/dialog';
import type { ListQuery, QueryLike } from '../../../shared/components/list';
import { useAction } from '../../../shared/hooks';

export function useOrders(status?: OrderStatus): ListQuery<SupplyOrder> {
  return useInfiniteQuery(inventoryApi.orders({ query: { status } }));
}

export function useOrder(id: string): QueryLike<SupplyOrder> {
  return useQuery(inventoryApi.order({ params: { id } }));
}

export function useStock(siteId: string): ListQuery<Stock> {
  return useInfiniteQuery(inventoryApi.stock({ query: { siteId } }));
}

export function useCounts(siteId: string): ListQuery<Reconciliation> {
  return useInfiniteQuery(inventoryApi.counts({ query: { siteId } }));
}

export function useCount(id: string): QueryLike<Reconciliation> {
  return useQuery(inventoryApi.count({ params: { id } }));
}

interface OrderActions {
  place: () => void;
  isPlacing: boolean;
  cancel: () => void;
  undoReceipt: () => void;
}

export function useOrderActions(id: string): OrderActions {
  const t = useInventoryTexts();
  const call = { params: { id } };
  const [place, isPlacing] = useAction(() => inventoryApi.placeOrder(call));
  const cancel = (): Promise<boolean> =>
    confirm({
      title: t('cancelOrder'),
      message: t('cancelOrderHint'),
      confirmLabel: t('cancelOrder'),
      cancelLabel: t('keepOrder'),
      action: () => inventoryApi.cancelOrder(call),
    });
  const undoReceipt = (): Promise<boolean> =>
    confirm({
      icon: 'undo',
      title: t('undoReceipt'),
      message: t('undoReceiptHint'),
      confirmLabel: t('undoReceipt'),
      action: () => inventoryApi.undoReceipt(call),
    });
  return { place, isPlacing, cancel, undoReceipt };
}

export function useUndoCount(id: string): () => void {
  const t = useInventoryTexts();
  return () =>
    confirm({
      icon: 'undo',
      title: t('undoCount'),
      message: t('undoCountHint'),
      confirmLabel: t('undoCount'),
      action: () => inventoryApi.undoCount({ params: { id } }),
    });
}
