import { calendarDate } from '../../../../core/contract/fields';
import { firstDayOfWeek } from '../../../../core/rules/dates';
import {
  useScreenParams,
  useSetScreenParams,
} from '../../../services/navigation';
import { useCalendar } from '../../../shared/hooks';
import { useWorkday } from '../../../shared/hooks/useWorkday';

const date = calendarDate().required();

/** The first day of the week on show, which lives in the URL. */
export function useShownWeek(): [string, (firstDay: string) => void] {
  const { week } = useScreenParams<'Schedule'>();
  const setParams = useSetScreenParams<'Schedule'>();
  const today = useWorkday();
  const day = date.isValidSync(week) ? week : today;
  return [
    firstDayOfWeek(day, useCalendar().weekStartsOn),
    firstDay => setParams({ week: firstDay }),
  ];
}
