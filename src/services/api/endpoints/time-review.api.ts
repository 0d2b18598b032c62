import { timeclockRoutes } from '../../../../core/contract/timeclock.contract';
import { pagedRead } from '../builders';

export const timeReviewApi = {
  entries: pagedRead('time', timeclockRoutes.listTimeEntries),
};
