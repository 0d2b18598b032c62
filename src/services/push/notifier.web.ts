import type { Notifier, PushPermission } from './push.types';

const CLAIMS_KEY = 'shown-alerts';
const CLAIMS_KEPT = 200;
const HIDDEN_TAB_DELAY_MS = 300;
/** A longer delay overflows `setTimeout`, which then fires at once. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;

// An iPhone has notifications only once the app is on its home screen.
const isSupported = 'Notification' in window && 'serviceWorker' in navigator;

let timers: ReturnType<typeof setTimeout>[] = [];

function permissionOf(state: NotificationPermission): PushPermission {
  return state === 'default' ? 'unasked' : state;
}

export const notifier: Notifier = {
  remindsWhenClosed: false,

  async register() {
    return isSupported
      ? permissionOf(await Notification.requestPermission())
      : 'unsupported';
  },

  async permission() {
    return isSupported ? permissionOf(Notification.permission) : 'unsupported';
  },

  async claim(id) {
    if (document.visibilityState === 'hidden') {
      // The tab in view gets the first chance.
      await new Promise(resolve => setTimeout(resolve, HIDDEN_TAB_DELAY_MS));
    }
    return navigator.locks.request(CLAIMS_KEY, () => {
      const ids: string[] = JSON.parse(
        localStorage.getItem(CLAIMS_KEY) ?? '[]',
      );
      if (ids.includes(id)) {
        return false;
      }
      const kept = [...ids, id].slice(-CLAIMS_KEPT);
      localStorage.setItem(CLAIMS_KEY, JSON.stringify(kept));
      return true;
    });
  },

  // Phones' browsers refuse `new Notification()`.
  async display({ id, title, body, path }) {
    const worker = await navigator.serviceWorker.ready;
    await worker.showNotification(title, {
      body,
      tag: id,
      icon: `${worker.scope}icons/icon-192.png`,
      data: { path },
    });
  },

  async schedule(reminders, show) {
    timers.forEach(clearTimeout);
    timers = reminders
      .filter(({ at }) => at - Date.now() < LONGEST_TIMER_MS)
      .map(({ at, ...alert }) =>
        setTimeout(
          () => show({ ...alert, id: `${alert.id}@${at}` }),
          at - Date.now(),
        ),
      );
  },

  async dismissAll() {
    if (isSupported) {
      const worker = await navigator.serviceWorker.getRegistration();
      (await worker?.getNotifications())?.forEach(shown => shown.close());
    }
  },

  listenForOpens(onOpen) {
    if (isSupported) {
      navigator.serviceWorker.addEventListener('message', ({ data }) => {
        if (data?.type === 'notification-open') {
          onOpen(data.path);
        }
      });
    }
  },
};
