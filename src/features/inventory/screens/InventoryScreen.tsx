import { useState, type ReactElement } from 'react';
import { useInventoryTexts } from '../../../i18n/texts/inventory.texts';
import {
  useScreenParams,
  useSetScreenParams,
} from '../../../services/navigation';
import { useMe } from '../../../services/session';
import { RecordList, rowsOf } from '../../../shared/components/list';
import type { Picked } from '../../../shared/components/pickers';
import { SegmentedTabs } from '../../../shared/components/ui';
import { SiteFilter, siteOption, useSites } from '../../sites';
import { OrdersTab } from '../components/OrdersTab';
import { OwnRequests } from '../components/OwnRequests';
import { RequestsTab } from '../components/RequestsTab';
import { ReconcileTab, StockTab } from '../components/SiteTabs';
import { usePendingCount } from '../hooks/useSupplies';

const TABS = ['requests', 'orders', 'stock', 'reconcile'] as const;

function ManagerInventory(): ReactElement {
  const t = useInventoryTexts();
  const params = useScreenParams<'Inventory'>();
  const setParams = useSetScreenParams<'Inventory'>();
  const pending = usePendingCount();
  const firstSite = useSites({ limit: '1' });
  const [picked, setPicked] = useState<Picked | null>(null);
  const site = picked ?? rowsOf(firstSite.data).map(siteOption)[0];
  const tab = TABS.find(name => name === params.tab) ?? 'requests';

  const tabs = (
    <SegmentedTabs
      value={tab}
      onChange={chosen => setParams({ tab: chosen })}
      tabs={TABS.map(value => ({
        value,
        label: t(`tab_${value}`),
        count: value === 'requests' ? pending : undefined,
      }))}
    />
  );
  if (tab === 'requests') {
    return <RequestsTab tabs={tabs} />;
  }
  if (tab === 'orders') {
    return <OrdersTab tabs={tabs} />;
  }
  if (!site) {
    return (
      <RecordList
        query={firstSite}
        top={tabs}
        width="wide"
        empty={{
          icon: 'office-building-outline',
          title: t('noSites'),
          hint: t('noSitesHint'),
        }}
      />
    );
  }
  const SiteTab = tab === 'stock' ? StockTab : ReconcileTab;
  return (
    <SiteTab
      tabs={tabs}
      siteId={site.id}
      sitePicker={
        <SiteFilter value={site} onChange={setPicked} clearable={false} />
      }
    />
  );
}

export function InventoryScreen(): ReactElement {
  return useMe().role === 'manager' ? <ManagerInventory /> : <OwnRequests />;
}
