import { join } from "node:path";

import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";

import { tempFolder } from "../testing/process.ts";
import { openSqlite, transactLightly } from "./sqlite.ts";

const [NORMAL, FULL] = [1, 2];

test("only a light transaction skips the flush, even one that fails or overlaps others", async () => {
  const db = openSqlite(join(await tempFolder(), "test.sqlite"));
  onTestFinished(() => db.destroy());
  const level = async (inside) =>
    (await sql`select * from pragma_synchronous`.execute(inside)).rows[0].synchronous;
  const failing = () => transactLightly(db, () => Promise.reject(new Error("failed")));

  for (let round = 0; round < 3; round++) {
    const levels = await Promise.all([
      transactLightly(db, level),
      db.transaction().execute(level),
      failing().catch(() => level(db)),
    ]);
    expect(levels).toEqual([NORMAL, FULL, FULL]);
  }
});
