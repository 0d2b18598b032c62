import { checklistTitle } from '../../i18n/texts/checklist-titles.texts';
import type { FeatureDescription } from '../../services/navigation';

export type VisitsTab = 'tonight' | 'past' | 'sites';

declare global {
  interface AppScreens {
    Visits: { tab?: VisitsTab } | undefined;
    Visit: { visitId: string };
    SiteHistory: { siteId: string };
  }
}

export const visitsFeature: FeatureDescription = {
  screens: [
    {
      name: 'Visits',
      path: 'visits',
      access: 'manager',
      title: () => checklistTitle('visits'),
      load: async () => (await import('./screens/VisitsScreen')).VisitsScreen,
      menu: {
        icon: 'clipboard-check-outline',
        section: 'work',
        isShortcut: true,
        hint: () => checklistTitle('visitsHint'),
      },
    },
    {
      name: 'Visit',
      path: 'visits/:visitId',
      access: 'manager',
      title: () => checklistTitle('visit'),
      load: async () => (await import('./screens/VisitScreen')).VisitScreen,
    },
    {
      name: 'SiteHistory',
      path: 'sites/:siteId/history',
      access: 'manager',
      title: () => checklistTitle('siteHistory'),
      load: async () =>
        (await import('./screens/SiteHistoryScreen')).SiteHistoryScreen,
    },
  ],
};
