import type { ReceiptVerifier } from "./billing/verifier.ts";
import type { BlobStore } from "./blobs/store.ts";
import type { Db } from "./db/schema.ts";
import type { Hub } from "./live/hub.ts";

/** The signed-in device behind a request. */
export interface Caller {
  userId: string;
  deviceId: string;
}

/** What every area of the server works with. */
export interface Context {
  db: Db;
  store: BlobStore;
  hub: Hub;
  now(): number;
  /** Signs tokens. It is kept in the database, so every copy of the server has the same. */
  secret: string;
  /** Loopback only, for one person: no rate limits, and plans cost nothing. */
  local: boolean;
  freeQuotaBytes: number;
  /** Without one, nothing can be bought. */
  verifier: ReceiptVerifier | undefined;
  /** Areas add the cases in which someone may read a blob that is not theirs. */
  blobReaders: ((caller: Caller, blobId: string) => Promise<boolean>)[];
  /** Areas add their clean-ups. They run every minute, on any number of servers at once. */
  sweeps: (() => Promise<void>)[];
  /** Areas add what deleting an account needs beyond `userColumn`'s cascade. It runs first. */
  farewells: ((transaction: Db, userId: string) => Promise<void>)[];
  logFault(error: unknown): void;
}
