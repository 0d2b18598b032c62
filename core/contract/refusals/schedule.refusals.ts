import type { RefusalWordings } from './wording';

export const scheduleRefusals = {
  shift_too_long: {
    status: 422,
    en: 'A shift can last at most 16 hours.',
    es: 'Un turno puede durar 16 horas como máximo.',
  },
  shift_overlap: {
    status: 422,
    en: 'This overlaps another shift for {{name}} on {{date}}.',
    es: 'Se cruza con otro turno de {{name}} el {{date}}.',
  },
  shift_worked: {
    status: 422,
    en: 'This shift has been worked, so it stays as it is. Correct its time under Time punches.',
    es: 'Este turno ya se trabajó y no se puede cambiar. Corrige sus horas en los registros de tiempo.',
  },
  shift_covered: {
    status: 422,
    en: 'Someone has already been sent to cover this shift.',
    es: 'Ya se envió a alguien a cubrir este turno.',
  },
  shift_not_started: {
    status: 422,
    en: 'This shift has not started. Edit it to change who works it.',
    es: 'Este turno aún no empieza. Edítalo para cambiar quién lo trabaja.',
  },
  shift_over: {
    status: 422,
    en: 'The shift ends before anyone could cover it.',
    es: 'El turno termina antes de que alguien pueda cubrirlo.',
  },
  same_employee: {
    status: 422,
    en: 'Choose someone else.',
    es: 'Elige a otra persona.',
  },
  repeat_too_old: {
    status: 422,
    en: 'A repeat can begin at most a year ago.',
    es: 'Una repetición puede empezar como máximo hace un año.',
  },
  repeat_needs_following: {
    status: 422,
    en: 'A change to the repeat applies to this shift and the following ones.',
    es: 'Un cambio en la repetición se aplica a este turno y a los siguientes.',
  },
} satisfies RefusalWordings;
