import { timesheetsRoutes as routes } from '../../../core/contract/timesheets.contract';
import { serve, serveCreate, serveUnwrapped } from '../../services/endpoint';
import {
  exportTimeEntriesCsv,
  exportTimesheetsCsv,
} from './csv-exports.service';
import { listOvertimeWarnings, listSiteHours } from './forecasts.service';
import {
  getPayPeriod,
  listPayPeriods,
  lockPayPeriod,
  reopenPayPeriod,
} from './pay-periods.service';
import { exportTimesheetsPdf } from './timesheet-pdf.service';
import { listTimesheets } from './timesheets.service';
import { getLockReadiness } from './lock-readiness.service';
import { getTimesheet, getTimesheetTotals } from './timesheet-detail.service';
import { decideTravelOffers } from './travel.service';

export const timesheetsEndpoints = [
  serve(routes.getTimesheet, (caller, { params, query }) =>
    getTimesheet(caller, params.id, query),
  ),
  serve(routes.getTimesheetTotals, (caller, { query }) =>
    getTimesheetTotals(caller, query),
  ),
  serve(routes.listTimesheets, (caller, { query }) =>
    listTimesheets(caller, query),
  ),
  serve(routes.listSiteHours, (caller, { query }) =>
    listSiteHours(caller, query),
  ),
  serve(routes.listOvertimeWarnings, (caller, { query }) =>
    listOvertimeWarnings(caller, query),
  ),
  serve(routes.exportTimesheetsCsv, (caller, { query }) =>
    exportTimesheetsCsv(caller, query),
  ),
  serve(routes.exportTimesheetsPdf, (caller, { query }) =>
    exportTimesheetsPdf(caller, query),
  ),
  serve(routes.exportTimeEntriesCsv, (caller, { query }) =>
    exportTimeEntriesCsv(caller, query),
  ),

  serveUnwrapped(routes.decideTravelOffers, async (caller, { body }) => ({
    value: await decideTravelOffers(caller, body),
  })),
  serve(routes.getLockReadiness, (caller, { query }) =>
    getLockReadiness(caller, query),
  ),
  serve(routes.listPayPeriods, (caller, { query }) =>
    listPayPeriods(caller, query),
  ),
  serveCreate(
    routes.lockPayPeriod,
    (caller, { id, body }) => lockPayPeriod(caller, id, body),
    getPayPeriod,
  ),
  serve(routes.reopenPayPeriod, (caller, { params, body }) =>
    reopenPayPeriod(caller, params.id, body.reason),
  ),
];
