import { scheduleRoutes as routes } from '../../../core/contract/schedule.contract';
import { serve, serveCreate } from '../../services/endpoint';
import { coverShift, listFreeCleaners } from './cover.service';
import { reportPhoneReminders } from './shift-alerts.service';
import { getShift, listMyShifts, listShifts } from './shift-reads.service';
import { createShift, deleteShift, editShift } from './shifts.service';
import { countFutureShifts, handOverShifts } from './upkeep.service';
import { getWeekGrid } from './week-grid.service';

export const scheduleEndpoints = [
  serve(routes.listShifts, (caller, { query }) => listShifts(caller, query)),
  serve(routes.listMyShifts, (caller, { query }) =>
    listMyShifts(caller, query),
  ),
  serve(routes.getWeekGrid, (caller, { query }) => getWeekGrid(caller, query)),
  serve(routes.getShift, (caller, { params }) => getShift(caller, params.id)),
  serveCreate(
    routes.createShift,
    (caller, { id, body }) => createShift(caller, id, body),
    getShift,
  ),
  serve(routes.editShift, (caller, { params, body }) =>
    editShift(caller, params.id, body),
  ),
  serve(routes.deleteShift, (caller, { params, query }) =>
    deleteShift(caller, params.id, query.scope),
  ),
  serve(routes.listFreeCleaners, (caller, { params, query }) =>
    listFreeCleaners(caller, params.id, query),
  ),
  serveCreate(
    routes.coverShift,
    (caller, { id, params, body }) => coverShift(caller, params.id, id, body),
    getShift,
  ),
  serve(routes.countFutureShifts, (caller, { params }) =>
    countFutureShifts(caller, params.id),
  ),
  serve(routes.handOverShifts, (caller, { params, body }) =>
    handOverShifts(caller, params.id, body.toUserId),
  ),
  serve(routes.reportPhoneReminders, (caller, { body }) =>
    reportPhoneReminders(caller, body),
  ),
];
