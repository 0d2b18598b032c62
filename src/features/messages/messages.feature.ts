import { messageTitle } from '../../i18n/texts/message-titles.texts';
import { useUnreadTotal } from '../../services/messages';
import type { FeatureDescription } from '../../services/navigation';
import { MessagesBackground } from './components/MessagesBackground';

declare global {
  interface AppScreens {
    /** At a desk, the thread that is open beside the list. */
    Messages: { threadId?: string; at?: string } | undefined;
    /** `at` is the `seq` of a message to open at. */
    Thread: { threadId: string; at?: string };
    ThreadDetails: { threadId: string };
    NewThread: undefined;
    NewGroup: undefined;
  }
}

export const messagesFeature: FeatureDescription = {
  screens: [
    {
      name: 'Messages',
      path: 'messages',
      access: 'signedIn',
      title: () => messageTitle('messages'),
      load: async () => (await import('./screens/InboxScreens')).MessagesScreen,
    },
    {
      name: 'Thread',
      path: 'messages/:threadId',
      access: 'signedIn',
      title: () => messageTitle('messages'),
      load: async () => (await import('./screens/InboxScreens')).ThreadScreen,
    },
    {
      name: 'ThreadDetails',
      path: 'messages/:threadId/details',
      access: 'signedIn',
      title: () => messageTitle('details'),
      load: async () =>
        (await import('./screens/ThreadDetailsScreen')).ThreadDetailsScreen,
    },
    {
      name: 'NewThread',
      path: 'messages/new',
      access: 'signedIn',
      title: () => messageTitle('newThread'),
      load: async () =>
        (await import('./screens/NewThreadScreen')).NewThreadScreen,
    },
    {
      name: 'NewGroup',
      path: 'messages/new-group',
      access: 'signedIn',
      title: () => messageTitle('newGroup'),
      load: async () =>
        (await import('./screens/NewGroupScreen')).NewGroupScreen,
    },
  ],
  Background: MessagesBackground,
  tabBadges: { Messages: useUnreadTotal },
  queuedKinds: {
    message: {
      icon: 'message-text-outline',
      label: () => messageTitle('queuedMessage'),
    },
    acknowledgement: {
      icon: 'bullhorn-outline',
      label: () => messageTitle('queuedAcknowledgement'),
    },
  },
};
