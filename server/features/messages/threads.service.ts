import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf, Page, QueryOf } from '../../../core/contract/route';
import {
  MOST_GROUP_MEMBERS,
  type Thread,
  type threadsRoutes,
} from '../../../core/contract/threads.contract';
import { toBit } from '../../services/database/tables';
import { emit } from '../../services/events/audience';
import { found, type Caller } from '../../services/work';
import { idsOf, settleSeats, unseat } from './seating.service';
import { seatPeople, selectOccupants, updateSeats } from './seats.queries';
import {
  customerIdOfGathering,
  requireRecipients,
} from './start-thread.service';
import {
  describeThreads,
  enterThread,
  getThread,
  publishThread,
} from './thread-view.service';
import {
  selectThreadPage,
  updateThread,
  type SeatedThread,
} from './threads.queries';

export { selectCrews, selectRecipients } from './recipients.queries';
export { selectCounts } from './threads.queries';

export async function listThreads(
  caller: Caller,
  query: QueryOf<typeof threadsRoutes.listThreads>,
): Promise<Page<Thread>> {
  const { items, nextCursor } = await selectThreadPage(caller, query);
  return { items: await describeThreads(caller, items), nextCursor };
}

function requireGroupMember({ kind, standing }: SeatedThread): void {
  if (kind !== 'group') {
    throw new Refusal('not_a_group');
  }
  if (standing !== 'member') {
    throw new Refusal('forbidden');
  }
}

export async function editThread(
  caller: Caller,
  id: string,
  { name, muted }: BodyOf<typeof threadsRoutes.editThread>,
): Promise<Thread> {
  const seated = await enterThread(caller, id);
  if (muted !== undefined) {
    await updateSeats(caller, id, [caller.userId], { muted: toBit(muted) });
  }
  if (name !== undefined) {
    requireGroupMember(seated);
    await publishThread(caller, await updateThread(caller, id, { name }));
  }
  const thread = await getThread(caller, id);
  if (name === undefined) {
    emit(
      caller,
      { userIds: [caller.userId] },
      { type: 'thread.updated', thread },
    );
  }
  return thread;
}

export async function addMembers(
  caller: Caller,
  id: string,
  userIds: readonly string[],
): Promise<Thread> {
  const seated = await enterThread(caller, id);
  requireGroupMember(seated);
  const members = (await selectOccupants(caller, [id])).filter(
    ({ standing }) => standing === 'member',
  );
  const newIds = [...new Set(userIds)].filter(
    userId => !idsOf(members).includes(userId),
  );
  if (newIds.length > 0) {
    const everyone = [...members, ...(await requireRecipients(caller, newIds))];
    if (everyone.length > MOST_GROUP_MEMBERS) {
      throw new Refusal('group_too_large', { max: MOST_GROUP_MEMBERS });
    }
    const customerId =
      customerIdOfGathering(caller, everyone) ?? seated.customerId;
    if (customerId !== seated.customerId && seated.lastSeq > 0) {
      throw new Refusal('client_would_see_history', { field: 'memberIds' });
    }
    const thread = await updateThread(caller, id, { customerId });
    await seatPeople(caller, thread, newIds, { standing: 'member' });
    await settleSeats(caller, thread);
    await publishThread(caller, thread);
  }
  return getThread(caller, id);
}

export async function removeMember(
  caller: Caller,
  id: string,
  userId: string,
): Promise<void> {
  const seated = await enterThread(caller, id);
  const { members, mayLeave, mayRemoveMembers } = await getThread(caller, id);
  const { role } = found(members.find(member => member.id === userId));
  if (userId === caller.userId && !mayLeave) {
    throw new Refusal('cannot_leave_thread');
  }
  if (userId !== caller.userId && !mayRemoveMembers) {
    throw new Refusal(seated.kind === 'group' ? 'forbidden' : 'not_a_group');
  }
  if (role === 'manager' && seated.customerId) {
    await updateSeats(caller, id, [userId], {
      standing: 'reader',
      mailDueAt: null,
    });
  } else {
    await unseat(caller, id, [{ userId, isParty: 0 }]);
  }
  await publishThread(caller, seated);
}

export async function joinThread(caller: Caller, id: string): Promise<Thread> {
  const seated = await enterThread(caller, id);
  if (seated.standing === 'reader') {
    await updateSeats(caller, id, [caller.userId], { standing: 'member' });
    await publishThread(caller, seated);
  }
  return getThread(caller, id);
}

export async function markAnswered(
  caller: Caller,
  id: string,
): Promise<Thread> {
  await enterThread(caller, id);
  await publishThread(
    caller,
    await updateThread(caller, id, { waitingSince: null }),
  );
  return getThread(caller, id);
}
