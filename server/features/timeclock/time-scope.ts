import { sql, type Expression, type SqlBool } from 'kysely';

export interface TimeScope {
  userId?: string;
  siteId?: string;
}

/**
 * Limits a table to one company, and to one of its people or sites if they are given.
 * The company is then checked on that person or site. Checked on each row, it would
 * lead SQLite, which has no statistics, to walk the whole company's index.
 */
export function timeWithin(
  table: 'punches' | 'timeEntries',
  companyId: string,
  { userId, siteId }: TimeScope,
): Expression<SqlBool> {
  const column = (name: string): Expression<string> =>
    sql.ref(`${table}.${name}`);
  const ours = (owners: string, id: string): Expression<string> =>
    sql`(select id from ${sql.table(owners)} where id = ${id} and "companyId" = ${companyId})`;
  const conditions = [
    ...(userId ? [sql`${column('userId')} = ${ours('users', userId)}`] : []),
    ...(siteId ? [sql`${column('siteId')} = ${ours('sites', siteId)}`] : []),
  ];
  return conditions.length
    ? sql`${sql.join(conditions, sql` and `)}`
    : sql`${column('companyId')} = ${companyId}`;
}
