// The part of the crypto port that is the same in the page and in a worker.
import { AppError } from "@photo-vault/core";
import type { CryptoPort } from "@photo-vault/core";

/** WebCrypto hashes several times faster than WebAssembly, but only a whole buffer. */
export const WHOLE_HASH_BYTES = 16 * 1024 ** 2;
const RANDOM_BYTES_PER_CALL = 65_536;

type Bytes = Uint8Array<ArrayBuffer>;

async function aesGcm(
  use: "encrypt" | "decrypt",
  ...[key, nonce, bytes, context]: Parameters<CryptoPort["encrypt"]>
) {
  const imported = await crypto.subtle.importKey("raw", key as Bytes, "AES-GCM", false, [use]);
  const mode = { name: "AES-GCM", iv: nonce as Bytes, additionalData: context as Bytes };
  return new Uint8Array(await crypto.subtle[use](mode, imported, bytes as Bytes));
}

export const ciphers: Pick<CryptoPort, "randomBytes" | "encrypt" | "decrypt"> = {
  randomBytes(length) {
    const bytes = new Uint8Array(length);
    for (let at = 0; at < length; at += RANDOM_BYTES_PER_CALL) {
      crypto.getRandomValues(bytes.subarray(at, at + RANDOM_BYTES_PER_CALL));
    }
    return bytes;
  },
  encrypt: (...input) => aesGcm("encrypt", ...input),
  decrypt: (...input) =>
    aesGcm("decrypt", ...input).catch((cause: unknown) => {
      throw new AppError("damaged", { cause });
    }),
};

export async function sha256(bytes: Uint8Array): Promise<Uint8Array> {
  return new Uint8Array(await crypto.subtle.digest("SHA-256", bytes as Bytes));
}
