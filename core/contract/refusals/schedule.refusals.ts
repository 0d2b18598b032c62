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
} satisfies RefusalWordings;
