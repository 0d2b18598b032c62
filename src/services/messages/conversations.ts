import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import { limits } from '../../../core/contract/limits';
import {
  messagesRoutes as routes,
  type Message,
  type MessagePage,
} from '../../../core/contract/messages.contract';
import type { QueryOf } from '../../../core/contract/route';
import type { DataLayer } from '../data-layer/create-data-layer';
import type { LiveCache } from './live-cache';
import {
  endOf,
  firstSeqOf,
  merged,
  withArrival,
  type Transcript,
} from './transcript';

const TAIL = ['threads', 'tail'];
const WINDOW = ['threads', 'window'];
const LARGEST_PAGE = String(limits.largestPage);
const KEPT_WHEN_CLOSED = 200;

/** A thread's newest messages, or with `aroundSeq` a window further back. */
export interface Place {
  threadId: string;
  aroundSeq?: number;
}

export interface Conversations {
  options(place: Place): UseQueryOptions<Transcript>;
  held(place: Place): Transcript | undefined;
  extend(place: Place, direction: 'older' | 'newer'): Promise<void>;
  receive(message: Message): void;
  /** Lets go of the history that scrolling loaded. */
  trim(threadId: string): void;
  forget(threadId: string): void;
}

const keyOf = ({ threadId, aroundSeq }: Place): (string | number)[] =>
  aroundSeq ? [...WINDOW, threadId, aroundSeq] : [...TAIL, threadId];

const newestOf = (transcript: Transcript): Transcript => ({
  ...transcript,
  messages: transcript.messages.slice(-KEPT_WHEN_CLOSED),
});

export function createConversations(
  { client, cache }: DataLayer,
  live: LiveCache,
): Conversations {
  const { queryClient } = cache;
  cache.keepOffline(TAIL, newestOf);

  const held = (place: Place): Transcript | undefined =>
    queryClient.getQueryData(keyOf(place));

  const fetchPage = (
    { threadId: id }: Place,
    query: QueryOf<typeof routes.listMessages>,
  ): Promise<MessagePage> =>
    client.call(routes.listMessages, { params: { id }, query });

  async function fetchAfresh(place: Place): Promise<Transcript> {
    const start = place.aroundSeq && place.aroundSeq - limits.pageSize / 2;
    const query =
      start === undefined ? {} : { after: String(Math.max(0, start)) };
    const { items, rev, lastSeq } = await fetchPage(place, query);
    const arrivedMeanwhile = held(place)?.messages ?? [];
    const from = place.aroundSeq ? Infinity : (items[0]?.seq ?? Infinity);
    return { messages: merged(items, arrivedMeanwhile, from), rev, lastSeq };
  }

  async function catchUp(
    place: Place,
    before: Transcript,
  ): Promise<Transcript> {
    const since = { changedAfter: String(before.rev), limit: LARGEST_PAGE };
    const news = await fetchPage(
      place,
      place.aroundSeq
        ? since
        : { after: String(endOf(before)), limit: LARGEST_PAGE },
    );
    const explained = news.items.filter(
      ({ rev }) => rev > before.rev && rev <= news.rev,
    );
    // Revisions that no new message accounts for were edits or deletions.
    const changes =
      place.aroundSeq || explained.length === news.rev - before.rev
        ? news
        : await fetchPage(place, since);
    if (news.rev < before.rev) {
      // The server was restored from a backup, so nothing held can be trusted.
      const { items, rev, lastSeq } = await fetchPage(place, {});
      return { messages: items, rev, lastSeq };
    }
    if (news.nextCursor || changes.nextCursor) {
      return fetchAfresh(place);
    }
    const now = held(place) ?? before;
    const hasKeptUp = endOf(now) >= now.lastSeq;
    return {
      messages: merged(
        now.messages,
        [...news.items, ...changes.items],
        firstSeqOf(now),
        place.aroundSeq && !hasKeptUp ? endOf(now) : Infinity,
      ),
      rev: news.rev,
      lastSeq: Math.max(news.lastSeq, now.lastSeq),
    };
  }

  return {
    held,
    options: place =>
      queryOptions({
        queryKey: keyOf(place) as readonly unknown[],
        staleTime: 0,
        structuralSharing: false,
        queryFn() {
          const before = held(place);
          return before ? catchUp(place, before) : fetchAfresh(place);
        },
      }),
    async extend(place, direction) {
      const edgeOf = direction === 'older' ? firstSeqOf : endOf;
      const before = held(place);
      if (!before) {
        return;
      }
      const edge = String(edgeOf(before));
      const page = await fetchPage(
        place,
        direction === 'older' ? { before: edge } : { after: edge },
      );
      for (const query of live.find(keyOf(place))) {
        live.amend<Transcript>(query, now => {
          if (page.rev !== now.rev) {
            live.refresh(query);
          }
          return edgeOf(now) === edgeOf(before)
            ? {
                messages: merged(now.messages, page.items),
                rev: Math.min(now.rev, page.rev),
                lastSeq: Math.max(now.lastSeq, page.lastSeq),
              }
            : now;
        });
      }
    },
    receive(message) {
      for (const kind of [TAIL, WINDOW]) {
        for (const query of live.find([...kind, message.threadId])) {
          live.amend<Transcript>(query, now =>
            withArrival(now, message, kind === WINDOW),
          );
          const { data, fetchStatus } = query.state;
          const rev = (data as Transcript | undefined)?.rev ?? 0;
          if (rev < message.rev || fetchStatus === 'fetching') {
            live.refresh(query);
          }
        }
      }
    },
    trim(threadId) {
      for (const query of live.find(keyOf({ threadId }))) {
        live.amend<Transcript>(query, now =>
          now.messages.length > KEPT_WHEN_CLOSED && !query.isActive()
            ? newestOf(now)
            : now,
        );
      }
    },
    forget(threadId) {
      for (const kind of [TAIL, WINDOW]) {
        const queryKey = [...kind, threadId];
        queryClient.removeQueries({ queryKey, type: 'inactive' });
        queryClient.resetQueries({ queryKey });
      }
    },
  };
}
