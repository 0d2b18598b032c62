import { scheduleTitle } from '../../i18n/texts/schedule-titles.texts';
import type { FeatureDescription } from '../../services/navigation';

declare global {
  interface AppScreens {
    Sites: undefined;
    Site: { siteId: string };
    NewSite: { customerId?: string } | undefined;
    EditSite: { siteId: string };
  }
}

export const sitesFeature: FeatureDescription = {
  screens: [
    {
      name: 'Sites',
      path: 'sites',
      access: 'employee',
      title: () => scheduleTitle('sites'),
      load: async () => (await import('./screens/SitesScreen')).SitesScreen,
      menu: {
        icon: 'office-building-outline',
        section: 'company',
        isShortcut: true,
        hint: () => scheduleTitle('sitesHint'),
      },
    },
    {
      name: 'NewSite',
      path: 'sites/new',
      access: 'manager',
      title: () => scheduleTitle('addSite'),
      load: async () =>
        (await import('./screens/SiteFormScreens')).NewSiteScreen,
    },
    {
      name: 'Site',
      path: 'sites/:siteId',
      access: 'employee',
      title: () => scheduleTitle('site'),
      load: async () => (await import('./screens/SiteScreen')).SiteScreen,
    },
    {
      name: 'EditSite',
      path: 'sites/:siteId/edit',
      access: 'manager',
      title: () => scheduleTitle('editSite'),
      load: async () =>
        (await import('./screens/SiteFormScreens')).EditSiteScreen,
    },
  ],
};
