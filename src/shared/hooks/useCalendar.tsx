import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { CompanySettings } from '../../../core/contract/company.contract';
import {
  createFormat,
  showRefusalTimesIn,
  useLanguage,
  type Format,
} from '../../i18n';

export type Calendar = Pick<
  CompanySettings,
  'timezone' | 'weekStartsOn' | 'dayStartsAt'
>;

const deviceCalendar: Calendar = {
  timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  weekStartsOn: 1,
  dayStartsAt: '00:00',
};

const CalendarContext = createContext(deviceCalendar);

interface CalendarProviderProps {
  /** Until there is one, the device's time zone stands in. */
  company?: Calendar | null;
  children: ReactNode;
}

export function CalendarProvider({
  company,
  children,
}: CalendarProviderProps): ReactElement {
  const { timezone, weekStartsOn, dayStartsAt } = company ?? deviceCalendar;
  const calendar = useMemo(
    () => ({ timezone, weekStartsOn, dayStartsAt }),
    [timezone, weekStartsOn, dayStartsAt],
  );
  useEffect(() => showRefusalTimesIn(timezone), [timezone]);
  return <CalendarContext value={calendar}>{children}</CalendarContext>;
}

export function useCalendar(): Calendar {
  return useContext(CalendarContext);
}

const formats = new Map<string, Format>();

/** Formats in the company's time zone and the reader's language. */
export function useFormat(): Format {
  const { timezone } = useCalendar();
  const language = useLanguage();
  const key = `${language} ${timezone}`;
  const format = formats.get(key) ?? createFormat(language, timezone);
  formats.set(key, format);
  return format;
}
