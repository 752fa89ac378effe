import pLimit from "p-limit";

import { codeOf, stopIfAborted } from "@photo-vault/core";

import type { Library } from "../library/library.ts";
import type { Item } from "../library/model.ts";
import { askServer, readBack } from "../removal/checks.ts";
import type { Downloads } from "./downloads.ts";
import type { Line } from "./line.ts";

const SIDE_BY_SIDE = 4;
const SETTLED = "sync_state = 'synced' AND edits = 0 AND deleted_at IS NULL";

/** A document has no preview to stand in for it, and may be needed at a border with no signal. */
const OFFLOADABLE = "type IN ('photo', 'video', 'live')";

/** Those that may go, but for items whose gallery originals are still to be proven or asked about. */
export async function offloadCandidates({ db }: Line, newerThanRow: number): Promise<string[]> {
  const rows = await db.query<{ id: string }>(
    `SELECT id FROM records INDEXED BY records_by_state
     WHERE ${SETTLED} AND ${OFFLOADABLE} AND preview_wanted = 0 AND NOT EXISTS (
       SELECT 1 FROM originals WHERE item_id = records.id
         AND (wanted = 1 OR (reason = 'notAsked' AND records.rowid > ?)))`,
    [newerThanRow],
  );
  return rows.map(({ id }) => id);
}

async function dropOriginals({ slot }: Library, line: Line, item: Item): Promise<void> {
  const partIds = item.parts.map(({ id }) => id);
  // The checks took time, so the files go only if the item is still as it was.
  await line.commit([
    [`UPDATE records SET sync_state = 'offloaded' WHERE id = ? AND ${SETTLED}`, [item.id]],
    slot.files.release(partIds, [
      "EXISTS (SELECT 1 FROM records WHERE id = ? AND sync_state = 'offloaded')",
      [item.id],
    ]),
  ]);
  await slot.files.discard(partIds);
}

/**
 * Takes originals off this device, each only after the server has just shown that it holds the
 * very bytes that decrypt here. Returns the items of which one of the two copies needs mending.
 */
export function offloadBatch(
  library: Library,
  line: Line,
  downloads: Downloads,
  ids: readonly string[],
): Promise<{ badHere: Item[]; badThere: Item[] }> {
  return library.records.custody(async () => {
    const badHere: Item[] = [];
    const read = await pLimit(SIDE_BY_SIDE).map(await library.records.read<Item>(ids), (item) =>
      readBack(library, item).then(
        (pieces) => [{ item, pieces }],
        (error: unknown) => {
          if (["damaged", "notFound"].includes(codeOf(error))) badHere.push(item);
          return [];
        },
      ),
    );
    const proven = read.flat();
    const badThere: Item[] = [];
    const verdicts = await askServer(library, proven);
    for (const { item } of proven) {
      stopIfAborted(library.signal);
      const verdict = verdicts.get(item.id);
      if (verdict === "held") {
        await downloads.inTurn(item.id, async () => {
          if (!downloads.opened.has(item.id)) await dropOriginals(library, line, item);
        });
      } else if (verdict !== "trashed") badThere.push(item);
    }
    return { badHere, badThere };
  });
}
