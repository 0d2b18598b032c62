import type { RefusalWordings } from './wording';

export const inventoryRefusals = {} satisfies RefusalWordings;
