import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
} from 'kysely';
import { LRUCache } from 'lru-cache';

const BEGIN_WRITING = CompiledQuery.raw('begin immediate');

class WritingDriver extends SqliteDriver {
  // A deferred transaction fails outright if a `jsm` command writes meanwhile.
  override async beginTransaction(
    connection: DatabaseConnection,
  ): Promise<void> {
    await connection.executeQuery(BEGIN_WRITING);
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
    createDriver: () => new WritingDriver(config),
    createAdapter: () => new TransactionalAdapter(),
    createQueryCompiler: () => standard.createQueryCompiler(),
    createIntrospector: db => standard.createIntrospector(db),
  };
}
