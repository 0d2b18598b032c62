import type { ReactElement } from 'react';
import { reviewKinds } from '../../../../../core/contract/time-review.contract';
import { useFlagTexts } from '../../../../i18n/texts/time-flags.texts';
import { useTimeReviewTexts } from '../../../../i18n/texts/time-review.texts';
import { openPath, openScreen } from '../../../../services/navigation';
import { Button, MenuRow, RowGroup } from '../../../../shared/components/ui';
import { useReviewCounts } from '../../hooks/useReviewCounts';
import { kindLooks } from '../../review-look';
import { ShortList } from './ShortList';

export function AwaitingReview(): ReactElement | null {
  const t = useTimeReviewTexts();
  const flagText = useFlagTexts();
  const counts = useReviewCounts();
  if (!counts) {
    return null;
  }
  return (
    <ShortList
      title={t('status_needs_review')}
      items={reviewKinds.filter(kind => counts.byKind[kind])}
      action={
        counts.total > 0 && (
          <Button
            variant="plain"
            label={t('reviewAll')}
            onPress={() => openScreen('ReviewQueue')}
          />
        )
      }
    >
      {kinds => (
        <RowGroup>
          {kinds.length === 0 && (
            <MenuRow
              icon="check-all"
              tone="green"
              label={t('queueEmpty')}
              detail={t('timesheetsHint')}
              onPress={() => openPath('timesheets')}
            />
          )}
          {kinds.map(kind => (
            <MenuRow
              key={kind}
              {...kindLooks[kind]}
              label={flagText(`kind_${kind}`)}
              badge={counts.byKind[kind]}
              onPress={() => openScreen('ReviewQueue', { kind })}
            />
          ))}
        </RowGroup>
      )}
    </ShortList>
  );
}
