import type { DemoScript } from '../demo-stage';

export const messagesDemo: DemoScript = async () => {};
