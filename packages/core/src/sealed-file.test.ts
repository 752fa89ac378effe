import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import { flipBit, nodeCrypto, readSealedFile, seededBytes, sha256Of } from "@photo-vault/test-kit";

import { concatBytes, readAll, sourceOf } from "./bytes.ts";
import { openSealedFile, sealedSize, sealFile } from "./sealed-file.ts";

const MIB = 1024 ** 2;
const file = { id: "a".repeat(32), key: seededBytes(32, "key") };

async function seal(source, as = file) {
  const written = [];
  const sha256 = await sealFile(nodeCrypto, as, source, {
    write: async (bytes) => void written.push(bytes.slice()),
  });
  return { sha256, sealed: concatBytes(written) };
}
const open = (sealed, as = file) => openSealedFile(nodeCrypto, as, sourceOf(sealed));
const frameOf = (sealed, index) =>
  sealed.subarray(40 + index * (MIB + 16), 40 + (index + 1) * (MIB + 16));

test.each([0, 1, MIB - 1, MIB, MIB + 1, 3 * MIB])(
  "%i bytes open here and in an independent reader",
  async (size) => {
    const plain = seededBytes(size, size);
    const { sealed, sha256 } = await seal(sourceOf(plain));
    expect(sealed).toHaveLength(sealedSize(size));
    expect(sha256).toBe(sha256Of(plain));
    expect(sha256Of(await readAll(open(sealed)))).toBe(sha256);
    expect(sha256Of(readSealedFile(file.key, file.id, sealed))).toBe(sha256);
  },
);

test("the same bytes under the same key never seal alike", async () => {
  const plain = sourceOf(seededBytes(100, 1));
  expect((await seal(plain)).sealed.subarray(40)).not.toEqual(
    (await seal(plain)).sealed.subarray(40),
  );
});

test.each([-1, 1])("a source whose stated size is off by %i is refused", async (error) => {
  const source = sourceOf(seededBytes(5000, 1));
  await expect(seal({ ...source, size: source.size + error })).rejects.toMatchObject({
    code: "unreadable",
  });
});

describe("a file of three frames", async () => {
  const plain = seededBytes(2 * MIB + 500, "three");
  const { sealed } = await seal(sourceOf(plain));
  const other = (await seal(sourceOf(plain), { ...file, id: "b".repeat(32) })).sealed;
  const [header, first, second, last] = [
    sealed.subarray(0, 40),
    ...[0, 1, 2].map((index) => frameOf(sealed, index)),
  ];

  test("any range opens on its own", async () => {
    const source = await open(sealed);
    const place = fc.integer({ min: 0, max: plain.length + 10 });
    const property = fc.asyncProperty(place, place, async (offset, length) => {
      expect(sha256Of(await source.read(offset, length))).toBe(
        sha256Of(plain.subarray(offset, offset + length)),
      );
    });
    await fc.assert(property, { seed: 1, numRuns: 30 });
  });

  test.each(
    Object.entries({
      "a flipped bit in the signature": () => flipBit(sealed, 3),
      "another version": () => flipBit(sealed, 7),
      "a flipped bit in the salt": () => flipBit(sealed, 20),
      "a flipped bit in a frame": () => flipBit(sealed),
      "a cut inside a frame": () => sealed.subarray(0, -1),
      "a cut between frames": () => concatBytes([header, first, second]),
      "a cut to the header": () => header,
      "a cut to one bare tag": () => sealed.subarray(0, 56),
      "no bytes": () => new Uint8Array(),
      "frames in another order": () => concatBytes([header, second, first, last]),
      "a frame from another part": () => concatBytes([header, frameOf(other, 0), second, last]),
      "another part of the same item": () => other,
    }),
  )("%s is damage", async (_name, alter) => {
    await expect(readAll(open(alter()))).rejects.toMatchObject({ code: "damaged" });
  });
});
