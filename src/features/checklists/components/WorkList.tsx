import { useCallback, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Checklist } from '../../../../core/contract/checklists.contract';
import {
  groupByArea,
  progressOf,
  type AreaGroup,
} from '../../../../core/rules/checklists/progress';
import { useChecklistTexts } from '../../../i18n/texts/checklists.texts';
import { ActionBar, centred } from '../../../shared/components/layout';
import { Button, Callout } from '../../../shared/components/ui';
import { useNow } from '../../../shared/hooks';
import { toggled } from '../../../shared/utils/toggled';
import { space } from '../../../theme';
import { coverOf } from '../checklist-writes';
import { useChecklistWork } from '../hooks/useChecklistWork';
import type { ShownItem } from '../shown-items';
import { AreaHeading } from './AreaHeading';
import { StepDialog } from './StepDialog';
import { TaskRow } from './TaskRow';

type Group = AreaGroup<ShownItem>;
type AreaId = Group['areaId'];
type ListRow = Group | ShownItem;

interface WorkListProps {
  list: Checklist;
  items: ShownItem[];
  isClockedIn: boolean;
}

const isUnfinished = ({ items }: Group): boolean =>
  items.some(({ tick }) => !tick);
const keyOf = (row: ListRow): string =>
  'items' in row ? `area/${row.areaId}` : row.id;

/** One area comes first and the finished ones fold. That happens only when asked, so no row moves under a thumb. */
function viewOn(
  groups: readonly Group[],
  first: AreaId | undefined,
): { first: AreaId | undefined; folded: AreaId[] } {
  return {
    first,
    folded: groups
      .filter(group => group.areaId !== first && !isUnfinished(group))
      .map(({ areaId }) => areaId),
  };
}

export function WorkList({
  list,
  items,
  isClockedIn,
}: WorkListProps): ReactElement {
  const t = useChecklistTexts();
  const scroller = useRef<FlatList<ListRow>>(null);
  const groups = groupByArea(items);
  const next = groups.find(isUnfinished);
  const [view, setView] = useState(() => viewOn(groups, next?.areaId));
  const nameOf = (areaId: AreaId): string =>
    list.areas.find(({ id }) => id === areaId)?.name ?? t('noArea');
  // A scan's cover runs out as time passes.
  useNow();

  function jumpTo(areaId: AreaId): void {
    setView(viewOn(groups, areaId));
    scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }

  // Rows get functions that never change, so that a tick draws one row again.
  const work = useChecklistWork(list, jumpTo);
  const latestWork = useRef(work);
  latestWork.current = work;
  const press = useCallback(
    (item: ShownItem) => latestWork.current.press(item),
    [],
  );
  const offerMore = useCallback(
    (item: ShownItem) => latestWork.current.offerMore(item),
    [],
  );
  const toggle = useCallback(
    (areaId: AreaId) =>
      setView(shown => ({ ...shown, folded: toggled(shown.folded, areaId) })),
    [],
  );

  const first = groups.find(({ areaId }) => areaId === view.first);
  const rows = [
    ...(first ? [first] : []),
    ...groups.filter(group => group !== first),
  ].flatMap((group): ListRow[] =>
    view.folded.includes(group.areaId) ? [group] : [group, ...group.items],
  );

  function renderRow({ item: row }: { item: ListRow }): ReactElement {
    if ('items' in row) {
      const { done, total } = progressOf(row.items);
      return (
        <AreaHeading
          areaId={row.areaId}
          name={nameOf(row.areaId)}
          done={done}
          total={total}
          folded={view.folded.includes(row.areaId)}
          onToggle={toggle}
        />
      );
    }
    return (
      <TaskRow
        item={row}
        covered={
          !row.tick && coverOf(list, row.areaId)?.scannedAt !== undefined
        }
        disabled={!isClockedIn}
        onPress={press}
        onMore={offerMore}
      />
    );
  }

  return (
    <View style={styles.fill}>
      <FlatList
        ref={scroller}
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderRow}
        initialNumToRender={14}
        windowSize={3}
        contentContainerStyle={[centred('reading'), styles.rows]}
      />
      <ActionBar>
        {!isClockedIn && (
          <Callout
            tone="blue"
            icon="clock-outline"
            message={t('clockInFirst')}
          />
        )}
        {isClockedIn && next && !(first && isUnfinished(first)) && (
          <Button
            variant="secondary"
            icon="arrow-right"
            label={t('next', { area: nameOf(next.areaId) })}
            onPress={() => jumpTo(next.areaId)}
          />
        )}
        {isClockedIn && !next && (
          <Callout
            tone="green"
            icon="check-circle-outline"
            message={t('allDone')}
          />
        )}
        {isClockedIn && list.areas.length > 0 && (
          <Button
            large
            icon="qrcode-scan"
            label={t('scan')}
            onPress={() => work.setStep({ need: 'scan' })}
          />
        )}
      </ActionBar>
      <StepDialog work={work} areas={list.areas} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  rows: { paddingVertical: space.sm },
});
