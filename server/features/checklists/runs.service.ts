import { randomUUID } from 'node:crypto';
import type {
  AreaScan,
  ChecklistRun,
  checklistsRoutes as routes,
  Tick,
} from '../../../core/contract/checklists.contract';
import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf } from '../../../core/contract/route';
import {
  openCountOf,
  standingTick,
} from '../../../core/rules/checklists/progress';
import { scanCovers } from '../../../core/rules/checklists/scans';
import { toIso } from '../../../core/rules/durations';
import { found, type Caller } from '../../services/work';
import { areaScanned } from '../areas';
import { attachPhotos } from '../photos';
import { latest } from './attendance';
import { alertLabelDamaged, alertSkipped } from './checklists.alerts';
import type { RunRow, ScanRow, VisitRow } from './checklists.tables';
import { enterVisit, timeOf, type Attempt } from './on-the-clock';
import { settleOneOff } from './one-offs.service';
import {
  insertRun,
  markRunsUndone,
  selectRun,
  selectRunsOfItem,
  selectScan,
  toTick,
  upsertScan,
} from './runs.queries';
import { tickedTask, type RunBody } from './ticked-task';
import { endIfOver } from './visit-life.service';
import { reviseVisit } from './visit-outcome';
import {
  selectVisitItem,
  updateVisitItem,
  type VisitTask,
} from './visits.queries';

interface Scan extends Attempt {
  scannedCode: string;
  scannedAt: string | undefined;
}

async function recordScan(
  caller: Caller,
  visit: VisitRow,
  scan: Scan,
  { id, areaId }: { id: string; areaId?: string | null },
): Promise<ScanRow> {
  const { companyId, userId } = caller;
  const scannedAt = timeOf(caller, scan.scannedAt, scan);
  const area = await areaScanned(caller, scan.scannedCode, scannedAt);
  if (area?.siteId !== visit.siteId || (areaId && area.id !== areaId)) {
    throw new Refusal('wrong_area_code');
  }
  const deviceTime = scan.scannedAt ? Date.parse(scan.scannedAt) : scannedAt;
  return upsertScan(caller, {
    id,
    companyId,
    userId,
    visitId: visit.id,
    siteId: visit.siteId,
    areaId: area.id,
    scannedAt,
    deviceTime,
  });
}

/** Checks that a tick brings what its item asks for, and gives the time of its scan. */
async function checkProof(
  caller: Caller,
  visit: VisitRow,
  task: VisitTask,
  tick: RunBody,
): Promise<number | null> {
  const { outcome, scannedCode, scannedAt = tick.doneAt } = tick;
  if (outcome === 'skipped') {
    if (!tick.reason) {
      throw new Refusal('skip_reason_required', { field: 'reason' });
    }
    return null;
  }
  let scan: ScanRow | undefined;
  if (outcome === 'label_damaged') {
    if (!task.qrRequired || !tick.labelPhotoUrl) {
      throw new Refusal(
        task.qrRequired ? 'label_photo_required' : 'item_has_no_label',
      );
    }
  } else if (task.qrRequired) {
    if (!scannedCode) {
      throw new Refusal('scan_required');
    }
    scan = await recordScan(
      caller,
      visit,
      { ...tick, scannedCode, scannedAt },
      { id: randomUUID(), areaId: task.areaId },
    );
    if (
      !scanCovers(
        scan.deviceTime,
        tick.doneAt ? Date.parse(tick.doneAt) : caller.now,
      )
    ) {
      throw new Refusal('scan_too_old');
    }
  }
  if (task.photoRequired && !tick.photoUrl) {
    throw new Refusal('item_photo_required');
  }
  return scan?.scannedAt ?? null;
}

async function standingOf(caller: Caller, run: RunRow): Promise<Tick | null> {
  return standingTick((await selectRunsOfItem(caller, run)).map(toTick));
}

/** Decides again which tick stands for the item, after one was made or undone at that instant. */
async function settleItem(
  caller: Caller,
  visit: VisitRow,
  run: RunRow,
  at: number,
): Promise<VisitRow> {
  const item = await selectVisitItem(caller, visit.id, run.itemId);
  const tick = await standingOf(caller, run);
  if (item && item.runId !== (tick?.id ?? null)) {
    await updateVisitItem(caller, visit.id, run.itemId, {
      runId: tick?.id ?? null,
      outcome: tick?.outcome ?? null,
      doneAt:
        tick && tick.outcome !== 'skipped' ? Date.parse(tick.doneAt) : null,
    });
    if (item.oneOff) {
      await settleOneOff(caller, visit, run.itemId, tick);
    }
  }
  return noteActivity(caller, visit, at);
}

function noteActivity(
  caller: Caller,
  visit: VisitRow,
  at: number,
): Promise<VisitRow> {
  return reviseVisit(caller, visit.id, {
    lastActivityAt: latest([visit.lastActivityAt, at]),
    endedAt: visit.endedAt && Math.max(visit.endedAt, at),
    authorId: caller.userId,
  });
}

export async function getRun(
  caller: Caller,
  id: string,
): Promise<ChecklistRun> {
  const run = found(await selectRun(caller, id));
  const { shiftId, scannedCode } = run;
  return {
    ...toTick(run),
    shiftId,
    scannedCode,
    undoneAt: toIso(run.undoneAt),
    standing: await standingOf(caller, run),
  };
}

export async function createRun(
  caller: Caller,
  id: string,
  tick: RunBody,
): Promise<ChecklistRun> {
  const {
    shiftId,
    itemId,
    outcome = 'done',
    reason = null,
    photoUrl = null,
  } = tick;
  const doneAt = timeOf(caller, tick.doneAt, tick);
  const visit = await enterVisit(caller, shiftId, doneAt, tick);
  const task = await tickedTask(caller, visit, tick);
  const scannedAt = await checkProof(caller, visit, task, tick);
  const run: RunRow = {
    id,
    companyId: caller.companyId,
    visitId: visit.id,
    siteId: visit.siteId,
    shiftId,
    itemId,
    userId: caller.userId,
    outcome,
    doneAt,
    receivedAt: caller.now,
    undoneAt: null,
    scannedAt,
    scannedCode: (scannedAt !== null && tick.scannedCode) || null,
    reason,
    photoUrl,
    labelPhotoUrl: (outcome === 'label_damaged' && tick.labelPhotoUrl) || null,
  };
  await attachPhotos(
    caller,
    [run.photoUrl, run.labelPhotoUrl].filter(url => url !== null),
    { kind: 'visit', holderId: visit.id },
  );
  await insertRun(caller, run);
  const revised = await settleItem(caller, visit, run, doneAt);
  if (outcome === 'skipped' && reason) {
    await alertSkipped(caller, visit, task, reason);
  }
  if (revised.damagedLabels > visit.damagedLabels) {
    await alertLabelDamaged(caller, visit, task);
  }
  // The last tick may arrive after the clock-out.
  if (openCountOf(revised) === 0) {
    await endIfOver(caller, revised);
  }
  return getRun(caller, id);
}

export async function undoRun(
  caller: Caller,
  id: string,
  undo: BodyOf<typeof routes.undoChecklistRun>,
): Promise<ChecklistRun> {
  const stored = await selectRun(caller, id);
  const run = found(stored?.userId === caller.userId ? stored : undefined);
  if (run.undoneAt === null) {
    const undoneAt = timeOf(caller, undo.undoneAt, undo);
    const visit = await enterVisit(caller, run.shiftId, undoneAt, undo);
    await markRunsUndone(caller, run, undoneAt);
    await settleItem(caller, visit, run, undoneAt);
  }
  return getRun(caller, id);
}

export async function getScan(caller: Caller, id: string): Promise<AreaScan> {
  const { areaId, scannedAt } = found(await selectScan(caller, id));
  return { id, areaId, scannedAt: toIso(scannedAt) };
}

export async function createScan(
  caller: Caller,
  id: string,
  scan: BodyOf<typeof routes.createAreaScan>,
): Promise<AreaScan> {
  const at = timeOf(caller, scan.scannedAt, scan);
  const visit = await enterVisit(caller, scan.shiftId, at, scan);
  const row = await recordScan(
    caller,
    visit,
    { ...scan, scannedAt: scan.scannedAt },
    { id },
  );
  await noteActivity(caller, visit, at);
  return getScan(caller, row.id);
}
