import { clockTitle } from '../../i18n/texts/clock-titles.texts';
import type { FeatureDescription } from '../../services/navigation';

declare global {
  interface AppScreens {
    TimePunches: undefined;
  }
}

export const timeReviewFeature: FeatureDescription = {
  screens: [
    {
      name: 'TimePunches',
      path: 'time',
      access: 'manager',
      title: () => clockTitle('punches'),
      load: async () =>
        (await import('./screens/TimePunchesScreen')).TimePunchesScreen,
      menu: {
        icon: 'clock-check-outline',
        section: 'time',
        hint: () => clockTitle('punchesHint'),
      },
    },
  ],
};
