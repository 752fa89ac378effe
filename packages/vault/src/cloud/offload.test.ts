import { expect, test } from "vitest";

import { fromText, recordRoutes } from "@photo-vault/core";
import { Device, flipBit, jsonReply, sha256Of, startServer } from "@photo-vault/test-kit";

import { expectAlike, setOffline, settle } from "./testing/devices.ts";

const statesOf = async (device) => (await device.rows()).map((row) => row.syncState);

async function backedUp(server, count) {
  const ada = await Device.signUp(server);
  const ids = await ada.importPhotos(count, { size: 10_000 });
  await settle(ada);
  return { ada, items: await ada.vault.records.read(ids) };
}

async function setOffload(device, on) {
  await device.cloud.setOffload(on);
  await device.cloud.placeFiles();
}

test("the preview stays, and the original comes back when it is opened", async () => {
  await using server = await startServer();
  const { ada, items } = await backedUp(server, 1);
  const [item] = items;
  await setOffload(ada, true);
  expect(await statesOf(ada)).toEqual(["offloaded"]);
  expect(ada.phone.disk.paths()).toEqual([ada.vault.slot.files.path(item.preview.id)]);

  setOffline(ada);
  expect(sha256Of(await ada.vault.items.preview(item))).toBe(item.preview.sha256);
  await expect(ada.cloud.download(item)).rejects.toThrow("offline");

  await settle(ada);
  await ada.cloud.download(item);
  await settle(ada);
  expect((await ada.read(item.id)).map(sha256Of)).toEqual([item.parts[0].sha256]);

  await ada.relaunch();
  await ada.unlock();
  await settle(ada);
  expect(await statesOf(ada)).toEqual(["offloaded"]);
});

test("a download that does not match its hash is not kept", async () => {
  await using server = await startServer();
  const { ada, items } = await backedUp(server, 1);
  await setOffload(ada, true);
  await server.tamper(items[0].parts[0].id, flipBit);
  await expect(ada.cloud.download(items[0])).rejects.toThrow("damaged");
  expect([await statesOf(ada), ada.phone.disk.paths().length]).toEqual([["offloaded"], 1]);
});

test.each([
  ["is unreachable", (network) => network.goOffline()],
  [
    "answers with something else",
    (network) => {
      network.intercept = (request, forward) =>
        request.path === recordRoutes.confirm.path ? jsonReply({ ok: true }) : forward();
    },
  ],
  [
    "shows other hashes",
    (network) =>
      network.rewrite(recordRoutes.confirm.path, (reply) => ({
        ...reply,
        records: reply.records.map((record) => ({ ...record, blobs: [] })),
      })),
  ],
])("nothing is offloaded while the server %s", async (_case, misbehave) => {
  await using server = await startServer();
  const { ada, items } = await backedUp(server, 1);
  misbehave(ada.phone.network);
  await setOffload(ada, true);
  await ada.cloud.placeFiles();
  expect((await ada.read(items[0].id)).map(sha256Of)).toEqual([items[0].parts[0].sha256]);
});

test("a bad copy on either side is mended from the other before anything goes", async () => {
  await using server = await startServer();
  const { ada, items } = await backedUp(server, 2);
  await server.tamper(items[0].parts[0].id, flipBit);
  ada.phone.disk.tamper(ada.vault.slot.files.path(items[1].parts[0].id), flipBit);
  await setOffload(ada, true);
  expect(await statesOf(ada)).toEqual(["synced", "synced"]);

  await settle(ada);
  expect(await statesOf(ada)).toEqual(["offloaded", "offloaded"]);
  await setOffload(ada, false);
  await expectAlike(ada);
});

test("what is not backed up, and documents, stay", async () => {
  await using server = await startServer({ freeQuotaBytes: 5000 });
  const ada = await Device.signUp(server);
  await ada.importPhotos(1, { size: 10_000 });
  const pdf = ada.phone.gallery.add({ name: "passport.pdf", bytes: fromText("%PDF-1.7\n%%EOF") });
  await ada.importAssets([pdf], "documents");
  await settle(ada);
  await setOffload(ada, true);
  expect((await statesOf(ada)).sort()).toEqual(["localOnly", "synced"]);
});

test("turning it off checks the free space, then downloads everything", async () => {
  await using server = await startServer();
  const { ada } = await backedUp(server, 3);
  const { disk } = ada.phone;
  await setOffload(ada, true);
  expect(await ada.cloud.offloadedBytes()).toBeGreaterThan(30_000);
  const { capacity } = disk;
  disk.capacity = disk.usedBytes + 20_000;
  await expect(ada.cloud.setOffload(false)).rejects.toThrow("diskFull");
  expect(ada.cloud.status.getState().offload).toBe(true);

  disk.capacity = capacity;
  await setOffload(ada, false);
  await expectAlike(ada);
});

test.each([true, false])("a power cut while turning it to %s leaves no gap", async (on) => {
  await using server = await startServer();
  const { ada, items } = await backedUp(server, 1);
  for (let nth = 1, finished = false; !finished; nth++) {
    await setOffload(ada, !on);
    ada.phone.process.killAt(nth, /db\.commit|files\.(?:create|flush|remove)|sink\./u);
    finished = await ada.phone.process.survives(setOffload(ada, on));
    setOffline(ada);
    await ada.relaunch("zeroed");
    await ada.unlock();
    await ada.cloud.placeFiles();
    const here = (await statesOf(ada))[0] === "synced";
    const parts = await ada.read(items[0].id).catch(() => []);
    expect(parts.map(sha256Of)).toEqual(here ? [items[0].parts[0].sha256] : []);
    expect(ada.phone.disk.paths()).toHaveLength(here ? 2 : 1);
    await settle(ada);
  }
});

test("a preview that has not arrived yet is fetched when it is looked at", async () => {
  await using server = await startServer();
  const { items } = await backedUp(server, 1);
  const second = await Device.signIn(server);
  await setOffload(second, true);
  second.phone.disk.tamper(second.vault.slot.files.path(items[0].preview.id), () => null);
  expect(sha256Of(await second.vault.items.preview(items[0]))).toBe(items[0].preview.sha256);
});
