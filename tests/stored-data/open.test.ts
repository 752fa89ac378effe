import { cpSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { describe, expect, test } from "vitest";

import { openChat } from "@photo-vault/chat";
import { Device, nodeCrypto, sha256Of, tempFolder } from "@photo-vault/test-kit";

import { decoyPin, documentBytes, message, portsIn, serverIn } from "./sample.ts";

const releases = join(import.meta.dirname, "releases");

async function expectContents(device, expected) {
  expect((await device.rows()).map(({ id }) => id)).toEqual(expected.map(({ item }) => item.id));
  for (const { item, hashes } of expected) {
    const record = await device.vault.items.get(item.id);
    expect(record).toMatchObject(item);
    await device.vault.cloud?.download(record);
    expect((await device.read(item.id)).map(sha256Of)).toEqual(hashes);
  }
}

async function expectAlbumsAndNotes(device, chat) {
  const [, child, parent] = await device.vault.albums.list("photos");
  expect([child.name, parent.name, child.parentId]).toEqual(["Föhr 🏖", "Trips", parent.id]);
  expect(await chat.history.latest(device.userId, 10)).toMatchObject([{ text: message }]);
}

describe.each(readdirSync(releases))("what release %s stored", (release) => {
  const sample = JSON.parse(readFileSync(join(releases, release, "sample.json"), "utf8"));
  function copy() {
    const folder = tempFolder();
    cpSync(join(releases, release), folder.path, { recursive: true });
    return folder;
  }

  test("opens on the device by each PIN, with no server", async () => {
    using folder = copy();
    const device = await Device.launch({ ports: portsIn(folder.path), ...sample });
    await device.unlock();
    await expectContents(device, sample.vault);
    expect(sample.vault.flatMap(({ hashes }) => hashes)).toContain(sha256Of(documentBytes()));
    await expectAlbumsAndNotes(device, await openChat(device.vault));
    expect(await device.vault.removal.ledger.keptCount()).toBe(3);

    device.engine.lock();
    await device.unlock(decoyPin);
    await expectContents(device, sample.decoy);
    await device.engine.close();
  });

  test("opens from the server's data folder by the password alone", async () => {
    using folder = copy();
    await using server = await serverIn(folder.path);
    const device = await Device.signIn(server, "ada", { ports: { crypto: nodeCrypto } });
    await expectContents(
      device,
      sample.vault.filter(({ syncState }) => syncState === "synced"),
    );
    const chat = await openChat(device.vault);
    await chat.sync();
    await expectAlbumsAndNotes(device, chat);
    await device.engine.close();
  });
});
