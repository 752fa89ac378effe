import { DatabaseSync } from "node:sqlite";
import type { SQLInputValue } from "node:sqlite";

import { Kysely, sql, SqliteAdapter, SqliteDialect } from "kysely";
import type { SqliteStatement } from "kysely";

import type { Db } from "./schema.ts";

const KEPT_STATEMENTS = 200;

/** SQLite can roll a schema change back, so a migration that is killed leaves nothing half made. */
class AtomicMigrations extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

class NodeSqliteDialect extends SqliteDialect {
  override createAdapter() {
    return new AtomicMigrations();
  }
}

export function openSqlite(path: string): Db {
  const sqlite = new DatabaseSync(path, { timeout: 5000 });
  sqlite.exec("pragma journal_mode = wal; pragma synchronous = full; pragma secure_delete = on");

  const prepare = (text: string): SqliteStatement => {
    const statement = sqlite.prepare(text);
    return {
      reader: statement.columns().length > 0,
      all: (values) => statement.all(...(values as SQLInputValue[])),
      run: (values) => statement.run(...(values as SQLInputValue[])),
      iterate: (values) => statement.iterate(...(values as SQLInputValue[])),
    };
  };
  const prepared = new Map<string, SqliteStatement>();
  const database = {
    prepare(text: string) {
      // Lists of ids give endless texts, so the cache starts again once it is full.
      if (prepared.size >= KEPT_STATEMENTS) prepared.clear();
      const statement = prepared.get(text) ?? prepare(text);
      prepared.set(text, statement);
      return statement;
    },
    close: () => sqlite.close(),
    get inTransaction() {
      return sqlite.isTransaction;
    },
  };
  return new Kysely({ dialect: new NodeSqliteDialect({ database }) });
}

/**
 * A transaction that survives a kill, but a power cut only once a later one has been flushed.
 * SQLite flushes on the thread that serves every request; PostgreSQL commits as usual.
 */
export function transactLightly<Result>(db: Db, work: (transaction: Db) => Promise<Result>) {
  if (!(db.getExecutor().adapter instanceof SqliteAdapter)) return db.transaction().execute(work);
  return db.connection().execute(async (connection) => {
    await sql`pragma synchronous = normal`.execute(connection);
    try {
      return await connection.transaction().execute(work);
    } finally {
      await sql`pragma synchronous = full`.execute(connection);
    }
  });
}
