import { AppError, recordRoutes } from "@photo-vault/core";
import { flipBit, jsonReply, makeHeic, makeJpeg, makeMov, makeMp4 } from "@photo-vault/test-kit";
import type { SimulatedResource } from "@photo-vault/test-kit";

import { removeAll } from "./answers.ts";
import type { World } from "./world.ts";

/** `choice` is a random whole number that picks the event's details. */
type WorldEvent = (world: World, choice: number) => unknown;

const pick = <Value>(values: readonly Value[], choice: number) =>
  values[choice % values.length] as Value;
const damages = [flipBit, (bytes: Uint8Array) => bytes.subarray(0, -9), () => null];
const photo = (): SimulatedResource => ({ name: "IMG.jpg", bytes: makeJpeg() });
const live = (): SimulatedResource[] => [
  { name: "IMG.heic", bytes: makeHeic() },
  { name: "IMG.mov", role: "clip", bytes: makeMov() },
];

const newAssets: ((world: World) => string)[] = [
  ({ device }) => device.phone.gallery.add(photo()),
  ({ device }) => device.phone.gallery.add(live()),
  ({ device }) => device.phone.gallery.add(live(), { incomplete: true }),
  ({ device }) => device.phone.gallery.add(photo(), { redacted: true }),
  ({ device }) => device.phone.gallery.add({ name: "VID.mp4", bytes: makeMp4() }),
  (world) =>
    world.device.phone.gallery.add(
      world.asset(0)?.resources.map((each) => ({ ...each })) ?? photo(),
    ),
  (world) => world.asset(0)?.id ?? world.device.phone.gallery.add(photo()),
];

/** Arms a fault for some port call of the work that comes next. */
function during(work: WorldEvent, fault: (world: World, choice: number) => unknown): WorldEvent {
  return (world, choice) => {
    world.passing.push(
      world.device.phone.process.at(1 + ((choice >> 4) % 90), () => fault(world, choice)),
    );
    return work(world, choice);
  };
}

const work = {
  import(world, choice) {
    const ids = [world.device.phone.gallery.add(photo()), pick(newAssets, choice)(world)];
    return world.attempt(world.device.importAssets(ids));
  },
  remove: (world) => world.attempt(removeAll(world.device)),
} satisfies Record<string, WorldEvent>;

const faults: Record<string, WorldEvent> = {
  killed(world, choice) {
    world.powerCut = pick([undefined, "missing", "cutShort", "zeroed"] as const, choice);
    world.device.phone.process.kill();
  },
  locked: ({ device }) => device.engine.lock(),
  failing: (_world, choice) =>
    Promise.reject(new AppError(pick(["diskFull", "offline", "unreadable"] as const, choice))),
};

const interrupted = Object.entries(work).flatMap(([job, run]) =>
  Object.entries(faults).map(([name, fault]) => [`${job}, ${name}`, during(run, fault)] as const),
);

/** All that can happen in a schedule. */
export const events: Record<string, WorldEvent> = {
  ...work,
  ...Object.fromEntries(interrupted),

  "edit an original"(world, choice) {
    const resources = world.asset(choice)?.resources ?? [];
    const target = resources.at(-1);
    if (target && choice % 3 > 0)
      target.bytes = flipBit(target.bytes as Uint8Array, 100 + (choice % 200));
    else resources.push({ ...photo(), name: `edit ${resources.length}.jpg`, role: "edit" });
  },
  async "damage a local file"(world, choice) {
    const { phone, vault } = world.device;
    const path = vault.slot.files.path((await world.item(choice))?.parts.at(-1)?.id ?? "");
    if (phone.disk.paths().includes(path)) phone.disk.tamper(path, pick(damages, choice >> 4));
  },
  async "damage a server blob"(world, choice) {
    const part = (await world.item(choice))?.parts.at(-1);
    // The blob may never have been uploaded.
    if (part) await world.server.tamper(part.id, pick(damages, choice >> 4)).catch(() => {});
  },
  async "lose a server record"(world, choice) {
    const item = await world.item(choice);
    if (item) await world.server.db.deleteFrom("records").where("id", "=", item.id).execute();
  },
  async "restore the server to before an import"(world, choice) {
    const restore = await world.server.backUp();
    await work.import(world, choice);
    // At once, or at the worst moment: after the next sync, just before its proof.
    if ((choice >> 4) % 2 === 0) return restore();
    const { network } = world.device.phone;
    let restoring: Promise<void> | undefined;
    network.intercept = async (request, forward) => {
      if (request.path === recordRoutes.confirm.path) await (restoring ??= restore());
      return forward();
    };
    await work.remove(world);
    network.intercept = undefined;
  },
  "change the network"({ device: { phone } }, choice) {
    const nonsense = choice % 4 === 0;
    phone.network.intercept = (request, forward) =>
      nonsense && request.path === recordRoutes.confirm.path ? jsonReply({ ok: true }) : forward();
    if (choice % 4 === 1) phone.network.goOffline();
    else phone.network.goOnline();
  },
  "gain or lose flushing"({ device }, choice) {
    device.phone.disk.canFlush = choice % 2 === 0;
  },
  "change what the system does"({ device: { phone } }, choice) {
    phone.gallery.access = choice % 5 === 0 ? "limited" : "full";
    phone.gallery.userConfirms = choice % 5 !== 1;
    phone.gallery.reallyDeletes = (_id, position) => choice % 5 !== 2 || position % 2 === 0;
  },
  async "trash or restore"(world, choice) {
    const { trash } = world.device.vault;
    const item = await world.item(choice);
    if (item)
      await world.attempt(
        item.deletedAt === null ? trash.add([item.id]) : trash.restore([item.id]),
      );
  },
  async "delete on the second device"(world, choice) {
    const second = await world.second();
    const item = second && (await world.item(choice, second));
    if (!second || !item) return;
    await second.vault.trash.add([item.id]);
    if (choice % 2 === 0) await second.vault.trash.purge([item.id]);
    await second.cloud.sync();
  },
  async "switch offloading"(world, choice) {
    const { cloud } = world.device.vault;
    if (cloud) await world.attempt(cloud.setOffload(choice % 3 > 0));
  },
};
