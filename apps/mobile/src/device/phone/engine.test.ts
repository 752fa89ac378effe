import { describe, expect, onTestFinished, test, vi } from "vitest";

import { readAll } from "@photo-vault/core";
import {
  accountOf,
  makeHeic,
  makeJpeg,
  makeMov,
  platforms,
  quickCrypto,
  seededBytes,
  startServer,
  TEST_PIN,
} from "@photo-vault/test-kit";
import { leaveFile } from "@photo-vault/test-kit/expo";
import { builtInAlbums, createEngine, noteCameraAlbum } from "@photo-vault/vault";

import { launch, newHandset } from "../testing/launch";

// The real engine and server over the phone adapters. Only the libraries are doubled.
const photo = () => [{ type: 1, name: "IMG_1.jpg", bytes: makeJpeg() }];
const soon = (check) => vi.waitFor(check, { timeout: 30_000 });

async function startApp(handset, serverUrl = "") {
  const { ports, temporary } = await launch(handset);
  // Argon2id has its contract, and at full cost would take most of the time here.
  const crypto = { ...ports.crypto, argon2id: quickCrypto.argon2id };
  const engine = await createEngine({ ...ports, crypto }, { serverUrl });
  let closing;
  const close = () => (closing ??= engine.close());
  onTestFinished(close);
  return { engine, close, temporary, vault: () => engine.state.getState().vault };
}

async function signedUp(platform, state) {
  const server = await startServer();
  onTestFinished(server.close);
  const handset = newHandset(platform, state);
  const app = await startApp(handset, await server.listen(0));
  await app.engine.signUp(accountOf("ada"));
  await app.engine.setPin(TEST_PIN);
  return { handset, server, vault: app.vault() };
}

async function importAsset({ handset, vault }, resources, traits) {
  const id = handset.addAsset(resources, { selected: true, ...traits });
  const placement = { albumId: builtInAlbums.imported };
  const [row] = await vault.imports.fromGallery([{ id, name: resources[0].name }], placement);
  expect(row).toMatchObject({ state: "stored" });
  return vault.items.get(row.itemId);
}

/** Says yes to removal, and returns the reasons for what stayed. */
async function removeAll({ vault: { removal } }) {
  await removal.remove((await removal.ledger.kept()).flatMap(({ ids }) => ids));
  return (await removal.ledger.kept()).map(({ reason }) => reason);
}

const partsOf = ({ items }, item) =>
  Promise.all(item.parts.map((part) => readAll(items.open(item, part))));

describe.each(platforms)("removing originals on %s", (platform) => {
  test("they go when all is well, and the vault holds their bytes", async () => {
    const phone = await signedUp(platform);
    const resources = photo();
    const item = await importAsset(phone, resources);
    expect(await removeAll(phone)).toEqual([]);
    expect(phone.handset.assets.size).toBe(0);
    expect(await partsOf(phone.vault, item)).toEqual([resources[0].bytes]);
    expect(await phone.vault.items.rows([item.id])).toMatchObject([{ syncState: "synced" }]);
    expect(phone.handset.temporaryFiles()).toEqual([]);
  });

  test.each([
    ["the native module is absent", { nativeModule: "absent" }, {}, "notDurable"],
    ["the native module fails", { nativeModule: "failing" }, {}, "notDurable"],
    ["the native module fails after the import", {}, { nativeModule: "failing" }, "notDurable"],
    ["access is limited", { access: "limited" }, {}, "noPermission"],
    ["access ends after the import", {}, { access: "none" }, "noPermission"],
    ["the user says no to the system", {}, { userAgrees: false }, "declined"],
  ])("they stay when %s", async (_, atImport, atRemoval, reason) => {
    const phone = await signedUp(platform, atImport);
    const resources = photo();
    const item = await importAsset(phone, resources);
    Object.assign(phone.handset, atRemoval);
    expect(await removeAll(phone)).toEqual([reason]);
    expect(phone.handset.assets.size).toBe(1);
    expect(await partsOf(phone.vault, item)).toEqual([resources[0].bytes]);
  });
});

test("an edited Live Photo goes only with all four of its resources in the vault", async () => {
  const phone = await signedUp("ios");
  await phone.server.setTier(phone.vault.account.userId, "plus");
  const resources = [
    { type: 1, name: "IMG_1.HEIC", bytes: makeHeic() },
    { type: 9, name: "IMG_1.MOV", bytes: makeMov() },
    { type: 5, name: "FullSizeRender.jpg", bytes: makeJpeg() },
    { type: 7, name: "Adjustments.plist", bytes: seededBytes(80) },
  ];
  const item = await importAsset(phone, resources, { live: true });
  expect(await removeAll(phone)).toEqual([]);
  expect(phone.handset.assets.size).toBe(0);
  expect(new Set(await partsOf(phone.vault, item))).toEqual(new Set(resources.map((r) => r.bytes)));
});

test("an iOS import without the module is not removed once the module works", async () => {
  const phone = await signedUp("ios", { nativeModule: "failing" });
  await importAsset(phone, [...photo(), { type: 4, name: "IMG_1.DNG", bytes: seededBytes(80) }]);
  phone.handset.nativeModule = "present";
  expect(await removeAll(phone)).toEqual(["incomplete"]);
  expect(phone.handset.assets.size).toBe(1);
});

test("an Android photo read with its location blanked stays, also after the grant", async () => {
  const phone = await signedUp("android", { locationGranted: false });
  await importAsset(phone, photo());
  expect(await removeAll(phone)).toEqual(["incomplete"]);
  phone.handset.locationGranted = true;
  expect(await removeAll(phone)).toEqual(["incomplete"]);
  expect(phone.handset.assets.size).toBe(1);
});

describe.each(platforms)("what a kill leaves unsealed on %s", (platform) => {
  const DECOY_PIN = "1111";

  async function killedWithFiles() {
    const handset = newHandset(platform);
    const first = await startApp(handset);
    await first.engine.startDemo();
    await first.engine.setPin(TEST_PIN, { decoyPin: DECOY_PIN });
    await first.close();
    const contents = [makeJpeg(), makeJpeg()];
    const uris = ["Caches/Camera", handset.ios ? "AppGroup" : "Caches"].map((folder, at) =>
      leaveFile(handset, folder, "a.jpg", contents[at]),
    );
    return { handset, contents, uris, ...(await startApp(handset)) };
  }

  const stored = async (vault) => {
    const rows = await vault.items.page({ albumIds: [builtInAlbums.imported] }, 10);
    const items = await Promise.all(rows.map(({ id }) => vault.items.get(id)));
    return new Set((await Promise.all(items.map((item) => partsOf(vault, item)))).flat());
  };

  test("outlives the launch, the decoy and a lock, and then enters the real vault", async () => {
    const { handset, contents, engine, vault } = await killedWithFiles();
    await engine.unlock(DECOY_PIN);
    engine.lock();
    expect(handset.temporaryFiles()).toHaveLength(2);
    await engine.unlock(TEST_PIN);
    await soon(async () => expect(await stored(vault())).toEqual(new Set(contents)));
    expect(handset.temporaryFiles()).toEqual([]);
  });

  test("does not include the share-in that started the app", async () => {
    const { handset, contents, uris, engine, vault, temporary } = await killedWithFiles();
    const shareIn = temporary.incomingFile(uris[1], "a.jpg");
    await engine.unlock(TEST_PIN);
    await soon(async () => expect(await stored(vault())).toEqual(new Set([contents[0]])));
    expect(await readAll(shareIn.open())).toEqual(contents[1]);
    expect(handset.temporaryFiles()).toHaveLength(1);
  });

  test("goes to the protected album that the camera was open for, if the camera made it", async () => {
    const { handset, engine, vault, close } = await killedWithFiles();
    await engine.unlock(TEST_PIN);
    await soon(() => expect(handset.temporaryFiles()).toEqual([]));
    await noteCameraAlbum(vault(), builtInAlbums.idWallet);
    await vault().imports.idle();
    await close();
    leaveFile(handset, "Caches/Camera", "passport.jpg", makeJpeg());
    leaveFile(handset, handset.ios ? "AppGroup" : "Caches", "shared.jpg", makeJpeg());
    const next = await startApp(handset);
    await next.engine.unlock(TEST_PIN);
    await next.vault().imports.idle();
    const rows = await next.vault().items.rowsWhere("TRUE ORDER BY album_id", []);
    expect(rows.map(({ albumId }) => albumId)).toEqual([
      "idWallet",
      "imported",
      "imported",
      "imported",
    ]);
  });

  test("goes with a wipe, as does what this launch has not sealed yet", async () => {
    const { handset, engine, temporary } = await killedWithFiles();
    for (const folder of ["Caches/Camera", "Caches/ImagePicker", "Caches/Audio"]) {
      temporary.incomingFile(leaveFile(handset, folder, "new.jpg", makeJpeg()), "new.jpg");
    }
    await engine.wipe();
    expect(handset.temporaryFiles()).toEqual([]);
  });
});
