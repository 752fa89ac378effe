import type { Database, Statement } from "../ports/index.ts";

/** Each step is a list of statements. Released steps never change; new ones are appended. */
export type Migrations = readonly (readonly string[])[];

/** Brings one area's tables up to date, a step and its version in one transaction. */
export async function migrate(db: Database, area: string, steps: Migrations): Promise<void> {
  await db.commit([
    ["CREATE TABLE IF NOT EXISTS migrations (area TEXT PRIMARY KEY, version INTEGER NOT NULL)"],
  ]);
  const [row] = await db.query<{ version: number }>(
    "SELECT version FROM migrations WHERE area = ?",
    [area],
  );
  const done = row?.version ?? 0;
  if (done > steps.length) throw new Error(`The ${area} data was written by a newer release.`);
  for (const [offset, step] of steps.slice(done).entries()) {
    await db.commit([
      ...step.map((sql): Statement => [sql]),
      ["INSERT OR REPLACE INTO migrations VALUES (?, ?)", [area, done + offset + 1]],
    ]);
  }
}
