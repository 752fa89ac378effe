import { AppError, limits, sharingRoutes } from "@photo-vault/core";

import { lockUser } from "../accounts/users.ts";
import { holdBlobs, releaseBlobs } from "../blobs/holds.ts";
import type { Caller, Context } from "../context.ts";
import type { Db } from "../db/schema.ts";
import type { Router } from "../http/router.ts";
import { changeShare, membershipsOf, requireRight } from "./access.ts";

const PAGE = 500;

const holderOf = (shareId: string, itemId: string) => `share/${shareId}/${itemId}`;

export const itemsIn = (db: Db, shareId: string) =>
  db.selectFrom("share_items").where("share_id", "=", shareId);

export async function countItems(db: Db, shareId: string): Promise<number> {
  const query = itemsIn(db, shareId).select((row) => row.fn.countAll().as("count"));
  return Number((await query.executeTakeFirstOrThrow()).count);
}

/** Deletes the items that `chosen` finds, and gives their adders the quota back. */
export async function deleteItems(transaction: Db, chosen: ReturnType<typeof itemsIn>) {
  const items = await chosen.select(["share_id", "id", "adder_id"]).orderBy("adder_id").execute();
  for (const adderId of new Set(items.map((item) => item.adder_id))) {
    await lockUser(transaction, adderId);
  }
  for (const { share_id, id } of items) {
    await releaseBlobs(transaction, holderOf(share_id, id));
    await transaction
      .deleteFrom("share_items")
      .where("share_id", "=", share_id)
      .where("id", "=", id)
      .execute();
  }
}

async function mayReadBlob(db: Db, { userId }: Caller, blobId: string): Promise<boolean> {
  const holds = db.selectFrom("blob_holds").select("holder").where("blob_id", "=", blobId);
  const shareIds = (await holds.where("holder", "like", "share/%").execute()).map(
    ({ holder }) => holder.split("/")[1] ?? "",
  );
  if (shareIds.length === 0) return false;
  const joined = membershipsOf(db, userId).where("status", "=", "active");
  return (await joined.where("id", "in", shareIds).executeTakeFirst()) !== undefined;
}

export function serveSharedItems(router: Router, context: Context): void {
  const { db } = context;
  context.blobReaders.push((caller, blobId) => mayReadBlob(db, caller, blobId));

  router.handle(sharingRoutes.items, async ({ shareId, after }, { userId }) => {
    await requireRight(db, { userId, shareId, right: "view" });
    const blocked = db.selectFrom("blocks").select("blocked_id").where("blocker_id", "=", userId);
    const items = await itemsIn(db, shareId)
      .innerJoin("users", "users.id", "adder_id")
      .select(["share_items.id", "epoch", "sealed"])
      .select(["adder_id as adderId", "username as adderName", "added_at as addedAt"])
      .where("share_items.id", ">", after ?? "")
      .where("adder_id", "not in", blocked)
      .orderBy("share_items.id")
      .limit(PAGE)
      .execute();
    return { items, more: items.length === PAGE };
  });

  router.handle(sharingRoutes.add, ({ shareId, epoch, id, sealed, blobIds }, { userId }) =>
    changeShare(context, { userId, shareId, epoch, right: "add" }, async (transaction) => {
      // A repeat changes nothing, so a lost reply does no harm.
      if (
        await itemsIn(transaction, shareId).select("id").where("id", "=", id).executeTakeFirst()
      ) {
        return;
      }
      if ((await countItems(transaction, shareId)) >= limits.sharedAlbumItems) {
        throw new AppError("shareFull");
      }
      await lockUser(transaction, userId);
      const hold = { holder: holderOf(shareId, id), ownerId: userId, blobIds };
      if (!(await holdBlobs(transaction, hold))) throw new AppError("badRequest");
      await transaction
        .insertInto("share_items")
        .values({ share_id: shareId, id, adder_id: userId, added_at: context.now(), epoch, sealed })
        .execute();
    }),
  );

  router.handle(sharingRoutes.remove, ({ shareId, ids }, { userId }) =>
    changeShare(context, { userId, shareId, right: "view" }, async (transaction, { role }) => {
      const chosen = itemsIn(transaction, shareId).where("id", "in", ids);
      const others = chosen.select("id").where("adder_id", "!=", userId);
      if (role !== "owner" && (await others.executeTakeFirst())) throw new AppError("forbidden");
      await deleteItems(transaction, chosen);
    }),
  );
}
