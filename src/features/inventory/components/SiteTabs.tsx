import type { ReactElement, ReactNode } from 'react';
import type {
  Reconciliation,
  Stock,
} from '../../../../core/contract/inventory.contract';
import { useInventoryTitles } from '../../../i18n/texts/inventory-titles.texts';
import { useInventoryTexts } from '../../../i18n/texts/inventory.texts';
import { openScreen } from '../../../services/navigation';
import { RecordList } from '../../../shared/components/list';
import type { StatusTagProps } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { useAmountWords } from '../hooks/useAmountWords';
import { useCounts, useStock } from '../hooks/useStock';
import { statusCell } from './status-cell';

interface SiteTabProps {
  tabs: ReactNode;
  siteId: string;
  sitePicker: ReactNode;
}

export function StockTab({
  tabs,
  siteId,
  sitePicker,
}: SiteTabProps): ReactElement {
  const t = useInventoryTexts();
  const titles = useInventoryTitles();
  const amount = useAmountWords();
  const heldOf = ({ qty, unit }: Stock): string => amount(qty, unit);
  return (
    <RecordList
      query={useStock(siteId)}
      keyOf={({ itemId }) => itemId}
      top={tabs}
      filters={sitePicker}
      action={{
        label: titles('items'),
        icon: 'spray-bottle',
        variant: 'secondary',
        onPress: () => openScreen('SupplyItems'),
      }}
      countLabel={count => t('items', { count })}
      empty={{
        icon: 'package-variant',
        title: t('noStock'),
        hint: t('noStockHint'),
      }}
      card={stock => ({
        icon: 'package-variant',
        title: stock.itemName,
        value: heldOf(stock),
      })}
      columns={[
        { title: t('item'), flex: 3, cell: stock => stock.itemName },
        { title: t('inStock'), align: 'right', cell: heldOf },
      ]}
    />
  );
}

export function ReconcileTab({
  tabs,
  siteId,
  sitePicker,
}: SiteTabProps): ReactElement {
  const t = useInventoryTexts();
  const titles = useInventoryTitles();
  const f = useFormat();
  const sizeOf = ({ lines }: Reconciliation): string =>
    t('items', { count: lines.length });

  function outcomeOf({ lines, undone }: Reconciliation): StatusTagProps {
    const count = lines.filter(({ variance }) => variance !== 0).length;
    if (undone) {
      return { label: t('undone'), tone: 'grey' };
    }
    return count > 0
      ? { label: t('variances', { count }), tone: 'amber' }
      : { label: t('noVariance'), tone: 'green' };
  }

  return (
    <RecordList
      query={useCounts(siteId)}
      top={tabs}
      filters={sitePicker}
      action={{
        label: titles('newCount'),
        icon: 'plus',
        onPress: () => openScreen('NewCount', { siteId }),
      }}
      countLabel={count => t('counts', { count })}
      empty={{
        icon: 'clipboard-list-outline',
        title: t('noCounts'),
        hint: t('noCountsHint'),
      }}
      onOpen={({ id }) => openScreen('Count', { countId: id })}
      card={count => ({
        icon: 'clipboard-list-outline',
        tone: outcomeOf(count).tone,
        title: f.dayTime(count.countedAt),
        details: [count.countedByName, sizeOf(count)],
        status: outcomeOf(count),
      })}
      columns={[
        { title: t('countedAt'), cell: count => f.dayTime(count.countedAt) },
        { title: t('countedBy'), cell: count => count.countedByName },
        { title: titles('items'), cell: sizeOf },
        {
          title: t('status'),
          width: 180,
          cell: count => statusCell(outcomeOf(count)),
        },
      ]}
    />
  );
}
