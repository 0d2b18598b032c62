import {
  useEffect,
  useRef,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import FlashMessage, {
  type MessageComponentProps,
  type MessageOptions,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { describeRefusal } from '../../../i18n';
import {
  colors,
  corners,
  shadows,
  sizes,
  space,
  type Tone,
} from '../../../theme';
import { useIsWide } from '../../hooks/useIsWide';
import { AppText } from './AppText';
import { toneIcons } from './Callout';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Tappable } from './Tappable';

interface ToastOptions {
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: () => void;
}

/** A modal covers all that is outside it, so each has a host, and the last one shows the toast. */
const hosts: FlashMessage[] = [];
let latest:
  { host: FlashMessage; message: MessageOptions; until: number } | undefined;

function show(message: MessageOptions, until: number): void {
  const host = hosts.at(-1);
  const duration = until - Date.now();
  if (latest?.host !== host) {
    dismissToast();
  }
  if (host && duration > 0) {
    latest = { host, message, until };
    // Over a dialog a press only dismisses, since the screen that it opened would lie beneath.
    const onPress = hosts.length === 1 ? message.onPress : undefined;
    host.showMessage({ ...message, duration, onPress });
  }
}

function addHost(host: FlashMessage): () => void {
  hosts.push(host);
  return () => {
    hosts.splice(hosts.indexOf(host), 1);
    // "Saved" outlives the dialog that said it.
    if (latest?.host === host) {
      const { message, until } = latest;
      latest = undefined;
      show(message, until);
    }
  };
}

export function toast(
  message: string,
  {
    detail,
    tone = 'green',
    icon = toneIcons[tone],
    onPress,
  }: ToastOptions = {},
): void {
  show(
    {
      message,
      description: detail,
      icon: () => <IconTile icon={icon} tone={tone} size={32} round />,
      onPress,
    },
    Date.now() + (tone === 'green' ? 3_000 : 6_000),
  );
  AccessibilityInfo.announceForAccessibility(message);
}

export function toastRefusal(error: unknown): void {
  toast(describeRefusal(error), { tone: 'red' });
}

export function dismissToast(): void {
  latest?.host.hideMessage();
  latest = undefined;
}

let screenTop = 0;
const movers = new Set<() => void>();

function watchScreenTop(move: () => void): () => void {
  movers.add(move);
  return () => movers.delete(move);
}

/** Told where screens begin, under the top bar and any banner. */
export function keepToastsBelow(top: number): void {
  screenTop = top;
  movers.forEach(move => move());
}

function ToastCard(props: MessageComponentProps): ReactElement {
  const {
    message,
    description,
    icon: Mark,
    onPress,
  } = props.message as MessageOptions;
  const press = (): void => {
    dismissToast();
    onPress?.();
  };
  return (
    <View role="status">
      <Tappable onPress={press} style={styles.toast}>
        {typeof Mark === 'function' && <Mark />}
        <View style={styles.words}>
          <AppText variant="strong">{message}</AppText>
          {!!description && (
            <AppText variant="detail" ink="secondary" numberOfLines={3}>
              {description}
            </AppText>
          )}
        </View>
      </Tappable>
    </View>
  );
}

/** Mounted above the navigator, and in each dialog. */
export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  const isWide = useIsWide();
  const barsEnd = useSyncExternalStore(watchScreenTop, () => screenTop);
  const flash = useRef<FlashMessage>(null);
  useEffect(() => (flash.current ? addHost(flash.current) : undefined), []);
  return (
    <View
      style={[
        styles.host,
        { marginTop: Math.max(top, barsEnd) },
        !isWide && styles.underTitleBar,
      ]}
    >
      <View style={styles.column}>
        <FlashMessage
          ref={flash}
          canRegisterAsDefault={false}
          position="top"
          animated={Platform.OS !== 'web'}
          MessageComponent={ToastCard}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    top: space.sm,
    left: space.md,
    right: space.md,
    bottom: 0,
    zIndex: 100,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // On a phone it is as wide as the bar, and would cover Back.
  underTitleBar: { top: sizes.touch + space.lg },
  column: { flex: 1, width: '100%', maxWidth: 440, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: corners.feature,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  words: { flex: 1 },
});
