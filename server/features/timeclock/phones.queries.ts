import {
  sql,
  type Expression,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import { HOUR_MS, type Span } from '../../../core/rules/durations';
import { prepared } from '../../services/database/prepared';
import type { Db, Tables } from '../../services/database/tables';
import type { Caller, CompanyScope } from '../../services/work';
import type { PunchRow } from './timeclock.tables';

export const SHARED_PHONE_WITHIN_MS = HOUR_MS;

interface PhonesDuring extends Span {
  companyId: string;
  deviceIds: readonly string[];
}

/** Written so that it cannot lead SQLite away from the index by phone. */
export function punchedIn(companyId: string): Expression<SqlBool> {
  return sql`punches."companyId" || '' = ${companyId}`;
}

function around(
  { companyId }: CompanyScope,
  deviceIds: readonly string[],
  { start, end }: Span,
): PhonesDuring {
  return {
    companyId,
    deviceIds,
    start: start - SHARED_PHONE_WITHIN_MS,
    end: end + SHARED_PHONE_WITHIN_MS,
  };
}

function punchesByPhone(
  db: Db,
  { companyId, deviceIds, start, end }: PhonesDuring,
): SelectQueryBuilder<Tables, 'punches', object> {
  return db
    .selectFrom('punches')
    .where(punchedIn(companyId))
    .where('deviceId', 'in', deviceIds)
    .where('at', '>=', start)
    .where('at', '<=', end);
}

const phoneUsers = prepared((db, phones: PhonesDuring) =>
  punchesByPhone(db, phones).select(['deviceId', 'userId']).distinct(),
);

/** Who punched with these phones within an hour of `span`. */
export async function selectPhoneUsers(
  scope: CompanyScope,
  deviceIds: readonly string[],
  span: Span,
): Promise<Pick<PunchRow, 'deviceId' | 'userId'>[]> {
  return deviceIds.length > 0
    ? phoneUsers(scope, around(scope, deviceIds, span))
    : [];
}

/** Other people's punches with a phone, within an hour of `span`. */
export function selectOthersPunches(
  scope: Caller,
  deviceId: string,
  span: Span,
): Promise<Pick<PunchRow, 'id' | 'userId' | 'at'>[]> {
  return punchesByPhone(scope.db, around(scope, [deviceId], span))
    .select(['id', 'userId', 'at'])
    .where('userId', '!=', scope.userId)
    .execute();
}
