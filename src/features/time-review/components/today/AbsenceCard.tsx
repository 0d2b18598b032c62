import type { ReactElement } from 'react';
import type { ExpectedShift } from '../../../../../core/contract/time-review.contract';
import { toIso } from '../../../../../core/rules/durations';
import { useTimeReviewTexts } from '../../../../i18n/texts/time-review.texts';
import { openScreen } from '../../../../services/navigation';
import { RecordCard } from '../../../../shared/components/list';
import { Avatar } from '../../../../shared/components/ui';
import { useFormat, useNow } from '../../../../shared/hooks';
import { secondsBetween } from '../../entry-facts';
import { CoverButton } from '../CoverButton';

interface AbsenceCardProps {
  shift: ExpectedShift;
  isMissing: boolean;
}

export function AbsenceCard({
  shift,
  isMissing,
}: AbsenceCardProps): ReactElement {
  const t = useTimeReviewTexts();
  const format = useFormat();
  const length = format.durationInWords(
    secondsBetween(shift.start, toIso(useNow())),
  );
  const tone = isMissing ? 'red' : 'amber';
  return (
    <RecordCard
      leading={<Avatar name={shift.userName} tone={tone} />}
      title={shift.userName}
      details={[shift.siteName, format.timeRange(shift.start, shift.end)]}
      status={{
        tone,
        label: t(isMissing ? 'missingFor' : 'lateBy', { length }),
      }}
      onPress={() => openScreen('Shift', { shiftId: shift.id })}
      actions={isMissing && <CoverButton grow shift={shift} />}
    />
  );
}
