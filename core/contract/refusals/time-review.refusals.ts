import type { RefusalWordings } from './wording';

export const timeReviewRefusals = {} satisfies RefusalWordings;
