import type { Paging } from '../../../core/contract/fields';
import { limits } from '../../../core/contract/limits';
import type { Page } from '../../../core/contract/route';

/** Every item of a list that is needed whole, such as for use with no network. */
export async function readEveryPage<Item>(
  readPage: (paging: Paging) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await readPage({ limit: String(limits.largestPage), cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
