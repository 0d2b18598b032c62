import type { RefusalWordings } from './wording';

export const bidsRefusals = {} satisfies RefusalWordings;
