import { useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Checklist } from '../../../../core/contract/checklists.contract';
import {
  groupByArea,
  type AreaGroup,
} from '../../../../core/rules/checklists/progress';
import { useChecklistTexts } from '../../../i18n/texts/checklists.texts';
import { centred, plainFlow } from '../../../shared/components/layout';
import { useNow } from '../../../shared/hooks';
import { toggled } from '../../../shared/utils/toggled';
import { space } from '../../../theme';
import { useChecklistWork } from '../hooks/useChecklistWork';
import type { ShownItem } from '../shown-items';
import { StepDialog } from './StepDialog';
import { WorkBar } from './WorkBar';
import {
  keyOfPlace,
  renderPlace,
  WorkRowsContext,
  type Place,
} from './WorkRow';

type Group = AreaGroup<ShownItem>;
type AreaId = Group['areaId'];

interface ListView {
  first: AreaId | undefined;
  folded: AreaId[];
}

interface WorkListProps {
  list: Checklist;
  items: ShownItem[];
  /** The same items, a moment behind: for counts, and for what comes next. */
  counted: ShownItem[];
  isClockedIn: boolean;
}

const isUnfinished = ({ items }: Group): boolean =>
  items.some(({ tick }) => !tick);

/** One area comes first and the finished ones fold. That happens only when asked, so no row moves under a thumb. */
function viewOn(groups: readonly Group[], first: AreaId | undefined): ListView {
  return {
    first,
    folded: groups
      .filter(group => group.areaId !== first && !isUnfinished(group))
      .map(({ areaId }) => areaId),
  };
}

function placesOf({ items }: Checklist, { first, folded }: ListView): Place[] {
  const groups = groupByArea(
    items.map(({ id, areaId }, at) => ({ id, areaId, at })),
  );
  return [
    ...groups.filter(({ areaId }) => areaId === first),
    ...groups.filter(({ areaId }) => areaId !== first),
  ].flatMap(({ areaId, items: own }) => [
    { areaId },
    ...(folded.includes(areaId) ? [] : own),
  ]);
}

export function WorkList({
  list,
  items,
  counted,
  isClockedIn,
}: WorkListProps): ReactElement {
  const t = useChecklistTexts();
  const scroller = useRef<FlatList<Place>>(null);
  const groups = useMemo(() => groupByArea(counted), [counted]);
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

  // Parts get functions that never change, so that a tick draws one row again.
  const work = useChecklistWork(list, jumpTo);
  const goNext = (): void => next && jumpTo(next.areaId);
  const latest = useRef({ work, goNext });
  latest.current = { work, goNext };
  const [actions] = useState({
    press: (item: ShownItem) => latest.current.work.press(item),
    offerMore: (item: ShownItem) => latest.current.work.offerMore(item),
    scan: () => latest.current.work.setStep({ need: 'scan' }),
    goNext: () => latest.current.goNext(),
    toggle: (areaId: AreaId) =>
      setView(shown => ({ ...shown, folded: toggled(shown.folded, areaId) })),
  });
  // Ticks reach the rows by context, so the list itself is not drawn again for one.
  const places = useMemo(() => placesOf(list, view), [list, view]);
  const first = groups.find(({ areaId }) => areaId === view.first);

  return (
    <View style={styles.fill}>
      <WorkRowsContext
        value={{
          ...actions,
          list,
          items,
          groups,
          nameOf,
          isClockedIn,
          folded: view.folded,
        }}
      >
        <FlatList
          ref={scroller}
          data={places}
          keyExtractor={keyOfPlace}
          renderItem={renderPlace}
          initialNumToRender={14}
          windowSize={3}
          contentContainerStyle={[styles.rows, plainFlow]}
        />
      </WorkRowsContext>
      <WorkBar
        isClockedIn={isClockedIn}
        isAllDone={!next}
        nextArea={
          next && !(first && isUnfinished(first))
            ? nameOf(next.areaId)
            : undefined
        }
        canScan={groups.some(({ areaId }) => areaId !== null)}
        onNext={actions.goNext}
        onScan={actions.scan}
      />
      {work.step && <StepDialog work={work} areas={list.areas} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  rows: { ...centred('reading'), paddingVertical: space.sm },
});
