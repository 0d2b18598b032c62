import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ClockStanding } from '../../../../core/rules/clock/standing';
import { useClockTexts } from '../../../i18n/texts/clock.texts';
import { Row } from '../../../shared/components/layout';
import { AppText, Icon, type IconName } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import type { Tone } from '../../../theme';
import { useWhereabouts, type Whereabouts } from '../hooks/useWhereabouts';

const looks = {
  inside: ['map-marker-check', 'green'],
  outside: ['map-marker-distance', 'grey'],
  waiting: ['crosshairs', 'grey'],
  unasked: ['crosshairs', 'grey'],
  noSites: ['map-marker-question-outline', 'grey'],
  denied: ['map-marker-off-outline', 'amber'],
  unavailable: ['crosshairs-off', 'amber'],
  approximate: ['crosshairs-question', 'amber'],
  weak: ['crosshairs-question', 'amber'],
} satisfies Record<string, [IconName, Tone]>;

function stateOf({
  fix,
  place,
  permission,
  problem,
}: Whereabouts): keyof typeof looks {
  if (problem) {
    return problem === 'stale' ? 'waiting' : problem;
  }
  if (place) {
    return place.inside ? 'inside' : 'outside';
  }
  if (fix) {
    return 'noSites';
  }
  return permission === 'unasked' ? 'unasked' : 'waiting';
}

interface DistanceLineProps {
  standing: ClockStanding;
}

/** Says whether a tap would work, before it is made. */
export const DistanceLine = memo(function DistanceLineView({
  standing,
}: DistanceLineProps): ReactElement {
  const t = useClockTexts();
  const format = useFormat();
  const whereabouts = useWhereabouts(standing);
  const { place } = whereabouts;
  const state = stateOf(whereabouts);
  const [icon, tone] = looks[state];
  return (
    <Row gap="xs" style={styles.line}>
      <Icon name={icon} size={18} ink={tone} />
      <AppText
        variant="label"
        ink={tone}
        numberOfLines={1}
        style={styles.words}
      >
        {t(`near_${state}`, {
          site: place?.site.name,
          distance: place && format.distance(place.distanceM),
        })}
      </AppText>
    </Row>
  );
});

const styles = StyleSheet.create({
  line: { justifyContent: 'center' },
  words: { flexShrink: 1 },
});
