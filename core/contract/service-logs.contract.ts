import { array } from 'yup';
import {
  calendarDate,
  choice,
  filledText,
  flag,
  instant,
  newId,
  paging,
  photoUrl,
  reference,
  shape,
  text,
} from './fields';
import { limits } from './limits';
import type { Message, WorkUpdate } from './messages.contract';
import { replies, repliesWithFile, route, type Page } from './route';

export const MOST_LOG_PHOTOS = 4;
export const SUMMARY_DAYS = 30;

/** A `held` log waits for a manager's word, and clients do not see it. */
const logStatuses = ['published', 'held'] as const;
export type LogStatus = (typeof logStatuses)[number];

export interface Annotation {
  id: string;
  userId: string;
  userName: string;
  text: string;
  visibleToClient: boolean;
  stampedAt: string;
}

export interface TaskWording {
  text: string;
  textEs?: string | null;
}

export interface LoggedArea {
  /** Null for the items that have no area. */
  name: string | null;
  done: number;
  total: number;
  /** When its first and last items were done. */
  startedAt: string | null;
  finishedAt: string | null;
  /** Those that were done. A list of logs leaves them out. */
  tasks?: TaskWording[];
  photoUrls: string[];
}

export interface UnfinishedItem extends TaskWording {
  areaName: string | null;
  /** Why the cleaner skipped it. Always null for clients. */
  reason: string | null;
}

/** With a `total` of 0, it had no checklist and records only who came and when. */
export interface LoggedVisit {
  endedAt: string;
  done: number;
  total: number;
  areas: LoggedArea[];
  unfinished: UnfinishedItem[];
}

/** A service that someone logged, or the record of a visit, which has the visit's id. */
export interface ServiceLog {
  id: string;
  siteId: string;
  siteName: string;
  siteAddress: string;
  areaId: string | null;
  areaName: string | null;
  /** Its author, or the first to arrive on a visit. */
  userId: string;
  /** Who did the work. */
  crew: string[];
  /** For a visit, the name of its checklist. */
  type: string;
  typeEs: string | null;
  note: string;
  photoUrls: string[];
  /** When it was made on the phone, or when the visit began. */
  performedAt: string;
  stampedAt: string;
  status: LogStatus;
  visit: LoggedVisit | null;
  /** Oldest first. Clients get only those marked for them. */
  annotations: Annotation[];
}

/** The published logs of the last `SUMMARY_DAYS` days, added up. */
export interface ServiceSummary {
  visits: number;
  itemsDone: number;
  itemsDue: number;
  photos: number;
}

export interface ServiceType {
  id: string;
  name: string;
  nameEs: string | null;
}

/** A one-off checklist item that answers a client's message. */
export interface Complaint extends WorkUpdate {
  id: string;
  messageId: string;
  siteId: string;
  areaId: string | null;
  text: string;
  photoUrl: string | null;
  /** The visit that has it now, or on which it was done. */
  visitId: string | null;
}

export interface ComplaintCase extends Page<Complaint> {
  message: Message;
  customerId: string;
}

const remark = filledText(limits.noteLength).required();
const typeNames = { name: filledText(), nameEs: filledText().nullable() };

export const serviceLogsRoutes = {
  listServiceLogs: route({
    method: 'GET',
    path: '/service-logs',
    summary:
      'The service logs that the caller may see, newest first by `performedAt`.',
    access: 'signedIn',
    query: shape({
      ...paging,
      siteId: reference(),
      userId: reference(),
      from: calendarDate(),
      to: calendarDate(),
      status: choice(logStatuses),
    }),
    reply: replies<Page<ServiceLog>>(),
  }),
  getServiceLog: route({
    method: 'GET',
    path: '/service-logs/:id',
    summary: 'One service log.',
    access: 'signedIn',
    reply: replies<ServiceLog>(),
  }),
  printServiceLog: route({
    method: 'GET',
    path: '/service-logs/:id/record.pdf',
    summary: 'A service log with its photos, as its client sees it.',
    access: 'signedIn',
    reply: repliesWithFile('application/pdf'),
  }),
  getServiceSummary: route({
    method: 'GET',
    path: '/service-summary',
    summary:
      'Visits, items and photos of the last 30 days, at the sites that the caller may see.',
    access: 'signedIn',
    reply: replies<ServiceSummary>(),
  }),
  createServiceLog: route({
    method: 'POST',
    path: '/service-logs',
    summary: 'Log a service. The server stamps it, and it cannot be edited.',
    access: 'employee',
    body: shape({
      id: newId(),
      siteId: reference().required(),
      areaId: reference().nullable(),
      type: filledText().required(),
      note: text(limits.noteLength),
      photoUrls: array(photoUrl().required()).max(MOST_LOG_PHOTOS),
      performedAt: instant(),
      queued: flag(),
      sentAt: instant(),
    }),
    reply: replies<ServiceLog>(),
    status: 201,
  }),
  annotateServiceLog: route({
    method: 'POST',
    path: '/service-logs/:id/annotations',
    summary: 'Add a note to a log. It is internal unless `visibleToClient`.',
    access: 'employee',
    body: shape({ id: newId(), text: remark, visibleToClient: flag() }),
    reply: replies<Annotation>(),
    status: 201,
  }),
  releaseServiceLog: route({
    method: 'POST',
    path: '/service-logs/:id/release',
    summary: 'Publish the held log of a visit, with a word for the client.',
    access: 'manager',
    body: shape({ text: remark }),
    reply: replies<ServiceLog>(),
  }),
  listServiceTypes: route({
    method: 'GET',
    path: '/service-types',
    summary: 'Every service type that the app offers, by name, on one page.',
    access: 'employee',
    reply: replies<Page<ServiceType>>(),
  }),
  createServiceType: route({
    method: 'POST',
    path: '/service-types',
    summary: 'Add a service type.',
    access: 'manager',
    body: shape({ ...typeNames, id: newId(), name: filledText().required() }),
    reply: replies<ServiceType>(),
    status: 201,
  }),
  editServiceType: route({
    method: 'PATCH',
    path: '/service-types/:id',
    summary: 'Rename a service type. Logs keep the name that they were given.',
    access: 'manager',
    body: shape(typeNames),
    reply: replies<ServiceType>(),
  }),
  removeServiceType: route({
    method: 'DELETE',
    path: '/service-types/:id',
    summary: 'Stop offering a service type.',
    access: 'manager',
    reply: replies<ServiceType>(),
  }),
  getComplaintCase: route({
    method: 'GET',
    path: '/messages/:id/complaints',
    summary: "A client's message, and the work that was scheduled for it.",
    access: 'manager',
    reply: replies<ComplaintCase>(),
  }),
  createComplaint: route({
    method: 'POST',
    path: '/complaints',
    summary:
      "Turn a client's message into an item on the site's next shift, with a photo required. `withPhoto` shows the cleaner the message's photo.",
    access: 'manager',
    body: shape({
      id: newId(),
      messageId: reference().required(),
      siteId: reference().required(),
      areaId: reference().nullable(),
      text: filledText().required(),
      textEs: filledText().nullable(),
      instructions: filledText(limits.noteLength).nullable(),
      withPhoto: flag(),
    }),
    reply: replies<Complaint>(),
    status: 201,
  }),
  cancelComplaint: route({
    method: 'POST',
    path: '/complaints/:id/cancel',
    summary: 'Take the item off the checklist, and say so in the thread.',
    access: 'manager',
    reply: replies<Complaint>(),
  }),
};
