import { useState, type ReactElement } from 'react';
import {
  bidStatuses,
  type BidStatus,
  type Prospect,
} from '../../../../core/contract/bids.contract';
import { useCommonTexts } from '../../../i18n';
import { useBidTitles } from '../../../i18n/texts/bid-titles.texts';
import { bidText, useBidTexts } from '../../../i18n/texts/bids.texts';
import { openScreen } from '../../../services/navigation';
import { FilterPills, RecordList } from '../../../shared/components/list';
import { StatusTag, type StatusTagProps } from '../../../shared/components/ui';
import { useDebounced, useFormat } from '../../../shared/hooks';
import { bidTones } from '../bid-look';
import { useProspects } from '../hooks/useBids';

type Shown = 'all' | BidStatus | 'archived';

function tagOf({ bidStatus }: Prospect): StatusTagProps {
  const status = bidStatus ?? 'none';
  return { label: bidText(`status_${status}`), tone: bidTones[status] };
}

function drawStatus(prospect: Prospect): ReactElement {
  return <StatusTag {...tagOf(prospect)} />;
}

export function ProspectsScreen(): ReactElement {
  const t = useBidTexts();
  const titles = useBidTitles();
  const common = useCommonTexts();
  const f = useFormat();
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState<Shown>('all');
  const query = useProspects({
    search: useDebounced(search),
    bidStatus: bidStatuses.find(status => status === shown),
    archived: shown === 'archived' ? 'true' : undefined,
  });
  const add = {
    label: titles('newWalkthrough'),
    icon: 'plus',
    onPress: () => openScreen('NewWalkthrough'),
  } as const;
  const priceOf = ({ monthlyPrice }: Prospect): string =>
    monthlyPrice ? f.money(monthlyPrice) : '';
  return (
    <RecordList
      query={query}
      search={{ value: search, onChange: setSearch, placeholder: t('search') }}
      action={add}
      filters={
        <FilterPills<Shown>
          value={shown}
          onChange={setShown}
          choices={[
            { value: 'all', label: common('all') },
            ...bidStatuses.map(value => ({
              value,
              label: t(`status_${value}`),
            })),
            { value: 'archived', label: t('archived') },
          ]}
        />
      }
      isFiltered={shown !== 'all'}
      countLabel={count => t('count', { count })}
      empty={{
        icon: 'file-sign',
        title: t('emptyTitle'),
        hint: t('emptyHint'),
        action: add,
      }}
      onOpen={({ id }) => openScreen('Prospect', { prospectId: id })}
      card={prospect => ({
        icon: 'domain',
        title: prospect.name,
        details: [prospect.address],
        value: priceOf(prospect),
        status: tagOf(prospect),
      })}
      columns={[
        { title: titles('prospect'), flex: 2, cell: ({ name }) => name },
        { title: t('address'), flex: 3, cell: ({ address }) => address },
        { title: t('monthlyPrice'), width: 150, align: 'right', cell: priceOf },
        {
          title: t('status'),
          width: 150,
          cell: drawStatus,
        },
      ]}
    />
  );
}
