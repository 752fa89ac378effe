import { argon2, createCipheriv, createDecipheriv, createHash, randomFillSync, subtle } from "node:crypto";
import { promisify } from "node:util";

import { AppError, KEY_BYTES, TAG_BYTES } from "@photo-vault/core";
import type { CryptoPort } from "@photo-vault/core";

import { plainBytes } from "./bytes.ts";

type Bytes = Uint8Array<ArrayBuffer>;

/** From here on the thread pool pays, and leaves the main thread to the hashing. */
const OFF_THREAD_BYTES = 256 * 1024;
const gcmOptions = { authTagLength: TAG_BYTES };

export const nodeCrypto: CryptoPort = {
  randomBytes: (length) => randomFillSync(new Uint8Array(length)),

  async encrypt(key, nonce, plain, context) {
    if (plain.length >= OFF_THREAD_BYTES) {
      const imported = await subtle.importKey("raw", key as Bytes, "AES-GCM", false, ["encrypt"]);
      const mode = { name: "AES-GCM", iv: nonce as Bytes, additionalData: context as Bytes };
      return new Uint8Array(await subtle.encrypt(mode, imported, plain as Bytes));
    }
    const cipher = createCipheriv("aes-256-gcm", key, nonce, gcmOptions).setAAD(context);
    return plainBytes(Buffer.concat([cipher.update(plain), cipher.final(), cipher.getAuthTag()]));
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
