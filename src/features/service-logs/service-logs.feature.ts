import { logTitle } from '../../i18n/texts/service-log-titles.texts';
import type { FeatureDescription } from '../../services/navigation';
import { LogsBackground } from './components/LogsBackground';

declare global {
  interface AppScreens {
    ServiceLogs: { show?: string } | undefined;
    ServiceLog: { logId: string };
    LogService: { siteId?: string } | undefined;
    ServiceTypes: undefined;
    Complaint: { messageId: string };
  }
}

export const serviceLogsFeature: FeatureDescription = {
  screens: [
    {
      name: 'ServiceLogs',
      path: 'service-logs',
      access: 'employee',
      title: () => logTitle('logs'),
      load: async () => (await import('./screens/LogsScreen')).LogsScreen,
      menu: {
        icon: 'clipboard-text-clock-outline',
        section: 'work',
        hint: () => logTitle('logsHint'),
      },
    },
    {
      name: 'LogService',
      path: 'service-logs/new',
      tab: 'Today',
      access: 'employee',
      title: () => logTitle('logService'),
      load: async () =>
        (await import('./screens/LogServiceScreen')).LogServiceScreen,
    },
    {
      name: 'ServiceLog',
      path: 'service-logs/:logId',
      tab: 'Today',
      access: 'signedIn',
      title: () => logTitle('record'),
      load: async () => (await import('./screens/LogScreen')).LogScreen,
    },
    {
      name: 'ServiceTypes',
      path: 'service-types',
      access: 'manager',
      title: () => logTitle('types'),
      load: async () => (await import('./screens/TypesScreen')).TypesScreen,
    },
    {
      name: 'Complaint',
      path: 'complaints/:messageId',
      tab: 'Messages',
      access: 'manager',
      title: () => logTitle('complaint'),
      load: async () =>
        (await import('./screens/ComplaintScreen')).ComplaintScreen,
    },
  ],
  Background: LogsBackground,
  queuedKinds: {
    'service-log': {
      icon: 'clipboard-text-clock-outline',
      label: () => logTitle('queued'),
    },
  },
};
