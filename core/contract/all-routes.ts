import { areasRoutes } from './areas.contract';
import { authRoutes } from './auth.contract';
import { bidsRoutes } from './bids.contract';
import { checklistsRoutes } from './checklists.contract';
import { companyRoutes } from './company.contract';
import { inventoryRoutes } from './inventory.contract';
import { messagesRoutes } from './messages.contract';
import { peopleRoutes } from './people.contract';
import { photosRoutes } from './photos.contract';
import { scheduleRoutes } from './schedule.contract';
import { serviceLogsRoutes } from './service-logs.contract';
import { sitesRoutes } from './sites.contract';
import { timeReviewRoutes } from './time-review.contract';
import { timeclockRoutes } from './timeclock.contract';

/** Every route. The app imports single features instead, to keep its first load small. */
export const allRoutes = {
  ...authRoutes,
  ...companyRoutes,
  ...peopleRoutes,
  ...sitesRoutes,
  ...scheduleRoutes,
  ...photosRoutes,
  ...timeclockRoutes,
  ...timeReviewRoutes,
  ...messagesRoutes,
  ...areasRoutes,
  ...checklistsRoutes,
  ...serviceLogsRoutes,
  ...inventoryRoutes,
  ...bidsRoutes,
};
