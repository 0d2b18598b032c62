export { bidsFeature } from './bids.feature';
