import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeRefusal, useCommonTexts } from '../../../../i18n';
import { useConversationTexts } from '../../../../i18n/texts/conversation.texts';
import type { ShownMessage } from '../../../../services/messages';
import { outbox } from '../../../../services/outbox';
import { Row } from '../../../../shared/components/layout';
import {
  AppText,
  Button,
  Icon,
  joinDetails,
  type IconName,
  type Ink,
} from '../../../../shared/components/ui';
import { useAction, useFormat } from '../../../../shared/hooks';
import { space } from '../../../../theme';
import type { RowFacts } from '../../hooks/useRowFacts';

const looks = {
  waiting: { icon: 'clock-outline', ink: 'secondary' },
  failed: { icon: 'alert-circle-outline', ink: 'red' },
  sent: { icon: 'check', ink: 'secondary' },
  read: { icon: 'check-all', ink: 'blue' },
} satisfies Record<string, { icon: IconName; ink: Ink }>;

interface ReceiptProps extends RowFacts {
  message: ShownMessage;
}

/** The time and, on one's own message, how far it has got, in words as well as ticks. */
export function Receipt({
  message,
  isMine,
  isOneToOne,
  readerCount,
}: ReceiptProps): ReactElement {
  const t = useConversationTexts();
  const format = useFormat();
  const state = readerCount > 0 ? 'read' : message.delivery;
  const look = isMine && !message.deletedAt && looks[state];
  const progress =
    state === 'read' && !isOneToOne
      ? t('readBy', { number: readerCount })
      : t(state);
  return (
    <View style={styles.receipt}>
      <AppText
        variant="caption"
        ink={look ? look.ink : 'secondary'}
        style={styles.words}
      >
        {joinDetails(
          !!message.editedAt && !message.deletedAt && t('edited'),
          message.writtenAt
            ? t('sentLate', {
                written: format.dayTime(message.writtenAt),
                sent: format.time(message.sentAt),
              })
            : format.time(message.sentAt),
          look && progress,
        )}
      </AppText>
      {look && <Icon name={look.icon} size={15} ink={look.ink} />}
    </View>
  );
}

export function FailureFoot({
  message,
}: Pick<ReceiptProps, 'message'>): ReactElement {
  const t = useConversationTexts();
  const common = useCommonTexts();
  const [retry] = useAction(() => outbox.retry(message.id));
  const [discard] = useAction(() => outbox.discard(message.id));
  return (
    <>
      <AppText variant="label" ink="red" role="alert">
        {describeRefusal(message.failure)}
      </AppText>
      <Row wrap>
        <Button variant="secondary" label={common('retry')} onPress={retry} />
        <Button variant="plain" label={t('discard')} onPress={discard} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  receipt: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
  },
  words: { flexShrink: 1, fontWeight: '400' },
});
