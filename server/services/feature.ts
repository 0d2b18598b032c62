import type { DueJob } from './due-work';
import type { Endpoint } from './endpoint';
import type { Reaction } from './happenings';
import type { FrameHandler } from './sockets/frame-handler';
import type { Caller } from './work';

/** Whether the caller may see the record that holds a photo. */
export type PhotoHolderCheck = (
  caller: Caller,
  holderId: string,
) => Promise<boolean>;

/** All that a feature plugs into the server. */
export interface ServerFeature {
  endpoints: Endpoint[];
  reactions?: Reaction[];
  dueJobs?: DueJob[];
  frames?: FrameHandler[];
  /** By the kind of record, as given to `attachPhotos`. */
  photoHolders?: Record<string, PhotoHolderCheck>;
}
