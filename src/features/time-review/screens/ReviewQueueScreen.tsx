import type { ReactElement } from 'react';
import {
  reviewKinds,
  type ReviewItem,
  type ReviewKind,
} from '../../../../core/contract/time-review.contract';
import { useHoursTexts } from '../../../i18n/texts/hours.texts';
import { useFlagTexts } from '../../../i18n/texts/time-flags.texts';
import { useTimeReviewTexts } from '../../../i18n/texts/time-review.texts';
import {
  openScreen,
  replaceScreen,
  useScreenParams,
  useSetScreenParams,
} from '../../../services/navigation';
import {
  RecordList,
  type RecordCardProps,
} from '../../../shared/components/list';
import { PickFilter, type Picked } from '../../../shared/components/pickers';
import { useFormat } from '../../../shared/hooks';
import { unbroken } from '../../../shared/utils/join-details';
import { useSpanWords } from '../../timeclock';
import { EntryCase } from '../components/queue/EntryCase';
import { MissedShiftCase } from '../components/queue/MissedShiftCase';
import { TimeViews, WhoAndWhereFilters } from '../components/TimeViews';
import { suitsBulkApproval } from '../entry-facts';
import { useEntryWords } from '../hooks/useEntryWords';
import { useQueueBulk } from '../hooks/useQueueBulk';
import { useReviewCounts } from '../hooks/useReviewCounts';
import { useReviewQueue } from '../hooks/useReviewQueries';
import { TapGuardContext, useNewTapGuard } from '../hooks/useTapGuard';
import { kindLooks } from '../review-look';

function useCaseCard(): (item: ReviewItem) => RecordCardProps {
  const own = useHoursTexts();
  const format = useFormat();
  const words = useEntryWords();
  const spanWords = useSpanWords();
  return item => {
    if (item.kind === 'missed_shift') {
      const { shift } = item;
      return {
        ...kindLooks[item.kind],
        title: shift.userName,
        details: [
          shift.siteName,
          format.day(shift.start),
          unbroken(spanWords(shift)),
        ],
        onPress: () => openScreen('Shift', { shiftId: shift.id }),
        children: <MissedShiftCase shift={shift} />,
      };
    }
    const { entry, kind, ...evidence } = item;
    return {
      ...kindLooks[kind],
      title: entry.userName,
      details: [
        entry.siteName,
        format.day(entry.start ?? entry.end ?? entry.workday),
        unbroken(words.times(entry)),
        // A proposed or claimed time is judged against the shift.
        !!entry.scheduled &&
          !suitsBulkApproval(entry) &&
          `${own('scheduled')} ${unbroken(spanWords(entry.scheduled))}`,
      ],
      value: words.hoursAtStake(entry),
      status: entry.held
        ? { tone: 'red', label: own('notCounted') }
        : undefined,
      onPress: () => openScreen('TimeEntry', { entryId: entry.id }),
      children: <EntryCase entry={{ ...entry, ...evidence }} />,
    };
  };
}

export function ReviewQueueScreen(): ReactElement {
  const t = useTimeReviewTexts();
  const flagText = useFlagTexts();
  const { userId, siteId, kind: wanted } = useScreenParams<'ReviewQueue'>();
  const setFilter = useSetScreenParams<'ReviewQueue'>();
  const counts = useReviewCounts({ userId, siteId });

  const kind = reviewKinds.find(each => each === wanted);
  const optionOf = (id: ReviewKind): Picked => ({
    id,
    label: flagText(`kind_${id}`),
    detail: t('queueCount', { count: counts?.byKind[id] ?? 0 }),
  });
  const hasOthers = !!kind && !!counts?.total;

  return (
    <TapGuardContext value={useNewTapGuard()}>
      <RecordList
        query={useReviewQueue({ userId, siteId, kind })}
        width="wide"
        top={<TimeViews view="ReviewQueue" {...{ userId, siteId }} />}
        filters={
          <>
            <WhoAndWhereFilters {...{ userId, siteId }} onChange={setFilter} />
            <PickFilter
              label={t('problem')}
              icon="flag-outline"
              options={reviewKinds
                .filter(each => counts?.byKind[each])
                .map(optionOf)}
              value={kind ? optionOf(kind) : null}
              onChange={picked => setFilter({ kind: picked?.id })}
            />
          </>
        }
        countLabel={count => t('queueCount', { count })}
        empty={{
          icon: 'check-all',
          tone: 'green',
          ...(hasOthers
            ? {
                title: t('kindDone'),
                action: {
                  label: t('reviewAll'),
                  onPress: () => setFilter({ kind: undefined }),
                },
              }
            : {
                title: t('queueEmpty'),
                hint: t('queueEmptyHint'),
                action: {
                  label: t('seeAll'),
                  onPress: () =>
                    replaceScreen('TimePunches', { userId, siteId }),
                },
              }),
        }}
        groupOf={item => flagText(`kind_${item.kind}`)}
        card={useCaseCard()}
        bulk={useQueueBulk(kind)}
      />
    </TapGuardContext>
  );
}
