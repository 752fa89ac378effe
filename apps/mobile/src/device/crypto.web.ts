import { transfer } from "comlink";

import type { CryptoPort, Hasher } from "@photo-vault/core";

import { ciphers, WHOLE_HASH_BYTES } from "./browser/web-crypto";
import { copyForWorker, WorkerLink } from "./browser/worker";
import type { HashWorker } from "./workers/hash.worker";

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

export const crypto: CryptoPort = {
  ...ciphers,
  createSha256: (size) => (size <= WHOLE_HASH_BYTES ? wholeHasher(size) : streamingHasher()),
  argon2id(secret, salt, cost) {
    // A worker of its own: ending it frees the memory, and what that held of the secret.
    const worker = new WorkerLink<HashWorker>("hash");
    return worker.call((hash) => hash.argon2id(secret, salt, cost)).finally(() => worker.stop());
  },
};
