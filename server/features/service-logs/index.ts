import { MINUTE_MS } from '../../../core/rules/durations';
import { forEachActiveCompany } from '../../services/company-scope';
import type { ServerFeature } from '../../services/feature';
import { when } from '../../services/happenings';
import { mailNewRecords } from './client-mail.service';
import { complaintReactions } from './complaints.service';
import { followSchedule, followSite } from './follow-complaints.service';
import { PHOTO_HOLDER } from './log-view.service';
import { selectVisibleLog } from './logs.queries';
import { serviceLogsEndpoints } from './service-logs.routes';
import { addStartingTypes } from './types.service';
import { logVisit, mailHeldLogs } from './visit-logs.service';

export const serviceLogsFeature: ServerFeature = {
  endpoints: serviceLogsEndpoints,
  reactions: [
    when('userAdded', addStartingTypes),
    when('visitEnded', logVisit),
    when('siteChanged', followSite),
    ...complaintReactions,
  ],
  dueJobs: [
    {
      name: 'mail-held-logs',
      everyMs: 5 * MINUTE_MS,
      run: work => forEachActiveCompany(work, mailHeldLogs),
    },
    {
      name: 'mail-new-records',
      everyMs: 5 * MINUTE_MS,
      run: work => forEachActiveCompany(work, mailNewRecords),
    },
    {
      name: 'follow-complaints',
      everyMs: 5 * MINUTE_MS,
      run: work => forEachActiveCompany(work, followSchedule),
    },
  ],
  photoHolders: {
    [PHOTO_HOLDER]: async (caller, id) =>
      (await selectVisibleLog(caller, id)) !== undefined,
  },
};
