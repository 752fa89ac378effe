import { makeJpeg } from "@photo-vault/test-kit";

import { expect, importFromGallery, signUp, test } from "./harness/index.ts";

test("at 0.99 GB used, a 20 MB photo stays on the device with an upgrade prompt", async ({
  device,
  server,
}) => {
  await signUp(device);
  server.runSql("UPDATE users SET used_bytes = 990000000");
  await importFromGallery(device, [{ name: "large.jpg", bytes: makeJpeg({ size: 20_000_000 }) }]);
  await expect(device.id("import-row")).toContainText("Upgrade or free space");

  await device.id("remove-originals").click();
  await expect(device.id("kept-overQuota")).toContainText("large.jpg");
  expect(await device.galleryNames()).toEqual(["large.jpg"]);
  expect((await server.stored()).filter(({ bytes }) => bytes.length > 8_000_000)).toEqual([]);

  await device.id("import-done").click();
  await expect(device.id("vault-screen")).toContainText("Upgrade or free space");
});
