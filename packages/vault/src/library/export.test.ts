import { expect, test } from "vitest";

import { AppError, readAll } from "@photo-vault/core";
import { Device, flipBit, makeHeic, makeMov, startServer } from "@photo-vault/test-kit";

import { exportItems } from "./export.ts";

function folder() {
  const batches = [];
  const destination = async (files) => {
    const read = files.map(async ({ name, open }) => ({ name, bytes: await readAll(open()) }));
    batches.push(await Promise.all(read));
  };
  return { batches, destination };
}

async function damage(device, id) {
  const { parts } = await device.vault.items.get(id);
  device.phone.disk.tamper(device.vault.slot.files.path(parts[0].id), (bytes) => flipBit(bytes));
}

test("a Live Photo leaves as its pair, byte for byte", async () => {
  const device = await Device.demo();
  const still = { name: "IMG_1.HEIC", bytes: makeHeic() };
  const clip = { name: "IMG_1.MOV", bytes: makeMov() };
  const ids = await device.importAssets([
    device.phone.gallery.add([still, { ...clip, role: "clip" }]),
  ]);
  const out = folder();

  expect(await exportItems(device.vault, ids, out)).toEqual({ saved: 1, failed: [] });
  expect(out.batches).toEqual([[still, clip]]);
});

test("an offloaded original is fetched, and offline it fails alone with that cause", async () => {
  await using server = await startServer();
  const first = await Device.signUp(server);
  const [remote] = await first.importPhotos(1);
  await first.cloud.sync();
  const second = await Device.signIn(server);
  await second.cloud.setOffload(true);
  await second.cloud.placeFiles();
  second.phone.network.goOffline();
  const [local] = await second.importPhotos(1);
  const out = folder();

  expect(await exportItems(second.vault, [remote, local], out)).toEqual({
    saved: 1,
    failed: [{ id: remote, code: "offline" }],
  });
  second.phone.network.goOnline();
  await exportItems(second.vault, [remote], out);

  expect(out.batches[1][0].bytes).toEqual((await first.read(remote))[0]);
});

test("a damaged file is reported and the rest are saved", async () => {
  const device = await Device.demo();
  const ids = await device.importPhotos(3);
  await damage(device, ids[1]);

  expect(await exportItems(device.vault, ids, folder())).toEqual({
    saved: 2,
    failed: [{ id: ids[1], code: "damaged" }],
  });
});

test("a file damaged on the device is saved whole from the cloud's copy", async () => {
  await using server = await startServer();
  const device = await Device.signUp(server);
  const [id] = await device.importPhotos(1, { size: 3_000_000 });
  const [bytes] = await device.read(id);
  await device.cloud.sync();
  await damage(device, id);
  const out = folder();

  expect(await exportItems(device.vault, [id], out)).toEqual({ saved: 1, failed: [] });
  expect(Buffer.compare(out.batches[0][0].bytes, bytes)).toBe(0);
});

test("a full disk stops at once and names every item that was not saved", async () => {
  const device = await Device.demo();
  const ids = await device.importPhotos(4);
  let calls = 0;
  const destination = async () => {
    if (++calls > 1) throw new AppError("diskFull");
  };

  const { saved, failed } = await exportItems(device.vault, ids, { destination });

  expect([saved, calls]).toEqual([1, 2]);
  expect(failed).toEqual(ids.slice(1).map((id) => ({ id, code: "diskFull" })));
});

test.each(["cancel", "lock"])("a %s aborts the running save and starts no other", async (how) => {
  const device = await Device.demo();
  const ids = await device.importPhotos(3);
  const stop = new AbortController();
  const aborted = [];
  const destination = async (_files, signal) => {
    if (how === "lock") device.engine.lock();
    else stop.abort();
    aborted.push(signal.aborted);
  };

  const work = exportItems(device.vault, ids, { destination, signal: stop.signal });

  await expect(work).rejects.toMatchObject({ code: "cancelled" });
  expect(aborted).toEqual([true]);
});
