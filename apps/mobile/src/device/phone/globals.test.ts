import { zipSync } from "fflate";
import { expect, onTestFinished, test } from "vitest";

import { openWithSeed, publicKeyOf, sealToPublicKey, fromText, sourceOf } from "@photo-vault/core";
import { seededBytes } from "@photo-vault/test-kit";
import { mimeOf } from "@photo-vault/vault";

import { launch, newHandset } from "../testing/launch";

async function launchWithout(name) {
  const handset = newHandset("ios");
  const original = Object.getOwnPropertyDescriptor(globalThis, name);
  onTestFinished(() => void Object.defineProperty(globalThis, name, original));
  delete globalThis[name];
  await launch(handset);
}

test("HPKE works where there is no Web Crypto", async () => {
  await launchWithout("crypto");
  expect(Object.keys(globalThis.crypto)).toEqual(["getRandomValues"]);
  const [seed, plain] = [seededBytes(32), seededBytes(50)];
  const box = await sealToPublicKey(await publicKeyOf(seed), "test", plain);
  expect(await openWithSeed(seed, "test", box)).toEqual(plain);
});

test("a Word file is recognised where there is no DecompressionStream", async () => {
  await launchWithout("DecompressionStream");
  const type = "application/vnd.openxmlformats-officedocument.wordprocessingml.document";
  const types = `<Types><Override PartName="/word/document.xml" ContentType="${type}.main+xml"/></Types>`;
  const file = zipSync({ "[Content_Types].xml": fromText(types) });
  expect(await mimeOf(sourceOf(file))).toBe(type);
});
