import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
  type SqliteDialectConfig,
} from 'kysely';
import { LRUCache } from 'lru-cache';

const BEGIN_WRITING = CompiledQuery.raw('begin immediate');

class WritingDriver extends SqliteDriver {
  constructor(
    config: SqliteDialectConfig,
    private readonly isInTransaction: () => boolean,
  ) {
    super(config);
  }

  // A deferred transaction fails outright if a `jsm` command writes meanwhile.
  override async beginTransaction(
    connection: DatabaseConnection,
  ): Promise<void> {
    await connection.executeQuery(BEGIN_WRITING);
  }

  // On a full disk SQLite has already rolled back, and a second try would hide the cause.
  override async rollbackTransaction(
    connection: DatabaseConnection,
  ): Promise<void> {
    if (this.isInTransaction()) {
      await super.rollbackTransaction(connection);
    }
  }
}

class TransactionalAdapter extends SqliteAdapter {
  // So that a migration that fails leaves nothing behind.
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function withStatementCache(connection: Sqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: sql => connection.prepare(sql),
  });
  return {
    prepare: sql => statements.memo(sql),
    close: () => connection.close(),
  };
}

export function sqliteDialect(file: string): Dialect {
  const connection = new Sqlite(file, { timeout: 10_000 });
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  const config = { database: withStatementCache(connection) };
  const standard = new SqliteDialect(config);
  return {
    createDriver: () =>
      new WritingDriver(config, () => connection.inTransaction),
    createAdapter: () => new TransactionalAdapter(),
    createQueryCompiler: () => standard.createQueryCompiler(),
    createIntrospector: db => standard.createIntrospector(db),
  };
}
