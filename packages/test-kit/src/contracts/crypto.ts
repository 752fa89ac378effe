import { fromText, toHex } from "@photo-vault/core";
import type { CryptoPort } from "@photo-vault/core";

import { failsWith, holds, pattern, same } from "./check.ts";
import type { Contract } from "./check.ts";

const none = new Uint8Array();
const [key, nonce, context] = [pattern(32), pattern(12), fromText("context")];
const flipped = (bytes: Uint8Array, at: number) =>
  bytes.map((byte, index) => (index === at ? byte ^ 1 : byte));

/** The same bytes in the middle of a larger buffer. */
function asView(bytes: Uint8Array): Uint8Array {
  const larger = new Uint8Array(bytes.length + 14).fill(255);
  larger.set(bytes, 7);
  return larger.subarray(7, -7);
}

export const cryptoContract: Contract<CryptoPort> = {
  async "gives fresh random bytes"(crypto) {
    const draws = Array.from({ length: 20 }, () => toHex(crypto.randomBytes(16)));
    same([new Set(draws).size, draws[0]?.length], [20, 32]);
  },

  async "matches the AES-256-GCM specification's test cases 13 and 14"(crypto) {
    const seal = async (plain: Uint8Array) =>
      toHex(await crypto.encrypt(new Uint8Array(32), new Uint8Array(12), plain, none));
    same(await seal(none), "530f8afbc74536b9a963b4f1c4cb738b");
    same(
      await seal(new Uint8Array(16)),
      "cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919",
    );
  },

  async "opens what it sealed, from views too, and leaves its input alone"(crypto) {
    for (const size of [0, 1, 70_000]) {
      const plain = asView(pattern(size));
      const sealed = await crypto.encrypt(asView(key), asView(nonce), plain, asView(context));
      same(sealed, await crypto.encrypt(key, nonce, pattern(size), context));
      same(await crypto.decrypt(key, nonce, asView(sealed), context), pattern(size));
      same(plain, pattern(size));
    }
  },

  async "refuses any change, and a short tag"(crypto) {
    const sealed = await crypto.encrypt(key, nonce, pattern(40), context);
    const tagOnly = await crypto.encrypt(key, nonce, none, context);
    await failsWith("damaged", crypto.decrypt(key, nonce, flipped(sealed, 3), context));
    await failsWith("damaged", crypto.decrypt(key, nonce, flipped(sealed, 55), context));
    await failsWith("damaged", crypto.decrypt(flipped(key, 0), nonce, sealed, context));
    await failsWith("damaged", crypto.decrypt(key, nonce, sealed, none));
    for (const length of [0, 1, 12, 15]) {
      await failsWith("damaged", crypto.decrypt(key, nonce, tagOnly.slice(0, length), context));
    }
  },

  async "seals under the key as it was at the call, though a lock wipes it"(crypto) {
    const doomed = pattern(32);
    const sealing = crypto.encrypt(doomed, nonce, pattern(40), context);
    doomed.fill(0);
    same(await crypto.decrypt(key, nonce, await sealing, context), pattern(40));
  },

  async "matches the SHA-256 examples, however the bytes are split"(crypto) {
    const hash = async (...pieces: string[]) => {
      const hasher = crypto.createSha256(pieces.join("").length);
      for (const piece of pieces) await hasher.update(asView(fromText(piece)));
      return toHex(await hasher.digest());
    };
    same(await hash(), "e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855");
    same(
      await hash("a", "", "bc"),
      "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
    );
  },

  async "matches the Argon2id reference, and heeds each cost"(crypto) {
    const derive = async (memoryKiB: number, passes: number, lanes: number) =>
      toHex(
        await crypto.argon2id(fromText("password"), fromText("somesalt"), {
          memoryKiB,
          passes,
          lanes,
        }),
      );
    const reference = await derive(256, 2, 1);
    same(reference, "9dfeb910e80bad0311fee20f9c0e2b12c17987b4cac90c2ef54d5b3021c68bfe");
    const others = [await derive(128, 2, 1), await derive(256, 1, 1), await derive(256, 2, 2)];
    holds(!others.includes(reference), "another cost gives another key");
  },
};
