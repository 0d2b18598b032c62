import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Quote } from '../../../../../core/contract/messages.contract';
import { wordingOf } from '../../../../../core/rules/messages';
import { useConversationTexts } from '../../../../i18n/texts/conversation.texts';
import { useMe } from '../../../../services/session';
import { AppText, Tappable } from '../../../../shared/components/ui';
import { colors, corners, space } from '../../../../theme';
import { useReader } from '../../hooks/useReader';

interface QuoteBoxProps {
  quote: Quote;
  onPress?: () => void;
}

export function QuoteBox({ quote, onPress }: QuoteBoxProps): ReactElement {
  const t = useConversationTexts();
  const me = useMe();
  const words = wordingOf(quote, useReader()) || t('photo');
  const content = (
    <>
      <AppText variant="label" ink="brand" numberOfLines={1}>
        {quote.senderId === me.id ? t('you') : quote.senderName}
      </AppText>
      <AppText variant="detail" ink="secondary" numberOfLines={2}>
        {quote.isDeleted ? t('deleted') : words}
      </AppText>
    </>
  );
  return onPress ? (
    <Tappable
      accessibilityHint={t('goToQuoted')}
      onPress={onPress}
      style={styles.quote}
    >
      {content}
    </Tappable>
  ) : (
    <View style={styles.quote}>{content}</View>
  );
}

const styles = StyleSheet.create({
  quote: {
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderLeftWidth: 3,
    borderLeftColor: colors.brand,
    borderRadius: corners.input / 2,
    backgroundColor: colors.pressed,
  },
});
