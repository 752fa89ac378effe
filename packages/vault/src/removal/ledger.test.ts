import { expect, test } from "vitest";

import { Device } from "@photo-vault/test-kit";

import { removeAll } from "./testing/answers.ts";

test("5,000 originals go in batches that Android accepts, and one no stops the rest", async () => {
  const device = await Device.demo({ platform: "android" });
  const { gallery } = device.phone;
  await device.importPhotos(5000);
  gallery.userConfirms = false;
  expect(await removeAll(device)).toEqual({ declined: 5000 });
  expect(gallery.requests).toHaveLength(1);
  gallery.userConfirms = true;
  expect(await removeAll(device)).toEqual({});
  expect(gallery.assets.size).toBe(0);
}, 240_000);

test("the original of a protected item is listed nowhere", async () => {
  const device = await Device.demo();
  await device.vault.items.change(await device.importPhotos(1), { albumId: "security" });
  expect(await device.vault.removal.ledger.kept()).toEqual([]);
  expect(await device.vault.removal.ledger.keptCount()).toBe(0);
});
