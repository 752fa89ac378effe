import { expect, test, vi } from "vitest";

import { Device } from "@photo-vault/test-kit";

import { PreviewCache } from "./preview-cache";

const until = (check) => vi.waitFor(check, { timeout: 30_000 });

async function setUp(count, budget?) {
  const device = await Device.demo();
  const ids = await device.importPhotos(count);
  const live = new Set();
  let made = 0;
  const ofBytes = () => {
    const uri = `picture-${++made}`;
    live.add(uri);
    return { uri, release: () => live.delete(uri) };
  };
  const cache = new PreviewCache(device.vault, { ofBytes }, budget);
  const show = (id) => cache.watch(id, () => {});
  const shown = (id) => until(() => expect(cache.peek(id)?.uri).toBeTruthy());
  return { device, ids, live, cache, show, shown };
}

test("tiles that scroll past before their turn are never decrypted", async () => {
  const { device, ids, show, shown } = await setUp(30);
  const reads = vi.spyOn(device.vault.items, "get");

  for (const id of ids.slice(0, -1)) show(id)();
  show(ids.at(-1));

  await shown(ids.at(-1));
  expect(reads.mock.calls.length).toBeLessThanOrEqual(7);
});

test("over its budget it drops what is off screen and keeps what is on it", async () => {
  const { ids, live, cache, show, shown } = await setUp(3, 1);
  const leave = ids.map(show);
  for (const id of ids) await shown(id);

  leave[0]();
  leave[1]();

  expect([...live]).toEqual([cache.peek(ids[2]).uri]);
});

test("a lock drops every picture, and one that was still loading never appears", async () => {
  const { device, ids, live, cache, show, shown } = await setUp(2);
  const { items } = device.vault;
  show(ids[0]);
  await shown(ids[0]);
  const decrypted = Promise.withResolvers();
  const preview = vi.spyOn(items, "preview").mockReturnValue(decrypted.promise);
  show(ids[1]);
  await until(() => expect(preview).toHaveBeenCalled());

  device.engine.lock();
  decrypted.resolve(new Uint8Array(10));
  await new Promise((resolve) => setTimeout(resolve));

  expect(live.size).toBe(0);
  expect(ids.map((id) => cache.peek(id))).toEqual([undefined, undefined]);
});

test("a plain tile gets its picture once there is one", async () => {
  const { device, ids, cache, show, shown } = await setUp(1);
  const { items } = device.vault;
  vi.spyOn(items, "preview").mockRejectedValueOnce(new Error("offline"));
  show(ids[0]);
  await until(() => expect(cache.peek(ids[0])?.uri).toBeNull());

  cache.retryMissing();

  await shown(ids[0]);
});
