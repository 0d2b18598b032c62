export { companyFeature } from './company.feature';
