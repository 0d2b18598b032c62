import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import type { ShiftStatus } from '../../../../core/contract/schedule.contract';
import { useScheduleTitles } from '../../../i18n/texts/schedule-titles.texts';
import { useScheduleTexts } from '../../../i18n/texts/schedule.texts';
import { openScreen } from '../../../services/navigation';
import {
  centred,
  Column,
  KeyboardSafeView,
  plainFlow,
  Row,
} from '../../../shared/components/layout';
import { rowsOf, SearchBox } from '../../../shared/components/list';
import { MoreButton, NoRows } from '../../../shared/components/list/ListEnd';
import { ListToolbar } from '../../../shared/components/list/ListToolbar';
import { loadMore } from '../../../shared/components/list/query-like';
import { WeekStepper, type Picked } from '../../../shared/components/pickers';
import { Button, StatusTag } from '../../../shared/components/ui';
import { useDebounced, useIsWide } from '../../../shared/hooks';
import { usePullToRefresh } from '../../../shared/hooks/usePullToRefresh';
import { useWorkday } from '../../../shared/hooks/useWorkday';
import { space } from '../../../theme';
import { SiteFilter } from '../../sites';
import { useWeekGrid } from '../hooks/useShifts';
import { useShownWeek } from '../hooks/useShownWeek';
import { overnightLook, statusLooks } from '../shift-look';
import { DayHeads, EmployeeWeekRow } from './WeekRows';

function Legend(): ReactElement {
  const t = useScheduleTexts();
  return (
    <Row wrap gap="xs" style={styles.legend}>
      {(Object.keys(statusLooks) as ShiftStatus[]).map(status => (
        <StatusTag
          key={status}
          label={t(`status_${status}`)}
          {...statusLooks[status]}
        />
      ))}
      <StatusTag label={t('overnight')} {...overnightLook} />
    </Row>
  );
}

export function WeekGrid(): ReactElement {
  const t = useScheduleTexts();
  const titles = useScheduleTitles();
  const isWide = useIsWide();
  const today = useWorkday();
  const [from, setWeek] = useShownWeek();
  const [search, setSearch] = useState('');
  const [site, setSite] = useState<Picked | null>(null);
  const siteId = site?.id;
  const query = useWeekGrid({ from, siteId, search: useDebounced(search) });
  const employees = useMemo(() => rowsOf(query.data), [query.data]);
  const pull = usePullToRefresh(query.refetch);
  const column = isWide && centred('wide');

  const stepper = (
    <Column grow>
      <WeekStepper value={from} onChange={setWeek} />
    </Column>
  );
  const finder = (
    <>
      <Column grow>
        <SearchBox
          value={search}
          onChange={setSearch}
          placeholder={t('searchEmployees')}
        />
      </Column>
      <View style={styles.filter}>
        <SiteFilter value={site} onChange={setSite} />
      </View>
    </>
  );
  const add = (
    <Button
      icon="plus"
      iconOnly={!isWide}
      label={titles('addShift')}
      onPress={() =>
        openScreen('NewShift', {
          date: from > today ? from : today,
          ...(siteId && { siteId }),
        })
      }
    />
  );

  return (
    <KeyboardSafeView>
      <ListToolbar
        width="wide"
        top={
          isWide ? (
            <Row gap="lg">
              {stepper}
              {finder}
              {add}
            </Row>
          ) : (
            <>
              <Row>
                {stepper}
                {add}
              </Row>
              <Row>{finder}</Row>
            </>
          )
        }
      />
      <View style={column}>
        <DayHeads from={from} isWide={isWide} />
      </View>
      <FlatList
        style={plainFlow}
        data={employees}
        keyExtractor={({ userId }) => userId}
        initialNumToRender={10}
        maxToRenderPerBatch={1}
        updateCellsBatchingPeriod={16}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        onEndReached={() => loadMore(query)}
        onEndReachedThreshold={2}
        refreshControl={pull && <RefreshControl {...pull} />}
        renderItem={({ item }) => (
          <EmployeeWeekRow employee={item} {...{ from, isWide, siteId }} />
        )}
        ListEmptyComponent={
          <View style={[centred('wide'), styles.blank]}>
            <NoRows
              query={query}
              isFiltered={!!site || !!search.trim()}
              empty={{
                icon: 'account-group-outline',
                title: t('nobodyTitle'),
                hint: t('nobodyHint'),
              }}
            />
          </View>
        }
        ListFooterComponent={
          <View style={centred('wide')}>
            <MoreButton query={query} />
            {employees.length > 0 && <Legend />}
          </View>
        }
      />
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  filter: { maxWidth: '45%' },
  blank: { paddingTop: space.md },
  legend: { paddingVertical: space.lg },
});
