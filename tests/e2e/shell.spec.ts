import { expect, findPlaintext, signUp, test, unlock } from "./harness/index.ts";

test("the chosen theme outlasts a reload, which locks the app", async ({ device, server }) => {
  await signUp(device);
  await device.id("tab-settings").click();
  await device.id("setting-theme").click();
  await device.text("Blue").click();

  await device.page.reload();

  await expect(device.id("lock-screen")).toHaveCSS("background-color", "rgb(12, 20, 34)");
  await unlock(device);
  await expect(device.id("tab-settings")).toBeVisible();

  // The search that other tests rely on to find nothing does find what is there.
  expect(findPlaintext(await server.stored(), ["ada@example.org"])).not.toEqual([]);
  expect(findPlaintext(await device.stored(), ["blue"])).not.toEqual([]);
  expect(await device.page.evaluate(() => navigator.storage.persist())).toBe(true);
});
