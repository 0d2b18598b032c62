import { Refusal } from '../../../core/contract/refusal';
import type { Caller } from '../../services/work';

/** The person that a list of time is limited to: whoever a manager asks for, and for staff themselves. */
export function whoseTime(
  caller: Caller,
  askedFor: string | undefined,
): string | undefined {
  if (caller.role === 'manager') {
    return askedFor;
  }
  if (askedFor && askedFor !== caller.userId) {
    throw new Refusal('forbidden');
  }
  return caller.userId;
}
