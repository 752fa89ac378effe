import { accountRoutes } from "@photo-vault/core";

import { deleteAllBlobs, removeDoomed } from "../blobs/deletion.ts";
import type { Context } from "../context.ts";
import type { Router } from "../http/router.ts";
import { orderWipe } from "./devices.ts";
import { withPassword } from "./passwords.ts";

export function serveAccountDeletion(router: Router, context: Context): void {
  router.handle(accountRoutes.delete, async ({ password }, { userId }) => {
    const devices = await withPassword(context, userId, password, async (transaction) => {
      for (const farewell of context.farewells) await farewell(transaction, userId);
      await deleteAllBlobs(transaction, userId);
      const wiped = await orderWipe(transaction, userId, "accountDeleted").execute();
      await transaction.deleteFrom("users").where("id", "=", userId).execute();
      return wiped;
    });
    context.hub.drop(devices.map((device) => device.id));
    await removeDoomed(context);
  });
}
