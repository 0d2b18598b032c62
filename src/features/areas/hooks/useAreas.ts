import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import {
  areasRoutes,
  paperSizes,
  type Area,
} from '../../../../core/contract/areas.contract';
import { limits } from '../../../../core/contract/limits';
import type { Page } from '../../../../core/contract/route';
import { useAreaTexts } from '../../../i18n/texts/areas.texts';
import { newRecordId } from '../../../services/api';
import { areasApi } from '../../../services/api/endpoints/areas.api';
import { sitesApi } from '../../../services/api/endpoints/sites.api';
import { saveServerFile } from '../../../services/files';
import { goBack } from '../../../services/navigation';
import { chooseOne, confirm } from '../../../shared/components/dialog';
import { useRouteForm, type RouteForm } from '../../../shared/components/form';
import { toast } from '../../../shared/components/ui';
import { useAction } from '../../../shared/hooks';

/** All of a site's areas, however many pages that takes. */
export function useAreas(
  siteId: string,
): UseInfiniteQueryResult<InfiniteData<Page<Area>>> {
  const query = useInfiniteQuery(
    areasApi.list({ query: { siteId, limit: String(limits.largestPage) } }),
  );
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return query;
}

export function useArea(id: string): UseQueryResult<Area> {
  return useQuery(areasApi.one({ params: { id } }));
}

export function useSiteName(id: string): string {
  return useQuery(sitesApi.one({ params: { id } })).data?.name ?? '';
}

interface AreaValues {
  name: string;
  sqft: string;
}

export function useAreaForm(
  siteId: string,
  area: Area | undefined,
  onDone: () => void,
): RouteForm<AreaValues> {
  const t = useAreaTexts();
  const [id, setId] = useState(newRecordId);
  const form: RouteForm<AreaValues> = useRouteForm({
    schema: areasRoutes.createArea.body,
    values: { name: area?.name ?? '', sqft: String(area?.sqft ?? '') },
    toBody: values => ({ ...values, id, siteId }),
    onSubmit: body =>
      area
        ? areasApi.edit({
            params: { id: area.id },
            body: { name: body.name, sqft: body.sqft },
          })
        : areasApi.create({ body }),
    onSaved: ({ name }, wantsAnother) => {
      if (!wantsAnother) {
        return onDone();
      }
      toast(t('added', { name }));
      form.reset({ name: '', sqft: '' }, { keepFieldsRef: true });
      form.setFocus('name');
      setId(newRecordId());
    },
  });
  return form;
}

/** Asks for the paper, then saves the labels of a site or of an area. */
export function usePrintLabels(
  route: 'printSiteLabels' | 'printAreaLabel',
  id: string,
): ReturnType<typeof useAction<[]>> {
  const t = useAreaTexts();
  return useAction(async () => {
    const paper = await chooseOne({
      title: t('paper'),
      choices: paperSizes.map(value => ({ value, label: t(`paper_${value}`) })),
    });
    if (paper) {
      await saveServerFile(
        areasRoutes[route],
        { params: { id }, query: { paper } },
        'labels.pdf',
      );
    }
  });
}

export function useAreaChanges({
  id,
}: Area): Record<'replaceCode' | 'remove', () => Promise<void>> {
  const t = useAreaTexts();
  const call = { params: { id } };
  return {
    replaceCode: async () => {
      if (
        await confirm({
          title: t('replace'),
          message: t('replaceHint'),
          confirmLabel: t('replace'),
          action: () => areasApi.replaceCode(call),
        })
      ) {
        toast(t('replaced'));
      }
    },
    remove: async () => {
      if (
        await confirm({
          title: t('remove'),
          message: t('removeHint'),
          confirmLabel: t('remove'),
          action: () => areasApi.remove(call),
        })
      ) {
        goBack();
      }
    },
  };
}
