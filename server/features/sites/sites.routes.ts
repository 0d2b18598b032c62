import { sitesRoutes as routes } from '../../../core/contract/sites.contract';
import { serve, serveCreate } from '../../services/endpoint';
import {
  createSite,
  editSite,
  getSite,
  getWholeSite,
  listSites,
} from './sites.service';

export const sitesEndpoints = [
  serve(routes.listSites, (caller, { query }) => listSites(caller, query)),
  serve(routes.getSite, (caller, { params }) => getSite(caller, params.id)),
  serveCreate(
    routes.createSite,
    (caller, { id, body }) => createSite(caller, id, body),
    getWholeSite,
  ),
  serve(routes.editSite, (caller, { params, body }) =>
    editSite(caller, params.id, body),
  ),
];
