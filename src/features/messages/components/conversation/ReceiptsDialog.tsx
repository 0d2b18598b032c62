import type { ReactElement, ReactNode } from 'react';
import type { Message } from '../../../../../core/contract/messages.contract';
import type {
  Thread,
  ThreadMember,
} from '../../../../../core/contract/threads.contract';
import {
  previewOf,
  readersOf,
  tallyAcknowledgements,
} from '../../../../../core/rules/messages';
import { useConversationTexts } from '../../../../i18n/texts/conversation.texts';
import { Dialog } from '../../../../shared/components/dialog';
import { Column, Section } from '../../../../shared/components/layout';
import { Avatar, MenuRow, RowGroup } from '../../../../shared/components/ui';
import { useFormat } from '../../../../shared/hooks';
import { useReader } from '../../hooks/useReader';

interface NamesProps {
  title: string;
  people: readonly (ThreadMember & { at?: string })[];
}

function Names({ title, people }: NamesProps): ReactNode {
  const format = useFormat();
  return (
    people.length > 0 && (
      <Column role="group" aria-label={title}>
        <Section title={title}>
          <RowGroup>
            {people.map(({ id, name, at }) => (
              <MenuRow
                key={id}
                label={name}
                detail={at && format.dayTime(at)}
                leading={<Avatar name={name} size={32} />}
              />
            ))}
          </RowGroup>
        </Section>
      </Column>
    )
  );
}

interface ReceiptsDialogProps {
  thread: Thread;
  message: Message;
  onClose: () => void;
}

export function ReceiptsDialog({
  thread,
  message,
  onClose,
}: ReceiptsDialogProps): ReactElement {
  const t = useConversationTexts();
  const readers = readersOf(message, thread);
  const { given, missing } = tallyAcknowledgements(message, thread);
  const others = thread.members.filter(
    member =>
      member.id !== message.senderId &&
      member.joinedSeq < message.seq &&
      !readers.includes(member),
  );
  return (
    <Dialog
      title={t('info')}
      message={previewOf(message, useReader())}
      onClose={onClose}
    >
      <Names title={t('notAcknowledgedBy')} people={missing} />
      <Names title={t('acknowledgedBy')} people={given} />
      <Names title={t('readers')} people={readers} />
      <Names title={t('nonReaders')} people={others} />
    </Dialog>
  );
}
