import { sampleMedia } from "@photo-vault/test-kit";

import { expect, startDemo, test } from "./harness/index.ts";
import { downloaded, importAndOpen } from "./harness/library.ts";

test.skip(sampleMedia.missing, "The sample media are not here.");

const holds = ({ bytes }, text) => Buffer.from(bytes).includes(text);

test("a HEIC Live Photo shows, plays while held and is shared clean; a video seeks", async ({
  device,
}) => {
  const { page } = device;
  const names = ["live_IMG_5195.HEIC", "live_IMG_5195.derived.MOV", "iphone5_location.mov"];
  const played = () => page.locator("video").evaluate((video) => video.currentTime);
  await startDemo(device);
  await importAndOpen(
    device,
    names.map((name) => ({ name, bytes: sampleMedia.read(name) })),
  );

  await device.id("item-tile").first().click();
  await expect(device.id("viewer-original")).toBeVisible();
  await page.mouse.move(200, 400);
  await page.mouse.down();
  await expect.poll(played).toBeGreaterThan(0);
  await page.mouse.up();
  await expect(page.locator("video")).toHaveCount(0);

  await device.id("action-more").click();
  await device.id("save-gallery").click();
  await expect(device.id("status-line")).toContainText("1 original saved");
  expect(await device.galleryNames()).toHaveLength(names.length + 2);

  const share = async (how) => {
    await device.id("action-share").click();
    const file = await downloaded(device, () => device.id(how).click());
    await expect(device.id("status-line")).toContainText("handed over");
    return file;
  };
  expect(holds(await share("share-original"), "iPhone")).toBe(true);
  expect(holds(await share("share-clean"), "iPhone")).toBe(false);

  await page.keyboard.press("ArrowRight");
  await device.id("viewer-play").click();
  await expect.poll(() => page.locator("video").evaluate((video) => video.ended)).toBe(true);
  const length = await played();
  const { width, height } = await device.id("video-seek").boundingBox();
  await device.id("video-seek").click({ position: { x: width / 4, y: height / 2 } });
  await expect.poll(played).toBeLessThan(length / 2);
  expect(await played()).toBeGreaterThan(0);
});
