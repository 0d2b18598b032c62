import { useState, type ReactElement } from 'react';
import type {
  Thread,
  ThreadMember,
} from '../../../../core/contract/threads.contract';
import { useCommonTexts } from '../../../i18n';
import { useThreadTexts } from '../../../i18n/texts/threads.texts';
import { openScreen, useScreenParams } from '../../../services/navigation';
import { useMe } from '../../../services/session';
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
} from '../../../shared/components/ui';
import { useNow } from '../../../shared/hooks';
import { AddPeopleSheet, RenameDialog } from '../components/GroupDialogs';
import { ThreadAvatar } from '../components/ThreadAvatar';
import { WithThread } from '../components/WithThread';
import { useThreadTitles } from '../hooks/useReader';
import { useThreadSettings } from '../hooks/useThreadSettings';
import { useThreadTags } from '../hooks/useThreadTags';

interface DetailsProps {
  thread: Thread;
}

interface MemberRowProps {
  member: ThreadMember;
  onRemove?: (member: ThreadMember) => void;
}

function MemberRow({ member, onRemove }: MemberRowProps): ReactElement {
  const { id, name, role } = member;
  const t = useThreadTexts();
  const common = useCommonTexts();
  const me = useMe();
  return (
    <MenuRow
      label={name}
      detail={joinDetails(common(`role_${role}`), id === me.id && t('you'))}
      leading={<Avatar name={name} size={36} />}
      trailing={
        id !== me.id && (
          <Row gap="xs">
            {me.role !== 'client' && (
              <IconButton
                icon="card-account-phone-outline"
                label={t('contactNamed', { name })}
                onPress={() => openScreen('Person', { userId: id })}
              />
            )}
            {onRemove && (
              <IconButton
                icon="account-minus-outline"
                label={t('removeNamed', { name })}
                onPress={() => onRemove(member)}
              />
            )}
          </Row>
        )
      }
    />
  );
}

function Details({ thread }: DetailsProps): ReactElement {
  const t = useThreadTexts();
  const title = useThreadTitles()(thread);
  const { client } = useThreadTags(thread, useNow());
  const [dialog, setDialog] = useState<'rename' | 'add'>();
  const close = (): void => setDialog(undefined);
  const { kind, members } = thread;
  const { isMuted, setMuted, remove, leave } = useThreadSettings(thread);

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
          value={isMuted}
          onChange={setMuted}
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
            <MemberRow
              key={member.id}
              member={member}
              onRemove={thread.mayRemoveMembers ? remove : undefined}
            />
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
