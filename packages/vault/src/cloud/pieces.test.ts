import { expect, test } from "vitest";

import { PIECE_BYTES } from "@photo-vault/core";
import { seededBytes, sha256Of } from "@photo-vault/test-kit";

import { remoteSource } from "./pieces.ts";

test("a remote blob reads any range, side by side, and recovers from a failed piece", async () => {
  const blob = seededBytes(2 * PIECE_BYTES + 100);
  let cutShort = true;
  const source = remoteSource(blob.length, async (index) =>
    blob.subarray(index * PIECE_BYTES, (index + 1) * PIECE_BYTES - Number(cutShort)),
  );
  await expect(source.read(0, 10)).rejects.toThrow("damaged");

  cutShort = false;
  const ranges = [
    [2 * PIECE_BYTES + 50, 500],
    [PIECE_BYTES - 5, 10],
    [3, 2 * PIECE_BYTES],
    [blob.length, 1],
  ];
  const read = await Promise.all(ranges.map(([offset, length]) => source.read(offset, length)));
  expect(read.map(sha256Of)).toEqual(
    ranges.map(([offset, length]) => sha256Of(blob.subarray(offset, offset + length))),
  );
});
