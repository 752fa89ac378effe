import { lockUser } from "../accounts/users.ts";
import type { Context } from "../context.ts";
import type { Db } from "../db/schema.ts";
import { pieceIndexes, pieceKey } from "./pieces.ts";
import { addUsedBytes } from "./quota.ts";

const BATCH = 500;

/** Gives the quota back, and queues the bytes for `removeDoomed`. Held blobs stay. */
export async function deleteUnheldBlobs(transaction: Db, ids: string[], ownerId?: string) {
  if (ids.length === 0) return;
  let query = transaction.deleteFrom("blobs").where("id", "in", ids);
  if (ownerId) query = query.where("owner_id", "=", ownerId);
  const deleted = await query.where("expires_at", "is not", null).returningAll().execute();
  for (const { owner_id, charged, storage_key, size } of deleted) {
    await transaction.insertInto("doomed_blobs").values({ storage_key, size }).execute();
    if (charged > 0) await addUsedBytes(transaction, owner_id, -charged);
  }
}

/** For an account that is being deleted: held blobs go too. */
export async function deleteAllBlobs(transaction: Db, ownerId: string): Promise<void> {
  const columns = ["storage_key", "size"] as const;
  const owned = transaction.selectFrom("blobs").select(columns).where("owner_id", "=", ownerId);
  await transaction.insertInto("doomed_blobs").columns(columns).expression(owned).execute();
  await transaction.deleteFrom("blobs").where("owner_id", "=", ownerId).execute();
}

/**
 * Removes the bytes of deleted blobs. A request waits for one batch at most. The rest, and what a
 * fault or a crash leaves, the next sweep takes.
 */
export async function removeDoomed({ db, store, logFault }: Context, batches = 1): Promise<void> {
  try {
    for (let done = 0; done < batches; done++) {
      const doomed = await db.selectFrom("doomed_blobs").selectAll().limit(BATCH).execute();
      if (doomed.length === 0) return;
      for (const blob of doomed) {
        for (const index of pieceIndexes(blob.size)) await store.remove(pieceKey(blob, index));
      }
      const keys = doomed.map((blob) => blob.storage_key);
      await db.deleteFrom("doomed_blobs").where("storage_key", "in", keys).execute();
    }
  } catch (error) {
    logFault(error);
  }
}

const expired = (context: Context, db: Db) =>
  db.selectFrom("blobs").where("expires_at", "<=", context.now());

export async function deleteExpiredBlobs(context: Context, transaction: Db, ownerId: string) {
  const query = expired(context, transaction).select("id").where("owner_id", "=", ownerId);
  const ids = (await query.limit(BATCH).execute()).map((blob) => blob.id);
  await deleteUnheldBlobs(transaction, ids);
}

export async function expireAbandonedBlobs(context: Context): Promise<void> {
  const owners = await expired(context, context.db).select("owner_id").distinct().execute();
  for (const { owner_id } of owners) {
    await context.db.transaction().execute(async (transaction) => {
      await lockUser(transaction, owner_id);
      await deleteExpiredBlobs(context, transaction, owner_id);
    });
  }
}
