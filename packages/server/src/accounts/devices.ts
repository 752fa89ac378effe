import { accountRoutes, AppError, deviceRoutes } from "@photo-vault/core";

import type { Context } from "../context.ts";
import type { Db } from "../db/schema.ts";
import type { Router } from "../http/router.ts";

/** What stays of each device is enough to know its token, and nothing about its owner. */
export function orderWipe(db: Db, userId: string, state: "revoked" | "accountDeleted") {
  const nameless = { name: "", last_seen_at: 0, unsynced_count: null, unsynced_at: null };
  return db
    .updateTable("devices")
    .set({ ...nameless, user_id: null, state })
    .where("user_id", "=", userId)
    .returning("id");
}

export function serveDevices(router: Router, context: Context): void {
  const { db } = context;

  router.handle(deviceRoutes.checkIn, async ({ unsyncedCount }, { deviceId }) => {
    if (unsyncedCount === undefined) return;
    await db
      .updateTable("devices")
      .set({ unsynced_count: unsyncedCount, unsynced_at: context.now() })
      .where("id", "=", deviceId)
      .execute();
  });

  router.handle(deviceRoutes.list, async (_input, caller) => {
    const rows = await db
      .selectFrom("devices")
      .selectAll()
      .where("user_id", "=", caller.userId)
      .orderBy("last_seen_at", "desc")
      .execute();
    const devices = rows.map(({ id, name, platform, last_seen_at, ...row }) => ({
      id,
      name,
      platform,
      lastSeenAt: last_seen_at,
      current: id === caller.deviceId,
      unsynced:
        row.unsynced_at === null ? null : { count: row.unsynced_count ?? 0, at: row.unsynced_at },
    }));
    return { devices };
  });

  router.handle(deviceRoutes.revoke, async ({ id }, caller) => {
    if (id === caller.deviceId) throw new AppError("forbidden");
    const order = orderWipe(db, caller.userId, "revoked").where("id", "=", id);
    if (!(await order.executeTakeFirst())) throw new AppError("notFound");
    context.hub.drop([id]);
  });

  router.handle(accountRoutes.signOut, async (_input, { deviceId }) => {
    await db.deleteFrom("devices").where("id", "=", deviceId).execute();
    context.hub.drop([deviceId]);
  });
}
