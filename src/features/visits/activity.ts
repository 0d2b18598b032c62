import type { ChecklistItem } from '../../../core/contract/checklists.contract';
import type { Visit, VisitScan } from '../../../core/contract/visits.contract';

export type LoggedTick = Visit['ticks'][number];

export type Happening = { at: string; who: string } & (
  | { kind: 'arrived' | 'left' }
  | { kind: 'scan'; scan: VisitScan }
  | { kind: 'tick' | 'undo'; tick: LoggedTick; item: ChecklistItem }
);

/** All that happened in a visit, in order. At one instant a scan comes before the tick that it allowed. */
export function activityOf({ crew, scans, ticks, items }: Visit): Happening[] {
  const itemOf = new Map(items.map(item => [item.id, item]));
  const happenings: Happening[] = [
    ...crew.flatMap(({ name, arrivedAt }): Happening[] =>
      arrivedAt ? [{ kind: 'arrived', at: arrivedAt, who: name }] : [],
    ),
    ...scans.map((scan): Happening => ({
      kind: 'scan',
      at: scan.scannedAt,
      who: scan.userName,
      scan,
    })),
    ...ticks.flatMap((tick): Happening[] => {
      const item = itemOf.get(tick.itemId);
      const moments = [
        ['tick', tick.doneAt],
        ['undo', tick.undoneAt],
      ] as const;
      return moments.flatMap(([kind, at]) =>
        item && at ? { kind, at, who: tick.userName, tick, item } : [],
      );
    }),
    ...crew.flatMap(({ name, leftAt }): Happening[] =>
      leftAt ? [{ kind: 'left', at: leftAt, who: name }] : [],
    ),
  ];
  return happenings.sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}
