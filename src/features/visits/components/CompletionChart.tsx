import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';
import type { SiteHistory } from '../../../../core/contract/visits.contract';
import { openCountOf } from '../../../../core/rules/checklists/progress';
import { daysBetween } from '../../../../core/rules/dates';
import { useVisitTexts } from '../../../i18n/texts/visits.texts';
import { Column, Row } from '../../../shared/components/layout';
import { AppText, StatusTag } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { colors, space, tones } from '../../../theme';

const HEIGHT = 160;
const BAR_SHARE = 0.7;
const GRID_PERCENTS = [100, 50, 0];
/** From the foot of a bar to its top. */
const LAYERS = [
  { name: 'done', tone: 'green', fill: tones.green.dot },
  { name: 'skipped', tone: 'amber', fill: tones.amber.dot },
  // Pale, so that it differs from done by more than hue.
  { name: 'open', tone: 'red', fill: tones.red.border },
] as const;

type Day = SiteHistory['days'][number];

interface CompletionChartProps {
  history: SiteHistory;
  picked: Day;
  onPick: (day: Day) => void;
}

/** One bar for each day with a visit, in its place among all the days of the range. */
export function CompletionChart({
  history: { from, to, days },
  picked,
  onPick,
}: CompletionChartProps): ReactElement {
  const t = useVisitTexts();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const slot = width / (daysBetween(from, to) + 1);
  const leftOf = ({ workday }: Day): number =>
    daysBetween(from, workday) * slot;

  function pickNearest({ nativeEvent }: GestureResponderEvent): void {
    const gapTo = (day: Day): number =>
      Math.abs(leftOf(day) + slot / 2 - nativeEvent.locationX);
    onPick(days.reduce((a, b) => (gapTo(b) < gapTo(a) ? b : a)));
  }

  function drawBar(day: Day): ReactElement {
    const counts = { ...day, open: openCountOf(day) };
    let top = HEIGHT;
    return (
      <G key={day.workday}>
        {LAYERS.filter(({ name }) => counts[name] > 0).map(({ name, fill }) => {
          const height = (counts[name] / day.total) * HEIGHT;
          top -= height;
          return (
            <Rect
              key={name}
              x={leftOf(day) + (slot * (1 - BAR_SHARE)) / 2}
              y={top}
              width={slot * BAR_SHARE}
              height={height}
              fill={day === picked && name === 'done' ? tones.green.ink : fill}
            />
          );
        })}
      </G>
    );
  }

  return (
    <Column gap="sm">
      <Row align="stretch">
        <View aria-hidden style={styles.scale}>
          {GRID_PERCENTS.map(percent => (
            <AppText
              key={percent}
              variant="caption"
              ink="muted"
              align="right"
            >{`${percent}%`}</AppText>
          ))}
        </View>
        <Column grow gap="xs">
          <View
            accessible
            role="img"
            aria-label={t('chart', { range: format.dayRange(from, to) })}
            style={styles.plot}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderRelease={pickNearest}
          >
            <Svg width={width} height={HEIGHT}>
              <Rect
                x={leftOf(picked)}
                y={0}
                width={slot}
                height={HEIGHT}
                fill={colors.divider}
              />
              {GRID_PERCENTS.map(percent => (
                <Line
                  key={percent}
                  x1={0}
                  x2={width}
                  y1={`${percent}%`}
                  y2={`${percent}%`}
                  stroke={colors.divider}
                />
              ))}
              {days.map(drawBar)}
            </Svg>
          </View>
          <Row spread>
            {[from, to].map(date => (
              <AppText key={date} variant="caption" ink="muted">
                {format.day(date)}
              </AppText>
            ))}
          </Row>
        </Column>
      </Row>
      <Row wrap gap="xs">
        {LAYERS.map(({ name, tone }) => (
          <StatusTag key={name} label={t(`legend_${name}`)} tone={tone} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  scale: {
    height: HEIGHT + space.lg,
    marginTop: -space.sm,
    justifyContent: 'space-between',
  },
  plot: { height: HEIGHT, pointerEvents: 'box-only' },
});
