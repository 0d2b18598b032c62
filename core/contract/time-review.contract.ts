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
} from './fields';
import { limits } from './limits';
import { replies, route, type Page } from './route';
import {
  reviewKinds,
  type BulkApproval,
  type EntryTotals,
  type ExpectedShift,
  type ManagerToday,
  type ReviewCounts,
  type ReviewItem,
  type TimeEntryDetail,
  type TimeEvent,
  type TravelOffer,
} from './time-review.types';
import {
  entryFilter,
  reasonText,
  timeFilter,
  type TimeEntry,
} from './timeclock.contract';
import { timesheetsRoutes } from './timesheets.contract';

export * from './time-review.types';

const version = number().integer().min(1);

const breaks = array(
  shape({ start: instant().required(), end: instant().required() }).required(),
).max(20);

const boundedRange = {
  from: calendarDate().required(),
  to: calendarDate().required(),
};

const reviewFilter = { userId: reference(), siteId: reference() };

export const timeReviewRoutes = {
  ...timesheetsRoutes,
  getManagerToday: route({
    method: 'GET',
    path: '/time-review/today',
    summary: 'Who is on site, late or missing, and how much awaits review.',
    access: 'manager',
    reply: replies<ManagerToday>(),
  }),
  listOnSite: route({
    method: 'GET',
    path: '/time-review/on-site',
    summary: 'Everyone who is clocked in, the latest first.',
    access: 'manager',
    query: shape(paging),
    reply: replies<Page<TimeEntry>>(),
  }),
  listAbsences: route({
    method: 'GET',
    path: '/time-review/absences',
    summary:
      'Shifts under way whose cleaner is late or missing, the earliest first.',
    access: 'manager',
    query: shape(paging),
    reply: replies<Page<ExpectedShift>>(),
  }),
  listReviewQueue: route({
    method: 'GET',
    path: '/time-review/queue',
    summary: 'What needs a decision, worst first and then oldest first.',
    access: 'manager',
    query: shape({ ...paging, ...reviewFilter, kind: choice(reviewKinds) }),
    reply: replies<Page<ReviewItem>>(),
  }),
  getReviewCounts: route({
    method: 'GET',
    path: '/time-review/counts',
    summary: 'The size of the queue, by kind.',
    access: 'manager',
    query: shape(reviewFilter),
    reply: replies<ReviewCounts>(),
  }),
  dismissMissedShift: route({
    method: 'POST',
    path: '/time-review/missed-shifts/:id/dismiss',
    summary: 'Take a missed shift out of the queue. It stays missed.',
    access: 'manager',
    body: shape({ reason: reasonText }),
    reply: replies<ExpectedShift>(),
  }),
  getEntryTotals: route({
    method: 'GET',
    path: '/time-entries/totals',
    summary: 'Totals of the entries that the same filter lists.',
    access: 'employee',
    query: shape({ ...entryFilter, ...boundedRange }),
    reply: replies<EntryTotals>(),
  }),
  getTimeEntry: route({
    method: 'GET',
    path: '/time-entries/:id',
    summary: 'One entry, with its punches, claims and history.',
    access: 'employee',
    reply: replies<TimeEntryDetail>(),
  }),
  addTimeEntry: route({
    method: 'POST',
    path: '/time-entries',
    summary:
      'Add a missing entry. Inside a locked period it needs `asAdjustment`, and is paid in the next open one once approved.',
    access: 'manager',
    body: shape({
      id: newId(),
      userId: reference().required(),
      siteId: reference().required(),
      start: instant().required(),
      end: instant().required(),
      breaks,
      reason: reasonText.required(),
      asAdjustment: flag(),
      approve: flag(),
    }),
    reply: replies<TimeEntryDetail>(),
    status: 201,
  }),
  correctTimeEntry: route({
    method: 'POST',
    path: '/time-entries/:id/corrections',
    summary:
      'Change an end, the site or the unpaid breaks (the whole list). The entry goes back for approval unless `approve` is set. With `asAdjustment`, time that this adds inside a locked period is paid in the next open one.',
    access: 'manager',
    body: shape({
      start: instant(),
      end: instant(),
      siteId: reference(),
      breaks,
      reason: reasonText.required(),
      asAdjustment: flag(),
      approve: flag(),
      version,
    }),
    reply: replies<TimeEntryDetail>(),
  }),
  approveTimeEntry: route({
    method: 'POST',
    path: '/time-entries/:id/approve',
    summary:
      'Make an entry count as it stands, and answer its claims with `reason`. `replaceOverlapping` voids the counted entries in its way.',
    access: 'manager',
    body: shape({
      version,
      replaceOverlapping: flag(),
      reason: reasonText.when('replaceOverlapping', ([replaces], reason) =>
        replaces ? reason.required() : reason,
      ),
    }),
    reply: replies<TimeEntryDetail>(),
  }),
  voidTimeEntry: route({
    method: 'POST',
    path: '/time-entries/:id/void',
    summary: 'Make an entry count nothing. It stays on record.',
    access: 'manager',
    body: shape({ reason: reasonText.required(), version }),
    reply: replies<TimeEntryDetail>(),
  }),
  approveTimeEntries: route({
    method: 'POST',
    path: '/time-entries/approvals',
    summary:
      'Approve the given `entries`, or every entry without flags that `filter` lists.',
    access: 'manager',
    body: shape({
      entries: array(shape({ id: reference().required(), version }).required())
        .min(1)
        .max(limits.listItems)
        .when('filter', ([filter], entries) =>
          filter ? entries : entries.required(),
        ),
      filter: shape({ ...timeFilter, ...boundedRange }).optional(),
    }),
    reply: replies<BulkApproval>(),
  }),
  listTimeChanges: route({
    method: 'GET',
    path: '/time-changes',
    summary:
      "What managers added to, corrected in or voided from one person's time, newest first. The caller's unless `userId` is given.",
    access: 'employee',
    query: shape({ ...paging, userId: reference() }),
    reply: replies<Page<TimeEvent>>(),
  }),
  listTravelOffers: route({
    method: 'GET',
    path: '/travel-offers',
    summary:
      'Undecided gaps of up to an hour between two sites on one workday.',
    access: 'manager',
    query: shape({ ...paging, ...boundedRange, userId: reference() }),
    reply: replies<Page<TravelOffer>>(),
  }),
  decideTravel: route({
    method: 'POST',
    path: '/time-entries/:id/travel',
    summary:
      'Pay the travel that led to this entry, or decline to. The reply is the new travel entry, or this one.',
    access: 'manager',
    body: shape({ pay: flag().required(), reason: reasonText }),
    reply: replies<TimeEntryDetail>(),
  }),
};
