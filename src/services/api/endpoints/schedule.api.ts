import { scheduleRoutes as routes } from '../../../../core/contract/schedule.contract';
import type { Topic } from '../../../../core/contract/socket';
import { templatesRoutes } from '../../../../core/contract/templates.contract';
import { pagedRead, read, write } from '../builders';

const afterChange: Topic[] = ['shifts', 'time', 'sites'];

export const scheduleApi = {
  list: pagedRead('shifts', routes.listShifts),
  mine: pagedRead('shifts', routes.listMyShifts, { keepOffline: true }),
  week: pagedRead('shifts', routes.getWeekGrid),
  one: read('shifts', routes.getShift),
  freeCleaners: pagedRead('shifts', routes.listFreeCleaners),
  futureCount: read('shifts', routes.countFutureShifts),
  templates: pagedRead('templates', templatesRoutes.listTemplates),
  create: write(routes.createShift, afterChange),
  edit: write(routes.editShift, afterChange),
  remove: write(routes.deleteShift, afterChange),
  cover: write(routes.coverShift, afterChange),
  handOver: write(routes.handOverShifts, afterChange),
  reportReminders: write(routes.reportPhoneReminders, []),
};
