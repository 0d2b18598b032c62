import type { ReactElement } from 'react';
import { shiftStatusOf } from '../../../../core/rules/shift-status';
import { useTimeReviewTexts } from '../../../i18n/texts/time-review.texts';
import { RecordList } from '../../../shared/components/list';
import { useNow } from '../../../shared/hooks';
import { AbsenceCard } from '../components/today/AbsenceCard';
import { useAbsences } from '../hooks/useReviewQueries';

export function AbsencesScreen(): ReactElement {
  const t = useTimeReviewTexts();
  const now = useNow();
  return (
    <RecordList
      query={useAbsences()}
      renderItem={shift => (
        <AbsenceCard
          shift={shift}
          isMissing={
            shiftStatusOf(Date.parse(shift.start), 'none', now) === 'missed'
          }
        />
      )}
      empty={{
        icon: 'check-all',
        tone: 'green',
        title: t('nobodyAbsent'),
        hint: t('nobodyAbsentHint'),
      }}
    />
  );
}
