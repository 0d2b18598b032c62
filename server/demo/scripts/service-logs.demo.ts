import type { DemoScript } from '../demo-stage';

export const serviceLogsDemo: DemoScript = async () => {};
