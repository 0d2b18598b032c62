import {
  useContext,
  useId,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, space } from '../../../theme';
import { InputFocusContext } from '../layout/FormScrollView';
import { AppText } from '../ui/AppText';
import { inputStyles, Labelled, type LabelProps } from './Labelled';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

const kinds = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  multiline: { multiline: true, textAlignVertical: 'top' },
  whole: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  code: { ...verbatim, inputMode: 'numeric', autoComplete: 'one-time-code' },
  url: { ...verbatim, inputMode: 'url' },
} satisfies Record<string, TextInputProps>;

export interface TextBoxProps extends LabelProps, TextInputProps {
  kind?: keyof typeof kinds;
  /** Before the text, such as `$`. */
  prefix?: string;
  /** After the text, such as `sq ft`. */
  unit?: string;
  ref?: Ref<TextInput>;
}

export function TextBox({
  label,
  hint,
  error,
  optional,
  hideLabel,
  kind = 'text',
  prefix,
  unit,
  style,
  onFocus,
  onBlur,
  ...input
}: TextBoxProps): ReactElement {
  const [isFocused, setFocused] = useState(false);
  const noteFocus = useContext(InputFocusContext);
  const noteId = useId();
  const note = error ?? hint;
  return (
    <Labelled {...{ label, hint, error, optional, hideLabel, noteId }}>
      <View
        style={[
          inputStyles.box,
          !!error && inputStyles.refused,
          isFocused && inputStyles.focused,
          input.editable === false && styles.fixed,
        ]}
      >
        {!!prefix && <AppText ink="muted">{prefix}</AppText>}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={note ? noteId : undefined}
          accessibilityHint={note}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={2}
          {...kinds[kind]}
          {...input}
          onFocus={event => {
            setFocused(true);
            noteFocus(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            noteFocus(false);
            onBlur?.(event);
          }}
          style={[inputStyles.text, kind === 'multiline' && styles.tall, style]}
        />
        {!!unit && <AppText ink="muted">{unit}</AppText>}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  tall: { minHeight: 104, paddingVertical: space.md },
  fixed: { borderColor: colors.divider, backgroundColor: colors.inset },
});
