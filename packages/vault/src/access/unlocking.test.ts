import { describe, expect, test } from "vitest";

import { sourceOf } from "@photo-vault/core";
import { accountOf, Device, makeJpeg, startServer, TEST_PIN } from "@photo-vault/test-kit";

import { intruderPhoto, listIntruders, recordIntruder } from "./intruders.ts";
import {
  DECOY_PIN,
  demoWithDecoy,
  fail,
  outcome,
  relock,
  stateOf,
  WRONG_PIN,
} from "./testing/doors.ts";

async function lockedDemo() {
  const device = await demoWithDecoy();
  device.engine.lock();
  return device;
}

describe("the PIN", () => {
  test("a cold start is locked, and only the PIN brings the items back", async () => {
    const device = await Device.demo();
    const [id] = await device.importPhotos(1);
    const [parts, key] = [await device.read(id), Buffer.from(device.vault.key.reveal())];
    await device.relaunch("zeroed");
    expect(stateOf(device).phase).toBe("locked");
    expect(device.phone.holds(key) || device.phone.holds(key.toString("base64"))).toBe(false);
    expect(await fail(device, 1)).toEqual(["wrongPin"]);
    await device.unlock();
    expect(await device.read(id)).toEqual(parts);
  });

  test.each(["123", "123456789", "12a4", "", "１２３４", "1234\n"])(
    "%j cannot be one",
    async (pin) => {
      const device = await Device.launch();
      device.engine.startDemo();
      expect(await outcome(device.engine.setPin(pin))).toBe("badPin");
      await device.engine.setPin("00000000");
      expect(stateOf(device).phase).toBe("open");
    },
  );

  test("a change replaces it, and neither PIN may become the other", async () => {
    const device = await demoWithDecoy();
    expect(await outcome(device.engine.changePin(DECOY_PIN))).toBe("pinInUse");
    expect(await outcome(device.engine.setDecoyPin(TEST_PIN))).toBe("pinInUse");
    await device.engine.changePin("424242");
    expect(await outcome(relock(device))).toBe("wrongPin");
    expect((await device.unlock("424242")).kind).toBe("demo");
  });

  test("a lock at any step of an unlock wins", async () => {
    const device = await lockedDemo();
    for (let step = 1; ; step++) {
      let reached = false;
      const stop = device.phone.process.at(step, () => {
        reached = true;
        device.engine.lock();
      });
      await outcome(device.engine.unlock(TEST_PIN));
      stop();
      if (!reached) break;
      expect(stateOf(device)).toMatchObject({ phase: "locked", vault: null });
    }
    expect(stateOf(device).phase).toBe("open");
  });

  test("a forgotten one is reset by the owner's password alone, with every item kept", async () => {
    await using server = await startServer();
    await Device.signUp(server, "eve");
    const device = await Device.signUp(server, "ada");
    const [id] = await device.importPhotos(1);
    await device.engine.setDecoyPin(DECOY_PIN);
    device.engine.lock();
    await fail(device, 5);

    expect(await outcome(device.engine.signIn(accountOf("eve")))).toBe("wrongAccount");
    await device.engine.signIn(accountOf("ada"));
    expect(await outcome(device.engine.setPin(DECOY_PIN))).toBe("pinInUse");
    await device.engine.setPin("7777");

    expect(await device.read(id)).toHaveLength(1);
    expect((await relock(device, DECOY_PIN)).kind).toBe("decoy");
    expect((await relock(device, "7777")).kind).toBe("account");
  });

  test("a lost device secret is named, never made anew, and the password recovers both vaults", async () => {
    await using server = await startServer();
    const device = await Device.signUp(server);
    await device.engine.setDecoyPin(DECOY_PIN);
    await relock(device, DECOY_PIN);
    await device.importPhotos(1);
    device.phone.keychain.values.clear();
    await device.relaunch();

    expect(new Set(await fail(device, 6))).toEqual(new Set(["keyLost"]));
    expect(device.phone.keychain.values.size).toBe(0);
    await device.engine.signIn(accountOf("ada"));
    await device.engine.setPin(TEST_PIN);
    expect(stateOf(device).hasDecoy).toBe(false);
    await device.engine.setDecoyPin(DECOY_PIN);
    await relock(device, DECOY_PIN);
    expect(await device.rows()).toHaveLength(1);
  });
});

describe("wrong PINs", () => {
  test("the fifth earns 30 s, doubling to 15 minutes, and even the right PIN must wait", async () => {
    const device = await lockedDemo();
    await fail(device, 4);
    expect(stateOf(device).waitMs).toBe(0);
    for (const seconds of [30, 60, 120, 240, 480, 900, 900]) {
      await fail(device, 1);
      expect(stateOf(device).waitMs).toBe(seconds * 1000);
      await device.phone.clock.advance(seconds * 1000 - 1);
      expect(await outcome(device.unlock())).toBe("mustWait");
      await device.phone.clock.advance(1);
    }
    await device.unlock();
    device.engine.lock();
    await fail(device, 4);
    expect(stateOf(device).waitMs).toBe(0);
  });

  test("neither a restart nor a new date shortens the wait", async () => {
    const device = await lockedDemo();
    await fail(device, 5);
    await device.phone.clock.advance(10_000);
    device.phone.clock.setNow(Date.UTC(2040, 0));
    await device.relaunch("missing");
    expect(stateOf(device).waitMs).toBe(20_000);
    expect(await outcome(device.unlock())).toBe("mustWait");
  });

  test("killing the app during the check gains no try", async () => {
    const device = await lockedDemo();
    for (let count = 0; count < 5; count++) {
      device.phone.process.killAt(1, /argon2id/u);
      await device.phone.process.survives(device.unlock(WRONG_PIN));
      await device.relaunch("missing");
    }
    expect(stateOf(device).waitMs).toBe(30_000);
  });

  test("tries made at the same time are each counted", async () => {
    const device = await lockedDemo();
    const codes = await Promise.all(
      Array.from({ length: 8 }, () => outcome(device.unlock(WRONG_PIN))),
    );
    expect(codes).toEqual([...Array(5).fill("wrongPin"), ...Array(3).fill("mustWait")]);
  });

  test("the decoy PIN neither resets the count nor adds to it", async () => {
    const device = await lockedDemo();
    await fail(device, 4);
    for (let count = 0; count < 3; count++) await relock(device, DECOY_PIN);
    device.engine.lock();
    await fail(device, 1);
    expect(stateOf(device).waitMs).toBe(30_000);
  });

  test("the third asks for a photo, if that is on, which only the real vault can open", async () => {
    const device = await demoWithDecoy();
    let asked = 0;
    device.engine.onIntruder(() => asked++);
    device.engine.lock();
    await fail(device, 3);
    await device.unlock();
    await device.engine.setSecurity({ intruderPhoto: true });
    device.engine.lock();
    await fail(device, 2);
    expect(asked).toBe(0);
    await fail(device, 2);
    expect(asked).toBe(1);

    const jpeg = makeJpeg({ seed: 3, size: 4000 });
    await recordIntruder(await device.engine.mainSlot(), {
      name: "a.jpg",
      open: async () => sourceOf(jpeg),
    });
    expect(device.phone.holds(jpeg.subarray(2000, 2032))).toBe(false);
    expect(await listIntruders(await device.unlock(DECOY_PIN))).toEqual([]);
    await device.relaunch();
    const [shot] = await listIntruders(await device.unlock());
    expect(await intruderPhoto(device.vault, shot)).toEqual(jpeg);
    expect(await device.rows()).toEqual([]);
  });
});

describe("biometrics", () => {
  test("open the real vault and reset the count; a refusal opens nothing", async () => {
    const device = await demoWithDecoy();
    await device.engine.enableBiometrics("Unlock");
    await device.relaunch();
    await fail(device, 5);
    device.phone.keychain.biometricsPass = false;
    expect(await outcome(device.engine.unlockWithBiometrics("Unlock"))).toBe("cancelled");
    device.phone.keychain.biometricsPass = true;
    await device.engine.unlockWithBiometrics("Unlock");
    expect(stateOf(device)).toMatchObject({ waitMs: 0, session: { kind: "demo" } });
  });

  test("turn themselves off when enrolment changes, and the PIN still opens", async () => {
    const device = await Device.demo();
    await device.engine.enableBiometrics("Unlock");
    device.engine.lock();
    device.phone.keychain.changeEnrolment();
    expect(await outcome(device.engine.unlockWithBiometrics("Unlock"))).toBe("biometricsChanged");
    await device.unlock();
    expect(stateOf(device).biometrics).toBe(false);
  });

  test("failing to turn on during setup lets the setup go on without them", async () => {
    const device = await Device.launch();
    device.phone.keychain.biometricsEnrolled = false;
    device.engine.startDemo();
    const extras = { biometricPrompt: "Unlock", decoyPin: DECOY_PIN };
    expect(await outcome(device.engine.setPin(TEST_PIN, extras))).toBe("unavailable");
    await device.engine.setPin(TEST_PIN);
    expect(stateOf(device)).toMatchObject({ phase: "open", biometrics: false, hasDecoy: false });
  });
});

describe("the second authentication", () => {
  test("takes only the open vault's own PIN", async () => {
    const device = await demoWithDecoy();
    const both = async () => [
      await outcome(device.engine.confirmPin(TEST_PIN)),
      await outcome(device.engine.confirmPin(DECOY_PIN)),
    ];
    expect(await both()).toEqual(["ok", "wrongPin"]);
    await relock(device, DECOY_PIN);
    expect(await both()).toEqual(["wrongPin", "ok"]);
  });

  test("is no way around the wait: the fifth failure locks", async () => {
    const device = await Device.demo();
    for (let count = 0; count < 5; count++) await outcome(device.engine.confirmPin(WRONG_PIN));
    expect(stateOf(device)).toMatchObject({ phase: "locked", waitMs: 30_000 });
  });
});
