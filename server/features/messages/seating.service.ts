import { emit, markChanged } from '../../services/events/audience';
import type { CompanyScope } from '../../services/work';
import { selectManagers } from '../people';
import type { ThreadRow } from './messages.tables';
import { selectCrewIds } from './recipients.queries';
import {
  deleteSeats,
  seatPeople,
  selectOccupants,
  updateSeats,
  type Occupant,
} from './seats.queries';

export const idsOf = (seats: readonly { userId: string }[]): string[] =>
  seats.map(({ userId }) => userId);

export async function unseat(
  scope: CompanyScope,
  threadId: string,
  seats: readonly Pick<Occupant, 'userId' | 'isParty'>[],
): Promise<void> {
  const guests = seats.filter(({ isParty }) => !isParty);
  if (guests.length > 0) {
    await deleteSeats(scope, threadId, idsOf(guests));
  }
  await updateSeats(
    scope,
    threadId,
    idsOf(seats.filter(({ isParty }) => isParty)),
    { standing: 'former', mailDueAt: null },
  );
  if (seats.length > 0) {
    emit(
      scope,
      { userIds: idsOf(seats) },
      { type: 'thread.removed', threadId },
    );
  }
}

/**
 * Brings into line the seats that nobody chooses: a crew's, and the managers'
 * in threads with a client. The thread must be locked. True if any changed.
 */
export async function settleSeats(
  scope: CompanyScope,
  thread: ThreadRow,
): Promise<boolean> {
  const { id, kind, siteId, customerId } = thread;
  const hasEveryManager = kind === 'crew' || kind === 'company';
  const occupants = await selectOccupants(scope, [id]);
  const due = new Set([
    ...(hasEveryManager || customerId
      ? (await selectManagers(scope)).map(manager => manager.id)
      : []),
    ...(siteId ? await selectCrewIds(scope, siteId) : []),
  ]);
  const wasChosen = ({ isParty, standing }: Occupant): boolean =>
    isParty === 1 ||
    (standing === 'member' &&
      (kind === 'group' || (kind === 'direct' && customerId !== null)));

  const seated = new Set(idsOf(occupants));
  const arriving = [...due].filter(userId => !seated.has(userId));
  const leaving = occupants.filter(
    seat => !wasChosen(seat) && !due.has(seat.userId),
  );
  await seatPeople(scope, thread, arriving, {
    standing: hasEveryManager ? 'member' : 'reader',
  });
  await unseat(scope, id, leaving);
  const moved = [...arriving, ...idsOf(leaving)];
  if (kind === 'crew' && moved.length > 0) {
    markChanged(scope, { userIds: moved }, 'notices');
  }
  return moved.length > 0;
}
