import type { FastifyInstance, FastifyRequest } from 'fastify';
import { limits } from '../../core/contract/limits';
import { Refusal } from '../../core/contract/refusal';
import { MINUTE_MS } from '../../core/rules/durations';

/** Room for a whole crew signing in on one Wi-Fi, with retries. */
const SIGN_IN_REQUESTS_PER_MINUTE = 600;

/** Counts one request against its account, or its address when it has no caller. */
export type RequestCounter = (request: FastifyRequest) => Promise<void>;

export function createRequestCounter(app: FastifyInstance): RequestCounter {
  const count = app.createRateLimit({
    timeWindow: MINUTE_MS,
    max: ({ caller }) =>
      caller ? limits.requestsPerMinute : SIGN_IN_REQUESTS_PER_MINUTE,
    keyGenerator: request => request.caller?.userId ?? request.ip,
  });
  return async request => {
    const usage = await count(request);
    if (!usage.isAllowed && usage.isExceeded) {
      throw new Refusal('too_many_requests', {
        retryAfterSeconds: usage.ttlInSeconds,
      });
    }
  };
}
