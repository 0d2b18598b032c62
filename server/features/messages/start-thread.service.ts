import { randomInt } from 'node:crypto';
import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf } from '../../../core/contract/route';
import type {
  Thread,
  threadsRoutes,
} from '../../../core/contract/threads.contract';
import { problemWith, type Party } from '../../../core/rules/messages';
import { toBit } from '../../services/database/tables';
import { found, type Caller } from '../../services/work';
import { worksAt, type UserRow } from '../people';
import { requireOpenSite } from '../sites';
import type { ThreadRow } from './messages.tables';
import { selectWithinReach } from './recipients.queries';
import { idsOf, settleSeats } from './seating.service';
import { seatPeople, selectAudience } from './seats.queries';
import { getThread, publishThread } from './thread-view.service';
import { insertThread, lockThreadByKey, updateThread } from './threads.queries';

type NewThread = BodyOf<typeof threadsRoutes.startThread>;

interface Plan
  extends Pick<ThreadRow, 'kind'>, Partial<Omit<ThreadRow, 'kind'>> {
  memberIds: string[];
}

export const crewKeyOf = (siteId: string): string => `crew ${siteId}`;

/** These people, unless one is beyond the caller's reach. */
export async function requireRecipients(
  caller: Caller,
  userIds: readonly string[],
): Promise<UserRow[]> {
  const people = await selectWithinReach(caller, caller, userIds);
  return found(
    people.length === new Set(userIds).size ? people : null,
    'memberIds',
  );
}

/** The customer whose contacts are among these people, who must be fit to share a thread. */
export function customerIdOfGathering(
  caller: Caller,
  people: readonly Party[],
): string | null {
  const problem = problemWith(people, caller.company.staffClientThreads);
  if (problem) {
    throw new Refusal(problem, { field: 'memberIds' });
  }
  return people.find(({ customerId }) => customerId)?.customerId ?? null;
}

async function planWithPeople(
  caller: Caller,
  { memberIds: chosenIds = [], name }: NewThread,
): Promise<Plan> {
  const otherIds = [...new Set(chosenIds)].filter(id => id !== caller.userId);
  if (otherIds.length === 0) {
    throw new Refusal('nobody_chosen', { field: 'memberIds' });
  }
  const others = await requireRecipients(caller, otherIds);
  const customerId = customerIdOfGathering(caller, [caller, ...others]);
  const memberIds = [caller.userId, ...otherIds].sort();
  return others.length === 1 && !name
    ? { kind: 'direct', uniqueKey: memberIds.join(' '), customerId, memberIds }
    : { kind: 'group', name: name ?? null, customerId, memberIds };
}

async function planCrew(caller: Caller, siteId: string): Promise<Plan> {
  if (caller.role === 'client') {
    throw new Refusal('forbidden');
  }
  const { name } = await requireOpenSite(caller, siteId);
  if (
    caller.role === 'staff' &&
    !(await worksAt(caller, caller.userId, siteId))
  ) {
    throw new Refusal('not_found', { field: 'siteId' });
  }
  const uniqueKey = crewKeyOf(siteId);
  return { kind: 'crew', uniqueKey, siteId, name, memberIds: [] };
}

function planWithCompany({ role, userId, customerId }: Caller): Plan {
  if (role !== 'client') {
    throw new Refusal('forbidden');
  }
  const uniqueKey = `company ${userId}`;
  return { kind: 'company', uniqueKey, customerId, memberIds: [userId] };
}

async function planOf(caller: Caller, request: NewThread): Promise<Plan> {
  const { memberIds, siteId, toCompany } = request;
  if ([memberIds, siteId, toCompany].filter(Boolean).length > 1) {
    throw new Refusal('one_audience_only');
  }
  if (siteId) {
    return planCrew(caller, siteId);
  }
  return toCompany ? planWithCompany(caller) : planWithPeople(caller, request);
}

/** A party who had to go may be back, and as another customer's contact. */
async function reopen(
  caller: Caller,
  { uniqueKey, customerId }: ThreadRow,
): Promise<ThreadRow> {
  const { id } = found(await lockThreadByKey(caller, uniqueKey ?? ''));
  return updateThread(caller, id, { customerId });
}

export async function startThread(
  caller: Caller,
  id: string,
  request: NewThread,
): Promise<Thread> {
  const { memberIds, ...plan } = await planOf(caller, request);
  const fresh: ThreadRow = {
    id,
    companyId: caller.companyId,
    uniqueKey: null,
    name: null,
    siteId: null,
    customerId: null,
    startedBy: caller.userId,
    searchKey: randomInt(2 ** 47),
    lastSeq: 0,
    rev: 0,
    lastMessageAt: caller.now,
    waitingSince: null,
    ...plan,
  };
  const isNew = await insertThread(caller, fresh);
  const thread = isNew ? fresh : await reopen(caller, fresh);
  const isParty = toBit(plan.kind !== 'group');
  const seated = idsOf(await selectAudience(caller, { threadId: thread.id }));
  const arriving = memberIds.filter(userId => !seated.includes(userId));
  await seatPeople(caller, thread, arriving, { standing: 'member', isParty });
  if ((await settleSeats(caller, thread)) || arriving.length > 0) {
    await publishThread(caller, thread);
  }
  return getThread(caller, thread.id);
}
