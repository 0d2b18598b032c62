import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf } from '../../../core/contract/route';
import type {
  RepeatScope,
  scheduleRoutes,
  ShiftCount,
  ShiftDetail,
} from '../../../core/contract/schedule.contract';
import { requireShiftSpan } from '../../../core/rules/shift-repeat';
import { announce } from '../../services/happenings';
import { found, type Caller } from '../../services/work';
import { lockEmployee, lockUser } from '../people';
import { requireOpenSite } from '../sites';
import {
  changeRepeat,
  endRepeat,
  spanOf,
  startRepeat,
  withDetails,
  withSpan,
  type ShiftPlan,
} from './repeats';
import type { ShiftRow } from './schedule.tables';
import { applyPlan } from './shift-plan.service';
import { getShift } from './shift-reads.service';
import { lockSeries, shiftIdIsTaken } from './shift-writes.queries';
import {
  selectDetailedShift,
  selectOccurrences,
  type DetailedShift,
} from './shifts.queries';

type ShiftEdit = BodyOf<typeof scheduleRoutes.editShift>;
type Repeat = Pick<ShiftEdit, 'repeatWeekly' | 'weekdays'>;

function asksToRepeat({ repeatWeekly, weekdays = [] }: Repeat): boolean {
  return repeatWeekly ?? weekdays.length > 0;
}

/** Reads a shift once its person's punches and its repeat can no longer change it. */
export async function lockShift(
  caller: Caller,
  id: string,
): Promise<DetailedShift> {
  const { userId, seriesId } = found(await selectDetailedShift(caller, id));
  if (seriesId) {
    await lockSeries(caller, seriesId);
  }
  await lockUser(caller, userId);
  const shift = found(await selectDetailedShift(caller, id));
  if (shift.userId !== userId || shift.seriesId !== seriesId) {
    throw new Refusal('changed_meanwhile');
  }
  return shift;
}

export function requireOffRecord(shift: DetailedShift): void {
  if (shift.attendance !== 'none') {
    throw new Refusal('shift_worked');
  }
  if (shift.coverShiftId) {
    throw new Refusal('shift_covered');
  }
}

async function requireWorkable(caller: Caller, shift: ShiftRow): Promise<void> {
  requireShiftSpan(spanOf(shift));
  await lockEmployee(caller, shift.userId);
  await requireOpenSite(caller, shift.siteId);
}

export async function addShift(
  caller: Caller,
  shift: ShiftRow,
  repeat: Repeat = {},
): Promise<void> {
  if (await shiftIdIsTaken(caller, shift.id)) {
    throw new Refusal('id_taken');
  }
  await requireWorkable(caller, shift);
  const added = asksToRepeat(repeat)
    ? startRepeat(caller, shift, repeat.weekdays)
    : { after: [shift], series: [] };
  await applyPlan(caller, { before: [], ...added }, caller.userId);
}

export async function createShift(
  caller: Caller,
  id: string,
  body: BodyOf<typeof scheduleRoutes.createShift>,
): Promise<ShiftDetail> {
  const { siteId, userId, templateId = null } = body;
  await requireOpenSite(caller, siteId);
  await announce(caller, 'shiftPlanned', { siteId, templateId });
  const shift = withSpan(
    {
      id,
      companyId: caller.companyId,
      siteId,
      userId,
      templateId,
      seriesId: null,
    },
    { start: Date.parse(body.start), end: Date.parse(body.end) },
  );
  await addShift(caller, shift, body);
  return getShift(caller, id);
}

async function planEdit(
  caller: Caller,
  shift: DetailedShift,
  edited: ShiftRow,
  edit: ShiftEdit,
): Promise<ShiftPlan> {
  const { seriesId, repeatDate } = shift;
  const alone = { before: [shift], after: [edited], series: [] };
  if (!seriesId || !repeatDate) {
    return asksToRepeat(edit)
      ? { ...alone, ...startRepeat(caller, edited, edit.weekdays) }
      : alone;
  }
  if (edit.scope !== 'following') {
    if (edit.repeatWeekly === false || edit.weekdays) {
      throw new Refusal('repeat_needs_following', { field: 'scope' });
    }
    return alone;
  }
  const series = await lockSeries(caller, seriesId);
  const tail = await selectOccurrences(caller, seriesId, repeatDate);
  if (edit.repeatWeekly === false) {
    const last = { ...edited, seriesId: null, repeatDate: null };
    return { ...endRepeat(series, repeatDate, tail), after: [last] };
  }
  const span = edit.start || edit.end ? spanOf(edited) : undefined;
  return changeRepeat(caller, series, { ...shift, repeatDate }, tail, {
    ...edit,
    span,
  });
}

export async function editShift(
  caller: Caller,
  id: string,
  edit: ShiftEdit,
): Promise<ShiftDetail> {
  const shift = await lockShift(caller, id);
  requireOffRecord(shift);
  const edited = withSpan(withDetails(shift, edit), {
    start: edit.start ? Date.parse(edit.start) : shift.startAt,
    end: edit.end ? Date.parse(edit.end) : shift.endAt,
  });
  await requireWorkable(caller, edited);
  await announce(caller, 'shiftPlanned', {
    siteId: edited.siteId,
    templateId: edit.templateId ?? null,
  });
  const plan = await planEdit(caller, shift, edited, edit);
  for (const userId of new Set(plan.after.map(row => row.userId))) {
    await lockUser(caller, userId);
  }
  await applyPlan(caller, plan, caller.userId);
  return getShift(caller, id);
}

export async function deleteShift(
  caller: Caller,
  id: string,
  scope: RepeatScope = 'this',
): Promise<ShiftCount> {
  const shift = await lockShift(caller, id);
  const { seriesId, repeatDate } = shift;
  let plan: ShiftPlan = { before: [shift], after: [], series: [] };
  if (scope === 'following' && seriesId && repeatDate) {
    plan = endRepeat(
      await lockSeries(caller, seriesId),
      repeatDate,
      await selectOccurrences(caller, seriesId, repeatDate),
    );
  } else {
    requireOffRecord(shift);
  }
  await applyPlan(caller, plan, caller.userId);
  return { count: plan.before.length };
}
