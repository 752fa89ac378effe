import { expect } from "vitest";

import { Device, sha256Of } from "@photo-vault/test-kit";
import type { TestServer } from "@photo-vault/test-kit";

import { filesOf } from "../../library/model.ts";
import type { Item } from "../../library/model.ts";

export function setOffline(...devices: Device[]): void {
  for (const { phone } of devices) phone.network.goOffline();
}

/** Connects the devices in order, and syncs until none has anything new for another. */
export async function settle(...devices: Device[]): Promise<void> {
  for (let round = 0; round < 3; round++) {
    for (const device of devices) {
      if (round === 0) device.phone.network.goOnline();
      await device.cloud.sync();
      await device.cloud.placeFiles();
    }
  }
}

export async function twoDevices(server: TestServer, photos: number) {
  const one = await Device.signUp(server);
  const ids = await one.importPhotos(photos);
  await one.cloud.sync();
  const two = await Device.signIn(server);
  await settle(one, two);
  return { one, two, ids };
}

/** Once settled, all hold the same records, every original whole, and no other file. */
export async function expectAlike(...devices: [Device, ...Device[]]): Promise<void> {
  await settle(...devices);
  const recordsOf = ({ vault }: Device) => vault.records.where("TRUE ORDER BY id");
  const records = await recordsOf(devices[0]);
  const items = records.filter((record): record is Item => record.kind === "item");
  for (const device of devices) {
    const { db, files } = device.vault.slot;
    expect(await recordsOf(device)).toEqual(records);
    const unsettled = "edits != 0 OR purging OR unconfirmed OR sync_state != 'synced'";
    expect(
      await db.query(`SELECT kind, version, edits, sync_state FROM records WHERE ${unsettled}`),
    ).toEqual([]);
    const owned = items.flatMap(filesOf).map(({ id }) => files.path(id));
    expect(device.phone.disk.paths().sort()).toEqual(owned.sort());
    for (const { id, parts } of items) {
      expect((await device.read(id)).map(sha256Of)).toEqual(parts.map(({ sha256 }) => sha256));
    }
  }
}
