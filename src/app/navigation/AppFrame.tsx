import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { SyncBanner, useSyncNotice } from '../../features/outbox';
import { keepToastsBelow } from '../../shared/components/ui';
import { useIsWide } from '../../shared/hooks';
import { colors } from '../../theme';
import { TopBar } from './TopBar';

interface AppFrameProps {
  children: ReactNode;
}

/** What stays above every screen. While any of it shows, it takes the top inset. */
export function AppFrame({ children }: AppFrameProps): ReactElement {
  const isWide = useIsWide();
  const notice = useSyncNotice();
  const insets = useSafeAreaInsets();
  const taken = isWide || notice ? insets.top : 0;
  const insetsLeft = useMemo(
    () => ({ ...insets, top: insets.top - taken }),
    [insets, taken],
  );
  useEffect(() => () => keepToastsBelow(0), []);
  return (
    <View style={styles.frame}>
      <View
        style={{ paddingTop: taken }}
        onLayout={({ nativeEvent }) =>
          keepToastsBelow(nativeEvent.layout.height)
        }
      >
        {isWide && <TopBar />}
        {notice && <SyncBanner notice={notice} />}
      </View>
      <SafeAreaInsetsContext value={insetsLeft}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.card },
});
