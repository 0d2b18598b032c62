import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommonTexts } from '../../../i18n';
import { useDeviceTexts } from '../../../i18n/texts/device.texts';
import {
  CodeCamera,
  createCodeFilter,
  type CameraProblem,
} from '../../../services/camera';
import { colors, corners, space } from '../../../theme';
import { PermissionHelp } from '../permissions';
import { AppText, BlankState, IconButton } from '../ui';

interface QrScannerProps {
  /** Called once for a label, however long it stays in view. */
  onCode: (text: string) => void;
  /** Keeps the picture live but reports nothing. */
  paused?: boolean;
}

export function QrScanner({ onCode, paused }: QrScannerProps): ReactElement {
  const t = useDeviceTexts();
  const common = useCommonTexts();
  const [camera, setCamera] = useState<{ hasTorch: boolean }>();
  const [problem, setProblem] = useState<CameraProblem>();
  const [torch, setTorch] = useState(false);
  const [newlySeen] = useState(createCodeFilter);

  const latest = useRef({ onCode, paused });
  latest.current = { onCode, paused };
  const onCodes = useCallback(
    (texts: string[]) => {
      const text = newlySeen(texts, Date.now(), latest.current.paused);
      if (text !== undefined) {
        latest.current.onCode(text);
      }
    },
    [newlySeen],
  );

  if (problem) {
    const retry = (): void => {
      setCamera(undefined);
      setProblem(undefined);
    };
    return problem === 'denied' ? (
      <PermissionHelp permission="camera" onRetry={retry} />
    ) : (
      <BlankState
        icon="camera-off-outline"
        title={t(`${problem}_title`)}
        hint={t(`${problem}_hint`)}
        action={{ label: common('retry'), onPress: retry }}
      />
    );
  }

  return (
    <View style={styles.scanner}>
      <CodeCamera
        torch={torch}
        onReady={setCamera}
        onProblem={setProblem}
        onCodes={onCodes}
      />
      <View
        accessible
        role="img"
        aria-label={t('scanner')}
        style={styles.frame}
      >
        <View style={[styles.corner, styles.top, styles.left]} />
        <View style={[styles.corner, styles.top, styles.right]} />
        <View style={[styles.corner, styles.bottom, styles.left]} />
        <View style={[styles.corner, styles.bottom, styles.right]} />
      </View>
      <View style={styles.hint}>
        <AppText variant="strong" ink="onSolid" align="center">
          {t(camera ? 'aim' : 'starting')}
        </AppText>
      </View>
      {camera?.hasTorch && (
        <IconButton
          variant={torch ? 'primary' : 'secondary'}
          icon={torch ? 'flashlight-off' : 'flashlight'}
          label={t(torch ? 'torchOff' : 'torchOn')}
          onPress={() => setTorch(!torch)}
          style={styles.torch}
        />
      )}
    </View>
  );
}

const LINE = 4;

const styles = StyleSheet.create({
  scanner: {
    height: 320,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    overflow: 'hidden',
    borderRadius: corners.feature,
    backgroundColor: colors.black,
  },
  frame: {
    height: '55%',
    maxHeight: 240,
    aspectRatio: 1,
    pointerEvents: 'none',
    boxShadow: `0 0 0 2000px ${colors.scrim}`,
  },
  corner: {
    position: 'absolute',
    width: 36,
    height: 36,
    borderColor: colors.onSolid,
  },
  top: { top: -LINE, borderTopWidth: LINE },
  bottom: { bottom: -LINE, borderBottomWidth: LINE },
  left: { left: -LINE, borderLeftWidth: LINE },
  right: { right: -LINE, borderRightWidth: LINE },
  hint: {
    marginHorizontal: space.gutter,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corners.dialog,
    backgroundColor: colors.text,
  },
  torch: {
    position: 'absolute',
    top: space.gutter,
    right: space.gutter,
    width: 56,
    height: 56,
    borderRadius: corners.round,
  },
});
