import { expect, onTestFinished, test, vi } from "vitest";

import { Device, multiplyItems } from "@photo-vault/test-kit";

import { ItemList } from "./watch.ts";

const query = { albumIds: ["imported"] };
const until = (check) => vi.waitFor(check, { timeout: 30_000 });

async function followedList(count) {
  const device = await Device.demo();
  await device.importPhotos(1);
  await multiplyItems(device.vault, count - 1);
  const list = new ItemList(device.vault, query);
  const lengths = [];
  list.state.subscribe(({ rows }) => lengths.push(rows.length));
  device.phone.process.calls.length = 0;
  onTestFinished(list.follow());
  await until(() => expect(list.state.getState().complete).toBe(true));
  return { device, list, lengths, rows: () => list.state.getState().rows };
}

test("a screenful comes first, then every row once and in order, with nothing decrypted", async () => {
  const { device, lengths, rows } = await followedList(4500);

  expect(lengths[0]).toBeLessThanOrEqual(200);
  expect(rows()).toEqual(await device.vault.items.page(query, 10_000));
  expect(rows()).toHaveLength(4500);
  expect(device.phone.process.calls.filter((name) => /decrypt|files\./.test(name))).toEqual([]);
});

test("changes on any page show, and the list never shrinks to its first page meanwhile", async () => {
  const { device, lengths, rows } = await followedList(2500);
  const { items, trash } = device.vault;
  const idsAt = (...places) => places.map((place) => rows()[place].id);
  const [doomed, liked] = [idsAt(0, 149, 150, 2149, 2499), idsAt(1, 2400)];
  lengths.length = 0;

  await trash.add(doomed);
  await items.change(liked, { favourite: true });
  await device.importPhotos(2);

  const expected = await items.page(query, 10_000);
  await until(() => expect(rows()).toEqual(expected));
  expect(Math.min(...lengths)).toBeGreaterThanOrEqual(2495);
});

test("a change elsewhere leaves the very same rows, so nothing is drawn again", async () => {
  const { device, lengths, rows } = await followedList(300);
  const before = rows();
  lengths.length = 0;

  await device.vault.albums.create("photos", "Elsewhere");

  await until(() => expect(lengths).toHaveLength(2));
  expect(rows()).toBe(before);
});

test("a delete far down shows without waiting for the pages before it", async () => {
  const { device, rows } = await followedList(400);
  const last = rows().at(-1).id;
  vi.spyOn(device.vault.items, "page").mockReturnValue(new Promise(() => {}));

  await device.vault.trash.add([last]);

  await until(() => expect(rows()).toHaveLength(399));
  expect(rows().at(-1).id).not.toBe(last);
});

test("a list that is emptied ends empty", async () => {
  const { device, rows } = await followedList(151);
  await device.vault.trash.add(rows().map(({ id }) => id));
  await until(() => expect(rows()).toEqual([]));
});
