import { useState, type ReactElement, type ReactNode } from 'react';
import { useVisitTexts } from '../../../i18n/texts/visits.texts';
import {
  openScreen,
  useScreenParams,
  useSetScreenParams,
} from '../../../services/navigation';
import { RecordList } from '../../../shared/components/list';
import {
  DateRangeFilter,
  type DateRange,
  type Picked,
} from '../../../shared/components/pickers';
import { SegmentedTabs } from '../../../shared/components/ui';
import { useDebounced } from '../../../shared/hooks';
import { SiteFilter, useSites } from '../../sites';
import { VisitList } from '../components/VisitList';
import { useBoard, useVisits } from '../hooks/useVisits';
import { finishedWords } from '../visit-words';
import type { VisitsTab } from '../visits.feature';

const TABS: VisitsTab[] = ['tonight', 'past', 'sites'];

interface TabProps {
  top: ReactNode;
}

function Board({ top }: TabProps): ReactElement {
  const t = useVisitTexts();
  const { query, visits } = useBoard();
  return (
    <VisitList
      top={top}
      query={query}
      items={visits}
      countLabel={() => finishedWords(visits)}
      empty={{
        icon: 'weather-night',
        title: t('noneTonight'),
        hint: t('noneTonightHint'),
      }}
    />
  );
}

function PastVisits({ top }: TabProps): ReactElement {
  const t = useVisitTexts();
  const [site, setSite] = useState<Picked | null>(null);
  const [range, setRange] = useState<DateRange | null>(null);
  return (
    <VisitList
      top={top}
      query={useVisits({ siteId: site?.id, ...range })}
      filters={
        <>
          <SiteFilter value={site} onChange={setSite} />
          <DateRangeFilter clearable value={range} onChange={setRange} />
        </>
      }
      isFiltered={!!site || !!range}
      countLabel={count => t('count', { count })}
      empty={{
        icon: 'clipboard-outline',
        title: t('noVisits'),
        hint: t('noVisitsHint'),
      }}
    />
  );
}

function SiteHistories({ top }: TabProps): ReactElement {
  const t = useVisitTexts();
  const [search, setSearch] = useState('');
  return (
    <RecordList
      top={top}
      width="wide"
      query={useSites({ search: useDebounced(search) || undefined })}
      search={{
        value: search,
        onChange: setSearch,
        placeholder: t('findSite'),
      }}
      card={({ name, address }) => ({
        icon: 'chart-bar',
        title: name,
        details: [address],
      })}
      onOpen={({ id }) => openScreen('SiteHistory', { siteId: id })}
      empty={{
        icon: 'office-building-outline',
        title: t('noSites'),
        hint: t('noSitesHint'),
      }}
    />
  );
}

const views = { tonight: Board, past: PastVisits, sites: SiteHistories };

export function VisitsScreen(): ReactElement {
  const t = useVisitTexts();
  const asked = useScreenParams<'Visits'>()?.tab;
  const setParams = useSetScreenParams<'Visits'>();
  const tab = TABS.find(each => each === asked) ?? 'tonight';
  const Tab = views[tab];
  return (
    <Tab
      top={
        <SegmentedTabs
          tabs={TABS.map(value => ({ value, label: t(`tab_${value}`) }))}
          value={tab}
          onChange={next => setParams({ tab: next })}
        />
      }
    />
  );
}
