import { useState, type ReactElement } from 'react';
import { useTimesheetTexts } from '../../../i18n/texts/timesheets.texts';
import { Column, Row } from '../../../shared/components/layout';
import { RecordList, SearchBox } from '../../../shared/components/list';
import { useDebounced, useIsWide } from '../../../shared/hooks';
import { useSheets, useTotals } from '../hooks/useTimesheets';
import { DayLegend } from './DayCell';
import { useFitsGrid } from './GridRows';
import { RangeTotals } from './RangeTotals';
import { SheetCard } from './SheetCard';
import { SheetGrid } from './SheetGrid';
import type { ViewProps } from './WithRange';

export function EmployeeSheets({
  range,
  top,
  footer,
}: ViewProps): ReactElement {
  const t = useTimesheetTexts();
  const isWide = useIsWide();
  const [search, setSearch] = useState('');
  const totals = useTotals(range).data;
  const Finder = isWide ? Row : Column;
  const listing = {
    top,
    footer,
    query: useSheets(range, useDebounced(search)),
    isFiltered: !!search.trim(),
    empty: {
      icon: 'table-clock',
      title: t('noTime'),
      hint: t('noTimeHint'),
    } as const,
    header: (
      <>
        {totals && <RangeTotals totals={totals} />}
        <Finder gap="md">
          <Column grow={isWide}>
            <SearchBox
              value={search}
              onChange={setSearch}
              placeholder={t('search')}
            />
          </Column>
          <DayLegend />
        </Finder>
      </>
    ),
  };
  return useFitsGrid(range) ? (
    <SheetGrid {...listing} range={range} />
  ) : (
    <RecordList
      {...listing}
      width="wide"
      keyOf={({ userId }) => userId}
      renderItem={sheet => <SheetCard sheet={sheet} {...range} />}
    />
  );
}
