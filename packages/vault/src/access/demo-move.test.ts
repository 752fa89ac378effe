import { expect, test } from "vitest";

import { accountOf, Device, startServer } from "@photo-vault/test-kit";

import { signIn, signUp } from "../account/sign-in.ts";
import { DECOY_PIN, outcome, relock, stateOf } from "./testing/doors.ts";

async function usedDemo(server) {
  const device = await Device.demo({ server });
  const [id] = await device.importPhotos(2);
  return { device, id, parts: await device.read(id) };
}

const leave = ({ engine }, items, by = signUp) =>
  engine.leaveDemo(() => by(engine.link, accountOf("ada")), items);

test("moved items reach another device, and the PINs stay", async () => {
  await using server = await startServer();
  const { device, id, parts } = await usedDemo(server);
  await device.engine.setDecoyPin(DECOY_PIN);
  await leave(device, "move");
  await device.cloud.sync();

  const other = await Device.signIn(server);
  await other.cloud.download(await other.vault.items.get(id));
  expect(await other.read(id)).toEqual(parts);
  expect((await relock(device, DECOY_PIN)).kind).toBe("decoy");
  await relock(device);
  expect(await device.read(id)).toEqual(parts);
});

test("signing in from the demo joins its items to the account's", async () => {
  await using server = await startServer();
  const first = await Device.signUp(server);
  await first.importPhotos(1);
  await first.cloud.sync();
  const { device } = await usedDemo(server);
  await leave(device, "move", signIn);
  await device.cloud.sync();
  await first.cloud.sync();
  expect([(await first.rows()).length, (await device.rows()).length]).toEqual([3, 3]);
});

test("declined items stay on the device, unsent, until they are deleted", async () => {
  await using server = await startServer();
  const { device, id, parts } = await usedDemo(server);
  await leave(device, "keep");
  await device.relaunch();
  await device.unlock();
  await device.cloud.sync();
  expect([await device.rows(), server.pieces.size]).toEqual([[], 0]);

  await device.engine.openKeptDemo();
  expect(await device.read(id)).toEqual(parts);
  await relock(device);
  await device.engine.deleteKeptDemo();
  expect([stateOf(device).hasKeptDemo, device.phone.disk.paths()]).toEqual([false, []]);
});

test("deleted items leave no file", async () => {
  await using server = await startServer();
  const { device } = await usedDemo(server);
  await leave(device, "delete");
  expect(stateOf(device)).toMatchObject({ owner: "account", hasKeptDemo: false });
  expect(device.phone.disk.paths()).toEqual([]);
});

test("a refused sign-in leaves the demo open and whole", async () => {
  await using server = await startServer();
  const { device, id, parts } = await usedDemo(server);
  expect(await outcome(leave(device, "delete", signIn))).toBe("wrongPassword");
  expect(await device.read(id)).toEqual(parts);
});

test("a power cut at any write of the move loses no item", async () => {
  const owners = new Set();
  for (let step = 1, finished = false; !finished; step++) {
    await using server = await startServer();
    const { device, id, parts } = await usedDemo(server);
    device.phone.process.killAt(step, /db.commit|secrets.set/u);
    finished = await device.phone.process.survives(leave(device, "move"));
    await device.relaunch("zeroed");
    await device.unlock();
    await relock(device);
    await relock(device);
    expect(await device.read(id)).toEqual(parts);
    owners.add(stateOf(device).owner);
  }
  expect([...owners]).toEqual(["demo", "account"]);
});
