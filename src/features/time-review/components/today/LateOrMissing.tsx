import type { ReactElement } from 'react';
import type { ManagerToday } from '../../../../../core/contract/time-review.contract';
import { useClockTitles } from '../../../../i18n/texts/clock-titles.texts';
import { openScreen } from '../../../../services/navigation';
import { AbsenceCard } from './AbsenceCard';
import { ShortList } from './ShortList';

interface LateOrMissingProps {
  today: ManagerToday;
}

export function LateOrMissing({
  today: { missing, late, missingCount, lateCount },
}: LateOrMissingProps): ReactElement | null {
  const titles = useClockTitles();
  const shifts = [...missing, ...late];
  return shifts.length === 0 ? null : (
    <ShortList
      title={titles('lateOrMissing')}
      items={shifts}
      whole={{
        count: missingCount + lateCount,
        open: () => openScreen('Absences'),
      }}
    >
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
