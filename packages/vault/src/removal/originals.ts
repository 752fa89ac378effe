import type { Library } from "../library/library.ts";
import type { GalleryAsset, Statement } from "../ports/index.ts";
import type { Migrations } from "../storage/migrate.ts";
import type { StoredFile } from "../storage/sealed-files.ts";

export const originalTables: Migrations = [
  [
    // `reason` is why the original is still there; `wanted` is the user's yes to removing it.
    `CREATE TABLE originals (
       id TEXT PRIMARY KEY, item_id TEXT NOT NULL, size INTEGER NOT NULL,
       wanted INTEGER NOT NULL DEFAULT 0, reason TEXT NOT NULL DEFAULT 'notAsked', sealed BLOB NOT NULL)`,
    "CREATE INDEX originals_by_item ON originals (item_id)",
    "CREATE INDEX originals_wanted ON originals (id) WHERE wanted = 1",
  ],
];

/** What an import read of one gallery asset. */
export interface Original {
  id: string;
  itemId: string;
  assetId: string;
  name: string;
  size: number;
  /** Whether, at import, these were known to be all of the asset's resources, unredacted. */
  whole: boolean;
  resources: { key: string; sha256: string }[];
}

const contextOf = (id: string) => `original/${id}`;

/** Replaces what an earlier import knew of the asset, and any answer given then. */
export async function rememberOriginal(
  { localKey }: Library,
  itemId: string,
  asset: GalleryAsset,
  read: readonly (StoredFile & { key: string; name: string })[],
): Promise<Statement> {
  const original: Original = {
    // An asset's id can be its file name, so the row is found by a blinded one.
    id: localKey.blind(asset.id),
    itemId,
    assetId: asset.id,
    name: read[0]?.name ?? "",
    size: read.reduce((sum, file) => sum + file.size, 0),
    whole: asset.complete && !asset.redacted,
    resources: read.map(({ key, sha256 }) => ({ key, sha256 })),
  };
  return [
    "INSERT OR REPLACE INTO originals (id, item_id, size, sealed) VALUES (?, ?, ?, ?)",
    [original.id, itemId, original.size, await localKey.sealJson(contextOf(original.id), original)],
  ];
}

export function openOriginal(
  { localKey }: Library,
  row: { id: string; sealed: Uint8Array },
): Promise<Original> {
  return localKey.openJson(contextOf(row.id), row.sealed);
}
