import { afterEach, beforeEach, describe, expect, test } from "vitest";

import { AppError, accountRoutes, recordRoutes, sourceOf } from "@photo-vault/core";
import {
  accountOf,
  Device,
  flipBit,
  jsonReply,
  makeJpeg,
  platforms,
  readFromServer,
  startServer,
} from "@photo-vault/test-kit";

import { countUnsynced } from "../account/unsynced.ts";
import { setOffline, settle } from "../cloud/testing/devices.ts";
import { removeAll } from "./testing/answers.ts";

const CONFIRM = recordRoutes.confirm.path;

describe.each(platforms)("on %s", (platform) => {
  let server, device, gallery, bytes, assetId, item;
  beforeEach(async () => {
    server = await startServer();
    device = await Device.signUp(server, "ada", { platform });
    gallery = device.phone.gallery;
    bytes = makeJpeg();
    assetId = gallery.add({ name: "a.jpg", bytes });
    item = await device.vault.items.get((await device.importAssets([assetId]))[0]);
    await device.cloud.sync();
  });
  afterEach(() => server.close());

  async function deleteOn(other, how) {
    await other.vault.trash.add([item.id]);
    if (how === "purged") await other.vault.trash.purge([item.id]);
    await other.cloud.sync();
  }
  async function offload() {
    await device.cloud.setOffload(true);
    await device.cloud.placeFiles();
    expect(await device.rows()).toMatchObject([{ syncState: "offloaded" }]);
  }
  const onServer = async () =>
    (await readFromServer(server, accountOf("ada"))).map(([part]) => new Uint8Array(part));
  const pickCopy = () =>
    device.vault.imports.fromFiles([{ name: "a.jpg", open: async () => sourceOf(bytes) }], {
      albumId: "imported",
    });

  describe.each(["trashed", "purged"])("a copy that another device %s", (how) => {
    test("while the system's question was open comes back", async () => {
      const other = await Device.signIn(server);
      gallery.onQuestion = () => deleteOn(other, how);
      await removeAll(device);
      await settle(device, other);
      expect(gallery.deleted).toHaveLength(1);
      expect(await onServer()).toEqual([bytes]);
    });

    test("offline, before the original went, comes back", async () => {
      const other = await Device.signIn(server);
      setOffline(other);
      await deleteOn(other, how);
      await device.phone.clock.advance(1000);
      await removeAll(device);
      await settle(device, other);
      expect(gallery.deleted).toHaveLength(1);
      expect(await onServer()).toEqual([bytes]);
    });

    test.each(["here", "offloaded"])("does not take a later import along (%s)", async (where) => {
      const other = await Device.signIn(server);
      if (where === "offloaded") await offload();
      setOffline(device);
      await deleteOn(other, how);
      await device.phone.clock.advance(1000);
      await pickCopy();
      await settle(device, other);
      expect(await onServer()).toEqual([bytes]);
    });
  });

  test("a picked copy is given up for an offloaded twin only if that downloads whole", async () => {
    await offload();
    expect(await pickCopy()).toMatchObject([{ state: "duplicate" }]);
    await device.cloud.sync();
    await offload();
    await server.tamper(item.parts[0].id, flipBit);
    expect(await pickCopy()).toMatchObject([{ state: "stored" }]);
    await device.cloud.sync();
    expect(await onServer()).toEqual([bytes]);
  });

  test("importing again mends an offloaded copy that the server has damaged", async () => {
    await device.vault.items.change([item.id], { name: "Passport", expiresOn: "2031-01-31" });
    await device.cloud.sync();
    await offload();
    await server.tamper(item.parts[0].id, flipBit);
    expect(await removeAll(device)).toEqual({ damaged: 1 });
    const [heir] = await device.importAssets([assetId]);
    expect(await removeAll(device)).toEqual({});
    expect(await onServer()).toEqual([bytes]);
    expect(await device.vault.items.get(heir)).toMatchObject({
      name: "Passport",
      expiresOn: "2031-01-31",
    });
  });

  test("importing again keeps a protected item protected", async () => {
    await device.vault.items.change([item.id], { albumId: "idWallet" });
    gallery.edit(assetId, makeJpeg());
    const { imports, removal } = device.vault;
    const [{ ids }] = await removal.ledger.kept([item.id]);
    await imports.again(await removal.ledger.read(ids));
    expect((await device.rows()).map(({ albumId }) => albumId)).toEqual(["idWallet", "idWallet"]);
  });

  test("an asset that is edited while the rest of its batch is hashed stays", async () => {
    await device.importPhotos(8);
    await device.cloud.sync();
    device.phone.process.at(9, () => gallery.edit(assetId, makeJpeg()), /gallery.open/u);
    expect(await removeAll(device)).toEqual({ changed: 1 });
    expect([...gallery.assets.keys()]).toEqual([assetId]);
  });

  test.each([CONFIRM, accountRoutes.refresh.path])(
    "a server that never answers %s holds nothing up for good",
    async (silent) => {
      const { network, clock } = device.phone;
      network.intercept = (request, forward) => {
        if (request.path === silent) return new Promise(() => {});
        return request.path === CONFIRM ? jsonReply({}, 401) : forward();
      };
      const removing = removeAll(device);
      await expect.poll(() => network.log.includes(`POST ${silent}`)).toBe(true);
      await clock.advance(120_000);
      expect(await removing).toEqual({ waitingForBackup: 1 });
    },
  );

  test("an offloaded copy with no room to come back says so", async () => {
    await offload();
    device.phone.process.failAt(1, /files.create/u, new AppError("diskFull"));
    expect(await removeAll(device)).toEqual({ noRoom: 1 });
  });

  test("a copy in someone else's shared album is no backup", async () => {
    const bob = await Device.signUp(server, "bob");
    const albumId = await bob.vault.albums.create("photos", "Paris");
    await bob.vault.sharing.invite({ albumId, username: "ada", role: "add" });
    const { sharing, trash } = device.vault;
    await sharing.reloadList();
    const [{ id: shareId }] = sharing.state.getState().shares;
    await sharing.accept(shareId);
    await sharing.add(shareId, item.id);

    device.phone.network.intercept = async (request, forward) => {
      if (request.path === CONFIRM) await server.db.deleteFrom("records").execute();
      return forward();
    };
    expect(await removeAll(device)).toEqual({ serverCopyBad: 1 });
    device.phone.network.intercept = undefined;
    await trash.add([item.id]);
    await trash.purge([item.id]);
    expect(await removeAll(device)).toEqual({ notInVault: 1 });

    await sharing.open(shareId).refresh();
    expect(sharing.open(shareId).state.getState().items).toHaveLength(1);
    expect(gallery.deleted).toEqual([]);
  });

  test("what still waits in the inbox counts as lost by a sign-out", async () => {
    const { slot } = device.vault;
    const file = { name: "page.jpg", open: async () => sourceOf(bytes) };
    await slot.inbox.put("scan", [file], null);
    await slot.inbox.put("intruder", [file], null);
    expect(await countUnsynced(slot)).toEqual({ items: 1, changes: 0 });
  });
});
