import type { z } from "zod";

import { AppError, chatCalls, contactsChanged, messageEvents } from "@photo-vault/core";

import { lockUser } from "../accounts/users.ts";
import { holdBlobs } from "../blobs/holds.ts";
import type { Context } from "../context.ts";
import type { Db } from "../db/schema.ts";
import type { Router } from "../http/router.ts";
import { throttle } from "../http/throttle.ts";
import { batched } from "./batched.ts";
import { announce, findMessage, holderOf } from "./change.ts";
import { addContacts } from "./contacts.ts";
import { advanceFeeds, viewOf } from "./feed.ts";
import type { Message } from "./tables.ts";

type Sending = z.output<typeof chatCalls.send.input> & { senderId: string };

async function refusalsOf(db: Db, sendings: Sending[]): Promise<(AppError | undefined)[]> {
  const peerIds = sendings.map(({ peerId }) => peerId);
  const users = db.selectFrom("users").select(["id", "box_key"]).where("suspended", "=", 0);
  const recipients = await users.where("id", "in", peerIds).execute();
  const keys = new Map(recipients.map((user) => [user.id, user.box_key]));
  return sendings.map(({ senderId, peerId, boxKey, copies, withheldKey }) => {
    if (!keys.has(peerId)) return new AppError("contactGone");
    if (keys.get(peerId) !== boxKey) return new AppError("keyChanged");
    const fits = peerId === senderId ? withheldKey === null : copies.envelope !== null;
    return fits ? undefined : new AppError("badRequest");
  });
}

async function blockedAmong(db: Db, sendings: Sending[]) {
  const blockers = sendings.map(({ peerId }) => peerId);
  const blocks = await db
    .selectFrom("blocks")
    .selectAll()
    .where("blocker_id", "in", blockers)
    .execute();
  const pairs = new Set(blocks.map((block) => block.blocker_id + block.blocked_id));
  return ({ peerId, senderId }: Sending) => pairs.has(peerId + senderId);
}

/** A blocked sender's message is stored like any other. It just never enters the recipient's feed. */
function rowOf(
  sending: Sending,
  blocked: boolean,
  now: number,
  placeIn: (userId: string) => number,
) {
  const { id, senderId, peerId, copies, timerSec } = sending;
  return {
    id,
    sender_id: senderId,
    recipient_id: peerId,
    sender_position: placeIn(senderId),
    recipient_position: blocked || peerId === senderId ? null : placeIn(peerId),
    sequence: Math.max(placeIn(senderId), placeIn(peerId)),
    copies: JSON.stringify(blocked ? { ...copies, envelope: null } : copies),
    sender_reaction: null,
    recipient_reaction: null,
    state: "sent",
    hidden: Number(blocked),
    sent_at: now,
    expires_at: timerSec && now + timerSec * 1000,
    withheld_key: blocked ? null : sending.withheldKey,
    claim: null,
    opened_at: null,
  } satisfies Message;
}

/** Returns the messages that are new. Throws `notFound` if any lacks an attachment. */
async function store(context: Context, sendings: Sending[]): Promise<Message[]> {
  const attaching = sendings.filter(({ blobIds }) => blobIds.length > 0);
  const { steps, fresh, met } = await context.db.transaction().execute(async (transaction) => {
    const now = context.now();
    for (const { senderId } of attaching) await lockUser(transaction, senderId);
    const members = sendings.flatMap(({ senderId, peerId }) => [senderId, peerId]);
    const steps = await advanceFeeds(transaction, members, sendings.length, now);
    const isBlocked = await blockedAmong(transaction, sendings);
    const rows = sendings.map((sending, index) => {
      const behind = sendings.length - 1 - index;
      return rowOf(sending, isBlocked(sending), now, (id) => (steps.get(id)?.to ?? 0) - behind);
    });
    const inserted = await transaction
      .insertInto("messages")
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .returning("id")
      .execute();
    const newIds = new Set(inserted.map(({ id }) => id));
    for (const { id, senderId: ownerId, blobIds } of attaching) {
      const hold = { holder: holderOf(id), ownerId, blobIds, free: true };
      if (newIds.has(id) && !(await holdBlobs(transaction, hold))) throw new AppError("notFound");
    }

    const fresh = rows.filter(({ id }) => newIds.has(id));
    const pairs: [string, string][] = [];
    for (const { sender_id, recipient_id, recipient_position } of fresh) {
      pairs.push([sender_id, recipient_id]);
      if (recipient_position !== null) pairs.push([recipient_id, sender_id]);
    }
    return {
      steps,
      fresh,
      met: pairs.length > 0 ? await addContacts(transaction, pairs, now) : [],
    };
  });
  context.hub.send(met, contactsChanged, {});
  announce(context, messageEvents.new, steps, fresh);
  return fresh;
}

/** Answers each with its message as it is stored, now or by an earlier try, or with its refusal. */
async function sendAll(context: Context, sendings: Sending[]): Promise<(Message | AppError)[]> {
  const refusals = await refusalsOf(context.db, sendings);
  const ids = sendings.map(({ id }) => id);
  const earlier = await context.db
    .selectFrom("messages")
    .select("id")
    .where("id", "in", ids)
    .execute();
  const taken = new Set(earlier.map(({ id }) => id));
  const accepted = sendings.filter(({ id }, index) => !refusals[index] && !taken.has(id));
  const once = [...new Map(accepted.map((sending) => [sending.id, sending])).values()];
  const fresh = once.length > 0 ? await store(context, once) : [];
  const stored = new Map(fresh.map((message) => [message.id, message]));
  return Promise.all(
    sendings.map(async ({ id, senderId }, index) => {
      if (refusals[index]) return refusals[index];
      const message = stored.get(id) ?? (await findMessage(context.db, id));
      return message?.sender_id === senderId ? message : new AppError("forbidden");
    }),
  );
}

export function serveSending(router: Router, context: Context): void {
  const sendWithOthers = batched<Sending, Message>((sendings) => sendAll(context, sendings));

  /** A missing attachment undoes its whole transaction, so that one is not shared. */
  async function sendAlone(sending: Sending): Promise<Message> {
    const [outcome = new AppError("serverFault")] = await sendAll(context, [sending]);
    if (outcome instanceof AppError) throw outcome;
    return outcome;
  }

  router.listen(chatCalls.send, async (input, { userId }) => {
    await throttle(context, "message", userId);
    const send = input.blobIds.length > 0 ? sendAlone : sendWithOthers;
    return viewOf(await send({ ...input, senderId: userId }), userId, context.now(), true);
  });
}
