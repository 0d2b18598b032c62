import { timesheetTitle } from '../../i18n/texts/timesheet-titles.texts';
import type { FeatureDescription } from '../../services/navigation';

declare global {
  interface AppScreens {
    Timesheets: { from?: string; to?: string; view?: string } | undefined;
    Timesheet: { userId: string; from?: string; to?: string };
    PayPeriods: { from?: string; to?: string } | undefined;
  }
}

export const timesheetsFeature: FeatureDescription = {
  screens: [
    {
      name: 'Timesheets',
      path: 'timesheets',
      access: 'manager',
      title: () => timesheetTitle('timesheets'),
      load: async () =>
        (await import('./screens/TimesheetsScreen')).TimesheetsScreen,
      menu: {
        icon: 'table-clock',
        section: 'time',
        isShortcut: true,
        hint: () => timesheetTitle('timesheetsHint'),
      },
    },
    {
      name: 'Timesheet',
      path: 'timesheets/:userId',
      access: 'manager',
      title: () => timesheetTitle('timesheet'),
      load: async () =>
        (await import('./screens/TimesheetScreen')).TimesheetScreen,
    },
    {
      name: 'PayPeriods',
      path: 'pay-periods',
      access: 'manager',
      title: () => timesheetTitle('periods'),
      load: async () =>
        (await import('./screens/PayPeriodsScreen')).PayPeriodsScreen,
      menu: {
        icon: 'calendar-lock-outline',
        section: 'time',
        isShortcut: true,
        hint: () => timesheetTitle('periodsHint'),
      },
    },
  ],
};
