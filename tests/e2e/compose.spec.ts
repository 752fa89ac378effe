import { openChat } from "./harness/chat.ts";
import { expect, findPlaintext, lockFaceDown, signUp, test, unlock } from "./harness/index.ts";
import { choose, colourAt, dragTo, drawJpeg, ffmpeg, openAlbumWith } from "./harness/studio.ts";

const STRIPES = "color=black:800x600,format=gray,geq=lum=255*mod(floor(X/2)\\,2)";

test("what Photo Compose covers is not in the photo that is sent", async ({ device }) => {
  await signUp(device);
  await openAlbumWith(device, [drawJpeg("stripes.jpg", STRIPES)]);
  await device.id("back").click();
  async function openCompose() {
    await openChat(device, "Notes");
    await choose(device, "attach", "attach-photos", "item-tile", "picker-done");
  }
  await openCompose();
  await expect(device.id("compose-clean")).toBeChecked();
  const picture = device.id("picture");
  await dragTo(device.id("brush"), picture, 0.9, 0.5);
  await choose(device, "tool-stickers", "sticker-heart");
  await dragTo(device.id("stamp"), picture, 0.2, 0.3);
  await choose(device, "tool-text", "add-text");
  await device.id("prompt").fill("Привет, Zoë");
  await device.id("confirm").click();
  await expect(device.id("stamp")).toHaveCount(2);
  await dragTo(device.id("stamp").last(), picture, 0.5, 0.85);

  await lockFaceDown(device);
  expect(findPlaintext(await device.stored(), ["Привет"])).toEqual([]);
  await unlock(device);
  await openCompose();
  await expect(device.id("stamp")).toHaveCount(2);
  await device.id("compose-send").click();
  const shown = device.id("message").locator("img");
  const sent = Buffer.from(
    await shown.evaluate(async (image) =>
      (await fetch(image.src)).bytes().then((bytes) => [...bytes]),
    ),
  );

  const levelsAlong = (x, y) => [
    ...ffmpeg(
      ["-i", "-", "-vf", `format=gray,crop=iw/10:1:iw*${x}:ih*${y}`, "-f", "rawvideo", "-"],
      sent,
    ),
  ];
  const spread = (levels) => Math.max(...levels) - Math.min(...levels);
  expect(spread(levelsAlong(0.65, 0.1))).toBeGreaterThan(100);
  expect(spread(levelsAlong(0.65, 0.5))).toBeLessThan(20);
  expect(colourAt(sent, 0.2, 0.3)).toEqual(
    [229, 56, 79].map((level) => expect.closeTo(level, -1.3)),
  );
  expect(Math.max(...levelsAlong(0.45, 0.818))).toBeLessThan(50);
  expect(spread(levelsAlong(0.45, 0.855))).toBeGreaterThan(150);
});
