import type { RefusalWordings } from './wording';

export const timeclockRefusals = {} satisfies RefusalWordings;
