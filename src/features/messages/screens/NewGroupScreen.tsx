import { useState, type ReactElement } from 'react';
import {
  threadsRoutes,
  type Recipient,
} from '../../../../core/contract/threads.contract';
import { useThreadTexts } from '../../../i18n/texts/threads.texts';
import { newRecordId } from '../../../services/api';
import { messagesApi } from '../../../services/api/endpoints/messages.api';
import { replaceScreen } from '../../../services/navigation';
import {
  FormGroup,
  FormPage,
  TextField,
  useRouteForm,
} from '../../../shared/components/form';
import type { ListQuery } from '../../../shared/components/list';
import { SelectField } from '../../../shared/components/pickers';
import {
  fitsWith,
  usePersonOption,
  useRecipients,
  type PickedPerson,
} from '../hooks/useRecipients';

const schema = threadsRoutes.startThread.body.concat(
  threadsRoutes.addThreadMembers.body,
);

export function NewGroupScreen(): ReactElement {
  const t = useThreadTexts();
  const [id] = useState(newRecordId);
  const form = useRouteForm({
    schema,
    values: { name: '', memberIds: [] as PickedPerson[] },
    toBody: values => ({ ...values, id }),
    onSubmit: body => messagesApi.start({ body }),
    onSaved: thread => replaceScreen('Thread', { threadId: thread.id }),
  });
  const members = form.watch('memberIds');
  const useCandidates = (search: string): ListQuery<Recipient> =>
    useRecipients(search, person => fitsWith(person, members));
  return (
    <FormPage form={form} submitLabel={t('createGroup')}>
      <FormGroup title={t('newGroup')}>
        <TextField optional form={form} name="name" label={t('groupName')} />
        <SelectField
          multiple
          form={form}
          name="memberIds"
          label={t('members')}
          useItems={useCandidates}
          optionOf={usePersonOption()}
        />
      </FormGroup>
    </FormPage>
  );
}
