import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Route } from '../../core/contract/route';
import type { Download, Outcome } from '../services/endpoint';
import type { Platform } from '../services/platform';
import { beginWork } from '../services/work';
import { guardFor } from './guard';
import { readInput } from './read-input';
import type { RequestCounter } from './request-limits';

function sendOutcome(
  reply: FastifyReply,
  route: Route,
  { value, existed }: Outcome,
): FastifyReply {
  reply
    .code(existed ? 200 : (route.status ?? 200))
    .header('cache-control', 'no-store');
  if (!route.reply.fileType) {
    return reply.send(value);
  }
  const { content, fileName } = value as Download;
  if (fileName) {
    const plain = fileName
      .normalize('NFKD')
      .replace(/\p{M}/gu, '')
      .replace(/[^\w.-]+/g, '-');
    reply.header('content-disposition', `attachment; filename="${plain}"`);
  }
  return reply.type(route.reply.fileType).send(content);
}

/** Every route of every feature, each behind the same guard. */
export function registerApi(
  app: FastifyInstance,
  platform: Platform,
  countRequest: RequestCounter,
): void {
  for (const endpoint of platform.features.flatMap(
    ({ endpoints }) => endpoints,
  )) {
    const { route } = endpoint;
    app.route({
      method: route.method,
      url: route.path,
      exposeHeadRoute: false,
      onRequest: guardFor(platform, countRequest, route),
      handler: async (request, reply) => {
        const input = await readInput(route, request);
        const scope = request.caller ?? beginWork(platform);
        return sendOutcome(
          reply,
          route,
          await endpoint.run(scope as never, input as never),
        );
      },
    });
  }
}
