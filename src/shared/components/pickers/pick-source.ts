import { searchWords } from '../../../../core/rules/search-text';
import { rowsOf, type ListQuery } from '../list/query-like';

export interface Picked {
  id: string;
  label: string;
  detail?: string;
}

/** Where a picker's options come from: a search on the server, or a list at hand. */
export interface PickSource<Item> {
  /** A hook, which runs only while the picker is open. */
  useItems?: (search: string) => ListQuery<Item>;
  optionOf?: (item: Item) => Picked;
  options?: readonly Picked[];
}

function noQuery(): undefined {
  return undefined;
}

function matching(options: readonly Picked[], search: string): Picked[] {
  const wanted = searchWords(search);
  return options.filter(({ label, detail = '' }) => {
    const words = searchWords(`${label} ${detail}`);
    return wanted.every(start => words.some(word => word.startsWith(start)));
  });
}

export function useOptions<Item>(
  {
    useItems,
    optionOf = item => item as Picked,
    options = [],
  }: PickSource<Item>,
  search: string,
): { query: ListQuery<unknown>; options: Picked[] } {
  const useQuery = useItems ?? noQuery;
  const query = useQuery(search);
  return {
    query: query ?? { data: options },
    options: [
      ...matching(options, search),
      ...rowsOf(query?.data).map(optionOf),
    ],
  };
}
