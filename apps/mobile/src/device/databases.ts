import { open } from "@op-engineering/op-sqlite";
import type { SQLBatchTuple } from "@op-engineering/op-sqlite";
import { Directory, File } from "expo-file-system";
import pLimit from "p-limit";

import type { Database, Databases, SqlValue, Statement } from "@photo-vault/vault";

import { dataFolder, deleteEntry, pathOf } from "./phone/folders";
import { translated } from "./phone/native-errors";

const folder = new Directory(dataFolder, "databases");

const PRAGMAS = [
  "journal_mode = WAL",
  "synchronous = FULL",
  // On iOS a plain fsync stops at the drive's cache.
  "fullfsync = ON",
  "secure_delete = ON",
  "foreign_keys = ON",
];

/** Always a list of lists: op-sqlite takes a flat list that starts with a blob for one. */
const toTuple = ([sql, values = []]: Statement): SQLBatchTuple => [sql, [[...values]]];

function withByteArrays(row: Record<string, unknown>) {
  for (const [column, value] of Object.entries(row)) {
    if (value instanceof ArrayBuffer) row[column] = new Uint8Array(value);
  }
  return row;
}

async function openDatabase(name: string): Promise<Database> {
  const db = open({ name: `${name}.db`, location: pathOf(folder.uri) });
  for (const pragma of PRAGMAS) await db.execute(`PRAGMA ${pragma}`);
  // op-sqlite starts a batch a moment late, so a later query or a close could overtake it.
  const inTurn = pLimit(1);
  const run = <Result>(work: () => Result | Promise<Result>) =>
    translated("unknown", () => inTurn(work));
  return {
    async query<Row>(sql: string, values: readonly SqlValue[] = []) {
      const { rows } = await run(() => db.execute(sql, [...values]));
      return rows.map(withByteArrays) as Row[];
    },
    async commit(statements) {
      if (statements.length > 0) await run(() => db.executeBatch(statements.map(toTuple)));
    },
    close: () => run(() => db.close()),
  };
}

export const databases: Databases = {
  open: (name) => translated("unknown", () => openDatabase(name)),
  remove: (name) =>
    translated("unknown", () => {
      // The log goes first, so that a kill cannot leave it to be replayed into a new database.
      for (const ending of ["db-wal", "db-shm", "db"]) {
        deleteEntry(new File(folder, `${name}.${ending}`).uri);
      }
    }),
};
