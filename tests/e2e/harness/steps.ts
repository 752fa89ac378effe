import { expect, type Locator } from "@playwright/test";

import type { Device } from "./device.ts";
import type { TestFile } from "./plaintext.ts";

export const defaultPin = "2580";

export const accountOf = (username: string) => ({
  username,
  email: `${username}@example.org`,
  password: `${username} keeps a long password`,
});

export async function enterPin(device: Device, pin = defaultPin): Promise<void> {
  for (const digit of pin) await device.id(`key-${digit}`).click();
  await device.id("key-enter").click();
}

/** Skips optional steps, however many this device is offered, until `goal` shows. */
async function skipUntil(device: Device, goal: Locator): Promise<void> {
  await expect(async () => {
    if (await device.id("skip").isVisible()) await device.id("skip").click({ timeout: 5000 });
    await expect(goal).toBeVisible({ timeout: 250 });
  }).toPass({ intervals: [50], timeout: 90_000 });
}

export async function choosePin(device: Device, pin = defaultPin): Promise<void> {
  await skipUntil(device, device.id("pin-setup"));
  await enterPin(device, pin);
  await enterPin(device, pin);
  await skipUntil(device, device.id("vault-screen"));
}

export async function startDemo(device: Device, pin = defaultPin): Promise<void> {
  await device.id("welcome-demo").click();
  await choosePin(device, pin);
}

async function submit(device: Device, fields: Record<string, string>): Promise<void> {
  for (const [id, value] of Object.entries(fields)) await device.id(id).fill(value);
  await device.id("submit").click();
}

export async function signUp(device: Device, username = "ada", pin = defaultPin): Promise<void> {
  await device.id("welcome-sign-up").click();
  await submit(device, accountOf(username));
  await choosePin(device, pin);
}

export async function signIn(device: Device, username = "ada", pin = defaultPin): Promise<void> {
  const { email, password } = accountOf(username);
  await device.id("welcome-sign-in").click();
  await submit(device, { email, password });
  await choosePin(device, pin);
}

export async function unlock(device: Device, pin = defaultPin): Promise<void> {
  await expect(device.id("lock-screen")).toBeVisible();
  await enterPin(device, pin);
  await expect(device.id("lock-screen")).toBeHidden();
}

/** Puts the files in the gallery and imports all that is there. Ends at the removal question. */
export async function importFromGallery(device: Device, files: TestFile[]): Promise<void> {
  await device.addToGallery(files);
  await device.id("import").first().click();
  await device.id("gallery-select-all").click();
  await device.id("gallery-import").click();
  await expect(device.id("keep-originals").or(device.id("import-done")).first()).toBeVisible();
}
