import { act, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { expect, onTestFinished, test } from "vitest";

import { accountOf, startServer } from "@photo-vault/test-kit";

import { enterPin, phone, renderApp, tap, testPin } from "../../testing/app";

async function renderAccount(options = {}) {
  const server = await startServer(options);
  onTestFinished(server.close);
  phone.network.handler = server.handle;
  phone.network.goOnline();
  const engine = await renderApp();
  await act(async () => {
    await engine.link.setAddress("vault.example.com");
    await engine.signUp(accountOf("ada"));
    await engine.setPin(testPin);
  });
}

test("the recovery key shows only after the PIN, and can be copied", async () => {
  await renderAccount();
  await tap("recovery-offer");
  await tap("recovery-show");
  expect(screen.queryByTestId("recovery-copy")).toBeNull();
  await enterPin();
  await tap("recovery-copy");
  expect(setStringAsync).toHaveBeenCalledWith(expect.stringMatching(/^(?:\w{4}-){12}\w{4}$/u));
});

test("Plan says when it is offline, and when the server sells nothing", async () => {
  await renderAccount({ publicUrl: "https://vault.example.com" });
  await tap("tab-settings");
  phone.network.goOffline();
  await tap("setting-plan");
  await screen.findByText(/Can't reach the server/u);
  await act(async () => phone.network.goOnline());
  await tap("retry");
  await screen.findByText("Purchases are unavailable on this server.");
  expect(screen.queryByTestId("subscribe")).toBeNull();
});
