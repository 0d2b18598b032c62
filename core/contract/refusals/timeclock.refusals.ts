import { badValue, type RefusalWordings } from './wording';

export const timeclockRefusals = {
  outside_fence: {
    status: 422,
    en: 'You are {{distanceM}} m from {{siteName}}. Move within {{radiusM}} m and try again.',
    es: 'Estás a {{distanceM}} m de {{siteName}}. Acércate a menos de {{radiusM}} m e inténtalo de nuevo.',
  },
  weak_fix: {
    status: 422,
    en: 'Your location is only accurate to {{accuracyM}} m. Wait for a better fix.',
    es: 'Tu ubicación solo tiene una precisión de {{accuracyM}} m. Espera una mejor señal.',
  },
  already_clocked_in: {
    status: 422,
    en: 'You are already clocked in. Clock out first.',
    es: 'Ya marcaste tu entrada. Marca primero la salida.',
  },
  not_clocked_in: {
    status: 422,
    en: 'You are not clocked in.',
    es: 'No has marcado tu entrada.',
  },
  clocked_in_elsewhere: {
    status: 422,
    en: 'You clocked in at another site. Clock out there, or report that you forgot to.',
    es: 'Marcaste tu entrada en otro sitio. Marca la salida allí o avisa que lo olvidaste.',
  },
  punch_out_of_order: {
    status: 422,
    en: "This is earlier than your last punch. Check your phone's clock and try again.",
    es: 'Es anterior a tu último registro. Revisa la hora de tu teléfono e inténtalo de nuevo.',
  },
  time_in_future: badValue(
    'That time is in the future.',
    'Esa hora todavía no ha llegado.',
  ),
  entry_too_long: badValue(
    'An entry can last at most 24 hours.',
    'Un registro puede durar 24 horas como máximo.',
  ),
} satisfies RefusalWordings;
