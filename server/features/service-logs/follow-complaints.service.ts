import { HOUR_MS } from '../../../core/rules/durations';
import { markChanged } from '../../services/events/audience';
import { commitEach, type CompanyScope } from '../../services/work';
import { lockSite } from '../areas';
import { alertCarriedOver, cancelOneOff, nextShiftStart } from '../checklists';
import type { SiteFacts } from '../sites';
import {
  selectUndoneComplaints,
  selectWaitingComplaints,
} from './complaints.queries';
import { report } from './complaints.service';

/** A crew with no signal looks like one that never came, until its phones are heard from. */
const GIVEN_UP_AFTER_MS = 12 * HOUR_MS;

async function followScheduleAt(
  scope: CompanyScope,
  siteId: string,
): Promise<void> {
  await lockSite(scope, siteId);
  const at = await nextShiftStart(scope, siteId);
  for (const complaint of await selectWaitingComplaints(scope, siteId)) {
    const { id, status, at: promised } = complaint;
    if (promised === null || promised > scope.now) {
      await report(scope, id, { status, at });
    } else if (at !== promised && scope.now - promised >= GIVEN_UP_AFTER_MS) {
      await report(scope, id, { status: 'carried_over', at });
      await alertCarriedOver(scope, { id: null, siteId }, complaint);
    }
  }
}

/** Keeps the time that a client was promised true when its shift is added, moved, removed or missed. */
export async function followSchedule(company: CompanyScope): Promise<void> {
  const waiting = await selectWaitingComplaints(company);
  const siteIds = new Set(waiting.map(({ siteId }) => siteId));
  await commitEach(company, siteIds, followScheduleAt);
}

/** No photo of a site may reach a customer who no longer has it. */
export async function followSite(
  scope: CompanyScope,
  { before, after }: { before: SiteFacts; after: SiteFacts },
): Promise<void> {
  if (after.archived || after.customerId !== before.customerId) {
    await lockSite(scope, after.id);
    for (const { id } of await selectUndoneComplaints(scope, after.id)) {
      await cancelOneOff(scope, id);
      await report(scope, id, { status: 'cancelled' });
    }
    const { customerId } = before;
    markChanged(scope, { customerId }, 'sites', 'service-logs');
  }
}
