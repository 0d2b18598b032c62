import { MINUTE_MS } from '../../../core/rules/durations';
import { forEachActiveCompany } from '../../services/company-scope';
import type { ServerFeature } from '../../services/feature';
import { when } from '../../services/happenings';
import { reportLastActivity } from './activity.queries';
import { maySeeVisit } from './checklist.service';
import { checklistsEndpoints } from './checklists.routes';
import { maySeeOneOff, ONE_OFF_HOLDER } from './one-offs.service';
import { recordPlainVisits } from './plain-visits.service';
import { dropItemsOfArea, requireTemplateOfSite } from './templates.service';
import {
  beginVisits,
  endAbandonedVisits,
  endVisits,
} from './visit-life.service';

export { alertCarriedOver } from './checklists.alerts';
export type { AreaOutcome, VisitOutcome } from './checklists.happenings';
export { addOneOff, cancelOneOff, nextShiftStart } from './one-offs.service';

export const checklistsFeature: ServerFeature = {
  endpoints: checklistsEndpoints,
  reactions: [
    when('areaRemoved', dropItemsOfArea),
    when('shiftPlanned', requireTemplateOfSite),
    when('clockedIn', beginVisits),
    when('clockedOut', endVisits),
    when('lastActivitySought', reportLastActivity),
  ],
  dueJobs: [
    {
      name: 'end-visits',
      everyMs: 5 * MINUTE_MS,
      run: work => forEachActiveCompany(work, endAbandonedVisits),
    },
    {
      name: 'record-plain-visits',
      everyMs: 5 * MINUTE_MS,
      run: work => forEachActiveCompany(work, recordPlainVisits),
    },
  ],
  photoHolders: { visit: maySeeVisit, [ONE_OFF_HOLDER]: maySeeOneOff },
};
