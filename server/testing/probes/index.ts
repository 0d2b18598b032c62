import type { Probe } from '../probe';
import { accountsProbes } from './accounts.probes';
import { areasProbes } from './areas.probes';
import { bidsProbes } from './bids.probes';
import { checklistsProbes } from './checklists.probes';
import { inventoryProbes } from './inventory.probes';
import { messagesProbes } from './messages.probes';
import { scheduleProbes } from './schedule.probes';
import { serviceLogsProbes } from './service-logs.probes';
import { timeReviewProbes } from './time-review.probes';
import { timeclockProbes } from './timeclock.probes';

export const allProbes: Probe[] = [
  ...accountsProbes,
  ...scheduleProbes,
  ...timeclockProbes,
  ...timeReviewProbes,
  ...messagesProbes,
  ...areasProbes,
  ...checklistsProbes,
  ...serviceLogsProbes,
  ...inventoryProbes,
  ...bidsProbes,
];
