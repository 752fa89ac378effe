import { codeOf, fromBase64, toBase64 } from "@photo-vault/core";
import type { ServerRecord } from "@photo-vault/core";

import type { Library } from "../library/library.ts";
import type { SyncState, VaultRecord } from "../library/model.ts";
import type { Statement } from "../ports/index.ts";
import { LIST, listOf } from "../storage/sql.ts";
import { mergeRecords } from "./merge.ts";
import { marks } from "./outbox.ts";

interface LocalRow {
  id: string;
  version: number;
  unconfirmed: number;
  state: SyncState;
  sealed: Uint8Array;
}

async function localRows({ slot }: Library, incoming: readonly ServerRecord[]) {
  const rows = await slot.db.query<LocalRow>(
    `SELECT id, version, unconfirmed, sync_state AS state, sealed FROM records WHERE id IN ${LIST}`,
    [listOf(incoming.map(({ id }) => id))],
  );
  return new Map(rows.map((row) => [row.id, row]));
}

const set = (id: string, change: string): Statement => [
  `UPDATE records SET ${change} WHERE id = ?`,
  [id],
];

/** An item that is not yet "synced" keeps its edit, so that only a push of its own can make it so. */
const nothingToSend = (id: string) =>
  set(
    id,
    `edits = (kind = 'item' AND sync_state NOT IN ('synced', 'offloaded')),
     sync_state = iif(kind = 'album', 'synced', sync_state)`,
  );

const previewIdOf = (record: VaultRecord) => (record.kind === "item" && record.preview?.id) || null;

/** The statements that bring one live record in. Previews that it replaces are added to `unused`. */
async function settle(
  { records, slot }: Library,
  { id, version, sealed: text }: ServerRecord & { sealed: string },
  row: LocalRow | undefined,
  unused: string[],
): Promise<Statement[]> {
  const seen = marks.version(id, version);
  if (row && toBase64(row.sealed) === text) return [seen, nothingToSend(id)];

  const sealed = fromBase64(text);
  const theirs = await records.open(id, sealed).catch((error: unknown) => {
    if (codeOf(error) !== "damaged") throw error;
  });
  // A record that does not open is replaced by ours, or left for a device that has one.
  if (!theirs) return [seen, set(id, "edits = edits + 1")];

  if (!row) {
    const state = theirs.kind === "item" ? "offloaded" : "synced";
    return [
      records.putSealed(theirs, sealed, 0),
      [
        "UPDATE records SET version = ?, sync_state = ?, preview_wanted = ? WHERE id = ?",
        [version, state, Number(previewIdOf(theirs) !== null), id],
      ],
    ];
  }

  const ours = await records.open(id, row.sealed);
  const merged = mergeRecords(ours, theirs);
  const statements =
    merged === theirs
      ? [records.putSealed(theirs, sealed, 0), nothingToSend(id), seen]
      : [await records.put(merged), seen];
  // Whoever restored it, or deleted it anew, has started its 30 days again.
  if (merged.deletedAt !== ours.deletedAt) statements.push(set(id, "purging = 0"));
  const [before, after] = [previewIdOf(ours), previewIdOf(merged)];
  if (before !== after) statements.push(set(id, `preview_wanted = ${Number(after !== null)}`));
  if (before !== after && before) {
    unused.push(before);
    statements.push(slot.files.release([before]));
  }
  return statements;
}

/**
 * A tombstone deletes, unless this device holds the originals outside the Trash and knows
 * something that the deleting device did not. Such an item goes up again.
 */
async function bury(library: Library, tombstones: readonly ServerRecord[]): Promise<void> {
  const { records } = library;
  const rows = await localRows(library, tombstones);
  const agreed: string[] = [];
  const doubted: string[] = [];
  for (const { id, version } of tombstones) {
    const row = rows.get(id);
    if (!row) continue;
    // After a restored backup, the server may have forgotten a restore that it once accepted.
    const forgotten =
      version <= row.version ||
      (row.unconfirmed === 1 && "deletedAt" in (await records.open(id, row.sealed)).stamps);
    (forgotten ? doubted : agreed).push(id);
  }
  const nothingToSave = "deleted_at IS NOT NULL OR sync_state = 'offloaded'";
  await records.erase(agreed, `${nothingToSave} OR edits = 0`);
  await records.erase(doubted, nothingToSave);
  const known = tombstones.filter(({ id }) => rows.has(id));
  if (known.length === 0) return;
  await records.commit([
    ...known.map(({ id, version }) => marks.version(id, version)),
    marks.unsent(known.map(({ id }) => id)),
  ]);
}

/** Merges what the server holds into this device. Safe to repeat, and in any order. */
export async function takeIn(library: Library, incoming: readonly ServerRecord[]): Promise<void> {
  const live = incoming.flatMap(({ sealed, ...record }) => (sealed ? { ...record, sealed } : []));
  const unused: string[] = [];
  if (live.length > 0) {
    await library.records.inTurn(async () => {
      const rows = await localRows(library, live);
      const statements = await Promise.all(
        live.map((record) => settle(library, record, rows.get(record.id), unused)),
      );
      await library.records.commit(statements.flat());
    });
  }
  if (unused.length > 0) await library.slot.files.discard(unused);
  const tombstones = incoming.filter(({ sealed }) => sealed === null);
  if (tombstones.length > 0) await bury(library, tombstones);
}
