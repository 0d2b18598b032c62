import { Refusal } from '../../../core/contract/refusal';
import type { Page, QueryOf } from '../../../core/contract/route';
import type {
  Punch,
  timeclockRoutes,
} from '../../../core/contract/timeclock.contract';
import { entryHolding } from '../../../core/rules/entries/punch-order';
import { mapPage } from '../../services/database/paging';
import { found, type Caller } from '../../services/work';
import { lockUser } from '../people';
import { selectSite } from '../sites';
import { admitPunch, decidePunch, type PunchRequest } from './decide-punch';
import { selectOthersPunches } from './phones.queries';
import { toPunch } from './punch-rows';
import { isOwnShift, selectOwnPunch, selectPunchPage } from './punches.queries';
import type { PunchRow } from './timeclock.tables';
import { instantSpan, readTimeline, revise, saveRevisions } from './timeline';
import { selectJoinableShifts } from './timeline.queries';

/** Flags the entries of others who punched with this punch's phone, and says whether there were any. */
async function flagOthersOnPhone(
  caller: Caller,
  { deviceId, at }: PunchRow,
): Promise<boolean> {
  if (deviceId === null) {
    return false;
  }
  const others = await selectOthersPunches(caller, deviceId, instantSpan(at));
  for (const other of others) {
    await lockUser(caller, other.userId);
    const timeline = await readTimeline(
      caller,
      other.userId,
      instantSpan(other.at),
    );
    const entry = entryHolding(other.id, timeline.entries);
    if (entry?.decision === null && !entry.sharedPhone) {
      await revise(caller, timeline, [{ ...entry, sharedPhone: true }]);
    }
  }
  return others.length > 0;
}

export async function recordPunch(
  caller: Caller,
  id: string,
  request: PunchRequest,
): Promise<Punch> {
  const row = admitPunch(
    caller,
    id,
    request,
    found(await selectSite(caller, request.siteId), 'siteId'),
  );
  // A queued punch is kept even if its shift was removed while it waited.
  if (
    request.shiftId &&
    !request.queued &&
    !(await isOwnShift(caller, request.shiftId))
  ) {
    throw new Refusal('not_found', { field: 'shiftId' });
  }
  await lockUser(caller, caller.userId);
  const moment = instantSpan(row.at);
  const decision = decidePunch(caller, row, {
    sharedPhone: await flagOthersOnPhone(caller, row),
    timeline: await readTimeline(caller, caller.userId, moment),
    shifts: await selectJoinableShifts(caller, [caller.userId], moment),
  });
  await saveRevisions(caller, [decision]);
  return decision.punch;
}

export async function getOwnPunch(caller: Caller, id: string): Promise<Punch> {
  return toPunch(found(await selectOwnPunch(caller, id)));
}

export async function listPunches(
  caller: Caller,
  filter: QueryOf<typeof timeclockRoutes.listPunches>,
): Promise<Page<Punch>> {
  return mapPage(await selectPunchPage(caller, filter), toPunch);
}
