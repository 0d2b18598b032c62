import { outboxText } from '../../i18n/texts/outbox.texts';
import type { FeatureDescription } from '../../services/navigation';
import { useOutboxItems } from '../../services/outbox';

declare global {
  interface AppScreens {
    Outbox: undefined;
  }
}

function useItemCount(): number {
  return useOutboxItems().length;
}

export const outboxFeature: FeatureDescription = {
  screens: [
    {
      name: 'Outbox',
      path: 'outbox',
      access: 'signedIn',
      title: () => outboxText('title'),
      load: async () => (await import('./screens/OutboxScreen')).OutboxScreen,
      menu: {
        icon: 'cloud-upload-outline',
        section: 'account',
        useBadge: useItemCount,
      },
    },
  ],
};
