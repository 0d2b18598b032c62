import { clockQuery } from '../../../services/api/endpoints/timeclock.api';
import { queryClient } from '../../../services/cache';
import { useFrames } from '../../../services/realtime';
import { useArrivalPrompt } from '../hooks/useArrivalPrompt';
import { useClock, useFences } from '../hooks/useClock';

/** Keeps the clock and the fences stored for offline use, whichever screen is open. */
export function ClockBackground(): null {
  useFences();
  useArrivalPrompt(useClock());
  useFrames('changed', ({ topics }) => {
    if (topics.includes('shifts') || topics.includes('sites')) {
      queryClient.invalidateQueries({ queryKey: clockQuery.queryKey });
    }
  });
  return null;
}
