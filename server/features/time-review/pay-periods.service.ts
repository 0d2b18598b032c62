import type { Paging } from '../../../core/contract/fields';
import { Refusal } from '../../../core/contract/refusal';
import type { Page } from '../../../core/contract/route';
import type {
  Hours,
  PayPeriod,
  TimesheetDay,
  WorkdayHours,
} from '../../../core/contract/timesheets.contract';
import { toIso } from '../../../core/rules/durations';
import { sumHours } from '../../../core/rules/hours/overtime';
import { lockOn } from '../../../core/rules/hours/pay-calendar';
import { workdayOf } from '../../../core/rules/workdays';
import { audit } from '../../services/audit';
import { mapPage } from '../../services/database/paging';
import type { Tables } from '../../services/database/tables';
import { employees, markChanged } from '../../services/events/audience';
import { found, type Caller } from '../../services/work';
import { rejudge, toInterval } from '../timeclock';
import { selectLocksFrom } from './adjustments.service';
import {
  deleteAdjustments,
  insertPeriod,
  lockEveryone,
  selectAdjustmentsFor,
  selectPeriod,
  selectPeriodPage,
  selectUnsettledEntries,
  updatePeriod,
  type ListedPeriod,
} from './pay-periods.queries';
import { readCalendar, type SheetCalendar } from './sheet-calendar';
import type { DateRange } from './sheets.queries';
import { allSheets, hasTime } from './timesheets.service';

function toPayPeriod(row: ListedPeriod): PayPeriod {
  return {
    id: row.id,
    from: row.fromDate,
    to: row.toDate,
    ...toInterval({ start: row.startAt, end: row.endAt }),
    status: row.reopenedAt === null ? 'locked' : 'reopened',
    overtimeRule: row.overtimeRule,
    employeeCount: row.employeeCount,
    ...sumHours([row]),
    lockedAt: toIso(row.lockedAt),
    lockedByName: row.lockedByName,
    reopenedAt: toIso(row.reopenedAt),
    reopenedByName: row.reopenedByName,
    reopenReason: row.reopenReason,
  };
}

export async function getPayPeriod(
  caller: Caller,
  id: string,
): Promise<PayPeriod> {
  return toPayPeriod(found(await selectPeriod(caller, id)));
}

export async function listPayPeriods(
  caller: Caller,
  paging: Paging,
): Promise<Page<PayPeriod>> {
  return mapPage(await selectPeriodPage(caller, paging), toPayPeriod);
}

async function requireLockable(
  caller: Caller,
  calendar: SheetCalendar,
): Promise<void> {
  const lock = calendar.days.find(day => day.lock)?.lock;
  if (lock) {
    throw new Refusal('period_locked', { from: lock.from, to: lock.to });
  }
  if (calendar.end > caller.now) {
    throw new Refusal('period_not_ended', { field: 'to' });
  }
  const unsettled = await selectUnsettledEntries(caller, calendar);
  if (unsettled.length > 0) {
    const first = unsettled.reduce(
      (earliest, { listedAt }) => Math.min(earliest, listedAt),
      Infinity,
    );
    throw new Refusal('period_unsettled', {
      count: unsettled.length,
      date: workdayOf(first, caller.company),
    });
  }
}

function toLockedDay(day: TimesheetDay): WorkdayHours {
  return { date: day.date, ...sumHours([day]), premiums: day.premiums };
}

export async function lockPayPeriod(
  caller: Caller,
  id: string,
  range: DateRange,
): Promise<PayPeriod> {
  await lockEveryone(caller);
  const calendar = await readCalendar(caller, range);
  await requireLockable(caller, calendar);
  const sheets: Tables['lockedSheets'][] = [];
  let totals: Hours = sumHours([]);
  for await (const { timesheet } of allSheets(caller, calendar)) {
    if (hasTime(timesheet)) {
      sheets.push({
        periodId: id,
        userId: timesheet.userId,
        days: JSON.stringify(timesheet.days.map(toLockedDay)),
      });
      totals = sumHours([totals, timesheet]);
    }
  }
  const { timezone, dayStartsAt, weekStartsOn, overtimeRule } = caller.company;
  await insertPeriod(
    caller,
    {
      id,
      companyId: caller.companyId,
      fromDate: range.from,
      toDate: range.to,
      startAt: calendar.start,
      endAt: calendar.end,
      timezone,
      dayStartsAt,
      weekStartsOn,
      overtimeRule,
      employeeCount: sheets.length,
      ...totals,
      lockedAt: caller.now,
      lockedBy: caller.userId,
      reopenedAt: null,
      reopenedBy: null,
      reopenReason: null,
    },
    sheets,
  );
  markChanged(caller, employees, 'time');
  return getPayPeriod(caller, id);
}

export async function reopenPayPeriod(
  caller: Caller,
  id: string,
  reason: string,
): Promise<PayPeriod> {
  found(await selectPeriod(caller, id));
  await lockEveryone(caller);
  const period = found(await selectPeriod(caller, id));
  if (period.reopenedAt !== null) {
    throw new Refusal('changed_meanwhile');
  }
  const adjustments = await selectAdjustmentsFor(caller, id);
  const locks = await selectLocksFrom(caller, period.endAt);
  // Its time would be paid twice: there, and again here.
  const paidIn = adjustments
    .map(({ date }) => lockOn(date, locks))
    .find(Boolean);
  if (paidIn) {
    throw new Refusal('adjustment_locked', {
      from: paidIn.from,
      to: paidIn.to,
    });
  }
  await deleteAdjustments(caller, adjustments);
  await updatePeriod(caller, id, {
    reopenedAt: caller.now,
    reopenedBy: caller.userId,
    reopenReason: reason,
  });
  await rejudge(
    caller,
    await selectUnsettledEntries(caller, {
      start: period.startAt,
      end: period.endAt + 1,
    }),
  );
  await audit(caller, 'pay period reopened', id);
  markChanged(caller, employees, 'time');
  return getPayPeriod(caller, id);
}
