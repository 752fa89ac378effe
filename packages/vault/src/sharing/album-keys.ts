import type { z } from "zod";

import {
  AppError,
  concatBytes,
  fromBase64,
  KEY_BYTES,
  openEnvelope,
  sealEnvelope,
  SecretKey,
  toBase64,
} from "@photo-vault/core";
import type { Person, ServerShare } from "@photo-vault/core";

import type { Session } from "../session.ts";

type Holder = Pick<Session, "key" | "ports" | "signal">;

const envelopeContext = (shareId: string, epoch: number) => `share/${shareId}/keys/${epoch}`;

/** Every key that a shared album has had, oldest first. What is sealed now uses the newest. */
export class AlbumKeys {
  readonly shareId: string;
  readonly epoch: number;
  readonly #holder: Holder;
  readonly #bytes: Uint8Array;

  static create(holder: Holder, shareId: string): AlbumKeys {
    return new AlbumKeys(holder, shareId, holder.ports.crypto.randomBytes(KEY_BYTES));
  }

  /** `owner` holds the pinned keys, never those that came with the share. */
  static async open(holder: Holder, share: ServerShare, owner: Person): Promise<AlbumKeys> {
    const context = envelopeContext(share.id, share.epoch);
    const bytes = await openEnvelope(holder.key, owner, context, fromBase64(share.envelope));
    if (bytes.length !== share.epoch * KEY_BYTES) throw new AppError("damaged");
    return new AlbumKeys(holder, share.id, bytes);
  }

  private constructor(holder: Holder, shareId: string, bytes: Uint8Array) {
    this.shareId = shareId;
    this.epoch = bytes.length / KEY_BYTES;
    this.#holder = holder;
    this.#bytes = bytes;
    holder.signal.addEventListener("abort", () => bytes.fill(0));
  }

  withNewKey(): AlbumKeys {
    const newest = this.#holder.ports.crypto.randomBytes(KEY_BYTES);
    return new AlbumKeys(this.#holder, this.shareId, concatBytes([this.#bytes, newest]));
  }

  /** Only the owner's account key makes this, so a server cannot slip a member in. */
  voucherFor({ id, boxKey }: Person): string {
    return this.#holder.key.blind(`share/${this.shareId}/member/${this.epoch}/${id}/${boxKey}`);
  }

  async grantTo(person: Person) {
    const context = envelopeContext(this.shareId, this.epoch);
    const envelope = await sealEnvelope(this.#holder.key, person, context, this.#bytes);
    return { userId: person.id, envelope: toBase64(envelope), voucher: this.voucherFor(person) };
  }

  async seal(what: string, value: unknown): Promise<string> {
    const context = `share/${this.shareId}/${what}`;
    return toBase64(await this.#withKey(this.epoch, (key) => key.sealJson(context, value)));
  }

  /** Other people hold these keys too, so what they sealed is checked like any input. */
  async open<Schema extends z.ZodType>(
    what: string,
    { epoch, sealed }: { epoch: number; sealed: string },
    schema: Schema,
  ): Promise<z.output<Schema>> {
    const context = `share/${this.shareId}/${what}`;
    const value = await this.#withKey(epoch, (key) => key.openJson(context, fromBase64(sealed)));
    const parsed = schema.safeParse(value);
    if (!parsed.success) throw new AppError("damaged", { cause: parsed.error });
    return parsed.data;
  }

  async #withKey<Result>(epoch: number, work: (key: SecretKey) => Promise<Result>) {
    const { key: accountKey, ports } = this.#holder;
    if (epoch > this.epoch) throw new AppError("shareChanged");
    // After a lock the bytes are zeros, and nothing may be sealed under those.
    accountKey.reveal();
    const bytes = this.#bytes.subarray((epoch - 1) * KEY_BYTES, epoch * KEY_BYTES);
    const key = new SecretKey(ports.crypto, bytes);
    const result = await work(key).finally(() => key.destroy());
    accountKey.reveal();
    return result;
  }
}
