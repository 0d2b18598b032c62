import type {
  ReviewItem,
  ReviewKind,
} from '../../../../core/contract/time-review.contract';
import { useTimeReviewTexts } from '../../../i18n/texts/time-review.texts';
import { timeReviewApi } from '../../../services/api/endpoints/time-review.api';
import { confirm } from '../../../shared/components/dialog';
import type { BulkAction } from '../../../shared/components/list';
import { suitsBulkApproval } from '../entry-facts';
import { useBulkApproval } from './useBulkApproval';
import { useMayDecide } from './useDecisions';

async function dismissAll(shifts: readonly ReviewItem[]): Promise<void> {
  for (const { id } of shifts) {
    await timeReviewApi.dismissMissedShift({ params: { id }, body: {} });
  }
}

/** A selection is approved, unless the queue shows only missed shifts. */
export function useQueueBulk(
  kind: ReviewKind | undefined,
): BulkAction<ReviewItem> {
  const t = useTimeReviewTexts();
  const mayDecide = useMayDecide();
  const { approveSelected } = useBulkApproval();
  if (kind === 'missed_shift') {
    const label = (count: number): string => t('confirmNoShows', { count });
    return {
      label,
      onPress: shifts =>
        confirm({
          tone: 'green',
          title: label(shifts.length),
          message: t('noShowsMessage'),
          action: () => dismissAll(shifts),
        }),
    };
  }
  return {
    label: count => t('approveSelected', { count }),
    canSelect: item =>
      'entry' in item && suitsBulkApproval(item.entry) && mayDecide(item.entry),
    onPress: items =>
      approveSelected(
        items.flatMap(item => ('entry' in item ? [item.entry] : [])),
      ),
  };
}
