import { act, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { expect, onTestFinished, test } from "vitest";

import { deviceRoutes } from "@photo-vault/core";

import { enterPin, phone, renderAccount, tap } from "../../testing/app";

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
  await renderAccount("ada", { server: { publicUrl: "https://vault.example.com" } });
  await tap("tab-settings");
  phone.network.goOffline();
  await tap("setting-plan");
  await screen.findByText(/Can’t reach the server/u);
  await tap("retry");
  await screen.findByText(/Can’t reach the server/u);
  await act(async () => phone.network.goOnline());
  await screen.findByText("Purchases are unavailable on this server.");
  expect(screen.queryByTestId("subscribe")).toBeNull();
});

test("a question that waited for the server is not asked in the decoy", async () => {
  const { engine } = await renderAccount("ada", { decoyPin: "1111" });
  const { slot } = engine.state.getState().session;
  const { promise: open, resolve: letThrough } = Promise.withResolvers();
  let answering;
  phone.network.intercept = (request, forward) =>
    request.path === deviceRoutes.checkIn.path ? (answering = open.then(forward)) : forward();
  onTestFinished(() => (phone.network.intercept = undefined));
  for (const step of ["tab-settings", "setting-account", "sign-out"]) await tap(step);
  await act(async () => {
    engine.lock();
    await engine.unlock("1111");
  });
  await screen.findByTestId("tab-settings");
  await act(async () => {
    letThrough();
    await answering;
    for (let turn = 0; turn < 20; turn++) await slot.db.query("SELECT 1");
  });
  expect(screen.queryByTestId("confirm")).toBeNull();
});
