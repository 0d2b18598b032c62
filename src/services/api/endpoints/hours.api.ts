import { timeReviewRoutes } from '../../../../core/contract/time-review.contract';
import { timeclockRoutes } from '../../../../core/contract/timeclock.contract';
import { timesheetsRoutes } from '../../../../core/contract/timesheets.contract';
import { pagedRead, read } from '../builders';

const kept = { keepOffline: true };

/** A person's own time. It is stored, so that it can be questioned with no signal. */
export const hoursApi = {
  sheet: read('time', timesheetsRoutes.listTimesheets, kept),
  entries: read('time', timeclockRoutes.listTimeEntries, kept),
  changes: pagedRead('time', timeReviewRoutes.listTimeChanges, kept),
  claims: pagedRead('time', timeclockRoutes.listTimeClaims, kept),
};
