import { MINUTE_MS } from '../../../core/rules/durations';
import { forEachActiveCompany } from '../../services/company-scope';
import type { ServerFeature } from '../../services/feature';
import { when } from '../../services/happenings';
import {
  applyGracePeriod,
  flagOverdueEntries,
  rejoinShifts,
} from './entries.service';
import { timeclockEndpoints } from './timeclock.routes';

export {
  answerClaim,
  selectClaimsOn,
  type ListedClaim,
} from './claims.queries';
export { toClaim } from './claims.service';
export { joinedShift } from './decide-punch';
export {
  companyEntries,
  unsettledEntries,
  filteredEntries,
  isClockedInAt,
  listed,
  runningEntries,
  selectVisibleEntry,
  touching,
  type EntryFilter,
  type EntryQuery,
  type ListedEntry,
} from './entries.queries';
export {
  flagOverdueEntries,
  rejudge,
  toInterval,
  toTimeEntry,
} from './entries.service';
export { breaksOf, lateForOf, toEntryRow, toMark } from './entry-rows';
export { unpackFlags } from './flag-bits';
export { punchedIn, SHARED_PHONE_WITHIN_MS } from './phones.queries';
export { newPunchRow, toPunch } from './punch-rows';
export { selectPunchesOf } from './punches.queries';
export type { EntryRow, PayPeriodRow, PunchRow } from './timeclock.tables';
export {
  instantSpan,
  readTimeline,
  saveRevisions,
  settle,
  widen,
  type ClockEvent,
  type Timeline,
} from './timeline';
export {
  inStatements,
  selectJoinableShifts,
  selectLocks,
} from './timeline.queries';
export { whoseTime } from './whose-time';

export const timeclockFeature: ServerFeature = {
  endpoints: timeclockEndpoints,
  reactions: [
    when('shiftsChanged', rejoinShifts),
    when('companyChanged', applyGracePeriod),
  ],
  dueJobs: [
    {
      name: 'flag-overdue-entries',
      everyMs: MINUTE_MS,
      run: work => forEachActiveCompany(work, flagOverdueEntries),
    },
  ],
};
