import type { Migrations } from "../storage/migrate.ts";

export const importTables: Migrations = [
  [
    "CREATE TABLE import_batches (id TEXT PRIMARY KEY, sealed BLOB NOT NULL)",
    `CREATE TABLE import_results (
       batch_id TEXT, position INTEGER, state TEXT NOT NULL, item_id TEXT, error TEXT,
       PRIMARY KEY (batch_id, position))`,
  ],
  ["CREATE TABLE camera_album (only INTEGER PRIMARY KEY CHECK (only = 1), id TEXT NOT NULL)"],
];
