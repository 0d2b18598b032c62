import type { Probe } from '../probe';

export const areasProbes: Probe[] = [];
