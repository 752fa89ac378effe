import type { z } from "zod";

import { AppError, contactsChanged, messageEvents } from "@photo-vault/core";
import type { chatCalls } from "@photo-vault/core";

import { isBlocked } from "../accounts/blocks.ts";
import { lockUser } from "../accounts/users.ts";
import { holdBlobs } from "../blobs/holds.ts";
import type { Context } from "../context.ts";
import { throttle } from "../http/throttle.ts";
import { announce, findMessage, holderOf } from "./change.ts";
import { addContacts } from "./contacts.ts";
import { advanceFeeds, viewOf } from "./feed.ts";
import type { Message } from "./tables.ts";

type Sending = z.output<typeof chatCalls.send.input>;

async function checkRecipient(context: Context, senderId: string, input: Sending) {
  const recipient = await context.db
    .selectFrom("users")
    .select(["box_key", "suspended"])
    .where("id", "=", input.peerId)
    .executeTakeFirst();
  if (!recipient || recipient.suspended) throw new AppError("contactGone");
  if (recipient.box_key !== input.boxKey) throw new AppError("keyChanged");
  const toSelf = input.peerId === senderId;
  if (toSelf ? input.withheldKey !== null : input.copies.envelope === null) {
    throw new AppError("badRequest");
  }
}

/** A blocked sender gets the same answer as any other. The message just never reaches the feed. */
export async function sendMessage(context: Context, senderId: string, input: Sending) {
  const { id, peerId, blobIds, timerSec } = input;
  await throttle(context, "message", senderId);
  await checkRecipient(context, senderId, input);

  const stored = await context.db.transaction().execute(async (transaction) => {
    const now = context.now();
    if (blobIds.length > 0) await lockUser(transaction, senderId);
    const steps = await advanceFeeds(transaction, [senderId, peerId], 1, now);
    const blocked = await isBlocked(transaction, senderId, peerId);
    const [mine = 0, theirs = 0] = [steps.get(senderId)?.to, steps.get(peerId)?.to];
    const delivers = !blocked && peerId !== senderId;
    const message: Message = {
      id,
      sender_id: senderId,
      recipient_id: peerId,
      sender_position: mine,
      recipient_position: delivers ? theirs : null,
      sequence: Math.max(mine, theirs),
      copies: JSON.stringify(blocked ? { ...input.copies, envelope: null } : input.copies),
      sender_reaction: null,
      recipient_reaction: null,
      state: "sent",
      hidden: Number(blocked),
      sent_at: now,
      expires_at: timerSec && now + timerSec * 1000,
      withheld_key: blocked ? null : input.withheldKey,
      claim: null,
      opened_at: null,
    };
    const { numInsertedOrUpdatedRows } = await transaction
      .insertInto("messages")
      .values(message)
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirstOrThrow();
    if (!numInsertedOrUpdatedRows) {
      const earlier = await findMessage(transaction, id);
      if (earlier?.sender_id !== senderId) throw new AppError("forbidden");
      return { steps, message: earlier, fresh: [], met: [] };
    }

    const hold = { holder: holderOf(id), ownerId: senderId, blobIds, free: true };
    if (blobIds.length > 0 && !(await holdBlobs(transaction, hold))) throw new AppError("notFound");
    const pairs: [string, string][] = [[senderId, peerId]];
    if (delivers) pairs.push([peerId, senderId]);
    return { steps, message, fresh: [message], met: await addContacts(transaction, pairs, now) };
  });

  context.hub.send(stored.met, contactsChanged, {});
  announce(context, messageEvents.new, stored.steps, stored.fresh);
  return viewOf(stored.message, senderId, context.now(), true);
}
