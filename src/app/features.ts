import { areasFeature } from '../features/areas';
import { checklistsFeature } from '../features/checklists';
import { companyFeature } from '../features/company';
import { messagesFeature } from '../features/messages';
import { outboxFeature } from '../features/outbox';
import { peopleFeature } from '../features/people';
import { scheduleFeature } from '../features/schedule';
import { settingsFeature } from '../features/settings';
import { sitesFeature } from '../features/sites';
import { timeReviewFeature } from '../features/time-review';
import { timeclockFeature } from '../features/timeclock';
import { todayFeature } from '../features/today';
import type { FeatureDescription } from '../services/navigation';

/** Within a section of More, entries follow this order. */
export const features: FeatureDescription[] = [
  todayFeature,
  timeclockFeature,
  timeReviewFeature,
  messagesFeature,
  scheduleFeature,
  peopleFeature,
  sitesFeature,
  areasFeature,
  checklistsFeature,
  companyFeature,
  outboxFeature,
  settingsFeature,
];
