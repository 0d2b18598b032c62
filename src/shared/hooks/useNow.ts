import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time, kept fresh. Timers sleep in the background, so waking also refreshes it. */
export function useNow(everyMs = 30_000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const refresh = (): void => setNow(Date.now());
    const timer = setInterval(refresh, everyMs);
    const waking = AppState.addEventListener('change', refresh);
    return () => {
      clearInterval(timer);
      waking?.remove();
    };
  }, [everyMs]);
  return now;
}
