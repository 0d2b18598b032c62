import type {
  messagesRoutes,
  SearchHit,
} from '../../../core/contract/messages.contract';
import { Refusal } from '../../../core/contract/refusal';
import type { Page, QueryOf } from '../../../core/contract/route';
import { searchWords } from '../../../core/rules/search-text';
import { pageSizeOf } from '../../services/database/paging';
import type { Caller } from '../../services/work';
import { catchUpSearchIndex } from './indexing.service';
import { toMessage } from './message-row';
import { selectMessage } from './messages.queries';
import { selectHits, type HitPosition } from './search.queries';
import { describeThreads } from './thread-view.service';
import { selectSeatedThread, selectSeatedThreads } from './threads.queries';

const MOST_WORDS = 8;

/** A cursor is the id of the last hit shown. */
async function positionOf(
  caller: Caller,
  cursor: string,
): Promise<HitPosition> {
  const last = await selectMessage(caller, cursor);
  const thread = last && (await selectSeatedThread(caller, last.threadId));
  if (!thread) {
    throw new Refusal('bad_cursor', { field: 'cursor' });
  }
  return { sentAt: last.sentAt, searchKey: thread.searchKey, seq: last.seq };
}

export async function searchMessages(
  caller: Caller,
  query: QueryOf<typeof messagesRoutes.searchMessages>,
): Promise<Page<SearchHit>> {
  const words = searchWords(query.search).slice(0, MOST_WORDS);
  const size = pageSizeOf(query);
  await catchUpSearchIndex(caller);
  const rows = words.length
    ? await selectHits(caller, {
        words,
        threadId: query.threadId,
        before: query.cursor
          ? await positionOf(caller, query.cursor)
          : undefined,
        size: size + 1,
      })
    : [];
  const hits = rows.slice(0, size);
  const threadIds = [...new Set(hits.map(({ threadId }) => threadId))];
  const threads = await describeThreads(
    caller,
    hits.length ? await selectSeatedThreads(caller, threadIds) : [],
  );
  return {
    items: hits.flatMap(row =>
      threads
        .filter(({ id }) => id === row.threadId)
        .map(thread => ({ message: toMessage(row), thread })),
    ),
    nextCursor: rows.length > size ? (hits.at(-1)?.id ?? null) : null,
  };
}
