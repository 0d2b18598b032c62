import type { DemoScript } from '../demo-stage';

export const bidsDemo: DemoScript = async () => {};
