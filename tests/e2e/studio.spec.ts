import { execFileSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";

import { sampleMedia } from "@photo-vault/test-kit";

import {
  expect,
  findPlaintext,
  lockFaceDown,
  signUp,
  startDemo,
  test,
  unlock,
} from "./harness/index.ts";
import {
  choose,
  colourAt,
  dragTo,
  drawJpeg,
  ffmpeg,
  openAlbumWith,
  probe,
  shownFile,
} from "./harness/studio.ts";

const near = (...levels) => levels.map((level) => expect.closeTo(level, -1.6));

async function subscribe(device) {
  await device.button("See plans").click();
  await choose(device, "tier-plus", "subscribe", "confirm");
  await expect(device.id("current-plan")).toContainText("Plus");
  await device.id("back").click();
}

async function lockAndResume(device) {
  await lockFaceDown(device);
  await unlock(device);
  await device.id("resume-work").click();
}

test("an edit outlives a lock and becomes a version beside its original", async ({ device }) => {
  const flag = drawJpeg("Flagge ü.jpg", "color=blue:2400x1600,drawbox=0:0:1200:1600:red:fill");
  await startDemo(device);
  await openAlbumWith(device, [flag]);
  await choose(device, "item-tile", "action-more", "action-edit", "filter-mono", "tool-curves");
  await expect(device.id("needs-plan")).toBeVisible();
  await device.id("tool-crop").click();
  await device.button("Rotate").click();
  await expect
    .poll(async () => (await device.id("picture").boundingBox()).height)
    .toBeGreaterThan(400);
  await dragTo(device.id("corner-2"), device.id("picture"), 0.5, 0.75);

  await lockAndResume(device);
  await expect(device.id("filter-mono")).toBeChecked();
  await device.id("studio-save").click();
  const version = await shownFile(device);
  expect(version.name).toBe("Flagge ü.jpg");
  expect(probe(version.path)).toMatchObject({
    width: expect.closeTo(800, -1.3),
    height: expect.closeTo(1800, -1.3),
  });
  expect(colourAt(version.bytes, 0.5, 0.3)).toEqual(near(54, 54, 54));
  expect(colourAt(version.bytes, 0.5, 0.9)).toEqual(near(18, 18, 18));

  await device.id("open-original").click();
  await expect(device.id("open-original")).toBeHidden();
  expect((await shownFile(device)).bytes).toEqual(flag.bytes);
  await choose(device, "back", "back");
  await expect(device.id("vault-screen")).toBeVisible();
  await expect(device.id("resume-work")).toBeHidden();
  expect(findPlaintext(await device.stored(), [flag, version, "mirrored"])).toEqual([]);
});

test("a paid plan cuts a part out of the middle of a video", async ({ device }, info) => {
  const path = info.outputPath("clip.mp4");
  ffmpeg([
    "-f",
    "lavfi",
    "-i",
    "testsrc2=320x240:r=10:d=6",
    "-g",
    "10",
    "-sc_threshold",
    "0",
    path,
  ]);
  await signUp(device);
  await openAlbumWith(device, [{ name: "clip.mp4", bytes: readFileSync(path) }]);
  await choose(device, "item-tile", "action-more", "action-trim", "trim-split");
  await subscribe(device);
  await expect(device.id("needs-plan")).toBeHidden();
  await device.id("trim-split").click();
  await expect(device.id("trim-part")).toHaveCount(2);
  await dragTo(device.id("trim-end"), device.id("trim-bar"), 0.5 / 6, 1);
  await device.id("trim-part").last().click();
  await dragTo(device.id("trim-start"), device.id("trim-bar"), 4.8 / 6, 0);
  await expect(device.id("trim")).toContainText("Keeps 0:01.5 of 0:06.0");
  await device.id("studio-save").click();
  await expect(device.id("open-original")).toBeVisible();
  expect(probe((await shownFile(device)).path).seconds).toBeCloseTo(1.5, 0);
});

test("a HEIC is edited at full size, with curves on a paid plan", async ({ device }) => {
  test.skip(sampleMedia.missing);
  const name = "iphone7_gps.heic";
  await signUp(device);
  await openAlbumWith(device, [{ name, bytes: sampleMedia.read(name) }]);
  await choose(device, "item-tile", "action-more", "action-edit");
  await device.id("tool-curves").click();
  await subscribe(device);
  await device.page.getByRole("radio", { name: "Red" }).click();
  await dragTo(device.button("Blacks"), device.id("editor"), 0.1, 0);
  await device.id("studio-save").click();
  await expect(device.id("open-original")).toBeVisible();
  const version = await shownFile(device);
  const sizeOf = (path) =>
    execFileSync("exiftool", ["-s3", "-Megapixels", path], { encoding: "utf8" });
  expect(sizeOf(version.path)).toBe(sizeOf(sampleMedia.path(name)));
});

test("a collage is arranged and saved", async ({ device }) => {
  await startDemo(device);
  const photos = ["red", "lime", "blue"].map((colour) =>
    drawJpeg(`${colour}.jpg`, `color=${colour}:640x480`),
  );
  await openAlbumWith(device, photos);
  await choose(device, "select", "select-all", "action-more", "action-collage");
  const topPicture = device.id("collage-cell").first().locator("img");
  const wasOnTop = await topPicture.getAttribute("src");
  await device.id("collage-cell").first().click();
  await device.id("collage-cell").last().click();
  await expect(device.id("collage-cell").last().locator("img")).toHaveAttribute("src", wasOnTop);
  await device.page.getByRole("radio", { name: "Rows" }).click();
  await lockAndResume(device);
  await expect(device.page.getByRole("radio", { name: "Rows" })).toBeChecked();
  await device.id("studio-save").click();
  const { bytes } = await shownFile(device);
  const brightest = (y) => colourAt(bytes, 0.5, y).findIndex((level) => level > 200);
  expect([0.15, 0.5, 0.85].map(brightest).toSorted()).toEqual([0, 1, 2]);
});

test("the camera fills the vault only, and a lock ends and keeps a recording", async ({
  device,
}) => {
  await startDemo(device);
  await choose(device, "add", "add-camera", "beauty", "shutter");
  await expect(device.id("camera")).toContainText("Photo saved in your vault.");
  await choose(device, "mode-video", "shutter");
  await expect(device.id("recording-time")).toHaveText(/0:0[2-9]|0:[1-5]\d/);
  const stream = await device.page.locator("video").evaluateHandle((video) => video.srcObject);
  await lockFaceDown(device);
  await expect.poll(() => stream.evaluate(({ active }) => active)).toBe(false);

  await unlock(device);
  await device.id("album-tile").click();
  await expect(device.id("item-tile")).toHaveCount(2);
  expect(await device.galleryNames()).toEqual([]);
  await device.id("item-tile").and(device.page.getByLabel(/video/i)).click();
  const recorded = await shownFile(device);
  expect(probe(recorded.path)).toMatchObject({ tracks: 2 });
  expect(findPlaintext(await device.stored(), [recorded])).toEqual([]);

  await choose(device, "action-more", "action-trim");
  await dragTo(device.id("trim-end"), device.id("trim-part"), 0.5, 1);
  await device.id("trim-split").click();
  await expect(device.id("needs-plan")).toBeVisible();
  await device.id("studio-save").click();
  await expect(device.id("open-original")).toBeVisible();
  const trimmed = probe((await shownFile(device)).path);
  expect(trimmed.seconds / probe(recorded.path).seconds).toBeCloseTo(0.5, 0.5);
});

test("a refused camera says what to do", async ({ newDevice }) => {
  const device = await newDevice({ camera: false });
  await startDemo(device);
  for (const entry of ["add-camera", "add-scan"]) {
    await choose(device, "add", entry);
    await expect(device.text("The camera is not allowed")).toBeVisible();
    await expect(device.id("shutter")).toBeDisabled();
    await device.id("back").last().click();
  }
});

test("a scan finds its pages, outlives a lock and becomes one PDF", async ({ newDevice }, info) => {
  const page = "color=white:600x800,drawbox=0:100:600:100:red:fill";
  const onTable = `${page},pad=960:1280:180:240:0x403020,rotate=0.15:c=0x403020`;
  const feed = info.outputPath("camera.mjpeg");
  writeFileSync(feed, drawJpeg("", onTable).bytes);
  const device = await newDevice({ args: [`--use-file-for-fake-video-capture=${feed}`] });
  await startDemo(device);
  await choose(device, "tab-documents", "add", "add-scan", "shutter");
  await expect(device.id("corner-0")).toBeVisible();
  await choose(device, "scan-keep", "shutter");
  await expect(device.text("Page 2")).toBeVisible();
  await device.button("Rotate").click();

  await lockAndResume(device);
  await expect(device.id("scan-page")).toHaveCount(2);
  await device.id("studio-save").click();
  await device.id("prompt").fill("Mietvertrag");
  await device.id("confirm").click();
  await expect(device.text("Page 1 of 2")).toBeVisible();
  const pdf = await shownFile(device);
  expect(pdf.name).toBe("Mietvertrag.pdf");
  execFileSync("pdfimages", ["-j", pdf.path, info.outputPath("page")]);
  const [first, second] = ["000", "001"].map((number) =>
    readFileSync(info.outputPath(`page-${number}.jpg`)),
  );
  for (const along of [0.03, 0.97]) {
    expect(colourAt(first, along, 0.19)).toEqual(near(255, 0, 0));
    expect(colourAt(first, along, 0.97)).toEqual(near(255, 255, 255));
    expect(colourAt(second, 0.81, along)).toEqual(near(255, 0, 0));
  }
  expect(findPlaintext(await device.stored(), [pdf, "Mietvertrag"])).toEqual([]);
});
