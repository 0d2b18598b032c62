import type { Migration } from 'kysely';
import * as foundation from './001-foundation';
import * as accounts from './002-accounts';
import * as sites from './003-sites';
import * as schedule from './004-schedule';
import * as photos from './005-photos';
import * as timeclock from './006-timeclock';
import * as timeReview from './007-time-review';
import * as messages from './008-messages';
import * as areas from './009-areas';
import * as checklists from './010-checklists';
import * as serviceLogs from './011-service-logs';
import * as inventory from './012-inventory';
import * as bids from './013-bids';
import * as requestsAndRecordMail from './014-requests-and-record-mail';

/** Run in the order of their names. One that has been released is never edited. */
export const migrations: Record<string, Migration> = {
  '001-foundation': foundation,
  '002-accounts': accounts,
  '003-sites': sites,
  '004-schedule': schedule,
  '005-photos': photos,
  '006-timeclock': timeclock,
  '007-time-review': timeReview,
  '008-messages': messages,
  '009-areas': areas,
  '010-checklists': checklists,
  '011-service-logs': serviceLogs,
  '012-inventory': inventory,
  '013-bids': bids,
  '014-requests-and-record-mail': requestsAndRecordMail,
};
