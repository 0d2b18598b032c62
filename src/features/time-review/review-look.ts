import type { ReviewKind } from '../../../core/contract/time-review.contract';
import type { IconName } from '../../shared/components/ui';
import type { Tone } from '../../theme';

/** Red where pay is held up or work was not done, amber where the hours count meanwhile. */
export const kindLooks: Record<ReviewKind, { icon: IconName; tone: Tone }> = {
  over_16h: { icon: 'timer-alert-outline', tone: 'red' },
  missing_in: { icon: 'login', tone: 'red' },
  missing_out: { icon: 'logout', tone: 'red' },
  claim: { icon: 'message-alert-outline', tone: 'blue' },
  outside_fence: { icon: 'map-marker-off-outline', tone: 'red' },
  future: { icon: 'clock-fast', tone: 'red' },
  deactivated: { icon: 'account-off-outline', tone: 'red' },
  overlap: { icon: 'layers-outline', tone: 'red' },
  locked_period: { icon: 'lock-outline', tone: 'red' },
  clock_wrong: { icon: 'clock-alert-outline', tone: 'amber' },
  late_sync: { icon: 'cloud-upload-outline', tone: 'amber' },
  mocked: { icon: 'map-marker-question-outline', tone: 'amber' },
  impossible_travel: { icon: 'map-marker-distance', tone: 'amber' },
  shared_device: { icon: 'cellphone', tone: 'amber' },
  unscheduled: { icon: 'calendar-remove-outline', tone: 'amber' },
  late_in: { icon: 'clock-in', tone: 'amber' },
  early_out: { icon: 'clock-out', tone: 'amber' },
  missed_shift: { icon: 'account-alert-outline', tone: 'red' },
};
