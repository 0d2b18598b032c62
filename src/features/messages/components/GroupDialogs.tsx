import { useState, type ReactElement } from 'react';
import {
  threadsRoutes,
  type Recipient,
  type Thread,
} from '../../../../core/contract/threads.contract';
import { describeRefusal, useCommonTexts } from '../../../i18n';
import { useThreadTexts } from '../../../i18n/texts/threads.texts';
import { messagesApi } from '../../../services/api/endpoints/messages.api';
import { Dialog } from '../../../shared/components/dialog';
import {
  SubmitButton,
  TextField,
  useRouteForm,
} from '../../../shared/components/form';
import type { ListQuery } from '../../../shared/components/list';
import { PickSheet } from '../../../shared/components/pickers';
import { AppText, Button, Callout } from '../../../shared/components/ui';
import { useAction } from '../../../shared/hooks';
import {
  fitsWith,
  usePersonOption,
  useRecipients,
  type PickedPerson,
} from '../hooks/useRecipients';

interface GroupDialogProps {
  thread: Thread;
  onClose: () => void;
}

export function RenameDialog({
  thread: { id, name },
  onClose,
}: GroupDialogProps): ReactElement {
  const t = useThreadTexts();
  const common = useCommonTexts();
  const form = useRouteForm({
    schema: threadsRoutes.editThread.body,
    values: { name: name ?? '' },
    onSubmit: body => messagesApi.edit({ params: { id }, body }),
    onSaved: onClose,
  });
  return (
    <Dialog
      holdsInput
      title={t('rename')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={common('save')} />}
    >
      <TextField autoFocus form={form} name="name" label={t('groupName')} />
    </Dialog>
  );
}

export function AddPeopleSheet({
  thread,
  onClose,
}: GroupDialogProps): ReactElement {
  const t = useThreadTexts();
  const common = useCommonTexts();
  const [picked, setPicked] = useState<PickedPerson[]>([]);
  const [refusal, setRefusal] = useState<string>();
  const [add, isAdding] = useAction(
    async () => {
      const body = { memberIds: picked.map(({ id }) => id) };
      await messagesApi.addMembers({ params: { id: thread.id }, body });
      onClose();
    },
    error => setRefusal(describeRefusal(error)),
  );
  // A client would be able to read what employees said among themselves.
  const isInternal = !thread.customerId && !!thread.lastMessage;
  const useCandidates = (search: string): ListQuery<Recipient> =>
    useRecipients(
      search,
      person =>
        !thread.memberIds.includes(person.id) &&
        !(isInternal && person.role === 'client') &&
        fitsWith(person, [thread, ...picked]),
    );
  return (
    <PickSheet
      multiple
      title={t('addPeople')}
      useItems={useCandidates}
      optionOf={usePersonOption()}
      picked={picked}
      onPick={people => setPicked(people as PickedPerson[])}
      onClose={onClose}
      footer={
        <>
          {!!refusal && <Callout tone="red" message={refusal} />}
          <AppText variant="detail" ink="secondary">
            {t('addPeopleHint')}
          </AppText>
          <Button
            label={common('add')}
            disabled={picked.length === 0}
            busy={isAdding}
            onPress={add}
          />
        </>
      }
    />
  );
}
