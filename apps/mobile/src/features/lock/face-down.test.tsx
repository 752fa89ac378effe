import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { expect, test, vi } from "vitest";

import { motion } from "../../device/motion";
import { enterPin, phone, renderVault, sensors, tap } from "../../testing/app";

// From the library's raw readings, in this platform's own signs, through to the Lock screen.
phone.ports.motion = motion;

const rest = (pose, ms) => act(() => sensors.rest(pose, ms));
const isLocked = () => screen.queryByTestId("lock-screen") !== null;

test("face up never locks, and face down does after a second, from under a sheet", async () => {
  await renderVault();
  await tap("tab-settings");
  await tap("setting-security");
  await rest("faceUp", 5000);
  expect(await screen.findByTestId("pose")).toHaveTextContent("Face up");
  await tap("setting-shake");
  await screen.findByTestId("shake-lock");

  await rest("faceDown", 950);
  await rest("faceUp", 50);
  await rest("faceDown", 990);
  expect(isLocked()).toBe(false);
  await rest("faceDown", 60);

  expect(isLocked()).toBe(true);
  expect(screen.queryAllByTestId(/^(shake|setting|tab)-/, { includeHiddenElements: true })).toEqual(
    [],
  );
  expect(sensors.Accelerometer.listeners.size).toBe(0);
  await enterPin();
  await screen.findByTestId("vault-screen");
});

test.runIf(Platform.OS === "android")("it still locks after the clock is set back", async () => {
  await renderVault();
  await rest("faceUp", 200);
  sensors.setClockBack(365 * 86_400_000);
  await vi.waitFor(async () => {
    await rest("faceDown", 200);
    expect(isLocked()).toBe(true);
  }, 30_000);
});
