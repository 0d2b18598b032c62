import type { PunchBody } from '../../../core/rules/clock/moves';
import { clockTitle } from '../../i18n/texts/clock-titles.texts';
import type { FeatureDescription } from '../../services/navigation';
import { ClockBackground } from './components/ClockBackground';

declare global {
  interface AppScreens {
    MyHours: { week?: string; view?: string } | undefined;
    TimeClaim: {
      kind: string;
      entryId?: string;
      shiftId?: string;
      siteId?: string;
      site?: string;
      start?: string;
      end?: string;
    };
  }
}

export const timeclockFeature: FeatureDescription = {
  screens: [
    {
      name: 'MyHours',
      path: 'hours',
      access: 'employee',
      title: () => clockTitle('myHours'),
      load: async () => (await import('./screens/MyHoursScreen')).MyHoursScreen,
      menu: {
        icon: 'clock-outline',
        section: 'time',
        hint: () => clockTitle('myHoursHint'),
      },
    },
    {
      name: 'TimeClaim',
      path: 'hours/report',
      access: 'employee',
      title: () => clockTitle('claim'),
      load: async () =>
        (await import('./screens/TimeClaimScreen')).TimeClaimScreen,
    },
  ],
  Background: ClockBackground,
  queuedKinds: {
    punch: {
      icon: 'clock-outline',
      label: ({ body }) => clockTitle(`queued_${(body as PunchBody).type}`),
    },
    claim: {
      icon: 'clock-edit-outline',
      label: () => clockTitle('queuedClaim'),
    },
  },
};
