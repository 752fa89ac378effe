import { withOpen } from "@photo-vault/core";
import type { Database, Databases, Statement } from "@photo-vault/vault";

import { pattern, same, uniqueName } from "./check.ts";
import type { Contract } from "./check.ts";

const CREATE: Statement = ["CREATE TABLE t (a, b)"];
const insert = (a: number): Statement => ["INSERT INTO t (a) VALUES (?)", [a]];
const count = async (db: Database) =>
  (await db.query<{ n: number }>("SELECT count(*) AS n FROM t"))[0]?.n;

const withTable = (databases: Databases, work: (db: Database) => Promise<void>) =>
  withOpen(databases.open(uniqueName()), async (db) => {
    await db.commit([CREATE]);
    await work(db);
  });

export const databasesContract: Contract<Databases> = {
  "gives back each kind of value, in either position": (databases) =>
    withTable(databases, async (db) => {
      const values = [pattern(300).subarray(9, 200), "Größe 写真 🙂", "", 2 ** 45, -1.5, null];
      await db.commit(values.map((value) => ["INSERT INTO t VALUES (?, ?)", [value, value]]));
      same(
        await db.query("SELECT a, b FROM t ORDER BY rowid"),
        values.map((value) => ({ a: value, b: value })),
      );
    }),

  "reads lists through json_each": (databases) =>
    withTable(databases, async (db) => {
      same(await db.query("SELECT value FROM json_each(?)", ['["x"]']), [{ value: "x" }]);
    }),

  "commits all or nothing, and goes on after a failure": (databases) =>
    withTable(databases, async (db) => {
      const failing = db.commit([insert(1), ["INSERT INTO missing VALUES (1)"]]);
      same(await failing.catch(() => "refused"), "refused");
      same(await count(db), 0);
      await db.commit([]);
      await db.commit([insert(1)]);
      same(await count(db), 1);
    }),

  "runs overlapping calls in order, each commit whole": (databases) =>
    withTable(databases, async (db) => {
      const counts = [1, 2, 3].map(async (row) => {
        const [, seen] = await Promise.all([db.commit([insert(row), insert(row)]), count(db)]);
        return seen;
      });
      same(await Promise.all(counts), [2, 4, 6]);
    }),

  async "keeps data by name until it is removed"(databases) {
    const name = uniqueName();
    const tables = (of: string) =>
      withOpen(databases.open(of), (db) => db.query("SELECT name FROM sqlite_schema"));
    await withOpen(databases.open(name), (db) => db.commit([CREATE, insert(1)]));
    same(await withOpen(databases.open(name), count), 1);
    same(await tables(uniqueName()), []);
    await databases.remove(name);
    await databases.remove(name);
    same(await tables(name), []);
  },
};
