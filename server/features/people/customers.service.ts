import type {
  Customer,
  peopleRoutes,
} from '../../../core/contract/people.contract';
import type { BodyOf, Page, QueryOf } from '../../../core/contract/route';
import { mapPage } from '../../services/database/paging';
import { searchable } from '../../services/database/search';
import { toBit } from '../../services/database/tables';
import {
  everyone,
  managers,
  markChanged,
} from '../../services/events/audience';
import { announce } from '../../services/happenings';
import { found, type Caller } from '../../services/work';
import {
  insertCustomer,
  selectCustomer,
  selectCustomerPage,
  selectVisibleCustomer,
  updateCustomer,
} from './customers.queries';
import type { CustomerRow, UserRow } from './people.tables';
import { selectContacts } from './users.queries';
import { changeUser } from './users.service';

declare module '../../services/happenings' {
  interface Happenings {
    customerArchived: { customerId: string };
  }
}

function toCustomer(
  caller: Caller,
  row: CustomerRow,
  contacts: UserRow[],
): Customer {
  return {
    id: row.id,
    companyId: row.companyId,
    name: row.name,
    contactUserIds: contacts
      .filter(({ customerId }) => customerId === row.id)
      .map(({ id }) => id),
    billingEmail: caller.role === 'manager' ? row.billingEmail : undefined,
    archived: row.archived === 1,
  };
}

export async function getCustomer(
  caller: Caller,
  id: string,
): Promise<Customer> {
  const row = found(await selectVisibleCustomer(caller, id));
  return toCustomer(caller, row, await selectContacts(caller, [id]));
}

export async function listCustomers(
  caller: Caller,
  filter: QueryOf<typeof peopleRoutes.listCustomers>,
): Promise<Page<Customer>> {
  const page = await selectCustomerPage(caller, filter);
  const contacts = await selectContacts(
    caller,
    page.items.map(({ id }) => id),
  );
  return mapPage(page, row => toCustomer(caller, row, contacts));
}

export async function createCustomer(
  caller: Caller,
  id: string,
  { name, billingEmail }: BodyOf<typeof peopleRoutes.createCustomer>,
): Promise<Customer> {
  await insertCustomer(caller, {
    ...searchable(name),
    id,
    companyId: caller.companyId,
    name,
    billingEmail: billingEmail?.toLowerCase() ?? null,
    archived: 0,
  });
  markChanged(caller, managers, 'customers');
  return getCustomer(caller, id);
}

export async function editCustomer(
  caller: Caller,
  id: string,
  changes: BodyOf<typeof peopleRoutes.editCustomer>,
): Promise<Customer> {
  const before = found(await selectCustomer(caller, id));
  const { name = before.name, billingEmail, archived } = changes;
  await updateCustomer(caller, id, {
    ...searchable(name),
    name,
    billingEmail: billingEmail && billingEmail.toLowerCase(),
    archived: toBit(archived),
  });
  if (archived && !before.archived) {
    for (const contact of await selectContacts(caller, [id])) {
      await changeUser(caller, contact, { active: false });
    }
    await announce(caller, 'customerArchived', { customerId: id });
  }
  markChanged(caller, managers, 'customers', 'sites', 'users');
  if (name !== before.name) {
    markChanged(caller, everyone, 'threads');
    markChanged(caller, { customerId: id }, 'me');
  }
  return getCustomer(caller, id);
}
