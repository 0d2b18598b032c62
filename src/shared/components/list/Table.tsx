import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, corners, sizes, space } from '../../../theme';
import { AppText } from '../ui/AppText';
import { Tappable } from '../ui/Tappable';
import { idOf } from './query-like';

export interface TableColumn<Item> {
  title: string;
  cell: (item: Item) => ReactNode;
  /** Its share of the width; 1 unless a `width` is given. */
  flex?: number;
  width?: number;
  align?: 'right';
  /** Its cells hold buttons, so pressing them does not open the row. Such columns come last. */
  interactive?: boolean;
}

function cellStyle({
  flex = 1,
  width,
  align,
}: TableColumn<never>): ViewStyle[] {
  return [
    styles.cell,
    width ? { width } : { flex },
    { alignItems: align ? 'flex-end' : 'stretch' },
  ];
}

function drawTitle({ title, align }: TableColumn<never>): ReactElement {
  return (
    <AppText variant="label" align={align}>
      {title}
    </AppText>
  );
}

interface TableHeadProps<Item> {
  columns: readonly TableColumn<Item>[];
  hasSelector?: boolean;
}

export function TableHead<Item>({
  columns,
  hasSelector,
}: TableHeadProps<Item>): ReactElement {
  return (
    <View style={[styles.row, styles.head]}>
      {hasSelector && <View style={styles.selector} />}
      <Cells columns={columns} draw={drawTitle} />
    </View>
  );
}

interface CellsProps<Item> {
  columns: readonly TableColumn<Item>[];
  draw: (column: TableColumn<Item>, at: number) => ReactNode;
  onPress?: () => void;
}

function Cells<Item>({
  columns,
  draw,
  onPress,
}: CellsProps<Item>): ReactElement {
  const cells = columns.map((column, at) => (
    <View key={at} style={cellStyle(column)}>
      {draw(column, at)}
    </View>
  ));
  const opening = cells.filter((_, at) => !columns[at]?.interactive);
  const share = columns.reduce(
    (sum, { flex = 1, width, interactive }) =>
      sum + (width || interactive ? 0 : flex),
    0,
  );
  const style = [styles.opening, { flex: share || 1 }];
  return (
    <>
      {onPress ? (
        <Tappable onPress={onPress} style={style}>
          {opening}
        </Tappable>
      ) : (
        <View style={style}>{opening}</View>
      )}
      {cells.filter((_, at) => columns[at]?.interactive)}
    </>
  );
}

interface TableRowProps<Item> extends Pick<TableHeadProps<Item>, 'columns'> {
  item: Item;
  isLast: boolean;
  onOpen?: (item: Item) => void;
  selector?: ReactNode;
}

export function TableRow<Item>({
  columns,
  item,
  isLast,
  onOpen,
  selector,
}: TableRowProps<Item>): ReactElement {
  function draw({ cell, align }: TableColumn<Item>, at: number): ReactNode {
    const content = cell(item);
    return typeof content === 'object' ? (
      content
    ) : (
      <AppText tabular={!!align} align={align} style={at === 0 && styles.first}>
        {content}
      </AppText>
    );
  }
  return (
    <View style={[styles.row, styles.body, isLast && styles.last]}>
      {!!selector && <View style={styles.selector}>{selector}</View>}
      <Cells
        columns={columns}
        draw={draw}
        onPress={onOpen && (() => onOpen(item))}
      />
    </View>
  );
}

interface TableProps<Item> {
  columns: readonly TableColumn<Item>[];
  items: readonly Item[];
  keyOf?: (item: Item) => string;
  onOpen?: (item: Item) => void;
}

/** A short table inside a page. A long one is a `RecordList` with columns. */
export function Table<Item>({
  items,
  keyOf = idOf,
  ...row
}: TableProps<Item>): ReactElement {
  return (
    <View>
      <TableHead columns={row.columns} />
      {items.map((item, at) => (
        <TableRow
          key={keyOf(item) ?? at}
          item={item}
          isLast={at === items.length - 1}
          {...row}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  head: {
    minHeight: 40,
    borderTopLeftRadius: corners.card,
    borderTopRightRadius: corners.card,
    backgroundColor: colors.tableHead,
  },
  body: {
    minHeight: sizes.touch,
    borderTopWidth: 0,
    backgroundColor: colors.card,
  },
  last: {
    borderBottomLeftRadius: corners.card,
    borderBottomRightRadius: corners.card,
  },
  selector: {
    width: sizes.touch + space.xs,
    paddingLeft: space.xs,
    justifyContent: 'center',
  },
  opening: { flexDirection: 'row', outlineOffset: -2 },
  cell: {
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  first: { fontWeight: '600' },
});
