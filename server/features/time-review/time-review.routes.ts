import { timeReviewRoutes as routes } from '../../../core/contract/time-review.contract';
import { serve, serveCreate, serveUnwrapped } from '../../services/endpoint';
import { approveTimeEntries } from './bulk-approval.service';
import { addTimeEntry, correctTimeEntry } from './corrections.service';
import { approveTimeEntry, voidTimeEntry } from './decisions.service';
import {
  getEntryTotals,
  getTimeEntry,
  listTimeChanges,
  viewTimeEntry,
} from './entry-detail.service';
import {
  dismissMissedShift,
  getManagerToday,
  getReviewCounts,
  listAbsences,
  listOnSite,
  listReviewQueue,
} from './queue.service';
import { timesheetsEndpoints } from './timesheets.routes';
import { decideTravel, listTravelOffers } from './travel.service';

export const timeReviewEndpoints = [
  serve(routes.getManagerToday, getManagerToday),
  serve(routes.listOnSite, (caller, { query }) => listOnSite(caller, query)),
  serve(routes.listAbsences, (caller, { query }) =>
    listAbsences(caller, query),
  ),
  serve(routes.listReviewQueue, (caller, { query }) =>
    listReviewQueue(caller, query),
  ),
  serve(routes.getReviewCounts, (caller, { query }) =>
    getReviewCounts(caller, query),
  ),
  serve(routes.dismissMissedShift, (caller, { params, body }) =>
    dismissMissedShift(caller, params.id, body.reason),
  ),

  serve(routes.getEntryTotals, (caller, { query }) =>
    getEntryTotals(caller, query),
  ),
  serve(routes.getTimeEntry, (caller, { params }) =>
    viewTimeEntry(caller, params.id),
  ),
  serveCreate(
    routes.addTimeEntry,
    (caller, { id, body }) => addTimeEntry(caller, id, body),
    getTimeEntry,
  ),
  serve(routes.correctTimeEntry, (caller, { params, body }) =>
    correctTimeEntry(caller, params.id, body),
  ),
  serve(routes.approveTimeEntry, (caller, { params, body }) =>
    approveTimeEntry(caller, params.id, body),
  ),
  serve(routes.voidTimeEntry, (caller, { params, body }) =>
    voidTimeEntry(caller, params.id, body),
  ),
  serveUnwrapped(routes.approveTimeEntries, async (caller, { body }) => ({
    value: await approveTimeEntries(caller, body),
  })),
  serve(routes.listTimeChanges, (caller, { query }) =>
    listTimeChanges(caller, query),
  ),
  serve(routes.listTravelOffers, (caller, { query }) =>
    listTravelOffers(caller, query),
  ),
  serve(routes.decideTravel, (caller, { params, body }) =>
    decideTravel(caller, params.id, body),
  ),

  ...timesheetsEndpoints,
];
