import { areasRefusals } from './areas.refusals';
import { authRefusals } from './auth.refusals';
import { bidsRefusals } from './bids.refusals';
import { checklistsRefusals } from './checklists.refusals';
import { inputRefusals } from './input.refusals';
import { inventoryRefusals } from './inventory.refusals';
import { messagesRefusals } from './messages.refusals';
import { peopleRefusals } from './people.refusals';
import { photosRefusals } from './photos.refusals';
import { requestRefusals } from './request.refusals';
import { scheduleRefusals } from './schedule.refusals';
import { serviceLogsRefusals } from './service-logs.refusals';
import { sitesRefusals } from './sites.refusals';
import { timeReviewRefusals } from './time-review.refusals';
import { timeclockRefusals } from './timeclock.refusals';

export const refusals = {
  ...inputRefusals,
  ...requestRefusals,
  ...authRefusals,
  ...peopleRefusals,
  ...sitesRefusals,
  ...scheduleRefusals,
  ...photosRefusals,
  ...timeclockRefusals,
  ...timeReviewRefusals,
  ...messagesRefusals,
  ...areasRefusals,
  ...checklistsRefusals,
  ...serviceLogsRefusals,
  ...inventoryRefusals,
  ...bidsRefusals,
};

export type RefusalCode = keyof typeof refusals;

export function isRefusalCode(code: string): code is RefusalCode {
  return Object.hasOwn(refusals, code);
}
