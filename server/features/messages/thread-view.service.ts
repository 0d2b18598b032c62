import type { Message } from '../../../core/contract/messages.contract';
import type {
  Thread,
  ThreadAddress,
} from '../../../core/contract/threads.contract';
import { toIso } from '../../../core/rules/durations';
import { closureOf } from '../../../core/rules/messages';
import { emit } from '../../services/events/audience';
import { found, type Caller, type CompanyScope } from '../../services/work';
import { toMessage } from './message-row';
import { selectLastMessages } from './messages.queries';
import type { ThreadRow } from './messages.tables';
import { selectOccupants, type Occupant } from './seats.queries';
import {
  lockThread,
  selectCustomerNames,
  selectSeatedThread,
  type SeatedThread,
} from './threads.queries';

/** All that is the same about a thread, whoever looks at it. */
interface SharedView {
  row: ThreadRow;
  occupants: Occupant[];
  lastMessage: Message | null;
  customerName: string | null;
}

async function sharedViewsOf(
  scope: CompanyScope,
  rows: readonly ThreadRow[],
): Promise<SharedView[]> {
  if (rows.length === 0) {
    return [];
  }
  const views = new Map<string, SharedView>();
  const customerNames = await selectCustomerNames(
    scope,
    rows.flatMap(({ customerId }) => customerId ?? []),
  );
  for (const row of rows) {
    const customerName = customerNames.get(row.customerId ?? '') ?? null;
    views.set(row.id, { row, occupants: [], lastMessage: null, customerName });
  }
  for (const occupant of await selectOccupants(scope, [...views.keys()])) {
    views.get(occupant.threadId)?.occupants.push(occupant);
  }
  for (const message of await selectLastMessages(scope, [...views.keys()])) {
    found(views.get(message.threadId)).lastMessage = toMessage(message);
  }
  return [...views.values()];
}

function addressOf(
  { kind, siteId }: ThreadRow,
  occupants: Occupant[],
  viewer: Occupant,
): ThreadAddress | null {
  if (siteId) {
    return { siteId };
  }
  if (!viewer.isParty) {
    return null;
  }
  const partner = occupants.find(seat => seat.isParty && seat !== viewer);
  return kind === 'company'
    ? { company: true }
    : { userId: found(partner).userId };
}

function asSeenBy(
  { company }: CompanyScope,
  { row, occupants, lastMessage, customerName }: SharedView,
  viewer: Occupant,
): Thread {
  const members = occupants.filter(({ standing }) => standing === 'member');
  const isMember = viewer.standing === 'member';
  const mayEdit = isMember && row.kind === 'group';
  return {
    id: row.id,
    companyId: row.companyId,
    kind: row.kind,
    address: addressOf(row, occupants, viewer),
    name: row.name,
    siteId: row.siteId,
    customerId: row.customerId,
    customerName,
    memberIds: members.map(({ userId }) => userId),
    members: members.map(({ userId: id, name, role, readSeq, joinedSeq }) => ({
      id,
      name,
      role,
      readSeq,
      joinedSeq,
    })),
    formerNames: occupants
      .filter(({ standing }) => standing === 'former')
      .map(({ name }) => name),
    lastMessage,
    lastMessageAt: toIso(row.lastMessageAt),
    waitingSince: toIso(row.waitingSince),
    closure: closureOf(members, row.kind, company.staffClientThreads),
    isMember,
    mayLeave: mayEdit || (isMember && row.kind === 'direct' && !viewer.isParty),
    mayEdit,
    mayRemoveMembers:
      mayEdit && (viewer.role === 'manager' || viewer.userId === row.startedBy),
    muted: viewer.muted === 1,
    readSeq: viewer.readSeq,
    unreadCount: viewer.unreadCount,
  };
}

export async function describeThreads(
  caller: Caller,
  rows: readonly ThreadRow[],
): Promise<Thread[]> {
  return (await sharedViewsOf(caller, rows)).flatMap(view =>
    view.occupants
      .filter(({ userId }) => userId === caller.userId)
      .map(viewer => asSeenBy(caller, view, viewer)),
  );
}

export async function getThread(caller: Caller, id: string): Promise<Thread> {
  const row = found(await selectSeatedThread(caller, id));
  return found((await describeThreads(caller, [row]))[0]);
}

/** Locks a thread that the caller may see. */
export async function enterThread(
  caller: Caller,
  id: string,
): Promise<SeatedThread> {
  await lockThread(caller, id);
  return found(await selectSeatedThread(caller, id));
}

/** Sends everyone who can see the thread their own view of it. */
export async function publishThread(
  scope: CompanyScope,
  row: ThreadRow,
): Promise<void> {
  for (const view of await sharedViewsOf(scope, [row])) {
    for (const viewer of view.occupants) {
      if (viewer.standing !== 'former') {
        emit(
          scope,
          { userIds: [viewer.userId] },
          { type: 'thread.updated', thread: asSeenBy(scope, view, viewer) },
        );
      }
    }
  }
}
