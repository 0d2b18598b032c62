import { useEffect, type ReactNode } from 'react';
import { timesheetsRoutes } from '../../../../core/contract/timesheets.contract';
import {
  rangeToClose,
  type PayRange,
} from '../../../../core/rules/hours/pay-ranges';
import {
  useScreenParams,
  useSetScreenParams,
} from '../../../services/navigation';
import { Loaded, rowsOf } from '../../../shared/components/list';
import { useCalendar } from '../../../shared/hooks';
import { useWorkday } from '../../../shared/hooks/useWorkday';
import { usePayPeriods } from '../hooks/useTimesheets';

export interface RangeProps {
  range: PayRange;
}

export interface ViewProps extends RangeProps {
  /** The tabs and dates that the timesheets' views share. */
  top: ReactNode;
  /** What they can all do with those dates. */
  footer: ReactNode;
}

/**
 * Gives the dates in the screen's URL. Without any, it puts there the period that is due to be closed,
 * so that the screen stays on that period after it is locked.
 */
export function WithRange({
  children,
}: {
  children: (range: PayRange) => ReactNode;
}): ReactNode {
  const { from = '', to = '' } = useScreenParams<'PayPeriods'>();
  const setParams = useSetScreenParams<'PayPeriods'>();
  const periods = usePayPeriods();
  const today = useWorkday();
  const { weekStartsOn } = useCalendar();
  const isGiven =
    timesheetsRoutes.getTimesheetTotals.query.isValidSync({ from, to }) &&
    from <= to;

  useEffect(() => {
    if (!isGiven && periods.data && !periods.isFetching) {
      setParams(rangeToClose(rowsOf(periods.data), today, weekStartsOn));
    }
  }, [
    isGiven,
    periods.data,
    periods.isFetching,
    setParams,
    today,
    weekStartsOn,
  ]);

  return isGiven ? (
    children({ from, to })
  ) : (
    <Loaded query={{ ...periods, data: undefined }}>{() => null}</Loaded>
  );
}
