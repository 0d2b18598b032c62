import type { SelectQueryBuilder } from 'kysely';
import type { peopleRoutes } from '../../../core/contract/people.contract';
import type { Page, QueryOf } from '../../../core/contract/route';
import { readPage } from '../../services/database/paging';
import { matchesSearch } from '../../services/database/search';
import { toBit, type Tables } from '../../services/database/tables';
import type { Caller, CompanyScope } from '../../services/work';
import type { CustomerRow } from './people.tables';
import { customerIdsServedBy } from './reach.queries';

type CustomerQuery = SelectQueryBuilder<Tables, 'customers', CustomerRow>;

function companyCustomers({ db, companyId }: CompanyScope): CustomerQuery {
  return db
    .selectFrom('customers')
    .selectAll()
    .where('companyId', '=', companyId);
}

function visibleCustomers(caller: Caller): CustomerQuery {
  const customers = companyCustomers(caller);
  return caller.role === 'manager'
    ? customers
    : customers.where('id', 'in', customerIdsServedBy(caller, caller.userId));
}

export function selectCustomer(
  scope: CompanyScope,
  id: string,
): Promise<CustomerRow | undefined> {
  return companyCustomers(scope).where('id', '=', id).executeTakeFirst();
}

export function selectVisibleCustomer(
  caller: Caller,
  id: string,
): Promise<CustomerRow | undefined> {
  return visibleCustomers(caller).where('id', '=', id).executeTakeFirst();
}

export function selectCustomerPage(
  caller: Caller,
  filter: QueryOf<typeof peopleRoutes.listCustomers>,
): Promise<Page<CustomerRow>> {
  const customers = visibleCustomers(caller)
    .where('archived', '=', toBit(filter.archived === 'true'))
    .where(matchesSearch('searchText', filter.search));
  return readPage(customers, filter, { by: { sortName: 'text', id: 'text' } });
}

export async function insertCustomer(
  { db }: CompanyScope,
  row: CustomerRow,
): Promise<void> {
  await db.insertInto('customers').values(row).execute();
}

export async function updateCustomer(
  { db, companyId }: CompanyScope,
  id: string,
  changes: Partial<CustomerRow>,
): Promise<void> {
  await db
    .updateTable('customers')
    .set(changes)
    .where('id', '=', id)
    .where('companyId', '=', companyId)
    .execute();
}
