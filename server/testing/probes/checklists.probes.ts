import type { Probe } from '../probe';

export const checklistsProbes: Probe[] = [];
