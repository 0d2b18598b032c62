import type { RefusalWordings } from './wording';

export const areasRefusals = {} satisfies RefusalWordings;
