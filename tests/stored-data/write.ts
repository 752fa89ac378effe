// Writes the sample of one release: node tests/stored-data/write.ts. A released sample never changes.
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { openChat } from "@photo-vault/chat";
import { sourceOf } from "@photo-vault/core";
import {
  accountOf,
  Device,
  makeHeic,
  makeMov,
  makeMp4,
  sha256Of,
  TEST_PIN,
} from "@photo-vault/test-kit";

import manifest from "../../package.json" with { type: "json" };
import { decoyPin, documentBytes, message, portsIn, serverIn } from "./sample.ts";

const folder = join(import.meta.dirname, "releases", manifest.version);
await mkdir(folder);
await using server = await serverIn(folder);

const ada = await Device.launch({ server, ports: portsIn(folder) });
await ada.engine.signUp(accountOf("ada"));
await ada.engine.setPin(TEST_PIN, { decoyPin });
const { albums, imports, items, trash } = ada.vault;
const { gallery } = ada.phone;

const albumId = await albums.create("photos", "Föhr 🏖", await albums.create("photos", "Trips"));
const live = gallery.add([
  { name: "IMG_1.HEIC", bytes: makeHeic() },
  { name: "IMG_1.MOV", role: "clip", bytes: makeMov() },
]);
const video = gallery.add({ name: "not backed up.mp4", bytes: makeMp4() });
await items.change(await ada.importAssets([live, video], albumId), { favourite: true });
await trash.add(await ada.importPhotos(1));
const passport = { name: "passport", open: async () => sourceOf(documentBytes()) };
await items.change([await imports.addMade(passport, { albumId: "idWallet" })], {
  expiresOn: "2040-02-29",
});
await ada.cloud.sync();

const chat = await openChat(ada.vault);
await chat.composer.sendText(ada.userId, message);
await chat.sync();

async function listContents() {
  return Promise.all(
    (await ada.rows()).map(async ({ id, syncState }) => {
      const {
        name,
        type,
        albumId: album,
        favourite,
        deletedAt,
        expiresOn,
      } = await ada.vault.items.get(id);
      const hashes = (await ada.read(id)).map(sha256Of);
      return {
        syncState,
        hashes,
        item: { id, name, type, albumId: album, favourite, deletedAt, expiresOn },
      };
    }),
  );
}
const vault = await listContents();
ada.engine.lock();
await ada.unlock(decoyPin);
await ada.importPhotos(1);
const decoy = await listContents();
await ada.engine.close();

const { keychain, settings } = ada.phone;
const sample = { vault, decoy, secrets: [...keychain.values], settings: [...settings] };
await writeFile(join(folder, "sample.json"), `${JSON.stringify(sample, null, 2)}\n`);
