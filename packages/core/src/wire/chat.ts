import { z } from "zod";

import { usernameSchema } from "../account-forms.ts";
import { limits } from "../limits.ts";
import { sealedSize } from "../sealed-file.ts";
import type { LiveCall, LiveEvent } from "./live.ts";
import { personSchema } from "./people.ts";
import { idSchema, nothing, route } from "./route.ts";

export const timerChoices = [30, 300, 3600, 86_400, 604_800] as const;
export const timerSchema = z.literal(timerChoices).nullable();
export type Timer = z.infer<typeof timerSchema>;

export const RECEIPT_BATCH = 100;

/** Room for the longest text, with every character escaped. */
const SEALED_MESSAGE_LENGTH = limits.messageLength * 9;
const shortSealed = z.base64().max(1024);

/** One value sealed twice. A note to self has no envelope. */
const copiesOf = (sealed: typeof shortSealed) =>
  z.object({ envelope: sealed.nullable(), ownCopy: sealed });
export type Copies = z.infer<ReturnType<typeof copiesOf>>;

const placeSchema = z.object({ id: idSchema, peerId: idSchema });

const standingSchema = placeSchema.extend({
  gone: z.literal(false),
  outgoing: z.boolean(),
  /** Orders a conversation. */
  sequence: z.int(),
  sentAt: z.int(),
  state: z.enum(["sent", "delivered", "read"]),
  opened: z.boolean(),
  /** This account's copy. Events that only change a known message leave it out. */
  sealed: z.string().optional(),
  myReaction: z.string().nullable(),
  theirReaction: z.string().nullable(),
});

/** A message as it stands now, seen by one of its two members. */
const messageViewSchema = z.discriminatedUnion("gone", [
  placeSchema.extend({ gone: z.literal(true) }),
  standingSchema,
]);
export type MessageView = z.infer<typeof messageViewSchema>;

/** What changed in one account's feed between two positions. */
const changesSchema = z.object({
  from: z.int(),
  to: z.int(),
  now: z.int(),
  messages: z.array(messageViewSchema),
});
export type Changes = z.infer<typeof changesSchema>;

export const chatCalls = {
  /** Repeating an id stores nothing and gets the same message back. */
  send: {
    event: "message:send",
    input: placeSchema.extend({
      /** The key that it was sealed to. Another than the recipient's is refused with `keyChanged`. */
      boxKey: z.string().max(64),
      copies: copiesOf(z.base64().max(SEALED_MESSAGE_LENGTH)),
      blobIds: z.array(idSchema).max(2),
      timerSec: timerSchema,
      /** A one-time photo's key, which only `photo:open` gives out. */
      withheldKey: shortSealed.nullable(),
    }),
    reply: messageViewSchema,
  },
  react: {
    event: "reaction",
    input: z.object({ id: idSchema, copies: copiesOf(shortSealed).nullable() }),
    reply: nothing,
  },
  /** The sender deletes for both, the recipient for themselves. */
  delete: { event: "message:delete", input: z.object({ id: idSchema }), reply: nothing },
  /** Only the first claim gets the key. It may ask again for a minute, in case the answer is lost. */
  openPhoto: {
    event: "photo:open",
    input: z.object({ id: idSchema, claim: idSchema }),
    reply: z.object({ withheldKey: z.string() }),
  },
  receipt: {
    event: "receipt",
    input: z.object({
      peerId: idSchema,
      ids: z.array(idSchema).min(1).max(RECEIPT_BATCH),
      state: z.enum(["delivered", "read"]),
    }),
    reply: nothing,
  },
} satisfies Record<string, LiveCall>;

export const messageEvents = {
  new: { event: "message:new", payload: changesSchema },
  reaction: { event: "reaction", payload: changesSchema },
  deleted: { event: "message:delete", payload: changesSchema },
  opened: { event: "photo:open", payload: changesSchema },
  receipt: { event: "receipt", payload: changesSchema },
} satisfies Record<string, LiveEvent>;

export const contactsChanged = { event: "contacts:changed", payload: nothing } satisfies LiveEvent;

export const chatRoutes = {
  feed: route({
    path: "/api/chat/feed",
    access: "account",
    input: z.object({ from: z.int().min(0) }),
    reply: changesSchema.extend({ more: z.boolean() }),
  }),
  /** As reserving for the vault, but against `limits.allAttachmentsBytes` and not the quota. */
  reserve: route({
    path: "/api/chat/reserve",
    access: "account",
    input: z.object({ id: idSchema, size: z.int().min(1).max(sealedSize(limits.attachmentBytes)) }),
    reply: z.object({ missing: z.array(z.int()) }),
  }),
};

export const contactRoutes = {
  list: route({
    path: "/api/contacts/list",
    access: "account",
    input: nothing,
    reply: z.object({
      contacts: z.array(
        z.object({ person: personSchema, blocked: z.boolean(), settings: z.string().nullable() }),
      ),
    }),
  }),
  add: route({
    path: "/api/contacts/add",
    access: "account",
    input: z.object({ username: usernameSchema }),
    reply: personSchema,
  }),
  /** A conversation's wallpaper, colour and timer, sealed by the account key. */
  configure: route({
    path: "/api/contacts/configure",
    access: "account",
    input: z.object({ userId: idSchema, settings: shortSealed }),
    reply: nothing,
  }),
  block: route({
    path: "/api/contacts/block",
    access: "account",
    input: z.object({ userId: idSchema, blocked: z.boolean() }),
    reply: nothing,
  }),
};
