import type { Probe } from '../probe';

export const bidsProbes: Probe[] = [];
