import type { ReactElement } from 'react';
import type { ExpectedShift } from '../../../../../core/contract/time-review.contract';
import { useFlagTexts } from '../../../../i18n/texts/time-flags.texts';
import { useTimeReviewTexts } from '../../../../i18n/texts/time-review.texts';
import { timeReviewApi } from '../../../../services/api/endpoints/time-review.api';
import { openScreen } from '../../../../services/navigation';
import { Button, toast } from '../../../../shared/components/ui';
import { useNow } from '../../../../shared/hooks';
import { useOneTap } from '../../hooks/useTapGuard';
import { CoverButton } from '../CoverButton';
import { CaseLayout } from './CaseLayout';

interface MissedShiftCaseProps {
  shift: ExpectedShift;
}

export function MissedShiftCase({ shift }: MissedShiftCaseProps): ReactElement {
  const t = useTimeReviewTexts();
  const flagText = useFlagTexts();
  const { id, userId, userName, siteId, start, end } = shift;
  const isOver = useNow() >= Date.parse(end);
  const dismiss = useOneTap(async () => {
    await timeReviewApi.dismissMissedShift({ params: { id }, body: {} });
    toast(t('noShowKept'), { detail: userName });
  });
  return (
    <CaseLayout
      label={`${userName}, ${flagText('kind_missed_shift')}`}
      sentences={[t(isOver ? 'missedOver' : 'missedUnderWay')]}
      buttons={
        <>
          {isOver && (
            <Button
              variant="secondary"
              label={t('theyWorked')}
              onPress={() =>
                openScreen('NewTimeEntry', { userId, siteId, start, end })
              }
            />
          )}
          <Button
            variant={isOver ? 'green' : 'secondary'}
            label={t('confirmNoShow')}
            {...dismiss}
          />
          {!isOver && <CoverButton shift={shift} />}
        </>
      }
    />
  );
}
