import { AppError } from "@photo-vault/core";

import { lockUser } from "../accounts/users.ts";
import { usageOf } from "../billing/plan.ts";
import type { Context } from "../context.ts";
import type { Db } from "../db/schema.ts";
import { newId } from "../secrets.ts";
import { ABANDONED_MS, findBlob, missingPieces } from "./pieces.ts";

interface Wanted {
  id: string;
  size: number;
  video?: boolean;
}

export async function addUsedBytes(transaction: Db, userId: string, bytes: number) {
  await transaction
    .updateTable("users")
    .set((row) => ({ used_bytes: row("used_bytes", "+", bytes) }))
    .where("id", "=", userId)
    .execute();
}

/**
 * Makes room for all the blobs or none, and says which pieces each still needs.
 * With `free`, they take no quota, and the caller sets its own limits.
 */
export function reserveBlobs(context: Context, userId: string, wanted: Wanted[], free = false) {
  return context.db.transaction().execute(async (transaction) => {
    const usage = usageOf(context, await lockUser(transaction, userId));
    const expiresAt = context.now() + ABANDONED_MS;
    const blobs = [];
    let added = 0;

    for (const { id, size, video } of wanted) {
      const known = await findBlob(transaction, id);
      if (known) {
        if (known.owner_id !== userId) throw new AppError("forbidden");
        if (known.size !== size) throw new AppError("badRequest");
        if (known.expires_at !== null) {
          const renewal = transaction.updateTable("blobs").set({ expires_at: expiresAt });
          await renewal.where("id", "=", id).execute();
        }
      } else {
        if (video && !free && !usage.videoBackup) throw new AppError("videoNeedsPlan");
        const charged = free ? 0 : size;
        const storage_key = `${id}-${newId().slice(0, 16)}`;
        await transaction
          .insertInto("blobs")
          .values({ id, owner_id: userId, size, charged, storage_key, expires_at: expiresAt })
          .execute();
        added += charged;
      }
      blobs.push({ id, missing: await missingPieces(transaction, { id, size }) });
    }

    if (added > 0 && usage.usedBytes + added > usage.quotaBytes) throw new AppError("overQuota");
    await addUsedBytes(transaction, userId, added);
    return blobs;
  });
}
