import { companyRoutes } from '../../../../core/contract/company.contract';
import { write } from '../builders';

export const companyApi = {
  setUp: write(companyRoutes.setUpCompany, []),
  edit: write(companyRoutes.editCompany, ['company', 'time', 'shifts']),
};
