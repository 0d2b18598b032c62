import { sitesRoutes } from '../../../../core/contract/sites.contract';
import { pagedRead, read, write } from '../builders';

export const sitesApi = {
  list: pagedRead('sites', sitesRoutes.listSites, { keepOffline: true }),
  one: read('sites', sitesRoutes.getSite, { keepOffline: true }),
  create: write(sitesRoutes.createSite, ['sites']),
  edit: write(sitesRoutes.editSite, ['sites', 'shifts']),
};
