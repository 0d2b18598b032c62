import { scheduleRoutes as routes } from '../../../core/contract/schedule.contract';
import { serve, serveCreate } from '../../services/endpoint';
import { createShift, getShift, listShifts } from './shifts.service';

export const scheduleEndpoints = [
  serve(routes.listShifts, (caller, { query }) => listShifts(caller, query)),
  serve(routes.getShift, (caller, { params }) => getShift(caller, params.id)),
  serveCreate(
    routes.createShift,
    (caller, { id, body }) => createShift(caller, id, body),
    getShift,
  ),
];
