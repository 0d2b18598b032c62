import {
  alertKinds,
  type Me,
  type peopleRoutes,
  type User,
} from '../../../core/contract/people.contract';
import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf, Page, QueryOf } from '../../../core/contract/route';
import { audit } from '../../services/audit';
import { lockCompany } from '../../services/company-scope';
import { mapPage } from '../../services/database/paging';
import { searchable } from '../../services/database/search';
import { managers, markChanged } from '../../services/events/audience';
import { announce } from '../../services/happenings';
import { found, type Caller, type CompanyScope } from '../../services/work';
import { wantsAlert } from './alerts.service';
import { queueInvitation } from './invitation.mail';
import type { UserRow } from './people.tables';
import { withChanges, type UserChanges } from './user-details';
import {
  insertUser,
  lockUser,
  selectManagers,
  selectUserPage,
  selectVisibleUser,
  updateUser,
  type ListedUser,
} from './users.queries';

declare module '../../services/happenings' {
  interface Happenings {
    userAdded: { user: UserRow };
    userChanged: { before: UserRow; after: UserRow };
    /** By someone else, so whoever signed in with the old address may be the wrong person. */
    emailCorrected: { userId: string };
  }
}

type NewUser = BodyOf<typeof peopleRoutes.inviteUser>;

function toUser(caller: Caller, row: ListedUser): User {
  return {
    id: row.id,
    companyId: row.companyId,
    role: row.role,
    isAdmin: row.isAdmin === 1,
    name: row.name,
    phone: row.phone,
    email: row.email,
    customerId: row.customerId,
    customerName: row.customerName,
    active: row.active === 1,
    language: row.language,
    payrollId: caller.role === 'manager' ? row.payrollId : undefined,
  };
}

export async function getUser(caller: Caller, id: string): Promise<User> {
  return toUser(caller, found(await selectVisibleUser(caller, id)));
}

export async function listUsers(
  caller: Caller,
  filter: QueryOf<typeof peopleRoutes.listUsers>,
): Promise<Page<User>> {
  return mapPage(await selectUserPage(caller, filter), row =>
    toUser(caller, row),
  );
}

export async function getMe(caller: Caller): Promise<Me> {
  const row = found(await selectVisibleUser(caller, caller.userId));
  const switches = alertKinds.map(kind => [kind, wantsAlert(row, kind)]);
  return {
    ...toUser(caller, row),
    notifications: Object.fromEntries(switches),
  };
}

/** Locks an active cleaner or manager, before work is given to them. */
export async function lockEmployee(
  scope: CompanyScope,
  id: string,
  field = 'userId',
): Promise<UserRow> {
  const user = found(await lockUser(scope, id), field);
  if (!user.active || user.role === 'client') {
    throw new Refusal('not_an_employee', { field });
  }
  return user;
}

export async function addUser(
  scope: CompanyScope,
  id: string,
  details: NewUser,
): Promise<UserRow> {
  const blank: UserRow = {
    ...searchable(''),
    id,
    companyId: scope.companyId,
    role: details.role,
    isAdmin: 0,
    name: '',
    email: '',
    phone: null,
    customerId: null,
    active: 1,
    language: 'en',
    payrollId: null,
    mutedAlerts: '',
    lockedAt: null,
  };
  const user = await withChanges(scope, blank, details);
  await insertUser(scope, user);
  await announce(scope, 'userAdded', { user });
  markChanged(scope, managers, 'users', 'customers');
  return user;
}

export async function inviteUser(
  caller: Caller,
  id: string,
  details: NewUser,
): Promise<User> {
  await queueInvitation(caller, await addUser(caller, id, details));
  return getUser(caller, id);
}

export async function changeUser(
  scope: CompanyScope,
  before: UserRow,
  changes: UserChanges,
): Promise<UserRow> {
  const after = await withChanges(scope, before, changes);
  await updateUser(scope, after);
  await announce(scope, 'userChanged', { before, after });
  markChanged(
    scope,
    { ...managers, userIds: [after.id] },
    'me',
    'users',
    'customers',
  );
  return after;
}

export async function editUser(
  caller: Caller,
  id: string,
  changes: UserChanges,
): Promise<User> {
  // Two admins who demote each other at once must not both succeed.
  await lockCompany(caller);
  const before = found(await lockUser(caller, id));
  const after = await changeUser(caller, before, changes);
  if (!(await selectManagers(caller)).some(({ isAdmin }) => isAdmin)) {
    throw new Refusal('last_admin');
  }
  if (after.email !== before.email && after.active) {
    await queueInvitation(caller, after);
    if (id !== caller.userId) {
      await announce(caller, 'emailCorrected', { userId: id });
    }
  }
  await audit(caller, 'user edited', id);
  return getUser(caller, id);
}

export async function editMe(
  caller: Caller,
  { notifications, ...changes }: BodyOf<typeof peopleRoutes.editMe>,
): Promise<Me> {
  const user = found(await lockUser(caller, caller.userId));
  const muted = alertKinds.filter(
    kind => !(notifications?.[kind] ?? wantsAlert(user, kind)),
  );
  await changeUser(caller, { ...user, mutedAlerts: muted.join(',') }, changes);
  return getMe(caller);
}
