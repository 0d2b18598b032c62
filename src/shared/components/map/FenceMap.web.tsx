export { DrawnMap as FenceMap } from './DrawnMap';
