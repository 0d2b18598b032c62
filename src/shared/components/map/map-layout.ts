import type { Position as Place } from '../../../../core/rules/geofence';
import type { Tone } from '../../../theme';

export interface MapFence extends Place {
  id: string;
  radiusM: number;
  name?: string;
}

export interface MapPosition extends Place {
  id: string;
  accuracyM?: number;
  label?: string;
  tone?: Tone;
}

export interface FenceMapProps {
  fences: MapFence[];
  positions?: MapPosition[];
  height?: number;
  onPressFence?: (id: string) => void;
}

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Box = Point & Size;

const METRES_PER_DEGREE = 111_195;
const MARGIN = 28;

interface Extent extends Place {
  widthM: number;
  heightM: number;
}

/** Metres east (x) and south (y) of an origin, the short way round the globe. */
function offsetOf(place: Place, origin: Place): Point {
  const east = ((place.lng - origin.lng + 540) % 360) - 180;
  return {
    x: east * metresPerDegreeEast(origin),
    y: (origin.lat - place.lat) * METRES_PER_DEGREE,
  };
}

function metresPerDegreeEast({ lat }: Place): number {
  return METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** The centre and size of what holds every ring and position. Needs one of either. */
function extentOf(fences: MapFence[], positions: MapPosition[]): Extent {
  const circles = [
    ...fences,
    ...positions.map(place => ({ ...place, radiusM: 25 })),
  ];
  const origin = circles[0]!;
  const span = (axis: keyof Point): { middle: number; length: number } => {
    const edges = circles.flatMap(circle => {
      const centre = offsetOf(circle, origin)[axis];
      return [centre - circle.radiusM, centre + circle.radiusM];
    });
    const [least, most] = [Math.min(...edges), Math.max(...edges)];
    return { middle: (least + most) / 2, length: most - least };
  };
  const [across, down] = [span('x'), span('y')];
  return {
    lat: origin.lat - down.middle / METRES_PER_DEGREE,
    lng: origin.lng + across.middle / metresPerDegreeEast(origin),
    widthM: across.length,
    heightM: down.length,
  };
}

export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

export function regionOf(
  fences: MapFence[],
  positions: MapPosition[],
): MapRegion {
  const extent = extentOf(fences, positions);
  const room = 1.4;
  // The platforms' maps throw on a region larger than the globe.
  return {
    latitude: extent.lat,
    longitude: ((extent.lng + 540) % 360) - 180,
    latitudeDelta: Math.min(170, (room * extent.heightM) / METRES_PER_DEGREE),
    longitudeDelta: Math.min(
      350,
      (room * extent.widthM) / metresPerDegreeEast(extent),
    ),
  };
}

export interface Projection {
  pointOf(place: Place): Point;
  pointsPerMetre: number;
  /** A round distance that suits the grid and the scale bar. */
  stepM: number;
}

export function projectionOf(
  fences: MapFence[],
  positions: MapPosition[],
  { width, height }: Size,
): Projection {
  const extent = extentOf(fences, positions);
  const origin = fences[0] ?? positions[0]!;
  const centre = offsetOf(extent, origin);
  const pointsPerMetre = Math.min(
    Math.max(1, width - 2 * MARGIN) / extent.widthM,
    Math.max(1, height - 2 * MARGIN) / extent.heightM,
  );
  const longestStepM = 72 / pointsPerMetre;
  const power = 10 ** Math.floor(Math.log10(longestStepM));
  return {
    pointsPerMetre,
    stepM: power * ([5, 2].find(n => n * power <= longestStepM) ?? 1),
    pointOf(place) {
      const { x, y } = offsetOf(place, origin);
      return {
        x: width / 2 + (x - centre.x) * pointsPerMetre,
        y: height / 2 + (y - centre.y) * pointsPerMetre,
      };
    },
  };
}

/** Hands out room on the map: the first choice that is inside it and covers nothing taken. */
export function createPlacer(
  map: Size,
  taken: Box[],
): (choices: Box[]) => Box | undefined {
  const overlap = (a: Box, b: Box): boolean =>
    a.x < b.x + b.width &&
    b.x < a.x + a.width &&
    a.y < b.y + b.height &&
    b.y < a.y + a.height;
  const boxes = [...taken];
  return choices => {
    const box = choices.find(
      choice =>
        choice.x >= 0 &&
        choice.y >= 0 &&
        choice.x + choice.width <= map.width &&
        choice.y + choice.height <= map.height &&
        !boxes.some(other => overlap(choice, other)),
    );
    if (box) {
      boxes.push(box);
    }
    return box;
  };
}
