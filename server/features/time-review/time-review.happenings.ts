import type { ProposedEnd } from '../../../core/contract/time-review.contract';
import type { Span } from '../../../core/rules/durations';

/** A person's stay at a site that has no end. */
export interface ActivitySearch extends Span {
  userId: string;
  siteId: string;
  /** Reports something that they did there inside the span. The latest report wins. */
  report(
    at: number,
    basis: Exclude<ProposedEnd['basis'], 'scheduled_end'>,
  ): void;
}

declare module '../../services/happenings' {
  interface Happenings {
    /** A question, asked outside any transaction: reactions only read, and `report` what they find. */
    lastActivitySought: { searches: ActivitySearch[] };
  }
}
