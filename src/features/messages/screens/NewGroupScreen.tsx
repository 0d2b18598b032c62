import type { ReactElement } from 'react';
import type { Recipient } from '../../../../core/contract/threads.contract';
import { useThreadTexts } from '../../../i18n/texts/threads.texts';
import {
  FormGroup,
  FormPage,
  TextField,
} from '../../../shared/components/form';
import type { ListQuery } from '../../../shared/components/list';
import { SelectField } from '../../../shared/components/pickers';
import { useGroupForm } from '../hooks/useGroupForm';
import {
  fitsWith,
  usePersonOption,
  useRecipients,
} from '../hooks/useRecipients';

export function NewGroupScreen(): ReactElement {
  const t = useThreadTexts();
  const form = useGroupForm();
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
