import type { ReactElement } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { contentWidths, space, type ContentWidth } from '../../../theme';
import { styleTable } from '../../utils/style-table';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof space;
  align?: keyof typeof aligns;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({
  gap = 'md',
  align,
  grow,
  style,
  ...rest
}: ColumnProps): ReactElement {
  return (
    <View
      style={[gaps[gap], align && aligns[align], grow && styles.grow, style]}
      {...rest}
    />
  );
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  /** Pushes the children to the two ends. */
  spread?: boolean;
}

export function Row({ wrap, spread, style, ...rest }: RowProps): ReactElement {
  return (
    <Column
      gap="sm"
      align="center"
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
      {...rest}
    />
  );
}

/** The style that centres content within the gutters. */
export function centred(width: ContentWidth): ViewStyle {
  return {
    width: '100%',
    maxWidth: contentWidths[width],
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
  };
}

/**
 * For a scroller, or else its content. When both are flex columns, a browser
 * lays out every row again whenever one changes. Children lose `alignSelf`.
 */
export const plainFlow = Platform.select<object>({ web: { display: 'block' } });

const gaps = styleTable(space, gap => ({ gap }));

const aligns = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
