import pLimit from "p-limit";

import {
  AppError,
  chatRoutes,
  codeOf,
  fromBase64,
  openSealedFile,
  pieceCount,
  sealedSize,
  withOpen,
} from "@photo-vault/core";
import type { ByteSource } from "@photo-vault/core";
import { pieceSender, remoteSource } from "@photo-vault/vault";

import type { Blob, Message } from "./model.ts";
import type { Parts } from "./take-in.ts";

/** Moves messages' files between the server and this device, where they rest sealed. */
export class Attachments {
  readonly #parts: Parts;
  readonly #send: ReturnType<typeof pieceSender>;
  readonly #downloads = new Map<string, Promise<string>>();
  readonly #limit = pLimit(3);
  /** Blobs of which the server may hold a wrong piece, so that all are sent again. */
  readonly #doubted = new Set<string>();

  constructor(parts: Parts) {
    this.#parts = parts;
    this.#send = pieceSender(parts.vault.ports.crypto, parts.vault.account.api);
  }

  /** Goes on where an earlier try stopped. Returns the blobs' ids. */
  async upload({ attachment }: Message): Promise<string[]> {
    const { account, ports, slot, signal } = this.#parts.vault;
    const blobs = [attachment?.file, attachment?.preview].filter((blob) => !!blob);
    for (const { id, size: plainSize } of blobs) {
      const blob = { id, size: sealedSize(plainSize) };
      const { missing } = await account.api.call(chatRoutes.reserve, blob, signal);
      const all = Array.from({ length: pieceCount(blob.size) }, (_, index) => index);
      const open = () => ports.files.open(slot.files.path(id));
      await this.#send(blob, this.#doubted.has(id) ? all : missing, open).catch((error) => {
        if (codeOf(error) === "damaged") this.#doubted.add(id);
        throw error;
      });
    }
    return blobs.map(({ id }) => id);
  }

  /** The plain bytes, downloaded first if they are not here. A one-time photo has no key for this. */
  async open(message: Message, which: "file" | "preview" = "file"): Promise<ByteSource> {
    const { ports, signal } = this.#parts.vault;
    const { attachment, oneTime } = message;
    if (oneTime) throw new AppError("oneTimeOnly");
    const blob = attachment?.[which];
    if (!blob || !attachment.key) throw new AppError("notFound");
    const key = fromBase64(attachment.key);
    return this.keptCopy(message.id, blob, key, (remote) =>
      openSealedFile(ports.crypto, { id: blob.id, key }, remote, signal),
    );
  }

  /** What `unwrap` makes of a blob on the server, kept here under `key` until its message goes. */
  async keptCopy(
    messageId: string,
    blob: Blob,
    key: Uint8Array,
    unwrap: (remote: ByteSource) => Promise<ByteSource>,
  ): Promise<ByteSource> {
    const { slot, signal } = this.#parts.vault;
    const name = `${messageId}/${blob.id}`;
    const fetching =
      this.#downloads.get(name) ??
      this.#fetch(messageId, blob, key, unwrap).finally(() => this.#downloads.delete(name));
    this.#downloads.set(name, fetching);
    return slot.files.open({ id: await fetching, key }, signal);
  }

  async #fetch(
    messageId: string,
    blob: Blob,
    key: Uint8Array,
    unwrap: (remote: ByteSource) => Promise<ByteSource>,
  ): Promise<string> {
    const { vault, history } = this.#parts;
    const { account, slot, signal } = vault;
    const [here] = await slot.db.query<{ file_id: string }>(
      "SELECT file_id FROM chat_files WHERE message_id = ? AND blob_id = ?",
      [messageId, blob.id],
    );
    if (here) return here.file_id;

    // The file gets an id of our own: one that the sender chose could name a file of the vault.
    const { id } = await this.#limit(() => {
      const getPiece = (index: number) => account.api.getPiece(blob.id, index, signal);
      const remote = remoteSource(sealedSize(blob.size), getPiece);
      return withOpen(unwrap(remote), (source) => slot.files.write(key, source, { signal }));
    });
    try {
      await history.inTurn(async () => {
        const message = await history.get(messageId);
        if (!message) throw new AppError("notFound");
        if (message.opened) throw new AppError("alreadyOpened");
        await slot.db.commit([
          ["INSERT INTO chat_files VALUES (?, ?, ?)", [messageId, blob.id, id]],
          slot.files.keep([id]),
        ]);
      });
    } finally {
      await slot.files.discard([id]);
    }
    return id;
  }
}
