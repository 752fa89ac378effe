import * as fc from "fast-check";
import { expect, test } from "vitest";

import { AppError, codeOf } from "@photo-vault/core";
import { Device, startServer } from "@photo-vault/test-kit";

import { mergeRecords } from "./merge.ts";
import { expectAlike, setOffline, settle, twoDevices } from "./testing/devices.ts";

const RUNS = Number(process.env.SYNC_SCHEDULES ?? 15);

const pick = (values, choice) => values[choice % values.length];
const someItem = async (device, choice) => [pick(await device.rows(), choice)?.id ?? []].flat();
const someAlbum = async ({ vault }, choice) => pick(await vault.albums.list("photos"), choice).id;

const steps = {
  async add(device, choice, world) {
    const ids = await device.importPhotos(1, { albumId: await someAlbum(device, choice) });
    world.kept.add(ids[0]);
  },
  newAlbum: ({ vault }, choice) => vault.albums.create("photos", `Album ${choice}`),
  renameAlbum: async (device, choice) =>
    device.vault.albums.rename(await someAlbum(device, choice), `Name ${choice}`),
  nestAlbum: async (device, choice) =>
    device.vault.albums.move(await someAlbum(device, choice), await someAlbum(device, choice >> 2)),
  removeAlbum: async (device, choice) =>
    device.vault.albums.remove(await someAlbum(device, choice)),
  move: async (device, choice) =>
    device.vault.items.change(await someItem(device, choice), {
      albumId: await someAlbum(device, choice >> 2),
    }),
  favourite: async (device, choice) =>
    device.vault.items.change(await someItem(device, choice), { favourite: choice > 31 }),
  trash: async (device, choice) => device.vault.trash.add(await someItem(device, choice)),
  restore: async (device, choice) => device.vault.trash.restore(await someItem(device, choice)),
  async emptyTrash({ vault }, _choice, world) {
    const ids = (await vault.trash.list()).map(({ id }) => id);
    for (const id of ids) world.kept.delete(id);
    await vault.trash.purge(ids);
  },
  offline: (device) => setOffline(device),
  online: (device) => device.phone.network.goOnline(),
  sync: (device) => device.cloud.sync(),
  setClock: ({ phone }, choice) => phone.clock.setNow(phone.clock.now() + (choice - 32) * 60_000),
  loseReply({ phone: { network } }) {
    network.intercept = async (request, forward) => {
      const reply = await forward();
      if (!request.path.endsWith("push")) return reply;
      network.intercept = undefined;
      throw new AppError("offline");
    };
  },
  async kill(device, choice) {
    device.phone.process.killAt(choice + 1, /db\.commit|network\.send|files\.|sink\./u);
    await device.phone.process.survives(device.cloud.sync());
    await device.relaunch("cutShort");
    await device.unlock();
  },
  async restoreServer(_device, _choice, world) {
    // Only an original that some device holds can be refilled.
    await settle(...world.devices);
    setOffline(...world.devices);
    await Promise.all(world.devices.map(({ cloud }) => cloud.sync()));
    await world.restore();
  },
};

const schedule = fc.array(fc.tuple(fc.nat(2), fc.constantFrom(...Object.keys(steps)), fc.nat(63)), {
  minLength: 20,
  maxLength: 40,
});

test(
  "three devices converge, and keep every item that nobody purged",
  async () => {
    const run = async (moves) => {
      await using server = await startServer();
      const { one, two, ids } = await twoDevices(server, 3);
      const devices = [one, two, await Device.signIn(server)];
      const world = { devices, kept: new Set(ids), restore: await server.backUp() };
      for (const [who, step, choice] of moves) {
        try {
          await steps[step](devices[who], choice, world);
        } catch (error) {
          if (!["notFound", "albumInItself"].includes(codeOf(error))) throw error;
        }
      }
      for (const { phone } of devices) phone.network.intercept = undefined;
      await expectAlike(...devices);

      const rows = await one.rows();
      expect(rows.map(({ id }) => id)).toEqual(expect.arrayContaining([...world.kept]));
      const albums = await one.vault.albums.list("photos");
      const shown = albums.reduce((sum, { count }) => sum + count, 0);
      expect(shown).toBe(rows.filter(({ deletedAt }) => deletedAt === null).length);
      expect(await two.vault.albums.list("photos")).toEqual(albums);
    };
    await fc.assert(fc.asyncProperty(schedule, run), {
      seed: 6,
      numRuns: RUNS,
      endOnFailure: true,
    });
  },
  RUNS * 10_000,
);

test("the order of merges makes no difference", () => {
  const stamp = fc.nat(3);
  const version = fc.record({
    name: fc.constantFrom("a", "b", "é"),
    deletedAt: fc.constantFrom(null, 1, 20),
    stamps: fc.record({ name: stamp, deletedAt: stamp }),
  });
  const property = fc.property(version, version, version, (a, b, c) => {
    expect(mergeRecords(a, b)).toEqual(mergeRecords(b, a));
    expect(mergeRecords(mergeRecords(a, b), c)).toEqual(mergeRecords(a, mergeRecords(b, c)));
    const merged = mergeRecords(a, b);
    expect(mergeRecords(a, merged)).toBe(merged);
  });
  fc.assert(property, { seed: 6 });
});
