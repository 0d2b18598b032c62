import { timeclockRoutes as routes } from '../../../core/contract/timeclock.contract';
import { serve, serveCreate, serveUnwrapped } from '../../services/endpoint';
import { fileClaim, getOwnClaim, listClaims } from './claims.service';
import { getClockState } from './clock-state.service';
import { listTimeEntries } from './entries.service';
import { createPunch } from './punch-line';
import { listPunches } from './punches.service';

export const timeclockEndpoints = [
  serve(routes.getClockState, getClockState),
  serveUnwrapped(routes.createPunch, createPunch),
  serve(routes.listPunches, (caller, { query }) => listPunches(caller, query)),
  serveCreate(
    routes.createTimeClaim,
    (caller, { id, body }) => fileClaim(caller, { ...body, id }),
    getOwnClaim,
  ),
  serve(routes.listTimeClaims, (caller, { query }) =>
    listClaims(caller, query),
  ),
  serve(routes.listTimeEntries, (caller, { query }) =>
    listTimeEntries(caller, query),
  ),
];
