import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  requestStatuses,
  type RequestStatus,
  type SupplyRequest,
} from '../../../../core/contract/supplies.contract';
import { useInventoryTitles } from '../../../i18n/texts/inventory-titles.texts';
import { useInventoryTexts } from '../../../i18n/texts/inventory.texts';
import { openScreen } from '../../../services/navigation';
import { Row } from '../../../shared/components/layout';
import {
  FilterPills,
  RecordList,
  rowsOf,
  type BulkAction,
} from '../../../shared/components/list';
import { Button, joinDetails } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { useRequestActions } from '../hooks/useRequestActions';
import { useRequestLook } from '../hooks/useRequestLook';
import { useRequests } from '../hooks/useSupplies';
import { useUnsentRequests } from '../hooks/useUnsentRequests';
import { statusCell } from './status-cell';
import { UnsentRequests } from './UnsentRequests';

interface RequestsTabProps {
  tabs: ReactNode;
}

export function RequestsTab({ tabs }: RequestsTabProps): ReactElement {
  const t = useInventoryTexts();
  const titles = useInventoryTitles();
  const f = useFormat();
  const [status, setStatus] = useState<RequestStatus>('pending');
  const query = useRequests({ status });
  const unsent = useUnsentRequests(rowsOf(query.data));
  const lookOf = useRequestLook();
  const { approve, reject, approveSeveral, merge, open } = useRequestActions();
  const isPending = status === 'pending';
  const hasApproved =
    rowsOf(useRequests({ status: 'approved' }, isPending).data).length > 0;

  const bulks: Partial<Record<RequestStatus, BulkAction<SupplyRequest>>> = {
    pending: {
      label: count => t('approveSeveral', { count }),
      onPress: approveSeveral,
    },
    approved: {
      label: count => t('merge', { count }),
      icon: 'cart-outline',
      onPress: merge,
    },
  };
  const answers = (request: SupplyRequest): ReactElement => (
    <Row style={styles.answers}>
      <Button
        grow
        variant="secondary"
        label={t('reject')}
        spokenLabel={t('rejectThis', { name: request.itemName })}
        onPress={() => reject(request)}
      />
      <Button
        grow
        variant="green"
        label={t('approve')}
        spokenLabel={t('approveThis', { name: request.itemName })}
        onPress={() => approve(request)}
      />
    </Row>
  );

  return (
    <RecordList
      query={query}
      top={tabs}
      action={{
        label: titles('newRequest'),
        icon: 'plus',
        variant: 'secondary',
        onPress: () => openScreen('NewSupplyRequest'),
      }}
      filters={
        <FilterPills
          value={status}
          onChange={setStatus}
          choices={requestStatuses.map(value => ({
            value,
            label: t(`status_${value}`),
          }))}
        />
      }
      header={<UnsentRequests cards={unsent} />}
      countLabel={count => t('requests', { count })}
      empty={
        isPending
          ? {
              icon: 'check-all',
              tone: 'green',
              title: t('nonePending'),
              hint: t(hasApproved ? 'approvedHint' : 'nonePendingHint'),
              action: hasApproved
                ? {
                    label: t('orderApproved'),
                    icon: 'cart-outline',
                    onPress: () => setStatus('approved'),
                  }
                : undefined,
            }
          : {
              icon: 'spray-bottle',
              title: t('noneLikeThat'),
              hint: t('nonePendingHint'),
            }
      }
      bulk={bulks[status]}
      onOpen={open}
      card={request => ({
        ...lookOf(request),
        actions: isPending && answers(request),
      })}
      columns={[
        {
          title: t('item'),
          flex: 3,
          cell: ({ itemName, reason }) => joinDetails(itemName, reason),
        },
        {
          title: t('quantity'),
          flex: 1.5,
          align: 'right',
          cell: request => lookOf(request).value,
        },
        { title: t('site'), flex: 3, cell: request => request.siteName },
        {
          title: t('requested'),
          flex: 3,
          cell: request =>
            joinDetails(
              request.requestedByName,
              f.relativeDay(request.requestedAt),
            ),
        },
        {
          title: t('status'),
          width: 240,
          interactive: isPending,
          cell: request =>
            isPending ? answers(request) : statusCell(lookOf(request).status),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  answers: { width: '100%' },
});
