import { expect } from "@playwright/test";

import { makeJpeg } from "@photo-vault/test-kit";

import type { Device } from "./device.ts";
import type { TestFile } from "./plaintext.ts";
import { importFromGallery } from "./steps.ts";

export const madePhotos = (count: number, size?: number): TestFile[] =>
  Array.from({ length: count }, (_, seed) => ({
    name: `photo-${seed}.jpg`,
    bytes: makeJpeg({ seed, size, width: 320, height: 240 }),
  }));

/** Imports the files, keeps their originals, and ends in the album that holds them. */
export async function importAndOpen(device: Device, files: TestFile[]): Promise<void> {
  await importFromGallery(device, files);
  await device.id("keep-originals").click();
  await device.id("import-done").click();
  await device.id("album-tile").first().click();
  await expect(device.id("item-tile").first()).toBeVisible();
}

/** The file that the browser saves while `act` runs. */
export async function downloaded(device: Device, act: () => Promise<unknown>): Promise<TestFile> {
  const [download] = await Promise.all([device.page.waitForEvent("download"), act()]);
  const bytes = Buffer.concat(await (await download.createReadStream()).toArray());
  return { name: download.suggestedFilename(), bytes: new Uint8Array(bytes) };
}

type Point = { x: number; y: number };

/** Real touches, which the browser may take for scrolling as it would on a phone. */
export async function fingers({ page }: Device) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Emulation.setTouchEmulationEnabled", { enabled: true, maxTouchPoints: 2 });
  let at: Point[] = [];
  const send = (type: "touchStart" | "touchMove" | "touchEnd", touchPoints: Point[]) =>
    devTools.send("Input.dispatchTouchEvent", { type, touchPoints });
  return {
    down: (...points: Point[]) => send("touchStart", (at = points)),
    async move(...targets: Point[]) {
      for (let left = 10; left > 0; left--) {
        at = at.map(({ x, y }, index) => ({
          x: x + ((targets[index]?.x ?? x) - x) / left,
          y: y + ((targets[index]?.y ?? y) - y) / left,
        }));
        await send("touchMove", at);
      }
    },
    up: () => send("touchEnd", []),
  };
}
