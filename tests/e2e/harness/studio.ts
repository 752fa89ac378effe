import { execFileSync } from "node:child_process";

import { expect, type Locator } from "@playwright/test";

import type { Device } from "./device.ts";
import { downloadOf } from "./documents.ts";
import type { TestFile } from "./plaintext.ts";
import { importFromGallery } from "./steps.ts";

export const ffmpeg = (args: string[], input?: Uint8Array): Buffer =>
  execFileSync("ffmpeg", ["-v", "error", ...args], { input, maxBuffer: 2 ** 30 });

/** A JPEG from one of ffmpeg's filter graphs. */
export const drawJpeg = (name: string, graph: string): TestFile => ({
  name,
  bytes: ffmpeg(["-f", "lavfi", "-i", graph, "-frames:v", "1", "-q:v", "3", "-f", "mjpeg", "-"]),
});

/** The colour at a place given in shares of the picture. */
export function colourAt(picture: Uint8Array, x: number, y: number): number[] {
  const pixel = `format=rgb24,crop=1:1:iw*${x}:ih*${y}`;
  return [...ffmpeg(["-i", "-", "-vf", pixel, "-frames:v", "1", "-f", "rawvideo", "-"], picture)];
}

export function probe(path: string) {
  const args = ["-v", "error", "-of", "json", "-show_streams", "-show_format", path];
  const { streams, format } = JSON.parse(execFileSync("ffprobe", args, { encoding: "utf8" }));
  const { width, height } = streams[0];
  return { width, height, tracks: streams.length, seconds: Number(format.duration) };
}

/** Imports the files, keeps their originals, and opens their album. */
export async function openAlbumWith(device: Device, files: TestFile[]): Promise<void> {
  await importFromGallery(device, files);
  await device.id("keep-originals").click();
  await device.id("import-done").click();
  await device.id("album-tile").click();
  await expect(device.id("item-tile")).toHaveCount(files.length);
}

export async function choose(device: Device, ...ids: string[]): Promise<void> {
  for (const id of ids) await device.id(id).click();
}

/** Drags from the middle of `what` to a place given in shares of `area`. */
export async function dragTo(what: Locator, area: Locator, x: number, y: number): Promise<void> {
  await what.hover();
  const box = await area.boundingBox();
  if (!box) throw new Error("The area is not on show.");
  const { mouse } = what.page();
  await mouse.down();
  await mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: 4 });
  await mouse.up();
}

/** The file of the item in the viewer. */
export const shownFile = (device: Device) =>
  downloadOf(device, () => device.id("viewer-export").click());
