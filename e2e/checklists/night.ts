import { checklistsRoutes } from '../../core/contract/checklists.contract';
import type { Visit } from '../../core/contract/visits.contract';
import { HOUR_MS } from '../../core/rules/durations';
import config from '../../playwright.config';
import type { TestCompany } from '../../server/testing/test-company';
import { metresFromSite } from '../support';
import { cameraArguments } from '../support/camera';

export const withCamera = {
  launchOptions: { ...config.use?.launchOptions, args: cameraArguments },
};

export const onSite = { position: metresFromSite(40), permissions: ['camera'] };

export async function addShiftNow(company: TestCompany): Promise<string> {
  return (await company.addShift(Date.now(), Date.now() + 4 * HOUR_MS)).id;
}

export async function visitOf(
  { admin }: TestCompany,
  shiftId: string,
): Promise<Visit | undefined> {
  const { visitId } = await admin.call(checklistsRoutes.getChecklist, {
    params: { id: shiftId },
  });
  return visitId
    ? admin.call(checklistsRoutes.getVisit, { params: { id: visitId } })
    : undefined;
}
