import { ed25519 } from "@noble/curves/ed25519.js";

import { concatBytes, fromBase64, fromText } from "../bytes.ts";
import { AppError } from "../errors.ts";
import { identitySeeds } from "./identity.ts";
import { openWithSeed, sealToPublicKey } from "./public-box.ts";
import type { SecretKey } from "./secret-key.ts";

const VERSION = 1;
const SIGNATURE_BYTES = 64;

/** The sender's key is bound into the box, so that nobody else can sign it as their own. */
const bindingOf = (signingKey: Uint8Array, context: string) =>
  JSON.stringify(["photo-vault/envelope", VERSION, [...signingKey], context]);

/**
 * A value that only the recipient can open, signed by the sender's account key. `context` names
 * what it is and where it belongs, so that it cannot be replayed anywhere else.
 */
export async function sealEnvelope(
  senderKey: SecretKey,
  recipient: { boxKey: string },
  context: string,
  plain: Uint8Array,
): Promise<Uint8Array> {
  const { signing } = identitySeeds(senderKey);
  const binding = bindingOf(ed25519.getPublicKey(signing), context);
  const box = await sealToPublicKey(fromBase64(recipient.boxKey), binding, plain);
  const signature = ed25519.sign(concatBytes([fromText(binding), box]), signing);
  return concatBytes([Uint8Array.of(VERSION), signature, box]);
}

/** Throws `damaged` unless this sender sealed it for this account and this context. */
export async function openEnvelope(
  recipientKey: SecretKey,
  sender: { signingKey: string },
  context: string,
  envelope: Uint8Array,
): Promise<Uint8Array> {
  const signingKey = fromBase64(sender.signingKey);
  const binding = bindingOf(signingKey, context);
  const signature = envelope.subarray(1, 1 + SIGNATURE_BYTES);
  const box = envelope.subarray(1 + SIGNATURE_BYTES);
  const signed =
    envelope[0] === VERSION &&
    box.length > 0 &&
    ed25519.verify(signature, concatBytes([fromText(binding), box]), signingKey, { zip215: false });
  if (!signed) throw new AppError("damaged");
  const plain = await openWithSeed(identitySeeds(recipientKey).box, binding, box);
  // Nothing decrypted outlives a lock that came meanwhile.
  recipientKey.reveal();
  return plain;
}
