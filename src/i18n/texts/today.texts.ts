import { defineTexts } from '../define-texts';

export const { useTexts: useTodayTexts } = defineTexts('today', {
  en: {
    clientTitle: 'Visits are not shown here yet',
    clientHint: 'Ask {{company}} about the cleaning at your sites.',
  },
  es: {
    clientTitle: 'Las visitas aún no se muestran aquí',
    clientHint: 'Pregunta a {{company}} por la limpieza de tus sitios.',
  },
});
