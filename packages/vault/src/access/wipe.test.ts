import { expect, test, vi } from "vitest";

import { deviceRoutes } from "@photo-vault/core";
import { accountOf, Device, jsonReply, startServer } from "@photo-vault/test-kit";

import { recordIntruder } from "./intruders.ts";
import { DECOY_PIN, outcome, relock, stateOf } from "./testing/doors.ts";

async function fill(device) {
  await device.importPhotos(1);
  await device.engine.setDecoyPin(DECOY_PIN);
  await device.engine.enableBiometrics("Unlock");
  await device.engine.setSecurity({ iconVariant: "clock" });
  await recordIntruder(device.vault.slot, null);
  await relock(device, DECOY_PIN);
  await device.importPhotos(1);
  await relock(device);
  return device;
}

async function expectWhole(device) {
  await device.unlock();
  expect(await device.rows()).toHaveLength(1);
}

function expectClean(device) {
  const { disk, keychain, settings } = device.phone;
  expect(stateOf(device)).toMatchObject({
    phase: "welcome",
    owner: null,
    security: { iconVariant: "default" },
  });
  expect(disk.paths()).toEqual([]);
  expect([...disk.sqlite.keys()]).toEqual(["device"]);
  expect(device.phone.holds("holdings")).toBe(false);
  expect([...keychain.values.keys(), keychain.biometricValue]).toEqual([null]);
  expect([...settings.keys()].filter((key) => key !== "server.address")).toEqual([]);
}

test("a device that was signed out from another wipes both vaults at its next launch", async () => {
  await using server = await startServer();
  const first = await Device.signUp(server);
  const second = await fill(await Device.signIn(server));
  await second.cloud.sync();
  second.phone.process.kill();
  const { devices } = await first.engine.link.call(deviceRoutes.list, {});
  await first.engine.link.call(deviceRoutes.revoke, {
    id: devices.find((each) => !each.current).id,
  });

  await second.relaunch();
  await vi.waitFor(() => expectClean(second), 30_000);
  await second.engine.signIn(accountOf("ada"));
  await second.engine.setPin("4444");
  await second.cloud.sync();
  expect(await second.rows()).toHaveLength(1);
});

test("any other 401 keeps everything, and signing in again sends what waited", async () => {
  await using server = await startServer();
  await Device.signUp(server, "eve");
  const device = await Device.signUp(server);
  device.phone.network.intercept = async () => jsonReply({}, 401);
  await device.importPhotos(1);
  await outcome(device.cloud.sync());
  expect(device.engine.link.status.getState().standing).toBe("signInNeeded");
  device.phone.network.intercept = undefined;

  expect(await outcome(device.engine.signInAgain(accountOf("eve")))).toBe("wrongAccount");
  await device.engine.signInAgain(accountOf("ada"));
  await vi.waitFor(
    async () => expect(await device.rows()).toMatchObject([{ syncState: "synced" }]),
    30_000,
  );
});

test("a wipe killed at any step has either not begun, or ends at the next launch", async () => {
  for (let step = 1, finished = false; !finished; step++) {
    const device = await fill(await Device.demo());
    device.phone.process.killAt(step);
    finished = await device.phone.process.survives(device.engine.wipe());
    await device.relaunch();
    if (stateOf(device).phase === "locked") await expectWhole(device);
    else expectClean(device);
  }
});

test("a wipe that fails part-way is finished before the next vault is made", async () => {
  const device = await fill(await Device.demo());
  device.phone.process.failAt(1, /files.remove/u);
  expect(await outcome(device.engine.wipe())).toBe("unknown");
  device.engine.startDemo();
  await device.engine.setPin("4444");
  expect(device.phone.disk.paths()).toEqual([]);
  expect(stateOf(device).security.iconVariant).toBe("default");
});

test("a reinstall reaches Welcome, whatever the Keychain kept", async () => {
  await using server = await startServer();
  const device = await fill(await Device.signUp(server, "ada", { platform: "ios" }));
  device.phone.reinstall();
  expect(device.phone.keychain.values.size).toBeGreaterThan(0);
  await device.relaunch();
  expectClean(device);
  expect(device.engine.link.status.getState().standing).toBe("signedOut");
});
