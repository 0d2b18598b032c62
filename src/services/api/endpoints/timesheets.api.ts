import { timeReviewRoutes } from '../../../../core/contract/time-review.contract';
import { timesheetsRoutes as routes } from '../../../../core/contract/timesheets.contract';
import { pagedRead, read, write } from '../builders';

export const timesheetsApi = {
  sheets: pagedRead('time', routes.listTimesheets),
  sheet: read('time', routes.getTimesheet),
  totals: read('time', routes.getTimesheetTotals),
  sites: pagedRead('time', routes.listSiteHours),
  overtime: pagedRead('time', routes.listOvertimeWarnings),
  travel: pagedRead('time', timeReviewRoutes.listTravelOffers),
  decideTravel: write(routes.decideTravelOffers, ['time']),
  periods: pagedRead('time', routes.listPayPeriods),
  readiness: read('time', routes.getLockReadiness),
  approve: write(timeReviewRoutes.approveTimeEntries, ['time']),
  lock: write(routes.lockPayPeriod, ['time']),
  reopen: write(routes.reopenPayPeriod, ['time']),
};
