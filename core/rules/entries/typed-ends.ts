import { Refusal } from '../../contract/refusal';
import { LONGEST_TYPED_MS } from './entry';

export interface Ends {
  start: number | null;
  end: number | null;
}

export function parseEnds({
  start,
  end,
}: {
  start?: string;
  end?: string;
}): Ends {
  return {
    start: start ? Date.parse(start) : null,
    end: end ? Date.parse(end) : null,
  };
}

/** Checks times that a person typed, together with the ends that they leave as they are. */
export function checkTypedEnds(typed: Ends, kept: Ends, latest: number): void {
  const field = typed.end === null ? 'start' : 'end';
  const start = typed.start ?? kept.start;
  const end = typed.end ?? kept.end;
  if (start !== null && end !== null && (typed.start ?? typed.end) !== null) {
    if (end <= start) {
      throw new Refusal('end_before_start', { field });
    }
    if (end - start > LONGEST_TYPED_MS) {
      throw new Refusal('entry_too_long', { field });
    }
  }
  for (const name of ['start', 'end'] as const) {
    if ((typed[name] ?? 0) > latest) {
      throw new Refusal('time_in_future', { field: name });
    }
  }
}

export const NO_ENDS: Ends = { start: null, end: null };
