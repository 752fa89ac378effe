import { concatBytes, fromText, toHex, toText } from "../bytes.ts";
import { deriveKey, NONCE_BYTES } from "../crypto.ts";
import type { CryptoPort } from "../crypto.ts";
import { AppError } from "../errors.ts";

const BOX_VERSION = 1;

/**
 * A key that seals small values and can be destroyed. After `destroy`, every call throws
 * `locked`, calls already under way included, so nothing decrypted outlives a lock.
 */
export class SecretKey {
  readonly #crypto: CryptoPort;
  #secret: Uint8Array | undefined;
  readonly #boxKey: Uint8Array;

  /** Takes its own copy of `secret`. */
  constructor(crypto: CryptoPort, secret: Uint8Array) {
    this.#crypto = crypto;
    this.#secret = Uint8Array.from(secret);
    this.#boxKey = deriveKey(secret, "box/1");
  }

  /** The live bytes, for wrapping this key with another. Keep no copy. */
  reveal(): Uint8Array {
    if (!this.#secret) throw new AppError("locked");
    return this.#secret;
  }

  /** `context` says what the value is and whose, so that one box cannot stand in for another. */
  async seal(context: string, plain: Uint8Array): Promise<Uint8Array> {
    const nonce = this.#crypto.randomBytes(NONCE_BYTES);
    const sealed = await this.#use((key) =>
      this.#crypto.encrypt(key, nonce, plain, fromText(context)),
    );
    return concatBytes([Uint8Array.of(BOX_VERSION), nonce, sealed]);
  }

  async open(context: string, box: Uint8Array): Promise<Uint8Array> {
    if (box[0] !== BOX_VERSION) throw new AppError("damaged");
    const nonce = box.subarray(1, 1 + NONCE_BYTES);
    const sealed = box.subarray(1 + NONCE_BYTES);
    return this.#use((key) => this.#crypto.decrypt(key, nonce, sealed, fromText(context)));
  }

  sealJson(context: string, value: unknown): Promise<Uint8Array> {
    return this.seal(context, fromText(JSON.stringify(value)));
  }

  /** The tag shows that a holder of this key wrote the value, so its shape is trusted. */
  async openJson<Value>(context: string, box: Uint8Array): Promise<Value> {
    return JSON.parse(toText(await this.open(context, box))) as Value;
  }

  /** A stable id for `text` that tells nothing without this key. */
  blind(text: string): string {
    return toHex(deriveKey(this.reveal(), "blind/1", fromText(text)).subarray(0, 16));
  }

  destroy(): void {
    this.#secret?.fill(0);
    this.#secret = undefined;
    this.#boxKey.fill(0);
  }

  async #use(work: (key: Uint8Array) => Promise<Uint8Array>): Promise<Uint8Array> {
    this.reveal();
    return work(this.#boxKey).finally(() => this.reveal());
  }
}
