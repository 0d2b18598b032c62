import type {
  ColumnDefinitionBuilder,
  CreateTableBuilder,
  Kysely,
} from 'kysely';

// Migrations call these, so what they produce must never change.

type Definition = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export type Schema = Kysely<unknown>;

export const required: Definition = column => column.notNull();
export const primary: Definition = column => column.notNull().primaryKey();

export function optionalReference(table: string): Definition {
  return column => column.references(`${table}.id`);
}

export function reference(table: string): Definition {
  return column => optionalReference(table)(column).notNull();
}

/** A table of records that have an id and belong to a company. */
export function companyTable(
  db: Schema,
  name: string,
): CreateTableBuilder<string, string> {
  return db.schema
    .createTable(name)
    .addColumn('id', 'text', primary)
    .addColumn('companyId', 'text', required);
}

export async function index(
  db: Schema,
  table: string,
  columns: string[],
  kind?: 'unique',
): Promise<void> {
  const builder = db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns);
  await (kind === 'unique' ? builder.unique() : builder).execute();
}
