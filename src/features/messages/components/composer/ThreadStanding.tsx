import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Thread } from '../../../../../core/contract/threads.contract';
import { useConversationTexts } from '../../../../i18n/texts/conversation.texts';
import { messagesApi } from '../../../../services/api/endpoints/messages.api';
import { useCompany, useMe } from '../../../../services/session';
import { Row } from '../../../../shared/components/layout';
import {
  AppText,
  Button,
  Icon,
  StatusTag,
} from '../../../../shared/components/ui';
import { useAction, useNow } from '../../../../shared/hooks';
import { space, tones } from '../../../../theme';
import { useThreadTags } from '../../hooks/useThreadTags';

interface ThreadStandingProps {
  thread: Thread;
}

/** Above the composer of a client's thread: who can read it, and what a manager can settle. */
export function ThreadStanding({ thread }: ThreadStandingProps): ReactNode {
  const t = useConversationTexts();
  const { role } = useMe();
  const company = useCompany();
  const { waiting } = useThreadTags(thread, useNow());
  const call = { params: { id: thread.id } };
  const [join, isJoining] = useAction(() => messagesApi.join(call));
  const [markAnswered, isMarking] = useAction(() =>
    messagesApi.markAnswered(call),
  );
  const mayAnswer = role === 'manager' && waiting;
  if (!thread.customerId) {
    return null;
  }
  return (
    <View style={styles.standing}>
      <Row style={styles.mark}>
        <Icon
          name={role === 'client' ? 'eye-outline' : 'domain'}
          size={16}
          ink="blue"
        />
        <AppText variant="detail" ink="blue" style={styles.words}>
          {role === 'client'
            ? t('managersRead', { company: company.name })
            : t('clientHere', { customer: thread.customerName })}
        </AppText>
      </Row>
      {(mayAnswer || !thread.isMember) && (
        <Row wrap gap="xs">
          <View style={styles.state}>
            {mayAnswer ? (
              <StatusTag {...waiting} />
            ) : (
              <AppText variant="detail" ink="blue">
                {t('onlyReading')}
              </AppText>
            )}
          </View>
          {mayAnswer && (
            <Button
              variant="plain"
              label={t('markAnswered')}
              busy={isMarking}
              onPress={markAnswered}
            />
          )}
          {!thread.isMember && (
            <Button
              variant="plain"
              label={t('join')}
              busy={isJoining}
              onPress={join}
            />
          )}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  standing: { paddingHorizontal: space.md, backgroundColor: tones.blue.fill },
  mark: { paddingVertical: 6 },
  words: { flex: 1 },
  state: { flex: 1, minWidth: 110 },
});
