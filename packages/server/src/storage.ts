import { access, constants, mkdir } from "node:fs/promises";
import { join } from "node:path";

import { openDiskStore } from "./blobs/disk-store.ts";
import { memoryStore } from "./blobs/store.ts";
import { openSqlite } from "./db/sqlite.ts";

export interface StorageOptions {
  /** Holds the database and the blobs. Without it both are in memory. */
  dataDir?: string;
}

export async function openStorage({ dataDir }: StorageOptions) {
  const pieces = new Map<string, Uint8Array>();
  if (dataDir === undefined) {
    return { db: openSqlite(":memory:"), store: memoryStore(pieces), pieces };
  }
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await access(dataDir, constants.W_OK);
  const db = openSqlite(join(dataDir, "vault.sqlite"));
  return { db, store: await openDiskStore(join(dataDir, "blobs")), pieces };
}
