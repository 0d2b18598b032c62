import { defineTexts } from '../define-texts';

export const { useTexts: useBidTitles, translate: bidTitle } = defineTexts(
  'bid-titles',
  {
    en: {
      bids: 'Bids',
      bidsHint: 'Prospects, walkthroughs and prices',
      prospect: 'Prospect',
      editProspect: 'Edit prospect',
      newWalkthrough: 'New walkthrough',
      editWalkthrough: 'Edit walkthrough',
      quickBid: 'Quick bid',
    },
    es: {
      bids: 'Cotizaciones',
      bidsHint: 'Prospectos, recorridos y precios',
      prospect: 'Prospecto',
      editProspect: 'Editar prospecto',
      newWalkthrough: 'Nuevo recorrido',
      editWalkthrough: 'Editar recorrido',
      quickBid: 'Cotización rápida',
    },
  },
);
