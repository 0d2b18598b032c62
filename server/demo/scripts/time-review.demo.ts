import type { DemoScript } from '../demo-stage';

export const timeReviewDemo: DemoScript = async () => {};
