import type { Database, Statement } from "../ports/index.ts";
import type { Migrations } from "../storage/migrate.ts";

export const cloudTables: Migrations = [
  ["CREATE TABLE cloud_values (name TEXT PRIMARY KEY, json TEXT NOT NULL)"],
];

type Name = "cursor" | "usage" | "offload";

export async function readValue<Value>(db: Database, name: Name): Promise<Value | null> {
  const [row] = await db.query<{ json: string }>("SELECT json FROM cloud_values WHERE name = ?", [
    name,
  ]);
  return row ? (JSON.parse(row.json) as Value) : null;
}

export function writeValue(name: Name, value: unknown): Statement {
  return ["INSERT OR REPLACE INTO cloud_values VALUES (?, ?)", [name, JSON.stringify(value)]];
}
