import { expect, test, vi } from "vitest";

import { PIECE_BYTES, recordRoutes } from "@photo-vault/core";
import { Device, flipBit, jsonReply, makeMp4, sha256Of, startServer } from "@photo-vault/test-kit";

import { askServer, readBack } from "../removal/checks.ts";

const statesOf = async (device) =>
  (await device.rows()).map((row) => row.syncHold ?? row.syncState);
const puts = (device) => device.phone.network.log.filter((line) => line.startsWith("PUT"));
const eventually = (check) => vi.waitFor(check, { timeout: 20_000, interval: 5 });
const recordsOn = (server) => server.db.selectFrom("records").selectAll().execute();

async function verdictsOf({ vault }, ids) {
  const items = await vault.records.read(ids);
  const proven = await Promise.all(
    items.map(async (item) => ({ item, pieces: await readBack(vault, item) })),
  );
  return [...(await askServer(vault, proven)).values()];
}

async function importOffline(device, count, options) {
  device.phone.network.goOffline();
  const ids = await device.importPhotos(count, options);
  await device.cloud.sync();
  return ids;
}

test("imports go up by themselves, and the server then holds every byte", async () => {
  await using server = await startServer();
  const ada = await Device.signUp(server);
  const ids = await ada.importPhotos(3);
  await eventually(async () => expect(await statesOf(ada)).toEqual(Array(3).fill("synced")));
  expect(await verdictsOf(ada, ids)).toEqual(["held", "held", "held"]);

  await ada.cloud.sync();
  const stored = [...server.pieces.values()].reduce((sum, piece) => sum + piece.length, 0);
  expect(ada.cloud.status.getState().usage.usedBytes).toBe(stored);
  ada.phone.network.goOffline();
  await ada.relaunch();
  await ada.unlock();
  expect(ada.cloud.status.getState().usage.usedBytes).toBe(stored);
});

test("offline, items wait without using up their tries, and go up in batches on reconnect", async () => {
  await using server = await startServer();
  const ada = await Device.signUp(server);
  await importOffline(ada, 60);
  await ada.phone.clock.advance(200_000);
  expect(new Set(await statesOf(ada))).toEqual(new Set(["localOnly"]));
  expect(ada.cloud.status.getState().reachable).toBe(false);

  ada.phone.network.goOnline();
  await eventually(async () => expect(await statesOf(ada)).toEqual(Array(60).fill("synced")));
  expect(ada.phone.network.log.filter((line) => /reserve|push/u.test(line))).toHaveLength(4);
});

test("a failing upload is tried three times, spaced, then marked until it is retried", async () => {
  await using server = await startServer();
  const ada = await Device.signUp(server);
  const { clock, network } = ada.phone;
  ada.phone.previews.undecodable.add("image/jpeg");
  network.intercept = (request, forward) =>
    request.method === "PUT" ? jsonReply("bad gateway", 502) : forward();
  await ada.importPhotos(1);

  for (const [tries, wait] of [
    [1, 5000],
    [2, 30_000],
  ]) {
    await eventually(async () => {
      expect([puts(ada).length, await statesOf(ada)]).toEqual([tries, ["localOnly"]]);
    });
    await clock.advance(wait - 1);
    expect(puts(ada)).toHaveLength(tries);
    await clock.advance(1);
  }
  await eventually(async () => expect(await statesOf(ada)).toEqual(["error"]));
  expect([puts(ada).length, await recordsOn(server)]).toEqual([3, []]);

  network.intercept = undefined;
  await ada.cloud.sync();
  expect(await statesOf(ada)).toEqual(["synced"]);
});

test("a piece that was spoiled on its way is sent again", async () => {
  await using server = await startServer();
  const ada = await Device.signUp(server);
  const { network } = ada.phone;
  network.handler = (request) =>
    server.handle(request.method === "PUT" ? { ...request, body: flipBit(request.body) } : request);
  const ids = await ada.importPhotos(1);
  await ada.cloud.sync();
  expect(await statesOf(ada)).not.toEqual(["synced"]);

  network.handler = server.handle;
  await ada.cloud.sync();
  expect(await verdictsOf(ada, ids)).toEqual(["held"]);
});

test("after a kill, an upload resumes while locked and sends only the missing pieces", async () => {
  await using server = await startServer();
  const ada = await Device.signUp(server);
  const { network, process } = ada.phone;
  ada.phone.previews.undecodable.add("image/jpeg");
  const ids = await importOffline(ada, 1, { size: PIECE_BYTES + 5000 });
  network.intercept = async (request, forward) => {
    if (request.method !== "PUT") return forward();
    if (request.path.endsWith("/0")) await forward().then(() => process.kill());
    return new Promise(() => {});
  };
  network.goOnline();
  expect(await process.survives(ada.cloud.sync())).toBe(false);

  network.intercept = undefined;
  network.log.length = 0;
  await ada.relaunch();
  await eventually(async () => expect(await recordsOn(server)).toHaveLength(1));
  expect(ada.engine.state.getState().phase).toBe("locked");
  expect(puts(ada).map((line) => line.at(-1))).toEqual(["1"]);
  await ada.unlock();
  await ada.cloud.sync();
  expect(await verdictsOf(ada, ids)).toEqual(["held"]);
});

test("an item is never synced before the server holds it, wherever the app is killed", async () => {
  await using server = await startServer();
  const ada = await Device.signUp(server);
  for (let nth = 1, finished = false; !finished; nth++) {
    const [id] = await importOffline(ada, 1);
    ada.phone.process.killAt(nth, /network\.send|db\.commit/u);
    ada.phone.network.goOnline();
    finished = await ada.phone.process.survives(ada.cloud.sync());
    const slot = ada.phone.disk.sqlite.get(ada.vault.slot.name);
    const row = slot.prepare("SELECT sync_state FROM records WHERE id = ?").get(id);
    const onServer = (await recordsOn(server)).some((record) => record.id === id);
    expect(row.sync_state !== "synced" || onServer).toBe(true);

    await ada.relaunch("missing");
    await ada.unlock();
    await ada.cloud.sync();
    expect(await verdictsOf(ada, [id])).toEqual(["held"]);
    expect(new Set(await statesOf(ada))).toEqual(new Set(["synced"]));
  }
}, 60_000);

test("a push that is answered with nonsense leaves the item unsynced", async () => {
  await using server = await startServer();
  const ada = await Device.signUp(server);
  ada.phone.network.intercept = (request, forward) =>
    request.path === recordRoutes.push.path ? jsonReply({ results: [] }) : forward();
  await ada.importPhotos(1);
  await ada.cloud.sync();
  expect(await statesOf(ada)).toEqual(["localOnly"]);
});

test("what does not fit or needs a plan waits, the rest goes up, and an upgrade sends it", async () => {
  await using server = await startServer({ freeQuotaBytes: 50_000 });
  const ada = await Device.signUp(server);
  const large = await importOffline(ada, 20, { size: 60_000 });
  const clip = ada.phone.gallery.add({ name: "clip.mp4", bytes: makeMp4() });
  const [video] = await ada.importAssets([clip]);
  const [small] = await ada.importPhotos(1);
  ada.phone.network.goOnline();
  await ada.cloud.sync();

  const rowOf = async (id) => (await ada.vault.items.rows([id]))[0];
  expect(await rowOf(large[7])).toMatchObject({ syncState: "localOnly", syncHold: "overQuota" });
  expect(await rowOf(video)).toMatchObject({ syncState: "localOnly", syncHold: "videoNeedsPlan" });
  expect(await rowOf(small)).toMatchObject({ syncState: "synced", syncHold: null });
  expect(ada.phone.network.log.filter((line) => line.endsWith("reserve")).length).toBeLessThan(15);

  await server.setTier(ada.userId, "plus");
  await eventually(async () => expect(await statesOf(ada)).toEqual(Array(22).fill("synced")));
});

test("resend replaces a copy that the server has lost or damaged", async () => {
  await using server = await startServer();
  const ada = await Device.signUp(server);
  const ids = await ada.importPhotos(3);
  await ada.cloud.sync();
  const [first, second, third] = await ada.vault.records.read(ids);
  await server.tamper(first.parts[0].id, flipBit);
  await server.tamper(second.parts[0].id, () => null);
  await server.db.deleteFrom("records").where("id", "=", third.id).execute();
  expect(await verdictsOf(ada, ids)).not.toContain("held");

  await ada.cloud.resend(ids);
  expect(await verdictsOf(ada, ids)).toEqual(["held", "held", "held"]);
});

test("download mends a damaged file, but never with a damaged copy", async () => {
  await using server = await startServer();
  const ada = await Device.signUp(server);
  const [id] = await ada.importPhotos(1, { size: PIECE_BYTES + 5000 });
  await ada.cloud.sync();
  const item = await ada.vault.items.get(id);
  const [part] = item.parts;
  const path = ada.vault.slot.files.path(part.id);
  ada.phone.disk.tamper(path, flipBit);
  const damaged = sha256Of(ada.phone.disk.read(path));

  await server.tamper(part.id, flipBit, 1);
  await expect(ada.cloud.download(item)).rejects.toThrow("damaged");
  expect(sha256Of(ada.phone.disk.read(path))).toBe(damaged);

  await server.tamper(part.id, flipBit, 1);
  await ada.cloud.download(item);
  expect((await ada.read(id)).map(sha256Of)).toEqual([part.sha256]);
  expect([await statesOf(ada), ada.phone.disk.isFlushed(path)]).toEqual([["synced"], true]);
});

test("a purge frees the quota, and keeps the bytes until the server has agreed", async () => {
  await using server = await startServer();
  const ada = await Device.signUp(server);
  const ids = await ada.importPhotos(2);
  await ada.cloud.sync();
  ada.phone.network.goOffline();
  await ada.vault.trash.add(ids);
  await ada.vault.trash.purge(ids);
  await ada.cloud.sync();
  expect([await ada.rows(), ada.phone.disk.paths().length]).toEqual([[], 4]);

  ada.phone.network.goOnline();
  await ada.cloud.sync();
  expect([ada.phone.disk.paths(), server.pieces.size]).toEqual([[], 0]);
  expect(ada.cloud.status.getState().usage.usedBytes).toBe(0);
});
