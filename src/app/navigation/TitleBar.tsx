import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonTexts } from '../../i18n';
import { centred, Row } from '../../shared/components/layout';
import { AppText, IconButton } from '../../shared/components/ui';
import { colors, sizes, space } from '../../theme';

interface TitleBarProps {
  title: string;
  actions?: ReactNode;
  onBack?: () => void;
}

export function TitleBar({
  title,
  actions,
  onBack,
}: TitleBarProps): ReactElement {
  const common = useCommonTexts();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <Row gap="xs" style={[centred('wide'), styles.line]}>
        {onBack && (
          <IconButton
            icon="arrow-left"
            label={common('back')}
            onPress={onBack}
            style={styles.back}
          />
        )}
        <AppText
          variant="title"
          level={1}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.card,
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
  },
  line: { minHeight: sizes.touch + space.sm, paddingVertical: space.xs },
  back: { marginLeft: -space.md },
  title: { flex: 1 },
});
