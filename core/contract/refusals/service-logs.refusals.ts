import type { RefusalWordings } from './wording';

export const serviceLogsRefusals = {} satisfies RefusalWordings;
