import { expect, startDemo, test, unlock } from "./harness/index.ts";

test("a chosen language shows at once, and is kept without the server", async ({
  device,
  server,
}) => {
  const fetched: string[] = [];
  device.page.on("request", (request) => fetched.push(request.url()));
  await startDemo(device);
  await device.id("tab-documents").click();
  await device.id("tab-settings").click();
  await device.id("setting-language").click();
  await device.text("Deutsch").click();

  await expect(device.id("setting-language")).toContainText("Sprache");
  await expect(device.page.locator("html")).toHaveAttribute("lang", "de");
  await device.id("tab-documents").click();
  await expect(device.text("Sicherheitsalbum")).toBeVisible();
  await device.id("tab-vault").click();
  await expect(device.id("vault-screen")).toContainText("Noch keine Alben");
  const languageFiles = fetched.flatMap(
    (url) => /\/(de|es|fr|it|pt)-\w+\.js$/u.exec(url)?.[1] ?? [],
  );
  expect([...new Set(languageFiles)]).toEqual(["de"]);

  await expect
    .poll(() =>
      device.page.evaluate(async () =>
        (await (await caches.open("app")).keys()).map(({ url }) => url).join(),
      ),
    )
    .toMatch(/\/de-.*\/streaming-hash|\/streaming-hash.*\/de-/u);
  await server.stop();
  await device.devTools.send("Network.clearBrowserCache");
  await device.page.reload();

  await expect(device.id("lock-screen")).toContainText("Gib deine PIN ein");
  await expect(device.page.locator("html")).toHaveAttribute("lang", "de");
  await unlock(device);
  await expect(device.id("tab-settings")).toContainText("Einstellungen");
});
