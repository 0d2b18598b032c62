import { randomInt } from 'node:crypto';
import type {
  authRoutes,
  IssuedToken,
  SignInCode,
} from '../../../core/contract/auth.contract';
import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf } from '../../../core/contract/route';
import { MINUTE_MS } from '../../../core/rules/durations';
import { audit } from '../../services/audit';
import { queueMail } from '../../services/mail/mail-queue';
import { linkTo } from '../../services/platform';
import { digestOf, newSecret } from '../../services/secrets';
import {
  found,
  inTransaction,
  type Caller,
  type Work,
} from '../../services/work';
import { lockUser, selectUserByEmail, type UserRow } from '../people';
import { openSession } from './sessions.service';
import { signInMail } from './sign-in.mail';
import {
  countWrongTriesToday,
  deleteCodes,
  deleteWrongTries,
  insertCode,
  recordWrongTry,
  selectLiveCodes,
  takeLink,
} from './sign-in.queries';

const GOOD_FOR_MS = 10 * MINUTE_MS;
const WRONG_TRIES_PER_CODE = 5;
const WRONG_TRIES_PER_DAY = 20;
/** So that nobody can flood an inbox through us. */
const MOST_UNUSED_MAILS = 10;

/** Locked, so that guesses sent at once, to any server, are all counted. */
export async function lockAccount(
  work: Work,
  email: string,
): Promise<UserRow | undefined> {
  const user = await selectUserByEmail(work, email);
  return user?.active
    ? lockUser({ ...work, companyId: user.companyId }, user.id)
    : undefined;
}

async function issueCode(work: Work, userId: string): Promise<SignInCode> {
  const secret = newSecret();
  const id = digestOf(secret);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await insertCode(work, {
    id,
    userId,
    codeDigest: digestOf(id + code),
    wrongTries: 0,
    expiresAt: work.now + GOOD_FOR_MS,
  });
  return { code, link: linkTo(work.platform, `sign-in#token=${secret}`) };
}

/** A code handed over by an admin or the operator, which works even after a day of wrong tries. */
export async function issueCodeInPerson(
  work: Work,
  userId: string,
): Promise<SignInCode> {
  await deleteWrongTries(work, userId);
  return issueCode(work, userId);
}

export async function requestCode(work: Work, email: string): Promise<void> {
  const user = await lockAccount(work, email);
  if (
    user &&
    (await selectLiveCodes(work, user.id)).length < MOST_UNUSED_MAILS
  ) {
    await queueMail(
      work,
      signInMail(user, await issueCode(work, user.id)),
      GOOD_FOR_MS,
    );
  }
}

export async function showSignInCode(
  caller: Caller,
  userId: string,
): Promise<SignInCode> {
  const user = found(await lockUser(caller, userId));
  if (user.role !== 'staff' || !user.active) {
    throw new Refusal('code_only_for_staff');
  }
  await audit(caller, 'sign-in code shown', userId);
  return issueCodeInPerson(caller, userId);
}

async function userIdForCode(
  work: Work,
  email: string,
  typed: string,
): Promise<string | undefined> {
  const user = await lockAccount(work, email);
  const live =
    user &&
    (await selectLiveCodes(work, user.id)).find(({ codeDigest }) => codeDigest);
  if (
    !live ||
    live.wrongTries >= WRONG_TRIES_PER_CODE ||
    (await countWrongTriesToday(work, live.userId)) >= WRONG_TRIES_PER_DAY
  ) {
    return undefined;
  }
  if (live.codeDigest !== digestOf(live.id + typed.replace(/[\s-]/g, ''))) {
    await recordWrongTry(work, live);
    return undefined;
  }
  return live.userId;
}

export async function verifySignIn(
  work: Work,
  { email = '', code = '', linkToken }: BodyOf<typeof authRoutes.verifySignIn>,
): Promise<IssuedToken> {
  // A wrong try must be committed, so the refusal comes after the transaction.
  const session = await inTransaction(work, async writing => {
    const userId = linkToken
      ? (await takeLink(writing, digestOf(linkToken)))?.userId
      : await userIdForCode(writing, email, code);
    if (!userId) {
      return undefined;
    }
    await deleteCodes(writing, userId);
    return openSession(writing, userId);
  });
  if (!session) {
    throw new Refusal(linkToken ? 'link_spent' : 'wrong_code');
  }
  return session;
}
