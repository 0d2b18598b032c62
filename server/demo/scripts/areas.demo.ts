import type { DemoScript } from '../demo-stage';

export const areasDemo: DemoScript = async () => {};
