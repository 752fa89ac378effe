import { makeJpeg, sampleMedia, sha256Of } from "@photo-vault/test-kit";

import { expect, findPlaintext, importFromGallery, signUp, test, unlock } from "./harness/index.ts";

const names = ["iphone6_gps.jpg", "nokia_gps_offset.jpg", "iphone7_gps.heic"];

const photoSets = {
  "made photos": () =>
    ["Strand 🏖.jpg", "IMG 0002.JPG", "写真.jpeg"].map((name, seed) => ({
      name,
      bytes: makeJpeg({ seed, size: 300_000 }),
    })),
  "camera photos": () => names.map((name) => ({ name, bytes: sampleMedia.read(name) })),
};

for (const [kind, makePhotos] of Object.entries(photoSets)) {
  test(`three ${kind} reach the vault and the backup, and leave the gallery`, async ({
    device,
    server,
  }) => {
    test.skip(kind === "camera photos" && sampleMedia.missing, "The sample media are not here.");
    const photos = makePhotos();
    await signUp(device);
    await importFromGallery(device, photos);
    await expect(device.id("import-row")).toHaveCount(3);
    expect(await device.galleryNames()).toHaveLength(3);

    await device.id("remove-originals").click();
    await expect(device.id("removal-summary")).toContainText("3 originals removed");
    expect(await device.galleryNames()).toEqual([]);
    await device.id("import-done").click();
    await expect(device.id("album-tile")).toHaveAccessibleName("Imported, 3 items, Synced");
    expect(findPlaintext([...(await device.stored()), ...(await server.stored())], photos)).toEqual(
      [],
    );

    await device.page.reload();
    await expect(device.id("lock-screen")).toBeVisible();
    await server.stop();
    await unlock(device);
    await device.id("album-tile").click();
    await expect(device.id("item-tile")).toHaveCount(3);
    await device.id("item-tile").first().click();
    const downloading = device.page.waitForEvent("download");
    await device.id("viewer-export").click();
    const download = await downloading;
    const bytes = Buffer.concat(await (await download.createReadStream()).toArray());
    const original = photos.find(({ name }) => name === download.suggestedFilename());
    expect(sha256Of(bytes)).toBe(sha256Of(original.bytes));
  });
}
