import { defineTexts } from '../define-texts';

export const { translate: clockTitle } = defineTexts('clock-titles', {
  en: {
    punches: 'Time punches',
    punchesHint: 'Who clocked in, where and when',
    myHours: 'My hours',
    myHoursHint: 'Your time by week, and corrections',
    claim: 'Report a time problem',
    queued_in: 'Clock-in',
    queued_out: 'Clock-out',
    queuedClaim: 'Time report',
    promptTitle: 'Clock in?',
    promptMessage: 'You have arrived at {{site}}.',
    promptYes: 'Clock in now',
    promptNo: 'Not now',
  },
  es: {
    punches: 'Registros de tiempo',
    punchesHint: 'Quién marcó, dónde y cuándo',
    myHours: 'Mis horas',
    myHoursHint: 'Tu tiempo por semana y sus correcciones',
    claim: 'Avisar de un problema',
    queued_in: 'Entrada',
    queued_out: 'Salida',
    queuedClaim: 'Aviso sobre tus horas',
    promptTitle: '¿Marcar entrada?',
    promptMessage: 'Llegaste a {{site}}.',
    promptYes: 'Marcar ahora',
    promptNo: 'Ahora no',
  },
});
