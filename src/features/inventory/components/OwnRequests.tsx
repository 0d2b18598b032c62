import type { ReactElement } from 'react';
import { mayChangeRequest } from '../../../../core/contract/supplies.contract';
import { useInventoryTitles } from '../../../i18n/texts/inventory-titles.texts';
import { useInventoryTexts } from '../../../i18n/texts/inventory.texts';
import { openScreen } from '../../../services/navigation';
import {
  RecordList,
  rowsOf,
  type ListQuery,
} from '../../../shared/components/list';
import { useRequestActions } from '../hooks/useRequestActions';
import { useRequestLook } from '../hooks/useRequestLook';
import { useRequests } from '../hooks/useSupplies';
import { useUnsentRequests } from '../hooks/useUnsentRequests';

export function OwnRequests(): ReactElement {
  const t = useInventoryTexts();
  const titles = useInventoryTitles();
  const query = useRequests({});
  const lookOf = useRequestLook();
  const { open } = useRequestActions();
  const requests = rowsOf(query.data);
  const cards = [
    ...useUnsentRequests(requests),
    ...requests.map(request => ({
      ...lookOf(request),
      id: request.id,
      onPress: mayChangeRequest(request.status, false)
        ? () => open(request)
        : undefined,
    })),
  ];
  return (
    <RecordList
      query={query as ListQuery<never>}
      items={cards}
      action={{
        label: titles('newRequest'),
        icon: 'plus',
        onPress: () => openScreen('NewSupplyRequest'),
      }}
      countLabel={count => t('requests', { count })}
      empty={{
        icon: 'spray-bottle',
        title: t('noRequests'),
        hint: t('noRequestsHint'),
      }}
      card={card => card}
    />
  );
}
