import type { LikelyFix } from '../../../../core/contract/time-review.contract';
import type { Punch } from '../../../../core/contract/timeclock.contract';
import { WEAKEST_ACCURACY_M } from '../../../../core/rules/geofence';
import type { TimeFlag } from '../../../../core/rules/time-flags';
import { useFlagTexts } from '../../../i18n/texts/time-flags.texts';
import { useFormat } from '../../../shared/hooks';
import { useSpanWords } from '../../timeclock';
import {
  pendingClaims,
  secondsBetween,
  type ReviewedEntry,
} from '../entry-facts';

type Correction = Extract<LikelyFix, { kind: 'correct' }>;

interface Explanation {
  /** A sentence for each thing that went wrong, worst first. */
  whatHappened: (entry: ReviewedEntry) => string[];
  /** Where a proposed time comes from. */
  sourceOf: (
    proposal: Omit<Correction, 'kind'>,
    entry: ReviewedEntry,
  ) => string;
}

export function useExplanation(): Explanation {
  const t = useFlagTexts();
  const format = useFormat();
  const spanWords = useSpanWords();

  const gap = (a: string, b: string): string =>
    format.durationInWords(a < b ? secondsBetween(a, b) : secondsBetween(b, a));

  function aboutPunch(flag: TimeFlag, made: Punch): string | undefined {
    const { deviceTime, serverTime, countedTime } = made;
    const punch = t(`punch_${made.type}`);
    const accuracyM = made.accuracyM ?? 0;
    switch (flag) {
      case 'outside_fence':
        return accuracyM > WEAKEST_ACCURACY_M
          ? t('weakFix', { punch, accuracy: format.distance(accuracyM) })
          : t('tooFar', {
              punch,
              distance: format.distance(made.distanceM ?? 0),
              radius: format.distance(made.fence?.radiusM ?? 0),
            });
      case 'future':
        return t('inFuture', { punch, time: format.dayTime(countedTime) });
      case 'clock_wrong':
        return t(deviceTime > countedTime ? 'clockFast' : 'clockSlow', {
          length: gap(deviceTime, countedTime),
          shown: format.time(deviceTime),
          counted: format.time(countedTime),
        });
      case 'late_sync':
        return t('sentLate', { punch, length: gap(countedTime, serverTime) });
      case 'mocked':
        return t('mockedAt', { punch });
      default:
        return undefined;
    }
  }

  function aboutEntry(flag: TimeFlag, entry: ReviewedEntry): string | null {
    const { start, end, scheduled, sharedPhoneWith, previousStop } = entry;
    switch (flag) {
      case 'over_16h':
      case 'missing_out':
        return (
          start &&
          (end
            ? t('ranFor', { length: gap(start, end) })
            : t('neverOut', { time: format.time(start) }))
        );
      case 'missing_in':
        return end && t('neverIn', { time: format.time(end) });
      case 'overlap':
        return t('overlaps');
      case 'shared_device':
        return sharedPhoneWith.length > 0
          ? t('sharedWith', { names: sharedPhoneWith.join(', ') })
          : null;
      case 'late_in':
        return (
          start &&
          scheduled &&
          t('lateIn', {
            length: gap(scheduled.start, start),
            time: format.time(scheduled.start),
          })
        );
      case 'early_out':
        return (
          end &&
          scheduled &&
          t('earlyOut', {
            length: gap(end, scheduled.end),
            time: format.time(scheduled.end),
          })
        );
      case 'impossible_travel':
        return (
          start &&
          previousStop &&
          t('cameFrom', {
            length: gap(previousStop.at, start),
            site: previousStop.siteName,
            distance: format.distance(previousStop.distanceM),
          })
        );
      case 'deactivated':
      case 'locked_period':
      case 'unscheduled':
        return t(`why_${flag}`);
      default:
        return null;
    }
  }

  function sentencesOn(flag: TimeFlag, entry: ReviewedEntry): string[] {
    const told =
      flag === 'claim'
        ? pendingClaims(entry).map(({ kind, reason }) =>
            t('quoted', { kind: t(`claim_${kind}`), reason }),
          )
        : [
            aboutEntry(flag, entry),
            ...entry.punches
              .filter(
                ({ flags, replaced }) => !replaced && flags.includes(flag),
              )
              // One wrong clock or lost signal explains both punches.
              .slice(
                0,
                flag === 'late_sync' || flag === 'clock_wrong' ? 1 : undefined,
              )
              .map(punch => aboutPunch(flag, punch)),
          ];
    const sentences = told.filter((each): each is string => !!each);
    return sentences.length > 0 ? sentences : [t(`kind_${flag}`)];
  }

  return {
    whatHappened: entry => [
      ...new Set(entry.flags.flatMap(flag => sentencesOn(flag, entry))),
    ],
    sourceOf: ({ basis, start, end }, entry) =>
      t(`basis_${basis}`, {
        time:
          basis === 'claim'
            ? spanWords(
                { start: start ?? entry.start, end: end ?? entry.end },
                true,
              )
            : format.dayTime(end ?? start ?? ''),
      }),
  };
}
