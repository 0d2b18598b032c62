import type { ReactElement } from 'react';
import { calendarDate } from '../../../../core/contract/fields';
import {
  entryStatuses,
  type EntryStatus,
} from '../../../../core/contract/timeclock.contract';
import { useTimeReviewTexts } from '../../../i18n/texts/time-review.texts';
import {
  openScreen,
  useScreenParams,
  useSetScreenParams,
} from '../../../services/navigation';
import { RecordList } from '../../../shared/components/list';
import {
  DateRangeFilter,
  PickFilter,
  useRangePresets,
  type Picked,
} from '../../../shared/components/pickers';
import { Button } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { TimeViews, WhoAndWhereFilters } from '../components/TimeViews';
import { TotalsStrip } from '../components/TotalsStrip';
import { suitsBulkApproval } from '../entry-facts';
import { useBulkApproval } from '../hooks/useBulkApproval';
import { useMayDecide } from '../hooks/useDecisions';
import { useEntryLook } from '../hooks/useEntryLook';
import {
  useEntryTotals,
  useLastPayPeriod,
  useTimeEntries,
  type EntryFilter,
} from '../hooks/useReviewQueries';

const date = calendarDate().required();

function useFilterInUrl(): EntryFilter {
  const { userId, siteId, status, from, to } = useScreenParams<'TimePunches'>();
  const { last14Days } = useRangePresets();
  return {
    userId,
    siteId,
    status: entryStatuses.find(each => each === status),
    ...(date.isValidSync(from) && date.isValidSync(to)
      ? { from, to }
      : last14Days),
  };
}

export function TimePunchesScreen(): ReactElement {
  const t = useTimeReviewTexts();
  const format = useFormat();
  const filter = useFilterInUrl();
  const setFilter = useSetScreenParams<'TimePunches'>();
  const totals = useEntryTotals(filter);
  const lastPayPeriod = useLastPayPeriod();
  const mayDecide = useMayDecide();
  const { approveSelected, approveUnflagged } = useBulkApproval();

  const { userId, siteId, status, from, to } = filter;
  const unflagged = totals?.approvable ?? 0;
  const optionOf = (id: EntryStatus): Picked => ({
    id,
    label: t(`status_${id}`),
  });

  return (
    <RecordList
      query={useTimeEntries(filter)}
      {...useEntryLook()}
      top={<TimeViews view="TimePunches" {...{ userId, siteId }} />}
      filters={
        <>
          <DateRangeFilter
            value={{ from, to }}
            onChange={setFilter}
            extraPresets={
              lastPayPeriod && [{ ...lastPayPeriod, label: t('lastPayPeriod') }]
            }
          />
          <WhoAndWhereFilters {...{ userId, siteId }} onChange={setFilter} />
          <PickFilter
            label={t('status')}
            icon="flag-outline"
            options={entryStatuses.map(optionOf)}
            value={status ? optionOf(status) : null}
            onChange={picked => setFilter({ status: picked?.id })}
          />
        </>
      }
      isFiltered={!!(userId ?? siteId ?? status)}
      header={!!totals?.count && <TotalsStrip totals={totals} />}
      empty={{
        icon: 'clock-outline',
        title: t('emptyTitle'),
        hint: t('emptyHint'),
      }}
      groupOf={({ workday }) => format.relativeDay(workday)}
      onOpen={({ id }) => openScreen('TimeEntry', { entryId: id })}
      bulk={{
        label: count => t('approveSelected', { count }),
        canSelect: entry => suitsBulkApproval(entry) && mayDecide(entry),
        onPress: approveSelected,
      }}
      footer={
        unflagged > 0 && (
          <Button
            variant="green"
            icon="check-all"
            label={t('approveUnflagged', { count: unflagged })}
            onPress={() => approveUnflagged(filter, unflagged)}
          />
        )
      }
    />
  );
}
