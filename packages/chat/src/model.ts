import { z } from "zod";

import { idSchema, limits, sha256Schema, timerSchema } from "@photo-vault/core";
import type { ErrorCode } from "@photo-vault/core";

export const NAME_LENGTH = 255;

const blobSchema = z.object({ id: idSchema, size: z.int().min(1).max(limits.attachmentBytes) });
export type Blob = z.infer<typeof blobSchema>;

const measure = z.number().min(0).nullable();

const attachmentSchema = z.object({
  name: z.string().max(NAME_LENGTH),
  mime: z.string().regex(/^[\w.+-]{1,100}\/[\w.+-]{1,100}$/u),
  width: measure,
  height: measure,
  durationMs: measure,
  /** Opens the file and its preview. Null for a one-time photo. */
  key: z.base64().length(44).nullable(),
  file: blobSchema,
  preview: blobSchema.nullable(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

/** What is sealed. It comes from another person's device, so its shape is checked. */
export const contentSchema = z.object({
  kind: z.enum(["text", "photo", "video", "voice", "file", "unreadable"]),
  text: z.string().max(limits.messageLength),
  replyToId: idSchema.nullable(),
  timerSec: timerSchema,
  attachment: attachmentSchema.nullable(),
  oneTime: z
    .object({
      moreSecure: z.boolean(),
      /** Whether it may open where screenshots cannot be blocked. */
      inBrowser: z.boolean(),
      /** Of the ciphertext, which is checked before the one opening is claimed. */
      sha256: sha256Schema,
    })
    .nullable(),
});
export type Content = z.infer<typeof contentSchema>;

export const emptyContent: Content = {
  kind: "text",
  text: "",
  replyToId: null,
  timerSec: null,
  attachment: null,
  oneTime: null,
};

export const reactionChoices = ["❤️", "👍", "😂", "😮", "😢", "🙏"] as const;
export const reactionSchema = z.emoji().max(32);

/** The part of a message that rests sealed on the device. */
export interface Body extends Content {
  myReaction: string | null;
  theirReaction: string | null;
  /** Why it was not sent. */
  error?: ErrorCode;
  /** A one-time photo's key, until it is sent. */
  withheldKey?: string;
}

export interface MessageRow {
  id: string;
  peerId: string;
  outgoing: boolean;
  /** Orders a conversation. Messages that are not sent yet come last. */
  sequence: number;
  sentAt: number;
  /** In the server's time. */
  expiresAt: number | null;
  state: "queued" | "failed" | "sent" | "delivered" | "read";
  opened: boolean;
}

export type Message = MessageRow & Body;

export const isUnsent = ({ state }: MessageRow) => state === "queued" || state === "failed";

export const wallpapers = ["plain", "dots", "grid", "waves"] as const;
export const bubbleColours = ["theme", "blue", "green", "plum", "rust"] as const;

/** Each person's own choices for one conversation. Their other devices follow. */
export const settingsSchema = z.object({
  wallpaper: z.enum(wallpapers).catch("plain"),
  bubbleColour: z.enum(bubbleColours).catch("theme"),
  timerSec: timerSchema.catch(null),
});
export type ConversationSettings = z.infer<typeof settingsSchema>;
