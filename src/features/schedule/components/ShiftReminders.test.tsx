import { QueryClientProvider } from '@tanstack/react-query';
import {
  act,
  render,
  renderHook,
  waitFor,
} from '@testing-library/react-native';
import notifee, {
  AuthorizationStatus,
  type TimestampTrigger,
} from 'react-native-notify-kit';
import { scheduleRoutes } from '../../../../core/contract/schedule.contract';
import { HOUR_MS, MINUTE_MS, toIso } from '../../../../core/rules/durations';
import { invalidateTopics, queryClient } from '../../../services/cache';
import { signInToScriptedServer } from '../../../services/data-layer/testing/scripted-app';
import { usePushPermission } from '../../../services/push';
import { ShiftReminders } from './ShiftReminders';

const native = jest.mocked(notifee);

function shiftIn(id, hours, status = 'scheduled') {
  const start = Date.now() + hours * HOUR_MS;
  return {
    id,
    status,
    siteName: 'Acme Tower',
    start: toIso(start),
    end: toIso(start + HOUR_MS),
  };
}

async function openWith(
  shifts,
  {
    authorizationStatus = AuthorizationStatus.AUTHORIZED,
    shiftReminders = true,
  } = {},
) {
  const phone = { due: [] as number[], promised: undefined as unknown };
  native.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
  } as never);
  native.cancelTriggerNotifications.mockImplementation(
    async () => void (phone.due = []),
  );
  native.createTriggerNotification.mockImplementation(async (_, trigger) =>
    String(phone.due.push((trigger as TimestampTrigger).timestamp)),
  );
  const server = await signInToScriptedServer({
    me: { role: 'staff', notifications: { shiftReminders } as never },
  });
  server.answer(scheduleRoutes.listMyShifts, () => ({
    items: [...shifts],
    nextCursor: null,
  }));
  server.answer(scheduleRoutes.reportPhoneReminders, ({ body }) => {
    phone.promised = body.shifts.map(({ id }) => id);
    return { count: body.shifts.length };
  });
  render(
    <QueryClientProvider client={queryClient}>
      <ShiftReminders />
    </QueryClientProvider>,
  );
  return phone;
}

const halfAnHourBefore = ({ start }) => Date.parse(start) - 30 * MINUTE_MS;

test('a phone schedules its reminders with the system, follows changes, and tells the server', async () => {
  const shifts = [
    shiftIn('imminent', 0.25),
    shiftIn('begun early', 0.75, 'in_progress'),
    shiftIn('tonight', 5),
    shiftIn('tomorrow', 29),
  ];
  const phone = await openWith(shifts);
  await waitFor(() => expect(phone.promised).toEqual(['tonight', 'tomorrow']));
  expect(phone.due).toEqual(shifts.slice(2).map(halfAnHourBefore));

  shifts.splice(0, shifts.length, shiftIn('tonight', 7));
  act(() => invalidateTopics(['shifts']));
  await waitFor(() => expect(phone.promised).toEqual(['tonight']));
  expect(phone.due).toEqual(shifts.map(halfAnHourBefore));
});

test('a phone that may not notify leaves the reminder to email, until any screen is allowed to', async () => {
  const phone = await openWith([shiftIn('tonight', 5)], {
    authorizationStatus: AuthorizationStatus.DENIED,
  });
  await waitFor(() => expect(phone.promised).toEqual([]));

  const otherScreen = renderHook(usePushPermission);
  await act(async () => {});
  const allowed = { authorizationStatus: AuthorizationStatus.AUTHORIZED };
  native.requestPermission.mockResolvedValue(allowed as never);
  native.getNotificationSettings.mockResolvedValue(allowed as never);
  await act(otherScreen.result.current.request);
  await waitFor(() => expect(phone.promised).toEqual(['tonight']));
});

test('with reminders switched off, none is scheduled', async () => {
  const phone = await openWith([shiftIn('tonight', 5)], {
    shiftReminders: false,
  });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await waitFor(() => expect(phone).toEqual({ due: [], promised: [] }));
});
