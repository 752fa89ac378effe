import { hash, randomBytes } from "node:crypto";

import { expect, test } from "vitest";

import { accountRoutes, blobRoutes, piecePath, recordRoutes } from "@photo-vault/core";

import { newId } from "./secrets.ts";
import { clusterSettings } from "./testing/backing.ts";
import { base64, signUpInput } from "./testing/harness.ts";
import { runCli, tempFolder } from "./testing/process.ts";

const BLOB_BYTES = 300_000;

test("a kill in the middle of parallel uploads loses nothing that was acknowledged", async () => {
  const settings = { VAULT_DATA_DIR: await tempFolder(), ...(await clusterSettings()) };
  let url, token;
  async function send(method, path, type, body) {
    const headers = { "content-type": type, authorization: `Bearer ${token}` };
    const reply = await fetch(url + path, { method, headers, body });
    expect(reply.status).toBe(200);
    return reply;
  }
  const call = async (route, input) =>
    (await send("POST", route.path, "application/json", JSON.stringify(input))).json();

  const blobs = new Map();
  const pieces = new Map();
  const records = new Map();
  async function uploadForever(acknowledged) {
    for (;;) {
      const [id, bytes, sealed] = [newId(), randomBytes(BLOB_BYTES), base64()];
      blobs.set(id, bytes);
      await call(blobRoutes.reserve, { blobs: [{ id, size: BLOB_BYTES, video: false }] });
      acknowledged();
      await send("PUT", piecePath(id, 0), "application/octet-stream", bytes);
      pieces.set(id, hash("sha256", bytes));
      acknowledged();
      await call(recordRoutes.push, { changes: [{ id, baseVersion: 0, sealed, blobIds: [id] }] });
      records.set(id, { id, version: 1, sealed, blobs: [{ id, pieces: [pieces.get(id)] }] });
      acknowledged();
    }
  }

  for (const killAfter of [5, 12, 19, 29]) {
    const server = runCli(settings);
    url = await server.url();
    token ??= (await call(accountRoutes.signUp, signUpInput("ada"))).tokens.accessToken;
    let count = 0;
    const acknowledged = () => ++count === killAfter && server.child.kill("SIGKILL");
    const ends = await Promise.allSettled([1, 2, 3, 4].map(() => uploadForever(acknowledged)));
    expect(ends.map((end) => end.reason.name)).toEqual(Array(4).fill("TypeError"));
    await server.ended();
  }

  url = await runCli(settings).url();
  const confirmed = await call(recordRoutes.confirm, { ids: [...records.keys()] });
  expect(records.size).toBeGreaterThan(0);
  expect(new Map(confirmed.records.map((record) => [record.id, record]))).toEqual(records);

  for (const [id, bytes] of blobs) {
    const wanted = { blobs: [{ id, size: BLOB_BYTES, video: false }] };
    const [{ missing }] = (await call(blobRoutes.reserve, wanted)).blobs;
    if (missing.length > 0 && !pieces.has(id)) continue;
    expect(missing).toEqual([]);
    const stored = await (await send("GET", piecePath(id, 0), "application/json")).bytes();
    expect(bytes.equals(stored)).toBe(true);
  }
  expect((await call(blobRoutes.usage, {})).usedBytes).toBe(blobs.size * BLOB_BYTES);
});
