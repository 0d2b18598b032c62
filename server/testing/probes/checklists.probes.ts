import { checklistsRoutes as routes } from '../../../core/contract/checklists.contract';
import type { Route } from '../../../core/contract/route';
import { HOUR_MS } from '../../../core/rules/durations';
import { probe, PROBE_TIME, type Probe, type ProbeCall } from '../probe';
import { addChecklist, type TestChecklist } from '../test-checklists';
import type { TestCompany } from '../test-company';
import { punchAt } from '../test-time';

interface Night extends TestChecklist, TestCompany {
  shiftId: string;
}

/** With the cleaner clocked in on a shift that has a checklist. */
function duringVisit(
  route: Route,
  prepare: (night: Night) => Promise<ProbeCall> | ProbeCall = () => ({}),
): Probe {
  return probe(route, async (company, server) => {
    const checklist = await addChecklist(company);
    const shift = await company.addShift(PROBE_TIME, PROBE_TIME + 4 * HOUR_MS);
    await punchAt(server, company.staff, 'in', company.site, PROBE_TIME);
    return prepare({ ...company, ...checklist, shiftId: shift.id });
  });
}

export const checklistsProbes: Probe[] = [
  duringVisit(routes.listTemplates, ({ site }) => ({
    query: { siteId: site.id },
  })),
  duringVisit(routes.getTemplate, ({ template }) => ({
    params: { id: template.id },
  })),
  duringVisit(routes.createTemplate, ({ site }) => ({
    body: { siteId: site.id, name: 'Weekly', items: [{ text: 'Dust' }] },
  })),
  duringVisit(routes.editTemplate, ({ template }) => ({
    params: { id: template.id },
    body: { name: 'Weekly' },
  })),
  duringVisit(routes.copyTemplate, ({ template, site }) => ({
    params: { id: template.id },
    body: { siteId: site.id },
  })),
  duringVisit(routes.removeTemplate, ({ template }) => ({
    params: { id: template.id },
  })),
  duringVisit(routes.getChecklist, ({ shiftId }) => ({
    params: { id: shiftId },
  })),
  duringVisit(routes.listMyChecklists, ({ staff }) => ({ as: staff })),
  duringVisit(routes.createChecklistRun, ({ staff, shiftId }) => ({
    as: staff,
    body: { shiftId, itemId: 'lock' },
  })),
  duringVisit(routes.undoChecklistRun, async ({ staff, shiftId }) => {
    const { id } = await staff.call(routes.createChecklistRun, {
      body: { shiftId, itemId: 'lock' },
    });
    return { as: staff, params: { id }, body: {} };
  }),
  duringVisit(routes.createAreaScan, ({ staff, shiftId, lobby }) => ({
    as: staff,
    body: { shiftId, scannedCode: lobby.qrCode },
  })),
  duringVisit(routes.getVisitBoard),
  duringVisit(routes.listVisits, ({ site }) => ({
    query: { siteId: site.id },
  })),
  duringVisit(routes.getVisit, async ({ admin, shiftId }) => {
    const { visitId } = await admin.call(routes.getChecklist, {
      params: { id: shiftId },
    });
    return { params: { id: visitId ?? '' } };
  }),
  duringVisit(routes.getSiteHistory, ({ site }) => ({
    params: { id: site.id },
  })),
];
