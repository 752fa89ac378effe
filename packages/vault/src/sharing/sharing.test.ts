import { expect, test, vi } from "vitest";

import { concatBytes, fromText, readAll, sharingRoutes } from "@photo-vault/core";
import {
  accountOf,
  Device,
  makeJpeg,
  sampleMedia,
  sha256Of,
  startServer,
} from "@photo-vault/test-kit";

import { deleteAccount } from "../index.ts";
import { AlbumKeys } from "./album-keys.ts";
import { openSharedRecord } from "./shared-record.ts";

const PLACE = "taken at 48.8584 N 2.2945 E";

async function importLocated(device, albumId) {
  const jpeg = makeJpeg();
  const comment = concatBytes([Uint8Array.of(0xff, 0xfe, 0, PLACE.length + 2), fromText(PLACE)]);
  const bytes = concatBytes([jpeg.subarray(0, 2), comment, jpeg.subarray(2)]);
  const asset = device.phone.gallery.add({ name: "PXL_20300101.jpg", bytes });
  const [id] = await device.importAssets([asset], albumId);
  return { id, bytes };
}

async function publish(owner) {
  await owner.cloud.sync();
  await owner.vault.sharing.refresh();
}

async function sharesOf({ vault }) {
  await vault.sharing.reloadList();
  return vault.sharing.state.getState().shares;
}

async function seenBy({ vault }, shareId) {
  const album = vault.sharing.open(shareId);
  await album.refresh();
  const { items, error } = album.state.getState();
  const read = async (item) => ({
    ...item,
    bytes: Buffer.from(await readAll(album.items.open(item, item.parts[0]))),
  });
  return error ?? Promise.all(items.map(read));
}

async function shareWith(server, roles) {
  const ada = await Device.signUp(server, "ada");
  const albumId = await ada.vault.albums.create("photos", "Paris 🥐");
  const photo = await importLocated(ada, albumId);
  const guests = {};
  for (const [username, role] of Object.entries(roles)) {
    guests[username] = await Device.signUp(server, username);
    await ada.vault.sharing.invite({ albumId, username, role });
  }
  await publish(ada);
  const [{ id: shareId }] = await sharesOf(ada);
  for (const guest of Object.values(guests)) await guest.vault.sharing.accept(shareId);
  return { ada, albumId, photo, shareId, ...guests };
}

test("guests get a stripped copy, the original is untouched, and the server reads nothing", async () => {
  await using server = await startServer();
  const { ada, bob, photo, shareId } = await shareWith(server, { bob: "view" });
  expect(await sharesOf(bob)).toMatchObject([
    { name: "Paris 🥐", role: "view", status: "active", owner: { username: "ada" } },
  ]);
  const [seen] = await seenBy(bob, shareId);
  const picture = photo.bytes.subarray(400, 440);
  expect([seen.bytes.includes(PLACE), seen.bytes.includes(picture)]).toEqual([false, true]);
  expect(seen.name).not.toContain("PXL");
  expect(seen.key).not.toBe((await ada.vault.items.get(photo.id)).key);
  expect((await ada.read(photo.id)).map(sha256Of)).toEqual([sha256Of(photo.bytes)]);

  const rows = await server.db.selectFrom("shares").selectAll().execute();
  const stored = Buffer.concat([...server.pieces.values(), Buffer.from(rows[0].title, "base64")]);
  expect([stored.includes(picture), stored.includes("Paris")]).toEqual([false, false]);
  expect([bob.phone.disk.paths(), ada.phone.disk.paths().length]).toEqual([[], 2]);

  await ada.vault.sharing.setClean(shareId, false);
  await publish(ada);
  expect((await seenBy(bob, shareId)).map(({ bytes }) => bytes.includes(PLACE))).toEqual([true]);
});

test("the shared album follows the owner's by itself: additions, the Trash and the name", async () => {
  await using server = await startServer();
  const { ada, bob, albumId, photo, shareId } = await shareWith(server, { bob: "view" });
  await ada.importPhotos(2, { albumId });
  await ada.importPhotos(1, { albumId: await ada.vault.albums.create("photos", "Inner", albumId) });
  await ada.vault.trash.add([photo.id]);
  await ada.vault.albums.rename(albumId, "France");
  await vi.waitFor(
    async () => {
      for (const { phone } of [ada, bob]) await phone.clock.advance(500);
      expect(bob.vault.sharing.state.getState().shares).toMatchObject([
        { name: "France", itemCount: 2 },
      ]);
    },
    { timeout: 20_000 },
  );
  expect(await seenBy(bob, shareId)).toHaveLength(2);
});

test("a device that is behind does not share again what another one took out", async () => {
  await using server = await startServer();
  const { ada, bob, photo, shareId } = await shareWith(server, { bob: "view" });
  const tablet = await Device.signIn(server, "ada");
  await publish(tablet);
  expect(await seenBy(bob, shareId)).toHaveLength(1);
  tablet.phone.network.goOffline();
  await ada.vault.sharing.remove(shareId, (await seenBy(ada, shareId))[0].id);
  await ada.cloud.sync();
  expect((await ada.vault.items.get(photo.id)).albumId).toBe("imported");

  tablet.phone.network.listeners.clear();
  tablet.phone.network.goOnline();
  await tablet.vault.sharing.refresh();
  expect(await seenBy(bob, shareId)).toEqual([]);
});

test("a guest adds once, stripped, at their own cost, and takes it along on leaving", async () => {
  await using server = await startServer();
  const { ada, bob, eve, shareId } = await shareWith(server, { bob: "add", eve: "view" });
  const { id } = await importLocated(bob);
  await bob.cloud.sync();
  const usedBytes = async () => {
    await bob.cloud.sync();
    return bob.cloud.status.getState().usage.usedBytes;
  };
  const before = await usedBytes();
  await bob.vault.sharing.add(shareId, id);
  const after = await usedBytes();
  await bob.vault.sharing.add(shareId, id);
  expect([after > before, await usedBytes()]).toEqual([true, after]);

  await publish(ada);
  const added = (await seenBy(eve, shareId)).filter(({ adderName }) => adderName === "bob");
  expect(added.map(({ bytes }) => bytes.includes(PLACE))).toEqual([false]);
  const [own] = await eve.importPhotos(1);
  await expect(eve.vault.sharing.add(shareId, own)).rejects.toThrow("forbidden");

  await bob.vault.sharing.leave(shareId);
  await publish(ada);
  expect([await usedBytes(), (await seenBy(eve, shareId)).length]).toEqual([before, 1]);
  expect(await sharesOf(eve)).toMatchObject([{ epoch: 2, keyStale: false }]);
});

test("a removed guest's keys open nothing that is added later, even with the server's help", async () => {
  await using server = await startServer();
  const { ada, bob, eve, albumId, shareId } = await shareWith(server, { bob: "view", eve: "view" });
  const [listed] = (await eve.engine.link.call(sharingRoutes.list, {})).shares;
  const oldKeys = await AlbumKeys.open(eve.vault, listed, listed.owner);
  const members = server.db.selectFrom("share_members").selectAll();
  const evesRow = await members.where("user_id", "=", eve.userId).executeTakeFirst();

  await ada.vault.sharing.removeGuest(shareId, eve.userId);
  await ada.importPhotos(1, { albumId });
  await publish(ada);
  expect([await seenBy(eve, shareId), (await seenBy(bob, shareId)).length]).toEqual([
    "notFound",
    2,
  ]);
  const { items } = await bob.engine.link.call(sharingRoutes.items, { shareId, after: null });
  const later = items.find(({ epoch }) => epoch === 2);
  await expect(openSharedRecord(oldKeys, { ...later, epoch: 1 })).rejects.toThrow("damaged");

  await server.db.insertInto("share_members").values(evesRow).execute();
  await ada.vault.sharing.removeGuest(shareId, bob.userId);
  expect(await members.execute()).toMatchObject([{ user_id: ada.userId }]);
});

test("sharing stops where a restored server has let a removed guest back in", async () => {
  await using server = await startServer();
  const { ada, eve, shareId } = await shareWith(server, { eve: "view" });
  const restore = await server.backUp();
  await ada.vault.sharing.removeGuest(shareId, eve.userId);
  await publish(ada);
  await restore();
  await publish(ada);
  expect(await sharesOf(eve)).toEqual([]);
  expect((await ada.vault.albums.list("photos")).map(({ share }) => share)).toEqual([null, null]);
});

test("a refused invitation leaves the album unshared, and protected albums are never shared", async () => {
  await using server = await startServer();
  const [ada, bob] = [await Device.signUp(server, "ada"), await Device.signUp(server, "bob")];
  const albumId = await ada.vault.albums.create("photos", "Paris");
  const invite = (id, username) => ada.vault.sharing.invite({ albumId: id, username, role: "add" });
  for (const id of ["security", "idWallet", "imported"]) {
    await expect(invite(id, "bob")).rejects.toThrow("forbidden");
  }
  await expect(invite(albumId, "nobody")).rejects.toThrow("noSuchUser");
  const block = { blocker_id: bob.userId, blocked_id: ada.userId, created_at: 0 };
  await server.db.insertInto("blocks").values(block).execute();
  await expect(invite(albumId, "bob")).rejects.toThrow("cannotInvite");
  expect([await sharesOf(ada), await sharesOf(bob)]).toEqual([[], []]);
  expect((await ada.vault.albums.list("photos")).some(({ share }) => share)).toBe(false);
});

test("what does not fit the quota waits with its reason", async () => {
  await using server = await startServer();
  const { ada, albumId, shareId } = await shareWith(server, { bob: "view" });
  await ada.importPhotos(2, { albumId });
  await ada.cloud.sync();
  await server.setQuota(ada.userId, ada.cloud.status.getState().usage.usedBytes);
  await publish(ada);
  const progress = () => ada.vault.sharing.progress.getState()[shareId];
  expect(progress()).toEqual({ waiting: 2, problem: "overQuota" });

  await server.setQuota(ada.userId, null);
  await publish(ada);
  expect(progress()).toEqual({ waiting: 0, problem: null });
});

test("an owner's deleted account takes the album along, and frees the guests' quota", async () => {
  await using server = await startServer();
  const { ada, bob, shareId } = await shareWith(server, { bob: "add" });
  const [id] = await bob.importPhotos(1);
  await bob.vault.sharing.add(shareId, id);
  await bob.cloud.sync();
  await deleteAccount(ada.engine.link, accountOf("ada").password);
  await server.sweep();
  expect([await sharesOf(bob), server.pieces.size]).toEqual([[], 2]);
});

test.skipIf(sampleMedia.missing)(
  "a real Live Photo and a video are shared without their place, and can be saved",
  async () => {
    await using server = await startServer();
    const { ada, bob, albumId, photo, shareId } = await shareWith(server, { bob: "view" });
    await server.setTier(ada.userId, "plus");
    const sample = (name, role) => ({ name, role, bytes: sampleMedia.read(name) });
    const live = [sample("live_IMG_5195.HEIC"), sample("live_IMG_5195.derived.MOV", "clip")];
    const video = sample("iphone5_location.mov");
    await ada.importAssets([ada.phone.gallery.add(live), ada.phone.gallery.add(video)], albumId);
    await ada.vault.trash.add([photo.id]);
    await publish(ada);

    const seen = await seenBy(bob, shareId);
    const hasPlace = (bytes) => /[+-]\d\d\.\d{4}[+-]\d{3}\.\d{4}/u.test(bytes.toString("latin1"));
    expect(hasPlace(Buffer.from(video.bytes))).toBe(true);
    expect(seen.map(({ bytes }) => hasPlace(bytes))).toEqual([false, false]);
    for (const item of seen) await bob.vault.sharing.saveToVault(item, "imported");
    expect((await bob.rows()).map(({ type }) => type).sort()).toEqual(["live", "video"]);
  },
);
