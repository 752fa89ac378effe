import { writeFile } from "node:fs/promises";

import { sealedSize } from "@photo-vault/core";
import { flipBit, makeJpeg, sha256Of } from "@photo-vault/test-kit";

import { expect, importFromGallery, signUp, startDemo, test, unlock } from "./harness/index.ts";

const photo = (name, size = 50_000) => ({ name, bytes: makeJpeg({ size }) });

/** Flips a bit in the vault's file of this sealed size. */
const damageLocalCopy = (device, size) =>
  device.page.evaluate(async (wanted) => {
    const folders = [await navigator.storage.getDirectory()];
    for (const folder of folders) {
      for await (const handle of folder.values()) {
        if (handle.kind === "directory") folders.push(handle);
        const file = handle.kind === "file" && (await handle.getFile().catch(() => null));
        if (file?.size !== wanted) continue;
        const bytes = new Uint8Array(await file.arrayBuffer());
        bytes[1000] ^= 1;
        const writer = await handle.createWritable();
        await writer.write(bytes);
        await writer.close();
      }
    }
  }, sealedSize(size));

test("each fault keeps its own original and names it; a damaged backup is mended", async ({
  device,
  server,
}) => {
  const photos = [
    photo("edited.jpg"),
    photo("local.jpg", 51_000),
    photo("server.jpg", 52_000),
    photo("stuck.jpg"),
    photo("fine.jpg"),
  ];
  await signUp(device);
  await importFromGallery(device, photos);
  await expect(device.id("import-row").filter({ hasText: "Backed up" })).toHaveCount(5);
  await expect(device.id("removal-question")).toContainText("Deleting 5 originals frees 253");
  await expect(device.id("removal-question")).toContainText("deleted for good");

  await device.addToGallery([{ name: "edited.jpg", bytes: flipBit(photos[0].bytes) }]);
  await damageLocalCopy(device, 51_000);
  const backup = async () =>
    (await server.stored()).find(({ bytes }) => bytes.length === sealedSize(52_000));
  const { place, bytes: sound } = await backup();
  await writeFile(place, flipBit(sound));
  await device.page.evaluate(() => {
    const { removeEntry } = FileSystemDirectoryHandle.prototype;
    FileSystemDirectoryHandle.prototype.removeEntry = async function (name, options) {
      if (name !== "stuck.jpg") await removeEntry.call(this, name, options);
    };
  });

  await device.id("remove-originals").click();
  await expect(device.id("removal-summary")).toContainText("2 originals removed");
  await expect(device.id("kept-changed")).toContainText("edited.jpg");
  await expect(device.id("kept-damaged")).toContainText("local.jpg");
  await expect(device.id("kept-refused")).toContainText("stuck.jpg");
  expect(await device.galleryNames()).toEqual(["edited.jpg", "local.jpg", "stuck.jpg"]);
  expect(sha256Of((await backup()).bytes)).toBe(sha256Of(sound));

  await device.id("kept-damaged").getByTestId("kept-reimport").click();
  await device.id("remove-originals").click();
  await expect(device.id("removal-summary")).toContainText("1 original removed");
  expect(await device.galleryNames()).toEqual(["edited.jpg", "stuck.jpg"]);
});

test("originals kept while the server is down stay listed after a restart, and go later", async ({
  device,
  server,
}) => {
  await signUp(device);
  await importFromGallery(device, [photo("a.jpg")]);
  await expect(device.id("import-row")).toContainText("Backed up");
  await server.stop();
  await device.id("remove-originals").click();
  await expect(device.id("kept-waitingForBackup")).toContainText("a.jpg");
  expect(await device.galleryNames()).toEqual(["a.jpg"]);

  await server.start();
  await device.page.reload();
  await unlock(device);
  await expect(device.id("kept-originals")).toContainText("1 original is still in the gallery");
  await device.id("review-originals").click();
  await device.id("kept-retry").click();
  await device.id("confirm").click();
  await expect(device.id("removal-summary")).toContainText("1 original removed");
  expect(await device.galleryNames()).toEqual([]);
});

test("a demo in a browser that may evict its storage keeps the originals", async ({
  newDevice,
}) => {
  const device = await newDevice({ durable: false });
  await startDemo(device);
  await importFromGallery(device, [photo("a.jpg")]);
  await expect(device.id("removal-question")).toContainText("This device will hold the only copy");
  await device.id("remove-originals").click();
  await expect(device.id("kept-notDurable")).toContainText("a.jpg");
  expect(await device.galleryNames()).toEqual(["a.jpg"]);
});

test("a browser without folder access imports copies and says that the originals stay", async ({
  newDevice,
}) => {
  const device = await newDevice();
  await startDemo(device);
  await device.page.evaluate(() => delete window.showDirectoryPicker);
  const choosing = device.page.waitForEvent("filechooser");
  await device.id("import").click();
  const files = [photo("a.jpg"), { name: "empty.jpg", bytes: new Uint8Array() }];
  await (
    await choosing
  ).setFiles(
    files.map(({ name, bytes }) => ({ name, mimeType: "image/jpeg", buffer: Buffer.from(bytes) })),
  );
  await expect(device.id("removal-summary")).toContainText("The original stays where it was");
  await expect(device.id("import-row").filter({ hasText: "empty.jpg" })).toContainText(
    "This file is empty",
  );
  await expect(device.id("remove-originals")).toHaveCount(0);
});
