import type { ReactElement } from 'react';
import type {
  ExpectedShift,
  ManagerToday,
} from '../../../../../core/contract/time-review.contract';
import { toIso } from '../../../../../core/rules/durations';
import { useTimeReviewTexts } from '../../../../i18n/texts/time-review.texts';
import { openScreen } from '../../../../services/navigation';
import { RecordCard } from '../../../../shared/components/list';
import { Avatar } from '../../../../shared/components/ui';
import { useFormat, useNow } from '../../../../shared/hooks';
import { secondsBetween } from '../../entry-facts';
import { CoverButton } from '../CoverButton';
import { ShortList } from './ShortList';

interface AbsenceCardProps {
  shift: ExpectedShift;
  isMissing: boolean;
}

function AbsenceCard({ shift, isMissing }: AbsenceCardProps): ReactElement {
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

interface LateOrMissingProps {
  today: ManagerToday;
}

export function LateOrMissing({
  today: { missing, late },
}: LateOrMissingProps): ReactElement | null {
  const t = useTimeReviewTexts();
  const shifts = [...missing, ...late];
  return shifts.length === 0 ? null : (
    <ShortList title={t('lateOrMissing')} items={shifts}>
      {shown =>
        shown.map(shift => (
          <AbsenceCard
            key={shift.id}
            shift={shift}
            isMissing={missing.includes(shift)}
          />
        ))
      }
    </ShortList>
  );
}
