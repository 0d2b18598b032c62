import type { ReactElement } from 'react';
import type { ClockStanding } from '../../../../core/rules/clock/standing';
import { useClockTexts } from '../../../i18n/texts/clock.texts';
import { openPath } from '../../../services/navigation';
import { Section } from '../../../shared/components/layout';
import { joinDetails, MenuRow, RowGroup } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';

const SHOWN = 3;

interface LaterShiftsProps {
  standing: ClockStanding;
}

export function LaterShifts({
  standing: { later, now },
}: LaterShiftsProps): ReactElement | null {
  const t = useClockTexts();
  const format = useFormat();
  if (later.length === 0) {
    return null;
  }
  return (
    <Section title={t('comingUp')}>
      <RowGroup>
        {later.slice(0, SHOWN).map(({ id, siteName, start, end }) => (
          <MenuRow
            key={id}
            icon="calendar-clock-outline"
            tone="blue"
            label={siteName}
            detail={joinDetails(
              format.relativeDay(start, now),
              format.timeRange(start, end),
            )}
            onPress={() => openPath('schedule')}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
