import { AppError, chatCalls, chatRoutes, messageEvents } from "@photo-vault/core";

import { isBlocked } from "../accounts/blocks.ts";
import type { Context } from "../context.ts";
import type { Router } from "../http/router.ts";
import { serveAttachments } from "./attachments.ts";
import { changeMessages, erased, findMessage } from "./change.ts";
import { serveContacts } from "./contacts.ts";
import { hasEnded, readFeed, viewOf } from "./feed.ts";
import { serveSending } from "./send.ts";

const CLAIM_MS = 60_000;

async function eraseExpired(context: Context): Promise<void> {
  const { db } = context;
  const expired = db
    .selectFrom("messages")
    .select(["id", "sender_id", "recipient_id"])
    .where("expires_at", "<=", context.now())
    .limit(500);
  for (let batch; (batch = await expired.execute()).length > 0;) {
    for (const message of batch) {
      await changeMessages(context, messageEvents.deleted, message, [message.id], () => erased);
    }
  }
  await db
    .updateTable("messages")
    .set({ claim: null, withheld_key: null })
    .where("claim", "is not", null)
    .where("opened_at", "<=", context.now() - CLAIM_MS)
    .execute();
}

export function serveChat(router: Router, context: Context): void {
  const { db } = context;
  serveContacts(router, context);
  serveAttachments(router, context);
  serveSending(router, context);
  context.sweeps.push(() => eraseExpired(context));

  /** Someone else's message gets the same answer as one that does not exist. */
  async function shownTo(userId: string, id: string) {
    const message = await findMessage(db, id);
    const isMember = message?.sender_id === userId || message?.recipient_id === userId;
    if (!isMember || viewOf(message, userId, context.now(), true).gone) {
      throw new AppError("notFound");
    }
    return message;
  }

  router.handle(chatRoutes.feed, ({ from }, { userId }) => readFeed(context, userId, from));

  router.listen(chatCalls.react, async ({ id, copies }, { userId }) => {
    const message = await shownTo(userId, id);
    const outgoing = message.sender_id === userId;
    const blocked = await isBlocked(
      db,
      userId,
      outgoing ? message.recipient_id : message.sender_id,
    );
    const reaction = copies && JSON.stringify(blocked ? { ...copies, envelope: null } : copies);
    const change = outgoing ? { sender_reaction: reaction } : { recipient_reaction: reaction };
    await changeMessages(context, messageEvents.reaction, message, [id], (each) =>
      each.copies === null ? undefined : change,
    );
  });

  router.listen(chatCalls.delete, async ({ id }, { userId }) => {
    const message = await shownTo(userId, id);
    const change = message.sender_id === userId ? erased : { hidden: 1 };
    await changeMessages(context, messageEvents.deleted, message, [id], () => change);
  });

  router.listen(chatCalls.receipt, async ({ peerId, ids, state }, { userId }) => {
    const named = db.selectFrom("messages").select(["sender_id", "recipient_id"]);
    const members = (await named.where("id", "in", ids).execute()).find(
      (each) => each.sender_id === peerId && each.recipient_id === userId,
    );
    if (!members) return;
    await changeMessages(context, messageEvents.receipt, members, ids, (each) =>
      each.hidden || each.state === "read" || each.state === state ? undefined : { state },
    );
  });

  router.listen(chatCalls.openPhoto, async ({ id, claim }, { userId }) => {
    const message = await shownTo(userId, id);
    if (message.recipient_id !== userId) throw new AppError("forbidden");
    const now = context.now();
    const [after] = await changeMessages(context, messageEvents.opened, message, [id], (each) =>
      each.withheld_key && each.opened_at === null && !hasEnded(each, now)
        ? { opened_at: now, claim }
        : undefined,
    );
    if (!after || after.opened_at === null) throw new AppError("notFound");
    if (after.claim !== claim || !after.withheld_key || now - after.opened_at > CLAIM_MS) {
      throw new AppError("alreadyOpened");
    }
    return { withheldKey: after.withheld_key };
  });
}
