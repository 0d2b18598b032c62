import type {
  Shift,
  ShiftStatus,
} from '../../../core/contract/schedule.contract';
import { SECOND_MS } from '../../../core/rules/durations';
import type { Format } from '../../i18n';
import type { IconName } from '../../shared/components/ui';
import type { Tone } from '../../theme';

type Hours = Pick<Shift, 'start' | 'end'>;

export const statusLooks: Record<ShiftStatus, { tone: Tone; icon: IconName }> =
  {
    scheduled: { tone: 'blue', icon: 'calendar-blank-outline' },
    in_progress: { tone: 'green', icon: 'play-circle-outline' },
    done: { tone: 'grey', icon: 'check' },
    missed: { tone: 'red', icon: 'alert-circle-outline' },
  };

export const overnightLook = { tone: 'grey', icon: 'weather-night' } as const;

export function secondsOf({ start, end }: Hours): number {
  return (Date.parse(end) - Date.parse(start)) / SECOND_MS;
}

/** A shift that ends at midnight is not overnight. */
export function isOvernight({ start, end }: Hours, format: Format): boolean {
  return format.dateOf(start) !== format.dateOf(Date.parse(end) - 1);
}

/** `6:00 PM` as `6p`, to fit a seventh of a phone's width. */
export function shortTime(time: string): string {
  return time.replace(/(:00)?\s*([ap])\.?\s?m\.?/i, (_, __, half: string) =>
    half.toLowerCase(),
  );
}

export function wasWorked({ status }: Shift): boolean {
  return status === 'in_progress' || status === 'done';
}

export function awaitsCover(
  shift: Shift & { cover?: unknown },
  now: number,
): boolean {
  const isUnderWay =
    Date.parse(shift.start) <= now && now < Date.parse(shift.end);
  return isUnderWay && !wasWorked(shift) && !shift.cover;
}
