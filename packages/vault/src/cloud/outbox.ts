import type { Usage } from "@photo-vault/core";

import type { BlobEntry, SyncHold, SyncState } from "../library/model.ts";
import type { Database, Statement } from "../ports/index.ts";
import { LIST, listOf } from "../storage/sql.ts";

/** A record with changes that the server has not taken, as far as it can be read with no key. */
export interface Pending {
  id: string;
  kind: "album" | "item";
  state: SyncState;
  blobs: BlobEntry[];
  recordBytes: number;
}

const WAITING = "edits > 0 AND purging = 0";
const BACKED_UP = "sync_state IN ('synced', 'offloaded')";

export const bytesOf = ({ blobs }: Pending) => blobs.reduce((sum, blob) => sum + blob.size, 0);

export const isBackedUp = ({ state }: Pending) => state === "synced" || state === "offloaded";

/** Oldest first. */
export async function readPending(db: Database, ids?: readonly string[]): Promise<Pending[]> {
  const rows = await db.query<Omit<Pending, "blobs"> & { blobs: string }>(
    `SELECT id, kind, sync_state AS state, blobs, length(sealed) AS recordBytes
     FROM records INDEXED BY records_edited
     WHERE ${WAITING} AND sync_hold IS NULL AND sync_state != 'error'
       ${ids ? `AND id IN ${LIST}` : ""} ORDER BY rowid`,
    ids ? [listOf(ids)] : [],
  );
  return rows.map((row) => ({ ...row, blobs: JSON.parse(row.blobs) as BlobEntry[] }));
}

/** The held records that `usage` has room for. */
export async function readReleasable(db: Database, usage: Usage): Promise<string[]> {
  const rows = await db.query<{ id: string }>(
    `SELECT id FROM records WHERE ${WAITING} AND CASE sync_hold
       WHEN 'videoNeedsPlan' THEN ?
       WHEN 'overQuota' THEN (SELECT sum(value ->> 'size') FROM json_each(blobs)) <= ? END`,
    [Number(usage.videoBackup), usage.quotaBytes - usage.usedBytes],
  );
  return rows.map(({ id }) => id);
}

const update = (ids: readonly string[], change: string, condition = "TRUE"): Statement => [
  `UPDATE records SET ${change} WHERE id IN ${LIST} AND ${condition}`,
  [listOf(ids)],
];

/** Every move of a record's sync state. "offloaded" says that the originals are elsewhere, so it stays. */
export const marks = {
  uploading: (ids: readonly string[]) =>
    update(ids, "sync_state = 'uploading'", "sync_state != 'offloaded'"),
  paused: (ids: readonly string[]) =>
    update(ids, "sync_state = 'localOnly'", "sync_state = 'uploading'"),
  held: (ids: readonly string[], hold: SyncHold) => update(ids, `sync_hold = '${hold}'`),
  released: (ids: readonly string[]) => update(ids, "sync_hold = NULL"),
  failed: (ids: readonly string[]) => update(ids, "sync_state = 'error'", `NOT ${BACKED_UP}`),
  /** Makes the originals go up again. */
  unsent: (ids: readonly string[]) =>
    update(
      ids,
      "edits = edits + 1, sync_hold = NULL, sync_state = iif(sync_state = 'offloaded', sync_state, 'localOnly')",
    ),
  version: (id: string, version: number): Statement => [
    "UPDATE records SET version = ?, unconfirmed = 0 WHERE id = ?",
    [version, id],
  ],
  accepted: (id: string, version: number, edits: number): Statement => [
    `UPDATE records SET version = ?, edits = edits - ?, unconfirmed = 1, sync_hold = NULL,
       sync_state = iif(sync_state = 'offloaded', sync_state, 'synced') WHERE id = ?`,
    [version, edits, id],
  ],
  waitingAgain: (state: "uploading" | "error"): Statement => [
    "UPDATE records SET sync_state = 'localOnly' WHERE edits > 0 AND sync_state = ?",
    [state],
  ],
};

/** Keeps a batch inside the routes' limits, and small enough that progress shows. */
export function batchesToSend(pending: readonly Pending[]): Pending[][] {
  const share = (record: Pending) =>
    Math.max(
      1 / 400,
      record.recordBytes / 400_000,
      isBackedUp(record) ? 0 : bytesOf(record) / 64_000_000,
      record.blobs.length / 100,
    );
  const batches: Pending[][] = [];
  let room = 0;
  for (const record of pending) {
    if (share(record) > room) {
      batches.push([]);
      room = 1;
    }
    batches.at(-1)?.push(record);
    room -= share(record);
  }
  return batches;
}
