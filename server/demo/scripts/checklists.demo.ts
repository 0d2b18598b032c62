import type { DemoScript } from '../demo-stage';

export const checklistsDemo: DemoScript = async () => {};
