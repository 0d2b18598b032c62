import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import fastify, {
  type FastifyInstance,
  type FastifyReply,
  type FastifyServerOptions,
} from 'fastify';
import { sql } from 'kysely';
import { limits } from '../../core/contract/limits';
import { Refusal } from '../../core/contract/refusal';
import type { Platform } from '../services/platform';
import { isLoopback } from '../services/settings';
import { registerApi } from './api';
import { createRequestCounter } from './request-limits';
import { registerSockets } from './sockets';
import { toRefusal } from './to-refusal';
import { registerWebApp } from './web-app';

const ACCOUNTS_COUNTED_AT_ONCE = 50_000;
/** Lets a 15 MB photo arrive over a poor connection. */
const REQUEST_TIMEOUT_MS = 10 * 60_000;

function refuse({ log }: Platform, reply: FastifyReply, error: unknown): void {
  const refusal = toRefusal(error, log);
  if (refusal.status === 429) {
    reply.header('retry-after', refusal.details?.retryAfterSeconds ?? 1);
  }
  reply.removeHeader('content-disposition');
  reply.code(refusal.status).type('application/json').send(refusal.toReply());
}

/** Behind a proxy, turns away whatever reached us, or the proxy, unencrypted. */
function refusePlainHttp(app: FastifyInstance): void {
  app.addHook('onRequest', async ({ protocol, headers, socket, url }) => {
    const isLocal =
      !headers['x-forwarded-proto'] && isLoopback(socket.remoteAddress ?? '');
    if (!['https', 'wss'].includes(protocol) && !isLocal && url !== '/health') {
      throw new Refusal('https_required');
    }
  });
}

/** By the route's pattern: a URL can hold a socket's token or what someone searched for. */
function logRequests(app: FastifyInstance, { log }: Platform): void {
  app.addHook(
    'onResponse',
    async ({ method, routeOptions, caller }, { statusCode, elapsedTime }) =>
      log.debug(
        {
          method,
          route: routeOptions.url,
          status: statusCode,
          ms: Math.round(elapsedTime),
          userId: caller?.userId,
        },
        'request',
      ),
  );
}

/** An action with nothing to say may still be sent as JSON. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'ignore');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

export async function buildApp(
  platform: Platform,
  isDemo: boolean,
): Promise<FastifyInstance> {
  const { settings } = platform;
  const app = fastify({
    https: settings.tls,
    trustProxy: settings.trustProxy,
    bodyLimit: limits.jsonBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: (error, _request, reply) => refuse(platform, reply, error),
  } as FastifyServerOptions);

  app.decorateRequest('caller', null);
  app.setErrorHandler((error, _request, reply) =>
    refuse(platform, reply, error),
  );
  app.setNotFoundHandler((_request, reply) =>
    refuse(platform, reply, new Refusal('not_found')),
  );
  acceptEmptyJson(app);
  if (settings.trustProxy) {
    refusePlainHttp(app);
  }
  if (platform.log.isLevelEnabled('debug')) {
    logRequests(app, platform);
  }

  await app.register(helmet, { contentSecurityPolicy: false });
  await app.register(rateLimit, {
    global: false,
    cache: ACCOUNTS_COUNTED_AT_ONCE,
  });
  await app.register(multipart, {
    limits: {
      fileSize: limits.photoBytes,
      files: 1,
      fields: 4,
      fieldSize: 1_000,
    },
  });
  await app.register(websocket, { options: { maxPayload: limits.jsonBytes } });

  app.get('/health', async (_request, reply) => {
    await sql`select 1`.execute(platform.db);
    return reply.header('cache-control', 'no-store').send({ status: 'ok' });
  });
  app.get('/openapi.json', async () =>
    (await import('./openapi')).openApiDocument(platform.publicUrl),
  );

  const countRequest = createRequestCounter(app);
  registerApi(app, platform, countRequest);
  registerSockets(app, platform, countRequest);
  await registerWebApp(app, { settings, isDemo });
  return app;
}
