import type { RefusalWordings } from './wording';

export const messagesRefusals = {} satisfies RefusalWordings;
