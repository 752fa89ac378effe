import { makeJpeg, makeMp4 } from "@photo-vault/test-kit";

import { expect, importFromGallery, signIn, signUp, test } from "./harness/index.ts";

const photo = { name: "photo.jpg", bytes: makeJpeg({ seed: 1, size: 300_000 }) };
// On the free tier a video has no backup.
const video = { name: "video.mp4", bytes: makeMp4({ seed: 2, size: 400_000 }) };

test("a device signed out from another returns to Welcome with its data wiped", async ({
  device,
  newDevice,
}) => {
  await signUp(device);
  const second = await newDevice();
  await second.id("welcome-sign-up").click();
  await second.id("username").fill("Ada");
  await second.id("password").focus();
  await expect(second.text(/This username is taken/u)).toBeVisible();
  await second.id("username").fill("Ada2");
  await expect(second.text(/This username is taken/u)).toBeHidden();
  await second.page.reload();
  await signIn(second);
  await importFromGallery(second, [photo, video]);
  const sealedFiles = async () =>
    (await second.stored()).filter(
      ({ bytes }) => Buffer.from(bytes).subarray(0, 6).toString() === "PVSEAL",
    );
  expect((await sealedFiles()).length).toBeGreaterThanOrEqual(2);

  await device.id("tab-settings").click();
  await expect(async () => {
    await device.id("setting-devices").click();
    await expect(device.id("device-row")).toBeVisible();
    const row = await device.id("device-row").innerText();
    await device.button("Back").click();
    expect(row).toContain("1 item not backed up");
  }).toPass();

  const app = second.page.url();
  await second.page.goto("about:blank");
  await device.id("setting-devices").click();
  await device.id("device-sign-out").click();
  await expect(device.text(/it had 1 item with no backup/u)).toBeVisible();
  await device.id("confirm").click();
  await expect(device.id("device-row")).toHaveCount(0);

  await second.page.goto(app);
  await expect(second.id("welcome-screen")).toBeVisible();
  expect(await sealedFiles()).toEqual([]);
  await second.page.reload();
  await expect(second.id("welcome-screen")).toBeVisible();
});
