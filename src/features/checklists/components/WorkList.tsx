import { useMemo, useRef, useState, type ReactElement } from 'react';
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
import { useChecklistWork } from '../hooks/useChecklistWork';
import type { ShownItem } from '../shown-items';
import { StepDialog } from './StepDialog';
import {
  keyOfPlace,
  renderPlace,
  WorkRowsContext,
  type Place,
  type RowActions,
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
  isClockedIn,
}: WorkListProps): ReactElement {
  const t = useChecklistTexts();
  const scroller = useRef<FlatList<Place>>(null);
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
  const [actions] = useState<RowActions>({
    press: item => latestWork.current.press(item),
    offerMore: item => latestWork.current.offerMore(item),
    toggle: areaId =>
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
          contentContainerStyle={styles.rows}
        />
      </WorkRowsContext>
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
  rows: { ...centred('reading'), paddingVertical: space.sm },
});
