import { act, fireEvent, screen } from "@testing-library/react-native";
import * as icons from "expo-alternate-app-icons";
import * as capture from "expo-screen-capture";
import { AccessibilityInfo, AppState } from "react-native";
import { beforeEach, expect, test, vi } from "vitest";

import { confirm, showStatus } from "../../kit";
import { getEngine } from "../../session/engine";
import { enterPin, phone, renderApp, renderVault, tap } from "../../testing/app";

const soon = (check) => vi.waitFor(check, 30_000);
const listeners = new Set();
const appIs = (state) => act(() => listeners.forEach((listener) => listener(state)));

beforeEach(() => {
  phone.keychain.biometricsPass = true;
  vi.spyOn(AppState, "addEventListener").mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

test("setup asks twice, offers biometrics and a decoy, and then offers to turn biometrics off", async () => {
  const engine = await renderApp();
  await tap("welcome-demo");
  await enterPin("2580");
  await enterPin("2581");
  await screen.findByText("The PINs did not match. Start again.");
  await enterPin("2580");
  await enterPin("2580");
  await tap("use-biometrics");
  await tap("add-decoy");
  await enterPin("2580");
  await enterPin("2580");
  await screen.findByText("The real PIN and the decoy PIN must differ.");
  await enterPin("1397");
  await enterPin("1397");
  await screen.findByText(/opens the real vault, never the decoy/);
  await tap("confirm");
  await screen.findByTestId("vault-screen");
  expect(engine.state.getState()).toMatchObject({ hasDecoy: true, biometrics: false });
});

test("the fifth wrong PIN shows the wait and stops the keys until it is over", async () => {
  await renderVault();
  await act(() => getEngine().lock());
  for (let count = 0; count < 5; count++) {
    await enterPin("0000");
    await screen.findByTestId("pin-message");
  }
  await screen.findByText("Too many wrong PINs. Try again in 0:30.");
  expect(screen.getByTestId("key-1")).toBeDisabled();
  await act(() => phone.clock.advance(30_000));
  await enterPin();
  await screen.findByTestId("vault-screen");
});

test("leaving the app covers and then locks it; coming back asks for biometrics once", async () => {
  await renderVault();
  await act(() => getEngine().enableBiometrics("Unlock"));
  await appIs("inactive");
  expect(screen.getByTestId("cover")).toBeTruthy();
  await appIs("background");
  const { prompts } = phone.keychain;
  await appIs("active");
  await screen.findByTestId("vault-screen");
  expect(screen.queryByTestId("cover")).toBeNull();
  expect(phone.keychain.prompts).toBe(prompts + 1);
});

test("a face-down lock does not ask for biometrics by itself, and a refused prompt does not loop", async () => {
  await renderVault();
  await act(() => getEngine().enableBiometrics("Unlock"));
  const { prompts } = phone.keychain;
  await act(() => phone.motion.placeFaceDown());
  await act(() => phone.clock.advance(0));
  expect(phone.keychain.prompts).toBe(prompts);

  phone.keychain.biometricsPass = false;
  const stop = phone.process.at(
    1,
    () => listeners.forEach((listener) => listener("inactive")),
    /biometric.get/,
  );
  await tap("biometrics");
  await soon(() => expect(phone.keychain.prompts).toBe(prompts + 1));
  stop();
  await appIs("active");
  await act(() => phone.clock.advance(0));
  expect(phone.keychain.prompts).toBe(prompts + 1);
});

test("screenshots are blocked until the setting is turned off", async () => {
  await renderVault();
  const [caller] = capture.preventScreenCaptureAsync.mock.lastCall;
  expect(capture.allowScreenCaptureAsync).not.toHaveBeenCalledWith(caller);
  await tap("tab-settings");
  await tap("setting-security");
  await tap("setting-screenshot-block");
  await soon(() => expect(capture.allowScreenCaptureAsync).toHaveBeenCalledWith(caller));
});

test("each disguise stands before the keypad, and comes back when the app is left", async () => {
  await renderVault();
  for (const iconVariant of ["calculator", "notes", "weather", "clock", "compass"]) {
    await act(async () => {
      await getEngine().setSecurity({ iconVariant });
      getEngine().lock();
    });
    await screen.findByTestId(`disguise-${iconVariant}`);
    await fireEvent(screen.getByTestId("disguise-title"), "longPress");
    await screen.findByTestId("lock-screen");
    await appIs("background");
    await appIs("active");
    expect(screen.queryByTestId("lock-screen")).toBeNull();
    await act(() => getEngine().unlock("2580"));
  }
  expect(icons.setAlternateAppIcon).toHaveBeenCalledWith("Calculator");
});

test("a third wrong PIN is logged even where the camera is refused", async () => {
  await renderVault();
  await act(async () => {
    await getEngine().setSecurity({ intruderPhoto: true });
    getEngine().lock();
  });
  for (let count = 0; count < 3; count++)
    await act(() =>
      getEngine()
        .unlock("0000")
        .catch(() => {}),
    );
  await enterPin();
  await tap("tab-settings");
  await tap("setting-security");
  await tap("intruder-log");
  expect(await screen.findByTestId("intruder-entry")).toHaveTextContent(
    /The camera gave no picture/,
  );
});

test("a question or a report from work that ends after the lock is neither shown nor spoken", async () => {
  await renderVault();
  await act(() => getEngine().lock());
  const spoken = vi.spyOn(AccessibilityInfo, "announceForAccessibility");
  let answer;
  await act(async () => {
    showStatus("Holiday saved");
    answer = await confirm({ title: "Delete Holiday?", action: "Delete" });
  });
  expect(answer).toBe(false);
  expect(screen.queryByText(/Holiday/, { includeHiddenElements: true })).toBeNull();
  expect(spoken).not.toHaveBeenCalled();
});
