import { sha256Of } from "@photo-vault/test-kit";

import { confirmPin, expect, startDemo, test, unlock } from "./harness/index.ts";
import { downloaded, fingers, importAndOpen, madePhotos } from "./harness/library.ts";

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const sizeOfOriginal = async (device) => (await device.id("viewer-original").boundingBox()).width;

test("hold and drag selects without scrolling; the selection moves, goes and comes back", async ({
  device,
}) => {
  await startDemo(device);
  await importAndOpen(device, madePhotos(48));
  const touch = await fingers(device);
  const tiles = device.id("item-tile");
  const [second, eighth] = [await centreOf(tiles.nth(1)), await centreOf(tiles.nth(7))];

  await touch.down(second);
  await expect(device.text("1 selected")).toBeVisible();
  await touch.move(eighth);
  await touch.up();
  await expect(device.text("7 selected")).toBeVisible();
  expect(await centreOf(tiles.nth(1))).toEqual(second);

  await device.id("action-more").click();
  await device.id("action-move").click();
  await device.button("New album").click();
  await device.id("prompt").fill("   ");
  await device.page.keyboard.press("Enter");
  await expect(device.text("A name needs 1 to 60 characters.")).toBeVisible();
  await device.id("prompt").fill("<b>Ελλάδα</b> 🏖");
  await device.page.keyboard.press("Enter");
  await expect(device.text("41 items")).toBeVisible();

  await device.id("select").click();
  await device.id("select-all").click();
  await device.id("action-delete").click();
  await expect(device.id("status-line")).toContainText("41 items moved to the Trash");
  await device.button("Undo").click();
  await expect(device.text("41 items")).toBeVisible();

  const before = await centreOf(tiles.nth(7));
  await device.page.mouse.move(before.x, before.y);
  await device.page.mouse.wheel(0, 60);
  await expect.poll(async () => (await centreOf(tiles.nth(7))).y).toBeLessThan(before.y);

  // Behind the viewer the grid keeps its place, and does not take to drawing every tile.
  await tiles.nth(7).click();
  await expect(device.id("viewer-original")).toBeVisible();
  expect(await device.page.getByTestId("item-tile").count()).toBeLessThan(41);
  await touch.down({ x: 200, y: 300 });
  await touch.move({ x: 205, y: 600 });
  await touch.up();
  await expect(device.id("album-screen")).toBeVisible();
  expect((await centreOf(tiles.nth(7))).y).toBeLessThan(before.y);

  await device.id("back").click();
  await expect(device.id("album-tile").last()).toHaveAccessibleName("<b>Ελλάδα</b> 🏖, 7 items");
});

test("the viewer pages, zooms and saves; stealth and the lock leave no picture", async ({
  device,
}) => {
  const photos = madePhotos(3);
  const pictures = device.page.locator("img[src^='blob:']");
  const savedName = async () => {
    const file = await downloaded(device, () => device.id("viewer-export").click());
    expect(sha256Of(file.bytes)).toBe(
      sha256Of(photos.find(({ name }) => name === file.name).bytes),
    );
    return file.name;
  };
  await startDemo(device);
  await importAndOpen(device, photos);
  // The second click lands on the viewer, and must not hide its bars.
  await device.id("item-tile").first().dblclick();
  await expect(device.id("viewer-original")).toBeVisible();
  const first = await savedName();

  await device.page.keyboard.press("ArrowRight");
  const second = await savedName();
  const touch = await fingers(device);
  await touch.down({ x: 340, y: 400 });
  await touch.move({ x: 40, y: 400 });
  await touch.up();
  expect(new Set([first, second, await savedName()]).size).toBe(3);

  await touch.down({ x: 170, y: 400 }, { x: 220, y: 400 });
  await touch.move({ x: 60, y: 400 }, { x: 330, y: 400 });
  await touch.up();
  await expect.poll(() => sizeOfOriginal(device)).toBeGreaterThan(600);
  await device.page.keyboard.press("ArrowLeft");
  await expect.poll(() => sizeOfOriginal(device)).toBeCloseTo(390, 0);

  await device.id("action-favourite").click();
  await device.id("viewer-details").click();
  await expect(device.id("details")).toContainText(second);
  await device.page.keyboard.press("Escape");
  await expect(device.id("details")).toBeHidden();
  await device.page.keyboard.press("Escape");
  await device.id("filter-favourites").click();
  await expect(device.id("item-tile")).toHaveCount(1);

  const address = await pictures.last().getAttribute("src");
  await device.id("stealth").click();
  await expect(pictures).toHaveCount(0);
  await device.setMotion({ z: -1 });
  await expect(device.id("lock-screen")).toBeVisible();
  await device.setMotion({ z: 1 });
  const opens = (src) =>
    Object.assign(new Image(), { src })
      .decode()
      .then(
        () => true,
        () => false,
      );
  expect(await device.page.evaluate(opens, address)).toBe(false);
  await unlock(device);
  await expect(device.id("album-tile")).toBeVisible();
  await expect(pictures).toHaveCount(0);

  // The folder that is picked already holds these names, and none may be overwritten.
  await device.id("save-vault").click();
  await confirmPin(device);
  await device.id("save-files").click();
  await expect(device.id("status-line")).toContainText("3 originals saved");
  expect(await device.galleryNames()).toHaveLength(6);
});

test("the browser's Back closes a sheet, then each screen, and leaves the app last", async ({
  device,
}) => {
  await startDemo(device);
  await importAndOpen(device, madePhotos(1));
  await device.id("album-more").click();
  for (const leaving of ["album-save", "album-screen"]) {
    await expect(device.id(leaving)).toBeVisible();
    await device.page.evaluate(() => history.back());
    await expect(device.id(leaving)).toBeHidden();
    await device.page.waitForFunction(() => history.state !== null);
  }
  await expect(device.id("vault-screen")).toBeVisible();
  await device.page.evaluate(() => history.back());
  await expect(device.page).toHaveURL("about:blank");
});
