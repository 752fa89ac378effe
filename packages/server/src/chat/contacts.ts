import { AppError, contactRoutes, contactsChanged, messageEvents } from "@photo-vault/core";

import { personOf } from "../accounts/people.ts";
import { findUser } from "../accounts/users.ts";
import type { Context } from "../context.ts";
import type { Db } from "../db/schema.ts";
import type { Router } from "../http/router.ts";
import { throttle } from "../http/throttle.ts";
import { changeMessages } from "./change.ts";
import { advanceFeeds } from "./feed.ts";

const DROP_BATCH = 200;

/** Returns the owners for whom the contact is new. */
export async function addContacts(db: Db, pairs: [owner: string, contact: string][], now: number) {
  const added = await db
    .insertInto("contacts")
    .values(pairs.map(([owner_id, contact_id]) => ({ owner_id, contact_id, added_at: now })))
    .onConflict((conflict) => conflict.doNothing())
    .returning("owner_id")
    .execute();
  return added.map((row) => row.owner_id);
}

async function dropPending(context: Context, sender_id: string, recipient_id: string) {
  const pending = context.db
    .selectFrom("messages")
    .select("id")
    .where((row) => row.and({ sender_id, recipient_id, state: "sent", hidden: 0 }))
    .limit(DROP_BATCH);
  for (;;) {
    const ids = (await pending.execute()).map(({ id }) => id);
    if (ids.length === 0) return;
    await changeMessages(context, messageEvents.deleted, { sender_id, recipient_id }, ids, (each) =>
      each.state === "sent" ? { hidden: 1 } : undefined,
    );
  }
}

export function serveContacts(router: Router, context: Context): void {
  const { db, hub } = context;

  async function meet(ownerId: string, contactId: string): Promise<void> {
    if (!(await findUser(db, "id", contactId))) throw new AppError("contactGone");
    await addContacts(db, [[ownerId, contactId]], context.now());
  }

  router.handle(contactRoutes.list, async (_input, { userId }) => {
    const rows = await db
      .selectFrom("contacts")
      .innerJoin("users", "users.id", "contact_id")
      .leftJoin("blocks", (join) =>
        join.onRef("blocker_id", "=", "owner_id").onRef("blocked_id", "=", "contact_id"),
      )
      .select(["users.id", "username", "box_key", "signing_key", "settings", "blocked_id"])
      .where("owner_id", "=", userId)
      .execute();
    const contacts = rows.map((row) => ({
      person: personOf(row),
      blocked: row.blocked_id !== null,
      settings: row.settings,
    }));
    return { contacts };
  });

  router.handle(contactRoutes.add, async ({ username }, { userId, deviceId }) => {
    await throttle(context, "lookUp", userId);
    const user = await findUser(db, "username", username);
    if (!user || user.suspended) throw new AppError("noSuchUser");
    await addContacts(db, [[userId, user.id]], context.now());
    hub.send([userId], contactsChanged, {}, deviceId);
    return personOf(user);
  });

  router.handle(contactRoutes.configure, async (input, { userId, deviceId }) => {
    await meet(userId, input.userId);
    await db
      .updateTable("contacts")
      .set({ settings: input.settings })
      .where((row) => row.and({ owner_id: userId, contact_id: input.userId }))
      .execute();
    hub.send([userId], contactsChanged, {}, deviceId);
  });

  router.handle(contactRoutes.block, async (input, { userId, deviceId }) => {
    if (input.userId === userId) throw new AppError("badRequest");
    await meet(userId, input.userId);
    const pair = { blocker_id: userId, blocked_id: input.userId };
    if (input.blocked) {
      await db.transaction().execute(async (transaction) => {
        // Holding the feed makes a send that is under way either pending or blocked.
        await advanceFeeds(transaction, [userId], 1, context.now());
        await transaction
          .insertInto("blocks")
          .values({ ...pair, created_at: context.now() })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      });
      await dropPending(context, input.userId, userId);
    } else {
      await db
        .deleteFrom("blocks")
        .where((row) => row.and(pair))
        .execute();
    }
    hub.send([userId], contactsChanged, {}, deviceId);
  });
}
