import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { limits } from '../../../../core/contract/limits';
import { hasFence } from '../../../../core/contract/sites.contract';
import { useCommonTexts } from '../../../i18n';
import { useScheduleTitles } from '../../../i18n/texts/schedule-titles.texts';
import { useSiteTexts } from '../../../i18n/texts/sites.texts';
import { openScreen } from '../../../services/navigation';
import { useMe } from '../../../services/session';
import {
  FilterPills,
  RecordList,
  rowsOf,
} from '../../../shared/components/list';
import { loadMore } from '../../../shared/components/list/query-like';
import { FenceMap } from '../../../shared/components/map';
import { useDebounced, useIsWide } from '../../../shared/hooks';
import { useSites } from '../hooks/useSites';

type Shown = 'current' | 'archived' | 'mine' | 'all';

function openSite(siteId: string): void {
  openScreen('Site', { siteId });
}

export function SitesScreen(): ReactElement {
  const t = useSiteTexts();
  const titles = useScheduleTitles();
  const common = useCommonTexts();
  const me = useMe();
  const isManager = me.role === 'manager';
  const mapHeight = useIsWide() ? 320 : 220;
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState<Shown>(isManager ? 'current' : 'mine');
  const query = useSites({
    search: useDebounced(search),
    archived: shown === 'archived' ? 'true' : undefined,
    userId: shown === 'mine' ? me.id : undefined,
    limit: String(limits.largestPage),
  });
  // The map shows every site, so the pages follow one another unasked.
  useEffect(() => loadMore(query), [query]);
  const fences = useMemo(
    () => rowsOf(query.data).filter(hasFence),
    [query.data],
  );

  const choices: Shown[] = isManager
    ? ['current', 'archived']
    : ['mine', 'all'];
  const add = isManager
    ? ({
        label: titles('addSite'),
        icon: 'plus',
        onPress: () => openScreen('NewSite'),
      } as const)
    : undefined;
  return (
    <RecordList
      query={query}
      search={{ value: search, onChange: setSearch, placeholder: t('search') }}
      action={add}
      filters={
        <FilterPills
          value={shown}
          onChange={setShown}
          choices={choices.map(value => ({
            value,
            label: value === 'all' ? common(value) : t(value),
          }))}
        />
      }
      header={
        fences.length > 0 && (
          <FenceMap
            fences={fences}
            height={mapHeight}
            onPressFence={openSite}
          />
        )
      }
      countLabel={count => t('count', { count })}
      empty={
        shown === 'archived'
          ? { icon: 'archive-outline', title: t('noneArchived') }
          : {
              icon: 'office-building-outline',
              title: t('emptyTitle'),
              hint: t(isManager ? 'emptyHint' : 'emptyStaffHint'),
              action: add,
            }
      }
      onOpen={({ id }) => openSite(id)}
      card={site => ({
        icon: 'office-building-outline',
        title: site.name,
        details: [site.customerName, site.address],
      })}
      columns={[
        { title: titles('site'), flex: 2, cell: site => site.name },
        { title: titles('customer'), flex: 2, cell: site => site.customerName },
        { title: t('address'), flex: 3, cell: site => site.address },
        {
          title: t('radius'),
          width: 100,
          align: 'right',
          cell: site => (hasFence(site) ? `${site.radiusM} m` : ''),
        },
      ]}
    />
  );
}
