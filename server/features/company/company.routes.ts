import { companyRoutes as routes } from '../../../core/contract/company.contract';
import { serve } from '../../services/endpoint';
import { describeCompany, editCompany } from './company.service';
import { setUpCompany } from './setup.service';

export const companyEndpoints = [
  serve(routes.setUpCompany, (work, { body }) => setUpCompany(work, body)),
  serve(routes.getCompany, async caller => describeCompany(caller)),
  serve(routes.editCompany, (caller, { body }) => editCompany(caller, body)),
];
