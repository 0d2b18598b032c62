import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { foldText, searchWords } from '../../../core/rules/search-text';

const MOST_SEARCH_WORDS = 8;
const SORT_NAME_LENGTH = 100;

export interface Searchable {
  sortName: string;
  searchText: string;
}

/** The columns by which a named record is listed and found. */
export function searchable(
  name: string,
  ...more: (string | null)[]
): Searchable {
  return {
    sortName: [...foldText(name)].slice(0, SORT_NAME_LENGTH).join(''),
    searchText: searchWords([name, ...more].join(' ')).join(' '),
  };
}

/** Every word typed occurs in the column. Words hold only letters and digits, so never a wildcard. */
export function matchesSearch(
  column: string,
  search = '',
): RawBuilder<SqlBool> {
  const conditions = searchWords(search)
    .slice(0, MOST_SEARCH_WORDS)
    .map(word => sql`${sql.ref(column)} like ${`%${word}%`}`);
  return conditions.length
    ? sql<SqlBool>`(${sql.join(conditions, sql` and `)})`
    : sql<SqlBool>`1 = 1`;
}
