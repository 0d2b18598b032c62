import { companyRoutes } from '../../../../core/contract/company.contract';
import { currentLanguage } from '../../../i18n';
import { companyApi } from '../../../services/api/endpoints/company.api';
import { useRouteForm, type RouteForm } from '../../../shared/components/form';
import type { Picked } from '../../../shared/components/pickers';
import {
  enterWithToken,
  moveToServerOf,
  type LinkScreenProps,
} from '../../auth';
import { deviceZone, zoneOption } from '../time-zones';

interface SetupValues {
  name: string;
  timezone: Picked;
  adminName: string;
  adminEmail: string;
}

export function useSetupForm({
  link,
  onDone,
}: LinkScreenProps): RouteForm<SetupValues> {
  return useRouteForm({
    schema: companyRoutes.setUpCompany.body,
    values: {
      name: '',
      timezone: zoneOption(deviceZone()),
      adminName: '',
      adminEmail: '',
    },
    toBody: values => ({
      ...values,
      language: currentLanguage(),
      setupToken: link.token,
    }),
    async onSubmit(body) {
      if (await moveToServerOf(link)) {
        const { token } = await companyApi.setUp({ body });
        await enterWithToken(token);
        onDone();
      }
    },
  });
}
