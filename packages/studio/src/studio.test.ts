import * as fc from "fast-check";
import { describe, expect, test, vi } from "vitest";

import { limits, readAll } from "@photo-vault/core";
import { makeJpeg, startServer } from "@photo-vault/test-kit";
import { builtInAlbums, moveItems } from "@photo-vault/vault";

import { finishCaptures, keepCapture } from "./capture.ts";
import { cellsOf, layoutsFor, saveCollage } from "./collage.ts";
import { compose, unmarked } from "./compose.ts";
import { Draft, listDrafts } from "./drafts.ts";
import { saveEdit, straightCurves, unedited } from "./edit.ts";
import { addPage, checkRoom, saveScan, scanPages } from "./scan.ts";
import { dragCorner, largestCrop, turn, unshaped } from "./shape.ts";
import { fileOf } from "./studio.ts";
import { blue, draw, green, look, quarters, red, white } from "./testing/pictures.ts";
import { openStudio } from "./testing/studio.ts";
import { listUnfinished } from "./unfinished.ts";
import { originalOf } from "./versions.ts";

const { imported, documents, idWallet } = builtInAlbums;
const turnedOnce = { ...unedited, shape: turn(unshaped) };
const failsWith = (work, code) => expect(work).rejects.toMatchObject({ code });

describe("saving an edit", () => {
  test("adds a version at full size, and every version points at the original", async () => {
    const { device, studio, add, see } = await openStudio();
    const bytes = await quarters(1500, 1000);
    const original = await add("Urlaub 🌴.png", bytes);
    const first = await device.vault.items.get(await saveEdit(studio(), original, turnedOnce));
    const second = await device.vault.items.get(await saveEdit(studio(), first, turnedOnce));
    expect(await see(first.id)).toMatchObject({
      width: 1000,
      height: 1500,
      quarters: [blue, red, white, green],
    });
    expect([first.name, first.versionOf, second.versionOf]).toEqual([
      original.name,
      original.id,
      original.id,
    ]);
    expect(Buffer.compare((await device.read(original.id))[0], bytes)).toBe(0);

    await moveItems(device.vault, [original.id], idWallet);
    expect(await originalOf(device.vault, first)).toBeNull();
  });

  test("does not turn twice where the platform has turned the photo", async () => {
    const { studio, add, see } = await openStudio();
    const { vault, darkroom } = studio();
    const reshape = async (picture, _, shape) =>
      (await darkroom.paint({ kind: "edit", picture, edit: { ...unedited, shape } })).bytes;
    const item = await add("a.png", await quarters());
    const id = await saveEdit({ vault, darkroom: { ...darkroom, reshape } }, item, turnedOnce);
    expect((await see(id)).quarters).toEqual([blue, red, white, green]);
  });

  test("refuses a damaged or oversized photo, and adds nothing", async () => {
    const { device, studio, add } = await openStudio();
    const damaged = await add("cut.jpg", makeJpeg().slice(0, 100));
    await failsWith(saveEdit(studio(), damaged, turnedOnce), "cannotEdit");
    await failsWith(
      saveEdit(studio(), { ...damaged, width: 9000, height: 6000 }, turnedOnce),
      "tooLargeToEdit",
    );
    expect(await device.rows()).toHaveLength(1);
  });

  test("takes curves only on the server's paid tier, which it remembers offline", async () => {
    await using server = await startServer();
    const { device, studio, add, see } = await openStudio(server);
    const item = await add("a.png", await quarters());
    const save = () =>
      saveEdit(studio(), item, {
        ...unedited,
        curves: { ...straightCurves, all: [1, 0.75, 0.5, 0.25, 0] },
      });
    await failsWith(save(), "toolNeedsPlan");
    await server.setTier(device.userId, "plus");
    await save();
    device.phone.network.goOffline();
    expect((await see(await save())).nearest(0.25, 0.25)).toEqual([0, 255, 255]);
    device.phone.network.goOnline();
    await server.setTier(device.userId, "free");
    await failsWith(save(), "toolNeedsPlan");
  });
});

test("a crop keeps its proportions and stays inside the photo, however it is dragged", () => {
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  const corner = fc.record({ x: fc.constantFrom(0, 1), y: fc.constantFrom(0, 1) });
  const drags = fc.array(fc.tuple(corner, fc.record({ x: share, y: share })));
  fc.assert(
    fc.property(fc.constantFrom(null, 0.4, 1, 2.4), drags, (ratio, moves) => {
      const { x, y, width, height } = moves.reduce(
        (crop, [which, to]) => dragCorner(crop, which, to, ratio),
        largestCrop(ratio ?? 1),
      );
      expect(Math.min(x, y, 1 - x - width, 1 - y - height)).toBeGreaterThan(-1e-9);
      expect(Math.min(width, height)).toBeGreaterThan(0.02);
      expect(width / height).toBeCloseTo(ratio ?? width / height);
    }),
    { seed: 8 },
  );
});

describe("a draft", () => {
  test("takes its last change after the lock, stays sealed, and outlives a power cut", async () => {
    const { device, add } = await openStudio();
    const { id } = await add("a.png", await quarters());
    const draft = await Draft.open(device.vault, "edit", id);
    await draft.keep(turnedOnce);
    device.engine.lock();
    await draft.keep({ ...turnedOnce, filter: "sepia" });
    expect(await device.phone.holds("sepia")).toBe(false);
    await device.relaunch("zeroed");
    const vault = await device.unlock();
    expect(await listUnfinished(vault)).toEqual([{ kind: "edit", subject: id, guarded: false }]);
    const again = await Draft.open(vault, "edit", id);
    expect(again.found).toEqual({ ...turnedOnce, filter: "sepia" });
    await again.keep(null);
    expect(await listDrafts(vault)).toEqual([]);
  });

  test("is guarded once its photo is protected, and goes when that is deleted for good", async () => {
    const { device, add } = await openStudio();
    const { vault } = device;
    const { id } = await add("a.png", await quarters(), idWallet);
    await (await Draft.open(vault, "edit", id)).keep(turnedOnce);
    expect(await listUnfinished(vault)).toMatchObject([{ guarded: true }]);
    await vault.trash.add([id]);
    expect(await listUnfinished(vault)).toEqual([]);
    await vault.trash.purge([id]);
    await listUnfinished(vault);
    expect(await listDrafts(vault)).toEqual([]);
  });
});

describe("a capture", () => {
  test.each([false, true])(
    "that ends after a lock is stored once (smoothed: %s)",
    async (smooth) => {
      const { device, studio, see } = await openStudio();
      const [before, bytes, release] = [studio(), await quarters(), vi.fn()];
      device.engine.lock();
      const keeping = keepCapture(
        before,
        { ...fileOf("a.jpg", bytes), release },
        { albumId: imported, smooth },
      );
      await expect(keeping).rejects.toBeDefined();
      await vi.waitFor(() => expect(release).toHaveBeenCalled(), 30_000);
      expect(await device.phone.holds(bytes)).toBe(false);
      await device.relaunch();
      await device.unlock();
      await finishCaptures(studio());
      await expect.poll(() => device.rows(), { timeout: 30_000 }).toHaveLength(1);
      expect((await see((await device.rows())[0].id)).quarters).toEqual([red, green, blue, white]);
      expect((await device.rows())[0].sortTime).toBeGreaterThan(0);
      expect(await device.vault.slot.inbox.ids("smooth")).toEqual([]);
    },
  );

  test("is kept as it is where the filter fails", async () => {
    const { device, studio } = await openStudio();
    const bytes = makeJpeg().slice(0, 100);
    const id = await keepCapture(studio(), fileOf("a.jpg", bytes), {
      albumId: imported,
      smooth: true,
    });
    expect(await device.read(id)).toEqual([bytes]);
  });
});

describe("a collage", () => {
  test("has layouts that fill it without overlap, for every count", () => {
    for (let count = 2; count <= limits.collagePhotos; count++) {
      for (const layout of layoutsFor(count)) {
        const cells = cellsOf({
          itemIds: Array.from({ length: count }),
          layout,
          format: "portrait",
        });
        const meets = (a, b) =>
          a.x < b.x + b.width &&
          b.x < a.x + a.width &&
          a.y < b.y + b.height &&
          b.y < a.y + a.height;
        expect(cells.map((cell) => cells.filter((other) => meets(cell, other)).length)).toEqual(
          Array(count).fill(1),
        );
        expect(cells.reduce((sum, { width, height }) => sum + width * height, 0)).toBeGreaterThan(
          0.9,
        );
      }
    }
  });

  test("shows each photo in its cell, and stays as protected as its photos", async () => {
    const { device, studio, add, see } = await openStudio();
    const middleOnly = await draw(300, 50, (x) => (Math.abs(x - 150) < 60 ? red : green));
    const itemIds = [
      (await add("a.png", middleOnly)).id,
      (await add("b.png", await draw(9, 9, () => blue), idWallet)).id,
    ];
    const save = (ids) =>
      saveCollage(
        studio(),
        { itemIds: ids, layout: "rows", format: "square" },
        { name: "c", albumId: imported },
      );
    const id = await save(itemIds);
    const { nearest } = await see(id);
    expect([nearest(0.03, 0.25), nearest(0.5, 0.5), nearest(0.5, 0.75)]).toEqual([
      red,
      white,
      blue,
    ]);
    expect((await device.vault.items.get(id)).albumId).toBe(idWallet);
    await failsWith(save(itemIds.slice(1)), "badCollage");
  });
});

test("a scan of 100 pages outlives a kill and a failed save, and keeps its order", async () => {
  const { device, studio } = await openStudio();
  for (let number = 0; number < 100; number++) {
    await addPage(
      device.vault,
      fileOf("page.png", await draw(16, 16, () => [2 * number, 0, 0])),
      documents,
    );
  }
  await device.relaunch("missing");
  const vault = await device.unlock();
  expect(await scanPages(vault, idWallet)).toEqual([]);
  const scan = {
    name: "Akte.PDF",
    albumId: documents,
    pages: await scanPages(vault, documents),
    corners: {},
  };
  await expect(saveScan(studio(), scan, () => Promise.reject(new Error("full")))).rejects.toThrow(
    "full",
  );
  expect(await listUnfinished(vault)).toMatchObject([{ kind: "scan" }]);

  const id = await saveScan(studio(), scan, async (pictures) => {
    expect(pictures).toHaveLength(100);
    for (const number of [0, 41, 99]) {
      const { at } = await look(await readAll(pictures[number].open()));
      expect(Math.abs(at(0.5, 0.5)[0] - 2 * number)).toBeLessThan(4);
    }
    return new TextEncoder().encode("%PDF-1.4\n");
  });
  expect((await vault.items.get(id)).name).toBe("Akte.pdf");
  expect(await listUnfinished(vault)).toEqual([]);
  expect(() => checkRoom(Array(limits.pdfPages))).toThrow("tooManyPages");
});

test("a photo is sent clean by default, and a marked one always", async () => {
  const { studio, add } = await openStudio();
  const bytes = makeJpeg({ width: 320, height: 240 });
  const item = await add("IMG_1.jpg", bytes);
  const sent = async (...args) =>
    Buffer.from(await readAll((await compose(studio(), item, ...args)).files[0].open()));
  const trailer = Buffer.from(bytes.slice(-64));
  expect((await sent(unmarked)).includes(trailer)).toBe(false);
  expect((await sent(unmarked, { clean: false })).includes(trailer)).toBe(true);

  const marks = { strokes: [], stamps: [{ face: { sticker: "bar" }, x: 0.5, y: 0.5, size: 0.9 }] };
  const flat = await sent(marks, { clean: false });
  expect(flat.includes(trailer)).toBe(false);
  expect(Math.max(...(await look(flat)).at(0.3, 0.5))).toBeLessThan(30);
});
