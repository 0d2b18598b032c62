import { AppState, Platform } from 'react-native';
import notifee, {
  AuthorizationStatus,
  EventType,
} from 'react-native-notify-kit';
import { pushService } from '.';

const alert = { id: 'a', title: 'Ana', body: 'Hi', path: '/messages/1' };
const [[onForegroundEvent]] = notifee.onForegroundEvent.mock.calls;

beforeEach(async () => {
  await pushService.clear();
  jest.clearAllMocks();
});

test('in front, an alert goes once to the app and not to the system', async () => {
  AppState.currentState = 'active';
  const listener = jest.fn();
  const stop = pushService.onMessage(listener);
  await Promise.all([pushService.show(alert), pushService.show(alert)]);
  stop();
  expect(listener.mock.calls).toEqual([[alert]]);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test('in the background it is a system notification whose text stays text', async () => {
  AppState.currentState = 'background';
  await pushService.show({ ...alert, body: '<b>mop</b> &\ngo' });
  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({
      body: Platform.select({
        android: '&lt;b>mop&lt;/b> &amp;<br>go',
        ios: '<b>mop</b> &\ngo',
      }),
      data: { path: alert.path },
    }),
  );
});

test.each([
  ['NOT_DETERMINED', 'unasked'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])("the system's %s is %s", async (status, permission) => {
  notifee.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus[status],
  });
  expect(await pushService.permission()).toBe(permission);
});

test('a tap that comes before anything listens still opens its screen, once', async () => {
  await onForegroundEvent({
    type: EventType.PRESS,
    detail: { notification: { data: { path: alert.path } } },
  });
  const listener = jest.fn();
  pushService.onOpen(listener)();
  pushService.onOpen(listener)();
  expect(listener.mock.calls).toEqual([[alert.path]]);
});

test('the newest list of reminders wins, soonest first and without past ones', async () => {
  let scheduled = [];
  notifee.cancelTriggerNotifications.mockImplementation(() => (scheduled = []));
  notifee.createTriggerNotification.mockImplementation(({ id }) =>
    scheduled.push(id),
  );
  const inHours = hours => ({
    ...alert,
    id: hours,
    at: Date.now() + hours * 3_600_000,
  });
  await Promise.all([
    pushService.setReminders([4, 5, 6, 7].map(inHours)),
    pushService.setReminders([2, -1, 1].map(inHours)),
  ]);
  expect(scheduled).toEqual([1, 2]);
});
