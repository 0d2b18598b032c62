import type { SelectQueryBuilder } from 'kysely';
import type { Paging } from '../../../core/contract/fields';
import type { Page } from '../../../core/contract/route';
import type { TimeAction } from '../../../core/contract/time-review.contract';
import { readPage } from '../../services/database/paging';
import type { Tables } from '../../services/database/tables';
import type { CompanyScope } from '../../services/work';
import { inStatements } from '../timeclock';
import type { TimeEventRow } from './time-review.tables';

export const changeActions: TimeAction[] = ['added', 'corrected', 'voided'];

export interface ListedEvent extends TimeEventRow {
  actorName: string;
}

function events({
  db,
  companyId,
}: CompanyScope): SelectQueryBuilder<
  Tables,
  'timeEvents' | 'users',
  ListedEvent
> {
  return db
    .selectFrom('timeEvents')
    .innerJoin('users', 'users.id', 'timeEvents.actorId')
    .where('timeEvents.companyId', '=', companyId)
    .selectAll('timeEvents')
    .select('users.name as actorName');
}

/** Oldest first. */
export async function selectEventsOf(
  scope: CompanyScope,
  entryIds: readonly string[],
): Promise<ListedEvent[]> {
  return entryIds.length
    ? events(scope).where('entryId', 'in', entryIds).orderBy('step').execute()
    : [];
}

export function selectChangePage(
  scope: CompanyScope,
  userId: string,
  paging: Paging,
): Promise<Page<ListedEvent>> {
  const changes = events(scope)
    .where('timeEvents.userId', '=', userId)
    .where('action', 'in', changeActions);
  return readPage(changes, paging, {
    by: { at: 'integer', step: 'integer', 'timeEvents.id': 'text' },
    direction: 'desc',
  });
}

export function insertEvents(
  { db }: CompanyScope,
  rows: readonly TimeEventRow[],
): Promise<void> {
  return inStatements(rows, some =>
    db.insertInto('timeEvents').values(some).execute(),
  );
}
