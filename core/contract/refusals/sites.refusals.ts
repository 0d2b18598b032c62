import type { RefusalWordings } from './wording';

export const sitesRefusals = {
  site_archived: {
    status: 422,
    en: 'That site is archived.',
    es: 'Ese sitio está archivado.',
  },
} satisfies RefusalWordings;
