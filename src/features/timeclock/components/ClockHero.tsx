import type { ReactElement } from 'react';
import type { ClockStanding } from '../../../../core/rules/clock/standing';
import { DAY_MS, SECOND_MS } from '../../../../core/rules/durations';
import { useClockTexts } from '../../../i18n/texts/clock.texts';
import { openPath, openScreen } from '../../../services/navigation';
import { useCompany, useMe } from '../../../services/session';
import { Hero, type HeroCount } from '../../../shared/components/layout';
import { joinDetails } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';

interface ClockHeroProps {
  standing: ClockStanding | undefined;
}

function useCounts(standing: ClockStanding | undefined): HeroCount[] {
  const t = useClockTexts();
  const format = useFormat();
  if (!standing) {
    return [];
  }
  const { open, last, shift, shifts, now } = standing;
  const span = (ms: number): string =>
    ms >= DAY_MS
      ? t('days', { count: Math.floor(ms / DAY_MS) })
      : format.duration(Math.max(0, ms) / SECOND_MS);
  const stint = open ?? last;
  const worked = stint
    ? (stint.end ? Date.parse(stint.end) : now) - Date.parse(stint.start)
    : 0;
  const isAhead = !open && !!shift && Date.parse(shift.start) > now;
  const mark = shift && Date.parse(isAhead ? shift.start : shift.end);
  return [
    {
      label: t(stint === last && last ? 'lastWorked' : 'onTheClock'),
      value: span(worked),
      onPress: () => openScreen('MyHours'),
    },
    ...(mark
      ? [
          {
            label: t(isAhead ? 'untilShift' : 'leftInShift'),
            value: span(mark - now),
          },
        ]
      : []),
    {
      label: t('shiftsAhead'),
      value: shifts.filter(
        ({ id, start }) => id !== open?.shiftId && Date.parse(start) > now,
      ).length,
      onPress: () => openPath('schedule'),
    },
  ];
}

export function ClockHero({ standing }: ClockHeroProps): ReactElement {
  const t = useClockTexts();
  const format = useFormat();
  const { name } = useMe();
  const company = useCompany();
  return (
    <Hero
      title={t('greeting', { name: name.split(' ')[0] })}
      subtitle={joinDetails(standing && format.day(standing.now), company.name)}
      counts={useCounts(standing)}
    />
  );
}
