import { hash, randomBytes } from "node:crypto";
import { readdir } from "node:fs/promises";
import { request } from "node:http";
import { join } from "node:path";
import { Readable } from "node:stream";

import { expect, test, vi } from "vitest";

import { blobRoutes, PIECE_BYTES, piecePath } from "@photo-vault/core";

import { newId } from "../secrets.ts";
import { base64, DAY, startServer } from "../testing/harness.ts";
import { tempFolder } from "../testing/process.ts";

test("an upload resumes by piece and reads back the same", async () => {
  const ada = await (await startServer()).signUp("ada");
  const bytes = randomBytes(PIECE_BYTES + 5);
  const id = newId();
  expect((await ada.reserve(bytes.length, id)).blobs).toEqual([{ id, missing: [0, 1] }]);

  const tail = bytes.subarray(PIECE_BYTES);
  const receipt = await ada.send("PUT", piecePath(id, 1), tail);
  expect(receipt.json()).toEqual({ sha256: hash("sha256", tail) });
  expect((await ada.reserve(bytes.length, id)).blobs).toEqual([{ id, missing: [0] }]);

  await ada.upload(bytes, id);
  const pieces = await Promise.all([0, 1].map((index) => ada.send("GET", piecePath(id, index))));
  expect(Buffer.concat(pieces.map((piece) => piece.rawPayload)).equals(bytes)).toBe(true);
  expect(await ada.usedBytes()).toBe(bytes.length);
});

test("a piece of the wrong length or place replaces nothing", async () => {
  const ada = await (await startServer()).signUp("ada");
  const bytes = randomBytes(100);
  const id = await ada.upload(bytes);
  const put = async (index, body) => (await ada.send("PUT", piecePath(id, index), body)).statusCode;

  for (const length of [99, 101]) {
    expect(await put(0, randomBytes(length))).toBe(400);
    expect(await put(0, Readable.from([randomBytes(length)]))).toBe(400);
  }
  expect(await put(1, bytes)).toBe(404);
  expect(await put(-1, bytes)).toBe(400);
  expect((await ada.send("GET", piecePath(id, 0))).rawPayload).toEqual(bytes);
});

test("parallel reservations never overshoot the quota", async () => {
  const ada = await (await startServer({ freeQuotaBytes: 1000 })).signUp("ada");
  const results = await Promise.allSettled(Array.from({ length: 20 }, () => ada.reserve(300)));
  const refusals = results.flatMap((result) => result.reason?.message ?? []);
  expect(refusals).toEqual(Array(17).fill("413 overQuota"));
  await ada.reserve(100);
  expect(await ada.usedBytes()).toBe(1000);
});

test("an item's blobs are reserved together, and video needs a paid tier", async () => {
  const { server, signUp } = await startServer({ freeQuotaBytes: 1000 });
  const ada = await signUp("ada");
  const reserve = (second) =>
    ada.call(blobRoutes.reserve, {
      blobs: [
        { id: newId(), size: 600, video: false },
        { id: newId(), ...second },
      ],
    });

  await expect(reserve({ size: 600, video: false })).rejects.toThrow("413 overQuota");
  await expect(reserve({ size: 1, video: true })).rejects.toThrow("402 videoNeedsPlan");
  expect(await ada.usedBytes()).toBe(0);
  await server.setTier(ada.userId, "plus");
  await reserve({ size: 5e9, video: true });
  expect(await ada.usedBytes()).toBe(5e9 + 600);
});

test("abandoned uploads expire, and blobs that a record names never do", async () => {
  const { server, clock, signUp, signIn } = await startServer();
  let ada = await signUp("ada");
  const [kept, abandoned] = [await ada.upload(randomBytes(10)), await ada.upload(randomBytes(200))];
  const slow = (await ada.reserve(3000)).blobs[0].id;
  await ada.push(newId(), 0, base64(), [kept]);

  clock.now += 6 * DAY;
  ada = await signIn(ada);
  await ada.send("PUT", piecePath(slow, 0), randomBytes(3000));
  await ada.send("PUT", piecePath(kept, 0), randomBytes(10));
  clock.now += 2 * DAY;
  await server.sweep();
  ada = await signIn(ada);
  expect(await ada.usedBytes()).toBe(3010);
  expect((await ada.send("GET", piecePath(abandoned, 0))).statusCode).toBe(404);

  clock.now += 400 * DAY;
  await server.sweep();
  ada = await signIn(ada);
  await ada.call(blobRoutes.discard, { ids: [kept] });
  expect(await ada.usedBytes()).toBe(10);
  expect((await ada.send("GET", piecePath(kept, 0))).statusCode).toBe(200);
});

test("a piece that arrives after its blob was discarded is not kept", async () => {
  const { server, signUp } = await startServer();
  const ada = await signUp("ada");
  const { id } = (await ada.reserve(10)).blobs[0];
  const key = await server.pieceKey(id, 0);
  async function* slowly() {
    yield randomBytes(5);
    await ada.call(blobRoutes.discard, { ids: [id] });
    yield randomBytes(5);
  }

  expect((await ada.send("PUT", piecePath(id, 0), Readable.from(slowly()))).statusCode).toBe(404);
  expect(await server.store.get(key)).toBeNull();
  expect(await ada.usedBytes()).toBe(0);
});

test("a connection that breaks mid-piece leaves no file, and the stored piece as it was", async () => {
  const dataDir = await tempFolder();
  const { server, signUp } = await startServer({ dataDir });
  const ada = await signUp("ada");
  const bytes = randomBytes(1000);
  const path = piecePath(await ada.upload(bytes), 0);
  const expectPartials = (count) =>
    vi.waitFor(
      async () => expect(await readdir(join(dataDir, "blobs/incoming"))).toHaveLength(count),
      30_000,
    );

  const headers = {
    authorization: `Bearer ${ada.token}`,
    "content-type": "application/octet-stream",
  };
  const upload = request((await server.listen()) + path, { method: "PUT", headers });
  upload.on("error", () => {}).write(randomBytes(500));
  await expectPartials(1);
  upload.destroy();
  await expectPartials(0);
  expect((await ada.send("GET", path)).rawPayload).toEqual(bytes);
});
