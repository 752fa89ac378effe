import { expect, test } from "vitest";

import { accountOf, Device, startServer } from "@photo-vault/test-kit";

import { stateOf } from "./testing/doors.ts";

/** An open vault, sent to the background by a dialog of its own, as on Android. */
async function behindDialog() {
  const device = await Device.demo();
  const dialog = Promise.withResolvers();
  const answered = device.engine.withSystemDialog(() => dialog.promise);
  device.engine.setPresence("background");
  const answer = () => {
    dialog.resolve();
    return answered;
  };
  return { device, answer };
}

test("inactive covers, background locks and sweeps", async () => {
  const device = await Device.demo();
  device.engine.setPresence("inactive");
  expect(stateOf(device)).toMatchObject({ phase: "open", covered: true });
  const { sweeps } = device.phone.disk;
  device.engine.setPresence("background");
  expect(stateOf(device).phase).toBe("locked");
  device.engine.setPresence("active");
  await device.phone.clock.advance(0);
  expect(stateOf(device)).toMatchObject({ phase: "locked", covered: false });
  expect(device.phone.disk.sweeps).toBe(sweeps + 1);
});

test("the app's own dialog keeps the vault open under the cover, and only that once", async () => {
  const { device, answer } = await behindDialog();
  await device.phone.clock.advance(59_000);
  expect(stateOf(device)).toMatchObject({ phase: "open", covered: true });
  await answer();
  device.engine.setPresence("active");
  await device.phone.clock.advance(120_000);
  expect(stateOf(device).phase).toBe("open");
  device.engine.setPresence("background");
  expect(stateOf(device).phase).toBe("locked");
});

test("a dialog holds for a minute at most", async () => {
  const { device } = await behindDialog();
  await device.phone.clock.advance(60_000);
  expect(stateOf(device).phase).toBe("locked");
});

test.each([61_000, -61_000])(
  "with timers asleep, %i ms on the clock lock before the cover lifts",
  async (ms) => {
    const { device, answer } = await behindDialog();
    device.phone.clock.setNow(device.phone.clock.now() + ms);
    await answer();
    const seen = [];
    device.engine.state.subscribe(({ phase, covered }) => covered || seen.push(phase));
    device.engine.setPresence("active");
    expect(seen).toEqual(["locked"]);
  },
);

test("a dialog that ends without the app coming back locks", async () => {
  const { device, answer } = await behindDialog();
  await answer();
  await device.phone.clock.advance(2000);
  expect(stateOf(device).phase).toBe("locked");
});

test("leaving the app ends the setup of a PIN for existing items, but not for an empty vault", async () => {
  await using server = await startServer();
  const [first, second] = [await Device.launch({ server }), await Device.launch({ server })];
  await first.engine.signUp(accountOf("ada"));
  await second.engine.signIn(accountOf("ada"));
  for (const { engine } of [first, second]) engine.setPresence("background");
  expect([stateOf(first).phase, stateOf(second).phase]).toEqual(["pinSetup", "welcome"]);
  await expect(second.engine.setPin("2580")).rejects.toThrow("locked");
});
