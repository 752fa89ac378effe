import { hkdf } from "@noble/hashes/hkdf.js";
import { sha256 } from "@noble/hashes/sha2.js";

import { chunksOf, fromText, toHex } from "./bytes.ts";
import type { ByteSource } from "./bytes.ts";
import { stopIfAborted } from "./errors.ts";

export const KEY_BYTES = 32;
export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;

export interface Argon2Cost {
  memoryKiB: number;
  passes: number;
  lanes: number;
}

export interface Hasher {
  /** One call at a time. Once it resolves, `bytes` may change. */
  update(bytes: Uint8Array): Promise<void>;
  digest(): Promise<Uint8Array>;
}

/** The primitives that must run natively to be fast enough. */
export interface CryptoPort {
  randomBytes(length: number): Uint8Array;
  /** AES-256-GCM. Returns the ciphertext followed by its 16-byte tag. */
  encrypt(
    key: Uint8Array,
    nonce: Uint8Array,
    plain: Uint8Array,
    context: Uint8Array,
  ): Promise<Uint8Array>;
  /** Throws `damaged` unless a whole 16-byte tag matches. */
  decrypt(
    key: Uint8Array,
    nonce: Uint8Array,
    sealed: Uint8Array,
    context: Uint8Array,
  ): Promise<Uint8Array>;
  /** `size` is the number of bytes to come, so an adapter can choose its fastest route. */
  createSha256(size: number): Hasher;
  /** Returns 32 bytes. */
  argon2id(secret: Uint8Array, salt: Uint8Array, cost: Argon2Cost): Promise<Uint8Array>;
}

/** HKDF-SHA-256 to 32 bytes. Each use of a secret has its own purpose. */
export function deriveKey(secret: Uint8Array, purpose: string, salt?: Uint8Array): Uint8Array {
  return hkdf(sha256, secret, salt, fromText(`photo-vault/${purpose}`), KEY_BYTES);
}

export function randomId(crypto: CryptoPort): string {
  return toHex(crypto.randomBytes(16));
}

/** SHA-256 in hex. */
export async function hashSource(crypto: CryptoPort, source: ByteSource, signal?: AbortSignal) {
  const hasher = crypto.createSha256(source.size);
  for await (const chunk of chunksOf(source)) {
    stopIfAborted(signal);
    await hasher.update(chunk);
  }
  return toHex(await hasher.digest());
}
