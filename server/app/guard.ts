import type { FastifyRequest } from 'fastify';
import { Refusal } from '../../core/contract/refusal';
import { mayCall, type Route } from '../../core/contract/route';
import { identify, sessionIdOf } from '../features/auth';
import type { Platform } from '../services/platform';
import { beginWork, type Caller } from '../services/work';
import type { RequestCounter } from './request-limits';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

/** Token, subscription, rate and role, checked before a byte of the body is read. */
export function guardFor(
  platform: Platform,
  countRequest: RequestCounter,
  { access, admits }: Route,
): (request: FastifyRequest) => Promise<void> {
  return async request => {
    if (access !== 'public') {
      const token = /^Bearer +(\S+)$/i.exec(
        request.headers.authorization ?? '',
      )?.[1];
      if (!token) {
        throw new Refusal('signed_out');
      }
      request.caller = await identify(
        beginWork(platform),
        sessionIdOf(token),
        admits,
      );
    }
    await countRequest(request);
    if (request.caller && !mayCall(access, request.caller)) {
      throw new Refusal('forbidden');
    }
  };
}
