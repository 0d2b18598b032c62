export interface Clock {
  now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };

/** Follows the real time until it is moved. For demo history and tests. */
export interface MovableClock extends Clock {
  /** Stops the clock at an instant. */
  set(instant: number | string): void;
  /** Jumps to an instant and keeps running. */
  runFrom(instant: number | string): void;
  advance(milliseconds: number): void;
}

export function createMovableClock(): MovableClock {
  let source = systemClock;
  let offset = 0;
  const follow = (next: Clock, instant: number | string): void => {
    source = next;
    offset = new Date(instant).getTime() - next.now();
  };
  return {
    now: () => source.now() + offset,
    set: instant => follow({ now: () => 0 }, instant),
    runFrom: instant => follow(systemClock, instant),
    advance: milliseconds => {
      offset += milliseconds;
    },
  };
}
