import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { limits } from '../../../../core/contract/limits';
import type { Message } from '../../../../core/contract/messages.contract';
import {
  serviceLogsRoutes as routes,
  type ComplaintCase,
} from '../../../../core/contract/service-logs.contract';
import { useComplaintTexts } from '../../../i18n/texts/complaints.texts';
import { newRecordId } from '../../../services/api';
import { serviceLogsApi } from '../../../services/api/endpoints/service-logs.api';
import { goBack } from '../../../services/navigation';
import { confirm } from '../../../shared/components/dialog';
import { useRouteForm, type RouteForm } from '../../../shared/components/form';
import type { Picked } from '../../../shared/components/pickers';
import { toast } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';

interface ComplaintValues {
  siteId: Picked | null;
  areaId: Picked | null;
  text: string;
  textEs: string;
  instructions: string;
  withPhoto: boolean;
}

export function useComplaintCase(id: string): UseQueryResult<ComplaintCase> {
  return useQuery(serviceLogsApi.complaintCase({ params: { id } }));
}

/** It starts from the client's own words: as the task if they fit, else as its details. */
export function useComplaintForm(
  message: Message,
  site: Picked | null,
): RouteForm<ComplaintValues> {
  const t = useComplaintTexts();
  const format = useFormat();
  const [id] = useState(newRecordId);
  const fits = message.text.length <= limits.nameLength;
  const values: ComplaintValues = {
    siteId: site,
    areaId: null,
    text: fits ? message.text : '',
    textEs: '',
    instructions: fits ? '' : message.text,
    withPhoto: !!message.photoUrl,
  };
  return useRouteForm({
    schema: routes.createComplaint.body,
    values,
    toBody: typed => ({ ...typed, id, messageId: message.id }),
    onSubmit: body => serviceLogsApi.createComplaint({ body }),
    onSaved: ({ at }) => {
      if (at) {
        toast(t('scheduled', { when: format.dayTime(at) }));
      } else {
        toast(t('noShift'), { tone: 'amber' });
      }
      goBack();
    },
  });
}

export function useCancelComplaint(id: string): () => Promise<boolean> {
  const t = useComplaintTexts();
  return () =>
    confirm({
      title: t('cancel'),
      message: t('cancelHint'),
      confirmLabel: t('cancel'),
      action: () => serviceLogsApi.cancelComplaint({ params: { id } }),
    });
}
