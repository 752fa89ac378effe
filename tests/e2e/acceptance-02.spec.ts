import { makeJpeg } from "@photo-vault/test-kit";

import { expect, importFromGallery, signUp, test } from "./harness/index.ts";

test("offline, an offloaded photo shows its preview and says that the original is away", async ({
  device,
}) => {
  await signUp(device);
  await importFromGallery(device, [{ name: "a.jpg", bytes: makeJpeg({ size: 2_000_000 }) }]);
  await device.id("remove-originals").click();
  await expect(device.id("removal-summary")).toContainText("1 original removed");
  await device.id("import-done").click();
  const holdsOriginal = async () =>
    (await device.stored()).some(({ bytes }) => bytes.length > 2_000_000);
  expect(await holdsOriginal()).toBe(true);

  await device.id("tab-settings").click();
  await device.id("setting-offload").click();
  await expect(device.id("setting-offload")).toContainText("kept only in your backup");
  await expect.poll(holdsOriginal).toBe(false);

  await device.setOffline(true);
  await device.id("tab-vault").click();
  await device.id("album-tile").click();
  await device.id("item-tile").click();
  await expect(device.id("viewer-notice")).toContainText("Original not available offline");
  await expect(device.id("viewer-stage").locator("img")).toBeVisible();
  await expect(device.id("viewer-original")).toBeHidden();

  await device.setOffline(false);
  await device.id("viewer-notice").getByRole("button").click();
  await expect(device.id("viewer-original")).toBeVisible();
});
