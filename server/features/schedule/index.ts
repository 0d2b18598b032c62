import { HOUR_MS, SECOND_MS } from '../../../core/rules/durations';
import { forEachActiveCompany } from '../../services/company-scope';
import type { ServerFeature } from '../../services/feature';
import { when } from '../../services/happenings';
import { scheduleEndpoints } from './schedule.routes';
import {
  alertToMissedShifts,
  emailReminders,
  forgetOldAlerts,
} from './shift-alerts.service';
import { endShiftsAtSite, extendRepeats, refreshGrid } from './upkeep.service';

export type { ShiftsChanged } from './schedule.happenings';
export type { ShiftRow } from './schedule.tables';
export { shiftsOfPerson } from './shift-reads.service';

export const scheduleFeature: ServerFeature = {
  endpoints: scheduleEndpoints,
  reactions: [
    when('siteArchived', endShiftsAtSite),
    when('userChanged', refreshGrid),
  ],
  dueJobs: [
    {
      name: 'extend repeats',
      everyMs: HOUR_MS,
      run: work => forEachActiveCompany(work, extendRepeats),
    },
    {
      name: 'shift reminders',
      everyMs: 30 * SECOND_MS,
      run: work => forEachActiveCompany(work, emailReminders),
    },
    {
      name: 'missed shifts',
      everyMs: 15 * SECOND_MS,
      run: work => forEachActiveCompany(work, alertToMissedShifts),
    },
    { name: 'forget shift alerts', everyMs: HOUR_MS, run: forgetOldAlerts },
  ],
};
