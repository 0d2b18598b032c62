import type { ServerFeature } from '../../services/feature';
import { when } from '../../services/happenings';
import { sitesEndpoints } from './sites.routes';
import { archiveSitesOf } from './sites.service';

export { selectSite, selectSiteNames, type SiteFacts } from './sites.queries';
export { getSite, requireOpenSite } from './sites.service';

export const sitesFeature: ServerFeature = {
  endpoints: sitesEndpoints,
  reactions: [when('customerArchived', archiveSitesOf)],
};
