import { expect, test } from "vitest";

import { flipBit, nodeCrypto, seededBytes } from "@photo-vault/test-kit";

import { openWithSeed, publicKeyOf, sealToPublicKey } from "./public-box.ts";
import { SecretKey } from "./secret-key.ts";

const keyOf = (seed) => new SecretKey(nodeCrypto, seededBytes(32, seed));

test("a box opens only unaltered, with its key and its context", async () => {
  const box = await keyOf(1).sealJson("record/1", { name: "Straße 🏖" });
  expect(await keyOf(1).openJson("record/1", box)).toEqual({ name: "Straße 🏖" });
  await expect(keyOf(1).open("record/2", box)).rejects.toMatchObject({ code: "damaged" });
  await expect(keyOf(2).open("record/1", box)).rejects.toMatchObject({ code: "damaged" });
  await expect(keyOf(1).open("record/1", flipBit(box))).rejects.toMatchObject({ code: "damaged" });
});

test("a decrypt that finishes after the key is destroyed gives nothing", async () => {
  const key = keyOf(1);
  const secret = key.reveal();
  const opening = key.open("note", await key.seal("note", Uint8Array.of(1)));
  key.destroy();
  await expect(opening).rejects.toMatchObject({ code: "locked" });
  expect(secret).toEqual(new Uint8Array(32));
});

test("what is sealed to a public key opens only with its seed and context", async () => {
  const seed = seededBytes(32, "seed");
  const box = await sealToPublicKey(await publicKeyOf(seed), "inbox/1", Uint8Array.of(1, 2));
  expect(await openWithSeed(seed, "inbox/1", box)).toEqual(Uint8Array.of(1, 2));
  await expect(openWithSeed(seed, "inbox/2", box)).rejects.toMatchObject({ code: "damaged" });
  await expect(openWithSeed(seededBytes(32, "other"), "inbox/1", box)).rejects.toMatchObject({
    code: "damaged",
  });
});
