import { AppError } from "@photo-vault/core";
import type { MessageView } from "@photo-vault/core";
import type { Statement } from "@photo-vault/vault";

import type { AccountVault } from "./base.ts";
import type { Contact, Contacts } from "./contacts.ts";
import { unreadableBody } from "./history.ts";
import type { History } from "./history.ts";
import { contentSchema, reactionSchema } from "./model.ts";
import type { Content, Message } from "./model.ts";
import { openCopy } from "./sealing.ts";

type Standing = Extract<MessageView, { gone: false }>;

export interface Parts {
  vault: AccountVault;
  history: History;
  contacts: Contacts;
}

async function contentOf(vault: AccountVault, view: Standing, peer: Contact): Promise<Content> {
  // Only the feed has the ciphertext of a message that an event merely changes.
  if (view.sealed === undefined) throw new AppError("notFound");
  const binding = { what: "message", id: view.id, peer } as const;
  const opened = await openCopy(vault, binding, view.outgoing ? "me" : "peer", view.sealed);
  return contentSchema.safeParse(opened).data ?? unreadableBody;
}

async function reactionOf(vault: AccountVault, view: Standing, peer: Contact, by: "me" | "peer") {
  const sealed = by === "me" ? view.myReaction : view.theirReaction;
  if (sealed === null || (by === "peer" && peer.keyChanged)) return null;
  const opened = await openCopy(vault, { what: "reaction", id: view.id, peer }, by, sealed);
  return reactionSchema.safeParse(opened).data ?? null;
}

/** The timer is the one that the sender signed, so the server cannot prolong it. */
export function placed(view: Standing, { timerSec }: Content) {
  const { id, peerId, outgoing, sequence, sentAt, state, opened } = view;
  const expiresAt = timerSec && sentAt + timerSec * 1000;
  return { id, peerId, outgoing, sequence, sentAt, expiresAt, state, opened };
}

/**
 * Stores messages as the server has them, in one commit with `also`. Taking the same in twice
 * changes nothing. Returns the new ones that nobody has read. Call it in the history's turn.
 */
export async function takeIn(
  { vault, history, contacts }: Parts,
  views: readonly MessageView[],
  also: Statement,
): Promise<Message[]> {
  const known = await history.all(views.map(({ id }) => id));
  const errands = await vault.slot.db.query<{ message_id: string; kind: string }>(
    "SELECT message_id, kind FROM chat_errands",
  );
  const waiting = new Map(errands.map((errand) => [errand.message_id, errand.kind]));
  const [statements, removed, spent] = [[also], [] as string[], [] as string[]];
  const arrived: Message[] = [];

  for (const view of views) {
    const [before, peer] = [known.get(view.id), contacts.get(view.peerId)];
    if (view.gone) removed.push(view.id);
    if (view.gone || !peer || waiting.get(view.id) === "delete") continue;
    // It waits on the server until the user accepts the new keys.
    if (!before && !view.outgoing && peer.keyChanged) continue;
    if (before && (before.peerId !== view.peerId || before.outgoing !== view.outgoing)) continue;

    const content = contentSchema.parse(before ?? (await contentOf(vault, view, peer)));
    const message: Message = {
      ...content,
      ...placed(view, content),
      opened: view.opened || (before?.opened ?? false),
      myReaction: waiting.has(view.id)
        ? (before?.myReaction ?? null)
        : await reactionOf(vault, view, peer, "me"),
      theirReaction: await reactionOf(vault, view, peer, "peer"),
    };
    const incoming = !view.outgoing;
    if (incoming && view.state !== "read") {
      message.state = before?.state === "read" ? "read" : "delivered";
      if (!before) arrived.push(message);
    }
    if (message.oneTime && (message.opened || view.outgoing)) spent.push(view.id);
    statements.push(await history.put(message, incoming && view.state === "sent"));
  }
  await history.commit(statements, removed, spent);
  return arrived;
}
