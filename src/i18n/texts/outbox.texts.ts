import { defineTexts } from '../define-texts';

export const { useTexts: useOutboxTexts, translate: outboxText } = defineTexts(
  'outbox',
  {
    en: {
      title: 'Waiting to send',
      offline: 'You’re offline',
      offlineHint: 'Showing what was last loaded',
      waiting_one: '{{count}} item is waiting',
      waiting_other: '{{count}} items are waiting',
      refused_one: '{{count}} item was refused',
      refused_other: '{{count}} items were refused',
      refusedHint: 'See why',
      refusedSection: 'Refused',
      waitingSection: 'Waiting',
      waitingHint:
        'Saved on this device. Each is sent by itself, with the time at which you made it.',
      sendNow: 'Send now',
      stillOffline: 'Still no connection',
      item: 'Item',
      photos_one: '{{count}} photo',
      photos_other: '{{count}} photos',
      upload: 'Upload',
      discard: 'Discard',
      discardTitle: 'Discard this?',
      discardMessage: 'It was never recorded, and it cannot be brought back.',
      install: 'Install',
      installTitle: 'Add the app to your home screen',
      installWhy: 'It opens in one tap, also with no signal.',
      installUrgent:
        'This browser may clear what is waiting if the device runs low on space. An installed app keeps it safer.',
      installSteps:
        'Open the browser’s menu (on an iPhone, Share) and choose “Add to Home Screen” or “Install”.',
      emptyTitle: 'Everything is sent',
      emptyHint:
        'What you do without a connection waits here until there is one.',
    },
    es: {
      title: 'Pendiente de enviar',
      offline: 'Sin conexión',
      offlineHint: 'Se muestra lo último que se cargó',
      waiting_one: '{{count}} elemento en espera',
      waiting_other: '{{count}} elementos en espera',
      refused_one: '{{count}} elemento fue rechazado',
      refused_other: '{{count}} elementos fueron rechazados',
      refusedHint: 'Ver por qué',
      refusedSection: 'Rechazado',
      waitingSection: 'En espera',
      waitingHint:
        'Guardado en este dispositivo. Cada uno se envía solo, con la hora en que lo hiciste.',
      sendNow: 'Enviar ahora',
      stillOffline: 'Todavía no hay conexión',
      item: 'Elemento',
      photos_one: '{{count}} foto',
      photos_other: '{{count}} fotos',
      upload: 'Subida',
      discard: 'Descartar',
      discardTitle: '¿Descartarlo?',
      discardMessage: 'Nunca se registró y no se podrá recuperar.',
      install: 'Instalar',
      installTitle: 'Agrega la app a tu pantalla de inicio',
      installWhy: 'Se abre con un toque, incluso sin señal.',
      installUrgent:
        'Este navegador puede borrar lo pendiente si queda poco espacio. Con la app instalada está más seguro.',
      installSteps:
        'Abre el menú del navegador (en iPhone, Compartir) y elige “Agregar a inicio” o “Instalar”.',
      emptyTitle: 'Todo está enviado',
      emptyHint: 'Lo que hagas sin conexión espera aquí hasta que la haya.',
    },
  },
);
