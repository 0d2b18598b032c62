import type { ReactElement } from 'react';
import type { ExpectedShift } from '../../../../core/contract/time-review.contract';
import { useTimeReviewTexts } from '../../../i18n/texts/time-review.texts';
import { openScreen } from '../../../services/navigation';
import { Button } from '../../../shared/components/ui';

interface CoverButtonProps {
  shift: ExpectedShift;
  grow?: boolean;
}

export function CoverButton({ shift, grow }: CoverButtonProps): ReactElement {
  const t = useTimeReviewTexts();
  return (
    <Button
      grow={grow}
      icon="account-switch-outline"
      label={t('cover')}
      spokenLabel={t('coverFor', { name: shift.userName })}
      onPress={() => openScreen('CoverShift', { shiftId: shift.id })}
    />
  );
}
