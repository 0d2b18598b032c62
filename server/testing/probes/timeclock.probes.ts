import type { Probe } from '../probe';

export const timeclockProbes: Probe[] = [];
