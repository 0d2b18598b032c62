import { timeReviewRoutes } from '../../core/contract/time-review.contract';
import { addDays } from '../../core/rules/dates';
import { toIso } from '../../core/rules/durations';
import type { ApiUser } from '../../server/client/api-user';
import type { Db } from '../../server/services/database/tables';
import { everyRecordOf } from '../../server/testing/every-record';

/** What a release knew of its data, for later releases to agree with. */
export interface Facts {
  now: number;
  serverUrl: string;
  adminToken: string;
  rowCounts: Record<string, number>;
  hours: object[];
  /** The ids in the phone's outbox, by the table that each must reach. */
  queued: Record<string, string[]>;
}

export async function rowCountsOf(db: Db): Promise<Facts['rowCounts']> {
  return Object.fromEntries(
    Object.entries(await everyRecordOf(db)).map(([table, rows]) => [
      table,
      rows.length,
    ]),
  );
}

/** Everyone's hours over the three weeks before `now`. */
export async function hoursOf(
  admin: ApiUser,
  now: number,
): Promise<Facts['hours']> {
  const to = toIso(now).slice(0, 10);
  const { items } = await admin.call(timeReviewRoutes.listTimesheets, {
    query: { from: addDays(to, -21), to },
  });
  return items.map(
    ({ userId, regularSeconds, overtimeSeconds, doubleSeconds }) => ({
      userId,
      regularSeconds,
      overtimeSeconds,
      doubleSeconds,
    }),
  );
}
