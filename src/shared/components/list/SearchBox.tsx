import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { limits } from '../../../../core/contract/limits';
import { useCommonTexts } from '../../../i18n';
import { useKitTexts } from '../../../i18n/texts/kit.texts';
import { colors } from '../../../theme';
import { inputStyles } from '../form/Labelled';
import { IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';

export interface SearchBoxProps {
  value: string;
  onChange: (value: string) => void;
  placeholder?: string;
}

export function SearchBox({
  value,
  onChange,
  placeholder,
}: SearchBoxProps): ReactElement {
  const common = useCommonTexts();
  const t = useKitTexts();
  const [isFocused, setFocused] = useState(false);
  const label = placeholder ?? common('search');
  return (
    <View
      style={[inputStyles.box, styles.box, isFocused && inputStyles.focused]}
    >
      <Icon name="magnify" ink="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={limits.nameLength}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={inputStyles.text}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label={t('clearSearch')}
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: 0 },
  clear: { marginVertical: -1 },
});
