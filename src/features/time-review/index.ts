export { AwaitingReview } from './components/today/AwaitingReview';
export { LateOrMissing } from './components/today/LateOrMissing';
export { OnSiteNow } from './components/today/OnSiteNow';
export { useHeroCounts } from './hooks/useHeroCounts';
export { useManagerToday } from './hooks/useReviewQueries';
export { timeReviewFeature } from './time-review.feature';
