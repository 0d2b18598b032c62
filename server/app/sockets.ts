import type { WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { MINUTE_MS, SECOND_MS } from '../../core/rules/durations';
import { identifySocket } from '../features/auth';
import { startBackgroundTask } from '../services/background-task';
import { channelsOf } from '../services/events/audience';
import type { Platform } from '../services/platform';
import { sendText, SocketHub } from '../services/sockets/socket-hub';
import { beginWork, found } from '../services/work';
import type { RequestCounter } from './request-limits';
import { answerFrame } from './socket-frames';
import { closeLapsedSockets } from './socket-watch';

/** Catches what no event announces, such as a `jsm subscription set`. */
const RECHECK_EVERY_MS = 3 * SECOND_MS;
const MOST_FRAMES_WAITING = 16;

/** One at a time, in order. A sender who runs ahead is not read until we catch up. */
function readFramesInOrder(
  socket: WebSocket,
  answer: (text: string) => Promise<object | void>,
): void {
  let last = Promise.resolve();
  let waiting = 0;
  socket.on('message', data => {
    if (++waiting > MOST_FRAMES_WAITING) {
      socket.pause();
    }
    last = last.then(async () => {
      const reply = await answer(String(data));
      if (reply) {
        sendText(socket, JSON.stringify(reply));
      }
      if (--waiting === 0 && socket.isPaused) {
        socket.resume();
      }
    });
  });
}

export function registerSockets(
  app: FastifyInstance,
  platform: Platform,
  countRequest: RequestCounter,
): void {
  const hub = new SocketHub();

  app.get<{ Querystring: { token?: unknown } }>(
    '/ws',
    {
      websocket: true,
      onRequest: async request => {
        request.caller = await identifySocket(
          beginWork(platform),
          String(request.query.token),
        );
        await countRequest(request);
      },
    },
    (socket, request) => {
      const caller = found(request.caller);
      const connection = {
        socket,
        sessionId: caller.sessionId,
        channels: channelsOf(caller),
      };
      hub.add(connection);
      socket.on('close', () => hub.remove(connection));
      // The operating system finds a phone that vanished, at no cost to us.
      request.socket.setKeepAlive(true, MINUTE_MS);
      readFramesInOrder(socket, text =>
        answerFrame(platform, caller.sessionId, text, () =>
          countRequest(request),
        ),
      );
    },
  );

  platform.events.subscribe(event => {
    if (event.kind === 'frame') {
      hub.send(hub.listeningOn(event.channels), event.frame);
    } else if (event.kind === 'gap') {
      hub.send(hub.connections, { type: 'resync' });
    } else {
      closeLapsedSockets(platform, [...hub.listeningOn(event.channels)]).catch(
        (error: unknown) =>
          platform.log.error({ err: error }, 'sockets not rechecked'),
      );
    }
  });

  const watch = startBackgroundTask(platform.log, RECHECK_EVERY_MS, () =>
    closeLapsedSockets(platform, [...hub.connections]),
  );
  app.addHook('onClose', () => watch.stop());
}
