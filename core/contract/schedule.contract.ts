import { array, number } from 'yup';
import {
  calendarDate,
  choice,
  flag,
  instant,
  newId,
  paging,
  reference,
  shape,
  text,
} from './fields';
import { replies, route, type Page } from './route';

export type ShiftStatus = 'scheduled' | 'in_progress' | 'done' | 'missed';

export interface Shift {
  id: string;
  siteId: string;
  siteName: string;
  userId: string;
  userName: string;
  start: string;
  end: string;
  repeatWeekly: boolean;
  templateId: string | null;
  status: ShiftStatus;
}

export interface ShiftDetail extends Shift {
  siteAddress: string;
  templateName: string | null;
  /** The days that it repeats on, from 1 for Monday to 7 for Sunday. */
  weekdays: number[];
  /** The shift of whoever was sent instead. */
  cover: { shiftId: string; userName: string } | null;
}

export interface WorkdayShift extends Shift {
  workday: string;
}

export interface EmployeeWeek {
  userId: string;
  name: string;
  /** False for someone who has left and still has shifts that week. */
  active: boolean;
  shifts: WorkdayShift[];
}

export interface FreeCleaner {
  userId: string;
  name: string;
  phone: string | null;
  knowsSite: boolean;
  /** Scheduled in the week of the shift to cover. */
  weekSeconds: number;
  /** By the schedule and the company's rule, covering would add overtime to their week. */
  addsOvertime: boolean;
}

export interface ShiftCount {
  count: number;
}

/** A phone's system holds only so many pending notifications. */
export const MOST_PHONE_REMINDERS = 50;

export const repeatScopes = ['this', 'following'] as const;
export type RepeatScope = (typeof repeatScopes)[number];

const shiftDetails = {
  siteId: reference(),
  userId: reference(),
  start: instant(),
  end: instant(),
  repeatWeekly: flag(),
  weekdays: array(number().integer().min(1).max(7).required()).max(7),
  templateId: reference().nullable(),
};

export const scheduleRoutes = {
  listShifts: route({
    method: 'GET',
    path: '/shifts',
    summary:
      'Shifts that start in the given workdays, earliest first. Staff get their own.',
    access: 'employee',
    query: shape({
      ...paging,
      from: calendarDate(),
      to: calendarDate(),
      userId: reference(),
      siteId: reference(),
    }),
    reply: replies<Page<WorkdayShift>>(),
  }),
  listMyShifts: route({
    method: 'GET',
    path: '/schedule/mine',
    summary: "The caller's shifts that have not ended, earliest first.",
    access: 'employee',
    query: shape(paging),
    reply: replies<Page<WorkdayShift>>(),
  }),
  getWeekGrid: route({
    method: 'GET',
    path: '/schedule/week',
    summary:
      'Employees by name, each with their shifts in the seven workdays that begin at `from`.',
    access: 'manager',
    query: shape({
      ...paging,
      from: calendarDate().required(),
      search: text(),
      siteId: reference(),
    }),
    reply: replies<Page<EmployeeWeek>>(),
  }),
  getShift: route({
    method: 'GET',
    path: '/shifts/:id',
    summary: 'One shift.',
    access: 'employee',
    reply: replies<ShiftDetail>(),
  }),
  createShift: route({
    method: 'POST',
    path: '/shifts',
    summary:
      'Schedule a shift. With `repeatWeekly` it recurs on its own weekday and on any other `weekdays`.',
    access: 'manager',
    body: shape({
      ...shiftDetails,
      id: newId(),
      siteId: shiftDetails.siteId.required(),
      userId: shiftDetails.userId.required(),
      start: shiftDetails.start.required(),
      end: shiftDetails.end.required(),
    }),
    reply: replies<ShiftDetail>(),
    status: 201,
  }),
  editShift: route({
    method: 'PATCH',
    path: '/shifts/:id',
    summary:
      'Change a shift that has not been worked. `scope: following` changes the rest of its repeat too.',
    access: 'manager',
    body: shape({ ...shiftDetails, scope: choice(repeatScopes) }),
    reply: replies<ShiftDetail>(),
  }),
  deleteShift: route({
    method: 'DELETE',
    path: '/shifts/:id',
    summary:
      'Delete a shift that has not been worked. `scope=following` ends its repeat there.',
    access: 'manager',
    query: shape({ scope: choice(repeatScopes) }),
    reply: replies<ShiftCount>(),
  }),
  listFreeCleaners: route({
    method: 'GET',
    path: '/shifts/:id/free-cleaners',
    summary:
      'Employees with no shift during what is left of this one. Those who know the site come first.',
    access: 'manager',
    query: shape({ ...paging, search: text() }),
    reply: replies<Page<FreeCleaner>>(),
  }),
  coverShift: route({
    method: 'POST',
    path: '/shifts/:id/cover',
    summary:
      'Give the rest of a shift to someone else, from now or from `start`. The no-show stays on record.',
    access: 'manager',
    body: shape({
      id: newId(),
      userId: reference().required(),
      start: instant(),
    }),
    reply: replies<ShiftDetail>(),
    status: 201,
  }),
  countFutureShifts: route({
    method: 'GET',
    path: '/users/:id/future-shifts',
    summary: 'How many shifts a hand-over would move.',
    access: 'manager',
    reply: replies<ShiftCount>(),
  }),
  handOverShifts: route({
    method: 'POST',
    path: '/users/:id/hand-over',
    summary:
      "Give a person's future shifts and repeats to someone else. `toUserId: null` deletes them.",
    access: 'manager',
    body: shape({ toUserId: reference().nullable().defined() }),
    reply: replies<ShiftCount>(),
  }),
  reportPhoneReminders: route({
    method: 'POST',
    path: '/schedule/phone-reminders',
    summary:
      'The shifts that this phone will remind its user of, in place of those it named before. The server emails the others.',
    access: 'employee',
    body: shape({
      shifts: array(
        shape({ id: reference().required(), start: instant().required() }),
      )
        .max(MOST_PHONE_REMINDERS)
        .required(),
    }),
    reply: replies<ShiftCount>(),
  }),
};
