import { areasRoutes } from '../../../core/contract/areas.contract';
import {
  checklistsRoutes as routes,
  type ChecklistItem,
} from '../../../core/contract/checklists.contract';
import type { Shift } from '../../../core/contract/schedule.contract';
import { groupByArea } from '../../../core/rules/checklists/progress';
import {
  DAY_MS,
  MINUTE_MS,
  SECOND_MS,
  toIso,
} from '../../../core/rules/durations';
import { demoPhoto } from '../demo-photos';
import type { DemoScript, DemoStage } from '../demo-stage';

/** Every so many shifts, something for a manager to look into. */
const EVERY = {
  lockedRoom: 9,
  forgottenItem: 13,
  damagedLabel: 17,
  hurriedScans: 11,
};

/** The demo's client finds the last nights complete, and its manager always has a record to release. */
function befalls(
  { sites, shifts, now }: DemoStage,
  shift: Shift,
  count: number,
  mishap: keyof typeof EVERY,
): boolean {
  if (
    shift.siteId === sites.tower.id &&
    Date.parse(shift.end) > now - 4 * DAY_MS
  ) {
    return false;
  }
  const lastAtClinic = shifts.findLast(
    ({ siteId, end }) => siteId === sites.clinic.id && Date.parse(end) < now,
  );
  return (
    count % EVERY[mishap] === 0 ||
    (mishap === 'lockedRoom' && shift === lastAtClinic)
  );
}

interface Props {
  codes: Map<string | null, string | undefined>;
}

function workShift(
  stage: DemoStage,
  shift: Shift,
  count: number,
  { codes }: Props,
): void {
  const person = Object.values(stage.cleaners).find(
    ({ id }) => id === shift.userId,
  );
  const start = Date.parse(shift.start) + 26 * MINUTE_MS;
  const has = (mishap: keyof typeof EVERY): boolean =>
    befalls(stage, shift, count, mishap);
  const isLuis = person === stage.cleaners.luis;
  if (!person) {
    return;
  }

  // A refusal is expected of those whose story is that they never clocked in.
  const tick = async (
    item: ChecklistItem,
    scannedAt: number,
    isLastRoom: boolean,
  ): Promise<unknown> => {
    const photo = async (): Promise<string> =>
      (
        await person.uploadPhoto(
          await demoPhoto(item.oneOff ? 'doors' : 'sinks'),
        )
      ).url;
    const proof =
      isLastRoom && has('lockedRoom')
        ? { outcome: 'skipped', reason: 'The room was locked.' }
        : item.qrRequired && isLastRoom && has('damagedLabel')
          ? { outcome: 'label_damaged', labelPhotoUrl: await photo() }
          : {
              scannedCode: codes.get(item.areaId),
              scannedAt: toIso(scannedAt),
            };
    const photoUrl = item.photoRequired ? await photo() : undefined;
    return person.attempt(routes.createChecklistRun, {
      body: { shiftId: shift.id, itemId: item.id, photoUrl, ...proof },
    });
  };

  stage.at(start, async () => {
    const { body: list } = await person.attempt(routes.getChecklist, {
      params: { id: shift.id },
    });
    // At the tower, Luis takes the offices and the kitchen, and María the rooms with labels.
    const isTheirs = (item: ChecklistItem): boolean =>
      shift.siteId !== stage.sites.tower.id ||
      (item.qrRequired || item.oneOff) !== isLuis;
    const rooms = list.visitId ? groupByArea(list.items.filter(isTheirs)) : [];
    rooms.forEach(({ items }, room) => {
      const enteredAt =
        start + room * (has('hurriedScans') ? 20 * SECOND_MS : 28 * MINUTE_MS);
      const isLastRoom = room === rooms.length - 1;
      items
        .slice(0, isLastRoom && has('forgottenItem') ? -1 : undefined)
        .forEach((item, at) => {
          stage.at(enteredAt + (at + 1) * 5 * MINUTE_MS, () =>
            tick(item, enteredAt, isLastRoom),
          );
        });
    });
  });
}

export const checklistsDemo: DemoScript = async stage => {
  const { items: areas } = await stage.admin.call(areasRoutes.listAreas, {
    query: {},
  });
  const props = {
    codes: new Map(areas.map(({ id, qrCode }) => [id, qrCode])),
  };
  // The schedule's script runs after this one, so its shifts are read when the history begins.
  stage.at(stage.localTime(-15, '00:00'), async () =>
    stage.shifts.forEach((shift, at) => workShift(stage, shift, at + 1, props)),
  );
};
