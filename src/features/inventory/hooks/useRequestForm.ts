import { useState } from 'react';
import {
  suppliesRoutes,
  type SupplyRequest,
} from '../../../../core/contract/supplies.contract';
import { useCommonTexts } from '../../../i18n';
import { newRecordId } from '../../../services/api';
import {
  requestWrites,
  suppliesApi,
} from '../../../services/api/endpoints/supplies.api';
import { goBack } from '../../../services/navigation';
import { useRouteForm, type RouteForm } from '../../../shared/components/form';
import type { Picked } from '../../../shared/components/pickers';
import { toast } from '../../../shared/components/ui';
import { useClock } from '../../timeclock';

export interface RequestValues {
  siteId: Picked | null;
  /** Its detail is the item's unit. */
  itemId: Picked | null;
  qty: string;
}

const schema = suppliesRoutes.createSupplyRequest.body;

/** Starts at the site where the person is clocked in, or is due next. */
export function useNewRequestForm(): RouteForm<RequestValues> {
  const [id] = useState(newRecordId);
  const clock = useClock();
  const place = clock?.open ?? clock?.shift;
  const values: RequestValues = {
    siteId: place ? { id: place.siteId, label: place.siteName } : null,
    itemId: null,
    qty: '',
  };
  return useRouteForm({
    schema,
    values,
    onSubmit: (body, { siteId: site, itemId: item }) => {
      const display = {
        title: item?.label ?? '',
        unit: item?.detail ?? '',
        siteName: site?.label ?? '',
      };
      return requestWrites.enqueue(
        { body: { ...body, id } },
        { lane: 'supplies', display },
      );
    },
    // The list shows whether it was sent, waits or was refused.
    onSaved: () => goBack(),
  });
}

export function useEditRequestForm(
  request: SupplyRequest,
): RouteForm<RequestValues> {
  const common = useCommonTexts();
  const values: RequestValues = {
    siteId: { id: request.siteId, label: request.siteName },
    itemId: {
      id: request.itemId,
      label: request.itemName,
      detail: request.unit,
    },
    qty: String(request.qty),
  };
  return useRouteForm({
    schema,
    values,
    onSubmit: body =>
      suppliesApi.editRequest({ params: { id: request.id }, body }),
    onSaved: () => {
      toast(common('saved'));
      goBack();
    },
  });
}
