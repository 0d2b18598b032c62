import { HOUR_MS } from '../../../core/rules/durations';
import { recheckSockets } from '../../services/events/audience';
import type { ServerFeature } from '../../services/feature';
import { when } from '../../services/happenings';
import { authEndpoints } from './auth.routes';
import { deleteSessionsOf, markSessionsDeactivated } from './sessions.queries';
import { forgetLapsedTokens } from './sessions.service';
import { deleteCodes, deleteExpiredCodes } from './sign-in.queries';

export {
  identify,
  identifyAll,
  identifySocket,
  openSession,
  sessionIdOf,
} from './sessions.service';
export { issueCodeInPerson, lockAccount } from './sign-in.service';

export const authFeature: ServerFeature = {
  endpoints: authEndpoints,
  reactions: [
    when('userChanged', async (scope, { before, after }) => {
      if (!after.active) {
        await markSessionsDeactivated(scope, after.id);
      }
      if (
        !after.active ||
        after.email !== before.email ||
        after.role !== before.role
      ) {
        await deleteCodes(scope, after.id);
      }
      recheckSockets(scope, { userIds: [after.id] });
    }),
    when('emailCorrected', async (scope, { userId }) => {
      await deleteSessionsOf(scope, userId);
      recheckSockets(scope, { userIds: [userId] });
    }),
  ],
  dueJobs: [
    { name: 'forget-lapsed-tokens', everyMs: HOUR_MS, run: forgetLapsedTokens },
    { name: 'forget-expired-codes', everyMs: HOUR_MS, run: deleteExpiredCodes },
  ],
};
