import type {
  ChecklistItem,
  RunOutcome,
  Tick,
} from '../../contract/checklists.contract';
import type { TemplateItem } from '../../contract/templates.contract';
import { weekdayOf } from '../dates';

/** What is neither done nor skipped is open. */
export interface Progress {
  total: number;
  done: number;
  skipped: number;
}

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function isDueOn(
  { weekdays }: Pick<TemplateItem, 'weekdays'>,
  workday: string,
): boolean {
  return weekdays === null || weekdays.includes(weekdayOf(workday));
}

export function progressOf(
  items: readonly Pick<ChecklistItem, 'tick'>[],
): Progress {
  const ticked = items.filter(({ tick }) => tick !== null);
  const skipped = ticked.filter(({ tick }) => tick?.outcome === 'skipped');
  return {
    total: items.length,
    done: ticked.length - skipped.length,
    skipped: skipped.length,
  };
}

export function openCountOf({ total, done, skipped }: Progress): number {
  return total - done - skipped;
}

const RANK: Record<RunOutcome, number> = {
  done: 0,
  label_damaged: 1,
  skipped: 2,
};

/**
 * The one tick that counts among an item's, whatever order they arrived in: the
 * best outcome, then the earliest.
 */
export function standingTick<
  Candidate extends Pick<Tick, 'id' | 'outcome' | 'doneAt'>,
>(ticks: readonly Candidate[]): Candidate | null {
  const [best = null] = [...ticks].sort(
    (a, b) =>
      RANK[a.outcome] - RANK[b.outcome] ||
      Date.parse(a.doneAt) - Date.parse(b.doneAt) ||
      (a.id < b.id ? -1 : 1),
  );
  return best;
}

export function withTick<Item>(
  item: Item,
  tick: Tick | null,
): Item & Pick<ChecklistItem, 'tick' | 'doneAt'> {
  const isDone = tick !== null && tick.outcome !== 'skipped';
  return { ...item, tick, doneAt: isDone ? tick.doneAt : null };
}

export interface AreaGroup<Item> {
  areaId: string | null;
  items: Item[];
}

/** Areas come in the order of their first items. */
export function groupByArea<Item extends { areaId: string | null }>(
  items: readonly Item[],
): AreaGroup<Item>[] {
  const groups = new Map<string | null, AreaGroup<Item>>();
  for (const item of items) {
    const { areaId } = item;
    const group = groups.get(areaId) ?? { areaId, items: [] };
    group.items.push(item);
    groups.set(areaId, group);
  }
  return [...groups.values()];
}
