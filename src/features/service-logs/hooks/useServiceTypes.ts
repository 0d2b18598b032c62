import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { Page } from '../../../../core/contract/route';
import {
  serviceLogsRoutes as routes,
  type ServiceType,
} from '../../../../core/contract/service-logs.contract';
import { useCommonTexts } from '../../../i18n';
import { useLogTexts } from '../../../i18n/texts/service-logs.texts';
import { newRecordId } from '../../../services/api';
import { serviceLogsApi } from '../../../services/api/endpoints/service-logs.api';
import { confirm } from '../../../shared/components/dialog';
import { useRouteForm, type RouteForm } from '../../../shared/components/form';

export function useServiceTypes(): UseQueryResult<Page<ServiceType>> {
  return useQuery(serviceLogsApi.types());
}

export function useTypeForm(
  type: ServiceType | undefined,
  onSaved: () => void,
): RouteForm<{ name: string; nameEs: string }> {
  const [id] = useState(newRecordId);
  return useRouteForm({
    schema: routes.createServiceType.body,
    values: { name: type?.name ?? '', nameEs: type?.nameEs ?? '' },
    onSubmit: body =>
      type
        ? serviceLogsApi.editType({ params: { id: type.id }, body })
        : serviceLogsApi.createType({ body: { ...body, id } }),
    onSaved,
  });
}

export function useRemoveType(): (type: ServiceType) => Promise<boolean> {
  const t = useLogTexts();
  const common = useCommonTexts();
  return ({ id, name }) =>
    confirm({
      title: t('removeType', { name }),
      message: t('removeTypeHint'),
      confirmLabel: common('remove'),
      action: () => serviceLogsApi.removeType({ params: { id } }),
    });
}
