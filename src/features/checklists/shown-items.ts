import type {
  Checklist,
  ChecklistItem,
  Tick,
} from '../../../core/contract/checklists.contract';
import type { Me } from '../../../core/contract/people.contract';
import {
  standingTick,
  withTick,
} from '../../../core/rules/checklists/progress';
import { toIso } from '../../../core/rules/durations';
import type {
  tickWrites,
  undoWrites,
} from '../../services/api/endpoints/checklists.api';
import type { OutboxItem } from '../../services/outbox';

type QueuedTick = ReturnType<typeof tickWrites.getItems>[number];
type QueuedUndo = ReturnType<typeof undoWrites.getItems>[number];

export interface ShownItem extends ChecklistItem {
  /** A change to it is still on this device. */
  waiting?: boolean;
  /** The last change to it, if the server turned that down. */
  refused?: OutboxItem;
}

function toTick({ id, body, createdAt }: QueuedTick, me: Me): Tick {
  const {
    itemId,
    outcome = 'done',
    doneAt = toIso(createdAt),
    scannedAt = null,
    reason = null,
    photoUrl = null,
    labelPhotoUrl = null,
  } = body;
  return {
    id,
    itemId,
    userId: me.id,
    userName: me.name,
    outcome,
    doneAt,
    scannedAt,
    reason,
    photoUrl,
    labelPhotoUrl,
  };
}

/** The server's items with the outbox played over them. An untouched item keeps its identity, so its row is not drawn again. */
export function showItems(
  { shiftId, items }: Checklist,
  ticks: readonly QueuedTick[],
  undos: readonly QueuedUndo[],
  me: Me,
): ShownItem[] {
  const shown = new Map<string, ShownItem>(items.map(item => [item.id, item]));
  const changes = [...ticks, ...undos]
    .filter(({ display }) => display.shiftId === shiftId)
    .sort((a, b) => a.order - b.order);
  for (const change of changes) {
    const item = shown.get(change.display.itemId);
    if (item && change.refusal) {
      shown.set(item.id, { ...item, refused: change });
    } else if (item) {
      const others =
        item.tick && (change.kind === 'tick' || item.tick.userId !== me.id)
          ? [item.tick]
          : [];
      const own =
        change.kind === 'tick' ? [toTick(change as QueuedTick, me)] : [];
      shown.set(item.id, {
        ...withTick(item, standingTick([...others, ...own])),
        waiting: true,
        refused: undefined,
      });
    }
  }
  return [...shown.values()];
}
