import type { TimeEntry } from '../../../../core/contract/timeclock.contract';
import { useHoursTexts } from '../../../i18n/texts/hours.texts';
import { useFlagTexts } from '../../../i18n/texts/time-flags.texts';
import { useTimeReviewTexts } from '../../../i18n/texts/time-review.texts';
import {
  joinDetails,
  type StatusTagProps,
} from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { hasCountedTime, statusTones, useSpanWords } from '../../timeclock';
import { paidSeconds, scheduledSeconds } from '../entry-facts';

interface EntryWords {
  times: (entry: TimeEntry, withDay?: boolean) => string;
  hours: (entry: TimeEntry) => string;
  /** What it would pay, also while it is held. */
  hoursAtStake: (entry: TimeEntry) => string;
  scheduledHours: (entry: TimeEntry) => string;
  flags: (entry: TimeEntry) => string;
  fence: (entry: Pick<TimeEntry, 'insideFence'>) => StatusTagProps;
  tags: (entry: TimeEntry) => StatusTagProps[];
}

export function useEntryWords(): EntryWords {
  const t = useTimeReviewTexts();
  const own = useHoursTexts();
  const flagText = useFlagTexts();
  const format = useFormat();
  const spanWords = useSpanWords();
  return {
    times(entry, withDay) {
      if (entry.running && entry.start) {
        const show = withDay ? format.dayTime : format.time;
        return own('since', { time: show(entry.start) });
      }
      return spanWords(entry, withDay);
    },
    hours: entry =>
      hasCountedTime(entry) ? format.duration(entry.seconds) : '',
    hoursAtStake: ({ start, end, breaks }) =>
      start && end ? format.duration(paidSeconds({ start, end }, breaks)) : '',
    scheduledHours(entry) {
      const seconds = scheduledSeconds(entry);
      return seconds === null ? '' : format.duration(seconds);
    },
    flags: entry =>
      joinDetails(...entry.flags.map(flag => flagText(`kind_${flag}`))),
    fence({ insideFence }) {
      if (insideFence === null) {
        return { tone: 'grey', label: t('noLocation') };
      }
      return insideFence
        ? { tone: 'green', icon: 'check', label: t('inside') }
        : { tone: 'red', icon: 'close', label: t('outside') };
    },
    tags: ({ status, held, edited, travel }) => [
      {
        // A manager must tell at a glance what is approved from what only could be.
        tone: status === 'ready' ? 'grey' : statusTones[status],
        label: t(`status_${status}`),
      },
      ...(held && status !== 'void'
        ? [{ tone: 'red', label: own('notCounted') } as const]
        : []),
      ...(edited ? [{ tone: 'blue', label: t('edited') } as const] : []),
      ...(travel ? [{ tone: 'grey', label: own('travel') } as const] : []),
    ],
  };
}
