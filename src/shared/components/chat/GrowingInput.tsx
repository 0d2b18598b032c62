import { useState, type ReactElement, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  Text,
  TextInput,
  View,
  type TextInputKeyPressEvent,
} from 'react-native';
import { colors, corners, sizes, space } from '../../../theme';
import { inputStyles } from '../form/Labelled';

const IS_WEB = Platform.OS === 'web';

interface GrowingInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Called for Enter in a browser, where Shift+Enter then starts a new line. */
  onEnter?: () => void;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

/** One line high, growing with its text to about five. */
export function GrowingInput({
  label,
  onEnter,
  ...input
}: GrowingInputProps): ReactElement {
  const [isFocused, setFocused] = useState(false);

  function onKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } =
      event.nativeEvent as Partial<KeyboardEvent>;
    if (IS_WEB && onEnter && key === 'Enter' && !shiftKey && !isComposing) {
      event.preventDefault();
      onEnter();
    }
  }

  return (
    <View style={[styles.box, isFocused && inputStyles.focused]}>
      {/* A textarea does not grow, so an unseen copy of its text sizes the box. */}
      {IS_WEB && (
        <Text aria-hidden style={[styles.text, styles.unseen]}>
          {`${input.value}\u200b`}
        </Text>
      )}
      <TextInput
        {...input}
        multiline
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={2}
        onKeyPress={onKeyPress}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.text, IS_WEB && StyleSheet.absoluteFill]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: corners.sheet,
    backgroundColor: colors.card,
  },
  text: {
    minHeight: sizes.touch,
    maxHeight: 134,
    marginVertical: -1,
    paddingHorizontal: space.lg,
    paddingVertical: 13,
    // Below 16, Safari on a phone zooms the page when an input takes the focus.
    fontSize: 16,
    lineHeight: 22,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unseen: { opacity: 0 },
});
