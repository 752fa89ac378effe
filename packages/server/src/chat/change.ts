import type { messageEvents } from "@photo-vault/core";

import { removeDoomed } from "../blobs/deletion.ts";
import { releaseBlobs } from "../blobs/holds.ts";
import type { Context } from "../context.ts";
import type { Db } from "../db/schema.ts";
import { advanceFeeds, viewOf } from "./feed.ts";
import type { Step } from "./feed.ts";
import type { Message } from "./tables.ts";

type MessageEvent = (typeof messageEvents)[keyof typeof messageEvents];

export const holderOf = (messageId: string) => `message/${messageId}`;

export const findMessage = (db: Db, id: string) =>
  db.selectFrom("messages").selectAll().where("id", "=", id).executeTakeFirst();

/** What is left of a deleted or expired message. */
export const erased = {
  copies: null,
  sender_reaction: null,
  recipient_reaction: null,
  expires_at: null,
  withheld_key: null,
  claim: null,
} satisfies Partial<Message>;

/** Tells each member's devices. Call it after the commit. */
export function announce(
  context: Context,
  event: MessageEvent,
  steps: Map<string, Step>,
  messages: Message[],
): void {
  const now = context.now();
  const brief = event.event !== "message:new";
  for (const [userId, step] of steps) {
    const isInFeed = ({ sender_id, recipient_id, recipient_position }: Message) =>
      sender_id === userId || (recipient_id === userId && recipient_position !== null);
    const views = messages.filter(isInFeed).map((message) => viewOf(message, userId, now, brief));
    context.hub.send([userId], event, { ...step, now, messages: views });
  }
}

/**
 * The one way that stored messages change. All are from one sender to one recipient. `decide` sees
 * each as it is under the feeds' lock, and returns nothing to leave it. Returns them as they end up.
 */
export async function changeMessages(
  context: Context,
  event: MessageEvent,
  { sender_id, recipient_id }: Pick<Message, "sender_id" | "recipient_id">,
  ids: string[],
  decide: (message: Message) => Partial<Message> | undefined,
): Promise<Message[]> {
  const changed: Message[] = [];
  let released = false;
  const { steps, found } = await context.db.transaction().execute(async (transaction) => {
    const members = [sender_id, recipient_id];
    const steps = await advanceFeeds(transaction, members, ids.length, context.now());
    const found = await transaction
      .selectFrom("messages")
      .selectAll()
      .where("id", "in", ids)
      .execute()
      .then((rows) =>
        rows.filter((row) => row.sender_id === sender_id && row.recipient_id === recipient_id),
      );
    for (const [index, message] of found.entries()) {
      const change = decide(message);
      if (!change) continue;
      const positionFor = (userId: string) => (steps.get(userId)?.to ?? 0) - index;
      const update = {
        ...change,
        sender_position: positionFor(sender_id),
        recipient_position: message.recipient_position && positionFor(recipient_id),
      };
      await transaction.updateTable("messages").set(update).where("id", "=", message.id).execute();
      if (change.copies === null || change.opened_at) {
        await releaseBlobs(transaction, holderOf(message.id));
        released = true;
      }
      changed.push(Object.assign(message, update));
    }
    return { steps, found };
  });
  if (released) await removeDoomed(context);
  announce(context, event, steps, changed);
  return found;
}
