import { serviceLogsRoutes as routes } from '../../../core/contract/service-logs.contract';
import { serve, serveCreate } from '../../services/endpoint';
import {
  cancelComplaint,
  createComplaint,
  getComplaint,
  getComplaintCase,
} from './complaints.service';
import { printLog } from './log-pdf.service';
import { getLog, listLogs, summariseLogs } from './log-view.service';
import {
  annotateLog,
  createLog,
  getAnnotation,
  releaseLog,
} from './logs.service';
import {
  createType,
  editType,
  getType,
  listTypes,
  removeType,
} from './types.service';

export const serviceLogsEndpoints = [
  serve(routes.listServiceLogs, (caller, { query }) => listLogs(caller, query)),
  serve(routes.getServiceLog, (caller, { params }) =>
    getLog(caller, params.id),
  ),
  serve(routes.printServiceLog, (caller, { params }) =>
    printLog(caller, params.id),
  ),
  serve(routes.getServiceSummary, summariseLogs),
  serveCreate(
    routes.createServiceLog,
    (caller, { id, body }) => createLog(caller, id, body),
    getLog,
  ),
  serveCreate(
    routes.annotateServiceLog,
    (caller, { id, params, body }) => annotateLog(caller, params.id, id, body),
    (caller, id, { params }) => getAnnotation(caller, params.id, id),
  ),
  serve(routes.releaseServiceLog, (caller, { params, body }) =>
    releaseLog(caller, params.id, body.text),
  ),
  serve(routes.listServiceTypes, listTypes),
  serveCreate(
    routes.createServiceType,
    (caller, { id, body }) => createType(caller, id, body),
    getType,
  ),
  serve(routes.editServiceType, (caller, { params, body }) =>
    editType(caller, params.id, body),
  ),
  serve(routes.removeServiceType, (caller, { params }) =>
    removeType(caller, params.id),
  ),
  serve(routes.getComplaintCase, (caller, { params }) =>
    getComplaintCase(caller, params.id),
  ),
  serveCreate(
    routes.createComplaint,
    (caller, { id, body }) => createComplaint(caller, id, body),
    getComplaint,
  ),
  serve(routes.cancelComplaint, (caller, { params }) =>
    cancelComplaint(caller, params.id),
  ),
];
