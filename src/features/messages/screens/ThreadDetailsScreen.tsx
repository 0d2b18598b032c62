import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type {
  Thread,
  ThreadMember,
} from '../../../../core/contract/threads.contract';
import { useCommonTexts } from '../../../i18n';
import { useThreadTexts } from '../../../i18n/texts/threads.texts';
import { messagesApi } from '../../../services/api/endpoints/messages.api';
import { openScreen, useScreenParams } from '../../../services/navigation';
import { useMe } from '../../../services/session';
import { confirm } from '../../../shared/components/dialog';
import { Column, Page, Row, Section } from '../../../shared/components/layout';
import {
  AppText,
  Avatar,
  Button,
  Card,
  IconButton,
  joinDetails,
  MenuRow,
  RowGroup,
  StatusTag,
  SwitchRow,
  toastRefusal,
} from '../../../shared/components/ui';
import { useNow } from '../../../shared/hooks';
import { AddPeopleSheet, RenameDialog } from '../components/GroupDialogs';
import { ThreadAvatar } from '../components/ThreadAvatar';
import { WithThread } from '../components/WithThread';
import { useThreadTitles } from '../hooks/useReader';
import { useThreadTags } from '../hooks/useThreadTags';

interface DetailsProps {
  thread: Thread;
}

function MemberRow({
  thread,
  member: { id, name, role },
}: DetailsProps & { member: ThreadMember }): ReactElement {
  const t = useThreadTexts();
  const common = useCommonTexts();
  const me = useMe();
  const remove = (): Promise<boolean> =>
    confirm({
      title: t('removeTitle', { name }),
      message: t('removeMessage'),
      icon: 'account-minus-outline',
      confirmLabel: common('remove'),
      action: () =>
        messagesApi.removeMember({ params: { id: thread.id, userId: id } }),
    });
  return (
    <MenuRow
      label={name}
      detail={joinDetails(common(`role_${role}`), id === me.id && t('you'))}
      leading={<Avatar name={name} size={36} />}
      trailing={
        thread.mayRemoveMembers &&
        id !== me.id && (
          <IconButton
            icon="account-minus-outline"
            label={t('removeNamed', { name })}
            onPress={remove}
          />
        )
      }
    />
  );
}

function Details({ thread }: DetailsProps): ReactElement {
  const t = useThreadTexts();
  const me = useMe();
  const title = useThreadTitles()(thread);
  const { client } = useThreadTags(thread, useNow());
  const [dialog, setDialog] = useState<'rename' | 'add'>();
  const close = (): void => setDialog(undefined);
  const { id, kind, members } = thread;
  const mute = useMutation({
    mutationFn: (muted: boolean) =>
      messagesApi.edit({ params: { id }, body: { muted } }),
    scope: { id: `mute ${id}` },
    onError: toastRefusal,
  });

  async function leave(): Promise<void> {
    const hasLeft = await confirm({
      title: t('leaveTitle'),
      message: t('leaveMessage'),
      icon: 'exit-to-app',
      confirmLabel: t('leaveConfirm'),
      action: () => messagesApi.removeMember({ params: { id, userId: me.id } }),
    });
    if (hasLeft) {
      openScreen('Messages', { threadId: undefined });
    }
  }

  return (
    <Page width="form">
      <Card>
        <Row gap="lg">
          <ThreadAvatar thread={thread} size={56} />
          <Column grow gap="xs">
            <AppText variant="heading" level={2}>
              {title}
            </AppText>
            {client && <StatusTag {...client} />}
            {(kind === 'crew' || kind === 'company') && (
              <AppText variant="detail" ink="secondary">
                {t(`about_${kind}`)}
              </AppText>
            )}
          </Column>
        </Row>
      </Card>
      <RowGroup>
        <SwitchRow
          inset
          label={t('mute')}
          hint={t('muteHint')}
          value={mute.isPending ? mute.variables : thread.muted}
          onChange={mute.mutate}
        />
        {thread.mayEdit && (
          <MenuRow
            icon="pencil-outline"
            label={t('rename')}
            onPress={() => setDialog('rename')}
          />
        )}
        {thread.mayEdit && (
          <MenuRow
            icon="account-plus-outline"
            label={t('addPeople')}
            onPress={() => setDialog('add')}
          />
        )}
      </RowGroup>
      <Section title={t('memberCount', { count: members.length })}>
        <RowGroup>
          {members.map(member => (
            <MemberRow key={member.id} thread={thread} member={member} />
          ))}
        </RowGroup>
      </Section>
      {thread.mayLeave && (
        <Button
          variant="danger"
          icon="exit-to-app"
          label={t('leave')}
          onPress={leave}
        />
      )}
      {dialog === 'rename' && <RenameDialog thread={thread} onClose={close} />}
      {dialog === 'add' && <AddPeopleSheet thread={thread} onClose={close} />}
    </Page>
  );
}

export function ThreadDetailsScreen(): ReactElement {
  const { threadId } = useScreenParams<'ThreadDetails'>();
  return (
    <WithThread threadId={threadId}>
      {thread => <Details thread={thread} />}
    </WithThread>
  );
}
