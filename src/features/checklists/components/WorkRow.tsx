import { createContext, useContext, type ReactElement } from 'react';
import type { Checklist } from '../../../../core/contract/checklists.contract';
import {
  progressOf,
  type AreaGroup,
} from '../../../../core/rules/checklists/progress';
import { coverOf } from '../checklist-writes';
import type { ShownItem } from '../shown-items';
import { AreaHeading } from './AreaHeading';
import { TaskRow } from './TaskRow';

type AreaId = ShownItem['areaId'];

/** An area's heading, or the item at that index of the checklist. */
export type Place =
  { areaId: AreaId } | { areaId: AreaId; id: string; at: number };

interface WorkRows {
  press: (item: ShownItem) => void;
  offerMore: (item: ShownItem) => void;
  toggle: (areaId: AreaId) => void;
  list: Checklist;
  items: readonly ShownItem[];
  groups: readonly AreaGroup<ShownItem>[];
  folded: readonly AreaId[];
  isClockedIn: boolean;
  nameOf: (areaId: AreaId) => string;
}

export const WorkRowsContext = createContext<WorkRows | null>(null);

function WorkRow({ place }: { place: Place }): ReactElement | null {
  const rows = useContext(WorkRowsContext);
  const { areaId } = place;
  if (rows && !('at' in place)) {
    const { done, total } = progressOf(
      rows.groups.find(group => group.areaId === areaId)?.items ?? [],
    );
    return (
      <AreaHeading
        areaId={areaId}
        name={rows.nameOf(areaId)}
        done={done}
        total={total}
        folded={rows.folded.includes(areaId)}
        onToggle={rows.toggle}
      />
    );
  }
  const item = 'at' in place ? rows?.items[place.at] : undefined;
  if (!rows || !item) {
    return null;
  }
  const cover =
    item.qrRequired && !item.tick ? coverOf(rows.list, areaId) : undefined;
  return (
    <TaskRow
      item={item}
      cover={cover && (cover.scannedAt ? 'scanned' : 'labelReported')}
      disabled={!rows.isClockedIn}
      onPress={rows.press}
      onMore={rows.offerMore}
    />
  );
}

export function keyOfPlace(place: Place): string {
  return 'id' in place ? place.id : `area/${place.areaId}`;
}

export function renderPlace({ item }: { item: Place }): ReactElement {
  return <WorkRow place={item} />;
}
