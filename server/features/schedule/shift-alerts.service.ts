import type { BodyOf } from '../../../core/contract/route';
import type {
  scheduleRoutes,
  ShiftCount,
} from '../../../core/contract/schedule.contract';
import { DAY_MS } from '../../../core/rules/durations';
import {
  MISSED_AFTER_MS,
  REMINDER_LEAD_MS,
} from '../../../core/rules/shift-status';
import { managers, markChanged } from '../../services/events/audience';
import {
  inTransaction,
  type Caller,
  type CompanyScope,
  type Work,
} from '../../services/work';
import { alertPeople, selectManagers, selectUsers } from '../people';
import {
  claimAlerts,
  deleteAlertsBefore,
  replacePhoneReminders,
  selectShiftsById,
  selectUnremindedShifts,
  selectUnreportedNoShows,
} from './shift-alerts.queries';
import { missedWording, reminderWording } from './shift-wording';

/** After an outage, older no-shows are left to the review queue. */
const OLDEST_ALERT_MS = DAY_MS;

export async function reportPhoneReminders(
  caller: Caller,
  { shifts }: BodyOf<typeof scheduleRoutes.reportPhoneReminders>,
): Promise<ShiftCount> {
  const starts = new Map(
    shifts.map(({ id, start }) => [id, Date.parse(start)]),
  );
  const current = (await selectShiftsById(caller, [...starts.keys()])).filter(
    ({ id, userId, startAt }) =>
      userId === caller.userId && starts.get(id) === startAt,
  );
  await replacePhoneReminders(caller, current);
  return { count: current.length };
}

export async function emailReminders(company: CompanyScope): Promise<void> {
  const { now } = company;
  const due = await selectUnremindedShifts(company, {
    start: now + 1,
    end: now + REMINDER_LEAD_MS + 1,
  });
  if (due.length === 0) {
    return;
  }
  await inTransaction(company, async scope => {
    const people = await selectUsers(
      scope,
      due.map(({ userId }) => userId),
    );
    for (const shift of await claimAlerts(scope, 'reminder', due)) {
      const person = people.filter(
        ({ id, role }) => id === shift.userId && role !== 'client',
      );
      await alertPeople(scope, person, {
        id: `reminder-${shift.id}`,
        kind: 'shiftReminders',
        path: 'today',
        wording: reminderWording(shift, scope.company.timezone),
        by: ['email'],
        usefulForMs: shift.startAt + MISSED_AFTER_MS - now,
      });
    }
  });
}

export async function alertToMissedShifts(
  company: CompanyScope,
): Promise<void> {
  const { now } = company;
  const due = await selectUnreportedNoShows(company, {
    start: now - OLDEST_ALERT_MS,
    end: now - MISSED_AFTER_MS,
  });
  if (due.length === 0) {
    return;
  }
  await inTransaction(company, async scope => {
    const people = await selectManagers(scope);
    for (const shift of await claimAlerts(scope, 'missed', due)) {
      await alertPeople(scope, people, {
        id: `missed-${shift.id}-${shift.userId}-${shift.startAt}`,
        kind: 'missedShifts',
        path: `shifts/${shift.id}/cover`,
        wording: missedWording(shift, scope.company.timezone),
        by: ['socket', 'email'],
      });
    }
    markChanged(
      scope,
      { ...managers, userIds: due.map(({ userId }) => userId) },
      'shifts',
      'time',
    );
  });
}

export function forgetOldAlerts(work: Work): Promise<void> {
  return deleteAlertsBefore(work, work.now - 2 * OLDEST_ALERT_MS);
}
