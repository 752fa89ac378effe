import { blobRoutes, recordRoutes } from "@photo-vault/core";

import type { Library } from "../library/library.ts";
import type { BlobEntry } from "../library/model.ts";
import { batchesOf, LIST, listOf } from "../storage/sql.ts";
import type { Line } from "./line.ts";
import { marks } from "./outbox.ts";
import { readValue, writeValue } from "./tables.ts";
import { takeIn } from "./take-in.ts";

const PURGES_PER_PUSH = 200;

/** What the feed has not shown by its end, the server has lost. */
async function resendUnconfirmed({ records, slot }: Library): Promise<void> {
  const rows = await slot.db.query<{ id: string }>("SELECT id FROM records WHERE unconfirmed = 1");
  const ids = rows.map(({ id }) => id);
  if (ids.length === 0) return;
  await records.commit([...ids.map((id) => marks.version(id, 0)), marks.unsent(ids)]);
}

/** True if there is more. */
async function takePage(library: Library, { api, db }: Line): Promise<boolean> {
  const cursor = await readValue<string>(db, "cursor");
  const page = await api.call(recordRoutes.changes, { cursor }, library.signal);
  if (cursor === null || page.restarted) {
    await db.commit([["UPDATE records SET unconfirmed = 1 WHERE version > 0"]]);
  }
  await takeIn(library, page.records);
  if (page.cursor !== cursor) await db.commit([writeValue("cursor", page.cursor)]);
  if (!page.more) await resendUnconfirmed(library);
  return page.more;
}

export async function followFeed(library: Library, line: Line): Promise<void> {
  while (await line.exchange(() => takePage(library, line)));
}

/** True if any record is still to be purged at a version that was just learnt. */
async function purgeBatch(library: Library, { api, db }: Line, ids: string[]): Promise<boolean> {
  const rows = await db.query<{ id: string; version: number; blobs: string }>(
    `SELECT id, version, blobs FROM records WHERE id IN ${LIST} AND purging = 1`,
    [listOf(ids)],
  );
  if (rows.length === 0) return false;
  const changes = rows.map(({ id, version }) => ({
    id,
    baseVersion: version,
    sealed: null,
    blobIds: [],
  }));
  const { results } = await api.call(recordRoutes.push, { changes }, library.signal);
  const live = results.flatMap(({ record }) => (record?.sealed ? [record] : []));
  const gone = new Set(results.filter(({ record }) => !record?.sealed).map(({ id }) => id));
  // An upload that never finished holds quota, and no record names its blobs.
  const reserved = rows
    .filter(({ id }) => gone.has(id))
    .flatMap(({ blobs }) => (JSON.parse(blobs) as BlobEntry[]).map(({ id }) => id));
  for (const batch of batchesOf(reserved, 1000)) {
    await api.call(blobRoutes.discard, { ids: batch }, library.signal);
  }
  await library.records.erase([...gone], "purging = 1");
  await takeIn(library, live);
  return live.length > 0;
}

/**
 * Deletes on the server what was purged here, on condition that it has not changed there, so that
 * a restore elsewhere wins. True if there was anything to do.
 */
export async function sendPurges(library: Library, line: Line): Promise<boolean> {
  const rows = await line.db.query<{ id: string }>("SELECT id FROM records WHERE purging = 1");
  const ids = rows.map(({ id }) => id);
  for (const batch of batchesOf(ids, PURGES_PER_PUSH)) {
    const attempt = () => line.exchange(() => purgeBatch(library, line, batch));
    if (await attempt()) await attempt();
  }
  return ids.length > 0;
}
