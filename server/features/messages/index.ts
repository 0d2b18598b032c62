import { HOUR_MS, SECOND_MS } from '../../../core/rules/durations';
import { everyone, markChanged } from '../../services/events/audience';
import type { ServerFeature } from '../../services/feature';
import { when } from '../../services/happenings';
import { mailUnreadMessages } from './alerts.service';
import {
  followSite,
  followUser,
  settleCrews,
  settleEveryCrew,
  welcomeUser,
} from './follow-changes.service';
import { catchUpSearchIndex } from './indexing.service';
import { messagesEndpoints, messagesFrames } from './messages.routes';
import { findMessage } from './reading.service';
import { PHOTO_HOLDER } from './send.service';

export { toMessageRow } from './message-row';
export { customerIdOfMessage, readMessage } from './reading.service';
export { withdrawWorkUpdate } from './revise.service';
export { postWorkUpdate } from './send.service';
export { stemRowsOf } from './stems';

export const messagesFeature: ServerFeature = {
  endpoints: messagesEndpoints,
  frames: messagesFrames,
  reactions: [
    when('userAdded', welcomeUser),
    when('userChanged', followUser),
    when('siteChanged', followSite),
    when('shiftsChanged', (scope, { siteIds }) => settleCrews(scope, siteIds)),
    when('companyChanged', async (scope, { before }) => {
      if (before.staffClientThreads !== scope.company.staffClientThreads) {
        markChanged(scope, everyone, 'threads');
      }
    }),
  ],
  dueJobs: [
    { name: 'unread mail', everyMs: 30 * SECOND_MS, run: mailUnreadMessages },
    { name: 'search index', everyMs: SECOND_MS, run: catchUpSearchIndex },
    { name: 'crew threads', everyMs: HOUR_MS, run: settleEveryCrew },
  ],
  photoHolders: {
    [PHOTO_HOLDER]: async (caller, id) =>
      (await findMessage(caller, id)) !== undefined,
  },
};
