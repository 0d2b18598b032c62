import { badValue, type RefusalWordings } from './wording';

export const inventoryRefusals = {
  supply_name_taken: badValue(
    'There is already an item with that name and unit.',
    'Ya hay un artículo con ese nombre y esa unidad.',
  ),
  supply_archived: {
    status: 422,
    en: '{{name}} is archived, so it cannot be requested or ordered.',
    es: '{{name}} está en el archivo, así que no admite solicitudes ni pedidos.',
  },
  request_answered: {
    status: 422,
    en: 'A manager has answered this request. Ask them to change it.',
    es: 'Un gerente ya respondió a esta solicitud. Pídele que la cambie.',
  },
  request_ordered: {
    status: 422,
    en: 'The request for {{name}} is already on an order.',
    es: 'La solicitud de {{name}} ya está en un pedido.',
  },
  request_removed: {
    status: 422,
    en: 'The request for {{name}} was withdrawn.',
    es: 'La solicitud de {{name}} se retiró.',
  },
  request_not_approved: {
    status: 422,
    en: 'The request for {{name}} is not approved.',
    es: 'La solicitud de {{name}} no está aprobada.',
  },
  order_received: {
    status: 422,
    en: 'This order was already received. To correct it, undo the receipt.',
    es: 'Este pedido ya se recibió. Para corregirlo, deshaz la recepción.',
  },
  receipt_counted: {
    status: 422,
    en: '{{itemName}} was counted at {{siteName}} after this order came. Undo that count first, or correct the stock with a new one.',
    es: '{{itemName}} se contó en {{siteName}} después de recibir este pedido. Deshaz primero ese conteo o corrige las existencias con uno nuevo.',
  },
  order_cancelled: {
    status: 422,
    en: 'This order was cancelled.',
    es: 'Este pedido se canceló.',
  },
  line_not_on_order: badValue(
    'The order has no line for that item and site.',
    'El pedido no tiene una línea para ese artículo y ese sitio.',
  ),
  line_repeated: badValue(
    'This item is listed twice.',
    'Este artículo aparece dos veces.',
  ),
  nothing_counted: {
    status: 422,
    en: 'Enter a count for at least one item.',
    es: 'Escribe el conteo de al menos un artículo.',
  },
  stock_moved: {
    status: 409,
    en: 'Stock changed while you were counting. Check the counts against the new figures, then save again.',
    es: 'Las existencias cambiaron mientras contabas. Revisa los conteos con las cifras nuevas y guarda otra vez.',
  },
  count_superseded: {
    status: 422,
    en: 'This site was counted again since. Only its latest count can be undone.',
    es: 'Este sitio se volvió a contar. Solo se puede deshacer su último conteo.',
  },
} satisfies RefusalWordings;
