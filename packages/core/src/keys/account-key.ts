import { base32crockford } from "@scure/base";

import { fromBase64, fromText, toBase64 } from "../bytes.ts";
import { deriveKey, KEY_BYTES } from "../crypto.ts";
import type { Argon2Cost, CryptoPort } from "../crypto.ts";
import { AppError } from "../errors.ts";
import { SecretKey } from "./secret-key.ts";

/** The cost for new passwords, and the least that a server can ask this client to use. */
export const PASSWORD_COST: Argon2Cost = { memoryKiB: 64 * 1024, passes: 3, lanes: 1 };
export const PASSWORD_SALT_BYTES = 16;

const WRAP_CONTEXT = "account-key";

/** A password or recovery key, split in two. The server sees `proof`, which unwraps nothing. */
export interface Credential {
  proof: string;
  wrap(accountKey: SecretKey): Promise<string>;
  unwrap(wrapped: string): Promise<SecretKey>;
}

function credentialOf(crypto: CryptoPort, secret: Uint8Array, kind: string): Credential {
  const wrapper = new SecretKey(crypto, deriveKey(secret, `${kind}/wrap/1`));
  return {
    proof: toBase64(deriveKey(secret, `${kind}/proof/1`)),
    wrap: async (accountKey) => toBase64(await wrapper.seal(WRAP_CONTEXT, accountKey.reveal())),
    unwrap: async (wrapped) =>
      new SecretKey(crypto, await wrapper.open(WRAP_CONTEXT, fromBase64(wrapped))),
  };
}

export async function passwordCredential(
  crypto: CryptoPort,
  password: string,
  { salt, cost }: { salt: string; cost: Argon2Cost },
): Promise<Credential> {
  // Keyboards differ in how they compose the same letter.
  const text = fromText(password.normalize("NFKC"));
  return credentialOf(crypto, await crypto.argon2id(text, fromBase64(salt), cost), "password");
}

/** 256 random bits, in groups of four characters that cannot be mistaken for each other. */
export function newRecoveryKey(crypto: CryptoPort): string {
  return base32crockford.encode(crypto.randomBytes(KEY_BYTES)).replace(/.{4}(?!$)/gu, "$&-");
}

/** Case, spaces and dashes do not matter. */
export function recoveryCredential(crypto: CryptoPort, recoveryKey: string): Credential {
  try {
    const secret = base32crockford.decode(recoveryKey.replace(/[^\da-z]/giu, ""));
    if (secret.length !== KEY_BYTES) throw new RangeError("Not 256 bits");
    return credentialOf(crypto, secret, "recovery");
  } catch (cause) {
    throw new AppError("wrongRecoveryKey", { cause });
  }
}
