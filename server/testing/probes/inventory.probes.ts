import type { Probe } from '../probe';

export const inventoryProbes: Probe[] = [];
