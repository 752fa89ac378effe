import { AppError, limits, sharingRoutes } from "@photo-vault/core";

import { isBlocked } from "../accounts/blocks.ts";
import { findUser } from "../accounts/users.ts";
import type { Context } from "../context.ts";
import type { Db } from "../db/schema.ts";
import type { Router } from "../http/router.ts";
import { throttle } from "../http/throttle.ts";
import { changeShare, memberIdsOf } from "./access.ts";
import { deleteItems, itemsIn } from "./items.ts";

const updateMember = (db: Db, shareId: string, userId: string) =>
  db.updateTable("share_members").where("share_id", "=", shareId).where("user_id", "=", userId);

export async function removeGuest(transaction: Db, shareId: string, userId: string) {
  await deleteItems(transaction, itemsIn(transaction, shareId).where("adder_id", "=", userId));
  await transaction
    .deleteFrom("share_members")
    .where("share_id", "=", shareId)
    .where("user_id", "=", userId)
    .execute();
  await transaction.updateTable("shares").set("key_stale", 1).where("id", "=", shareId).execute();
}

async function mayInvite(db: Db, ownerId: string, userId: string): Promise<boolean> {
  const user = await findUser(db, "id", userId);
  if (!user || user.suspended || userId === ownerId) return false;
  return !(await isBlocked(db, ownerId, userId)) && !(await isBlocked(db, userId, ownerId));
}

export function serveMembers(router: Router, context: Context): void {
  router.handle(sharingRoutes.invite, async (input, { userId }) => {
    const { shareId, epoch, userId: guestId, role, envelope, voucher } = input;
    await throttle(context, "lookUp", userId);
    await changeShare(context, { userId, shareId, epoch, right: "manage" }, async (transaction) => {
      if (!(await mayInvite(transaction, userId, guestId))) throw new AppError("cannotInvite");
      const memberIds = await memberIdsOf(transaction, shareId);
      if (!memberIds.includes(guestId) && memberIds.length > limits.sharedAlbumGuests) {
        throw new AppError("shareFull");
      }
      const grant = { role, envelope, voucher };
      await transaction
        .insertInto("share_members")
        .values({ share_id: shareId, user_id: guestId, status: "invited", ...grant })
        .onConflict((conflict) => conflict.columns(["share_id", "user_id"]).doUpdateSet(grant))
        .execute();
    });
  });

  router.handle(sharingRoutes.rekey, ({ shareId, epoch, title, grants, removedIds }, { userId }) =>
    changeShare(context, { userId, shareId, epoch, right: "manage" }, async (transaction) => {
      if (removedIds.includes(userId)) throw new AppError("badRequest");
      for (const memberId of await memberIdsOf(transaction, shareId)) {
        const grant = grants.find((each) => each.userId === memberId);
        if (removedIds.includes(memberId)) await removeGuest(transaction, shareId, memberId);
        else if (grant) {
          const { envelope, voucher } = grant;
          await updateMember(transaction, shareId, memberId).set({ envelope, voucher }).execute();
        } else throw new AppError("shareChanged");
      }
      // A guest who left meanwhile never receives the key that was sealed to them.
      await transaction
        .updateTable("shares")
        .set({ epoch: epoch + 1, title, key_stale: 0 })
        .where("id", "=", shareId)
        .execute();
    }),
  );

  router.handle(sharingRoutes.accept, ({ shareId }, { userId }) =>
    changeShare(context, { userId, shareId, right: "answer" }, (transaction) =>
      updateMember(transaction, shareId, userId).set("status", "active").execute(),
    ),
  );

  router.handle(sharingRoutes.leave, ({ shareId }, { userId }) =>
    changeShare(context, { userId, shareId, right: "answer" }, (transaction) =>
      removeGuest(transaction, shareId, userId),
    ),
  );
}
