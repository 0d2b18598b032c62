import { number } from 'yup';
import type { Fence } from '../rules/geofence';
import type { TimeFlag } from '../rules/time-flags';
import {
  calendarDate,
  choice,
  filledText,
  flag,
  instant,
  newId,
  paging,
  reference,
  shape,
} from './fields';
import { limits } from './limits';
import { replies, route, type Page } from './route';
import type { Shift } from './schedule.contract';
import { latitude, longitude, type Site } from './sites.contract';

export const punchTypes = ['in', 'out'] as const;
export type PunchType = (typeof punchTypes)[number];

export interface Punch {
  id: string;
  entryId: string;
  shiftId: string | null;
  userId: string;
  siteId: string;
  type: PunchType;
  deviceTime: string;
  serverTime: string;
  /** The time that counts: `deviceTime`, moved by the phone's error when its clock was wrong. */
  countedTime: string;
  /** The position and the fence are null on a manual or claimed punch. */
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  distanceM: number | null;
  /** The fence as it stood when the punch arrived. */
  fence: Fence | null;
  insideFence: boolean;
  /** `manual`: typed by a manager, or claimed by the cleaner (flagged `claim`). */
  source: 'device' | 'manual';
  editReason: string | null;
  /** Who made it: the cleaner, or the manager who corrected their time. */
  authorId: string;
  queued: boolean;
  flags: TimeFlag[];
  /** Kept, but counting nothing until a manager decides. */
  held: boolean;
  /** A correction took its place. */
  replaced: boolean;
}

export const entryStatuses = [
  'open',
  'needs_review',
  'ready',
  'approved',
  'void',
] as const;
export type EntryStatus = (typeof entryStatuses)[number];

export interface Interval {
  start: string;
  end: string;
}

export interface TimeEntry {
  /** The id of the punch that began it, so a phone knows it offline. */
  id: string;
  userId: string;
  userName: string;
  siteId: string;
  siteName: string;
  shiftId: string | null;
  scheduled: Interval | null;
  /** The workday that it is listed under. */
  workday: string;
  start: string | null;
  end: string | null;
  /** Unpaid. */
  breaks: Interval[];
  /** What counts: 0 while open, held or void. */
  seconds: number;
  /** Null when neither end came from a phone's location. */
  insideFence: boolean | null;
  /** Worst first. An approved entry keeps them as a record. */
  flags: TimeFlag[];
  status: EntryStatus;
  /** Counting nothing until a manager decides. */
  held: boolean;
  /** The person is still clocked in on it. */
  running: boolean;
  /** A manager added or changed it. */
  edited: boolean;
  /** Paid travel between two sites, listed under the second. */
  travel: boolean;
  /** The clocks went forward or back while it ran. */
  clocksChanged: boolean;
  /** Send it back with a change, to be told if someone else got there first. */
  version: number;
}

export const claimKinds = [
  'forgot_out',
  'no_location',
  'not_punched',
  'dispute',
] as const;
export type ClaimKind = (typeof claimKinds)[number];

/** `adjusted`: settled with other times than those claimed. */
export const claimStatuses = [
  'pending',
  'accepted',
  'adjusted',
  'declined',
] as const;
export type ClaimStatus = (typeof claimStatuses)[number];

export interface TimeClaim {
  id: string;
  kind: ClaimKind;
  reason: string;
  userId: string;
  siteId: string;
  siteName: string;
  entryId: string;
  start: string | null;
  end: string | null;
  createdAt: string;
  status: ClaimStatus;
  answer: string | null;
  answeredByName: string | null;
  answeredAt: string | null;
}

/** All that a cleaner's Today needs, with or without a network. */
export interface ClockState {
  serverTime: string;
  /** What they are clocked in on, for less than 16 hours. */
  openEntry: TimeEntry | null;
  /** A recent entry that never got an "out", until they report that or a manager decides it. */
  forgottenEntry: TimeEntry | null;
  /** Their latest entry that has ended, if it did so in the last 16 hours. */
  lastEntry: TimeEntry | null;
  /** The open entry's shift, and those that end in the next 8 days. Earliest first. */
  shifts: Shift[];
  /** The sites of all of these, with their fences and SOPs. */
  sites: Site[];
}

export const reasonText = filledText(limits.noteLength);

export const timeFilter = {
  userId: reference(),
  siteId: reference(),
  from: calendarDate(),
  to: calendarDate(),
};

export const entryFilter = { ...timeFilter, status: choice(entryStatuses) };

export const timeclockRoutes = {
  getClockState: route({
    method: 'GET',
    path: '/clock',
    summary: "The caller's open entry, next shifts and their sites.",
    access: 'employee',
    reply: replies<ClockState>(),
  }),
  createPunch: route({
    method: 'POST',
    path: '/punches',
    summary:
      'Clock in or out. A live punch that breaks a rule is refused; a queued one is held for a manager.',
    access: 'employee',
    admits: ['deactivated'],
    body: shape({
      id: newId(),
      type: choice(punchTypes).required(),
      siteId: reference().required(),
      shiftId: reference().nullable(),
      deviceTime: instant().required(),
      lat: latitude.required(),
      lng: longitude.required(),
      accuracyM: number().min(0).required(),
      mocked: flag(),
      queued: flag(),
      sentAt: instant(),
      deviceId: filledText(64),
    }),
    reply: replies<Punch>(),
    status: 201,
  }),
  listPunches: route({
    method: 'GET',
    path: '/punches',
    summary:
      'Punches, newest first, with those that corrections replaced. Staff get their own.',
    access: 'employee',
    query: shape({ ...paging, ...timeFilter }),
    reply: replies<Page<Punch>>(),
  }),
  createTimeClaim: route({
    method: 'POST',
    path: '/time-claims',
    summary:
      '`forgot_out` closes an entry, at `end` if known. `no_location` clocks in at `start` or out at `end`. `not_punched` adds `start` to `end` at a site. `dispute` questions `entryId`, and may propose times.',
    access: 'employee',
    body: shape({
      id: newId(),
      kind: choice(claimKinds).required(),
      reason: reasonText.required(),
      siteId: reference(),
      entryId: reference(),
      start: instant(),
      end: instant(),
      queued: flag(),
      sentAt: instant(),
    }),
    reply: replies<TimeClaim>(),
    status: 201,
  }),
  listTimeClaims: route({
    method: 'GET',
    path: '/time-claims',
    summary: 'Claims and their answers, newest first. Staff get their own.',
    access: 'employee',
    query: shape({
      ...paging,
      userId: reference(),
      status: choice(claimStatuses),
    }),
    reply: replies<Page<TimeClaim>>(),
  }),
  listTimeEntries: route({
    method: 'GET',
    path: '/time-entries',
    summary:
      'Entries that start in the given workdays, newest first. Staff get their own.',
    access: 'employee',
    query: shape({ ...paging, ...entryFilter }),
    reply: replies<Page<TimeEntry>>(),
  }),
};
