import { areasRoutes as routes } from '../../../core/contract/areas.contract';
import { serve, serveCreate } from '../../services/endpoint';
import {
  createArea,
  editArea,
  getArea,
  listAreas,
  removeArea,
  replaceAreaCode,
} from './areas.service';
import { printAreaLabel, printSiteLabels } from './labels.service';

export const areasEndpoints = [
  serve(routes.listAreas, (caller, { query }) => listAreas(caller, query)),
  serve(routes.getArea, (caller, { params }) => getArea(caller, params.id)),
  serveCreate(
    routes.createArea,
    (caller, { id, body }) => createArea(caller, id, body),
    getArea,
  ),
  serve(routes.editArea, (caller, { params, body }) =>
    editArea(caller, params.id, body),
  ),
  serve(routes.removeArea, (caller, { params }) =>
    removeArea(caller, params.id),
  ),
  serve(routes.replaceAreaCode, (caller, { params }) =>
    replaceAreaCode(caller, params.id),
  ),
  serve(routes.printAreaLabel, (caller, { params, query }) =>
    printAreaLabel(caller, params.id, query.paper),
  ),
  serve(routes.printSiteLabels, (caller, { params, query }) =>
    printSiteLabels(caller, params.id, query.paper),
  ),
];
