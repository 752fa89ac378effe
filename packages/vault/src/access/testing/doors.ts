import { Device, TEST_PIN } from "@photo-vault/test-kit";

export const DECOY_PIN = "1397";
export const WRONG_PIN = "0000";

export const stateOf = (device: Device) => device.engine.state.getState();

export async function demoWithDecoy(): Promise<Device> {
  const device = await Device.demo();
  await device.engine.setDecoyPin(DECOY_PIN);
  return device;
}

export function relock(device: Device, pin = TEST_PIN) {
  device.engine.lock();
  return device.unlock(pin);
}

/** The code that `work` fails with, or "ok". */
export const outcome = (work: Promise<unknown>) =>
  work.then(
    () => "ok",
    (error: Error) => error.message,
  );

export async function fail(device: Device, times: number): Promise<string[]> {
  const codes = [];
  for (let count = 0; count < times; count++) codes.push(await outcome(device.unlock(WRONG_PIN)));
  return codes;
}
