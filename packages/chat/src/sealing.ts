import {
  fromBase64,
  fromText,
  openEnvelope,
  sealEnvelope,
  toBase64,
  toText,
} from "@photo-vault/core";
import type { Copies, Person } from "@photo-vault/core";

import type { AccountVault } from "./base.ts";

/** What is sealed, for which message, by whom. It opens as nothing else. */
interface Binding {
  what: "message" | "reaction" | "one-time-key";
  id: string;
  /** The other member of the conversation. */
  peer: Person;
}

const PAD_BYTES = 64;

const contextOf = ({ what, id }: Binding, from: string, to: string) =>
  `chat/1/${what}/${from}/${to}/${id}`;

/** Without padding, the length would tell one reaction or short answer from another. */
function padded(value: unknown): Uint8Array {
  const json = fromText(JSON.stringify(value));
  const bytes = new Uint8Array(Math.ceil(json.length / PAD_BYTES) * PAD_BYTES).fill(0x20);
  bytes.set(json);
  return bytes;
}

export async function sealToPeer(vault: AccountVault, binding: Binding, value: unknown) {
  const context = contextOf(binding, vault.account.userId, binding.peer.id);
  return toBase64(await sealEnvelope(vault.key, binding.peer, context, padded(value)));
}

/** An envelope for the peer, and a copy for this account's other devices. */
export async function sealCopies(
  vault: AccountVault,
  binding: Binding,
  value: unknown,
): Promise<Copies> {
  const { userId } = vault.account;
  const context = contextOf(binding, userId, binding.peer.id);
  return {
    envelope: binding.peer.id === userId ? null : await sealToPeer(vault, binding, value),
    ownCopy: toBase64(await vault.key.seal(context, padded(value))),
  };
}

/** Undefined unless that author sealed it for this very use. Throws only `locked`. */
export async function openCopy(
  vault: AccountVault,
  binding: Binding,
  author: "me" | "peer",
  sealed: string,
): Promise<unknown> {
  const [me, peer] = [vault.account.userId, binding.peer];
  try {
    const bytes = fromBase64(sealed);
    const plain = await (author === "me"
      ? vault.key.open(contextOf(binding, me, peer.id), bytes)
      : openEnvelope(vault.key, peer, contextOf(binding, peer.id, me), bytes));
    return JSON.parse(toText(plain));
  } catch {
    // A lock is no verdict on the message.
    vault.key.reveal();
    return undefined;
  }
}
