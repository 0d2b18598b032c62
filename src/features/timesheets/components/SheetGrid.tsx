import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Timesheet } from '../../../../core/contract/timesheets.contract';
import {
  ActionBar,
  centred,
  plainFlow,
  Column,
  KeyboardSafeView,
} from '../../../shared/components/layout';
import { rowsOf } from '../../../shared/components/list';
import { MoreButton, NoRows } from '../../../shared/components/list/ListEnd';
import { ListToolbar } from '../../../shared/components/list/ListToolbar';
import { loadMore } from '../../../shared/components/list/query-like';
import type { BlankStateProps } from '../../../shared/components/ui/BlankState';
import { colors, space } from '../../../theme';
import type { Paged } from '../hooks/useTimesheets';
import { GridHead, GridRow } from './GridRows';
import type { ViewProps } from './WithRange';

interface SheetGridProps extends ViewProps {
  query: Paged<Timesheet>;
  header: ReactNode;
  isFiltered: boolean;
  empty: BlankStateProps;
}

/** Employee by day, for a desk. The days' heading stays in view. */
export function SheetGrid({
  range,
  top,
  header,
  footer,
  ...listing
}: SheetGridProps): ReactElement {
  const { query } = listing;
  const sheets = rowsOf(query.data);
  const column = centred('wide');
  return (
    <KeyboardSafeView>
      <ListToolbar top={top} width="wide" />
      <FlatList<Timesheet | 'head'>
        style={plainFlow}
        data={sheets.length > 0 ? ['head', ...sheets] : []}
        keyExtractor={row => (row === 'head' ? row : row.userId)}
        stickyHeaderIndices={sheets.length > 0 ? [1] : undefined}
        initialNumToRender={14}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        onEndReached={() => loadMore(query)}
        onEndReachedThreshold={2}
        renderItem={({ item }) => (
          <View style={[column, styles.row]}>
            {item === 'head' ? (
              <GridHead {...range} />
            ) : (
              <GridRow sheet={item} {...range} />
            )}
          </View>
        )}
        ListHeaderComponent={
          <Column style={[column, styles.end]}>{header}</Column>
        }
        ListEmptyComponent={
          <View style={column}>
            <NoRows {...listing} />
          </View>
        }
        ListFooterComponent={
          <View style={[column, styles.end]}>
            <MoreButton query={query} />
          </View>
        }
      />
      <ActionBar width="wide">{footer}</ActionBar>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  row: { backgroundColor: colors.page },
  end: { paddingVertical: space.md },
});
