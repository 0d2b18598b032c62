import type { Notifier, PushAlert, PushService, Reminder } from './push.types';

/** iOS keeps 64 scheduled notifications and silently drops the rest. */
const MOST_REMINDERS = 50;

export function createPushService(
  notifier: Notifier,
  isInFront: () => boolean,
): PushService {
  const shownIds = new Set<string>();
  const messageListeners = new Set<(alert: PushAlert) => void>();
  const openListeners = new Set<(path: string) => void>();
  // The tap that starts the app comes before anything listens.
  let unheardPath: string | undefined;
  let scheduling = Promise.resolve();

  notifier.listenForOpens(path => {
    unheardPath = openListeners.size === 0 ? path : undefined;
    openListeners.forEach(listener => listener(path));
  });

  async function show(alert: PushAlert): Promise<void> {
    if (shownIds.has(alert.id)) {
      return;
    }
    shownIds.add(alert.id);
    if (!(await notifier.claim(alert.id))) {
      return;
    }
    if (isInFront()) {
      messageListeners.forEach(listener => listener(alert));
    } else if ((await notifier.permission()) === 'granted') {
      await notifier.display(alert);
    }
  }

  function setReminders(reminders: Reminder[]): Promise<void> {
    const replace = (): Promise<void> =>
      notifier.schedule(
        reminders
          .filter(({ at }) => at > Date.now())
          .sort((a, b) => a.at - b.at)
          .slice(0, MOST_REMINDERS),
        show,
      );
    // In turn, so that an older list never outlives a newer one.
    scheduling = scheduling.then(replace, replace);
    return scheduling;
  }

  return {
    register: notifier.register,
    permission: notifier.permission,
    remindsWhenClosed: notifier.remindsWhenClosed,
    show,
    setReminders,

    onMessage(listener) {
      messageListeners.add(listener);
      return () => messageListeners.delete(listener);
    },

    onOpen(listener) {
      openListeners.add(listener);
      if (unheardPath !== undefined) {
        listener(unheardPath);
        unheardPath = undefined;
      }
      return () => openListeners.delete(listener);
    },

    async clear() {
      shownIds.clear();
      await Promise.all([setReminders([]), notifier.dismissAll()]);
    },
  };
}
