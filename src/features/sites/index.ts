export { sitesFeature } from './sites.feature';
