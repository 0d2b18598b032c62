import { shellText } from '../../i18n/texts/shell.texts';
import type { FeatureDescription } from '../../services/navigation';

declare global {
  interface AppScreens {
    More: undefined;
    Settings: undefined;
  }
}

export const settingsFeature: FeatureDescription = {
  screens: [
    {
      name: 'More',
      path: 'more',
      access: 'signedIn',
      title: () => shellText('tab_More'),
      load: async () => (await import('./screens/MoreScreen')).MoreScreen,
    },
    {
      name: 'Settings',
      path: 'settings',
      access: 'signedIn',
      title: () => shellText('settings'),
      load: async () =>
        (await import('./screens/SettingsScreen')).SettingsScreen,
      menu: { icon: 'cog-outline', section: 'account' },
    },
  ],
};
