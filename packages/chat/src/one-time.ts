import {
  AppError,
  chatCalls,
  codeOf,
  deriveKey,
  fromBase64,
  hashSource,
  openSealedFile,
  randomId,
  readAll,
  sourceOf,
  stopIfAborted,
  withOpen,
} from "@photo-vault/core";

import type { Attachments } from "./attachments.ts";
import { whenConnected } from "./base.ts";
import type { Message } from "./model.ts";
import { openCopy } from "./sealing.ts";
import type { Parts } from "./take-in.ts";

const RECONNECT_MS = 15_000;

/** The one route to a one-time photo's pixels. They are never stored. */
export class OneTimePhotos {
  readonly #parts: Parts;
  readonly #attachments: Attachments;

  constructor(parts: Parts, attachments: Attachments) {
    this.#parts = parts;
    this.#attachments = attachments;
  }

  /** Why this device cannot open it, if it cannot. */
  refusal({ oneTime, outgoing, opened }: Message) {
    if (opened) return "alreadyOpened";
    if (!oneTime || outgoing) return "forbidden";
    return this.#parts.vault.ports.device.platform === "web" && !oneTime.inBrowser
      ? "phoneOnly"
      : null;
  }

  /** Fetches the ciphertext ahead of the tap, unless the photo is More Secure. */
  async prepare(message: Message): Promise<void> {
    if (this.refusal(message) || message.oneTime?.moreSecure) return;
    await withOpen(this.#ciphertext(message), async () => {});
  }

  /**
   * Uses the photo up. Call it only once capture is blocked. Until the whole ciphertext is here and
   * checked, a failure or `cancel` costs nothing.
   */
  async open(id: string, cancel?: AbortSignal): Promise<{ bytes: Uint8Array; mime: string }> {
    const { vault, history, contacts } = this.#parts;
    const { crypto } = vault.ports;
    const message = await history.get(id);
    const peer = message && contacts.get(message.peerId);
    if (!message?.attachment || !peer) throw new AppError("notFound");
    const refusal = this.refusal(message) ?? (peer.keyChanged && "keyChanged");
    if (refusal) throw new AppError(refusal);

    const sealed = sourceOf(await readAll(this.#ciphertext(message)));
    if ((await hashSource(crypto, sealed)) !== message.oneTime?.sha256) {
      await history.inTurn(() => history.commit([], [], [id]));
      throw new AppError("damaged");
    }
    stopIfAborted(cancel);
    const withheld = await this.#claim(id);
    const key = await openCopy(vault, { what: "one-time-key", id, peer }, "peer", withheld);
    // The server has recorded the opening, so a full disk here must not cost the one look.
    await this.#markOpened(id).catch(() => {});
    if (typeof key !== "string") throw new AppError("damaged");
    const file = { id: message.attachment.file.id, key: fromBase64(key) };
    const bytes = await readAll(openSealedFile(crypto, file, sealed, vault.signal));
    return { bytes, mime: message.attachment.mime };
  }

  #ciphertext({ id, attachment }: Message) {
    if (!attachment) throw new AppError("notFound");
    const key = deriveKey(this.#parts.vault.localKey.reveal(), "chat/one-time/1");
    return this.#attachments.keptCopy(id, attachment.file, key, async (remote) => remote);
  }

  /** The claim is held only in memory, so a lost answer can be asked for again but a kill cannot. */
  async #claim(id: string): Promise<string> {
    const { vault } = this.#parts;
    const { live } = vault.account;
    if (!live.status.getState().connected) throw new AppError("offline");
    const input = { id, claim: randomId(vault.ports.crypto) };
    const answer = await live.ask(chatCalls.openPhoto, input).catch(async (error: unknown) => {
      if (codeOf(error) !== "offline") throw error;
      await whenConnected(vault, RECONNECT_MS);
      return live.ask(chatCalls.openPhoto, input);
    });
    return answer.withheldKey;
  }

  #markOpened(id: string): Promise<void> {
    const { history } = this.#parts;
    const update = "UPDATE chat_messages SET opened = 1 WHERE id = ?";
    return history.inTurn(() => history.commit([[update, [id]]], [], [id]));
  }
}
