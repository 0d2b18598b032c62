import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { WorkUpdate } from '../../../../../core/contract/messages.contract';
import { useConversationTexts } from '../../../../i18n/texts/conversation.texts';
import type { ShownMessage } from '../../../../services/messages';
import { useUploadProgress } from '../../../../services/outbox';
import { useMe } from '../../../../services/session';
import { Row } from '../../../../shared/components/layout';
import { PhotoImage, PhotoViewer } from '../../../../shared/components/photos';
import {
  AppText,
  Button,
  ProgressBar,
  StatusTag,
  Tappable,
  type StatusTagProps,
} from '../../../../shared/components/ui';
import { corners } from '../../../../theme';
import type { RowFacts } from '../../hooks/useRowFacts';
import { AcknowledgeButton } from '../NoticeCard';

export const PHOTO_WIDTH = 256;
const [TALLEST, WIDEST] = [3 / 4, 2];

const workLooks: Record<WorkUpdate['status'], Omit<StatusTagProps, 'label'>> = {
  scheduled: { tone: 'blue', icon: 'calendar-clock-outline' },
  done: { tone: 'green', icon: 'check-circle-outline' },
  carried_over: { tone: 'amber', icon: 'calendar-arrow-right' },
  cancelled: { tone: 'grey', icon: 'calendar-remove-outline' },
};

interface PartProps {
  message: ShownMessage;
}

export function MessageTags({
  message: { urgent, notice, workUpdate },
}: PartProps): ReactElement {
  const t = useConversationTexts();
  return (
    <Row wrap gap="xs">
      {urgent && (
        <StatusTag tone="amber" icon="alert-outline" label={t('urgent')} />
      )}
      {notice && (
        <StatusTag tone="blue" icon="bullhorn-outline" label={t('notice')} />
      )}
      {workUpdate && (
        <StatusTag
          {...workLooks[workUpdate.status]}
          label={t(`work_${workUpdate.status}`)}
        />
      )}
    </Row>
  );
}

/** Has its size before it loads, so that the messages around it stay still. */
export function MessagePhoto({
  message,
  url,
}: PartProps & { url: string }): ReactElement {
  const t = useConversationTexts();
  const [isOpen, setOpen] = useState(false);
  const progress = useUploadProgress(message.id);
  const { width = 1, height = 1 } = message.photoSize ?? {};
  const shape = Math.min(WIDEST, Math.max(TALLEST, width / height));
  const label = t('photoFrom', { name: message.senderName });
  return (
    <>
      <Tappable
        aria-label={label}
        onPress={() => setOpen(true)}
        style={styles.frame}
      >
        <PhotoImage
          source={url}
          label={label}
          style={[styles.photo, { height: PHOTO_WIDTH / shape }]}
        />
      </Tappable>
      {progress !== undefined && (
        <ProgressBar
          done={progress}
          total={1}
          tone="blue"
          label={t('uploading')}
        />
      )}
      {isOpen && (
        <PhotoViewer
          sources={[url]}
          startAt={0}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

interface NoticeFootProps extends PartProps, RowFacts {
  onInfo: () => void;
}

export function NoticeFoot({
  message,
  isMine,
  acknowledgement,
  givenCount,
  askedCount,
  onInfo,
}: NoticeFootProps): ReactElement {
  const t = useConversationTexts();
  const { role, language } = useMe();
  const { spanishText, asksAcknowledgement } = message.notice ?? {};
  // Its author sees both wordings.
  const other =
    isMine && spanishText && (language === 'es' ? message.text : spanishText);
  return (
    <>
      {!!other && (
        <AppText variant="detail" ink="secondary">
          {other}
        </AppText>
      )}
      {acknowledgement === 'due' && <AcknowledgeButton notice={message} />}
      {acknowledgement === 'given' && (
        <StatusTag tone="green" icon="check" label={t('youAcknowledged')} />
      )}
      {role === 'manager' && asksAcknowledgement && message.seq > 0 && (
        <Button
          variant="secondary"
          icon={
            givenCount === askedCount ? 'check-all' : 'account-clock-outline'
          }
          label={t('tally', { given: givenCount, total: askedCount })}
          onPress={onInfo}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { width: PHOTO_WIDTH, maxWidth: '100%', borderRadius: corners.input },
  photo: { borderRadius: corners.input },
});
