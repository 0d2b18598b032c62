import type { VisitListing } from '../../../core/contract/visits.contract';
import type { Tone } from '../../theme';

/** Most urgent first. */
export const standingTones = {
  missed: 'red',
  unfinished: 'amber',
  away: 'amber',
  working: 'blue',
  scheduled: 'grey',
  complete: 'green',
  ended: 'grey',
} satisfies Record<string, Tone>;

export type Standing = keyof typeof standingTones;

export function standingOf({ state, progress, crew }: VisitListing): Standing {
  if (state === 'in_progress') {
    return crew.some(({ arrivedAt, leftAt }) => arrivedAt && !leftAt)
      ? 'working'
      : 'away';
  }
  if (state === 'ended' && progress.total > 0) {
    return progress.done === progress.total ? 'complete' : 'unfinished';
  }
  return state;
}

export function byUrgency(visits: readonly VisitListing[]): VisitListing[] {
  const order = Object.keys(standingTones);
  return [...visits].sort(
    (a, b) => order.indexOf(standingOf(a)) - order.indexOf(standingOf(b)),
  );
}
