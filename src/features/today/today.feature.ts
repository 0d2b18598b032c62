import { shellText } from '../../i18n/texts/shell.texts';
import type { FeatureDescription } from '../../services/navigation';

declare global {
  interface AppScreens {
    Today: undefined;
  }
}

export const todayFeature: FeatureDescription = {
  screens: [
    {
      name: 'Today',
      path: 'today',
      access: 'signedIn',
      title: () => shellText('tab_Today'),
      load: async () => (await import('./screens/TodayScreen')).TodayScreen,
      titleBar: false,
    },
  ],
};
