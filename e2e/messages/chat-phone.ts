import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import type { Message } from '../../core/contract/messages.contract';
import type {
  Thread,
  ThreadCounts,
} from '../../core/contract/threads.contract';
import {
  createMessaging,
  type Messaging,
} from '../../src/services/messages/create-messaging';
import type { SimulatedPhone } from '../support/simulated-phone';

export interface Screens {
  threads?: Thread[];
  counts?: ThreadCounts;
  messages?: readonly Message[];
}

export interface ChatPhone extends Messaging {
  phone: SimulatedPhone;
  screens(): Screens;
}

/** A phone with its thread list, its badge and one thread on screen. */
export function openChat(phone: SimulatedPhone, threadId: string): ChatPhone {
  const messaging = createMessaging(phone);
  const { queryClient } = phone.cache;
  const list = new InfiniteQueryObserver(queryClient, messaging.threads.list());
  const counts = new QueryObserver(queryClient, messaging.threads.counts);
  const conversation = new QueryObserver(
    queryClient,
    messaging.conversations.options({ threadId }),
  );
  [list, counts, conversation].forEach(observer =>
    observer.subscribe(() => {}),
  );
  return {
    ...messaging,
    phone,
    screens: () => ({
      threads: list.getCurrentResult().data?.pages.flatMap(page => page.items),
      counts: counts.getCurrentResult().data,
      messages: conversation.getCurrentResult().data?.messages,
    }),
  };
}
