import {
  companyRoutes,
  overtimeRules,
} from '../../../../core/contract/company.contract';
import { choice } from '../../../../core/contract/fields';
import { currentLanguage } from '../../../i18n';
import { companyApi } from '../../../services/api/endpoints/company.api';
import { useRouteForm, type RouteForm } from '../../../shared/components/form';
import type { Picked } from '../../../shared/components/pickers';
import {
  enterWithToken,
  moveToServerOf,
  type LinkScreenProps,
} from '../../auth';
import type { OvertimeValues } from '../components/OvertimeFields';
import { deviceZone, zoneOption } from '../time-zones';

interface SetupValues extends OvertimeValues {
  name: string;
  timezone: Picked;
  adminName: string;
  adminEmail: string;
}

// No default is safe: the wrong rule underpays, and nothing would show it.
const schema = companyRoutes.setUpCompany.body.shape({
  overtimeRule: choice(overtimeRules).required(),
});

export function useSetupForm({
  link,
  onDone,
}: LinkScreenProps): RouteForm<SetupValues> {
  const values: SetupValues = {
    name: '',
    timezone: zoneOption(deviceZone()),
    overtimeRule: null,
    weekStartsOn: 1,
    adminName: '',
    adminEmail: '',
  };
  return useRouteForm({
    schema,
    values,
    toBody: typed => ({
      ...typed,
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
