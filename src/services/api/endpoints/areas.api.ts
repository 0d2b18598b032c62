import { areasRoutes as routes } from '../../../../core/contract/areas.contract';
import { pagedRead, read, write } from '../builders';

export const areasApi = {
  list: pagedRead('areas', routes.listAreas, { keepOffline: true }),
  one: read('areas', routes.getArea),
  create: write(routes.createArea, ['areas']),
  edit: write(routes.editArea, ['areas']),
  replaceCode: write(routes.replaceAreaCode, ['areas']),
  remove: write(routes.removeArea, ['areas', 'templates']),
};
