export { timeReviewFeature } from './time-review.feature';
export { LatestEntries } from './components/LatestEntries';
