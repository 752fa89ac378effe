import type { Db } from "../db/schema.ts";
import { deleteUnheldBlobs } from "./deletion.ts";
import { findBlob, missingPieces } from "./pieces.ts";

// A holder is a name such as "message/<id>". Lock the blobs' owner before changing a hold.

export function heldBlobs(db: Db, holder: string) {
  return db
    .selectFrom("blob_holds")
    .innerJoin("blobs", "blobs.id", "blob_holds.blob_id")
    .selectAll("blobs")
    .where("holder", "=", holder)
    .orderBy("blobs.id")
    .execute();
}

/**
 * Makes `blobIds` what the holder holds. Changes nothing and returns false unless each is the
 * owner's, whole, and paid for by quota (or `free` allows it not to be). What it held before expires.
 */
export async function holdBlobs(
  transaction: Db,
  hold: { holder: string; ownerId: string; blobIds: readonly string[]; free?: boolean },
): Promise<boolean> {
  const { holder, ownerId, blobIds } = hold;
  const before = (await heldBlobs(transaction, holder)).map((blob) => blob.id);
  const added = [...new Set(blobIds)].filter((id) => !before.includes(id));
  for (const id of added) {
    const blob = await findBlob(transaction, id);
    if (blob?.owner_id !== ownerId || (blob.charged === 0 && !hold.free)) return false;
    if ((await missingPieces(transaction, blob)).length > 0) return false;
  }

  if (added.length > 0) {
    const rows = added.map((blob_id) => ({ holder, blob_id }));
    await transaction.insertInto("blob_holds").values(rows).execute();
    await transaction
      .updateTable("blobs")
      .set("expires_at", null)
      .where("id", "in", added)
      .execute();
  }
  const dropped = before.filter((id) => !blobIds.includes(id));
  await dropHolds(transaction, holder, dropped);
  return true;
}

/** Deletes the holder's blobs, except those that another holds. Call `removeDoomed` after the commit. */
export async function releaseBlobs(transaction: Db, holder: string): Promise<void> {
  const ids = (await heldBlobs(transaction, holder)).map((blob) => blob.id);
  await dropHolds(transaction, holder, ids);
  await deleteUnheldBlobs(transaction, ids);
}

async function dropHolds(transaction: Db, holder: string, ids: string[]) {
  if (ids.length === 0) return;
  await transaction
    .deleteFrom("blob_holds")
    .where("holder", "=", holder)
    .where("blob_id", "in", ids)
    .execute();
  const stillHeld = transaction
    .selectFrom("blob_holds")
    .select("blob_id")
    .where("blob_id", "in", ids);
  await transaction
    .updateTable("blobs")
    .set({ expires_at: 0 })
    .where("id", "in", ids)
    .where("id", "not in", stillHeld)
    .execute();
}
