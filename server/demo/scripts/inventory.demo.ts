import type { DemoScript } from '../demo-stage';

export const inventoryDemo: DemoScript = async () => {};
