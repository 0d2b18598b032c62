import type { Probe } from '../probe';

export const timeReviewProbes: Probe[] = [];
