import { visitsRoutes as routes } from '../../../../core/contract/visits.contract';
import { pagedRead, read } from '../builders';

export const visitsApi = {
  board: read('visits', routes.getVisitBoard),
  list: pagedRead('visits', routes.listVisits),
  one: read('visits', routes.getVisit),
  siteHistory: read('visits', routes.getSiteHistory),
};
