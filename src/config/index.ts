export { buildSettings } from './build-settings';

export const APP_SCHEME = 'janitorialstaff://';
