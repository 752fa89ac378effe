import { expect, signUp, test, unlock } from "./harness/index.ts";
import { importAndOpen, madePhotos } from "./harness/library.ts";

const DAY_MS = 86_400_000;

test("a deleted item takes cloud space for 30 days, and is then purged", async ({ device }) => {
  const reopenAfter = async (days) => {
    await device.page.clock.setSystemTime(Date.now() + days * DAY_MS);
    await device.page.reload();
    await unlock(device);
  };
  await signUp(device);
  await importAndOpen(device, madePhotos(2, 2_000_000));
  await device.id("item-tile").first().click();
  await device.id("action-delete").click();
  await expect(device.id("status-line")).toContainText("1 item moved to the Trash");

  await reopenAfter(29);
  await expect(device.id("storage-bar")).toContainText(/^4(\.\d+)?\sMB of/u);
  await device.id("open-trash").click();
  await expect(device.id("item-tile")).toHaveAccessibleName(/, 1 day$/u);

  await reopenAfter(31);
  await expect(device.id("storage-bar")).toContainText(/^2(\.\d+)?\sMB of/u);
  await expect(device.id("album-tile")).toHaveAccessibleName(/1 item/u);
  await device.id("open-trash").click();
  await expect(device.text("The Trash is empty")).toBeVisible();
});
