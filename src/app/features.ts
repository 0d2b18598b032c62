import { areasFeature } from '../features/areas';
import { bidsFeature } from '../features/bids';
import { checklistsFeature } from '../features/checklists';
import { companyFeature } from '../features/company';
import { inventoryFeature } from '../features/inventory';
import { messagesFeature } from '../features/messages';
import { outboxFeature } from '../features/outbox';
import { peopleFeature } from '../features/people';
import { scheduleFeature } from '../features/schedule';
import { serviceLogsFeature } from '../features/service-logs';
import { settingsFeature } from '../features/settings';
import { sitesFeature } from '../features/sites';
import { timeReviewFeature } from '../features/time-review';
import { timeclockFeature } from '../features/timeclock';
import { timesheetsFeature } from '../features/timesheets';
import { todayFeature } from '../features/today';
import { visitsFeature } from '../features/visits';
import type { FeatureDescription } from '../services/navigation';

/** Within a section of More, entries follow this order. */
export const features: FeatureDescription[] = [
  todayFeature,
  timeReviewFeature,
  timesheetsFeature,
  timeclockFeature,
  messagesFeature,
  scheduleFeature,
  peopleFeature,
  sitesFeature,
  areasFeature,
  checklistsFeature,
  visitsFeature,
  serviceLogsFeature,
  inventoryFeature,
  bidsFeature,
  companyFeature,
  settingsFeature,
  outboxFeature,
];
