import {
  enterPin,
  expect,
  lockFaceDown,
  openSecurity,
  startDemo,
  test,
  unlock,
} from "./harness/index.ts";

test("three wrong PINs put a photo in the Intruder Log", async ({ device }) => {
  await startDemo(device);
  await openSecurity(device);
  await device.id("setting-intruder-photo").click();
  await expect(device.id("setting-intruder-photo")).toBeChecked();
  await lockFaceDown(device);

  for (const pin of ["1111", "2222", "3333"]) {
    await enterPin(device, pin);
    await expect(device.id("pin-message")).toHaveText("Wrong PIN. Try again.");
  }
  await expect(device.page.locator("video")).toHaveCount(0);
  await unlock(device);
  await openSecurity(device);
  await device.id("intruder-log").click();

  await expect(device.id("intruder-entry")).toHaveCount(1);
  const photo = device.id("intruder-entry").locator("img");
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(100);
  const jpegStart = Buffer.from("ffd8ffe000104a464946", "hex");
  expect((await device.stored()).filter(({ bytes }) => bytes.includes(jpegStart))).toEqual([]);

  await device.id("intruder-delete").click();
  await device.id("confirm").click();
  await expect(device.text("No intruders")).toBeVisible();
});
