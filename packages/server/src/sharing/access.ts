import { AppError, shareChanged } from "@photo-vault/core";
import type { ServerShare } from "@photo-vault/core";

import { removeDoomed } from "../blobs/deletion.ts";
import type { Context } from "../context.ts";
import type { Db } from "../db/schema.ts";

/** The caller's shares. A block between them and the owner, either way, hides one while it lasts. */
export function membershipsOf(db: Db, userId: string) {
  const blockedByUser = db
    .selectFrom("blocks")
    .select("blocked_id")
    .where("blocker_id", "=", userId);
  const blockingUser = db
    .selectFrom("blocks")
    .select("blocker_id")
    .where("blocked_id", "=", userId);
  return db
    .selectFrom("share_members")
    .innerJoin("shares", "shares.id", "share_members.share_id")
    .selectAll("shares")
    .select(["role", "status", "envelope"])
    .where("user_id", "=", userId)
    .where("owner_id", "not in", blockedByUser)
    .where("owner_id", "not in", blockingUser);
}

type Membership = Pick<ServerShare, "role" | "status">;

const rights = {
  answer: ({ role }: Membership) => role !== "owner",
  view: ({ status }: Membership) => status === "active",
  add: ({ role, status }: Membership) => status === "active" && role !== "view",
  manage: ({ role }: Membership) => role === "owner",
};

export interface Claim {
  userId: string;
  shareId: string;
  right: keyof typeof rights;
  epoch?: number;
}

/** Someone who is not in a share gets the same answer as for one that does not exist. */
export async function requireRight(db: Db, { userId, shareId, right, epoch }: Claim) {
  const share = await membershipsOf(db, userId).where("id", "=", shareId).executeTakeFirst();
  if (!share) throw new AppError("notFound");
  if (!rights[right](share)) throw new AppError("forbidden");
  if (epoch !== undefined && epoch !== share.epoch) throw new AppError("shareChanged");
  return share;
}

export async function memberIdsOf(db: Db, shareId: string): Promise<string[]> {
  const query = db.selectFrom("share_members").select("user_id").where("share_id", "=", shareId);
  return (await query.execute()).map((member) => member.user_id);
}

/** Changes to one share take turns. Afterwards all who are in it, or were, are told. */
export async function changeShare(
  context: Context,
  claim: Claim,
  change: (transaction: Db, share: Awaited<ReturnType<typeof requireRight>>) => Promise<unknown>,
): Promise<void> {
  const { shareId } = claim;
  const told = await context.db.transaction().execute(async (transaction) => {
    await transaction
      .updateTable("shares")
      .set((row) => ({ epoch: row.ref("epoch") }))
      .where("id", "=", shareId)
      .execute();
    const share = await requireRight(transaction, claim);
    const before = await memberIdsOf(transaction, shareId);
    await change(transaction, share);
    return [...before, ...(await memberIdsOf(transaction, shareId))];
  });
  context.hub.send(told, shareChanged, { shareId });
  await removeDoomed(context);
}
