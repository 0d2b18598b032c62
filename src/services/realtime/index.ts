export type { FrameOf, Realtime } from './frame-hub';
export { createLocalRealtime } from './local-realtime';
export { realtime, useFrames } from './use-frames';
