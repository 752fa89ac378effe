import { expect, test } from "vitest";

import { accountOf, Device, startServer, TEST_PIN } from "@photo-vault/test-kit";

import { DECOY_PIN, demoWithDecoy, outcome, relock, stateOf, WRONG_PIN } from "./testing/doors.ts";

test("the decoy is a vault of its own, knows nothing of the account and sends nothing", async () => {
  await using server = await startServer();
  const device = await Device.signUp(server);
  await device.importPhotos(2);
  await device.cloud.sync();
  await device.engine.setDecoyPin(DECOY_PIN);
  const stored = server.pieces.size;

  const decoy = await relock(device, DECOY_PIN);
  expect(await device.rows()).toEqual([]);
  expect([decoy.account, decoy.cloud]).toEqual([undefined, undefined]);
  expect(stateOf(device)).toMatchObject({ profile: null, hasDecoy: false });
  await device.importPhotos(1);

  await relock(device);
  await device.cloud.sync();
  expect(await device.rows()).toHaveLength(2);
  expect(server.pieces.size).toBe(stored);
});

test("the decoy can change nothing of the real vault's", async () => {
  const device = await demoWithDecoy();
  const { engine } = device;
  await engine.setSecurity({ stealth: true });
  await relock(device, DECOY_PIN);
  expect(stateOf(device).security.stealth).toBe(false);
  await engine.setSecurity({ stealth: false });

  for (const change of [
    () => engine.changePin("9999"),
    () => engine.setDecoyPin(null),
    () => engine.enableBiometrics("Unlock"),
    () => engine.confirmWithBiometrics("Unlock"),
    () => engine.setSecurity({ faceDownLock: false }),
    () => engine.leaveDemo(() => Promise.reject(new Error("asked")), "move"),
  ]) {
    expect(await outcome(change())).toBe("forbidden");
  }
  await relock(device);
  expect(stateOf(device).security.stealth).toBe(true);
});

test("turned off, its PIN is a wrong one; its items come back with the next", async () => {
  const device = await demoWithDecoy();
  await relock(device, DECOY_PIN);
  await device.importPhotos(1);
  await relock(device);
  await device.engine.setDecoyPin(null);
  expect(await outcome(relock(device, DECOY_PIN))).toBe("wrongPin");
  await device.unlock();
  await device.engine.setDecoyPin("8642");
  await relock(device, "8642");
  expect(await device.rows()).toHaveLength(1);
});

test("the stored keys have the same shape with and without a decoy PIN", async () => {
  const shape = ({ phone }) => ({
    databases: phone.disk.sqlite.size,
    lengths: phone.disk.sqlite.get("device").prepare("SELECT length(value) FROM access").all(),
  });
  expect(shape(await demoWithDecoy())).toEqual(shape(await Device.demo()));
});

test("every PIN costs one derivation and two decryptions to try", async () => {
  const device = await demoWithDecoy();
  for (const pin of [TEST_PIN, DECOY_PIN, WRONG_PIN]) {
    const { calls } = device.phone.process;
    await relock(device);
    const from = calls.length;
    await outcome(device.engine.confirmPin(pin));
    expect(calls.slice(from).filter((name) => name.startsWith("crypto."))).toEqual([
      "crypto.argon2id",
      "crypto.decrypt",
      "crypto.decrypt",
    ]);
  }
});

test("a slow Forgot PIN cannot open the real vault over a decoy that was unlocked meanwhile", async () => {
  await using server = await startServer();
  const device = await Device.signUp(server);
  await device.engine.setDecoyPin(DECOY_PIN);
  device.engine.lock();
  const { promise: open, resolve: letThrough } = Promise.withResolvers();
  device.phone.network.intercept = (_request, forward) => open.then(forward);
  const forgot = outcome(device.engine.signIn(accountOf("ada")));
  await device.unlock(DECOY_PIN);
  letThrough();
  expect(await forgot).toBe("cancelled");
  expect(stateOf(device)).toMatchObject({ phase: "open", session: { kind: "decoy" } });
});
