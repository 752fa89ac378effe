import { expect } from "@playwright/test";

import type { Device } from "./device.ts";
import { signUp } from "./steps.ts";

export const bubble = (device: Device, text: string) =>
  device.id("message").filter({ hasText: text });

/** From the tabs. Ends in the conversation. */
export async function addContact(device: Device, username: string): Promise<void> {
  await device.id("tab-chats").click();
  await device.id("add-contact").click();
  await device.id("contact-username").fill(username);
  await device.id("submit").click();
  await expect(device.id("message-input")).toBeVisible();
}

/** From the tabs. */
export async function openChat(device: Device, name: string): Promise<void> {
  await device.id("tab-chats").click();
  await device.id("chat-row").filter({ hasText: name }).click();
  await expect(device.id("conversation")).toBeVisible();
}

export async function say(device: Device, text: string): Promise<void> {
  await device.id("message-input").fill(text);
  await device.id("send").click();
  await expect(device.id("message-input")).toHaveValue("");
}

export async function signUpBoth(ada: Device, bob: Device): Promise<void> {
  await Promise.all([signUp(ada, "ada"), signUp(bob, "bob")]);
}
