import type { ReactNode } from 'react';

export interface PhotoGesturesProps {
  /** 1 for the next photo, -1 for the one before. */
  onStep: (by: number) => void;
  children: ReactNode;
}

export const SWIPE_DISTANCE = 60;
