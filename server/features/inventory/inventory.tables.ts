import type { OrderStatus } from '../../../core/contract/inventory.contract';
import type { RequestStatus } from '../../../core/contract/supplies.contract';
import type { ShelfAmount } from '../../../core/rules/stock';
import type { Searchable } from '../../services/database/search';
import type { Bit } from '../../services/database/tables';

export interface ItemRow extends Searchable {
  id: string;
  companyId: string;
  name: string;
  unit: string;
  unitCost: string;
  archived: Bit;
}

export interface RequestRow extends ShelfAmount {
  id: string;
  companyId: string;
  requestedBy: string;
  requestedAt: number;
  status: RequestStatus;
  reason: string | null;
  orderId: string | null;
  removed: Bit;
}

export interface OrderRow {
  id: string;
  companyId: string;
  number: number;
  status: OrderStatus;
  createdAt: number;
  placedAt: number | null;
  receivedAt: number | null;
}

export interface OrderLineRow extends ShelfAmount {
  orderId: string;
  receivedThousandths: number | null;
  /** Null while the order is a draft. */
  fixedCost: string | null;
}

export interface CountRow {
  id: string;
  companyId: string;
  /** Orders a company's counts, even those made in one millisecond. */
  number: number;
  siteId: string;
  countedBy: string;
  countedAt: number;
  undone: Bit;
}

export interface CountLineRow {
  countId: string;
  itemId: string;
  expectedThousandths: number;
  countedThousandths: number;
}

declare module '../../services/database/tables' {
  interface Tables {
    supplyItems: ItemRow;
    supplyRequests: RequestRow;
    supplyOrders: OrderRow;
    orderLines: OrderLineRow;
    stock: ShelfAmount & { companyId: string };
    reconciliations: CountRow;
    countLines: CountLineRow;
  }
}
