import type { BodyOf, Role } from '../../contract/route';
import type {
  ThreadClosure,
  ThreadKind,
  threadsRoutes,
} from '../../contract/threads.contract';

export interface Party {
  role: Role;
  customerId: string | null;
}

/** The request that starts the thread at an address, or finds it. */
export function requestToStart({
  userId,
  siteId,
  company,
}: {
  userId?: string;
  siteId?: string;
  company?: boolean;
}): BodyOf<typeof threadsRoutes.startThread> {
  return {
    memberIds: userId ? [userId] : undefined,
    siteId,
    toCompany: company,
  };
}

function lacksChaperone(people: readonly Pick<Party, 'role'>[]): boolean {
  const has = (role: Role): boolean =>
    people.some(person => person.role === role);
  return has('staff') && has('client') && !has('manager');
}

/** Why these people cannot be together in one thread, if they cannot. */
export function problemWith(
  people: readonly Party[],
  staffClientThreads: boolean,
): 'two_customers' | 'needs_manager' | null {
  const customerIds = people.flatMap(({ customerId }) => customerId ?? []);
  if (new Set(customerIds).size > 1) {
    return 'two_customers';
  }
  return !staffClientThreads && lacksChaperone(people) ? 'needs_manager' : null;
}

export function closureOf(
  members: readonly Pick<Party, 'role'>[],
  kind: ThreadKind,
  staffClientThreads: boolean,
): ThreadClosure | null {
  // A notice can be left for a crew that is not scheduled yet.
  if (members.length < 2 && kind !== 'crew') {
    return 'nobody_else_here';
  }
  return !staffClientThreads && lacksChaperone(members)
    ? 'needs_manager'
    : null;
}
