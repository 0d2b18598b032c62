import type { Route } from '../../../core/contract/route';
import { serviceLogsRoutes as routes } from '../../../core/contract/service-logs.contract';
import { HOUR_MS } from '../../../core/rules/durations';
import { say, startThread } from '../../client/chat';
import { probe, PROBE_TIME, type Probe } from '../probe';
import { addArea, addChecklist } from '../test-checklists';
import type { TestCompany } from '../test-company';
import { punchAt } from '../test-time';

const onLog = (route: Route, body?: object): Probe =>
  probe(route, async ({ admin, site }) => {
    const { id } = await admin.call(routes.createServiceLog, {
      body: { siteId: site.id, type: 'Floor care' },
    });
    return { params: { id }, body };
  });

const onType = (route: Route, body?: object): Probe =>
  probe(route, async ({ admin }) => {
    const { id } = await admin.call(routes.createServiceType, {
      body: { name: 'Pressure washing' },
    });
    return { params: { id }, body };
  });

async function complaintBody({
  admin,
  client,
  site,
}: TestCompany): Promise<{ messageId: string; siteId: string; text: string }> {
  const thread = await startThread(client, admin);
  const { id } = await say(client, thread, 'The lobby is dusty');
  return { messageId: id, siteId: site.id, text: 'Dust the lobby' };
}

export const serviceLogsProbes: Probe[] = [
  probe(routes.listServiceLogs, async ({ admin, site }) => {
    await admin.call(routes.createServiceLog, {
      body: { siteId: site.id, type: 'Floor care' },
    });
    return { query: { siteId: site.id } };
  }),
  probe(routes.getServiceSummary),
  probe(routes.createServiceLog, async company => {
    const { id, siteId } = await addArea(company, 'Lobby');
    return { body: { siteId, areaId: id, type: 'Floor care' } };
  }),
  onLog(routes.getServiceLog),
  onLog(routes.printServiceLog),
  onLog(routes.annotateServiceLog, { text: 'Second coat is due in May' }),
  probe(routes.releaseServiceLog, async (company, server) => {
    const { admin, staff, site } = company;
    await addChecklist(company);
    await company.addShift(PROBE_TIME, PROBE_TIME + HOUR_MS);
    await punchAt(server, staff, 'in', site, PROBE_TIME);
    await punchAt(server, staff, 'out', site, PROBE_TIME + HOUR_MS);
    const { items } = await admin.call(routes.listServiceLogs, { query: {} });
    return {
      params: { id: items[0]?.id ?? '' },
      body: { text: 'The building was closed.' },
    };
  }),
  probe(routes.listServiceTypes),
  probe(routes.createServiceType, () => ({ body: { name: 'Grout' } })),
  onType(routes.editServiceType, { name: 'Power washing' }),
  onType(routes.removeServiceType),
  probe(routes.getComplaintCase, async company => ({
    params: { id: (await complaintBody(company)).messageId },
  })),
  probe(routes.createComplaint, async company => ({
    body: await complaintBody(company),
  })),
  probe(routes.cancelComplaint, async company => {
    const { id } = await company.admin.call(routes.createComplaint, {
      body: await complaintBody(company),
    });
    return { params: { id } };
  }),
];
