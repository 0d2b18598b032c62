export type { Fix, LocationPermission, LocationProblem } from './fix';
export { freshFix, usePosition } from './location.service';
export type { FixResult, Position } from './position-tracker';
