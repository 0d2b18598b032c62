import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { deviceText } from '../../i18n/texts/device.texts';
import { colors } from '../../theme';
import type { Notifier, PushAlert, PushPermission } from './push.types';

function permissionOf({
  authorizationStatus,
}: NotificationSettings): PushPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'unasked';
  }
  return authorizationStatus === AuthorizationStatus.DENIED
    ? 'denied'
    : 'granted';
}

async function notificationOf({
  id,
  title,
  body,
  path,
  kind = 'message',
}: PushAlert): Promise<Notification> {
  // Creating it again only renames it, which follows a change of language.
  await notifee.createChannel({
    id: kind,
    name: deviceText(`channel_${kind}`),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: asPlainText(title),
    body: asPlainText(body),
    data: { path },
    ios: { sound: 'default' },
    android: {
      channelId: kind,
      smallIcon: 'ic_notification',
      color: colors.brand,
      pressAction: { id: 'default' },
    },
  };
}

/** Android reads a notification's text as HTML. */
function asPlainText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;
}

export const notifier: Notifier = {
  remindsWhenClosed: true,

  register: async () => permissionOf(await notifee.requestPermission()),

  permission: async () => permissionOf(await notifee.getNotificationSettings()),

  claim: async () => true,

  async display(alert) {
    await notifee.displayNotification(await notificationOf(alert));
  },

  async schedule(reminders) {
    await notifee.cancelTriggerNotifications();
    for (const reminder of reminders) {
      const notification = await notificationOf(reminder);
      // The library throws on a time that has passed meanwhile.
      if (reminder.at > Date.now()) {
        await notifee.createTriggerNotification(notification, {
          type: TriggerType.TIMESTAMP,
          timestamp: reminder.at,
          // Without the "Alarms & reminders" permission this becomes inexact.
          alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
        });
      }
    }
  },

  dismissAll: () => notifee.cancelDisplayedNotifications(),

  listenForOpens(onOpen) {
    const open = (notification?: Notification): void => {
      const path = notification?.data?.path;
      if (typeof path === 'string') {
        onOpen(path);
      }
    };
    const onEvent = async ({ type, detail }: Event): Promise<void> => {
      if (type === EventType.PRESS) {
        open(detail.notification);
      }
    };
    notifee.onForegroundEvent(onEvent);
    notifee.onBackgroundEvent(onEvent);
    // iOS sends the tap that started the app as an event too.
    if (Platform.OS === 'android') {
      notifee.getInitialNotification().then(tap => open(tap?.notification));
    }
  },
};
