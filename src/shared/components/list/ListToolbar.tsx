import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, space, type ContentWidth } from '../../../theme';
import { useIsWide } from '../../hooks/useIsWide';
import { centred, Column, Row } from '../layout/Stack';
import { Button, type ButtonProps } from '../ui/Button';
import { SearchBox, type SearchBoxProps } from './SearchBox';

export interface ListToolbarProps {
  /** Pinned above the search, such as tabs. */
  top?: ReactNode;
  search?: SearchBoxProps;
  /** The list's main action, such as Add. */
  action?: ButtonProps;
  /** Pills, in a row that scrolls sideways. */
  filters?: ReactNode;
}

export function ListToolbar({
  top,
  search,
  action,
  filters,
  width,
}: ListToolbarProps & { width: ContentWidth }): ReactElement | null {
  const isWide = useIsWide();
  if (!top && !search && !action && !filters) {
    return null;
  }
  const pills = !!filters && (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.pills}
    >
      {filters}
    </ScrollView>
  );
  // A mouse cannot scroll sideways, so at a desk the pills wrap.
  const filterRow =
    isWide && filters ? (
      <Row wrap style={styles.wrapped}>
        {filters}
      </Row>
    ) : (
      pills
    );
  const sharesLine = !search && isWide;
  return (
    <View style={styles.bar}>
      <View style={[centred(width), styles.content]}>
        {top}
        {(search || action) && (
          <Row>
            {(search || sharesLine) && (
              <Column grow>
                {search ? <SearchBox {...search} /> : filterRow}
              </Column>
            )}
            {action && (
              <Button
                iconOnly={!!search && !isWide && !!action.icon}
                grow={!search && !isWide}
                {...action}
              />
            )}
          </Row>
        )}
        {!(action && sharesLine) && filterRow}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  content: { gap: space.md, paddingVertical: space.md },
  scroller: { marginHorizontal: -space.gutter, marginVertical: -5 },
  pills: { gap: space.sm, paddingHorizontal: space.gutter },
  wrapped: { rowGap: 0, marginVertical: -5 },
});
