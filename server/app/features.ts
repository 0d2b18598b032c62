import type { ServerFeature } from '../services/feature';
import { areasFeature } from '../features/areas';
import { authFeature } from '../features/auth';
import { bidsFeature } from '../features/bids';
import { checklistsFeature } from '../features/checklists';
import { companyFeature } from '../features/company';
import { inventoryFeature } from '../features/inventory';
import { messagesFeature } from '../features/messages';
import { peopleFeature } from '../features/people';
import { photosFeature } from '../features/photos';
import { scheduleFeature } from '../features/schedule';
import { serviceLogsFeature } from '../features/service-logs';
import { sitesFeature } from '../features/sites';
import { timeReviewFeature } from '../features/time-review';
import { timeclockFeature } from '../features/timeclock';

/** Reactions to one happening run in this order. */
export const features: readonly ServerFeature[] = [
  authFeature,
  companyFeature,
  peopleFeature,
  sitesFeature,
  scheduleFeature,
  photosFeature,
  timeclockFeature,
  timeReviewFeature,
  messagesFeature,
  areasFeature,
  checklistsFeature,
  serviceLogsFeature,
  inventoryFeature,
  bidsFeature,
];
