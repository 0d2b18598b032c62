import type { DemoScript } from '../demo-stage';

export const timeclockDemo: DemoScript = async () => {};
