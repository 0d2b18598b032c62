export type { CameraProblem } from './camera.types';
export { createCodeFilter } from './code-filter';
export { CodeCamera, warmUpScanner } from './CodeCamera';
