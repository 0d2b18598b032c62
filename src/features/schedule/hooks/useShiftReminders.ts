import { useEffect } from 'react';
import {
  MOST_PHONE_REMINDERS,
  type Shift,
} from '../../../../core/contract/schedule.contract';
import { REMINDER_LEAD_MS } from '../../../../core/rules/shift-status';
import { useScheduleTitles } from '../../../i18n/texts/schedule-titles.texts';
import { isApiError } from '../../../services/api';
import { scheduleApi } from '../../../services/api/endpoints/schedule.api';
import { reportCrash } from '../../../services/crash';
import { useIsOffline } from '../../../services/network';
import { pushService, usePushPermission } from '../../../services/push';
import { useMe } from '../../../services/session';
import { rowsOf } from '../../../shared/components/list/query-like';
import { useFormat } from '../../../shared/hooks';
import { joinDetails } from '../../../shared/utils/join-details';
import { useMyShifts } from './useMyShifts';

function reminderTimeOf({ start }: Shift): number {
  return Date.parse(start) - REMINDER_LEAD_MS;
}

/** Keeps the device's reminders equal to the person's coming shifts, and tells the server which need no email. */
export function useShiftReminders(): void {
  const { data } = useMyShifts();
  const isWanted = useMe().notifications.shiftReminders;
  const { permission } = usePushPermission();
  const isOffline = useIsOffline();
  const format = useFormat();
  const title = useScheduleTitles()('reminder');

  useEffect(() => {
    if (!permission || (isWanted && !data)) {
      return;
    }
    const shifts = rowsOf(isWanted ? data : undefined)
      .filter(
        shift =>
          shift.status === 'scheduled' && reminderTimeOf(shift) > Date.now(),
      )
      .slice(0, MOST_PHONE_REMINDERS);

    async function schedule(): Promise<void> {
      await pushService.setReminders(
        shifts.map(shift => ({
          id: `reminder-${shift.id}-${shift.userId}-${reminderTimeOf(shift)}`,
          at: reminderTimeOf(shift),
          title,
          body: joinDetails(
            shift.siteName,
            format.timeRange(shift.start, shift.end),
          ),
          path: '/today',
          kind: 'shift',
        })),
      );
      if (pushService.remindsWhenClosed && !isOffline) {
        const promised = permission === 'granted' ? shifts : [];
        await scheduleApi.reportReminders({
          body: { shifts: promised.map(({ id, start }) => ({ id, start })) },
        });
      }
    }
    // A report that fails costs only an email as well.
    schedule().catch(
      (error: unknown) => isApiError(error) || reportCrash(error),
    );
  }, [data, isWanted, permission, isOffline, format, title]);
}
