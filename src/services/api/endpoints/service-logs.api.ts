import { serviceLogsRoutes as routes } from '../../../../core/contract/service-logs.contract';
import { defineQueuedWrite } from '../../outbox';
import { pagedRead, read, write } from '../builders';

const offline = { keepOffline: true };

export const serviceLogsApi = {
  list: pagedRead('service-logs', routes.listServiceLogs, offline),
  one: read('service-logs', routes.getServiceLog),
  summary: read('service-logs', routes.getServiceSummary, offline),
  annotate: write(routes.annotateServiceLog, ['service-logs']),
  release: write(routes.releaseServiceLog, ['service-logs']),
  types: read('service-types', routes.listServiceTypes, offline),
  createType: write(routes.createServiceType, ['service-types']),
  editType: write(routes.editServiceType, ['service-types']),
  removeType: write(routes.removeServiceType, ['service-types']),
  complaintCase: read('service-logs', routes.getComplaintCase),
  createComplaint: write(routes.createComplaint, ['service-logs']),
  cancelComplaint: write(routes.cancelComplaint, ['service-logs']),
};

export const logWrites = defineQueuedWrite<
  typeof routes.createServiceLog,
  { title: string }
>({
  kind: 'service-log',
  route: routes.createServiceLog,
  topics: ['service-logs'],
  stampsAttempts: true,
});
