import { mkdir, rm } from "node:fs/promises";
import { join } from "node:path";
import { DatabaseSync } from "node:sqlite";
import type { StatementSync } from "node:sqlite";

import { AppError } from "@photo-vault/core";
import type { Database, Databases, SqlValue } from "@photo-vault/vault";

const SQLITE_FULL = 13;

export function databaseOver(sqlite: DatabaseSync, onClose: () => void): Database {
  const prepared = new Map<string, StatementSync>();
  let closed = false;
  const prepare = (sql: string) => {
    if (closed) throw new Error("The database is closed.");
    const statement = prepared.get(sql) ?? sqlite.prepare(sql);
    prepared.set(sql, statement);
    return statement;
  };

  return {
    async query<Row>(sql: string, values: readonly SqlValue[] = []) {
      const rows = prepare(sql).all(...values);
      return rows.map((row) => ({ ...row })) as Row[];
    },
    async commit(statements) {
      prepare("BEGIN IMMEDIATE").run();
      try {
        for (const [sql, values = []] of statements) prepare(sql).run(...values);
        sqlite.exec("COMMIT");
      } catch (cause) {
        if (sqlite.isTransaction) sqlite.exec("ROLLBACK");
        const full = (cause as { errcode?: number }).errcode === SQLITE_FULL;
        throw full ? new AppError("diskFull", { cause }) : cause;
      }
    },
    async close() {
      if (!closed) onClose();
      closed = true;
    },
  };
}

export function diskDatabases(folder: string): Databases {
  const pathOf = (name: string) => join(folder, `${name}.sqlite`);
  return {
    async open(name) {
      await mkdir(folder, { recursive: true });
      const sqlite = new DatabaseSync(pathOf(name));
      sqlite.exec("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL");
      return databaseOver(sqlite, () => sqlite.close());
    },
    async remove(name) {
      for (const suffix of ["", "-wal", "-shm"]) await rm(pathOf(name) + suffix, { force: true });
    },
  };
}
