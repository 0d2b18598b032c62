import { useState } from 'react';
import {
  serviceLogsRoutes as routes,
  type ServiceLog,
} from '../../../../core/contract/service-logs.contract';
import { searchWords } from '../../../../core/rules/search-text';
import { standardReasons } from '../../../../core/rules/standard-reasons';
import { useLanguage } from '../../../i18n';
import { useLogTexts } from '../../../i18n/texts/service-logs.texts';
import { newRecordId } from '../../../services/api';
import { serviceLogsApi } from '../../../services/api/endpoints/service-logs.api';
import { saveServerFile } from '../../../services/files';
import { askReason } from '../../../shared/components/dialog';
import { useRouteForm, type RouteForm } from '../../../shared/components/form';
import { toast } from '../../../shared/components/ui';
import { useAction, useFormat } from '../../../shared/hooks';

export function useSavePdf({
  id,
  siteName,
  performedAt,
}: ServiceLog): ReturnType<typeof useAction<[]>> {
  const day = useFormat().dateOf(performedAt);
  return useAction(() =>
    saveServerFile(
      routes.printServiceLog,
      { params: { id } },
      `${[...searchWords(siteName), day].join('-')}.pdf`,
    ),
  );
}

export function useRelease(id: string): () => Promise<void> {
  const t = useLogTexts();
  const language = useLanguage();
  return async () => {
    const word = await askReason({
      title: t('release'),
      message: t('releaseHint'),
      label: t('releaseWord'),
      confirmLabel: t('releaseConfirm'),
      tone: 'green',
      icon: 'send-check-outline',
      suggestions: [
        standardReasons.next_visit[language],
        standardReasons.locked_until_next_visit[language],
      ],
      action: text =>
        serviceLogsApi.release({ params: { id }, body: { text } }),
    });
    if (word) {
      toast(t('released'));
    }
  };
}

export function useNoteForm(
  logId: string,
  onSaved: () => void,
): RouteForm<{ text: string; visibleToClient: boolean }> {
  const [id] = useState(newRecordId);
  return useRouteForm({
    schema: routes.annotateServiceLog.body,
    values: { text: '', visibleToClient: false as boolean },
    toBody: values => ({ ...values, id }),
    onSubmit: body => serviceLogsApi.annotate({ params: { id: logId }, body }),
    onSaved,
  });
}
