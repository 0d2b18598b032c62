import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page } from '../../../../core/contract/route';
import {
  templatesRoutes,
  type ChecklistTemplate,
  type TemplateItem,
  type TemplateListing,
} from '../../../../core/contract/templates.contract';
import { useState } from 'react';
import { commonText } from '../../../i18n';
import { itemsOf, newRecordId } from '../../../services/api';
import { templatesApi } from '../../../services/api/endpoints/templates.api';
import { goBack, openScreen } from '../../../services/navigation';
import { useRouteForm, type RouteForm } from '../../../shared/components/form';
import { toast } from '../../../shared/components/ui';

export interface TemplateValues {
  name: string;
  isDefault: boolean;
  items: TemplateItem[];
}

export function useTemplates(query: {
  siteId?: string;
  search?: string;
}): UseInfiniteQueryResult<InfiniteData<Page<TemplateListing>>> {
  return useInfiniteQuery(templatesApi.list({ query }));
}

export function useTemplate(id: string): UseQueryResult<ChecklistTemplate> {
  return useQuery({ ...templatesApi.one({ params: { id } }), gcTime: 0 });
}

export function useTemplateForm(
  siteId: string,
  template?: ChecklistTemplate,
): RouteForm<TemplateValues> {
  const [id] = useState(newRecordId);
  const hasDefault = itemsOf(useTemplates({ siteId }).data).some(
    ({ isDefault }) => isDefault,
  );
  const [version] = useState(template?.version);
  return useRouteForm({
    schema: templatesRoutes.createTemplate.body,
    values: {
      name: template?.name ?? '',
      isDefault: template?.isDefault ?? !hasDefault,
      items: template?.items ?? [],
    },
    toBody: values => ({ ...values, siteId }),
    onSubmit: body =>
      template
        ? templatesApi.edit({
            params: { id: template.id },
            body: { ...body, version },
          })
        : templatesApi.create({ body: { ...body, id } }),
    onSaved: () => {
      toast(commonText('saved'));
      goBack();
    },
  });
}

export async function copyTemplate(
  sourceId: string,
  siteId: string,
  isDefault: boolean,
): Promise<void> {
  const copy = await templatesApi.copy({
    params: { id: sourceId },
    body: { siteId, isDefault },
  });
  openScreen('EditTemplate', { templateId: copy.id });
}

export function removeTemplate(id: string): Promise<unknown> {
  return templatesApi.remove({ params: { id } });
}
