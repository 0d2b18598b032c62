import {
  urlOf,
  type CallOf,
  type ReplyOf,
  type Route,
} from '../../../core/contract/route';
import { isApiError, isUnreachable, signedOut, unreachable } from './api-error';
import type { ApiRequest, Credential } from './transport';

/** A call may be left out where the route requires no part of it. */
export type CallArgs<R extends Route> =
  { query: Record<never, never> } extends CallOf<R>
    ? [call?: CallOf<R>]
    : [call: CallOf<R>];

export interface CallParts {
  params?: Record<string, string>;
  query?: Record<string, string | undefined>;
  body?: unknown;
}

export function requestOf(route: Route, call?: unknown): ApiRequest {
  const parts = (call ?? {}) as CallParts;
  return {
    method: route.method,
    url: urlOf(route, parts),
    body: parts.body,
    fileType: route.reply.fileType,
  };
}

interface ClientDependencies {
  exchange(credential: Credential, request: ApiRequest): Promise<unknown>;
  serverUrl(): string | null;
  /** The same object for as long as one sign-in lasts. */
  credential(): Credential | null;
  onReachability(isReachable: boolean): void;
  onTokenRefused(): void;
  onSubscriptionRequired(): void;
}

export interface Client {
  call<R extends Route>(route: R, ...call: CallArgs<R>): Promise<ReplyOf<R>>;
  /** Sends as whoever is signed in. */
  send(request: ApiRequest): Promise<unknown>;
  /** Sends with a credential that is not the session's, and leaves the session alone. */
  sendAs(credential: Credential, request: ApiRequest): Promise<unknown>;
  sendUnsigned(request: ApiRequest): Promise<unknown>;
}

export function createClient(dependencies: ClientDependencies): Client {
  const sendAs: Client['sendAs'] = async (credential, request) => {
    try {
      const reply = await dependencies.exchange(credential, request);
      dependencies.onReachability(true);
      return reply;
    } catch (error) {
      if (isApiError(error)) {
        dependencies.onReachability(!isUnreachable(error));
      }
      throw error;
    }
  };

  const send: Client['send'] = async request => {
    const credential = dependencies.credential();
    if (!credential) {
      throw signedOut();
    }
    try {
      return await sendAs(credential, request).finally(() => {
        if (dependencies.credential() !== credential) {
          throw signedOut();
        }
      });
    } catch (error) {
      if (isApiError(error) && error.status === 401) {
        dependencies.onTokenRefused();
      } else if (isApiError(error) && error.status === 402) {
        dependencies.onSubscriptionRequired();
      }
      throw error;
    }
  };

  const sendUnsigned: Client['sendUnsigned'] = async request => {
    const serverUrl = dependencies.serverUrl();
    if (!serverUrl) {
      throw unreachable();
    }
    return sendAs({ serverUrl }, request);
  };

  return {
    send,
    sendAs,
    sendUnsigned,
    call<R extends Route>(route: R, ...[call]: CallArgs<R>) {
      const sender = route.access === 'public' ? sendUnsigned : send;
      return sender(requestOf(route, call)) as Promise<ReplyOf<R>>;
    },
  };
}
