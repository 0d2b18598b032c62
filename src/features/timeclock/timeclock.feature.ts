import type { PunchBody } from '../../../core/rules/clock/moves';
import { clockTitle } from '../../i18n/texts/clock-titles.texts';
import type { FeatureDescription } from '../../services/navigation';
import { ClockBackground } from './components/ClockBackground';

declare global {
  interface AppScreens {
    MyHours: { week?: string } | undefined;
    TimeClaim: {
      kind: string;
      entryId?: string;
      site?: string;
      start?: string;
      end?: string;
    };
  }
}

export const timeclockFeature: FeatureDescription = {
  screens: [],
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
