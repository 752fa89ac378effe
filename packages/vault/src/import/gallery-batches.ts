import { randomId, withOpen } from "@photo-vault/core";
import type { ErrorCode } from "@photo-vault/core";

import type { Library } from "../library/library.ts";
import type { Statement } from "../ports/index.ts";
import type { Placement } from "./describe-item.ts";
import { importAssets } from "./import-assets.ts";
import type { GalleryPick } from "./import-assets.ts";
import { inspect } from "./inspect.ts";
import { pairUp } from "./pairing.ts";
import type { Group } from "./pairing.ts";
import type { Job } from "./queue.ts";

/** A gallery import as it is written down before it starts, so that it outlives a lock or a kill. */
interface Batch {
  placement: Placement;
  picks: readonly GalleryPick[];
  /** Filled in once the picks have been paired. */
  groups?: Group<GalleryPick>[];
}

interface Result {
  position: number;
  state: "stored" | "duplicate" | "failed";
  item_id: string | null;
  error: ErrorCode | null;
}

async function save({ localKey, slot }: Library, id: string, batch: Batch): Promise<void> {
  const sealed = await localKey.sealJson(`import/${id}`, batch);
  await slot.db.commit([
    [
      "INSERT INTO import_batches VALUES (?, ?) ON CONFLICT DO UPDATE SET sealed = excluded.sealed",
      [id, sealed],
    ],
  ]);
}

async function pair(library: Library, id: string, { picks, placement }: Batch) {
  const { gallery } = library.ports;
  const groups = await pairUp(picks, async (pick) => {
    const asset = await gallery.describe(pick.id);
    const [only, ...more] = asset?.resources ?? [];
    if (!asset || asset.folder === null || !only || more.length > 0) return null;
    return {
      folder: asset.folder,
      facts: await withOpen(gallery.open(asset.id, only.key), inspect),
    };
  });
  await save(library, id, { placement, picks: [], groups });
  return groups;
}

async function jobsOf(library: Library, id: string, batch: Batch): Promise<Job[]> {
  const { db } = library.slot;
  const groups = batch.groups ?? (await pair(library, id, batch));
  const rows = await db.query<Result>("SELECT * FROM import_results WHERE batch_id = ?", [id]);
  const results = new Map(rows.map((row) => [row.position, row]));
  let shown = groups.length;
  return groups.map((group, position): Job => {
    const result = results.get(position);
    const record = (
      state: Result["state"],
      itemId: string | null,
      error: ErrorCode | null,
    ): Statement => [
      "INSERT OR REPLACE INTO import_results VALUES (?, ?, ?, ?, ?)",
      [id, position, state, itemId, error],
    ];
    return {
      name: group[0].name,
      albumId: batch.placement.albumId,
      row: {
        source: "gallery",
        ...(result && {
          state: result.state,
          itemId: result.item_id ?? undefined,
          error: result.error ?? undefined,
        }),
      },
      run: (options) =>
        importAssets(library, group, batch.placement, options, ({ state, itemId }) =>
          record(state, itemId, null),
        ),
      failure: (error) => record("failed", null, error),
      onDismiss: async () => {
        if (--shown > 0) return;
        await db.commit([
          ["DELETE FROM import_batches WHERE id = ?", [id]],
          ["DELETE FROM import_results WHERE batch_id = ?", [id]],
        ]);
      },
    };
  });
}

export async function startBatch(
  library: Library,
  picks: readonly GalleryPick[],
  placement: Placement,
) {
  const id = randomId(library.ports.crypto);
  const batch = {
    placement,
    picks: [...new Map(picks.map(({ id: asset, name }) => [asset, { id: asset, name }])).values()],
  };
  await save(library, id, batch);
  return jobsOf(library, id, batch);
}

/** The jobs of every batch that was not dismissed, finished ones with their results. */
export async function resumeBatches(library: Library): Promise<Job[]> {
  const jobs: Job[][] = [];
  for (const row of await library.slot.db.query<{ id: string; sealed: Uint8Array }>(
    "SELECT * FROM import_batches ORDER BY rowid",
  )) {
    jobs.push(
      await jobsOf(
        library,
        row.id,
        await library.localKey.openJson<Batch>(`import/${row.id}`, row.sealed),
      ),
    );
  }
  return jobs.flat();
}
