import type {
  EntryStatus,
  TimeEntry,
} from '../../../../core/contract/timeclock.contract';
import type { TimeFlag } from '../../../../core/rules/time-flags';
import { useHoursTexts } from '../../../i18n/texts/hours.texts';
import { useTimeReviewTexts } from '../../../i18n/texts/time-review.texts';
import type { StatusTagProps } from '../../../shared/components/ui/StatusTag';
import { useFormat } from '../../../shared/hooks';
import { hasCountedTime, statusTones, useSpanWords } from '../../timeclock';

/** My hours words these as "you", so a manager needs other words. */
const personalFlags = [
  'claim',
  'deactivated',
  'overlap',
  'clock_wrong',
  'mocked',
  'impossible_travel',
  'unscheduled',
] as const satisfies readonly TimeFlag[];

interface EntryWords {
  statusName: (status: EntryStatus) => string;
  times: (entry: TimeEntry) => string;
  hours: (entry: TimeEntry) => string;
  flags: (entry: TimeEntry) => string;
  fence: (entry: TimeEntry) => StatusTagProps;
  tags: (entry: TimeEntry) => StatusTagProps[];
}

export function useEntryWords(): EntryWords {
  const t = useTimeReviewTexts();
  const own = useHoursTexts();
  const format = useFormat();
  const spanWords = useSpanWords();

  function statusName(status: EntryStatus): string {
    return status === 'needs_review'
      ? t('needsReview')
      : own(`status_${status}`);
  }

  function flagSentence(flag: TimeFlag): string {
    const personal = personalFlags.find(each => each === flag);
    return personal ? t(`flag_${personal}`) : own(`flag_${flag}`);
  }

  return {
    statusName,
    times: entry =>
      entry.running && entry.start
        ? `${format.day(entry.start)}, ${format.time(entry.start)} –`
        : spanWords(entry, true),
    hours: entry =>
      hasCountedTime(entry) ? format.duration(entry.seconds) : '',
    flags: entry => entry.flags.map(flagSentence).join(' '),
    fence({ insideFence }) {
      if (insideFence === null) {
        return { tone: 'grey', label: t('noLocation') };
      }
      return insideFence
        ? { tone: 'green', icon: 'check', label: t('inside') }
        : { tone: 'red', icon: 'close', label: t('outside') };
    },
    tags: ({ status, held, edited, travel }) => [
      { tone: statusTones[status], label: statusName(status) },
      ...(held ? [{ tone: 'red', label: own('notCounted') } as const] : []),
      ...(edited ? [{ tone: 'blue', label: own('edited') } as const] : []),
      ...(travel ? [{ tone: 'grey', label: own('travel') } as const] : []),
    ],
  };
}
