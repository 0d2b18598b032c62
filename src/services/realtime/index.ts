export type { FrameOf, Realtime } from './frame-hub';
export { realtime, useFrames } from './use-frames';
