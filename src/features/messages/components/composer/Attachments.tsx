import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { quoteOf } from '../../../../../core/rules/messages';
import { useConversationTexts } from '../../../../i18n/texts/conversation.texts';
import { dropPhoto } from '../../../../services/storage';
import { TextBox } from '../../../../shared/components/form';
import { Column, Row } from '../../../../shared/components/layout';
import { PhotoStrip } from '../../../../shared/components/photos';
import {
  AppText,
  Checkbox,
  IconButton,
} from '../../../../shared/components/ui';
import { useAction } from '../../../../shared/hooks';
import { space } from '../../../../theme';
import { changeDraft, type MessageDraft } from '../../hooks/useMessageDraft';
import { QuoteBox } from '../conversation/QuoteBox';

interface AttachmentsProps {
  draftId: string;
  draft: MessageDraft;
}

/** What will go with the text. */
export function Attachments({
  draftId,
  draft: { urgent, replyTo, photos },
}: AttachmentsProps): ReactElement {
  const t = useConversationTexts();
  const [remove] = useAction((at: number) => {
    const removed = photos[at];
    changeDraft(draftId, { photos: photos.filter(one => one !== removed) });
    return removed && dropPhoto(removed);
  });
  return (
    <>
      {urgent && (
        <AppText variant="detail" ink="amber" style={styles.inset}>
          {t('urgentHint')}
        </AppText>
      )}
      {replyTo && (
        <Row style={styles.inset}>
          <Column grow>
            <QuoteBox quote={quoteOf(replyTo)} />
          </Column>
          <IconButton
            icon="close"
            label={t('cancelReply')}
            onPress={() => changeDraft(draftId, { replyTo: null })}
          />
        </Row>
      )}
      {photos.length > 0 && (
        <View style={styles.inset}>
          <PhotoStrip
            sources={photos.map(({ url }) => url)}
            onRemove={remove}
          />
        </View>
      )}
    </>
  );
}

interface NoticeOptionsProps {
  draftId: string;
  notice: NonNullable<MessageDraft['notice']>;
}

export function NoticeOptions({
  draftId,
  notice,
}: NoticeOptionsProps): ReactElement {
  const t = useConversationTexts();
  const change = (changes: Partial<typeof notice>): void =>
    changeDraft(draftId, { notice: { ...notice, ...changes } });
  return (
    <Column gap="xs" style={styles.inset}>
      <TextBox
        optional
        multiline
        label={t('spanishWording')}
        value={notice.spanishText}
        onChangeText={spanishText => change({ spanishText })}
        style={styles.spanish}
      />
      <Checkbox
        label={t('askAcknowledgement')}
        value={notice.asksAcknowledgement}
        onChange={asksAcknowledgement => change({ asksAcknowledgement })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  spanish: { maxHeight: 96 },
  inset: { paddingLeft: space.xs, paddingBottom: space.xs },
});
