export { scheduleFeature } from './schedule.feature';
export { GettingStartedCard } from './components/GettingStartedCard';
