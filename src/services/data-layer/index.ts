export { startDataLayer } from './start-data-layer';
