import {
  AppError,
  fromBase64,
  hashSource,
  KEY_BYTES,
  limits,
  randomId,
  sourceOf,
  toBase64,
  withOpen,
} from "@photo-vault/core";
import type { ByteSource } from "@photo-vault/core";
import { cleanFile, inspect, renderPreview } from "@photo-vault/vault";
import type { InboxEntry, Statement } from "@photo-vault/vault";

import { contentSchema, emptyContent, isUnsent, NAME_LENGTH, reactionSchema } from "./model.ts";
import type { Attachment, Body, Content } from "./model.ts";
import type { Outbox } from "./outbox.ts";
import type { Parts } from "./take-in.ts";

export interface FileOptions {
  replyToId?: string | null;
  oneTime?: { moreSecure: boolean; inBrowser: boolean };
  /** Makes it a voice message of this length. */
  voiceMs?: number;
}

/** Above every sequence that a server gives. */
const UNSENT = 2 ** 52;
/** A recorder stops a moment after it is told to. */
const VOICE_SLACK_MS = 5000;

function kindOf(mime: string): Content["kind"] {
  if (mime.startsWith("image/")) return "photo";
  return mime.startsWith("video/") ? "video" : "file";
}

/** What the user does in a conversation. Each call resolves once it is safely queued on this device. */
export class Composer {
  readonly #parts: Parts;
  readonly #outbox: Outbox;

  constructor(parts: Parts, outbox: Outbox) {
    this.#parts = parts;
    this.#outbox = outbox;
  }

  async sendText(peerId: string, text: string, replyToId: string | null = null): Promise<string> {
    if (text.trim() === "") throw new AppError("badRequest");
    if (text.length > limits.messageLength) throw new AppError("messageTooLong");
    return this.#queue(peerId, { ...emptyContent, text, replyToId });
  }

  /** Sends the bytes as they are: `outgoingFiles` and Photo Compose have removed what they should. */
  async sendFile(
    peerId: string,
    file: { name: string; open(): Promise<ByteSource> },
    { replyToId = null, oneTime, voiceMs }: FileOptions = {},
  ): Promise<string> {
    const { vault, contacts } = this.#parts;
    const { ports, slot, signal } = vault;
    const { isSelf } = contacts.reachable(peerId);
    if ((voiceMs ?? 0) > limits.voiceMs + VOICE_SLACK_MS) throw new AppError("voiceTooLong");
    const key = ports.crypto.randomBytes(KEY_BYTES);
    const written: string[] = [];
    const store = async (source: ByteSource) => {
      const { id, size } = await slot.files.write(key, source, { signal });
      written.push(id);
      return { id, size };
    };

    try {
      const attachment = await withOpen(file.open(), async (source): Promise<Attachment> => {
        if (source.size === 0) throw new AppError("emptyFile");
        if (source.size > limits.attachmentBytes) throw new AppError("attachmentTooLarge");
        const facts = await inspect(source);
        if (oneTime && (isSelf || kindOf(facts.mime) !== "photo")) throw new AppError("badRequest");
        // Drawn from what is sent, so it never shows what an edit covered.
        const preview = oneTime || voiceMs ? null : await renderPreview(ports, source, facts);
        return {
          name: oneTime ? "" : file.name.slice(-NAME_LENGTH),
          mime: facts.mime.replace(/;.*/u, ""),
          width: facts.width,
          height: facts.height,
          durationMs: facts.durationMs || (voiceMs ?? null),
          key: oneTime ? null : toBase64(key),
          file: await store(source),
          preview: preview && (await store(sourceOf(preview.jpeg))),
        };
      });
      const kind = voiceMs ? "voice" : kindOf(attachment.mime);
      const content: Content = { ...emptyContent, kind, replyToId, attachment };
      if (!oneTime) return await this.#queue(peerId, content, written);
      const sealed = ports.files.open(slot.files.path(attachment.file.id));
      const sha256 = await withOpen(sealed, (source) => hashSource(ports.crypto, source, signal));
      const once = { ...content, oneTime: { ...oneTime, sha256 }, withheldKey: toBase64(key) };
      return await this.#queue(peerId, once, written);
    } finally {
      await slot.files.discard(written);
    }
  }

  /** A recording or a share-in. It leaves the inbox once it is queued. */
  async sendEntry(
    peerId: string,
    entry: InboxEntry,
    { clean = true, ...options }: FileOptions & { clean?: boolean } = {},
  ): Promise<string> {
    const { ports, slot, signal } = this.#parts.vault;
    const [file] = entry.files;
    if (!file) throw new AppError("emptyFile");
    const opening = slot.files.open({ id: file.id, key: fromBase64(entry.key) }, signal);
    const id = await withOpen(opening, async (source) => {
      if (source.size > limits.attachmentBytes) throw new AppError("attachmentTooLarge");
      const cleaned = clean ? await cleanFile(ports.previews, source) : undefined;
      // A camera's file name tells its make, and often the time.
      const stem = options.voiceMs ? "voice" : kindOf(cleaned?.mime ?? "");
      const name = cleaned ? `${stem}.${cleaned.extension}` : file.name;
      const open = async () => ({ ...(cleaned?.source ?? source), close: async () => {} });
      return this.sendFile(peerId, { name, open }, options);
    });
    await slot.inbox.remove(entry);
    return id;
  }

  /** Null takes the reaction back. */
  react(id: string, emoji: string | null): Promise<void> {
    const { history, contacts } = this.#parts;
    return history.inTurn(async () => {
      const message = await history.get(id);
      if (!message || isUnsent(message)) throw new AppError("notFound");
      if (emoji !== null && !reactionSchema.safeParse(emoji).success) {
        throw new AppError("badRequest");
      }
      contacts.reachable(message.peerId);
      const reacted = await history.put({ ...message, myReaction: emoji });
      await history.commit([reacted, errand(message, "react")]);
      void this.#outbox.flush(message.peerId);
    });
  }

  /** One's own message goes for both. Another's goes from this account's devices. */
  delete(id: string): Promise<void> {
    const { history } = this.#parts;
    return history.inTurn(async () => {
      const message = await history.get(id);
      if (!message) return;
      // The server is told even of an unsent one: only its answer may have been lost.
      await history.commit([errand(message, "delete")], [id]);
      void this.#outbox.flush(message.peerId);
    });
  }

  #queue(peerId: string, draft: Content & Pick<Body, "withheldKey">, fileIds: string[] = []) {
    const { vault, history, contacts } = this.#parts;
    return history.inTurn(async () => {
      const { timerSec } = contacts.reachable(peerId);
      const quoted = draft.replyToId ? await history.get(draft.replyToId) : undefined;
      if (quoted?.oneTime) throw new AppError("oneTimeOnly");
      const replyToId = quoted?.peerId === peerId ? quoted.id : null;
      const [last] = await history.latest(peerId, 1);
      const id = randomId(vault.ports.crypto);
      const queued = await history.put({
        ...contentSchema.parse({ ...draft, replyToId, timerSec }),
        withheldKey: draft.withheldKey,
        id,
        peerId,
        outgoing: true,
        sequence: Math.max(UNSENT, (last?.sequence ?? 0) + 1),
        sentAt: history.now(),
        expiresAt: null,
        state: "queued",
        opened: false,
        myReaction: null,
        theirReaction: null,
      });
      const owned = fileIds.map((fileId): Statement => [
        "INSERT INTO chat_files VALUES (?, ?, ?)",
        [id, fileId, fileId],
      ]);
      await history.commit([queued, ...owned, vault.slot.files.keep(fileIds)]);
      void this.#outbox.flush(peerId);
      return id;
    });
  }
}

function errand({ id, peerId }: { id: string; peerId: string }, kind: string): Statement {
  return ["INSERT OR REPLACE INTO chat_errands VALUES (NULL, ?, ?, ?)", [id, peerId, kind]];
}
