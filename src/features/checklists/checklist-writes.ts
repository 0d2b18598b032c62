import type {
  Checklist,
  ChecklistArea,
  checklistsRoutes,
} from '../../../core/contract/checklists.contract';
import type { BodyOf } from '../../../core/contract/route';
import { wordingOf } from '../../../core/rules/checklists/wording';
import { scanCovers } from '../../../core/rules/checklists/scans';
import { toIso } from '../../../core/rules/durations';
import { currentLanguage } from '../../i18n';
import { newRecordId } from '../../services/api';
import {
  scanWrites,
  tickWrites,
  undoWrites,
  type TickDisplay,
} from '../../services/api/endpoints/checklists.api';
import { vibrate } from '../../services/haptics';
import { outbox } from '../../services/outbox';
import { drafts, type KeptPhoto } from '../../services/storage';
import { PUNCH_LANE } from '../timeclock';
import type { ShownItem } from './shown-items';

export type Proof = Pick<
  BodyOf<typeof checklistsRoutes.createChecklistRun>,
  | 'outcome'
  | 'scannedCode'
  | 'scannedAt'
  | 'labelPhotoUrl'
  | 'photoUrl'
  | 'reason'
>;

/** What lets an area's QR items be ticked for a while: its scan, or a photo of its damaged label. */
interface Cover {
  at: number;
  proof: Proof;
}

const COVERS = 'area-covers';

function liveCovers(): [string, Cover][] {
  return (drafts.get<[string, Cover][]>(COVERS) ?? []).filter(([, { at }]) =>
    scanCovers(at, Date.now()),
  );
}

export function coverOf(
  { shiftId }: Checklist,
  areaId: string | null,
): Proof | undefined {
  return new Map(liveCovers()).get(`${shiftId}/${areaId}`)?.proof;
}

export function keepCover(
  { shiftId }: Checklist,
  areaId: string | null,
  proof: Proof,
): void {
  const at = proof.scannedAt ? Date.parse(proof.scannedAt) : Date.now();
  drafts.set(COVERS, [
    ...liveCovers(),
    [`${shiftId}/${areaId}`, { at, proof }],
  ]);
}

function placeOf({ shiftId }: Checklist): {
  lane: string;
  afterLanes: string[];
} {
  return { lane: `ticks/${shiftId}`, afterLanes: [PUNCH_LANE] };
}

function displayOf({ shiftId }: Checklist, item: ShownItem): TickDisplay {
  return {
    shiftId,
    itemId: item.id,
    title: wordingOf(item, currentLanguage()),
  };
}

export async function queueTick(
  list: Checklist,
  item: ShownItem,
  proof: Proof,
  photos: KeptPhoto[] = [],
): Promise<void> {
  const { shiftId, versionId } = list;
  const body = {
    ...proof,
    id: newRecordId(),
    shiftId,
    versionId,
    itemId: item.id,
    doneAt: toIso(Date.now()),
  };
  await tickWrites.enqueue(
    { body },
    { ...placeOf(list), display: displayOf(list, item), photos },
  );
  vibrate('tap');
  if (item.refused) {
    await outbox.discard(item.refused.id);
  }
}

export async function queueUndo(
  list: Checklist,
  item: ShownItem,
  runId: string,
): Promise<void> {
  await undoWrites.enqueue(
    { params: { id: runId }, body: { undoneAt: toIso(Date.now()) } },
    { ...placeOf(list), display: displayOf(list, item) },
  );
}

export async function queueScan(
  list: Checklist,
  area: ChecklistArea,
  scan: { scannedCode: string; scannedAt: string },
): Promise<void> {
  await scanWrites.enqueue(
    { body: { ...scan, id: newRecordId(), shiftId: list.shiftId } },
    { ...placeOf(list), display: { title: area.name } },
  );
}
