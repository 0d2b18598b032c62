import {
  fixOf,
  problemWith,
  type Fix,
  type LocationPermission,
  type LocationProblem,
  type LocationSource,
  type Reading,
  type WatchFailure,
} from './fix';

export interface Position {
  /** The latest fix, which may be old or weak. */
  fix: Fix | null;
  permission: LocationPermission;
  problem: LocationProblem | null;
}

export type FixResult =
  { fix: Fix } | { problem: LocationProblem; lastFix: Fix | null };

export interface FreshFixOptions {
  timeoutMs?: number;
  /** Gives up early, with whatever problem stands at that moment. */
  signal?: AbortSignal;
}

const NOTHING_KNOWN: Position = {
  fix: null,
  permission: 'unknown',
  problem: null,
};

/**
 * One watch serves every reader, one-off fixes included: overlapping requests
 * crash Play Services and stall browsers. It runs only while someone reads it
 * and the app is in front, and nothing is remembered afterwards.
 */
export class PositionTracker {
  private position = NOTHING_KNOWN;
  private readonly readers = new Set<() => void>();
  private stopWatch: (() => void) | undefined;
  private inFront = true;

  constructor(private readonly source: LocationSource) {}

  current = (): Position => this.position;

  subscribe = (reader: () => void): (() => void) => {
    this.readers.add(reader);
    if (this.readers.size === 1) {
      this.restart();
    }
    return () => {
      this.readers.delete(reader);
      if (this.readers.size === 0) {
        this.restart();
        this.position = NOTHING_KNOWN;
      }
    };
  };

  /** Coming back also picks up a permission that was changed in Settings. */
  setInFront(inFront: boolean): void {
    if (inFront !== this.inFront) {
      this.inFront = inFront;
      this.restart();
    }
  }

  async ask(): Promise<void> {
    if (!(await this.source.ask())) {
      return this.onFailure('denied');
    }
    if (this.position.permission !== 'granted') {
      this.publish(NOTHING_KNOWN);
    }
    // A browser that has not moved reports again only to a new watch.
    this.restart();
  }

  async freshFix({
    timeoutMs = 15_000,
    signal,
  }: FreshFixOptions = {}): Promise<FixResult> {
    const known = this.result();
    if ('fix' in known) {
      return known;
    }
    let onChange = (): void => {};
    const unsubscribe = this.subscribe(() => onChange());
    await this.ask();
    return new Promise(resolve => {
      const finish = (): void => {
        clearTimeout(timer);
        signal?.removeEventListener('abort', finish);
        resolve(this.result());
        unsubscribe();
      };
      const timer = setTimeout(finish, timeoutMs);
      signal?.addEventListener('abort', finish);
      onChange = () => {
        const result = this.result();
        if ('fix' in result || result.problem === 'denied' || signal?.aborted) {
          finish();
        }
      };
      onChange();
    });
  }

  private result(): FixResult {
    const { fix, problem } = this.position;
    if (!fix) {
      return { problem: problem ?? 'unavailable', lastFix: null };
    }
    const flaw = problemWith(fix, Date.now());
    return flaw ? { problem: flaw, lastFix: fix } : { fix };
  }

  private restart(): void {
    this.stopWatch?.();
    this.stopWatch =
      this.inFront && this.readers.size > 0
        ? this.source.watch(this.onReading, this.onFailure)
        : undefined;
  }

  private readonly onReading = (reading: Reading): void => {
    const fix = fixOf(reading);
    // iOS marks coordinates that mean nothing with a negative accuracy.
    if (fix.accuracyM >= 0) {
      const problem = problemWith(fix, Date.now());
      this.publish({ fix, permission: 'granted', problem });
    }
  };

  private readonly onFailure = (failure: WatchFailure): void => {
    if (failure === 'denied') {
      this.publish({ fix: null, permission: 'denied', problem: 'denied' });
    } else if (failure === 'unavailable') {
      this.publish({ ...this.position, problem: 'unavailable' });
    } else if (this.position.permission !== 'denied') {
      // Android cannot tell "refused" from "not asked", so a known refusal stands.
      this.publish({ fix: null, permission: 'unasked', problem: null });
    }
  };

  private publish(position: Position): void {
    this.position = this.readers.size > 0 ? position : NOTHING_KNOWN;
    [...this.readers].forEach(reader => reader());
  }
}
