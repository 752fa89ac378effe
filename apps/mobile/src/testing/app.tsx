import { act, cleanup, configure, render, screen, userEvent } from "@testing-library/react-native";
import { onTestFinished } from "vitest";

import { accountOf, startServer, TEST_PIN } from "@photo-vault/test-kit";

import { getEngine, startEngine } from "../session/engine";
import { App } from "../shell/App";
import { phone } from "./phone";

export { phone, sensors } from "./phone";

configure({ asyncUtilTimeout: 20_000 });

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
    await engine.setPin(TEST_PIN, options);
  });
  await screen.findByTestId("tab-settings");
  return getEngine().state.getState().vault!;
}

/** The whole app with a new account's vault open, and a server of its own. */
export async function renderAccount(
  username = "ada",
  options: { server?: Parameters<typeof startServer>[0]; decoyPin?: string } = {},
) {
  const server = await startServer(options.server);
  onTestFinished(server.close);
  phone.network.handler = server.handle;
  phone.network.sockets.connect = server.connect;
  phone.network.goOnline();
  const engine = await renderApp();
  await act(async () => {
    await engine.link.setAddress("vault.example.com");
    await engine.signUp(accountOf(username));
    await engine.setPin(TEST_PIN, { decoyPin: options.decoyPin });
  });
  return { engine, server, vault: engine.state.getState().vault! };
}

export async function tap(testId: string): Promise<void> {
  await userEvent.press(await screen.findByTestId(testId));
}

export async function enterPin(pin = TEST_PIN): Promise<void> {
  for (const key of [...pin, "enter"]) await tap(`key-${key}`);
}
