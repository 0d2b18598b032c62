import { SECOND_MS } from '../../../core/rules/durations';
import {
  createObservable,
  type Observable,
} from '../data-layer/primitives/observable';
import type { Timer } from '../data-layer/primitives/timing';
import type { FrameOf, Realtime } from '../realtime/frame-hub';
import { isStandIn } from './stand-ins';

const ANNOUNCE_EVERY_MS = 3 * SECOND_MS;
const SHOWN_FOR_MS = 5 * SECOND_MS;

type Typist = FrameOf<'typing'> & { expiry: Timer };

export interface Typing {
  typists: Observable<readonly Typist[]>;
  noteTyping(threadId: string): void;
}

export function createTyping(realtime: Realtime): Typing {
  const typists = createObservable<readonly Typist[]>([]);
  let last = { threadId: '', at: 0 };

  function stop(threadId: string, userId: string): void {
    const typist = typists
      .get()
      .find(one => one.threadId === threadId && one.userId === userId);
    if (typist) {
      clearTimeout(typist.expiry);
      typists.set(typists.get().filter(one => one !== typist));
    }
  }

  realtime.subscribe('typing', frame => {
    const end = (): void => stop(frame.threadId, frame.userId);
    end();
    const expiry = setTimeout(end, SHOWN_FOR_MS);
    typists.set([...typists.get(), { ...frame, expiry }]);
  });
  realtime.subscribe('message.new', ({ message }) => {
    stop(message.threadId, message.senderId);
    // Readers have just dropped its sender, who may be the one typing here.
    if (message.threadId === last.threadId) {
      last.at = 0;
    }
  });

  return {
    typists,
    noteTyping(threadId) {
      const at = Date.now();
      const isRecent = Math.abs(at - last.at) < ANNOUNCE_EVERY_MS;
      const isDue = threadId !== last.threadId || !isRecent;
      if (isDue && !isStandIn({ id: threadId })) {
        last = { threadId, at };
        realtime.send({ type: 'typing', threadId });
      }
    },
  };
}
