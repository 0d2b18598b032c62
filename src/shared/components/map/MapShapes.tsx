import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { colors, tones } from '../../../theme';
import type { MapFence, MapPosition, Projection, Size } from './map-layout';

/** Its tip is at the origin. */
const PIN = 'M0 0C-4-5-10-11-10-17a10 10 0 0 1 20 0C10-11 4-5 0 0Z';

interface MapShapesProps {
  fences: MapFence[];
  positions: MapPosition[];
  projection: Projection;
  size: Size;
}

/** Squares one scale bar wide, with a crossing under the first site. */
function gridOf({
  fences,
  positions,
  projection,
  size,
}: MapShapesProps): string {
  const step = projection.stepM * projection.pointsPerMetre;
  const { x, y } = projection.pointOf(fences[0] ?? positions[0]!);
  const lines = (from: number, length: number): number[] =>
    Array.from(
      { length: Math.ceil(length / step) },
      (_, index) => (from % step) + index * step,
    );
  return [
    ...lines(x, size.width).map(at => `M${at} 0V${size.height}`),
    ...lines(y, size.height).map(at => `M0 ${at}H${size.width}`),
  ].join('');
}

export function MapShapes(props: MapShapesProps): ReactElement {
  const { fences, positions, projection, size } = props;
  const { pointOf, pointsPerMetre } = projection;
  const pins = fences
    .map(fence => ({ ...fence, ...pointOf(fence) }))
    .sort((a, b) => a.y - b.y);
  const dots = positions.map(position => ({
    ...position,
    ...pointOf(position),
    color: tones[position.tone ?? 'blue'].dot,
  }));
  const site = pins.length === 1 ? pins[0] : undefined;

  return (
    <Svg width={size.width} height={size.height}>
      <Path d={gridOf(props)} stroke={colors.divider} strokeWidth={1} />
      {pins.map(({ id, x, y, radiusM }) => (
        <Circle
          key={id}
          cx={x}
          cy={y}
          r={radiusM * pointsPerMetre}
          fill={colors.brand}
          fillOpacity={0.08}
          stroke={colors.brand}
          strokeOpacity={0.7}
          strokeWidth={1.5}
        />
      ))}
      {dots.map(({ id, x, y, accuracyM = 0, color }) => (
        <G key={id}>
          <Circle
            cx={x}
            cy={y}
            r={accuracyM * pointsPerMetre}
            fill={color}
            fillOpacity={0.16}
          />
          {site && (
            <Line
              x1={site.x}
              y1={site.y}
              x2={x}
              y2={y}
              stroke={colors.textMuted}
              strokeWidth={1.5}
              strokeDasharray="2 4"
              strokeLinecap="round"
            />
          )}
        </G>
      ))}
      {pins.map(({ id, x, y }) => (
        <G key={id} transform={`translate(${x} ${y})`}>
          <Path
            d={PIN}
            fill={colors.brand}
            stroke={colors.card}
            strokeWidth={1.5}
          />
          <Circle cy={-17} r={3.5} fill={colors.card} />
        </G>
      ))}
      {dots.map(({ id, x, y, color }) => (
        <Circle
          key={id}
          cx={x}
          cy={y}
          r={7}
          fill={color}
          stroke={colors.card}
          strokeWidth={2.5}
        />
      ))}
    </Svg>
  );
}
