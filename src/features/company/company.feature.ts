import { shellText } from '../../i18n/texts/shell.texts';
import type { FeatureDescription } from '../../services/navigation';

declare global {
  interface AppScreens {
    CompanySettings: undefined;
  }
}

export const companyFeature: FeatureDescription = {
  screens: [
    {
      name: 'CompanySettings',
      path: 'settings/company',
      access: 'admin',
      title: () => shellText('companySettings'),
      load: async () =>
        (await import('./screens/CompanySettingsScreen')).CompanySettingsScreen,
      menu: { icon: 'office-building-cog-outline', section: 'company' },
    },
  ],
};
