import { describe, expect, test, vi } from "vitest";

import { Device, startServer } from "@photo-vault/test-kit";

import { DECOY_PIN, demoWithDecoy, outcome, relock, stateOf } from "../access/testing/doors.ts";

const listening = (device) => device.phone.motion.listeners.size;

describe("face down", () => {
  test("locks an account, a demo and a decoy vault by default, on the very sample", async () => {
    await using server = await startServer();
    const decoy = await demoWithDecoy();
    await relock(decoy, DECOY_PIN);
    for (const device of [await Device.signUp(server), await Device.demo(), decoy]) {
      const { key, localKey, signal } = device.vault;
      device.phone.motion.hold({ z: -1 }, 1000);
      expect(stateOf(device).phase).toBe("open");
      device.phone.motion.hold({ z: -1 }, 20);
      expect(stateOf(device)).toMatchObject({
        phase: "locked",
        vault: null,
        lock: { faceDown: true },
      });
      expect(signal.aborted).toBe(true);
      expect(() => key.reveal()).toThrow("locked");
      expect(() => localKey.reveal()).toThrow("locked");
    }
  });

  test("locks behind a system dialog, and under the cover", async () => {
    const device = await Device.demo();
    void device.engine.withSystemDialog(() => new Promise(() => {}));
    device.engine.setPresence("background");
    device.phone.motion.placeFaceDown();
    expect(stateOf(device).phase).toBe("locked");
  });

  test("each unlock starts a new second", async () => {
    const device = await Device.demo();
    device.phone.motion.hold({ z: -1 }, 900);
    await relock(device);
    device.phone.motion.hold({ z: -1 }, 900);
    expect(stateOf(device).phase).toBe("open");
  });

  test("a decrypt that ends after the lock gives nothing", async () => {
    const device = await Device.demo();
    const [id] = await device.importPhotos(1);
    for (const nth of [1, 2]) {
      await relock(device);
      const stop = device.phone.process.at(
        nth,
        () => device.phone.motion.placeFaceDown(),
        /crypto.decrypt/u,
      );
      expect(await outcome(device.read(id))).toMatch(/locked|cancelled/u);
      stop();
    }
  });

  test("an import that it interrupts is whole after the unlock", async () => {
    const device = await Device.demo();
    device.phone.process.at(9, () => device.phone.motion.placeFaceDown(), /sink.write/u);
    await outcome(device.importPhotos(12));
    expect(stateOf(device).phase).toBe("locked");
    await device.unlock();
    await vi.waitFor(async () => expect(await device.rows()).toHaveLength(12), 30_000);
  });

  test("turned off, it stays off after a restart", async () => {
    const device = await Device.demo();
    await device.engine.setSecurity({ faceDownLock: false, shakeAction: "lock" });
    await device.relaunch();
    await device.unlock();
    device.phone.motion.placeFaceDown(5000);
    expect(stateOf(device).phase).toBe("open");
  });
});

describe("the sensor", () => {
  test("runs only while a vault is open and a motion setting is on", async () => {
    const device = await Device.launch();
    device.engine.startDemo();
    expect(listening(device)).toBe(0);
    await device.engine.setPin("2580");
    expect(listening(device)).toBe(1);
    await device.engine.setSecurity({ faceDownLock: false });
    expect(listening(device)).toBe(0);
    await device.engine.setSecurity({ shakeAction: "lock" });
    expect(listening(device)).toBe(1);
    device.engine.lock();
    await device.phone.clock.advance(60_000);
    expect(listening(device)).toBe(0);
  });

  test("silence is shown, and answered by subscribing anew", async () => {
    const device = await Device.demo();
    const { motion, clock } = device.phone;
    motion.hold({ z: 1 }, 100);
    expect(device.engine.motion.getState().pose).toBe("faceUp");
    motion.listeners.clear();
    await clock.advance(1500);
    expect(device.engine.motion.getState().pose).toBe("silent");
    await clock.advance(2000);
    motion.placeFaceDown();
    expect(stateOf(device).phase).toBe("locked");
  });

  test("a stream that stayed dead is tried again on coming back to the app", async () => {
    const device = await Device.demo();
    await device.phone.clock.advance(60_000);
    device.phone.motion.listeners.clear();
    device.engine.setPresence("inactive");
    device.engine.setPresence("active");
    await device.phone.clock.advance(500);
    expect(listening(device)).toBe(1);
  });

  test.each([
    [-1, "locked"],
    [1, "open"],
  ])("going silent at z = %i leaves the vault %s", async (z, phase) => {
    const device = await Device.demo();
    device.phone.motion.hold({ z }, 200);
    await device.phone.clock.advance(990);
    expect(stateOf(device).phase).toBe("open");
    await device.phone.clock.advance(600);
    expect(stateOf(device).phase).toBe(phase);
  });
});

describe("a shake", () => {
  test.each([
    ["off", "open"],
    ["lock", "locked"],
    ["decoy", "locked"],
  ])("set to %s, with no decoy, leaves the vault %s", async (shakeAction, phase) => {
    const device = await Device.demo();
    await device.engine.setSecurity({ shakeAction });
    device.phone.motion.shake();
    expect(stateOf(device).phase).toBe(phase);
  });

  test("drops the real vault at once and opens the decoy, with no Lock screen between", async () => {
    const device = await demoWithDecoy();
    await relock(device, DECOY_PIN);
    const decoyIds = await device.importPhotos(1);
    await relock(device);
    await device.importPhotos(2);
    await device.engine.setSecurity({ shakeAction: "decoy" });
    const real = device.vault;
    const phases = new Set();
    device.engine.state.subscribe(({ phase }) => phases.add(phase));

    device.phone.motion.shake();
    expect(() => real.key.reveal()).toThrow("locked");
    await vi.waitFor(() => expect(device.vault.kind).toBe("decoy"), 30_000);
    device.phone.motion.shake();

    expect([...phases]).toEqual(["busy", "open"]);
    expect((await device.rows()).map(({ id }) => id)).toEqual(decoyIds);
    device.phone.motion.placeFaceDown();
    expect(stateOf(device).phase).toBe("locked");
  });
});
