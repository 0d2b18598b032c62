import {
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShellTexts } from '../../i18n/texts/shell.texts';
import {
  isInAudience,
  isTab,
  screenNamed,
  TitleBarContext,
} from '../../services/navigation';
import { useMe } from '../../services/session';
import { CrashBoundary } from '../CrashBoundary';
import { Deferred } from '../../shared/components/layout';
import { useScreenFocus } from '../../shared/hooks/keyboard-focus';
import { NoScreen } from './NoScreen';
import { TitleBar } from './TitleBar';

/** A hero runs under the status bar, unless a banner or the top bar is above it. */
function StatusBarOverHero(): ReactNode {
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  return isFocused && top > 0 && <StatusBar barStyle="light-content" />;
}

/** What every screen stands in: the access check, the title bar and loading. */
export function ScreenHost(): ReactElement {
  const t = useShellTexts();
  const navigation = useNavigation();
  const { name } = useRoute();
  const me = useMe();
  const [ownTitle, setTitle] = useState<string>();
  const [actions, setActions] = useState<ReactNode>();
  const frame = useRef<View>(null);
  useScreenFocus(frame, useIsFocused());

  const described = screenNamed(name);
  const screen =
    described && isInAudience(described.access, me) ? described : undefined;
  const refusal = described ? 'forbidden' : 'unknown';
  const title = ownTitle ?? screen?.title() ?? t(`${refusal}Title`);

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  // Kept as one element, so that a screen which sets its title bar is not rendered again by it.
  const content = useMemo(
    () => (
      <TitleBarContext value={{ setTitle, setActions }}>
        <CrashBoundary>
          {screen ? (
            <Deferred load={screen.load} props={{}} />
          ) : (
            <NoScreen reason={refusal} />
          )}
        </CrashBoundary>
      </TitleBarContext>
    ),
    [screen, refusal],
  );

  return (
    <View ref={frame} role="main" style={styles.screen}>
      {screen?.titleBar === false ? (
        <StatusBarOverHero />
      ) : (
        <TitleBar
          title={screen ? title : t('appName')}
          actions={actions}
          onBack={isTab(name) ? undefined : navigation.goBack}
        />
      )}
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
});
