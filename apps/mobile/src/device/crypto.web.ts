import { transfer } from "comlink";

import { AppError } from "@photo-vault/core";
import type { CryptoPort, Hasher } from "@photo-vault/core";

import { copyForWorker, WorkerLink } from "./browser/worker";
import type { HashWorker } from "./workers/hash.worker";

/** WebCrypto hashes several times faster than WebAssembly, but only a whole buffer. */
const WHOLE_HASH_BYTES = 16 * 1024 ** 2;
const RANDOM_BYTES_PER_CALL = 65_536;

type Bytes = Uint8Array<ArrayBuffer>;

const hashing = new WorkerLink<HashWorker>("hash");

function wholeHasher(size: number): Hasher {
  const gathered = new Uint8Array(size);
  let filled = 0;
  return {
    async update(bytes) {
      gathered.set(bytes, filled);
      filled += bytes.length;
    },
    digest: () =>
      hashing.call((hash) => hash.whole(transfer(gathered.subarray(0, filled), [gathered.buffer]))),
  };
}

function streamingHasher(): Hasher {
  let state: Uint8Array | null = null;
  return {
    async update(bytes) {
      state = await hashing.call((hash) => hash.absorb(state, copyForWorker(bytes)));
    },
    digest: () => hashing.call((hash) => hash.finish(state)),
  };
}

async function aesGcm(
  use: "encrypt" | "decrypt",
  ...[key, nonce, bytes, context]: Parameters<CryptoPort["encrypt"]>
) {
  const { subtle } = globalThis.crypto;
  const imported = await subtle.importKey("raw", key as Bytes, "AES-GCM", false, [use]);
  const mode = { name: "AES-GCM", iv: nonce as Bytes, additionalData: context as Bytes };
  return new Uint8Array(await subtle[use](mode, imported, bytes as Bytes));
}

export const crypto: CryptoPort = {
  randomBytes(length) {
    const bytes = new Uint8Array(length);
    for (let at = 0; at < length; at += RANDOM_BYTES_PER_CALL) {
      globalThis.crypto.getRandomValues(bytes.subarray(at, at + RANDOM_BYTES_PER_CALL));
    }
    return bytes;
  },
  encrypt: (...input) => aesGcm("encrypt", ...input),
  decrypt: (...input) =>
    aesGcm("decrypt", ...input).catch((cause: unknown) => {
      throw new AppError("damaged", { cause });
    }),
  createSha256: (size) => (size <= WHOLE_HASH_BYTES ? wholeHasher(size) : streamingHasher()),
  argon2id(secret, salt, cost) {
    // A worker of its own: ending it frees the memory, and what that held of the secret.
    const worker = new WorkerLink<HashWorker>("hash");
    return worker.call((hash) => hash.argon2id(secret, salt, cost)).finally(() => worker.stop());
  },
};
