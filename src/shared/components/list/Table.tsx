import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { colors, corners, sizes, space } from '../../../theme';
import { AppText } from '../ui/AppText';
import { Tappable } from '../ui/Tappable';

export interface TableColumn<Item> {
  title: string;
  cell: (item: Item) => ReactNode;
  /** Its share of the width; 1 unless a `width` is given. */
  flex?: number;
  width?: number;
  align?: 'right';
  /** Its cells hold buttons, which are no part of the row's name. Such columns come last. */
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

interface TableHeadProps<Item> {
  columns: readonly TableColumn<Item>[];
  hasSelector?: boolean;
}

export function TableHead<Item>({
  columns,
  hasSelector,
}: TableHeadProps<Item>): ReactElement {
  return (
    <View role="row" style={[styles.row, styles.head]}>
      {hasSelector && <View role="cell" style={styles.selector} />}
      {columns.map((column, at) => (
        <View key={at} role="columnheader" style={cellStyle(column)}>
          <AppText variant="label" align={column.align}>
            {column.title}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** A table may hold only rows, so whatever else scrolls with them is a row of one cell. */
export function TableAside({
  inTable,
  ...view
}: ViewProps & { inTable: boolean }): ReactElement {
  return (
    <View role={inTable ? 'row' : undefined}>
      <View role={inTable ? 'cell' : undefined} {...view} />
    </View>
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
  const rowId = useId();
  const name = columns
    .flatMap(({ interactive }, at) => (interactive ? [] : `${rowId}${at}`))
    .join(' ');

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

  const cells = (
    <>
      {!!selector && (
        <View role="cell" style={styles.selector}>
          {selector}
        </View>
      )}
      {columns.map((column, at) =>
        at === 0 && onOpen ? (
          <View key={at} role="cell" style={cellStyle(column)}>
            {/* For keyboards and screen readers. Its press rises to the row. */}
            <View
              accessible
              role="button"
              aria-labelledby={name}
              style={styles.opener}
            >
              <View id={`${rowId}${at}`}>{draw(column, at)}</View>
            </View>
          </View>
        ) : (
          <View
            key={at}
            id={`${rowId}${at}`}
            role="cell"
            style={cellStyle(column)}
          >
            {draw(column, at)}
          </View>
        ),
      )}
    </>
  );
  const style = [styles.row, styles.body, isLast && styles.last];
  return onOpen ? (
    <Tappable
      role="row"
      accessible={false}
      tabIndex={-1}
      onPress={() => onOpen(item)}
      style={style}
    >
      {cells}
    </Tappable>
  ) : (
    <View role="row" style={style}>
      {cells}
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
  opener: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.touch,
    margin: -space.sm,
    padding: space.sm,
    borderRadius: corners.input,
    outlineOffset: -2,
  },
  cell: {
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  first: { fontWeight: '600' },
});
