import type { AlertKind } from './people.contract';
import type { ErrorReply } from './refusal';
import type { MessageFrame } from './messages.contract';

/** Something to tell one person, already in their language. */
export interface Alert {
  /** Alerts with one id are the same alert, and are shown once. */
  id: string;
  kind: AlertKind;
  title: string;
  body: string;
  /** The screen to open, as a path under the app: `schedule`, `messages/<id>`. */
  path: string;
}

/** A name for data that screens keep. The app's query keys start with one. */
export type Topic =
  | 'me'
  | 'company'
  | 'users'
  | 'customers'
  | 'sites'
  | 'shifts'
  | 'time'
  | 'threads'
  | 'notices'
  | 'areas'
  | 'templates'
  | 'visits'
  | 'service-logs'
  | 'service-types'
  | 'inventory'
  | 'bids';

export type ServerFrame =
  | { type: 'pong' }
  /** What is kept under these topics is stale. */
  | { type: 'changed'; topics: Topic[] }
  /** Frames may have been lost: catch up as after a reconnection. */
  | { type: 'resync' }
  | { type: 'alert'; alert: Alert }
  | ({ type: 'error' } & ErrorReply)
  | MessageFrame;

/** A socket that the server ends closes with 4000 plus the matching HTTP status. */
export const closeCodes = {
  signedOut: 4401,
  subscriptionRequired: 4402,
  accountChanged: 4409,
  tooManyFrames: 4429,
} as const;
