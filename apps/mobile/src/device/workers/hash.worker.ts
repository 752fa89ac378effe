import { expose } from "comlink";
import { argon2id, createSHA256 } from "hash-wasm";

import type { Argon2Cost } from "@photo-vault/core";

import { sha256 } from "../browser/web-crypto";

let streaming: ReturnType<typeof createSHA256> | undefined;

const hash = {
  whole: sha256,

  /** The caller carries the state, so a hash that is given up leaves nothing behind here. */
  async absorb(state: Uint8Array | null, bytes: Uint8Array) {
    const hasher = await (streaming ??= createSHA256());
    return (state ? hasher.load(state) : hasher.init()).update(bytes).save();
  },

  async finish(state: Uint8Array | null) {
    const hasher = await (streaming ??= createSHA256());
    return (state ? hasher.load(state) : hasher.init()).digest("binary");
  },

  argon2id: (password: Uint8Array, salt: Uint8Array, cost: Argon2Cost) =>
    argon2id({
      password,
      salt,
      memorySize: cost.memoryKiB,
      iterations: cost.passes,
      parallelism: cost.lanes,
      hashLength: 32,
      outputType: "binary",
    }),
};

export type HashWorker = typeof hash;
expose(hash);
