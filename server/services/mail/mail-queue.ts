import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../../core/rules/durations';
import type { Platform } from '../platform';
import type { Work } from '../work';
import type { Mail, MailTransport } from './mail-transport';

const KEPT_FOR_MS = 7 * DAY_MS;
const FIRST_RETRY_MS = 15 * SECOND_MS;
/** Longer than any one attempt, so that no other server takes a mail in flight. */
const LEASE_MS = 2 * MINUTE_MS;
const BATCH = 20;

/** Stores a mail with the change that caused it. It is dropped if unsent after `usefulForMs`. */
export async function queueMail(
  work: Work,
  { to, subject, body }: Mail,
  usefulForMs: number = KEPT_FOR_MS,
): Promise<void> {
  await work.db
    .insertInto('mails')
    .values({
      id: randomUUID(),
      toAddress: to,
      subject,
      body,
      attempts: 0,
      nextAttemptAt: work.now,
      expiresAt: work.now + usefulForMs,
    })
    .execute();
  work.afterCommit(() => work.platform.nudgeMail());
}

async function sendOne(
  { db, clock, log }: Platform,
  transport: MailTransport,
  id: string,
): Promise<void> {
  const mail = await db
    .updateTable('mails')
    .set({ nextAttemptAt: clock.now() + LEASE_MS })
    .where('id', '=', id)
    .where('nextAttemptAt', '<=', clock.now())
    .returningAll()
    .executeTakeFirst();
  if (!mail) {
    return;
  }
  try {
    if (mail.expiresAt > clock.now()) {
      await transport.send({
        to: mail.toAddress,
        subject: mail.subject,
        body: mail.body,
      });
    }
    await db.deleteFrom('mails').where('id', '=', id).execute();
  } catch (error) {
    const attempts = mail.attempts + 1;
    const waitMs = Math.min(FIRST_RETRY_MS * 2 ** mail.attempts, HOUR_MS);
    log.warn(
      { mailId: id, attempts, cause: (error as Error).message },
      'mail not sent',
    );
    await db
      .updateTable('mails')
      .set({ attempts, nextAttemptAt: clock.now() + waitMs })
      .where('id', '=', id)
      .execute();
  }
}

export async function sendDueMail(
  platform: Platform,
  transport: MailTransport,
): Promise<void> {
  const due = await platform.db
    .selectFrom('mails')
    .select('id')
    .where('nextAttemptAt', '<=', platform.clock.now())
    // Sign-in codes expire first, so they never wait behind a burst of alerts.
    .orderBy('expiresAt')
    .limit(BATCH)
    .execute();
  await Promise.all(due.map(({ id }) => sendOne(platform, transport, id)));
  if (due.length === BATCH) {
    platform.nudgeMail();
  }
}
