import { AppError, limits, sharingRoutes } from "@photo-vault/core";
import type { GuestRole, ServerShare } from "@photo-vault/core";

import { personOf } from "../accounts/people.ts";
import { lockUser, userOf } from "../accounts/users.ts";
import type { Context } from "../context.ts";
import type { Db } from "../db/schema.ts";
import type { Router } from "../http/router.ts";
import { changeShare, membershipsOf } from "./access.ts";
import { countItems, deleteItems, itemsIn, serveSharedItems } from "./items.ts";
import { removeGuest, serveMembers } from "./members.ts";

async function guestsOf(db: Db, shareId: string): Promise<ServerShare["guests"]> {
  const guests = await db
    .selectFrom("share_members")
    .innerJoin("users", "users.id", "user_id")
    .select(["id", "username", "box_key", "signing_key", "role", "status", "voucher"])
    .where("share_id", "=", shareId)
    .where("role", "!=", "owner")
    .$narrowType<{ role: GuestRole }>()
    .orderBy("username")
    .execute();
  return guests.map((guest) => ({ ...guest, ...personOf(guest) }));
}

async function sharesOf(db: Db, userId: string): Promise<ServerShare[]> {
  const shares: ServerShare[] = [];
  for (const share of await membershipsOf(db, userId).orderBy("id").execute()) {
    shares.push({
      ...share,
      owner: personOf(await userOf(db, share.owner_id)),
      keyStale: share.key_stale === 1,
      itemCount: await countItems(db, share.id),
      guests: share.role === "owner" ? await guestsOf(db, share.id) : [],
    });
  }
  return shares;
}

async function deleteShare(transaction: Db, shareId: string): Promise<void> {
  await deleteItems(transaction, itemsIn(transaction, shareId));
  await transaction.deleteFrom("shares").where("id", "=", shareId).execute();
}

async function leaveEveryShare(transaction: Db, userId: string): Promise<void> {
  const query = transaction.selectFrom("share_members").select(["share_id", "role"]);
  for (const { share_id, role } of await query.where("user_id", "=", userId).execute()) {
    if (role === "owner") await deleteShare(transaction, share_id);
    else await removeGuest(transaction, share_id, userId);
  }
}

export function serveSharing(router: Router, context: Context): void {
  const { db } = context;
  context.farewells.push(leaveEveryShare);
  serveMembers(router, context);
  serveSharedItems(router, context);

  router.handle(sharingRoutes.list, async (_input, { userId }) => ({
    shares: await sharesOf(db, userId),
  }));

  router.handle(sharingRoutes.create, ({ shareId, title, envelope }, { userId }) =>
    db.transaction().execute(async (transaction) => {
      await lockUser(transaction, userId);
      const owned = transaction.selectFrom("shares").select("id").where("owner_id", "=", userId);
      if ((await owned.execute()).length >= limits.sharedAlbums) throw new AppError("shareFull");
      const created = await transaction
        .insertInto("shares")
        .values({ id: shareId, owner_id: userId, epoch: 1, title, key_stale: 0 })
        .onConflict((conflict) => conflict.doNothing())
        .returning("id")
        .executeTakeFirst();
      if (!created) throw new AppError("badRequest");
      const standing = { role: "owner", status: "active", envelope, voucher: "" } as const;
      await transaction
        .insertInto("share_members")
        .values({ share_id: shareId, user_id: userId, ...standing })
        .execute();
    }),
  );

  router.handle(sharingRoutes.retitle, ({ shareId, epoch, title }, { userId }) =>
    changeShare(context, { userId, shareId, epoch, right: "manage" }, (transaction) =>
      transaction.updateTable("shares").set({ title }).where("id", "=", shareId).execute(),
    ),
  );

  router.handle(sharingRoutes.stop, ({ shareId }, { userId }) =>
    changeShare(context, { userId, shareId, right: "manage" }, (transaction) =>
      deleteShare(transaction, shareId),
    ),
  );
}
