import type { LockReadiness } from '../../../core/contract/timesheets.contract';
import {
  isSameRange,
  type PayRange,
} from '../../../core/rules/hours/pay-ranges';
import type { IconName } from '../../shared/components/ui';
import type { Tone } from '../../theme';

export const periodLooks = {
  locked: { tone: 'green', icon: 'lock-outline' },
  reopened: { tone: 'grey', icon: 'lock-open-variant-outline' },
  overlaps: { tone: 'grey', icon: 'lock-outline' },
  running: { tone: 'blue', icon: 'timer-sand' },
  blocked: { tone: 'amber', icon: 'lock-open-variant-outline' },
  ready: { tone: 'green', icon: 'check' },
} as const satisfies Record<string, { tone: Tone; icon: IconName }>;

export type PeriodState = keyof typeof periodLooks;

export function stateOf(
  range: PayRange,
  { locks, ended, unsettled }: LockReadiness,
): PeriodState {
  if (locks[0]) {
    return isSameRange(locks[0], range) ? 'locked' : 'overlaps';
  }
  if (!ended) {
    return 'running';
  }
  return Object.values(unsettled).some(count => count > 0)
    ? 'blocked'
    : 'ready';
}
