import { messagesRoutes } from '../../../core/contract/messages.contract';
import { SECOND_MS } from '../../../core/rules/durations';
import { isApiError, isRefusal } from '../api/api-error';
import type { DataLayer } from '../data-layer/create-data-layer';
import { createTurns } from '../data-layer/primitives/turns';
import { newsOfReading } from './thread-news';
import type { Threads } from './threads';

// Not outbox items: only the latest matters, and none should show as waiting.
const UNSENT = 'unsent read positions';
const RETRY_MS = 5 * SECOND_MS;

export interface ReadPositions {
  markRead(threadId: string, seq: number): void;
  flush(): Promise<void>;
}

export function createReadPositions(
  { client, drafts, session }: DataLayer,
  threads: Threads,
): ReadPositions {
  const inTurn = createTurns();
  const unsent = (): Record<string, number> => drafts.get(UNSENT) ?? {};

  async function send(id: string, seq: number): Promise<void> {
    try {
      const call = { params: { id }, body: { seq } };
      const { readSeq } = await client.call(messagesRoutes.markRead, call);
      const viewerId = session.getState().me?.id ?? '';
      threads.apply(id, newsOfReading(viewerId, readSeq, viewerId));
      threads.recount();
    } catch (error) {
      if (!isRefusal(error)) {
        // With no network, the next connection sends it.
        if (isApiError(error) && error.status >= 429) {
          setTimeout(flush, RETRY_MS);
        }
        return;
      }
    }
    const { [id]: latest, ...others } = unsent();
    if (latest === seq) {
      drafts.set(UNSENT, others);
    }
  }

  function flush(): Promise<void> {
    return inTurn(async () => {
      for (const [id, seq] of Object.entries(unsent())) {
        await send(id, seq);
      }
    });
  }

  return {
    flush,
    markRead(id, seq) {
      const { me } = session.getState();
      const before = threads.held(id);
      if (!me || seq <= Math.max(before?.readSeq ?? 0, unsent()[id] ?? 0)) {
        return;
      }
      drafts.set(UNSENT, { ...unsent(), [id]: seq });
      const news = newsOfReading(me.id, seq, me.id);
      threads.apply(id, news);
      if (before && !before.muted && news(before)) {
        threads.recount(-before.unreadCount);
      }
      flush();
    },
  };
}
