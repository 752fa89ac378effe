import type { Changes, Copies, MessageView } from "@photo-vault/core";

import type { Context } from "../context.ts";
import type { Db } from "../db/schema.ts";
import type { Message } from "./tables.ts";

const PAGE_MESSAGES = 200;
const PAGE_CHARACTERS = 1_000_000;

export const hasEnded = (message: Message, now: number) =>
  message.copies === null || (message.expires_at ?? Infinity) <= now;

function copyIn(json: string | null, which: keyof Copies): string | null {
  return json === null ? null : (JSON.parse(json) as Copies)[which];
}

/** `brief` leaves the ciphertext out. */
export function viewOf(message: Message, userId: string, now: number, brief = false): MessageView {
  const outgoing = message.sender_id === userId;
  const place = { id: message.id, peerId: outgoing ? message.recipient_id : message.sender_id };
  if (hasEnded(message, now) || (!outgoing && message.hidden)) return { ...place, gone: true };
  const { sender_reaction: senders, recipient_reaction: recipients } = message;
  return {
    ...place,
    gone: false,
    outgoing,
    sequence: message.sequence,
    sentAt: message.sent_at,
    state: message.state,
    opened: message.opened_at !== null,
    ...(!brief && { sealed: copyIn(message.copies, outgoing ? "ownCopy" : "envelope") ?? "" }),
    myReaction: copyIn(outgoing ? senders : recipients, "ownCopy"),
    theirReaction: copyIn(outgoing ? recipients : senders, "envelope"),
  };
}

export async function readFeed(context: Context, userId: string, from: number) {
  const { db } = context;
  const feed = db.selectFrom("chat_feeds").select("position").where("user_id", "=", userId);
  // Everything up to the end read here has committed, so the two queries below agree.
  const end = (await feed.executeTakeFirst())?.position ?? 0;
  const changedAs = async (member: "sender" | "recipient") => {
    const column = `${member}_position` as const;
    const rows = await db
      .selectFrom("messages")
      .selectAll()
      .where(`${member}_id`, "=", userId)
      .where(column, ">", from)
      .where(column, "<=", end)
      .orderBy(column)
      .limit(PAGE_MESSAGES)
      .execute();
    return rows.map((message) => ({ message, position: message[column] ?? 0 }));
  };
  const changed = [...(await changedAs("sender")), ...(await changedAs("recipient"))];
  changed.sort((a, b) => a.position - b.position);

  const now = context.now();
  const page: Changes = { from, to: end, now, messages: [] };
  let characters = 0;
  for (const { message, position } of changed) {
    page.messages.push(viewOf(message, userId, now));
    characters += message.copies?.length ?? 0;
    if (page.messages.length === PAGE_MESSAGES || characters > PAGE_CHARACTERS) {
      page.to = position;
      break;
    }
  }
  return { ...page, more: page.to < end };
}

export type Step = Pick<Changes, "from" | "to">;

/**
 * Reserves `count` positions, ending at `to`, in each feed, and holds the feeds until the
 * transaction ends. Positions keep up with the clock, so that those handed out after a backup is
 * restored still lie past every device's.
 */
export async function advanceFeeds(transaction: Db, userIds: string[], count: number, now: number) {
  // One order for everyone, so two transactions never wait for each other.
  const rows = [...new Set(userIds)]
    .sort()
    .map((user_id) => ({ user_id, position: now + count, previous: 0 }));
  const feeds = await transaction
    .insertInto("chat_feeds")
    .values(rows)
    .onConflict((conflict) =>
      conflict.column("user_id").doUpdateSet((row) => ({
        previous: row.ref("chat_feeds.position"),
        position: row
          .case()
          .when("chat_feeds.position", "<", now)
          .then(row.ref("excluded.position"))
          .else(row("chat_feeds.position", "+", count))
          .end(),
      })),
    )
    .returningAll()
    .execute();
  return new Map<string, Step>(
    feeds.map((feed) => [feed.user_id, { from: feed.previous, to: feed.position }]),
  );
}
