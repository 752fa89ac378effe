import { act, cleanup, configure, render, screen, userEvent } from "@testing-library/react-native";
import { onTestFinished } from "vitest";

import { getEngine, startEngine } from "../session/engine";
import { App } from "../shell/App";

export { phone, sensors } from "./phone";

configure({ asyncUtilTimeout: 20_000 });

export const testPin = "2580";

/** The whole app at Welcome, over the real engine. The device is wiped when the test ends. */
export async function renderApp() {
  const engine = await startEngine();
  onTestFinished(async () => {
    await cleanup();
    await engine.wipe();
  });
  await render(<App />);
  await screen.findByTestId("welcome-demo");
  return engine;
}

/** The whole app with a new demo vault open. */
export async function renderVault(options?: { decoyPin: string }) {
  const engine = await renderApp();
  await act(async () => {
    await engine.startDemo();
    await engine.setPin(testPin, options);
  });
  await screen.findByTestId("tab-settings");
  return getEngine().state.getState().vault!;
}

export async function tap(testId: string): Promise<void> {
  await userEvent.press(await screen.findByTestId(testId));
}

export async function enterPin(pin = testPin): Promise<void> {
  for (const key of [...pin, "enter"]) await tap(`key-${key}`);
}
