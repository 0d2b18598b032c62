import type { RefusalWordings } from './wording';

export const checklistsRefusals = {} satisfies RefusalWordings;
