import { workdayOf } from '../../../core/rules/workdays';
import { useCalendar } from './useCalendar';
import { useNow } from './useNow';

/** The company's current workday, as a date. */
export function useWorkday(): string {
  return workdayOf(useNow(), useCalendar());
}
