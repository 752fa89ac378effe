import { text } from "node:stream/consumers";

import { makeJpeg, makeMp4 } from "@photo-vault/test-kit";

import {
  accountOf,
  choosePin,
  enterPin,
  expect,
  importFromGallery,
  signUp,
  test,
} from "./harness/index.ts";

async function openAccount(device, row) {
  await device.id("tab-settings").click();
  await device.id("setting-account").click();
  await device.id(row).click();
}

test("the recovery key is offered, saved, and brings the vault back after a sign-out", async ({
  device,
}) => {
  await signUp(device);
  await expect(device.id("recovery-offer")).toBeVisible();
  await importFromGallery(device, [{ name: "photo.jpg", bytes: makeJpeg({ seed: 1 }) }]);
  await device.id("removal-question").getByTestId("recovery-offer").click();
  await device.id("recovery-show").click();
  await enterPin(device);
  const downloading = device.page.waitForEvent("download");
  await device.id("recovery-save-file").click();
  const recoveryKey = await text(await (await downloading).createReadStream());
  await expect(device.id("recovery-key-text")).toHaveText(recoveryKey.trim().replaceAll("-", ""));
  await device.id("recovery-finish").click();
  await device.id("confirm").click();
  await device.id("remove-originals").click();
  await device.id("import-done").click();
  await expect(device.id("album-tile")).toHaveAccessibleName(/Synced/u);
  await expect(device.id("recovery-offer")).toHaveCount(0);

  await openAccount(device, "sign-out");
  await device.id("confirm").click();
  await device.id("welcome-sign-in").click();
  await device.id("email").fill(accountOf("ada").email);
  await device.id("forgot-password").click();
  await device.id("recoveryKey").fill(recoveryKey);
  await device.id("newPassword").fill("a password to remember");
  await device.id("submit").click();
  await choosePin(device);
  await expect(device.id("album-tile")).toHaveAccessibleName(/Imported, 1 item/u);
});

test("a plan backs up a waiting video, and deleting the account removes it again", async ({
  device,
  server,
}) => {
  const { password } = accountOf("ada");
  const pieces = async () => (await server.stored()).filter(({ place }) => place.includes("blobs"));
  await signUp(device);
  await importFromGallery(device, [{ name: "video.mp4", bytes: makeMp4({ seed: 1 }) }]);
  await device.id("keep-originals").or(device.id("import-done")).first().click();
  if (await device.id("import-done").isVisible()) await device.id("import-done").click();

  await openAccount(device, "sign-out");
  await expect(device.text(/1 item exists only on this device/u)).toBeVisible();
  await device.id("cancel").click();
  await device.button("Back").click();
  await device.id("tab-vault").click();

  await device.id("album-tile").click();
  await device.id("item-tile").click();
  await device.button("Upgrade").click();
  await device.id("period-year").click();
  await device.id("tier-pro").click();
  await device.id("subscribe").click();
  await device.id("confirm").click();
  await expect(device.id("current-plan")).toContainText(/Pro.*200\sGB/u);
  await expect(device.id("renewal")).toContainText(String(new Date().getFullYear() + 1));
  for (const next of ["viewer", "item-tile", "album-tile"]) {
    await device.id("back").click();
    await expect(device.id(next)).toBeVisible();
  }
  await expect(device.id("album-tile")).toHaveAccessibleName(/Synced/u);
  expect(await pieces()).not.toEqual([]);

  await openAccount(device, "change-password");
  await device.id("password").fill(password);
  await device.id("newPassword").fill("a password to remember");
  await device.id("submit").click();
  await device.id("delete-account").click();
  for (const typed of [password, "a password to remember"]) {
    await device.id("password").fill(typed);
    await device.id("submit").click();
    await device.id("confirm").click();
    if (typed === password)
      await expect(device.text("This is not your current password.")).toBeVisible();
  }
  await expect(device.id("welcome-screen")).toBeVisible();
  await expect.poll(pieces).toEqual([]);
});
