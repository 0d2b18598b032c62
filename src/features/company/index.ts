export { companyFeature } from './company.feature';
export { loadGateScreen, loadSetupScreen } from './company.screens';
export { SubscriptionState } from './components/SubscriptionState';
