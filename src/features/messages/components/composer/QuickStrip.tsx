import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import {
  phrasesFor,
  wordsOfPhrase,
  type QuickPhrase,
} from '../../../../../core/rules/messages';
import { useLanguage } from '../../../../i18n';
import { useConversationTexts } from '../../../../i18n/texts/conversation.texts';
import { useMe } from '../../../../services/session';
import { AppText, Pill, Tappable } from '../../../../shared/components/ui';
import { useIsWide } from '../../../../shared/hooks';
import { colors, corners, space, tones } from '../../../../theme';
import { changeDraft } from '../../hooks/useMessageDraft';

interface QuickStripProps {
  draftId: string;
  isUrgent: boolean;
  isNotice: boolean;
  /** Left out while something else is being written. */
  onPhrase?: (phrase: QuickPhrase) => void;
}

/** The marks that a message can carry, then the phrases that go with one tap. */
function Strip({
  draftId,
  isUrgent,
  isNotice,
  onPhrase,
}: QuickStripProps): ReactElement {
  const t = useConversationTexts();
  const { role } = useMe();
  const language = useLanguage();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={useIsWide()}
      style={styles.strip}
      contentContainerStyle={styles.items}
    >
      <Pill
        role="checkbox"
        icon="alert-outline"
        label={t('urgent')}
        active={isUrgent}
        onPress={() => changeDraft(draftId, { urgent: !isUrgent })}
      />
      {role === 'manager' && (
        <Pill
          role="checkbox"
          icon="bullhorn-outline"
          label={t('notice')}
          active={isNotice}
          onPress={() =>
            changeDraft(draftId, {
              notice: isNotice
                ? null
                : { spanishText: '', asksAcknowledgement: true },
            })
          }
        />
      )}
      {onPhrase &&
        phrasesFor(role).map(phrase => {
          const words = wordsOfPhrase(phrase)?.[language];
          return (
            <Tappable
              key={phrase}
              aria-label={t('sendPhrase', { words })}
              pressedColor={colors.clear}
              onPress={() => onPhrase(phrase)}
              style={styles.target}
            >
              {isLit => (
                <AppText
                  variant="label"
                  ink="grey"
                  align="center"
                  style={[styles.phrase, isLit && styles.lit]}
                >
                  {words}
                </AppText>
              )}
            </Tappable>
          );
        })}
    </ScrollView>
  );
}

export const QuickStrip = memo(Strip);

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.sm },
  items: { gap: space.sm, paddingHorizontal: space.md },
  target: {
    justifyContent: 'center',
    borderRadius: corners.sheet,
    outlineOffset: -2,
  },
  phrase: {
    overflow: 'hidden',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 19,
    backgroundColor: tones.grey.fill,
  },
  lit: { backgroundColor: tones.grey.border },
});
