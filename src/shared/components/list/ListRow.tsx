import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKitTexts } from '../../../i18n/texts/kit.texts';
import { space } from '../../../theme';
import { joinDetails } from '../../utils/join-details';
import { Section } from '../layout/Section';
import { Checkbox } from '../ui/Checkbox';
import type { BulkAction } from './Bulk';
import { RecordCard, type RecordCardProps } from './RecordCard';
import { TableAside, TableHead, TableRow, type TableColumn } from './Table';
import type { Selection } from './useSelection';

export interface RowLook<Item> {
  card?: (item: Item) => RecordCardProps;
  /** Draws a row that is not a record card. */
  renderItem?: (item: Item) => ReactNode;
  columns?: readonly TableColumn<Item>[];
  /** A heading is drawn wherever this changes. */
  groupOf?: (item: Item) => string;
  onOpen?: (item: Item) => void;
  bulk?: BulkAction<Item>;
}

interface ListRowProps<Item> {
  look: RowLook<Item>;
  rows: readonly Item[];
  at: number;
  selection?: Selection<Item>;
}

export function ListRow<Item>({
  look: { card, renderItem, columns, groupOf, onOpen, bulk },
  rows,
  at,
  selection,
}: ListRowProps<Item>): ReactElement {
  const t = useKitTexts();
  const item = rows[at] as Item;
  const group = groupOf?.(item);
  const isEdge = (neighbour?: Item): boolean =>
    neighbour === undefined || groupOf?.(neighbour) !== group;
  const isFirst = isEdge(rows[at - 1]);
  const face = card?.(item);

  const checkbox = selection && (bulk?.canSelect?.(item) ?? true) && (
    <Checkbox
      hideLabel
      label={t('select', {
        name: joinDetails(face?.title, ...(face?.details ?? [])),
      })}
      value={selection.has(item)}
      onChange={() => selection.toggle(item)}
    />
  );

  return (
    <>
      {isFirst && !!group && (
        <TableAside
          inTable={!!columns}
          style={[styles.spaced, at > 0 && styles.laterGroup]}
        >
          <Section title={group} />
        </TableAside>
      )}
      {columns && isFirst && (
        <TableHead columns={columns} hasSelector={!!selection} />
      )}
      {columns ? (
        <TableRow
          {...{ columns, item, onOpen }}
          isLast={isEdge(rows[at + 1])}
          selector={selection && (checkbox || <View />)}
        />
      ) : (
        <View style={styles.spaced}>
          {face ? (
            <RecordCard
              onPress={onOpen && (() => onOpen(item))}
              selector={checkbox}
              highlighted={!!checkbox && selection?.has(item)}
              {...face}
            />
          ) : (
            renderItem?.(item)
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: space.sm },
  laterGroup: { paddingTop: space.lg },
});
