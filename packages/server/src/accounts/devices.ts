import { accountRoutes, AppError, deviceRoutes } from "@photo-vault/core";

import type { Context } from "../context.ts";
import type { Router } from "../http/router.ts";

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
    const { numUpdatedRows } = await db
      .updateTable("devices")
      .set({ ...nameless, state: "revoked" })
      .where("id", "=", id)
      .where("user_id", "=", caller.userId)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) throw new AppError("notFound");
    context.hub.drop([id]);
  });

  router.handle(accountRoutes.signOut, async (_input, { deviceId }) => {
    await db.deleteFrom("devices").where("id", "=", deviceId).execute();
    context.hub.drop([deviceId]);
  });
}

/** What is left of a device that must wipe: enough to know its token, and nothing about its owner. */
const nameless = {
  user_id: null,
  name: "",
  last_seen_at: 0,
  unsynced_count: null,
  unsynced_at: null,
};
