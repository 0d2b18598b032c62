export { FenceMap } from './FenceMap';
export type { FenceMapProps, MapFence, MapPosition } from './map-layout';
