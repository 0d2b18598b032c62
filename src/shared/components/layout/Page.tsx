import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { space, type ContentWidth } from '../../../theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { ActionBar } from './ActionBar';
import { FormScrollView } from './FormScrollView';
import { KeyboardSafeView } from './KeyboardSafeView';
import { centred, plainFlow } from './Stack';

export interface PageProps {
  children: ReactNode;
  width?: ContentWidth;
  /** Drawn edge to edge, above the content. */
  hero?: ReactNode;
  /** Pinned under the content, and above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => unknown;
}

/** A scrolling screen whose children stand 16 apart. */
export function Page({
  children,
  width = 'reading',
  hero,
  footer,
  onRefresh,
}: PageProps): ReactElement {
  const bottomInset = useBottomInset();
  const pull = usePullToRefresh(onRefresh);
  return (
    <KeyboardSafeView>
      <FormScrollView
        style={plainFlow}
        refreshControl={pull && <RefreshControl {...pull} />}
        contentContainerStyle={!footer && { paddingBottom: bottomInset }}
      >
        {hero}
        <View style={[centred(width), styles.content]}>{children}</View>
      </FormScrollView>
      {!!footer && <ActionBar width={width}>{footer}</ActionBar>}
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, paddingTop: space.lg, paddingBottom: space.xxl },
});
