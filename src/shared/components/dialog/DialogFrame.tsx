import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonTexts } from '../../../i18n';
import { colors, corners, shadows, space, type Tone } from '../../../theme';
import { useFocusReturn } from '../../hooks/keyboard-focus';
import { useIsWide } from '../../hooks/useIsWide';
import { FormScrollView } from '../layout/FormScrollView';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { DialogWindow } from './DialogWindow';
import { SheetSurface } from './SheetSurface';

export interface DialogFrameProps {
  title: string;
  onClose: () => void;
  message?: string;
  /** Centres the title under a tinted circle. */
  icon?: IconName;
  tone?: Tone;
  /** Pinned under the content. */
  footer?: ReactNode;
  /** A stray tap or drag then leaves it open, so that typed text is not lost. */
  holdsInput?: boolean;
  /** False for content that scrolls by itself and reaches the edges. */
  scrolls?: boolean;
  children?: ReactNode;
}

/** A bottom sheet on a phone, a centred modal at a desk. */
export function DialogFrame({
  title,
  onClose,
  message,
  icon,
  tone,
  footer,
  holdsInput,
  scrolls = true,
  children,
  overlay,
}: DialogFrameProps & { overlay?: ReactNode }): ReactElement {
  const t = useCommonTexts();
  const isWide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  const onDismiss = holdsInput ? undefined : onClose;
  const align = icon ? 'center' : undefined;
  useFocusReturn();

  const grip = (
    <View style={[styles.head, icon && styles.centredHead]}>
      {icon && <IconTile icon={icon} tone={tone} size={64} round />}
      <AppText variant="heading" level={2} align={align}>
        {title}
      </AppText>
      {!isWide && <View style={styles.handle} />}
      <IconButton
        icon="close"
        label={t('close')}
        onPress={onClose}
        style={styles.close}
      />
    </View>
  );

  return (
    <DialogWindow label={title} onClose={onClose} overlay={overlay}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={isWide ? 0 : -bottom}
        style={[
          styles.scrim,
          isWide && styles.centring,
          { paddingTop: top + space.xxl },
        ]}
      >
        <View
          testID="dialog-backdrop"
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onDismiss}
        />
        <SheetSurface
          grip={grip}
          onDismiss={onDismiss}
          style={[
            styles.surface,
            isWide ? styles.modal : { paddingBottom: bottom + space.lg },
          ]}
        >
          {scrolls ? (
            <FormScrollView
              style={styles.scroller}
              contentContainerStyle={styles.content}
            >
              {!!message && (
                <AppText ink="secondary" align={align}>
                  {message}
                </AppText>
              )}
              {children}
            </FormScrollView>
          ) : (
            children
          )}
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </SheetSurface>
      </KeyboardAvoidingView>
    </DialogWindow>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  centring: { justifyContent: 'center' },
  surface: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  modal: {
    maxWidth: 480,
    marginBottom: space.xxl,
    paddingBottom: space.xl,
    borderRadius: corners.dialog,
    borderTopLeftRadius: corners.dialog,
    borderTopRightRadius: corners.dialog,
  },
  head: {
    gap: space.md,
    paddingTop: space.xxl,
    paddingBottom: space.md,
    paddingLeft: space.xl,
    paddingRight: 60,
  },
  centredHead: {
    alignItems: 'center',
    paddingRight: space.xl,
    paddingBottom: space.xs,
  },
  handle: {
    position: 'absolute',
    top: space.sm,
    left: '50%',
    width: 40,
    height: 4,
    marginLeft: -20,
    borderRadius: corners.round,
    backgroundColor: colors.divider,
  },
  close: { position: 'absolute', top: space.md, right: space.sm },
  scroller: { flexGrow: 0 },
  content: {
    gap: space.lg,
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
  },
  footer: { gap: space.sm, paddingHorizontal: space.xl, paddingTop: space.lg },
});
