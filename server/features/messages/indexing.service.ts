import { createPacer } from '../../services/pacing';
import { inTransaction, type Work } from '../../services/work';
import { stemRowsOf } from './stems';
import { insertStems, markIndexed, selectUnindexed } from './stems.queries';

const MESSAGES_PER_COMMIT = 32;
const STEMS_PER_STATEMENT = 32;

async function indexMessages(work: Work, ids: string[]): Promise<void> {
  const stems = (await markIndexed(work, ids)).flatMap(message =>
    stemRowsOf(message, message),
  );
  while (stems.length > 0) {
    await insertStems(work, { rows: stems.splice(0, STEMS_PER_STATEMENT) });
  }
}

/**
 * Adds new and reworded messages to the search index, which costs more than storing them
 * and so is kept out of sending. Every search calls it first, so none waits for due work.
 */
export async function catchUpSearchIndex(work: Work): Promise<void> {
  const rest = createPacer();
  for (let isBehind = true; isBehind; await rest()) {
    const rows = await selectUnindexed(work, { most: MESSAGES_PER_COMMIT });
    const ids = rows.map(({ id }) => id);
    if (ids.length > 0) {
      await inTransaction(work, writing => indexMessages(writing, ids));
    }
    isBehind = ids.length === MESSAGES_PER_COMMIT;
  }
}
