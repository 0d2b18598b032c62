import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { END_SLACK, type ScrollbackProps } from './scrollback.types';

const FIRST_ROWS = 16;

export function Scrollback<Item extends { id: string }>({
  items,
  renderItem,
  label,
  startAtId,
  hasNewer,
  header,
  onNearStart,
  onNearEnd,
  onAtEndChange,
}: ScrollbackProps<Item>): ReactElement {
  const list = useRef<FlatList<Item>>(null);
  const newestFirst = useMemo(() => [...items].reverse(), [items]);
  const startAt = newestFirst.findIndex(({ id }) => id === startAtId);
  // Only a row that has been laid out can be scrolled to.
  const [firstRows] = useState(startAt + FIRST_ROWS);
  const hasStarted = useRef(startAt <= 0);

  // It opens at the end, and reports any move from there by scrolling.
  const reportOpening = useEffectEvent(() => onAtEndChange(true));
  useEffect(() => reportOpening(), []);

  function start(): void {
    if (!hasStarted.current && startAt >= 0) {
      hasStarted.current = true;
      list.current?.scrollToIndex({
        index: startAt,
        viewPosition: 0.7,
        animated: false,
      });
    }
  }

  return (
    <FlatList
      ref={list}
      inverted
      aria-label={label}
      data={newestFirst}
      renderItem={({ item, index }) =>
        renderItem(item, items.length - 1 - index)
      }
      ListFooterComponent={header}
      initialNumToRender={firstRows}
      windowSize={11}
      maintainVisibleContentPosition={{
        minIndexForVisible: 0,
        autoscrollToTopThreshold: hasNewer ? undefined : END_SLACK,
      }}
      onContentSizeChange={start}
      onScrollToIndexFailed={() => {
        hasStarted.current = false;
        requestAnimationFrame(start);
      }}
      onEndReached={onNearStart}
      onEndReachedThreshold={2}
      onStartReached={onNearEnd}
      onStartReachedThreshold={2}
      onScroll={({ nativeEvent }) =>
        onAtEndChange(nativeEvent.contentOffset.y <= END_SLACK)
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
