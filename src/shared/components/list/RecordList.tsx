import { useMemo, type ReactElement, type ReactNode } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { useCommonTexts } from '../../../i18n';
import { useKitTexts } from '../../../i18n/texts/kit.texts';
import { space, type ContentWidth } from '../../../theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsWide } from '../../hooks/useIsWide';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { ActionBar } from '../layout/ActionBar';
import { KeyboardSafeView } from '../layout/KeyboardSafeView';
import { centred, plainFlow } from '../layout/Stack';
import { AppText } from '../ui/AppText';
import type { BlankStateProps } from '../ui/BlankState';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { BulkButton, SelectionStrip } from './Bulk';
import { MoreButton, NoRows } from './ListEnd';
import { ListRow, type RowLook } from './ListRow';
import { ListToolbar, type ListToolbarProps } from './ListToolbar';
import { isOffline } from './Loaded';
import { idOf, loadMore, rowsOf, type ListQuery } from './query-like';
import { TableAside } from './Table';
import { useSelection } from './useSelection';

interface RecordListProps<Item> extends ListToolbarProps, RowLook<Item> {
  query?: ListQuery<Item>;
  /** Shown in place of the query's own rows. */
  items?: readonly Item[];
  keyOf?: (item: Item) => string;
  /** No rows then means no match. A search counts by itself. */
  isFiltered?: boolean;
  countLabel?: (count: number) => string;
  empty: BlankStateProps;
  /** Edge to edge, above everything. */
  hero?: ReactNode;
  /** Scrolls with the rows. */
  header?: ReactNode;
  /** Pinned under the rows. */
  footer?: ReactNode;
  width?: ContentWidth;
}

/** A whole list screen: cards on a phone and, given columns, a table at a desk. */
export function RecordList<Item>(props: RecordListProps<Item>): ReactElement {
  const { items, keyOf = idOf, search, bulk, hero, header, footer } = props;
  const {
    query = { data: items },
    width = props.columns ? 'wide' : 'reading',
  } = props;
  const common = useCommonTexts();
  const t = useKitTexts();
  const columns = useIsWide() ? props.columns : undefined;
  const bottomInset = useBottomInset();
  const pull = usePullToRefresh(query.refetch);

  const rows = useMemo(() => items ?? rowsOf(query.data), [items, query.data]);
  const selection = useSelection(
    bulk ? rows.filter(row => bulk.canSelect?.(row) ?? true) : [],
    keyOf,
  );
  const isSelecting = selection.selectable.length > 0;
  const hasBar = !!footer || selection.selected.length > 0;
  const column = centred(width);
  const inTable = !!columns && rows.length > 0;

  const counted = rows.length > 0 ? props.countLabel?.(rows.length) : undefined;
  const countLine =
    counted && query.hasNextPage
      ? t('moreToLoad', { label: counted })
      : counted;
  // Being offline is the app's banner to tell.
  const isStale =
    query.data !== undefined && !!query.error && !isOffline(query);

  return (
    <KeyboardSafeView>
      {!hero && <ListToolbar {...props} width={width} />}
      <FlatList
        role={inTable ? 'table' : undefined}
        style={plainFlow}
        data={rows}
        keyExtractor={keyOf}
        initialNumToRender={16}
        windowSize={11}
        keyboardShouldPersistTaps="handled"
        onEndReached={() => loadMore(query)}
        onEndReachedThreshold={1}
        refreshControl={pull && <RefreshControl {...pull} />}
        contentContainerStyle={{
          paddingBottom: space.lg + (hasBar ? 0 : bottomInset),
        }}
        renderItem={({ index }) => (
          <View style={column}>
            <ListRow
              look={{ ...props, columns }}
              rows={rows}
              at={index}
              selection={isSelecting ? selection : undefined}
            />
          </View>
        )}
        ListHeaderComponent={
          <TableAside inTable={inTable}>
            {hero}
            {!!hero && <ListToolbar {...props} width={width} />}
            <View style={[column, styles.header]}>
              {isStale && (
                <Callout tone="amber" message={t('refreshFailed')}>
                  <Button
                    variant="secondary"
                    label={common('retry')}
                    onPress={() => query.refetch?.()}
                  />
                </Callout>
              )}
              {header}
              {isSelecting && (
                <SelectionStrip selection={selection} countLine={countLine} />
              )}
              {!isSelecting && !!countLine && (
                <AppText variant="label" ink="muted" aria-live="polite">
                  {countLine}
                </AppText>
              )}
            </View>
          </TableAside>
        }
        ListEmptyComponent={
          <View style={column}>
            <NoRows
              query={query}
              isFiltered={!!props.isFiltered || !!search?.value.trim()}
              empty={props.empty}
            />
          </View>
        }
        ListFooterComponent={
          <TableAside inTable={inTable && !!query.hasNextPage} style={column}>
            <MoreButton query={query} />
          </TableAside>
        }
      />
      {hasBar && (
        <ActionBar width={width}>
          {bulk && selection.selected.length > 0 ? (
            <BulkButton bulk={bulk} selection={selection} />
          ) : (
            footer
          )}
        </ActionBar>
      )}
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingTop: space.md, paddingBottom: space.sm },
});
