import { AEAD_AES_256_GCM, KDF_HKDF_SHA256, KEM_DHKEM_X25519_HKDF_SHA256 } from "@panva/hpke-noble";
import { CipherSuite } from "hpke";

import { concatBytes, fromText } from "../bytes.ts";
import { AppError } from "../errors.ts";

const suite = new CipherSuite(KEM_DHKEM_X25519_HKDF_SHA256, KDF_HKDF_SHA256, AEAD_AES_256_GCM);
const ENCAPSULATED_BYTES = 32;

/** The X25519 public key that belongs to a 32-byte seed. */
export async function publicKeyOf(seed: Uint8Array): Promise<Uint8Array> {
  const pair = await suite.DeriveKeyPair(seed, true);
  return suite.SerializePublicKey(pair.publicKey);
}

/** HPKE (RFC 9180), for small values: anyone can seal, only the seed's holder can open. */
export async function sealToPublicKey(publicKey: Uint8Array, context: string, plain: Uint8Array) {
  const recipient = await suite.DeserializePublicKey(publicKey);
  const sealed = await suite.Seal(recipient, plain, { info: fromText(context) });
  return concatBytes([sealed.encapsulatedSecret, sealed.ciphertext]);
}

export async function openWithSeed(seed: Uint8Array, context: string, box: Uint8Array) {
  const pair = await suite.DeriveKeyPair(seed, true);
  try {
    return await suite.Open(
      pair,
      box.subarray(0, ENCAPSULATED_BYTES),
      box.subarray(ENCAPSULATED_BYTES),
      {
        info: fromText(context),
      },
    );
  } catch (cause) {
    throw new AppError("damaged", { cause });
  }
}
