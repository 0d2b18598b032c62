import type { SelectQueryBuilder } from 'kysely';
import type { Page, QueryOf } from '../../../core/contract/route';
import type {
  Crew,
  Recipient,
  threadsRoutes,
} from '../../../core/contract/threads.contract';
import { mapPage, readPage } from '../../services/database/paging';
import { matchesSearch } from '../../services/database/search';
import type { Tables } from '../../services/database/tables';
import type { Caller, CompanyScope } from '../../services/work';
import {
  customerIdsServedBy,
  siteIdsWorkedBy,
  userIdsWorkingAt,
  type UserRow,
} from '../people';

export type Writer = Pick<Caller, 'userId' | 'role' | 'customerId'>;
type Lookup = QueryOf<typeof threadsRoutes.listRecipients>;

/** Everyone whom this person may put in a thread. */
function reachOf(
  scope: CompanyScope,
  { userId, role, customerId }: Writer,
): SelectQueryBuilder<Tables, 'users', object> {
  const others = scope.db
    .selectFrom('users')
    .where('users.companyId', '=', scope.companyId)
    .where('users.active', '=', 1)
    .where('users.id', '!=', userId);
  switch (role) {
    case 'manager':
      return others;
    case 'staff':
      return others.where(eb =>
        eb.or([
          eb('users.role', '!=', 'client'),
          eb('users.customerId', 'in', customerIdsServedBy(scope, userId)),
        ]),
      );
    case 'client': {
      const crew = userIdsWorkingAt(scope, { customerId: customerId ?? '' });
      return others.where(eb =>
        eb.or([
          eb('users.role', '=', 'manager'),
          eb('users.role', '=', 'staff').and('users.id', 'in', crew),
        ]),
      );
    }
  }
}

export function selectWithinReach(
  scope: CompanyScope,
  writer: Writer,
  userIds: readonly string[],
): Promise<UserRow[]> {
  return reachOf(scope, writer)
    .where('users.id', 'in', userIds)
    .selectAll()
    .execute();
}

export async function selectRecipients(
  caller: Caller,
  { search, ...paging }: Lookup,
): Promise<Page<Recipient>> {
  let people = reachOf(caller, caller)
    // By name alone: a client must not be able to probe for phones or emails.
    .where(matchesSearch('users.sortName', search))
    .leftJoin('customers', 'customers.id', 'users.customerId')
    .select(['users.id', 'users.name', 'users.role', 'users.customerId'])
    .select(['users.sortName', 'customers.name as customerName']);
  if (!caller.company.staffClientThreads && caller.role !== 'manager') {
    people = people.where('users.role', 'in', ['manager', caller.role]);
  }
  return mapPage(
    await readPage(people, paging, {
      by: { 'users.sortName': 'text', 'users.id': 'text' },
    }),
    ({ id, name, role, customerId, customerName }) => ({
      id,
      name,
      role,
      customerId,
      customerName,
    }),
  );
}

export async function selectCrews(
  caller: Caller,
  { search, ...paging }: Lookup,
): Promise<Page<Crew>> {
  const sites = caller.db
    .selectFrom('sites')
    .select(['sites.id', 'sites.name', 'sites.sortName'])
    .where('sites.companyId', '=', caller.companyId)
    .where('sites.archived', '=', 0)
    .where(matchesSearch('sites.searchText', search))
    .$if(caller.role === 'staff', all =>
      all.where('sites.id', 'in', siteIdsWorkedBy(caller, caller.userId)),
    );
  return mapPage(
    await readPage(sites, paging, {
      by: { 'sites.sortName': 'text', 'sites.id': 'text' },
    }),
    ({ id, name }) => ({ siteId: id, name }),
  );
}

/** The active staff for whom this is one of their sites. */
export async function selectCrewIds(
  scope: CompanyScope,
  siteId: string,
): Promise<string[]> {
  const crew = await scope.db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIdsWorkingAt(scope, { siteId }))
    .where('role', '=', 'staff')
    .where('active', '=', 1)
    .execute();
  return crew.map(({ id }) => id);
}
