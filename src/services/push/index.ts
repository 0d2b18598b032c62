export { pushService, usePushPermission } from './local-push';
export type {
  PushAlert,
  PushPermission,
  PushService,
  Reminder,
} from './push.types';
