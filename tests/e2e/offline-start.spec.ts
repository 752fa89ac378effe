import { makeJpeg } from "@photo-vault/test-kit";

import { expect, importFromGallery, startDemo, test, unlock } from "./harness/index.ts";

test("after one visit the vault starts, unlocks and imports without its server", async ({
  device,
  server,
}) => {
  await startDemo(device);
  const kept = () =>
    device.page.evaluate(async () => {
      const requests = await (await caches.open("app")).keys();
      return requests.map(({ url }) => new URL(url).pathname).join(" ");
    });
  for (const file of ["/_expo/", "/assets/", "/workers/streaming-hash"]) {
    await expect.poll(kept).toContain(file);
  }

  await server.stop();
  await device.devTools.send("Network.clearBrowserCache");
  await device.page.reload();
  await unlock(device);
  await importFromGallery(device, [{ name: "a.jpg", bytes: makeJpeg() }]);
  await device.id("import-done").click();
  await expect(device.id("album-tile").locator("img")).toBeVisible();
});
