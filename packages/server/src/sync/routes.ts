import { recordRoutes, vaultEvents } from "@photo-vault/core";

import { removeDoomed } from "../blobs/deletion.ts";
import type { Context } from "../context.ts";
import type { Router } from "../http/router.ts";
import { readFeed } from "./feed.ts";
import { confirmRecords, pushChanges } from "./records.ts";

export function serveSync(router: Router, context: Context): void {
  router.handle(recordRoutes.push, async ({ changes }, { userId, deviceId }) => {
    const { results, freed } = await pushChanges(context, userId, changes);
    if (results.some((result) => result.outcome === "accepted")) {
      context.hub.send([userId], vaultEvents.recordsChanged, {}, deviceId);
    }
    if (freed) await removeDoomed(context);
    return { results };
  });

  router.handle(recordRoutes.changes, ({ cursor }, { userId }) =>
    readFeed(context.db, userId, cursor),
  );

  router.handle(recordRoutes.confirm, async ({ ids }, { userId }) => ({
    userId,
    records: await confirmRecords(context, userId, ids),
  }));
}
