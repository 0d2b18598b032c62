import type { ServerFeature } from '../../services/feature';
import { companyEndpoints } from './company.routes';

export { anyCompanyExists } from './company.queries';
export { createCompany, setSubscription } from './company.service';
export { issueSetupLink } from './setup.service';

export const companyFeature: ServerFeature = { endpoints: companyEndpoints };
