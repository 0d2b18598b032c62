import { badValue, type RefusalWordings } from './wording';

export const timeReviewRefusals = {
  own_time: {
    status: 403,
    en: 'Only an admin can change or approve their own time.',
    es: 'Solo un administrador puede cambiar o aprobar sus propias horas.',
  },
  entry_overlap: {
    status: 422,
    en: 'This overlaps the time at {{siteName}} that starts on {{date}} at {{time}}.',
    es: 'Se cruza con las horas en {{siteName}} que empiezan el {{date}} a las {{time}}.',
  },
  entry_incomplete: {
    status: 422,
    en: 'This entry needs both a start and an end first.',
    es: 'Este registro necesita primero una entrada y una salida.',
  },
  entry_void: {
    status: 422,
    en: 'This entry is void. Add a new one instead.',
    es: 'Este registro está anulado. Agrega uno nuevo.',
  },
  entry_unchanged: {
    status: 422,
    en: 'Nothing was changed. Change a time, the site or a break.',
    es: 'No hay cambios. Cambia una hora, el sitio o un descanso.',
  },
  break_misplaced: badValue(
    'A break must lie inside the entry, clear of other breaks.',
    'Un descanso debe quedar dentro del registro, sin cruzarse con otro.',
  ),
  no_travel_offer: {
    status: 422,
    en: 'There is no travel to decide before this entry.',
    es: 'No hay ningún traslado pendiente antes de este registro.',
  },
  shift_not_missed: {
    status: 422,
    en: 'That shift was not missed.',
    es: 'Ese turno no es una ausencia.',
  },
  period_locked: {
    status: 422,
    en: 'The pay period from {{from}} to {{to}} is locked. An admin can reopen it.',
    es: 'El periodo de pago del {{from}} al {{to}} está cerrado. Un administrador puede reabrirlo.',
  },
  period_not_ended: {
    status: 422,
    en: 'Only a period that has ended can be locked.',
    es: 'Solo se puede cerrar un periodo que ya terminó.',
  },
  period_unsettled: {
    status: 422,
    en: 'Approve or void every entry in the period first. Still to decide: {{count}}, the first on {{date}}.',
    es: 'Primero aprueba o anula todos los registros del periodo. Pendientes: {{count}}, el primero del {{date}}.',
  },
  adjustment_locked: {
    status: 422,
    en: 'An adjustment for this period was paid in the period from {{from}} to {{to}}. Reopen that one first.',
    es: 'Un ajuste de este periodo se pagó en el periodo del {{from}} al {{to}}. Reabre ese primero.',
  },
} satisfies RefusalWordings;
