import { DatabaseSync } from "node:sqlite";
import type { SQLInputValue } from "node:sqlite";

import { Kysely, SqliteAdapter, SqliteDialect } from "kysely";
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

  const prepare = (sql: string): SqliteStatement => {
    const statement = sqlite.prepare(sql);
    return {
      reader: statement.columns().length > 0,
      all: (values) => statement.all(...(values as SQLInputValue[])),
      run: (values) => statement.run(...(values as SQLInputValue[])),
      iterate: (values) => statement.iterate(...(values as SQLInputValue[])),
    };
  };
  const prepared = new Map<string, SqliteStatement>();
  const database = {
    prepare(sql: string) {
      // Lists of ids give endless texts, so the cache starts again once it is full.
      if (prepared.size >= KEPT_STATEMENTS) prepared.clear();
      const statement = prepared.get(sql) ?? prepare(sql);
      prepared.set(sql, statement);
      return statement;
    },
    close: () => sqlite.close(),
    get inTransaction() {
      return sqlite.isTransaction;
    },
  };
  return new Kysely({ dialect: new NodeSqliteDialect({ database }) });
}
