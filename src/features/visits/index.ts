export { TonightCard } from './today-parts';
export { visitsFeature } from './visits.feature';
