import { getRandomValues } from "expo-crypto";
import { AppState } from "react-native";
import { argon2, createCipheriv, createDecipheriv, createHash } from "react-native-quick-crypto";
import type { Buffer } from "react-native-quick-crypto";

import { AppError, concatBytes, KEY_BYTES, TAG_BYTES } from "@photo-vault/core";
import type { CryptoPort } from "@photo-vault/core";

const CIPHER = "aes-256-gcm";
const BUSY_MS = 8;

let busyMs = 0;

/**
 * These calls run on the JS thread, so after each few milliseconds of them it is handed back
 * for touches and motion samples. The work comes first: a lock may wipe the key during the pause.
 */
async function yielding<Result>(work: () => Result): Promise<Result> {
  const start = performance.now();
  const result = work();
  busyMs += performance.now() - start;
  // Android's timers stand still in the background, where the pause would never end.
  if (busyMs >= BUSY_MS && AppState.currentState === "active") {
    await new Promise((resume) => setTimeout(resume, 0));
    busyMs = 0;
  }
  return result;
}

/** The library's types ask for its own Buffer, but it reads any byte view. */
const asBuffer = (bytes: Uint8Array) => bytes as Buffer;

export const crypto: CryptoPort = {
  // Not getRandomBytes, which uses Math.random in development.
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),

  encrypt: (key, nonce, plain, context) =>
    yielding(() => {
      const cipher = createCipheriv(CIPHER, key, nonce);
      if (context.length > 0) cipher.setAAD(asBuffer(context));
      return concatBytes([cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
    }),

  decrypt: (key, nonce, sealed, context) =>
    yielding(() => {
      // The library would accept a shorter tag.
      if (sealed.length < TAG_BYTES) throw new AppError("damaged");
      try {
        const cipher = createDecipheriv(CIPHER, key, nonce);
        if (context.length > 0) cipher.setAAD(asBuffer(context));
        cipher.setAuthTag(asBuffer(sealed.subarray(-TAG_BYTES)));
        return concatBytes([cipher.update(sealed.subarray(0, -TAG_BYTES)), cipher.final()]);
      } catch (cause) {
        throw new AppError("damaged", { cause });
      }
    }),

  createSha256() {
    const hash = createHash("sha256");
    return {
      update: (bytes) => yielding(() => void hash.update(bytes)),
      digest: async () => Uint8Array.from(hash.digest()),
    };
  },

  argon2id: (message, nonce, { memoryKiB: memory, passes, lanes: parallelism }) =>
    new Promise((resolve, reject) => {
      const input = { message, nonce, memory, passes, parallelism, tagLength: KEY_BYTES };
      argon2("argon2id", input, (cause, key) => {
        if (cause) reject(new AppError("unknown", { cause }));
        else resolve(Uint8Array.from(key));
      });
    }),
};
