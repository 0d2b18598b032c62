import type { ReactElement } from 'react';
import {
  reviewKinds,
  type ReviewItem,
} from '../../../../core/contract/time-review.contract';
import { useCommonTexts } from '../../../i18n';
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
  FilterPills,
  RecordList,
  type RecordCardProps,
} from '../../../shared/components/list';
import { useSpanWords } from '../../timeclock';
import { EntryCase } from '../components/queue/EntryCase';
import { MissedShiftCase } from '../components/queue/MissedShiftCase';
import { TimeViews, WhoAndWhereFilters } from '../components/TimeViews';
import { suitsBulkApproval } from '../entry-facts';
import { useBulkApproval } from '../hooks/useBulkApproval';
import { useMayDecide } from '../hooks/useDecisions';
import { useEntryWords } from '../hooks/useEntryWords';
import { useReviewCounts } from '../hooks/useReviewCounts';
import { useReviewQueue } from '../hooks/useReviewQueries';
import { TapGuardContext, useNewTapGuard } from '../hooks/useTapGuard';
import { kindLooks } from '../review-look';

function useCaseCard(): (item: ReviewItem) => RecordCardProps {
  const own = useHoursTexts();
  const words = useEntryWords();
  const spanWords = useSpanWords();
  return item => {
    if (item.kind === 'missed_shift') {
      const { shift } = item;
      return {
        ...kindLooks[item.kind],
        title: shift.userName,
        details: [shift.siteName, spanWords(shift, true)],
        onPress: () => openScreen('Shift', { shiftId: shift.id }),
        children: <MissedShiftCase shift={shift} />,
      };
    }
    const { entry, kind, ...evidence } = item;
    return {
      ...kindLooks[kind],
      title: entry.userName,
      details: [entry.siteName, words.times(entry, true)],
      value: words.hours(entry),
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
  const common = useCommonTexts();
  const flagText = useFlagTexts();
  const { userId, siteId, kind: wanted } = useScreenParams<'ReviewQueue'>();
  const setFilter = useSetScreenParams<'ReviewQueue'>();
  const counts = useReviewCounts({ userId, siteId });
  const mayDecide = useMayDecide();
  const { approveSelected } = useBulkApproval();

  const kind = reviewKinds.find(each => each === wanted);
  const kindChoices = reviewKinds
    .filter(each => each === kind || counts?.byKind[each])
    .map(value => ({
      value,
      label: flagText(`kind_${value}`),
      count: counts?.byKind[value],
    }));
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
            {kindChoices.length > 0 && (
              <FilterPills
                choices={[
                  { value: 'all', label: common('all') },
                  ...kindChoices,
                ]}
                value={kind ?? 'all'}
                onChange={next =>
                  setFilter({ kind: next === 'all' ? undefined : next })
                }
              />
            )}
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
        bulk={{
          label: count => t('approveSelected', { count }),
          canSelect: item =>
            'entry' in item &&
            suitsBulkApproval(item.entry) &&
            mayDecide(item.entry),
          onPress: items =>
            approveSelected(
              items.flatMap(item => ('entry' in item ? [item.entry] : [])),
            ),
        }}
      />
    </TapGuardContext>
  );
}
