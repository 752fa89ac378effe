import { afterEach, beforeEach, describe, expect, test } from "vitest";

import { AppError, recordRoutes } from "@photo-vault/core";
import {
  accountOf,
  Device,
  flipBit,
  jsonReply,
  makeHeic,
  makeJpeg,
  makeMov,
  makeMp4,
  platforms,
  readFromServer,
  startServer,
} from "@photo-vault/test-kit";

import { deleteOriginals, prove } from "./proof.ts";
import { keptReasons, removeAll } from "./testing/answers.ts";

const CONFIRM = recordRoutes.confirm.path;
const damages = {
  "has a flipped bit": flipBit,
  "is cut short": (bytes) => bytes.subarray(0, -20),
  "is missing": () => null,
};

describe.each(platforms)("on %s", (platform) => {
  let server, device, gallery;
  beforeEach(async () => {
    server = await startServer();
    device = await Device.signUp(server, "ada", { platform });
    gallery = device.phone.gallery;
  });
  afterEach(() => server.close());

  async function backedUp(resources = { name: "a.jpg", bytes: makeJpeg() }, traits) {
    const assetId = gallery.add(resources, traits);
    const [itemId] = await device.importAssets([assetId]);
    await device.cloud.sync();
    return { assetId, item: await device.vault.items.get(itemId) };
  }
  const livePhoto = () => [
    { name: "a.heic", bytes: makeHeic() },
    { name: "a.mov", role: "clip", bytes: makeMov() },
  ];
  const tamperLocal = (part, change) =>
    device.phone.disk.tamper(device.vault.slot.files.path(part.id), change);
  async function expectKept(reason) {
    expect(await removeAll(device)).toEqual({ [reason]: 1 });
    expect(gallery.deleted).toEqual([]);
  }
  async function expectRemoved(count = 1) {
    expect(await removeAll(device)).toEqual({});
    expect(gallery.deleted).toHaveLength(count);
  }

  test("a yes given while uploads still run waits for them", async () => {
    const { promise: open, resolve: letThrough } = Promise.withResolvers();
    device.phone.network.intercept = (request, forward) =>
      request.method === "PUT" ? open.then(forward) : forward();
    await device.importPhotos(3, { size: 9_000_000 });
    const removing = removeAll(device);
    await expect.poll(() => device.vault.removal.state.getState().phase).toBe("backingUp");
    expect(gallery.requests).toEqual([]);
    letThrough();
    expect(await removing).toEqual({});
    expect(await readFromServer(server, accountOf("ada"))).toHaveLength(3);
    expect(device.vault.removal.state.getState().removed.map(({ size }) => size)).toEqual([
      9e6, 9e6, 9e6,
    ]);
  });

  describe.each(Object.entries(damages))("a copy that %s", (_name, damage) => {
    test("on the device keeps the original, until it is imported again", async () => {
      const { assetId, item } = await backedUp();
      tamperLocal(item.parts[0], damage);
      await expectKept("damaged");
      await device.importAssets([assetId]);
      await expectRemoved();
    });

    test("on the server keeps the original while it stays so", async () => {
      const { item } = await backedUp();
      device.phone.network.intercept = async (request, forward) => {
        if (request.path === CONFIRM) await server.tamper(item.parts[0].id, damage);
        return forward();
      };
      await expectKept("serverCopyBad");
    });

    test("on the server is uploaded again, and then the original goes", async () => {
      const { item } = await backedUp();
      await server.tamper(item.parts[0].id, damage);
      let heldAtDeletion;
      gallery.onDelete = async () =>
        (heldAtDeletion = await readFromServer(server, accountOf("ada")));
      await expectRemoved();
      expect(heldAtDeletion).toHaveLength(1);
    });
  });

  test("a server with the blob but not the record gets the record first", async () => {
    await backedUp();
    await server.db.deleteFrom("records").execute();
    let heldAtDeletion;
    gallery.onDelete = async () =>
      (heldAtDeletion = await readFromServer(server, accountOf("ada")));
    await expectRemoved();
    expect(heldAtDeletion).toHaveLength(1);
  });

  const eachRecord = (change) => (reply) => ({
    ...reply,
    records: reply.records.map((record) => ({ ...record, ...change(record) })),
  });
  test.each([
    ["an empty object", () => ({}), "waitingForBackup"],
    [
      "another account's answer",
      (reply) => ({ ...reply, userId: "0".repeat(32) }),
      "waitingForBackup",
    ],
    ["no records", (reply) => ({ ...reply, records: [] }), "serverCopyBad"],
    ["no blobs", eachRecord(() => ({ blobs: [] })), "serverCopyBad"],
    [
      "no pieces",
      eachRecord(({ blobs }) => ({ blobs: blobs.map(({ id }) => ({ id, pieces: [] })) })),
      "serverCopyBad",
    ],
    [
      "a record that does not open",
      eachRecord(() => ({ sealed: btoa("x".repeat(60)) })),
      "serverCopyBad",
    ],
  ])("a 200 with %s keeps the original", async (_name, rewrite, reason) => {
    await backedUp();
    device.phone.network.rewrite(CONFIRM, rewrite);
    await expectKept(reason);
  });

  test("a portal that answers 200 to everything keeps the original", async () => {
    await backedUp();
    device.phone.network.intercept = () => jsonReply("<html>Welcome</html>");
    await expectKept("waitingForBackup");
  });

  test("with the server unreachable the original stays listed, across a restart, and goes later", async () => {
    await backedUp();
    device.phone.network.goOffline();
    await expectKept("waitingForBackup");
    await device.relaunch();
    await device.unlock();
    expect(await keptReasons(device)).toEqual({ waitingForBackup: 1 });
    device.phone.network.goOnline();
    await expectRemoved();
  });

  test("at 0.99 GB used, a 20 MB photo stays on the device and in the gallery", async () => {
    await server.db.updateTable("users").set({ used_bytes: 990_000_000 }).execute();
    await backedUp({ name: "a.jpg", bytes: makeJpeg({ size: 20_000_000 }) });
    await expectKept("overQuota");
    expect(await device.rows()).toMatchObject([{ syncState: "localOnly", syncHold: "overQuota" }]);
  });

  test("a video stays on the free tier, and goes after an upgrade", async () => {
    await backedUp({ name: "a.mp4", bytes: makeMp4() });
    await expectKept("videoNeedsPlan");
    await server.setTier(device.userId, "plus");
    await expectRemoved();
  });

  test.each([
    [
      "edited at the same size",
      (asset) => (asset.resources[0].bytes = flipBit(asset.resources[0].bytes)),
    ],
    [
      "replaced by another photo",
      (asset) => (asset.resources = [{ name: "b.jpg", bytes: makeJpeg() }]),
    ],
    [
      "given an edited rendition",
      (asset) => asset.resources.push({ name: "e.jpg", role: "edit", bytes: makeJpeg() }),
    ],
  ])("an asset that was %s stays", async (_name, change) => {
    change(gallery.get((await backedUp()).assetId));
    await expectKept("changed");
  });

  test("a Live Photo stays if its clip is missing from the vault", async () => {
    tamperLocal((await backedUp(livePhoto())).item.parts[1], () => null);
    await expectKept("damaged");
  });

  test("a Live Photo stays if the server does not confirm its clip", async () => {
    const { item } = await backedUp(livePhoto());
    const withoutClip = ({ blobs }) => ({
      blobs: blobs.filter(({ id }) => id !== item.parts[1].id),
    });
    device.phone.network.rewrite(CONFIRM, eachRecord(withoutClip));
    await expectKept("serverCopyBad");
  });

  test.each(["incomplete", "redacted"])(
    "an asset that was %s at import stays, until it is imported whole",
    async (trait) => {
      const { assetId } = await backedUp(livePhoto(), { [trait]: true });
      await expectKept("incomplete");
      gallery.get(assetId)[trait] = false;
      await expectKept("incomplete");
      await device.importAssets([assetId]);
      await expectRemoved();
    },
  );

  test("a vault copy in the Trash keeps the original, until it is restored", async () => {
    const { item } = await backedUp();
    await device.vault.trash.add([item.id]);
    await expectKept("inTrash");
    await device.vault.trash.restore([item.id]);
    await expectRemoved();
  });

  test("a copy that is put in the Trash during the proof keeps the original", async () => {
    const { item } = await backedUp();
    device.phone.process.at(1, () => device.vault.trash.add([item.id]), /gallery.open/u);
    await expectKept("inTrash");
  });

  test.each([true, false])(
    "a copy purged from another device keeps the original (heard of here: %s)",
    async (heard) => {
      const { item } = await backedUp();
      const other = await Device.signIn(server);
      if (!heard) {
        device.phone.network.intercept = (request, forward) =>
          request.path === recordRoutes.changes.path
            ? Promise.reject(new AppError("offline"))
            : forward();
      }
      await other.vault.trash.add([item.id]);
      await other.vault.trash.purge([item.id]);
      await other.cloud.sync();
      await expectKept(heard ? "notInVault" : "inTrash");
    },
  );

  test("an offloaded copy is fetched and checked first", async () => {
    const { item } = await backedUp();
    await device.cloud.setOffload(true);
    await device.cloud.placeFiles();
    expect(await device.rows()).toMatchObject([{ syncState: "offloaded" }]);
    let readAtDeletion;
    gallery.onDelete = async () => (readAtDeletion = await device.read(item.id));
    await expectRemoved();
    expect(readAtDeletion).toEqual([gallery.deleted[0].resources[0].bytes]);
  });

  test("an offloaded copy that the server has damaged keeps the original", async () => {
    const { item } = await backedUp();
    await device.cloud.setOffload(true);
    await device.cloud.placeFiles();
    await server.tamper(item.parts[0].id, flipBit);
    await expectKept("damaged");
  });

  test.each(["denied", "limited"])("%s access keeps the original", async (access) => {
    await backedUp();
    gallery.access = access;
    await expectKept("noPermission");
  });

  test("a no to the system's question keeps the original", async () => {
    await backedUp();
    gallery.userConfirms = false;
    await expectKept("declined");
  });

  test("a lock midway keeps the original, and unlocking goes on with a fresh proof", async () => {
    const [{ assetId }] = [await backedUp(), await backedUp()];
    const { removal } = device.vault;
    const [{ ids }] = await removal.ledger.kept();
    device.phone.process.at(2, () => device.engine.lock(), /gallerySource.close/u);
    await removal.remove(ids);
    expect(gallery.requests).toEqual([]);
    gallery.edit(assetId, makeJpeg());
    await (await device.unlock()).removal.resume();
    expect(await keptReasons(device)).toEqual({ changed: 1 });
    expect([...gallery.assets.keys()]).toEqual([assetId]);
  });

  test.each([
    ["nothing", () => false, ["a.jpg", "b.jpg"]],
    ["only some", (id) => id === "a.jpg", ["b.jpg"]],
  ])(
    "when the system reports success but deletes %s, the rest are named",
    async (_name, deletes, left) => {
      for (const name of ["a.jpg", "b.jpg"])
        await backedUp({ name, bytes: makeJpeg() }, { id: name });
      gallery.reallyDeletes = deletes;
      expect(await removeAll(device)).toEqual({ refused: left.length });
      const { ledger, state } = device.vault.removal;
      const [{ ids }] = await ledger.kept();
      expect((await ledger.read(ids)).map(({ name }) => name)).toEqual(left);
      expect(state.getState().removed).toHaveLength(2 - left.length);
    },
  );

  test("a proof cannot be made up, used twice or used after a lock", async () => {
    await backedUp();
    gallery.reallyDeletes = () => false;
    const { vault } = device;
    const originals = await vault.removal.ledger.read((await vault.removal.ledger.kept())[0].ids);
    await expect(deleteOriginals({ originals })).rejects.toMatchObject({ code: "forbidden" });
    const [first, second] = [await prove(vault, originals), await prove(vault, originals)];
    await deleteOriginals(first.proof);
    await expect(deleteOriginals(first.proof)).rejects.toMatchObject({ code: "forbidden" });
    device.engine.lock();
    await device.unlock();
    await expect(deleteOriginals(second.proof)).rejects.toMatchObject({ code: "cancelled" });
    expect(gallery.requests).toHaveLength(1);
  });

  test.each(["canFlush", "permanent"])(
    "with no cloud, originals go only once the disk has %s",
    async (trait) => {
      device = await Device.demo({ platform });
      gallery = device.phone.gallery;
      device.phone.disk[trait] = false;
      await device.importPhotos(1);
      await expectKept("notDurable");
      device.phone.disk[trait] = true;
      await expectRemoved();
    },
  );
});
