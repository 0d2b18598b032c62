import { useState, type ComponentProps, type ReactElement } from 'react';
import type { ServiceLog } from '../../../../core/contract/service-logs.contract';
import { workdayOf } from '../../../../core/rules/workdays';
import { useMe } from '../../../services/session';
import { RecordList } from '../../../shared/components/list';
import {
  DateRangeFilter,
  type DateRange,
  type Picked,
} from '../../../shared/components/pickers';
import { useCalendar, useFormat } from '../../../shared/hooks';
import { SiteFilter } from '../../sites';
import { useLogs, type LogFilter } from '../hooks/useLogs';
import { LogCard } from './LogCard';

interface LogListProps extends Pick<
  ComponentProps<typeof RecordList<ServiceLog>>,
  'hero' | 'header' | 'filters' | 'action' | 'empty' | 'countLabel'
> {
  /** What the pills in `filters` stand for. */
  only?: LogFilter;
}

/** Logs under their days, newest first, with filters for the site and the dates. */
export function LogList({
  only,
  filters,
  ...list
}: LogListProps): ReactElement {
  const format = useFormat();
  const calendar = useCalendar();
  const me = useMe();
  const [site, setSite] = useState<Picked | null>(null);
  const [range, setRange] = useState<DateRange | null>(null);
  const query = useLogs({
    ...only,
    siteId: site?.id,
    from: range?.from,
    to: range?.to,
  });
  return (
    <RecordList
      {...list}
      query={query}
      isFiltered={!!(only ?? site ?? range)}
      filters={
        <>
          {filters}
          <SiteFilter
            value={site}
            onChange={setSite}
            userId={me.role === 'staff' ? me.id : undefined}
          />
          <DateRangeFilter clearable value={range} onChange={setRange} />
        </>
      }
      groupOf={({ performedAt }: ServiceLog) =>
        format.relativeDay(workdayOf(Date.parse(performedAt), calendar))
      }
      renderItem={log => <LogCard log={log} />}
    />
  );
}
