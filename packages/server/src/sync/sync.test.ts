import { hash, randomBytes } from "node:crypto";
import { cp } from "node:fs/promises";
import { join } from "node:path";
import { Readable } from "node:stream";

import { expect, test } from "vitest";

import { blobRoutes, piecePath, recordRoutes } from "@photo-vault/core";

import { newId } from "../secrets.ts";
import { base64, Client, startServer } from "../testing/harness.ts";
import { tempFolder } from "../testing/process.ts";

const newChanges = (length) =>
  Array.from({ length }, () => ({ id: newId(), baseVersion: 0, sealed: base64(), blobIds: [] }));

async function pull(client, from = null) {
  const page = await client.call(recordRoutes.changes, { cursor: from });
  if (!page.more) return page;
  const rest = await pull(client, page.cursor);
  return { ...rest, restarted: page.restarted, records: [...page.records, ...rest.records] };
}

test("of parallel changes to one version, one is accepted and the rest are shown it", async () => {
  const ada = await (await startServer()).signUp("ada");
  const id = newId();
  await ada.push(id, 0, base64());
  const results = await Promise.all([1, 2, 3, 4].map(() => ada.push(id, 1, base64())));

  const accepted = results.filter((result) => result.outcome === "accepted");
  expect(accepted).toHaveLength(1);
  expect(results.map((result) => result.record)).toEqual(Array(4).fill(accepted[0].record));
  expect(await ada.push(newId(), 3, base64())).toMatchObject({ outcome: "conflict", record: null });
});

test("a record is refused until every piece of its blobs is stored", async () => {
  const ada = await (await startServer()).signUp("ada");
  const [id, blobId] = [newId(), newId()];
  const outcome = async () => (await ada.push(id, 0, base64(), [blobId])).outcome;
  expect(await outcome()).toBe("blobsMissing");
  await ada.reserve(10, blobId);
  expect(await outcome()).toBe("blobsMissing");
  await ada.upload(randomBytes(10), blobId);
  expect(await outcome()).toBe("accepted");
});

test("a blob goes with the last record that names it", async () => {
  const { server, signUp } = await startServer();
  const ada = await signUp("ada");
  const blobId = await ada.upload(randomBytes(10));
  const key = await server.pieceKey(blobId, 0);
  const [one, other] = [newId(), newId()];
  for (const id of [one, other]) await ada.push(id, 0, base64(), [blobId]);

  await ada.push(one, 1, null);
  expect((await ada.push(other, 7, null)).outcome).toBe("conflict");
  await ada.call(blobRoutes.discard, { ids: [blobId] });
  expect((await ada.send("GET", piecePath(blobId, 0))).statusCode).toBe(200);

  await ada.push(other, 1, null);
  expect(await ada.usedBytes()).toBe(0);
  expect(await server.store.get(key)).toBeNull();
  expect((await pull(ada)).records.map((record) => record.sealed)).toEqual([null, null]);
});

test("a blob that a record stops naming is freed, unless the same push names it elsewhere", async () => {
  const ada = await (await startServer()).signUp("ada");
  const [moved, dropped] = [await ada.upload(randomBytes(10)), await ada.upload(randomBytes(200))];
  const [one, other] = newChanges(2);
  await ada.push(one.id, 0, base64(), [moved, dropped]);
  const changes = [
    { ...one, baseVersion: 1 },
    { ...other, blobIds: [moved] },
  ];
  await ada.call(recordRoutes.push, { changes });
  expect(await ada.usedBytes()).toBe(10);
});

test("a reader that follows the feed during parallel pushes misses nothing", async () => {
  const ada = await (await startServer()).signUp("ada");
  const batches = [500, 1, 499, 3, 200, 40].map(newChanges);
  let pushed = false;
  const pushing = Promise.all(batches.map((changes) => ada.call(recordRoutes.push, { changes })));
  void pushing.finally(() => (pushed = true));

  const seen = [];
  let cursor = null;
  for (let last = false; !last;) {
    last = pushed;
    const page = await pull(ada, cursor);
    expect(page.restarted).toBe(false);
    seen.push(...page.records.map((record) => record.id));
    cursor = page.cursor;
  }
  const ids = batches.flat().map((change) => change.id);
  expect(seen.sort()).toEqual(ids.sort());
  expect((await pull(ada)).records).toHaveLength(ids.length);
});

test("a cursor from after a restored backup is noticed, even once the feed has passed it", async () => {
  const folder = await tempFolder();
  const ada = await (await startServer({ dataDir: join(folder, "live") })).signUp("ada");
  await ada.call(recordRoutes.push, { changes: newChanges(2) });
  const early = (await pull(ada)).cursor;
  await cp(join(folder, "live"), join(folder, "backup"), { recursive: true });
  await ada.call(recordRoutes.push, { changes: newChanges(3) });
  const late = (await pull(ada)).cursor;

  const { server } = await startServer({ dataDir: join(folder, "backup") });
  const restored = new Client(server, ada.token);
  expect((await pull(restored, late)).restarted).toBe(true);
  for (const count of [3, 4])
    await restored.call(recordRoutes.push, { changes: newChanges(count) });

  expect(await pull(restored, late)).toMatchObject({ restarted: true, records: { length: 9 } });
  expect(await pull(restored, early)).toMatchObject({ restarted: false, records: { length: 7 } });
  expect((await pull(restored, "nonsense")).restarted).toBe(true);
});

test("confirm hashes what the store holds now", async () => {
  const { server, signUp } = await startServer();
  const ada = await signUp("ada");
  const [bytes, rotten] = [randomBytes(100), randomBytes(100)];
  const [id, blobId] = [newId(), await ada.upload(bytes)];
  await ada.push(id, 0, base64(), [blobId]);
  const confirmed = async () => {
    const { userId, records } = await ada.call(recordRoutes.confirm, { ids: [id, newId()] });
    expect(userId).toBe(ada.userId);
    return records.flatMap((record) => record.blobs.flatMap((blob) => blob.pieces));
  };
  const key = await server.pieceKey(blobId, 0);

  expect(await confirmed()).toEqual([hash("sha256", bytes)]);
  await server.store.put(key, Readable.from([rotten]));
  expect(await confirmed()).toEqual([hash("sha256", rotten)]);
  await server.store.remove(key);
  expect(await confirmed()).toEqual([null]);
  await ada.send("PUT", piecePath(blobId, 0), bytes);
  expect(await confirmed()).toEqual([hash("sha256", bytes)]);
});
