import type { ReactElement } from 'react';
import type { Message } from '../../../../core/contract/messages.contract';
import { wordingOf } from '../../../../core/rules/messages';
import { useConversationTexts } from '../../../i18n/texts/conversation.texts';
import { acknowledgeNotice } from '../../../services/messages';
import { PhotoStrip } from '../../../shared/components/photos';
import { Button, Callout } from '../../../shared/components/ui';
import { useAction } from '../../../shared/hooks';
import { useReader } from '../hooks/useReader';

interface NoticeProps {
  notice: Message;
}

export function AcknowledgeButton({ notice }: NoticeProps): ReactElement {
  const t = useConversationTexts();
  const [acknowledge] = useAction(() => acknowledgeNotice(notice));
  return (
    <Button
      variant="green"
      icon="check"
      label={t('acknowledge')}
      onPress={acknowledge}
    />
  );
}

export function NoticeCard({ notice }: NoticeProps): ReactElement {
  const t = useConversationTexts();
  return (
    <Callout
      tone="amber"
      icon="bullhorn-outline"
      title={t('noticeFrom', { name: notice.senderName })}
      message={wordingOf(notice, useReader())}
    >
      {!!notice.photoUrl && <PhotoStrip sources={[notice.photoUrl]} />}
      <AcknowledgeButton notice={notice} />
    </Callout>
  );
}
