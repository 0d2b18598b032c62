import {
  companyRoutes,
  type Company,
} from '../../../../core/contract/company.contract';
import { commonText } from '../../../i18n';
import { companyApi } from '../../../services/api/endpoints/company.api';
import { goBack } from '../../../services/navigation';
import { useCompany } from '../../../services/session';
import { useRouteForm, type RouteForm } from '../../../shared/components/form';
import type { Picked } from '../../../shared/components/pickers';
import { toast } from '../../../shared/components/ui';
import { zoneOption } from '../time-zones';

interface CompanyValues extends Omit<Company, 'timezone' | 'graceMinutes'> {
  timezone: Picked;
  graceMinutes: string;
}

export function useCompanyForm(): RouteForm<CompanyValues> {
  const company = useCompany();
  return useRouteForm({
    schema: companyRoutes.editCompany.body,
    values: {
      ...company,
      timezone: zoneOption(company.timezone),
      graceMinutes: String(company.graceMinutes),
    },
    onSubmit: body => companyApi.edit({ body }),
    onSaved() {
      toast(commonText('saved'));
      goBack();
    },
  });
}
