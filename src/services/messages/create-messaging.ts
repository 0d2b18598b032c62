import {
  messagesRoutes as routes,
  type Message,
  type PendingNotice,
} from '../../../core/contract/messages.contract';
import { limits } from '../../../core/contract/limits';
import type { BodyOf, Page } from '../../../core/contract/route';
import type { DataLayer } from '../data-layer/create-data-layer';
import { createAddressBook, type AddressBook } from './address-book';
import { createConversations, type Conversations } from './conversations';
import { createLiveCache } from './live-cache';
import { createReadPositions, type ReadPositions } from './read-positions';
import { createSending, type Sending } from './sending';
import { newsOfMessage, newsOfReading } from './thread-news';
import { createThreads, type Fetched, type Threads } from './threads';
import { createTyping, type Typing } from './typing';

const THREADS_STOCKED = 10;
const NOTICES = ['notices', 'pending'];

type Edit = BodyOf<typeof routes.editMessage>;

export interface Messaging extends Sending, Typing {
  threads: Threads;
  addressBook: AddressBook;
  conversations: Conversations;
  pendingNotices: Fetched<Page<PendingNotice>>;
  markRead: ReadPositions['markRead'];
  editMessage(id: string, edit: Edit): Promise<void>;
  deleteMessage(id: string): Promise<void>;
  /** Sends what was read offline, and stocks the latest threads and the address book for a cold start. */
  catchUp(): Promise<void>;
}

/** Keeps the query cache's threads and messages in step with the server. */
export function createMessaging(layer: DataLayer): Messaging {
  const { client, cache, realtime, session } = layer;
  const { queryClient } = cache;
  const live = createLiveCache(queryClient);
  const threads = createThreads(layer, live);
  const conversations = createConversations(layer, live);
  const addressBook = createAddressBook(layer);
  const positions = createReadPositions(layer, threads);
  const viewerId = (): string => session.getState().me?.id ?? '';
  cache.keepOffline(NOTICES);

  function receive(message: Message): void {
    conversations.receive(message);
    threads.apply(message.threadId, newsOfMessage(message, viewerId()));
    threads.recount();
  }

  /** So that a notice does not come back between its acknowledgement and the next fetch. */
  function settleNotice(notice: Message): void {
    receive(notice);
    for (const query of live.find(NOTICES)) {
      live.amend<Page<PendingNotice>>(query, page => ({
        ...page,
        items: page.items.filter(({ message }) => message.id !== notice.id),
      }));
    }
  }

  async function catchUp(): Promise<void> {
    await positions.flush();
    const { pages } = await queryClient
      .fetchInfiniteQuery(threads.list())
      .catch(() => ({ pages: [] }));
    const recent = pages[0]?.items.slice(0, THREADS_STOCKED) ?? [];
    for (const { id: threadId, lastMessage } of recent) {
      const rev = conversations.held({ threadId })?.rev ?? -1;
      if (rev < (lastMessage?.rev ?? 0)) {
        await queryClient.prefetchQuery(conversations.options({ threadId }));
      }
    }
    await addressBook.stockPeople();
  }

  realtime.subscribe('message.new', ({ message }) => receive(message));
  realtime.subscribe('message.changed', ({ message }) => receive(message));
  realtime.subscribe('thread.updated', ({ thread }) => {
    threads.apply(thread.id, () => thread, false);
    threads.recount();
  });
  realtime.subscribe('thread.removed', ({ threadId }) => {
    threads.forget(threadId);
    conversations.forget(threadId);
    // Search results may be showing its messages.
    layer.invalidateTopics(['threads']);
  });
  realtime.subscribe('read', ({ threadId, userId, seq }) => {
    threads.apply(threadId, newsOfReading(userId, seq, viewerId()));
    if (userId === viewerId()) {
      threads.recount();
    }
  });
  realtime.onCatchUp(catchUp);

  return {
    ...createSending(layer, threads, receive, settleNotice),
    ...createTyping(realtime),
    threads,
    addressBook,
    conversations,
    catchUp,
    markRead: positions.markRead,
    pendingNotices: {
      queryKey: NOTICES,
      queryFn: () =>
        client.call(routes.listPendingNotices, {
          query: { limit: String(limits.largestPage) },
        }),
    },
    editMessage: async (id, body) =>
      receive(await client.call(routes.editMessage, { params: { id }, body })),
    deleteMessage: async id =>
      receive(await client.call(routes.deleteMessage, { params: { id } })),
  };
}
