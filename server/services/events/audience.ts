import type { Role } from '../../../core/contract/route';
import type { ServerFrame, Topic } from '../../../core/contract/socket';
import type { Caller, CompanyScope } from '../work';

/** Everyone in the company whom any of these names. */
export interface Audience {
  userIds?: readonly string[];
  roles?: readonly Role[];
  /** That customer's contacts. */
  customerId?: string | null;
}

export const managers = { roles: ['manager'] } as const satisfies Audience;
export const employees = {
  roles: ['manager', 'staff'],
} as const satisfies Audience;
export const everyone = {
  roles: ['manager', 'staff', 'client'],
} as const satisfies Audience;

function channelsFor(
  companyId: string,
  { userIds = [], roles = [], customerId }: Audience,
): string[] {
  return [...userIds, ...roles, ...(customerId ? [customerId] : [])].map(
    name => `${companyId}/${name}`,
  );
}

export function channelsOf({
  companyId,
  userId,
  role,
  customerId,
}: Caller): string[] {
  return channelsFor(companyId, {
    userIds: [userId],
    roles: [role],
    customerId,
  });
}

/** Sends a frame to the audience's open sockets, after the commit. */
export function emit(
  scope: CompanyScope,
  audience: Audience,
  frame: ServerFrame,
): void {
  const channels = channelsFor(scope.companyId, audience);
  scope.afterCommit(() =>
    scope.platform.events.publish({ kind: 'frame', channels, frame }),
  );
}

/** Tells the audience's screens to read these topics again. */
export function markChanged(
  scope: CompanyScope,
  audience: Audience,
  ...topics: Topic[]
): void {
  emit(scope, audience, { type: 'changed', topics });
}

/** Closes those of the audience's sockets that may no longer be open. */
export function recheckSockets(scope: CompanyScope, audience: Audience): void {
  const channels = channelsFor(scope.companyId, audience);
  scope.afterCommit(() =>
    scope.platform.events.publish({ kind: 'recheck', channels }),
  );
}
