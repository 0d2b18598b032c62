import { inventoryTitle } from '../../i18n/texts/inventory-titles.texts';
import type { FeatureDescription } from '../../services/navigation';
import { InventoryBackground } from './components/InventoryBackground';
import { usePendingCount } from './hooks/useSupplies';

declare global {
  interface AppScreens {
    Inventory: { tab?: string } | undefined;
    SupplyItems: undefined;
    NewSupplyRequest: undefined;
    EditSupplyRequest: { requestId: string };
    SupplyOrder: { orderId: string };
    EditSupplyOrder: { orderId: string };
    ReceiveSupplyOrder: { orderId: string };
    NewCount: { siteId: string };
    Count: { countId: string };
  }
}

export const inventoryFeature: FeatureDescription = {
  screens: [
    {
      name: 'Inventory',
      path: 'inventory',
      access: 'employee',
      title: () => inventoryTitle('inventory'),
      load: async () =>
        (await import('./screens/InventoryScreen')).InventoryScreen,
    },
    {
      name: 'SupplyItems',
      path: 'inventory/items',
      access: 'manager',
      title: () => inventoryTitle('items'),
      load: async () => (await import('./screens/ItemsScreen')).ItemsScreen,
      menu: {
        icon: 'spray-bottle',
        section: 'company',
        hint: () => inventoryTitle('itemsHint'),
      },
    },
    {
      name: 'NewSupplyRequest',
      path: 'inventory/requests/new',
      access: 'employee',
      title: () => inventoryTitle('newRequest'),
      load: async () =>
        (await import('./screens/RequestFormScreens')).NewRequestScreen,
    },
    {
      name: 'EditSupplyRequest',
      path: 'inventory/requests/:requestId/edit',
      access: 'employee',
      title: () => inventoryTitle('editRequest'),
      load: async () =>
        (await import('./screens/RequestFormScreens')).EditRequestScreen,
    },
    {
      name: 'SupplyOrder',
      path: 'inventory/orders/:orderId',
      access: 'manager',
      title: () => inventoryTitle('order'),
      load: async () => (await import('./screens/OrderScreen')).OrderScreen,
    },
    {
      name: 'EditSupplyOrder',
      path: 'inventory/orders/:orderId/edit',
      access: 'manager',
      title: () => inventoryTitle('editOrder'),
      load: async () =>
        (await import('./screens/OrderFormScreens')).EditOrderScreen,
    },
    {
      name: 'ReceiveSupplyOrder',
      path: 'inventory/orders/:orderId/receive',
      access: 'manager',
      title: () => inventoryTitle('receiveOrder'),
      load: async () =>
        (await import('./screens/OrderFormScreens')).ReceiveOrderScreen,
    },
    {
      name: 'NewCount',
      path: 'inventory/sites/:siteId/count',
      access: 'manager',
      title: () => inventoryTitle('newCount'),
      load: async () =>
        (await import('./screens/NewCountScreen')).NewCountScreen,
    },
    {
      name: 'Count',
      path: 'inventory/counts/:countId',
      access: 'manager',
      title: () => inventoryTitle('pastCount'),
      load: async () => (await import('./screens/CountScreen')).CountScreen,
    },
  ],
  Background: InventoryBackground,
  tabBadges: { Inventory: usePendingCount },
  queuedKinds: {
    supplyRequest: {
      icon: 'spray-bottle',
      label: () => inventoryTitle('queuedRequest'),
    },
  },
};
