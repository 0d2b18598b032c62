import { useState } from 'react';
import {
  suppliesRoutes,
  type SupplyItem,
} from '../../../../core/contract/supplies.contract';
import { useInventoryTexts } from '../../../i18n/texts/inventory.texts';
import { newRecordId } from '../../../services/api';
import { suppliesApi } from '../../../services/api/endpoints/supplies.api';
import { confirm } from '../../../shared/components/dialog';
import { useRouteForm, type RouteForm } from '../../../shared/components/form';
import { useAction } from '../../../shared/hooks';

export function useItemForm(
  item: SupplyItem | undefined,
  onSaved: () => void,
): RouteForm<Record<'name' | 'unit' | 'unitCost', string>> {
  const [id] = useState(newRecordId);
  const { name = '', unit = '', unitCost = '' } = item ?? {};
  return useRouteForm({
    schema: suppliesRoutes.createSupplyItem.body,
    values: { name, unit, unitCost },
    onSubmit: body =>
      item
        ? suppliesApi.editItem({ params: { id: item.id }, body })
        : suppliesApi.createItem({ body: { ...body, id } }),
    onSaved,
  });
}

/** Archives an item after asking, or restores an archived one. */
export function useItemArchive(onDone: () => void): (item: SupplyItem) => void {
  const t = useInventoryTexts();
  const [run] = useAction(async ({ id, name, archived }: SupplyItem) => {
    const action = async (): Promise<void> => {
      await suppliesApi.editItem({
        params: { id },
        body: { archived: !archived },
      });
    };
    const question = {
      title: name,
      message: t('archiveHint'),
      confirmLabel: t('archive'),
    };
    if (archived) {
      await action();
    } else if (
      !(await confirm({ ...question, icon: 'archive-outline', action }))
    ) {
      return;
    }
    onDone();
  });
  return run;
}
