import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { locationSource } from './location-source';
import {
  PositionTracker,
  type FixResult,
  type FreshFixOptions,
  type Position,
} from './position-tracker';

const tracker = new PositionTracker(locationSource);

AppState.addEventListener('change', state =>
  tracker.setInFront(state !== 'background'),
);

/** A fix good enough for a punch, or the reason that there is none. Prompts if needed. */
export function freshFix(options?: FreshFixOptions): Promise<FixResult> {
  return tracker.freshFix(options);
}

interface PositionOptions {
  enabled?: boolean;
  /** Ask for permission now, rather than at the first `freshFix`. */
  prompt?: boolean;
}

const withoutWatching = () => (): void => {};

export function usePosition({
  enabled = true,
  prompt = false,
}: PositionOptions = {}): Position {
  const position = useSyncExternalStore(
    enabled ? tracker.subscribe : withoutWatching,
    tracker.current,
  );
  useEffect(() => {
    if (enabled && prompt) {
      tracker.ask();
    }
  }, [enabled, prompt]);
  return position;
}
