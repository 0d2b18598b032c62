import {
  calendarDate,
  instant,
  newId,
  paging,
  reference,
  shape,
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
    reply: replies<Page<Shift>>(),
  }),
  getShift: route({
    method: 'GET',
    path: '/shifts/:id',
    summary: 'One shift.',
    access: 'employee',
    reply: replies<Shift>(),
  }),
  createShift: route({
    method: 'POST',
    path: '/shifts',
    summary: 'Schedule a shift.',
    access: 'manager',
    body: shape({
      id: newId(),
      siteId: reference().required(),
      userId: reference().required(),
      start: instant().required(),
      end: instant().required(),
      templateId: reference().nullable(),
    }),
    reply: replies<Shift>(),
    status: 201,
  }),
};
