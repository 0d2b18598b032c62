import type { Tick } from '../../../core/contract/checklists.contract';
import { toBit } from '../../services/database/tables';
import { employees, markChanged } from '../../services/events/audience';
import { announce } from '../../services/happenings';
import { found, type Caller, type CompanyScope } from '../../services/work';
import { lockSite, requireAreaAt } from '../areas';
import { worksAt } from '../people';
import { sharePhotos } from '../photos';
import { requireOpenSite } from '../sites';
import { alertCarriedOver } from './checklists.alerts';
import type { OneOffRow, VisitRow } from './checklists.tables';
import { selectNextShift } from './crews.queries';
import {
  insertOneOff,
  selectOneOff,
  selectOneOffsAt,
  updateOneOff,
} from './one-offs.queries';
import { selectRunsOfItem } from './runs.queries';
import { reviseVisit } from './visit-outcome';
import {
  appendVisitItems,
  deleteUnfinishedVisitItem,
  type VisitTask,
} from './visits.queries';

export const ONE_OFF_HOLDER = 'one-off';

export interface NewOneOff {
  id: string;
  siteId: string;
  areaId: string | null;
  text: string;
  textEs?: string | null;
  instructions?: string | null;
  requestPhotoUrl?: string | null;
  photoRequired: boolean;
}

export function taskOfOneOff({
  id,
  text,
  textEs,
  instructions,
  requestPhotoUrl,
  areaId,
  photoRequired,
}: OneOffRow): VisitTask {
  return {
    id,
    text,
    textEs,
    instructions,
    requestPhotoUrl,
    areaId,
    qrRequired: false,
    photoRequired: photoRequired === 1,
    oneOff: true,
  };
}

export async function maySeeOneOff(
  caller: Caller,
  id: string,
): Promise<boolean> {
  const item = await selectOneOff(caller, id);
  return (
    item !== undefined &&
    (caller.role === 'manager' ||
      (caller.role === 'staff' &&
        (await worksAt(caller, caller.userId, item.siteId))))
  );
}

function markOneOffsChanged(scope: CompanyScope): void {
  markChanged(scope, employees, 'visits', 'shifts');
}

/** The start of the shift that would take a waiting one-off item. Null if none is scheduled. */
export async function nextShiftStart(
  scope: CompanyScope,
  siteId: string,
): Promise<number | null> {
  return (await selectNextShift(scope, siteId))?.startAt ?? null;
}

/** Puts an item on the checklist of whoever next clocks in to a shift at the site. */
export async function addOneOff(
  scope: CompanyScope,
  item: NewOneOff,
): Promise<{ nextShiftAt: number | null }> {
  const {
    id,
    siteId,
    areaId,
    textEs = null,
    instructions = null,
    requestPhotoUrl = null,
  } = item;
  await requireOpenSite(scope, siteId);
  await lockSite(scope, siteId);
  if (areaId) {
    await requireAreaAt(scope, siteId, areaId);
  }
  await insertOneOff(scope, {
    ...item,
    textEs,
    instructions,
    requestPhotoUrl,
    photoRequired: toBit(item.photoRequired),
    companyId: scope.companyId,
    createdAt: scope.now,
    state: 'waiting',
    visitId: null,
  });
  if (requestPhotoUrl) {
    const holder = { kind: ONE_OFF_HOLDER, holderId: id };
    await sharePhotos(scope, [requestPhotoUrl], holder);
  }
  markOneOffsChanged(scope);
  return { nextShiftAt: await nextShiftStart(scope, siteId) };
}

async function withdraw(
  scope: CompanyScope,
  { id, state, visitId }: OneOffRow,
): Promise<void> {
  if (state === 'assigned' && visitId) {
    await deleteUnfinishedVisitItem(scope, visitId, id);
    await reviseVisit(scope, visitId);
  }
  markOneOffsChanged(scope);
}

/** One that is already done stays done. */
export async function cancelOneOff(
  scope: CompanyScope,
  id: string,
): Promise<void> {
  await lockSite(scope, found(await selectOneOff(scope, id)).siteId);
  const item = found(await selectOneOff(scope, id));
  if (item.state !== 'done') {
    await updateOneOff(scope, id, { state: 'cancelled', visitId: null });
    await withdraw(scope, item);
  }
}

export async function assignOneOffs(
  scope: CompanyScope,
  visit: VisitRow,
  items: readonly OneOffRow[],
): Promise<void> {
  await appendVisitItems(scope, visit, items.map(taskOfOneOff));
  for (const { id } of items) {
    await updateOneOff(scope, id, { state: 'assigned', visitId: visit.id });
  }
}

/** Follows the tick that now stands for a one-off item in a visit. */
export async function settleOneOff(
  scope: CompanyScope,
  visit: VisitRow,
  itemId: string,
  tick: Tick | null,
): Promise<void> {
  const item = found(await selectOneOff(scope, itemId));
  const isHere = item.visitId === visit.id;
  if (item.state === 'cancelled') {
    // A phone had not heard. Work that was done stays in the visit, but the site may no longer be that client's.
    await deleteUnfinishedVisitItem(scope, visit.id, itemId);
  } else if (tick && tick.outcome !== 'skipped') {
    if (item.state === 'done' && !isHere) {
      return;
    }
    await updateOneOff(scope, itemId, { state: 'done', visitId: visit.id });
    if (!isHere) {
      // It was done offline, and has meanwhile been carried over.
      await withdraw(scope, item);
    }
    const { userId, photoUrl } = tick;
    await announce(scope, 'oneOffDone', {
      itemId,
      visitId: visit.id,
      userId,
      photoUrl,
      doneAt: Date.parse(tick.doneAt),
    });
  } else if (item.state === 'done' && isHere) {
    await updateOneOff(
      scope,
      itemId,
      visit.endedAt === null
        ? { state: 'assigned', visitId: visit.id }
        : { state: 'waiting', visitId: null },
    );
    await announce(scope, 'oneOffUndone', { itemId });
  }
}

export async function carryOverOneOffs(
  scope: CompanyScope,
  visit: VisitRow,
): Promise<void> {
  const assigned = await selectOneOffsAt(scope, [visit.siteId], 'assigned');
  for (const item of assigned.filter(({ visitId }) => visitId === visit.id)) {
    const place = { itemId: item.id, visitId: visit.id };
    const [skip] = await selectRunsOfItem(scope, place);
    await updateOneOff(scope, item.id, { state: 'waiting', visitId: null });
    await announce(scope, 'oneOffCarriedOver', {
      ...place,
      reason: skip?.reason ?? null,
      nextShiftAt: await nextShiftStart(scope, visit.siteId),
    });
    await alertCarriedOver(scope, visit, item);
    markOneOffsChanged(scope);
  }
}
