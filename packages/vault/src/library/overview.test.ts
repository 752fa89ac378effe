import { expect, test } from "vitest";

import { Device, makeMp4, startServer } from "@photo-vault/test-kit";

import { albumOverviews, coverOf, itemIdsIn, moveItems, syncTroubles } from "./overview.ts";

const overviewOf = async (vault, id) =>
  (await albumOverviews(vault, "photos")).find((album) => album.id === id);

test("an album counts its sub-albums, and takes a cover from them while it has none", async () => {
  const device = await Device.demo();
  const { vault } = device;
  const trips = await vault.albums.create("photos", "Trips");
  const rome = await vault.albums.create("photos", "Rome", trips);
  const [inRome] = await device.importPhotos(1, { albumId: rome });

  expect(await overviewOf(vault, trips)).toMatchObject({ total: 1, familyIds: [trips, rome] });
  expect(await coverOf(vault, await overviewOf(vault, trips))).toBe(inRome);
});

test.each([
  ["deleted", (vault, id) => vault.trash.add([id])],
  ["protected", (vault, id) => vault.items.change([id], { albumId: "security" })],
])("a cover that was %s no longer shows", async (_what, takeAway) => {
  const device = await Device.demo();
  const { vault } = device;
  const albumId = await vault.albums.create("photos", "Trips");
  const [cover, other] = await device.importPhotos(2, { albumId });
  await vault.albums.setCover(albumId, cover);
  expect(await coverOf(vault, await overviewOf(vault, albumId))).toBe(cover);

  await takeAway(vault, cover);

  expect(await coverOf(vault, await overviewOf(vault, albumId))).toBe(other);
});

test("undoing a move sends each item back to its own album", async () => {
  const device = await Device.demo();
  const { vault } = device;
  const [a, b] = [
    await vault.albums.create("photos", "A"),
    await vault.albums.create("photos", "B"),
  ];
  const [loose, filed] = [
    await device.importPhotos(2),
    await device.importPhotos(1, { albumId: a }),
  ];

  const undo = await moveItems(vault, [...loose, ...filed], b);
  expect(await itemIdsIn(vault, [b])).toHaveLength(3);
  await undo();

  expect(await itemIdsIn(vault, [a])).toEqual(filed);
  expect(new Set(await itemIdsIn(vault, ["imported"]))).toEqual(new Set(loose));
});

test("an album is not called synced while the server refuses one item, and the cause is counted", async () => {
  await using server = await startServer();
  const device = await Device.signUp(server);
  const { vault } = device;
  await device.importPhotos(1);
  await device.cloud.sync();
  expect(await overviewOf(vault, "imported")).toMatchObject({ syncState: "synced" });

  await device.importAssets([device.phone.gallery.add({ name: "clip.mp4", bytes: makeMp4() })]);
  await device.cloud.sync();

  expect(await overviewOf(vault, "imported")).toMatchObject({ syncState: "localOnly" });
  expect(await syncTroubles(vault, ["imported"])).toEqual([
    { trouble: "videoNeedsPlan", count: 1 },
  ]);
  expect(await syncTroubles(vault, ["documents"])).toEqual([]);
});
