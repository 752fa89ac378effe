import { ed25519 } from "@noble/curves/ed25519.js";

import { toBase64 } from "../bytes.ts";
import { deriveKey } from "../crypto.ts";
import { publicKeyOf } from "./public-box.ts";
import type { SecretKey } from "./secret-key.ts";

/** What others need to seal to an account (X25519) and to check its signature (Ed25519), in base64. */
export interface PublicIdentity {
  boxKey: string;
  signingKey: string;
}

/** The private halves follow from the account key, so every device has them and none is stored. */
export function identitySeeds(accountKey: SecretKey) {
  return {
    box: deriveKey(accountKey.reveal(), "identity/box/1"),
    signing: deriveKey(accountKey.reveal(), "identity/signing/1"),
  };
}

export async function publicIdentityOf(accountKey: SecretKey): Promise<PublicIdentity> {
  const seeds = identitySeeds(accountKey);
  return {
    boxKey: toBase64(await publicKeyOf(seeds.box)),
    signingKey: toBase64(ed25519.getPublicKey(seeds.signing)),
  };
}
