import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKitTexts } from '../../../i18n/texts/kit.texts';
import { colors, corners, sizes, space } from '../../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export interface LabelProps {
  label: string;
  hint?: string;
  error?: string;
  optional?: boolean;
  /** The label is then for screen readers only. */
  hideLabel?: boolean;
}

interface LabelledProps extends LabelProps {
  /** The id that the control names as its description. */
  noteId?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function Labelled({
  label,
  hint,
  error,
  optional,
  hideLabel,
  noteId,
  children,
}: LabelledProps): ReactElement {
  const t = useKitTexts();
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <AppText variant="label">
          {label}
          {optional && (
            <AppText variant="detail" ink="muted">
              {` (${t('optional')})`}
            </AppText>
          )}
        </AppText>
      )}
      {children}
      {!!error && (
        <View
          accessible
          id={noteId}
          role="alert"
          aria-live="polite"
          style={styles.error}
        >
          <Icon name="alert-circle-outline" size={18} ink="red" />
          <AppText variant="label" ink="red" style={styles.words}>
            {error}
          </AppText>
        </View>
      )}
      {!error && !!hint && (
        <AppText id={noteId} variant="detail" ink="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  words: { flex: 1 },
});

/** The outline that every kind of input shares. */
export const inputStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.touch,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: corners.input,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.blue,
    boxShadow: `0 0 0 1px ${colors.blue}`,
  },
  refused: { borderColor: colors.brand },
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    // Over the border of its box, so that the whole box takes a tap.
    marginVertical: -1,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    // Below 16, Safari on a phone zooms the page when an input takes the focus.
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
