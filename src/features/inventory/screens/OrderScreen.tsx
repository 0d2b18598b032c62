import type { ReactElement } from 'react';
import {
  isOrderOpen,
  type SupplyOrder,
} from '../../../../core/contract/inventory.contract';
import { useInventoryTitles } from '../../../i18n/texts/inventory-titles.texts';
import { useInventoryTexts } from '../../../i18n/texts/inventory.texts';
import {
  openScreen,
  useScreenParams,
  useScreenTitle,
} from '../../../services/navigation';
import { TotalLine } from '../../../shared/components/form';
import { Column, Page, Row, Section } from '../../../shared/components/layout';
import { Loaded, RecordCard } from '../../../shared/components/list';
import {
  Button,
  Callout,
  Card,
  Fact,
  MenuRow,
  RowGroup,
  StatusTag,
} from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { useAmountWords } from '../hooks/useAmountWords';
import { useOrder, useOrderActions } from '../hooks/useStock';
import { linesBySite, orderTones } from '../order-look';

function OrderPage({ order }: { order: SupplyOrder }): ReactElement {
  const t = useInventoryTexts();
  const titles = useInventoryTitles();
  const f = useFormat();
  const amount = useAmountWords();
  const { id: orderId, status, placedAt, receivedAt } = order;
  const { place, isPlacing, cancel, undoReceipt } = useOrderActions(orderId);
  const isDraft = status === 'draft';
  useScreenTitle(t('orderNumber', { number: order.number }));

  const footer = isOrderOpen(status) && (
    <Row wrap>
      <Button
        grow
        variant={isDraft ? 'secondary' : 'primary'}
        label={titles('receiveOrder')}
        onPress={() => openScreen('ReceiveSupplyOrder', { orderId })}
      />
      {isDraft && (
        <Button grow label={t('place')} busy={isPlacing} onPress={place} />
      )}
    </Row>
  );
  return (
    <Page width="form" footer={footer}>
      <Card>
        <Column gap="sm">
          <Row>
            <StatusTag label={t(`order_${status}`)} tone={orderTones[status]} />
          </Row>
          <Fact label={t('created')} value={f.dayTime(order.createdAt)} />
          <Fact
            label={t('order_placed')}
            value={placedAt && f.dayTime(placedAt)}
          />
          <Fact
            label={t('order_received')}
            value={receivedAt && f.dayTime(receivedAt)}
          />
        </Column>
      </Card>
      {isDraft && <Callout tone="blue" message={t('placeHint')} />}
      {linesBySite(order.lines).map(({ siteId, siteName, lines }) => (
        <Section key={siteId} title={siteName}>
          {lines.map(
            ({ itemId, itemName, qty, receivedQty, unit, unitCost }) => (
              <RecordCard
                key={itemId}
                icon="spray-bottle"
                title={itemName}
                value={amount(receivedQty ?? qty, unit)}
                details={[`${f.money(unitCost)} / ${unit}`]}
                status={
                  (receivedQty ?? qty) === qty
                    ? undefined
                    : {
                        label: t('orderedAmount', {
                          amount: amount(qty, unit),
                        }),
                        tone: 'amber',
                      }
                }
              />
            ),
          )}
        </Section>
      ))}
      <TotalLine
        label={t('total')}
        value={f.money(order.total)}
        tone={status === 'cancelled' ? 'grey' : 'green'}
      />
      {isOrderOpen(status) && (
        <RowGroup>
          <MenuRow
            icon="pencil-outline"
            label={titles('editOrder')}
            onPress={() => openScreen('EditSupplyOrder', { orderId })}
          />
          <MenuRow
            icon="cancel"
            tone="red"
            label={t('cancelOrder')}
            onPress={cancel}
          />
        </RowGroup>
      )}
      {status === 'received' && (
        <RowGroup>
          <MenuRow icon="undo" label={t('undoReceipt')} onPress={undoReceipt} />
        </RowGroup>
      )}
    </Page>
  );
}

export function OrderScreen(): ReactElement {
  const { orderId } = useScreenParams<'SupplyOrder'>();
  return (
    <Loaded query={useOrder(orderId)}>
      {order => <OrderPage order={order} />}
    </Loaded>
  );
}
