import { defineTexts } from '../define-texts';

export const { useTexts: useShellTexts, translate: shellText } = defineTexts(
  'shell',
  {
    en: {
      appName: 'Janitorial Staff',
      tab_Today: 'Today',
      tab_Schedule: 'Schedule',
      tab_Messages: 'Messages',
      tab_Inventory: 'Inventory',
      tab_More: 'More',
      settings: 'Settings',
      companySettings: 'Company settings',
      tabs: 'Main sections',
      tabWithBadge: '{{tab}}, {{count}} to see',
      unknownTitle: 'Page not found',
      unknownHint:
        'There is nothing at this address. The link may be cut short.',
      forbiddenTitle: 'Not available for your account',
      forbiddenHint:
        'Your role does not include this screen. If you need it, ask a manager.',
      goToToday: 'Go to Today',
      crashTitle: 'Something went wrong',
      crashHint: 'Anything waiting to be sent is still safe on this device.',
    },
    es: {
      appName: 'Janitorial Staff',
      tab_Today: 'Hoy',
      tab_Schedule: 'Horario',
      tab_Messages: 'Mensajes',
      tab_Inventory: 'Inventario',
      tab_More: 'Más',
      settings: 'Ajustes',
      companySettings: 'Ajustes de la empresa',
      tabs: 'Secciones principales',
      tabWithBadge: '{{tab}}, {{count}} por ver',
      unknownTitle: 'Página no encontrada',
      unknownHint:
        'No hay nada en esta dirección. Puede que el enlace esté incompleto.',
      forbiddenTitle: 'No disponible para tu cuenta',
      forbiddenHint:
        'Tu rol no incluye esta pantalla. Si la necesitas, habla con un gerente.',
      goToToday: 'Ir a Hoy',
      crashTitle: 'Algo salió mal',
      crashHint:
        'Lo que está pendiente de enviar sigue guardado en este dispositivo.',
    },
  },
);
