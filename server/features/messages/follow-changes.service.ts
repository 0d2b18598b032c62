import { problemWith } from '../../../core/rules/messages';
import { forEachActiveCompany } from '../../services/company-scope';
import {
  employees,
  everyone,
  markChanged,
} from '../../services/events/audience';
import {
  commitEach,
  found,
  type CompanyScope,
  type Work,
} from '../../services/work';
import { customerIdsServedBy, siteIdsWorkedBy, type UserRow } from '../people';
import type { SiteFacts } from '../sites';
import type { ThreadRow } from './messages.tables';
import { selectWithinReach } from './recipients.queries';
import { settleSeats, unseat } from './seating.service';
import {
  seatManager,
  seatPeople,
  selectOccupants,
  selectSeatsOf,
  type Occupant,
} from './seats.queries';
import { crewKeyOf } from './start-thread.service';
import { publishThread } from './thread-view.service';
import {
  lockThread,
  lockThreadByKey,
  selectCrewSiteIds,
  updateThread,
} from './threads.queries';

export async function settleCrews(
  scope: CompanyScope,
  siteIds: readonly string[],
): Promise<void> {
  const inLockOrder = [...new Set(siteIds)].sort();
  await commitEach(scope, inLockOrder, async (writing, siteId) => {
    const crew = await lockThreadByKey(writing, crewKeyOf(siteId));
    if (crew && (await settleSeats(writing, crew))) {
      await publishThread(writing, crew);
    }
  });
}

/** A site stops being someone's 30 days after their last shift there, which nothing announces. */
export function settleEveryCrew(work: Work): Promise<void> {
  return forEachActiveCompany(work, async scope =>
    settleCrews(scope, await selectCrewSiteIds(scope)),
  );
}

export async function followSite(
  scope: CompanyScope,
  { before, after }: { before: SiteFacts; after: SiteFacts },
): Promise<void> {
  const crew = await lockThreadByKey(scope, crewKeyOf(after.id));
  if (crew && before.name !== after.name) {
    await updateThread(scope, crew.id, { name: after.name });
    markChanged(scope, employees, 'threads');
  }
  await settleCrews(scope, [after.id]);
}

export async function welcomeUser(
  scope: CompanyScope,
  { user }: { user: UserRow },
): Promise<void> {
  if (user.active && user.role === 'manager') {
    await seatManager(scope, user.id);
    markChanged(scope, everyone, 'threads');
  }
}

/** Whether the person could start this thread as they now are. */
async function stillBelongs(
  scope: CompanyScope,
  user: UserRow,
  thread: ThreadRow,
  [seat, ...others]: [Occupant, ...Occupant[]],
): Promise<boolean> {
  if (!user.active || user.role === 'manager') {
    return user.active === 1;
  }
  const isAllowedWith = (people: Occupant[]): boolean =>
    !problemWith([user, ...people], scope.company.staffClientThreads);
  switch (thread.kind) {
    case 'crew':
      return user.role === 'staff';
    case 'company':
      return seat.isParty === 1 && user.role === 'client';
    case 'direct': {
      const partner = found(others.find(({ isParty }) => isParty));
      const writer = { ...user, userId: user.id };
      return (
        seat.isParty === 1 &&
        isAllowedWith([partner]) &&
        // Their own history with someone who has left stays theirs.
        ((partner.standing === 'former' && user.role === 'staff') ||
          (await selectWithinReach(scope, writer, [partner.userId])).length > 0)
      );
    }
    case 'group': {
      const customerIds =
        user.role === 'client'
          ? [user.customerId]
          : [null, ...(await servedBy(scope, user))];
      return (
        seat.standing === 'member' &&
        customerIds.includes(thread.customerId) &&
        isAllowedWith(others.filter(({ standing }) => standing === 'member'))
      );
    }
  }
}

async function servedBy(scope: CompanyScope, user: UserRow): Promise<string[]> {
  const customers = await customerIdsServedBy(scope, user.id).execute();
  return customers.map(({ customerId }) => customerId);
}

/** A thread between parties is a client's for as long as one of them is a client. */
function customerIdOfParties(
  { customerId }: ThreadRow,
  occupants: Occupant[],
): string | null {
  const clients = occupants.filter(seat => seat.isParty && seat.customerId);
  const present = clients.find(({ standing }) => standing === 'member');
  return present?.customerId ?? (clients.length > 0 ? customerId : null);
}

async function reviewSeat(
  scope: CompanyScope,
  user: UserRow,
  threadId: string,
): Promise<void> {
  const thread = found(await lockThread(scope, threadId));
  const occupants = await selectOccupants(scope, [threadId]);
  const seat = found(occupants.find(({ userId }) => userId === user.id));
  const others = occupants.filter(other => other !== seat);
  const belongs = await stillBelongs(scope, user, thread, [seat, ...others]);
  if (!belongs && seat.standing !== 'former') {
    await unseat(scope, threadId, [seat]);
  } else if (belongs && seat.standing === 'former') {
    await seatPeople(scope, thread, [user.id], { standing: 'member' });
  }
  if (seat.isParty) {
    const customerId =
      customerIdOfParties(thread, await selectOccupants(scope, [threadId])) ??
      (thread.kind === 'company' ? thread.customerId : null);
    const waitingSince = customerId ? thread.waitingSince : null;
    await settleSeats(
      scope,
      await updateThread(scope, threadId, { customerId, waitingSince }),
    );
  } else if (thread.kind === 'crew') {
    await settleSeats(scope, thread);
  }
}

export async function followUser(
  scope: CompanyScope,
  { before, after }: { before: UserRow; after: UserRow },
): Promise<void> {
  const hasMoved = (['role', 'customerId', 'active'] as const).some(
    field => before[field] !== after[field],
  );
  if (hasMoved) {
    for (const { threadId } of await selectSeatsOf(scope, after.id)) {
      await reviewSeat(scope, after, threadId);
    }
    await welcomeUser(scope, { user: after });
    const sites = await siteIdsWorkedBy(scope, after.id).execute();
    await settleCrews(
      scope,
      sites.map(({ siteId }) => siteId),
    );
  }
  if (hasMoved || before.name !== after.name) {
    markChanged(scope, everyone, 'threads', 'notices');
  }
}
