import { expect, test, vi } from "vitest";

import { Device, sha256Of, startServer } from "@photo-vault/test-kit";

import { expectAlike, setOffline, settle, twoDevices } from "./testing/devices.ts";

const eventually = (check) => vi.waitFor(check, { timeout: 20_000, interval: 5 });

test("a second device gets every album and item, previews before originals", async () => {
  await using server = await startServer();
  const first = await Device.signUp(server);
  const trips = await first.vault.albums.create("photos", "Trips ✈️");
  const albumId = await first.vault.albums.create("photos", "東京", trips);
  const ids = await first.importPhotos(3, { albumId });
  await settle(first);

  const second = await Device.signIn(server);
  await settle(second);
  await expectAlike(first, second);
  expect(await second.vault.albums.list("photos")).toEqual(await first.vault.albums.list("photos"));
  const previews = (await first.vault.records.read(ids)).map((item) => item.preview.id);
  const fetched = second.phone.network.log.filter((line) => line.startsWith("GET"));
  expect(fetched.map((line) => previews.includes(line.split("/")[3]))).toEqual([
    ...Array(3).fill(true),
    ...Array(3).fill(false),
  ]);
  expect((await second.read(ids[0])).map(sha256Of)).toEqual(
    (await first.read(ids[0])).map(sha256Of),
  );
  expect(second.phone.holds("東京")).toBe(false);
});

test("a change shows on the other device by itself", async () => {
  await using server = await startServer();
  const { one, two, ids } = await twoDevices(server, 1);
  await one.vault.items.change(ids, { favourite: true });
  await eventually(async () => expect(await two.rows()).toMatchObject([{ favourite: true }]));
  await two.vault.trash.add(ids);
  await eventually(async () => expect(await one.vault.trash.list()).toHaveLength(1));
});

test("offline changes survive a restart, and settle field by field", async () => {
  await using server = await startServer();
  const { one, two, ids } = await twoDevices(server, 1);
  setOffline(one, two);
  const albumId = await one.vault.albums.create("photos", "Summer");
  await one.vault.items.change(ids, { albumId, name: "earlier.jpg" });
  await two.phone.clock.advance(1000);
  await two.vault.items.change(ids, { favourite: true, name: "later.jpg" });
  await one.relaunch("missing");
  await one.unlock();

  await settle(two, one);
  await expectAlike(one, two);
  expect(await one.vault.items.get(ids[0])).toMatchObject({
    albumId,
    favourite: true,
    name: "later.jpg",
  });
});

test("albums moved into each other on two devices stay a tree", async () => {
  await using server = await startServer();
  const { one, two } = await twoDevices(server, 0);
  const a = await one.vault.albums.create("photos", "A");
  const b = await one.vault.albums.create("photos", "B");
  await settle(one, two);
  setOffline(one, two);
  await one.vault.albums.move(a, b);
  await two.vault.albums.move(b, a);
  await settle(one, two);

  const albums = await one.vault.albums.list("photos");
  expect(await two.vault.albums.list("photos")).toEqual(albums);
  expect(albums.filter(({ name, parentId }) => name && parentId === null)).toHaveLength(1);
});

test("a purge reaches a device that never saw the item in the Trash", async () => {
  await using server = await startServer();
  const { one, two, ids } = await twoDevices(server, 1);
  setOffline(two);
  await one.vault.trash.add(ids);
  await one.vault.trash.purge(ids);
  await settle(one, two);
  expect([await two.rows(), two.phone.disk.paths()]).toEqual([[], []]);
});

test.each(["restore", "purge"])(
  "a restore beats a purge when the %s arrives first",
  async (first) => {
    await using server = await startServer();
    const { one: restorer, two: purger, ids } = await twoDevices(server, 1);
    await restorer.vault.trash.add(ids);
    await settle(restorer, purger);
    setOffline(restorer, purger);
    await restorer.vault.trash.restore(ids);
    await purger.vault.trash.purge(ids);

    await settle(first === "restore" ? restorer : purger);
    await settle(restorer, purger);
    await expectAlike(restorer, purger, await Device.signIn(server));
    expect(await purger.rows()).toMatchObject([{ deletedAt: null, syncState: "synced" }]);
  },
);

test("a server restored from an older backup is refilled", async () => {
  await using server = await startServer();
  const { one, two, ids } = await twoDevices(server, 1);
  const restore = await server.backUp();
  await one.vault.items.change(ids, { name: "renamed.jpg" });
  await one.importPhotos(2, { albumId: await one.vault.albums.create("photos", "New") });
  await settle(one, two);

  setOffline(one, two);
  await restore();
  await settle(two);
  const third = await Device.signIn(server);
  await expectAlike(one, two, third);
  expect(await third.rows()).toHaveLength(3);
  expect((await third.vault.items.get(ids[0])).name).toBe("renamed.jpg");
});

test("an upload made while locked and then lost by the server goes up again", async () => {
  await using server = await startServer();
  const ada = await Device.signUp(server);
  const restore = await server.backUp();
  setOffline(ada);
  await ada.importPhotos(1);
  const { db } = ada.vault.slot;
  ada.engine.lock();
  ada.phone.network.goOnline();
  await eventually(async () => {
    expect(await db.query("SELECT sync_state FROM records")).toEqual([{ sync_state: "synced" }]);
  });

  await restore();
  await ada.unlock();
  await settle(ada);
  await expectAlike(ada, await Device.signIn(server));
});

test("a restore that a restored server forgot still beats a purge", async () => {
  await using server = await startServer();
  const { one: restorer, two: purger, ids } = await twoDevices(server, 1);
  await restorer.vault.trash.add(ids);
  await settle(restorer, purger);
  const restore = await server.backUp();
  setOffline(purger);
  await restorer.vault.trash.restore(ids);
  await settle(restorer);
  setOffline(restorer);
  await restore();

  await purger.vault.items.change(ids, { favourite: true });
  await settle(purger);
  await purger.vault.trash.purge(ids);
  await settle(purger);
  await settle(restorer, purger);
  await expectAlike(restorer, purger);
  expect(await purger.rows()).toMatchObject([{ deletedAt: null }]);
});

test("a record that the server has spoiled is replaced, and stops nothing else", async () => {
  await using server = await startServer();
  const { one, ids } = await twoDevices(server, 2);
  await server.db.updateTable("records").set({ sealed: "AAAA" }).where("id", "=", ids[0]).execute();
  const third = await Device.signIn(server);
  expect(await third.rows()).toMatchObject([{ id: ids[1] }]);

  await one.cloud.resend([ids[0]]);
  await expectAlike(one, third);
});
