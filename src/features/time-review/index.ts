export { timeReviewFeature } from './time-review.feature';
