import { describe, expect, test } from "vitest";

import { sourceOf } from "@photo-vault/core";
import {
  Device,
  flipBit,
  makeHeic,
  makeJpeg,
  makeMov,
  readFromPhone,
  sha256Of,
  TEST_PIN,
} from "@photo-vault/test-kit";

import { filesOf } from "../library/model.ts";

const imported = { albumId: "imported" };
const fileOf = (name, bytes) => ({ name, open: async () => sourceOf(bytes) });
const picksOf = ({ phone }, ids) =>
  ids.map((id) => ({ id, name: phone.gallery.assets.get(id)?.resources[0].name ?? "gone.jpg" }));
const outcomes = (rows) => rows.map((row) => row.error ?? row.state);

/** Every file on the disk belongs to an item, and the items hold exactly these bytes. */
async function expectVaultToHold(device, contents) {
  const items = await Promise.all(
    (await device.rows()).map(({ id }) => device.vault.items.get(id)),
  );
  const owned = items.flatMap(filesOf).map(({ id }) => device.vault.slot.files.path(id));
  expect(device.phone.disk.paths().sort()).toEqual(owned.sort());
  const read = await readFromPhone(device.phone, TEST_PIN);
  expect(read.flat().map(sha256Of).sort()).toEqual(contents.map(sha256Of).sort());
}

test("a Live Photo, an edit and a RAW twin are each one item with every part", async () => {
  const device = await Device.demo();
  const assets = ["clip", "edit", "raw"].map((role) => [
    { name: "IMG_1.HEIC", bytes: makeHeic() },
    { name: `IMG_1.${role}`, role, bytes: role === "clip" ? makeMov() : makeJpeg() },
  ]);
  const ids = await device.importAssets(
    assets.map((resources) => device.phone.gallery.add(resources)),
  );
  const items = await Promise.all(ids.map((id) => device.vault.items.get(id)));
  expect(items.map(({ type, parts }) => [type, ...parts.map(({ role }) => role)])).toEqual([
    ["live", "original", "clip"],
    ["photo", "edit", "original"],
    ["photo", "original", "raw"],
  ]);
  await expectVaultToHold(
    device,
    assets.flat().map(({ bytes }) => bytes),
  );
});

test("names are kept as they are, and stored nowhere in the clear", async () => {
  const device = await Device.demo();
  const names = [
    "🏖 Strand.JPG",
    "写真/../x.jpeg",
    `${"ü".repeat(251)}.jpg`,
    "'); DROP TABLE records;--",
    "no extension",
  ];
  const ids = await device.importAssets(
    names.map((name) => device.phone.gallery.add({ name, bytes: makeJpeg() }, { id: name })),
  );
  const items = await Promise.all(ids.map((id) => device.vault.items.get(id)));
  expect(items.map(({ name, type }) => [name, type])).toEqual(names.map((name) => [name, "photo"]));
  for (const secret of [...names, items[0].parts[0].sha256])
    expect(device.phone.holds(secret)).toBe(false);
});

describe("the same content twice", () => {
  const bytes = makeJpeg();
  const importOne = async (device, albumId = "imported") =>
    (await device.vault.imports.fromFiles([fileOf("a.jpg", bytes)], { albumId }))[0];

  test("is one item, also within one import", async () => {
    const device = await Device.demo();
    const ids = ["a.jpg", "b.jpg", "c.jpg"].map((name) =>
      device.phone.gallery.add({ name, bytes }),
    );
    const rows = await device.vault.imports.fromGallery(picksOf(device, ids), imported);
    expect(outcomes(rows).sort()).toEqual(["duplicate", "duplicate", "stored"]);
    expect(await importOne(device)).toMatchObject({ state: "duplicate", itemId: rows[0].itemId });
    await expectVaultToHold(device, [bytes]);
  });

  test("comes back from the Trash", async () => {
    const device = await Device.demo();
    await device.vault.trash.add([(await importOne(device)).itemId]);
    await importOne(device);
    expect(await device.rows()).toMatchObject([{ deletedAt: null }]);
  });

  test("is never matched with a protected album or the decoy", async () => {
    const device = await Device.launch();
    await device.engine.startDemo();
    await device.engine.setPin(TEST_PIN, { decoyPin: "1111" });
    const rows = [
      await importOne(device, "idWallet"),
      await importOne(device),
      await importOne(device, "security"),
    ];
    device.engine.lock();
    await device.unlock("1111");
    expect(outcomes([...rows, await importOne(device)])).toEqual([
      "stored",
      "stored",
      "stored",
      "stored",
    ]);
  });

  test("takes the place of a damaged copy", async () => {
    const device = await Device.demo();
    const first = await device.vault.items.get((await importOne(device)).itemId);
    device.phone.disk.tamper(device.vault.slot.files.path(first.parts[0].id), flipBit);
    const second = await importOne(device);
    expect(second.state).toBe("stored");
    expect(await device.read(second.itemId)).toEqual([bytes]);
    expect(await device.vault.trash.list()).toMatchObject([{ id: first.id }]);
  });
});

test("a bad file fails alone with its cause, and a retry takes what has become readable", async () => {
  const device = await Device.demo();
  const { gallery, disk } = device.phone;
  const [good, inCloud, large] = [makeJpeg(), makeJpeg(), makeJpeg({ size: 3_000_000 })];
  const ids = [
    gallery.add({ name: "good.jpg", bytes: good }),
    gallery.add({ name: "empty.jpg", bytes: new Uint8Array() }),
    gallery.add({ name: "unreadable.jpg", bytes: makeJpeg(), failure: "unreadable" }),
    gallery.add({ name: "refused.jpg", bytes: makeJpeg(), failure: "noPermission" }),
    gallery.add({ name: "huge.mov", bytes: async () => ({ ...sourceOf(good), size: 20e9 + 1 }) }),
    "vanished",
    gallery.add({ name: "cloud.jpg", bytes: inCloud, failure: "inCloud" }),
    gallery.add({ name: "large.jpg", bytes: large }),
  ];
  disk.capacity = 1_000_000;
  const rows = await device.vault.imports.fromGallery(picksOf(device, ids), imported);
  const lasting = ["stored", "emptyFile", "unreadable", "noPermission", "fileTooLarge", "notFound"];
  expect(outcomes(rows)).toEqual([...lasting, "inCloud", "diskFull"]);
  await expectVaultToHold(device, [good]);

  disk.capacity = Infinity;
  delete gallery.get(ids[6]).resources[0].failure;
  await device.vault.imports.retry();
  expect(outcomes(device.vault.imports.state.getState().rows)).toEqual([
    ...lasting,
    "stored",
    "stored",
  ]);
  await expectVaultToHold(device, [good, inCloud, large]);
  expect(disk.openHandles).toBe(0);
});

test("more than 10,000 items are refused before anything is read", async () => {
  const { vault } = await Device.demo();
  const picks = Array.from({ length: 10_001 }, (_, index) => ({ id: `${index}`, name: "a.jpg" }));
  await expect(vault.imports.fromGallery(picks, imported)).rejects.toMatchObject({
    code: "tooManyItems",
  });
  expect(vault.imports.state.getState().rows).toEqual([]);
});

test("a cancelled import keeps what it stored, and does not start again by itself", async () => {
  const device = await Device.demo();
  const { imports } = device.vault;
  device.phone.process.at(16, () => void imports.cancel(), /files.create/u);
  const rows = await imports.fromGallery(
    picksOf(device, device.phone.gallery.addPhotos(30)),
    imported,
  );
  const stored = rows.filter(({ state }) => state === "stored").length;
  expect(new Set(outcomes(rows))).toEqual(new Set(["stored", "cancelled"]));
  await device.relaunch();
  await (await device.unlock()).imports.idle();
  expect(await device.rows()).toHaveLength(stored);
  expect(device.phone.disk.paths()).toHaveLength(2 * stored);
});

test("a capture that did not fit is kept for a retry, even when the list is cleared", async () => {
  const device = await Device.demo();
  const bytes = makeJpeg();
  let released = false;
  device.phone.process.failAt(1, /sink.write/u);
  const capture = { ...fileOf("capture.jpg", bytes), release: () => (released = true) };
  await expect(device.vault.imports.addMade(capture, imported)).rejects.toMatchObject({
    code: "unknown",
  });
  await device.vault.imports.dismiss();
  expect(released).toBe(false);
  await device.vault.imports.retry();
  expect(released).toBe(true);
  await expectVaultToHold(device, [bytes]);
});

describe("an import interrupted at each of its port calls", () => {
  const [photo, still, clip, capture] = [
    makeJpeg({ size: 1_100_000 }),
    makeHeic(),
    makeMov(),
    makeJpeg(),
  ];
  const interruptions = {
    "a lock": { interrupt: (device) => device.engine.lock(), recover: async () => {} },
    "a kill": {
      interrupt: (device) => device.phone.process.kill(),
      recover: (device) => device.relaunch(),
    },
    "a power cut": {
      interrupt: (device) => device.phone.process.kill(),
      recover: (device) => device.relaunch("zeroed"),
    },
  };

  async function atEachCall({ interrupt, recover }, start, check) {
    for (let nth = 1; ; nth++) {
      const device = await Device.demo();
      await device.vault.imports.idle();
      let interrupted = false;
      const stop = device.phone.process.at(nth, () => ((interrupted = true), interrupt(device)));
      const { work, ...facts } = start(device);
      await device.phone.process.survives(work.catch(() => {}));
      stop();
      if (!interrupted) return nth;
      await recover(device);
      await (await device.unlock()).imports.idle();
      await check(device, facts);
    }
  }

  test.each(Object.keys(interruptions))(
    "from the gallery, by %s, goes on after unlock",
    async (name) => {
      const start = (device) => {
        const { gallery } = device.phone;
        const ids = [
          gallery.add({ name: "a.jpg", bytes: photo }),
          gallery.add([
            { name: "b.heic", bytes: still },
            { name: "b.mov", role: "clip", bytes: clip },
          ]),
          gallery.add({ name: "twin.heic", bytes: capture }),
          gallery.add({ name: "twin copy.heic", bytes: capture }),
        ];
        return { work: device.vault.imports.fromGallery(picksOf(device, ids), imported) };
      };
      let neverStarted = 0;
      const calls = await atEachCall(interruptions[name], start, async (device) => {
        const { rows } = device.vault.imports.state.getState();
        if (rows.length === 0) neverStarted++;
        expect(["", "duplicate,stored,stored,stored"]).toContain(outcomes(rows).sort().join());
        await expectVaultToHold(device, rows.length === 0 ? [] : [photo, still, clip, capture]);
      });
      expect(calls).toBeGreaterThan(60);
      // Only the two calls that write the request down can come before it counts.
      expect(neverStarted).toBeLessThanOrEqual(2);
    },
  );

  test.each(Object.keys(interruptions))(
    "of a capture, by %s, never lets go of the only copy",
    async (name) => {
      const start = (device) => {
        const source = { released: false };
        const file = { ...fileOf("capture.jpg", capture), release: () => (source.released = true) };
        return { source, work: device.vault.imports.addMade(file, imported) };
      };
      const calls = await atEachCall(interruptions[name], start, async (device, { source }) => {
        const stored = (await device.rows()).length > 0;
        expect(stored || (!source.released && name !== "a lock")).toBe(true);
        await expectVaultToHold(device, stored ? [capture] : []);
      });
      expect(calls).toBeGreaterThan(15);
    },
  );
});
