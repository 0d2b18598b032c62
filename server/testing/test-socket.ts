import { EventEmitter, once } from 'node:events';
import WebSocket from 'ws';
import type { ServerFrame } from '../../core/contract/socket';
import type { ApiUser } from '../client/api-user';

type FrameOf<Type> = Extract<ServerFrame, { type: Type }>;

export interface TestSocket {
  raw: WebSocket;
  /** Received and not yet taken by `next`. */
  frames: ServerFrame[];
  send(frame: object): void;
  next<Type extends ServerFrame['type']>(type: Type): Promise<FrameOf<Type>>;
  /** Waits until all that the server has sent so far is in `frames`. */
  settle(): Promise<void>;
  /** The close code. */
  closed: Promise<number>;
}

export async function openSocket({
  serverUrl,
  token,
}: Pick<ApiUser, 'serverUrl' | 'token'>): Promise<TestSocket> {
  const raw = new WebSocket(
    `${serverUrl.replace('http', 'ws')}/ws?token=${token}`,
  );
  const frames: ServerFrame[] = [];
  const arrivals = new EventEmitter();
  raw.on('message', data =>
    arrivals.emit('frame', frames.push(JSON.parse(String(data)))),
  );
  const closed = new Promise<number>(resolve => raw.on('close', resolve));
  await once(raw, 'open');

  const send = (frame: object): void => raw.send(JSON.stringify(frame));
  const next = async <Type>(type: Type): Promise<FrameOf<Type>> => {
    for (;;) {
      const at = frames.findIndex(frame => frame.type === type);
      if (at >= 0) {
        return frames.splice(at, 1)[0] as FrameOf<Type>;
      }
      await once(arrivals, 'frame');
    }
  };
  const settle = async (): Promise<void> => {
    send({ type: 'ping' });
    await next('pong');
  };
  return { raw, frames, send, next, settle, closed };
}
