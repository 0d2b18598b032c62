import type { IssuedToken } from '../../../core/contract/auth.contract';
import { Refusal } from '../../../core/contract/refusal';
import type { Route } from '../../../core/contract/route';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../core/rules/durations';
import { companyFactsOf } from '../../services/company-scope';
import { recheckSockets } from '../../services/events/audience';
import { createLines } from '../../services/line';
import { digestOf, newSecret } from '../../services/secrets';
import type { Caller, Work } from '../../services/work';
import {
  deleteLapsedTokens,
  deleteSession,
  insertSession,
  insertSocketToken,
  markSessionUsed,
  selectIdentities,
  takeSocketToken,
  type Identity,
} from './sessions.queries';

const LAPSES_AFTER_MS = 90 * DAY_MS;
const UPLOADS_AFTER_DEACTIVATION_MS = 30 * DAY_MS;
/** Noting every use would turn each read into a write. */
const NOTE_USE_EVERY_MS = HOUR_MS;
const MOST_LOOKED_UP_TOGETHER = 32;

function admit(
  work: Work,
  identity: Identity | undefined,
  admits: Route['admits'] = [],
): Caller | Refusal {
  if (!identity || work.now - identity.lastUsedAt > LAPSES_AFTER_MS) {
    return new Refusal('signed_out');
  }
  const { deactivatedAt } = identity;
  if (
    deactivatedAt !== null &&
    (!admits.includes('deactivated') ||
      work.now - deactivatedAt > UPLOADS_AFTER_DEACTIVATION_MS)
  ) {
    return new Refusal('signed_out');
  }
  if (
    identity.subscriptionStatus !== 'active' &&
    !admits.includes('lapsedSubscription')
  ) {
    return new Refusal('subscription_required');
  }
  return {
    platform: work.platform,
    db: work.db,
    now: work.now,
    afterCommit: work.afterCommit,
    companyId: identity.companyId,
    company: companyFactsOf(identity),
    userId: identity.userId,
    sessionId: identity.id,
    name: identity.userName,
    role: identity.role,
    isAdmin: identity.isAdmin === 1,
    customerId: identity.customerId,
    language: identity.language,
    deactivatedAt,
  };
}

export function sessionIdOf(bearerToken: string): string {
  return digestOf(bearerToken);
}

const lookUp = createLines<{ work: Work; id: string }, Identity | undefined>({
  fits: (_, batch) => batch.length < MOST_LOOKED_UP_TOGETHER,
  serve: async batch => {
    const ids = batch.map(({ id }) => id);
    const identities = await selectIdentities(batch[0].work, { ids });
    return ids.map(id => identities.find(identity => identity.id === id));
  },
});

/** Who holds this session, read afresh so that any change takes effect at once. */
export async function identify(
  work: Work,
  sessionId: string,
  admits?: Route['admits'],
): Promise<Caller> {
  const identity = await lookUp(work.db, { work, id: sessionId });
  const caller = admit(work, identity, admits);
  if (caller instanceof Refusal) {
    throw caller;
  }
  if (identity && work.now - identity.lastUsedAt > NOTE_USE_EVERY_MS) {
    await markSessionUsed(work, sessionId);
  }
  return caller;
}

/** Looks up many sessions with one query. */
export async function identifyAll(
  work: Work,
  sessionIds: string[],
): Promise<(sessionId: string) => Caller | Refusal> {
  const byId = new Map(
    (await selectIdentities(work, { ids: sessionIds })).map(identity => [
      identity.id,
      identity,
    ]),
  );
  return sessionId => admit(work, byId.get(sessionId));
}

/** Takes a socket token, which it spends, or a bearer token. */
export async function identifySocket(
  work: Work,
  token: string,
): Promise<Caller> {
  const ticket = await takeSocketToken(work, digestOf(token));
  return identify(work, ticket?.sessionId ?? sessionIdOf(token));
}

export async function openSession(
  work: Work,
  userId: string,
): Promise<IssuedToken> {
  const token = newSecret();
  await insertSession(work, {
    id: sessionIdOf(token),
    userId,
    lastUsedAt: work.now,
    deactivatedAt: null,
  });
  return { token };
}

export async function createSocketToken(caller: Caller): Promise<IssuedToken> {
  const token = newSecret();
  await insertSocketToken(caller, {
    id: digestOf(token),
    sessionId: caller.sessionId,
    expiresAt: caller.now + MINUTE_MS,
  });
  return { token };
}

export async function signOut(caller: Caller): Promise<void> {
  await deleteSession(caller, caller.sessionId);
  recheckSockets(caller, { userIds: [caller.userId] });
}

export async function revokeToken(
  work: Work,
  hexDigest: string,
): Promise<void> {
  const id = Buffer.from(hexDigest, 'hex').toString('base64url');
  const [identity] = await selectIdentities(work, { ids: [id] });
  if (identity) {
    await deleteSession(work, id);
    recheckSockets(
      {
        ...work,
        companyId: identity.companyId,
        company: companyFactsOf(identity),
      },
      { userIds: [identity.userId] },
    );
  }
}

export function forgetLapsedTokens(work: Work): Promise<void> {
  return deleteLapsedTokens(work, work.now - LAPSES_AFTER_MS);
}
