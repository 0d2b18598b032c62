import type { ServerFrame } from '../../../core/contract/socket';
import { unreachable } from '../api/api-error';
import {
  createEmitter,
  type Unsubscribe,
} from '../data-layer/primitives/emitter';

export type FrameType = ServerFrame['type'];
export type FrameOf<Type extends FrameType> = Extract<
  ServerFrame,
  { type: Type }
>;

export interface Realtime {
  isOpen(): boolean;
  subscribe<Type extends FrameType>(
    type: Type,
    listener: (frame: FrameOf<Type>) => void,
  ): Unsubscribe;
  /** Frames may have been missed: called on each connection, and on `resync`. */
  onCatchUp(listener: () => void): Unsubscribe;
  /** False when the socket is not open. Nothing is kept for later. */
  send<Frame extends { type: string }>(frame: Frame): boolean;
  /** Sends a frame and waits for its answer. Throws `unreachable` if none comes. */
  request<Frame extends { type: string }>(
    frame: Frame,
    isAnswer: (answer: ServerFrame) => boolean,
  ): Promise<ServerFrame>;
}

export interface FrameHub {
  realtime: Realtime;
  /** The connection is open, and `transmit` writes to it. */
  attach(transmit: (frame: { type: string }) => void): void;
  receive(frame: ServerFrame): void;
  detach(): void;
}

/** Hands frames to their listeners, whatever carries them. */
export function createFrameHub(timeoutMs: number): FrameHub {
  const frames = createEmitter<ServerFrame>();
  const catchUps = createEmitter();
  const drops = createEmitter();
  let transmit: ((frame: { type: string }) => void) | null = null;

  const send: Realtime['send'] = frame => {
    transmit?.(frame);
    return transmit !== null;
  };

  const request: Realtime['request'] = (frame, isAnswer) =>
    new Promise((resolve, reject) => {
      const finish = (answer?: ServerFrame): void => {
        clearTimeout(deadline);
        subscriptions.forEach(unsubscribe => unsubscribe());
        return answer ? resolve(answer) : reject(unreachable());
      };
      const deadline = setTimeout(() => finish(), timeoutMs);
      const subscriptions = [
        frames.subscribe(answer => isAnswer(answer) && finish(answer)),
        drops.subscribe(() => finish()),
      ];
      if (!send(frame)) {
        finish();
      }
    });

  return {
    realtime: {
      isOpen: () => transmit !== null,
      subscribe: (type, listener) =>
        frames.subscribe(
          frame =>
            frame.type === type && listener(frame as FrameOf<typeof type>),
        ),
      onCatchUp: catchUps.subscribe,
      send,
      request,
    },
    attach(writer) {
      transmit = writer;
      catchUps.emit();
    },
    receive: frame =>
      frame.type === 'resync' ? catchUps.emit() : frames.emit(frame),
    detach() {
      transmit = null;
      drops.emit();
    },
  };
}
