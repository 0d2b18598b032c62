import { DAY_MS } from '../../../core/rules/durations';
import { commitEach, type CompanyScope } from '../../services/work';
import { lockSite } from '../areas';
import { withAttendance } from './attendance';
import {
  insertVisitShift,
  selectShifts,
  selectWorkedWithoutVisit,
} from './crews.queries';
import { planShifts, spanOf } from './plans';
import { endIfOver, openVisit } from './visit-life.service';
import { reviseVisit } from './visit-outcome';

/** How long a shift's time has to arrive, or to be approved, and still make a visit. */
const LOOKS_BACK_MS = 2 * DAY_MS;

async function recordShift(
  scope: CompanyScope,
  shiftId: string,
): Promise<void> {
  const [plan] = await planShifts(
    scope,
    await withAttendance(scope, await selectShifts(scope, [shiftId])),
  );
  if (!plan || plan.shift.visitId || plan.shift.arrivedAt === null) {
    return;
  }
  const { shift } = plan;
  const { arrivedAt } = plan.shift;
  // A template that the site has gained since then asked nothing of this shift.
  const visit =
    plan.visit?.templateId === null
      ? plan.visit
      : await openVisit(scope, { ...plan, template: undefined }, arrivedAt);
  await insertVisitShift(scope, {
    shiftId,
    visitId: visit.id,
    userId: shift.userId,
  });
  const { start, end } = spanOf(visit, shift);
  await endIfOver(
    scope,
    await reviseVisit(scope, visit.id, {
      startAt: start,
      endAt: end,
      startedAt: Math.min(visit.startedAt, arrivedAt),
      endedAt: null,
    }),
  );
}

/** A shift with no checklist becomes a visit once it is over, so that its punches pay nothing for it. */
export async function recordPlainVisits(company: CompanyScope): Promise<void> {
  const since = company.now - LOOKS_BACK_MS;
  const shifts = await selectWorkedWithoutVisit(company, since);
  await commitEach(company, shifts, async (scope, { id, siteId }) => {
    await lockSite(scope, siteId);
    await recordShift(scope, id);
  });
}
