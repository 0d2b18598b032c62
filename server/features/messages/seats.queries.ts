import { sql } from 'kysely';
import { prepared, preparedWrite } from '../../services/database/prepared';
import type { CompanyScope, Work } from '../../services/work';
import type { UserRow } from '../people';
import type { SeatRow, ThreadRow } from './messages.tables';

export type Occupant = SeatRow & Pick<UserRow, 'name' | 'role' | 'customerId'>;

export type Addressee = Pick<SeatRow, 'userId' | 'standing' | 'muted'> &
  Pick<UserRow, 'role' | 'language' | 'mutedAlerts'>;

export function selectOccupants(
  { db }: CompanyScope,
  threadIds: readonly string[],
): Promise<Occupant[]> {
  return db
    .selectFrom('seats')
    .innerJoin('users', 'users.id', 'seats.userId')
    .selectAll('seats')
    .select(['users.name', 'users.role', 'users.customerId'])
    .where('seats.threadId', 'in', threadIds)
    .orderBy('users.sortName')
    .orderBy('users.id')
    .execute();
}

export const selectAudience = prepared(
  (db, { threadId }: { threadId: string }) =>
    db
      .selectFrom('seats')
      .select(['userId', 'standing'])
      .where('threadId', '=', threadId)
      .where('standing', '!=', 'former'),
);

interface Arrival {
  threadId: string;
  companyId: string;
  senderId: string;
  mailAfterMs: number;
}

/** Counts the thread's newest message as unread for all but its sender. */
export const noteArrival = preparedWrite((db, args: Arrival) => {
  const thread = db
    .selectFrom('threads')
    .where('id', '=', args.threadId)
    .where('companyId', '=', args.companyId);
  const sentAt = thread.select('threads.lastMessageAt');
  const isSender = sql`"userId" = ${args.senderId}`;
  return db
    .updateTable('seats')
    .set({
      lastMessageAt: sentAt,
      unreadCount: sql`"unreadCount" + case when ${isSender} then 0 else 1 end`,
      mailDueAt: sql`case when ${isSender} or "standing" = 'reader' or "muted" = 1 then "mailDueAt" else coalesce("mailDueAt", ${sentAt} + ${args.mailAfterMs}) end`,
    })
    .where('threadId', '=', thread.select('id'))
    .where('standing', '!=', 'former');
});

/** Everyone who gets a thread's messages. */
export const selectAddressees = prepared<{ threadId: string }, Addressee>(
  (db, { threadId }) =>
    db
      .selectFrom('seats')
      .innerJoin('users', 'users.id', 'seats.userId')
      .select([
        'userId',
        'standing',
        'muted',
        'role',
        'language',
        'mutedAlerts',
      ])
      .where('threadId', '=', threadId)
      .where('standing', '!=', 'former'),
);

/** Seats people with nothing unread. One who has a seat already only changes standing. */
export async function seatPeople(
  { db }: CompanyScope,
  thread: ThreadRow,
  userIds: readonly string[],
  { standing, isParty = 0 }: Pick<SeatRow, 'standing'> & Partial<SeatRow>,
): Promise<void> {
  if (userIds.length === 0) {
    return;
  }
  const { id: threadId, lastSeq, lastMessageAt } = thread;
  await db
    .insertInto('seats')
    .values(
      userIds.map(userId => ({
        threadId,
        userId,
        standing,
        isParty,
        muted: 0,
        joinedSeq: lastSeq,
        readSeq: lastSeq,
        unreadCount: 0,
        lastMessageAt,
        mailDueAt: null,
      })),
    )
    .onConflict(conflict =>
      conflict.columns(['threadId', 'userId']).doUpdateSet({
        standing,
        lastMessageAt,
        unreadCount: sql`case when "seats"."standing" != 'former' then "seats"."unreadCount" else (
            select count(*) from "messages" where "threadId" = "seats"."threadId"
              and "seq" > "seats"."readSeq" and "senderId" != "seats"."userId") end`,
      }),
    )
    .execute();
}

/** Gives a manager their place in every crew and every client's thread. */
export async function seatManager(
  { db, companyId }: CompanyScope,
  userId: string,
): Promise<void> {
  await sql`
    insert into "seats" ("threadId", "userId", "standing", "isParty", "muted",
      "joinedSeq", "readSeq", "unreadCount", "lastMessageAt")
    select "id", ${userId},
      case when "kind" in ('crew', 'company') then 'member' else 'reader' end,
      0, 0, "lastSeq", "lastSeq", 0, "lastMessageAt"
    from "threads"
    where "companyId" = ${companyId} and ("kind" = 'crew' or "customerId" is not null)
    on conflict ("threadId", "userId") do update set "standing" = 'member'
      where "excluded"."standing" = 'member'`.execute(db);
}

export async function updateSeats(
  { db }: Work,
  threadId: string,
  userIds: readonly string[],
  changes: Partial<SeatRow>,
): Promise<void> {
  if (userIds.length > 0) {
    await db
      .updateTable('seats')
      .set(changes)
      .where('threadId', '=', threadId)
      .where('userId', 'in', userIds)
      .execute();
  }
}

export async function deleteSeats(
  { db }: CompanyScope,
  threadId: string,
  userIds: readonly string[],
): Promise<void> {
  await db
    .deleteFrom('seats')
    .where('threadId', '=', threadId)
    .where('userId', 'in', userIds)
    .execute();
}

export function selectSeatsOf(
  { db }: CompanyScope,
  userId: string,
): Promise<SeatRow[]> {
  return db
    .selectFrom('seats')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('threadId')
    .execute();
}

export function selectSeatsDueMail({
  db,
  companyId,
  now,
}: CompanyScope): Promise<Pick<SeatRow, 'threadId' | 'userId'>[]> {
  return db
    .selectFrom('seats')
    .select(['threadId', 'userId'])
    .where('mailDueAt', '>', sql.lit(0))
    .where('mailDueAt', '<=', now)
    .where(
      eb =>
        eb
          .selectFrom('threads')
          .select('companyId')
          .whereRef('threads.id', '=', 'seats.threadId'),
      '=',
      companyId,
    )
    .execute();
}
