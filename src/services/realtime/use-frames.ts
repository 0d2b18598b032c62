import { useEffect, useEffectEvent } from 'react';
import { dataLayer } from '../data-layer/data-layer';
import type { FrameOf, FrameType, Realtime } from './frame-hub';

export const realtime: Realtime = dataLayer.realtime;

export function useFrames<Type extends FrameType>(
  type: Type,
  handler: (frame: FrameOf<Type>) => void,
): void {
  const handle = useEffectEvent(handler);
  useEffect(() => realtime.subscribe(type, frame => handle(frame)), [type]);
}
