import { afterEach, expect, test, vi } from "vitest";

import { launch, newHandset } from "../testing/launch";

const DAY = 86_400_000;

afterEach(() => void vi.useRealTimers());

async function listening() {
  const { ports, sensors } = await launch(newHandset("android"));
  vi.useFakeTimers();
  const samples = [];
  const stop = ports.motion.listen((sample) => samples.push(sample));
  const rest = (pose, ms) => {
    samples.length = 0;
    sensors.rest(pose, ms, (step) => vi.advanceTimersByTime(step));
    return [...samples];
  };
  rest("faceUp", 1000);
  return { sensors, rest, stop };
}

test.each([
  ["an hour", DAY / 24],
  ["a year", 365 * DAY],
])("Android's samples return, at the usual rate, after the clock goes back %s", async (_, ms) => {
  const { sensors, rest } = await listening();
  sensors.setClockBack(ms);
  expect(rest("faceDown", 300)).toEqual([]);
  rest("faceDown", 1000);
  const samples = rest("faceDown", 1000);
  expect(samples).toHaveLength(40);
  expect(new Set(samples.map(({ z }) => z))).toEqual(new Set([-1]));
  expect(samples[1].at - samples[0].at).toBeCloseTo(25);
});

test("stopping leaves no sensor and no timer running", async () => {
  const { sensors, rest, stop } = await listening();
  sensors.setClockBack(365 * DAY);
  rest("faceUp", 2000);
  stop();
  expect(sensors.Accelerometer.listeners.size + sensors.DeviceMotion.listeners.size).toBe(0);
  expect(vi.getTimerCount()).toBe(0);
});
