import type { SelectQueryBuilder } from 'kysely';
import type { peopleRoutes } from '../../../core/contract/people.contract';
import type { Page, QueryOf } from '../../../core/contract/route';
import { readPage } from '../../services/database/paging';
import { prepared } from '../../services/database/prepared';
import { matchesSearch } from '../../services/database/search';
import { toBit, type Tables } from '../../services/database/tables';
import type { Caller, CompanyScope, Work } from '../../services/work';
import type { UserRow } from './people.tables';
import { customerIdsServedBy } from './reach.queries';

export interface ListedUser extends UserRow {
  customerName: string | null;
}

function visibleUsers(
  caller: Caller,
): SelectQueryBuilder<Tables, 'users', ListedUser> {
  const users = caller.db
    .selectFrom('users')
    .where('users.companyId', '=', caller.companyId)
    .selectAll('users')
    .select(eb =>
      eb
        .selectFrom('customers')
        .whereRef('customers.id', '=', 'users.customerId')
        .select('customers.name')
        .as('customerName'),
    );
  switch (caller.role) {
    case 'manager':
      return users;
    case 'staff':
      return users
        .where('users.active', '=', 1)
        .where(eb =>
          eb.or([
            eb('users.role', '!=', 'client'),
            eb(
              'users.customerId',
              'in',
              customerIdsServedBy(caller, caller.userId),
            ),
          ]),
        );
    case 'client':
      return users.where('users.id', '=', caller.userId);
  }
}

export function selectVisibleUser(
  caller: Caller,
  id: string,
): Promise<ListedUser | undefined> {
  return visibleUsers(caller).where('users.id', '=', id).executeTakeFirst();
}

export function selectUserPage(
  caller: Caller,
  filter: QueryOf<typeof peopleRoutes.listUsers>,
): Promise<Page<ListedUser>> {
  const { role, customerId } = filter;
  let users = visibleUsers(caller)
    .where('users.active', '=', toBit(filter.active !== 'false'))
    .where(matchesSearch('users.searchText', filter.search));
  if (role) {
    users =
      role === 'employee'
        ? users.where('users.role', '!=', 'client')
        : users.where('users.role', '=', role);
  }
  if (customerId) {
    users = users.where('users.customerId', '=', customerId);
  }
  return readPage(users, filter, {
    by: { 'users.sortName': 'text', 'users.id': 'text' },
  });
}

export function selectUsers(
  { db, companyId }: CompanyScope,
  ids: readonly string[],
): Promise<UserRow[]> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('id', 'in', ids.length ? ids : [''])
    .execute();
}

export function selectManagers({
  db,
  companyId,
}: CompanyScope): Promise<UserRow[]> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('role', '=', 'manager')
    .where('active', '=', 1)
    .execute();
}

/** The active contacts of these customers. */
export function selectContacts(
  { db, companyId }: CompanyScope,
  customerIds: readonly string[],
): Promise<UserRow[]> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('customerId', 'in', customerIds.length ? customerIds : [''])
    .execute()
    .then(users =>
      users.filter(user => user.active && user.companyId === companyId),
    );
}

export function selectActiveWithPayrollId(
  { db, companyId }: CompanyScope,
  payrollId: string,
): Promise<UserRow[]> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('active', '=', 1)
    .where(eb =>
      eb(
        eb.fn('lower', ['payrollId']),
        '=',
        eb.fn('lower', [eb.val(payrollId)]),
      ),
    )
    .execute();
}

/** Across companies: an address belongs to one account on the server. */
export function selectUserByEmail(
  { db }: Work,
  email: string,
): Promise<UserRow | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email.toLowerCase())
    .executeTakeFirst();
}

const touchUser = prepared(
  (
    db,
    { id, companyId, now }: { id: string; companyId: string; now: number },
  ) =>
    db
      .updateTable('users')
      .set({ lockedAt: now })
      .where('id', '=', id)
      .where('companyId', '=', companyId)
      .returningAll(),
);

/** Makes other transactions on this person's punches, shifts or account wait for this one. */
export async function lockUser(
  scope: Work & { companyId: string },
  id: string,
): Promise<UserRow | undefined> {
  const [user] = await touchUser(scope, {
    id,
    companyId: scope.companyId,
    now: scope.now,
  });
  return user;
}

export async function insertUser(
  { db }: CompanyScope,
  row: UserRow,
): Promise<void> {
  await db.insertInto('users').values(row).execute();
}

export async function updateUser(
  { db, companyId }: CompanyScope,
  { id, ...row }: UserRow,
): Promise<void> {
  await db
    .updateTable('users')
    .set(row)
    .where('id', '=', id)
    .where('companyId', '=', companyId)
    .execute();
}
