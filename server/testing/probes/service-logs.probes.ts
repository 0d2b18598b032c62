import type { Probe } from '../probe';

export const serviceLogsProbes: Probe[] = [];
