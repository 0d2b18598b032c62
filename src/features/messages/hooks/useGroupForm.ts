import { useState } from 'react';
import { threadsRoutes } from '../../../../core/contract/threads.contract';
import { newRecordId } from '../../../services/api';
import { messagesApi } from '../../../services/api/endpoints/messages.api';
import { replaceScreen } from '../../../services/navigation';
import { useRouteForm, type RouteForm } from '../../../shared/components/form';
import type { PickedPerson } from './useRecipients';

interface GroupValues {
  name: string;
  memberIds: PickedPerson[];
}

// Unlike other threads, a group must be given members.
const schema = threadsRoutes.startThread.body.concat(
  threadsRoutes.addThreadMembers.body,
);

export function useGroupForm(): RouteForm<GroupValues> {
  const [id] = useState(newRecordId);
  return useRouteForm({
    schema,
    values: { name: '', memberIds: [] } as GroupValues,
    toBody: values => ({ ...values, id }),
    onSubmit: body => messagesApi.start({ body }),
    onSaved: thread => replaceScreen('Thread', { threadId: thread.id }),
  });
}
