import { defineTexts } from '../define-texts';

export const { useTexts: useInventoryTitles, translate: inventoryTitle } =
  defineTexts('inventory-titles', {
    en: {
      inventory: 'Inventory',
      items: 'Supply items',
      itemsHint: 'What can be requested and counted',
      newRequest: 'Request supplies',
      editRequest: 'Edit request',
      queuedRequest: 'Supply request',
      order: 'Order',
      editOrder: 'Edit quantities',
      receiveOrder: 'Receive order',
      newCount: 'Count stock',
      pastCount: 'Count',
    },
    es: {
      inventory: 'Inventario',
      items: 'Artículos',
      itemsHint: 'Lo que se puede solicitar y contar',
      newRequest: 'Solicitar insumos',
      editRequest: 'Editar solicitud',
      queuedRequest: 'Solicitud de insumos',
      order: 'Pedido',
      editOrder: 'Editar cantidades',
      receiveOrder: 'Recibir pedido',
      newCount: 'Contar existencias',
      pastCount: 'Conteo',
    },
  });
