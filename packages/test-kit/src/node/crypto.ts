import { argon2, createCipheriv, createDecipheriv, createHash, randomFillSync } from "node:crypto";
import { promisify } from "node:util";

import { AppError, KEY_BYTES, TAG_BYTES } from "@photo-vault/core";
import type { CryptoPort } from "@photo-vault/core";

import { free, plainBytes } from "./bytes.ts";

const gcmOptions = { authTagLength: TAG_BYTES };

export const nodeCrypto: CryptoPort = {
  randomBytes: (length) => randomFillSync(new Uint8Array(length)),

  async encrypt(key, nonce, plain, context) {
    const cipher = createCipheriv("aes-256-gcm", key, nonce, gcmOptions).setAAD(context);
    const body = cipher.update(plain);
    const sealed = Buffer.concat([body, cipher.final(), cipher.getAuthTag()]);
    free(body);
    return plainBytes(sealed);
  },

  async decrypt(key, nonce, sealed, context) {
    try {
      const decipher = createDecipheriv("aes-256-gcm", key, nonce, gcmOptions)
        .setAAD(context)
        .setAuthTag(sealed.subarray(-TAG_BYTES));
      const plain = decipher.update(sealed.subarray(0, -TAG_BYTES));
      decipher.final();
      return plainBytes(plain);
    } catch (cause) {
      throw new AppError("damaged", { cause });
    }
  },

  createSha256() {
    const hash = createHash("sha256");
    return {
      update: async (bytes) => void hash.update(bytes),
      digest: async () => plainBytes(hash.digest()),
    };
  },

  async argon2id(secret, salt, cost) {
    const derived = await promisify(argon2)("argon2id", {
      message: secret,
      nonce: salt,
      tagLength: KEY_BYTES,
      memory: cost.memoryKiB,
      passes: cost.passes,
      parallelism: cost.lanes,
    });
    return plainBytes(derived);
  },
};

/** Argon2id at its lowest cost. The stated cost still changes the result, as it really would. */
export const quickCrypto: CryptoPort = {
  ...nodeCrypto,
  argon2id(secret, salt, { memoryKiB, passes, lanes }) {
    const saltWithCost = Buffer.concat([salt, Buffer.from(`${memoryKiB}/${passes}/${lanes}`)]);
    return nodeCrypto.argon2id(secret, saltWithCost, { memoryKiB: 8, passes: 1, lanes: 1 });
  },
};
