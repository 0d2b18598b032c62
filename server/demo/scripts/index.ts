import type { DemoScript } from '../demo-stage';
import { areasDemo } from './areas.demo';
import { bidsDemo } from './bids.demo';
import { checklistsDemo } from './checklists.demo';
import { inventoryDemo } from './inventory.demo';
import { messagesDemo } from './messages.demo';
import { scheduleDemo } from './schedule.demo';
import { serviceLogsDemo } from './service-logs.demo';
import { timeReviewDemo } from './time-review.demo';
import { timeclockDemo } from './timeclock.demo';

/** Each may use what the ones before it made. */
export const demoScripts: DemoScript[] = [
  areasDemo,
  checklistsDemo,
  scheduleDemo,
  timeclockDemo,
  timeReviewDemo,
  messagesDemo,
  serviceLogsDemo,
  inventoryDemo,
  bidsDemo,
];
