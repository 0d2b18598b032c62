import { checklistsRoutes as routes } from '../../../core/contract/checklists.contract';
import { serve, serveCreate } from '../../services/endpoint';
import { getBoard, getVisit, listVisits } from './board.service';
import { getChecklist, listMyChecklists } from './checklist.service';
import { getSiteHistory } from './history.service';
import {
  createRun,
  createScan,
  getRun,
  getScan,
  undoRun,
} from './runs.service';
import {
  copyTemplate,
  createTemplate,
  editTemplate,
  getTemplate,
  listTemplates,
  removeTemplate,
} from './templates.service';

export const checklistsEndpoints = [
  serve(routes.listTemplates, (caller, { query }) =>
    listTemplates(caller, query),
  ),
  serve(routes.getTemplate, (caller, { params }) =>
    getTemplate(caller, params.id),
  ),
  serveCreate(
    routes.createTemplate,
    (caller, { id, body }) => createTemplate(caller, id, body),
    getTemplate,
  ),
  serveCreate(
    routes.copyTemplate,
    (caller, { id, params, body }) => copyTemplate(caller, id, params.id, body),
    getTemplate,
  ),
  serve(routes.editTemplate, (caller, { params, body }) =>
    editTemplate(caller, params.id, body),
  ),
  serve(routes.removeTemplate, (caller, { params }) =>
    removeTemplate(caller, params.id),
  ),

  serve(routes.getChecklist, (caller, { params }) =>
    getChecklist(caller, params.id),
  ),
  serve(routes.listMyChecklists, listMyChecklists),
  serveCreate(
    routes.createChecklistRun,
    (caller, { id, body }) => createRun(caller, id, body),
    getRun,
  ),
  serve(routes.undoChecklistRun, (caller, { params, body }) =>
    undoRun(caller, params.id, body),
  ),
  serveCreate(
    routes.createAreaScan,
    (caller, { id, body }) => createScan(caller, id, body),
    getScan,
  ),

  serve(routes.getVisitBoard, (caller, { query }) => getBoard(caller, query)),
  serve(routes.listVisits, (caller, { query }) => listVisits(caller, query)),
  serve(routes.getVisit, (caller, { params }) => getVisit(caller, params.id)),
  serve(routes.getSiteHistory, (caller, { params, query }) =>
    getSiteHistory(caller, params.id, query),
  ),
];
