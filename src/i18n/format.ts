import type { Language } from '../../core/contract/language';
import { addDays } from '../../core/rules/dates';
import { HOUR_MS, MINUTE_MS } from '../../core/rules/durations';
import { localeOf } from './language';
import { commonText } from './texts/common.texts';

/** An ISO instant or milliseconds. Where only a day is shown, also a date: `2027-01-31`. */
export type Moment = string | number;

export interface Format {
  /** 6:05 PM */
  time: (instant: Moment) => string;
  /** 6:05 PM, from `18:05` */
  wallTime: (time: string) => string;
  /** Mon, Feb 8, with the year when it is not this one */
  day: (moment: Moment) => string;
  /** Feb 8, 2027 */
  date: (moment: Moment) => string;
  /** Mon */
  weekday: (moment: Moment) => string;
  /** Monday, from 1 */
  weekdayName: (weekday: number, length?: 'long' | 'short') => string;
  /** Today, Yesterday, Tomorrow, or the day */
  relativeDay: (moment: Moment, now?: number) => string;
  /** Mon, Feb 8, 6:05 PM */
  dayTime: (instant: Moment) => string;
  /** 10:00 PM – 6:00 AM */
  timeRange: (start: Moment, end: Moment) => string;
  /** Feb 8 – Feb 14 */
  dayRange: (from: Moment, to: Moment) => string;
  /** 8:05, from seconds */
  duration: (seconds: number) => string;
  /** 8 h 5 min, from seconds */
  durationInWords: (seconds: number) => string;
  /** just now, 5 min ago, in 2 h; beyond a day, the day */
  relative: (instant: Moment, now?: number) => string;
  /** 900 m, 1.2 km */
  distance: (metres: number) => string;
  /** $1,082.50; a rate keeps up to four decimals */
  money: (amount: string | number) => string;
  /** 1,250.5 */
  quantity: (amount: number) => string;
  /** +3, −3, 0 */
  signed: (amount: number) => string;
  /** The calendar date of an instant: `2027-02-08` */
  dateOf: (moment: Moment) => string;
}

const dateStyles = {
  time: { hour: 'numeric', minute: '2-digit' },
  day: { weekday: 'short', month: 'short', day: 'numeric' },
  dayOfYear: {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    year: 'numeric',
  },
  monthDay: { month: 'short', day: 'numeric' },
  date: { month: 'short', day: 'numeric', year: 'numeric' },
  short: { weekday: 'short' },
  long: { weekday: 'long' },
  digits: { year: 'numeric', month: '2-digit', day: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const A_MONDAY = '2024-01-01';

// Building a formatter costs far more than using one, and lists use thousands.
const dateFormatters = new Map<string, Intl.DateTimeFormat>();

function dateFormatter(
  locale: string,
  style: keyof typeof dateStyles,
  timeZone?: string,
): Intl.DateTimeFormat {
  const key = `${locale} ${style} ${timeZone}`;
  const formatter =
    dateFormatters.get(key) ??
    new Intl.DateTimeFormat(locale, { ...dateStyles[style], timeZone });
  dateFormatters.set(key, formatter);
  return formatter;
}

const REMEMBERED_TEXTS = 2_000;

// Using one is slow too, and the rows of a list repeat the same days and hours.
const dateTexts = new Map<string, string>();

function dateText(
  moment: Moment,
  locale: string,
  style: keyof typeof dateStyles,
  timeZone?: string,
): string {
  const key = `${locale} ${style} ${timeZone} ${moment}`;
  if (dateTexts.size >= REMEMBERED_TEXTS) {
    dateTexts.clear();
  }
  const text =
    dateTexts.get(key) ??
    dateFormatter(locale, style, timeZone).format(new Date(moment));
  dateTexts.set(key, text);
  return text;
}

const amounts = new Intl.NumberFormat('en-US', { maximumFractionDigits: 3 });
const dollars = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
  maximumFractionDigits: 4,
});

function isCalendarDate(moment: Moment): moment is string {
  return typeof moment === 'string' && moment.length === 10;
}

function hoursAndMinutes(seconds: number): [number, number] {
  const minutes = Math.round(Math.abs(seconds) / 60);
  return [Math.floor(minutes / 60), minutes % 60];
}

/** Words values for a reader. Without a time zone, instants are in the device's. */
export function createFormat(language: Language, timezone?: string): Format {
  const locale = localeOf(language);

  function show(moment: Moment, style: keyof typeof dateStyles): string {
    const zone = isCalendarDate(moment) ? 'UTC' : timezone;
    return dateText(moment, locale, style, zone);
  }

  function dateOf(moment: Moment): string {
    if (isCalendarDate(moment)) {
      return moment;
    }
    return dateText(moment, 'en-US', 'digits', timezone).replace(
      /(\d+)\/(\d+)\/(\d+)/,
      '$3-$1-$2',
    );
  }

  function isThisYear(moment: Moment): boolean {
    const thisMinute = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
    return dateOf(moment).startsWith(dateOf(thisMinute).slice(0, 4));
  }

  const format: Format = {
    dateOf,
    time: instant => show(instant, 'time'),
    wallTime: time =>
      dateFormatter(locale, 'time', 'UTC').format(
        new Date(`${A_MONDAY}T${time}:00Z`),
      ),
    day: moment => show(moment, isThisYear(moment) ? 'day' : 'dayOfYear'),
    date: moment => show(moment, 'date'),
    weekday: moment => show(moment, 'short'),
    weekdayName: (weekday, length = 'long') =>
      show(addDays(A_MONDAY, weekday - 1), length),
    relativeDay: (moment, now = Date.now()) => {
      const today = dateOf(now);
      const name = (['yesterday', 'today', 'tomorrow'] as const).find(
        (_, at) => addDays(today, at - 1) === dateOf(moment),
      );
      return name ? commonText(name) : format.day(moment);
    },
    dayTime: instant => `${format.day(instant)}, ${format.time(instant)}`,
    timeRange: (start, end) => `${format.time(start)} – ${format.time(end)}`,
    dayRange: (from, to) => {
      const style = isThisYear(from) && isThisYear(to) ? 'monthDay' : 'date';
      return dateOf(from) === dateOf(to)
        ? format.day(from)
        : `${show(from, style)} – ${show(to, style)}`;
    },
    duration: seconds => {
      const [hours, minutes] = hoursAndMinutes(seconds);
      const sign = seconds < 0 && hours + minutes > 0 ? '−' : '';
      return `${sign}${hours}:${String(minutes).padStart(2, '0')}`;
    },
    durationInWords: seconds => {
      const [hours, minutes] = hoursAndMinutes(seconds);
      if (hours === 0) {
        return `${minutes} min`;
      }
      return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
    },
    relative: (instant, now = Date.now()) => {
      const ahead = new Date(instant).getTime() - now;
      const gap = Math.abs(ahead);
      if (gap < MINUTE_MS) {
        return commonText('justNow');
      }
      if (gap >= 24 * HOUR_MS) {
        return format.day(instant);
      }
      const span =
        gap < HOUR_MS
          ? `${Math.floor(gap / MINUTE_MS)} min`
          : `${Math.floor(gap / HOUR_MS)} h`;
      return commonText(ahead > 0 ? 'fromNow' : 'ago', { span });
    },
    distance: metres =>
      Math.round(metres) < 1000
        ? `${Math.round(metres)} m`
        : `${amounts.format(Math.round(metres / 100) / 10)} km`,
    money: amount => dollars.format(Number(amount)),
    quantity: amount => amounts.format(amount).replace('-', '−'),
    signed: amount => `${amount > 0 ? '+' : ''}${format.quantity(amount || 0)}`,
  };
  return format;
}
