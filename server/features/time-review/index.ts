import { MINUTE_MS } from '../../../core/rules/durations';
import { forEachActiveCompany } from '../../services/company-scope';
import type { ServerFeature } from '../../services/feature';
import { when } from '../../services/happenings';
import {
  clearShift,
  clearWorkedShifts,
  watchMovedShifts,
} from './missed-shifts.queries';
import { timeReviewEndpoints } from './time-review.routes';

export type { ActivitySearch } from './time-review.happenings';

export const timeReviewFeature: ServerFeature = {
  endpoints: timeReviewEndpoints,
  reactions: [
    when('shiftCovered', clearShift),
    when('shiftsChanged', watchMovedShifts),
  ],
  dueJobs: [
    {
      name: 'clear-worked-shifts',
      everyMs: 5 * MINUTE_MS,
      run: work => forEachActiveCompany(work, clearWorkedShifts),
    },
  ],
};
