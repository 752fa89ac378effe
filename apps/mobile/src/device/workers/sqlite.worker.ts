import loadSqlite from "@sqlite.org/sqlite-wasm";
import type { Database, PreparedStatement } from "@sqlite.org/sqlite-wasm";
import { expose } from "comlink";
import pLimit from "p-limit";

import type { SqlValue, Statement } from "@photo-vault/vault";

/** Long enough for the page before a reload to let go. */
const TAKEOVER_MS = 4000;
const SQLITE_IOERR = 10;
const SQLITE_FULL = 13;
const suffixes = ["", "-wal", "-journal"];

// Only the pool is used. The other stores would start workers of their own.
Object.assign(globalThis, {
  sqlite3ApiConfig: { disable: { vfs: { kvvfs: true, opfs: true, "opfs-wl": true } } },
});

function holdStorage(): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request("storage", { signal: AbortSignal.timeout(TAKEOVER_MS) }, () => {
        resolve(true);
        return new Promise(() => {});
      })
      .catch(() => resolve(false));
  });
}

async function openPool() {
  const sqlite = await loadSqlite();
  // Without preserveOnInitFailure, the library answers a failed start by deleting every database.
  const options = { directory: "databases", initialCapacity: 14, preserveOnInitFailure: true };
  const again = { ...options, forceReinitIfPreviouslyFailed: true };
  for (const deadline = performance.now() + TAKEOVER_MS; ;) {
    try {
      return await sqlite.installOpfsSAHPoolVfs(again);
    } catch (error) {
      // A closing page gives up its lock a moment before its files.
      if (performance.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, 100));
    }
  }
}

const pool = holdStorage().then((held) => (held ? openPool() : null));
const databases = new Map<string, Database>();
const inTurn = pLimit(1);

function opened(name: string): Database {
  const db = databases.get(name);
  if (!db) throw new Error(`The ${name} database is closed.`);
  return db;
}

function runAll(db: Database, statements: readonly Statement[]): void {
  const prepared = new Map<string, PreparedStatement>();
  try {
    for (const [sql, values = []] of statements) {
      const statement = prepared.get(sql) ?? db.prepare(sql);
      prepared.set(sql, statement);
      if (values.length > 0) statement.bind(values);
      while (statement.step());
      statement.reset(true);
    }
  } finally {
    for (const statement of prepared.values()) statement.finalize();
  }
}

/** The pool reports a refused write as an I/O error, and browsers refuse only for want of space. */
function isOutOfSpace(error: unknown): boolean {
  const code = Number((error as { resultCode?: number }).resultCode) & 0xff;
  return code === SQLITE_FULL || code === SQLITE_IOERR;
}

const sqlite = {
  /** False if another tab holds the storage. */
  start: async () => (await pool) !== null,

  open: (name: string) =>
    inTurn(async () => {
      const files = await pool;
      if (!files || databases.has(name)) return;
      // On a full disk the vault must still open, with the spare files that it has, to free space.
      await files
        .reserveMinimumCapacity(files.getFileCount() + 2 * suffixes.length)
        .catch(() => {});
      const db = new files.OpfsSAHPoolDb(`/${name}`);
      // With no shared memory, the write-ahead log needs the exclusive mode first.
      db.exec(`PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL;
        PRAGMA synchronous = FULL; PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY`);
      databases.set(name, db);
    }),

  query: (name: string, sql: string, values: readonly SqlValue[] = []): unknown[] =>
    opened(name).selectObjects(sql, values.length > 0 ? values : undefined),

  commit(name: string, statements: readonly Statement[]) {
    const db = opened(name);
    try {
      runAll(db, [["BEGIN"], ...statements, ["COMMIT"]]);
    } catch (error) {
      try {
        db.exec("ROLLBACK");
      } catch {
        // After some failures SQLite has already rolled back.
      }
      throw isOutOfSpace(error) ? new DOMException(String(error), "QuotaExceededError") : error;
    }
  },

  close(name: string) {
    databases.get(name)?.close();
    databases.delete(name);
  },

  async remove(name: string) {
    sqlite.close(name);
    const files = await pool;
    for (const suffix of suffixes) files?.unlink(`/${name}${suffix}`);
  },
};

export type SqliteWorker = typeof sqlite;
expose(sqlite);
