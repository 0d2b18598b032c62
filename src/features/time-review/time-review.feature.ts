import { clockTitle } from '../../i18n/texts/clock-titles.texts';
import type { FeatureDescription } from '../../services/navigation';
import { useReviewTotal, type WhoAndWhere } from './hooks/useReviewCounts';

declare global {
  interface AppScreens {
    TimePunches:
      | (WhoAndWhere & { from?: string; to?: string; status?: string })
      | undefined;
    ReviewQueue: (WhoAndWhere & { kind?: string }) | undefined;
    OnSite: undefined;
    Absences: undefined;
    TimeEntry: { entryId: string };
    NewTimeEntry: (WhoAndWhere & { start?: string; end?: string }) | undefined;
    CorrectTimeEntry: { entryId: string };
  }
}

export const timeReviewFeature: FeatureDescription = {
  screens: [
    {
      name: 'ReviewQueue',
      path: 'time/review',
      access: 'manager',
      title: () => clockTitle('review'),
      load: async () =>
        (await import('./screens/ReviewQueueScreen')).ReviewQueueScreen,
      menu: {
        icon: 'clock-alert-outline',
        section: 'time',
        hint: () => clockTitle('reviewHint'),
        useBadge: useReviewTotal,
      },
    },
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
        isShortcut: true,
      },
    },
    {
      name: 'OnSite',
      path: 'time/on-site',
      access: 'manager',
      tab: 'Today',
      title: () => clockTitle('onSite'),
      load: async () => (await import('./screens/OnSiteScreen')).OnSiteScreen,
    },
    {
      name: 'Absences',
      path: 'time/absences',
      access: 'manager',
      tab: 'Today',
      title: () => clockTitle('lateOrMissing'),
      load: async () =>
        (await import('./screens/AbsencesScreen')).AbsencesScreen,
    },
    {
      name: 'TimeEntry',
      path: 'time/entries/:entryId',
      access: 'manager',
      title: () => clockTitle('entry'),
      load: async () =>
        (await import('./screens/TimeEntryScreen')).TimeEntryScreen,
    },
    {
      name: 'NewTimeEntry',
      path: 'time/new',
      access: 'manager',
      title: () => clockTitle('addEntry'),
      load: async () =>
        (await import('./screens/NewEntryScreen')).NewEntryScreen,
    },
    {
      name: 'CorrectTimeEntry',
      path: 'time/entries/:entryId/correct',
      access: 'manager',
      title: () => clockTitle('correctEntry'),
      load: async () =>
        (await import('./screens/CorrectEntryScreen')).CorrectEntryScreen,
    },
  ],
};
