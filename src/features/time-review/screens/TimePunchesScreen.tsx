import { useState, type ReactElement } from 'react';
import { entryStatuses } from '../../../../core/contract/timeclock.contract';
import { useTimeReviewTexts } from '../../../i18n/texts/time-review.texts';
import { RecordList } from '../../../shared/components/list';
import {
  DateRangeFilter,
  PickFilter,
  type Picked,
} from '../../../shared/components/pickers';
import type { DateRange } from '../../../shared/components/pickers/range-presets';
import { EmployeeFilter } from '../../people';
import { SiteFilter } from '../../sites';
import { EntryCard } from '../components/EntryCard';
import { useEntryColumns } from '../hooks/useEntryColumns';
import { useEntryWords } from '../hooks/useEntryWords';
import { useTimeEntries } from '../hooks/useTimeEntries';

export function TimePunchesScreen(): ReactElement {
  const t = useTimeReviewTexts();
  const columns = useEntryColumns();
  const words = useEntryWords();
  const [employee, setEmployee] = useState<Picked | null>(null);
  const [site, setSite] = useState<Picked | null>(null);
  const [status, setStatus] = useState<Picked | null>(null);
  const [range, setRange] = useState<DateRange | null>(null);
  const query = useTimeEntries({
    userId: employee?.id,
    siteId: site?.id,
    status: entryStatuses.find(each => each === status?.id),
    ...range,
  });
  return (
    <RecordList
      query={query}
      filters={
        <>
          <EmployeeFilter value={employee} onChange={setEmployee} />
          <SiteFilter value={site} onChange={setSite} />
          <PickFilter
            label={t('status')}
            icon="flag-outline"
            options={entryStatuses.map(id => ({
              id,
              label: words.statusName(id),
            }))}
            value={status}
            onChange={setStatus}
          />
          <DateRangeFilter clearable value={range} onChange={setRange} />
        </>
      }
      isFiltered={!!(employee ?? site ?? status ?? range)}
      empty={{
        icon: 'clock-outline',
        title: t('emptyTitle'),
        hint: t('emptyHint'),
      }}
      renderItem={entry => <EntryCard entry={entry} />}
      columns={columns}
    />
  );
}
