import { access, constants, mkdir } from "node:fs/promises";
import { join } from "node:path";

import { openDiskStore } from "./blobs/disk-store.ts";
import { openS3Store } from "./blobs/s3-store.ts";
import type { S3Settings } from "./blobs/s3-store.ts";
import { memoryStore } from "./blobs/store.ts";
import { migrate } from "./db/migrations.ts";
import { openPostgres } from "./db/postgres.ts";
import { openSqlite } from "./db/sqlite.ts";

export interface StorageOptions {
  /** Holds the database and the blobs, unless they are elsewhere. Without it they are in memory. */
  dataDir?: string;
  /** A PostgreSQL URL. */
  databaseUrl?: string;
  s3?: S3Settings;
}

/** Says which setting a failure to start is about. */
function blame(what: string, setting: string) {
  return (cause: NodeJS.ErrnoException): never => {
    const reason = cause.message || cause.code;
    throw new Error(`Cannot use ${what}: ${reason}. Check ${setting}.`, { cause });
  };
}

async function makeFolder(path: string): Promise<string> {
  await mkdir(path, { recursive: true, mode: 0o700 });
  await access(path, constants.W_OK);
  return path;
}

async function openDatabase({ dataDir, databaseUrl }: StorageOptions) {
  const file = async () => (dataDir ? join(await makeFolder(dataDir), "vault.sqlite") : ":memory:");
  const opened = databaseUrl
    ? openPostgres(databaseUrl)
    : { db: openSqlite(await file()), pool: undefined };
  await migrate(opened.db);
  return opened;
}

async function openStore({ dataDir, s3 }: StorageOptions, pieces: Map<string, Uint8Array>) {
  if (s3) return openS3Store(s3);
  return dataDir ? openDiskStore(join(await makeFolder(dataDir), "blobs")) : memoryStore(pieces);
}

export async function openStorage(options: StorageOptions) {
  const pieces = new Map<string, Uint8Array>();
  const folder = blame(`the data folder ${options.dataDir}`, "VAULT_DATA_DIR");
  const database = await openDatabase(options).catch(
    options.databaseUrl ? blame("the database", "DATABASE_URL") : folder,
  );
  const store = await openStore(options, pieces).catch(
    options.s3 ? blame(`the bucket ${options.s3.bucket}`, "the S3_ settings") : folder,
  );
  return { ...database, store, pieces };
}
