import { makeJpeg } from "@photo-vault/test-kit";

import {
  decoyPin,
  expect,
  importFromGallery,
  lockFaceDown,
  openSecurity,
  setDecoyPin,
  signUp,
  test,
  unlock,
} from "./harness/index.ts";

test("the decoy PIN opens a separate vault with no chats and no setting but the theme", async ({
  device,
}) => {
  await signUp(device);
  await importFromGallery(device, [{ name: "real.jpg", bytes: makeJpeg() }]);
  await device.id("keep-originals").click();
  await device.id("import-done").click();
  await expect(device.id("album-tile")).toHaveCount(1);
  const realText = await device.page.locator("body").innerText();
  await openSecurity(device);
  await setDecoyPin(device);
  await lockFaceDown(device);

  await unlock(device, decoyPin);
  await expect(device.text("No albums yet")).toBeVisible();
  await expect(device.id("tab-chats")).toHaveCount(0);
  expect(realText).toMatch(/1 item/u);
  await expect(device.page.locator("body")).not.toContainText(
    /1 item|decoy|cloud|back.?up|account|\bada\b/iu,
  );
  await device.id("tab-settings").click();
  await expect(device.id("settings-screen").locator("[tabindex='0']")).toHaveText([/Theme/u]);

  await lockFaceDown(device);
  await unlock(device);
  await expect(device.id("album-tile")).toHaveCount(1);
});
