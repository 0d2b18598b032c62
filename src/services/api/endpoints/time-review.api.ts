import type { Topic } from '../../../../core/contract/socket';
import { timeReviewRoutes as routes } from '../../../../core/contract/time-review.contract';
import { timeclockRoutes } from '../../../../core/contract/timeclock.contract';
import { pagedRead, read, write } from '../builders';

const afterChange: Topic[] = ['time', 'shifts'];

export const timeReviewApi = {
  today: read('time', routes.getManagerToday, { keepOffline: true }),
  onSite: pagedRead('time', routes.listOnSite),
  absences: pagedRead('time', routes.listAbsences),
  queue: pagedRead('time', routes.listReviewQueue),
  counts: read('time', routes.getReviewCounts),
  entries: pagedRead('time', timeclockRoutes.listTimeEntries),
  totals: read('time', routes.getEntryTotals),
  entry: read('time', routes.getTimeEntry),
  add: write(routes.addTimeEntry, afterChange),
  correct: write(routes.correctTimeEntry, afterChange),
  approve: write(routes.approveTimeEntry, afterChange),
  approveMany: write(routes.approveTimeEntries, afterChange),
  void: write(routes.voidTimeEntry, afterChange),
  dismissMissedShift: write(routes.dismissMissedShift, afterChange),
};
