import type { ImportRow, ItemRow, RemovalState } from "@photo-vault/vault";

/** The furthest that an imported item has come: stored, backed up, verified, original removed. */
export function stageOf(
  row: ImportRow & { state: Exclude<ImportRow["state"], "failed"> },
  item: ItemRow | undefined,
  removal: Pick<RemovalState, "verifiedItems" | "removed">,
) {
  if (!row.itemId || !item) return row.state;
  if (removal.removed.some(({ itemId }) => itemId === item.id)) return "removed";
  if (removal.verifiedItems.has(item.id)) return "verified";
  if (item.syncHold) return item.syncHold;
  if (row.state === "duplicate") return "duplicate";
  const stages = {
    localOnly: "stored",
    uploading: "uploading",
    synced: "backedUp",
    offloaded: "backedUp",
    error: "backupFailed",
  } as const;
  return stages[item.syncState];
}
