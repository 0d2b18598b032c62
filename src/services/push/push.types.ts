export interface PushAlert {
  /** An alert is shown once for each id. */
  id: string;
  title: string;
  body: string;
  /** The screen that opening it leads to, such as `/messages/abc`. */
  path: string;
  kind?: 'message' | 'shift';
}

export interface Reminder extends PushAlert {
  /** When it is due, in milliseconds. */
  at: number;
}

export type PushPermission = 'granted' | 'denied' | 'unasked' | 'unsupported';

type Unsubscribe = () => void;

export interface PushService {
  /** Asks for permission. Browsers allow that only in answer to a tap. */
  register(): Promise<PushPermission>;
  permission(): Promise<PushPermission>;
  /** Goes to `onMessage` while the app is in front, and to the system otherwise. */
  show(alert: PushAlert): Promise<void>;
  onMessage(listener: (alert: PushAlert) => void): Unsubscribe;
  onOpen(listener: (path: string) => void): Unsubscribe;
  /** Replaces every scheduled reminder. */
  setReminders(reminders: Reminder[]): Promise<void>;
  /** Withdraws reminders and whatever is still on show. */
  clear(): Promise<void>;
  readonly remindsWhenClosed: boolean;
}

/** The part of `PushService` that differs between phones and browsers. */
export interface Notifier extends Pick<
  PushService,
  'register' | 'permission' | 'remindsWhenClosed'
> {
  /** False if another tab has taken this alert. */
  claim(id: string): Promise<boolean>;
  display(alert: PushAlert): Promise<void>;
  /** `show` serves a notifier that has to keep the time itself. */
  schedule(reminders: Reminder[], show: PushService['show']): Promise<void>;
  dismissAll(): Promise<void>;
  listenForOpens(onOpen: (path: string) => void): void;
}
