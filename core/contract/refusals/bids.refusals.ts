import type { RefusalWordings } from './wording';

export const bidsRefusals = {
  bid_frozen: {
    status: 422,
    en: 'This bid was sent, so it is kept as it is. Make a new bid instead.',
    es: 'Esta cotización ya se envió y se conserva como está. Haz una nueva.',
  },
  walkthrough_has_sent_bid: {
    status: 422,
    en: 'A bid on this walkthrough was sent, so it is kept. You can archive the prospect.',
    es: 'Ya se envió una cotización de este recorrido, así que se conserva. Puedes archivar el prospecto.',
  },
} satisfies RefusalWordings;
