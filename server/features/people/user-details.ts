import type { peopleRoutes } from '../../../core/contract/people.contract';
import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf } from '../../../core/contract/route';
import { searchable } from '../../services/database/search';
import { toBit } from '../../services/database/tables';
import { found, type CompanyScope } from '../../services/work';
import { selectCustomer } from './customers.queries';
import type { UserRow } from './people.tables';
import { selectActiveWithPayrollId, selectUserByEmail } from './users.queries';

export type UserChanges = BodyOf<typeof peopleRoutes.editUser>;

async function toE164(typed: string | null): Promise<string | null> {
  if (!typed) {
    return null;
  }
  const { parsePhoneNumberFromString } = await import('libphonenumber-js');
  const phone = parsePhoneNumberFromString(typed, 'US');
  if (!phone?.isPossible()) {
    throw new Refusal('not_a_phone', { field: 'phone' });
  }
  return phone.number;
}

async function requireConsistent(
  scope: CompanyScope,
  user: UserRow,
): Promise<void> {
  if (user.isAdmin && user.role !== 'manager') {
    throw new Refusal('admin_must_be_manager', { field: 'isAdmin' });
  }
  if (user.role === 'client' && !user.customerId) {
    throw new Refusal('client_needs_customer', { field: 'customerId' });
  }
  if (user.role !== 'client' && user.customerId) {
    throw new Refusal('customer_only_for_clients', { field: 'customerId' });
  }
  if (user.customerId) {
    const customer = found(
      await selectCustomer(scope, user.customerId),
      'customerId',
    );
    if (customer.archived && user.active) {
      throw new Refusal('customer_archived', { field: 'customerId' });
    }
  }
  const holder = await selectUserByEmail(scope, user.email);
  if (holder && holder.id !== user.id) {
    throw new Refusal('email_taken', { field: 'email' });
  }
}

/** Two people with one payroll id would be paid as one. Someone who has left frees theirs. */
async function requireOwnPayrollId(
  scope: CompanyScope,
  { id, active, payrollId }: UserRow,
): Promise<void> {
  const holders =
    active && payrollId
      ? await selectActiveWithPayrollId(scope, payrollId)
      : [];
  const other = holders.find(holder => holder.id !== id);
  if (other) {
    throw new Refusal('payroll_id_taken', {
      field: 'payrollId',
      name: other.name,
    });
  }
}

/** The account with these changes made, or a refusal that names the field at fault. */
export async function withChanges(
  scope: CompanyScope,
  user: UserRow,
  changes: UserChanges,
): Promise<UserRow> {
  const {
    name = user.name,
    role = user.role,
    language = user.language,
    payrollId = user.payrollId,
  } = changes;
  const email = changes.email?.toLowerCase() ?? user.email;
  const phone =
    changes.phone === undefined ? user.phone : await toE164(changes.phone);
  // What only the old role could have goes with it, unless the request says otherwise.
  const { customerId = role === 'client' ? user.customerId : null } = changes;
  const { isAdmin = role === 'manager' && user.isAdmin === 1 } = changes;
  const changed: UserRow = {
    ...user,
    ...searchable(name, email, phone),
    name,
    email,
    phone,
    role,
    customerId,
    language,
    payrollId: payrollId || null,
    isAdmin: toBit(isAdmin),
    active: toBit(changes.active) ?? user.active,
  };
  await requireConsistent(scope, changed);
  if (changed.payrollId !== user.payrollId || changed.active !== user.active) {
    await requireOwnPayrollId(scope, changed);
  }
  return changed;
}
