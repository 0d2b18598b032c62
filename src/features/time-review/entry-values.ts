import { Refusal } from '../../../core/contract/refusal';
import type {
  Interval,
  TimeEntry,
} from '../../../core/contract/timeclock.contract';
import { addDays } from '../../../core/rules/dates';
import { MINUTE_MS, toIso } from '../../../core/rules/durations';
import { instantsAt, wallTimeOf } from '../../../core/rules/workdays';
import type { Picked } from '../../shared/components/pickers';
import { paidSeconds } from './entry-facts';

/** Wall times, such as `23:30`. The day follows from the entry. */
export interface TypedBreak {
  start: string;
  end: string;
}

export interface TypedEntry {
  siteId: Picked | null;
  start: string;
  end: string;
  breaks: TypedBreak[];
}

export interface EntryFormValues extends TypedEntry {
  userId: Picked | null;
  reason: string;
  approve: boolean;
}

export function typedEntryOf(entry: TimeEntry, zone: string): TypedEntry {
  const wall = (instant: string): string =>
    wallTimeOf(Date.parse(instant), zone).time;
  return {
    siteId: { id: entry.siteId, label: entry.siteName },
    start: entry.start ?? '',
    end: entry.end ?? '',
    breaks: entry.breaks.map(({ start, end }) => ({
      start: wall(start),
      end: wall(end),
    })),
  };
}

/** When the wall clock next shows `time`, from the minute of `start` on: twice, if the clocks go back then. */
function nextShown(start: string, time: string, zone: string): number[] {
  const from = Date.parse(start);
  const { date } = wallTimeOf(from, zone);
  const sameDay = instantsAt(date, time, zone)
    .filter(instant => instant > from - MINUTE_MS)
    .map(instant => Math.max(instant, from));
  return sameDay.length > 0
    ? sameDay
    : instantsAt(addDays(date, 1), time, zone);
}

/** In the hour that the clocks repeat, a break is read the shortest way, so that nobody loses that hour's pay. */
function placeBreak(from: string, pause: TypedBreak, zone: string): Interval {
  const starts = nextShown(from, pause.start, zone);
  const ends = nextShown(from, pause.end, zone);
  const first = Math.min(...starts);
  const end = ends.find(each => each > first) ?? Math.min(...ends);
  const start = Math.max(first, ...starts.filter(each => each < end));
  return { start: toIso(start), end: toIso(end) };
}

/** The date on which the wall clock next shows `time`. */
export function dateAfter(start: string, time: string, zone: string): string {
  return wallTimeOf(Math.min(...nextShown(start, time, zone)), zone).date;
}

/** The date on which the wall clock last showed `time`. */
export function dateBefore(end: string, time: string, zone: string): string {
  return addDays(dateAfter(end, time, zone), -1);
}

function isFilled({ start, end }: TypedBreak): boolean {
  return !!start && !!end;
}

function placeBreaks({ start, breaks }: TypedEntry, zone: string): Interval[] {
  return breaks.filter(isFilled).map(pause => placeBreak(start, pause, zone));
}

export function breaksOf(typed: TypedEntry, zone: string): Interval[] {
  if (!typed.breaks.every(isFilled)) {
    throw new Refusal('required', { field: 'breaks' });
  }
  if (typed.breaks.length > 0 && !typed.start) {
    throw new Refusal('required', { field: 'start' });
  }
  return placeBreaks(typed, zone);
}

/** Null until what is typed makes an entry. */
export function paidSecondsOf(typed: TypedEntry, zone: string): number | null {
  const { start, end } = typed;
  if (!start || !end || end <= start) {
    return null;
  }
  return paidSeconds(
    typed,
    placeBreaks(typed, zone).filter(pause => pause.end <= end),
  );
}

/** Only what differs from how the form opened, so that the rest keeps its seconds and others' changes. */
export function changesIn(
  typed: TypedEntry,
  opened: TypedEntry,
): Partial<TypedEntry> {
  const { siteId, start, end, breaks } = typed;
  return {
    ...(siteId?.id !== opened.siteId?.id && { siteId }),
    ...(start !== opened.start && { start }),
    ...(end !== opened.end && { end }),
    ...(JSON.stringify(breaks) !== JSON.stringify(opened.breaks) && { breaks }),
  };
}
