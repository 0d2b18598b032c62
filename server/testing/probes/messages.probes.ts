import type { Probe } from '../probe';

export const messagesProbes: Probe[] = [];
