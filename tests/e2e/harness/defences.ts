import { expect } from "@playwright/test";

import type { Device } from "./device.ts";
import type { TestFile } from "./plaintext.ts";
import { defaultPin, enterPin } from "./steps.ts";

export const decoyPin = "1397";

export async function openSecurity(device: Device): Promise<void> {
  await device.id("tab-settings").click();
  await device.id("setting-security").click();
}

/** Answers the second authentication. */
export async function confirmPin(device: Device, pin = defaultPin): Promise<void> {
  await expect(device.id("second-auth")).toBeVisible();
  await enterPin(device, pin);
  await expect(device.id("second-auth")).toBeHidden();
}

/** On the Security screen. */
export async function setDecoyPin(device: Device): Promise<void> {
  await device.id("setting-decoy").click();
  await confirmPin(device);
  await expect(device.id("choose-pin")).toBeVisible();
  await enterPin(device, decoyPin);
  await enterPin(device, decoyPin);
  await expect(device.id("setting-decoy")).toContainText("On");
}

/** Lays the device face down until it locks, and picks it up again. */
export async function lockFaceDown(device: Device): Promise<void> {
  await device.setMotion({ z: -1 });
  await expect(device.id("lock-screen")).toBeVisible();
  await device.setMotion({ z: 1 });
}

/** Goes on until `done`, since a busy machine may space two swings more than half a second apart. */
export async function shakeUntil(device: Device, done: () => Promise<boolean>): Promise<void> {
  const deadline = Date.now() + 60_000;
  while (!(await done())) {
    if (Date.now() > deadline) throw new Error("Shaking had no effect.");
    for (const x of [3.5, 0, -3.5, 0]) {
      await device.setMotion({ x, z: 1 });
      await device.page.waitForTimeout(50);
    }
  }
}

/** A real video with sound, from the browser's test camera. */
export async function filmClip({ page }: Device, ms: number): Promise<TestFile> {
  const bytes = await page.evaluate(async (length) => {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true, audio: true });
    const recorder = new MediaRecorder(stream, { mimeType: "video/mp4" });
    const filmed = new Promise<Blob>((resolve) => {
      recorder.addEventListener("dataavailable", ({ data }) => resolve(data));
    });
    recorder.addEventListener("start", () => setTimeout(() => recorder.stop(), length));
    recorder.start();
    const clip = await filmed;
    for (const track of stream.getTracks()) track.stop();
    return new Uint8Array(await clip.arrayBuffer());
  }, ms);
  return { name: "clip.mp4", bytes };
}
