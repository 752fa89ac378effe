import { act, screen, userEvent } from "@testing-library/react-native";
import { expect, test } from "vitest";

import { getEngine } from "../session/engine";
import { enterPin, renderVault, tap } from "../testing/app";

const lock = () => act(() => getEngine().lock());

test("a lock takes away every screen and an open sheet, and the PIN brings back neither", async () => {
  await renderVault();
  await tap("tab-settings");
  await tap("setting-theme");
  await screen.findByText("Pink");

  await lock();

  expect(screen.getByTestId("lock-screen")).toBeTruthy();
  expect(screen.queryByTestId("settings-screen", { includeHiddenElements: true })).toBeNull();
  await enterPin();
  await screen.findByTestId("tab-settings");
  expect(screen.queryByText("Pink")).toBeNull();
});

test("a demo has no chats", async () => {
  await renderVault();
  expect(screen.queryByTestId("tab-chats")).toBeNull();
});

test("the decoy's settings offer the theme and nothing else", async () => {
  await renderVault({ decoyPin: "1397" });
  await lock();
  await enterPin("1397");
  await tap("tab-settings");

  expect(screen.getAllByTestId(/^setting-/)).toHaveLength(1);
  await tap("setting-theme");
  await userEvent.press(await screen.findByText("Blue"));
  expect(await screen.findByRole("button", { name: /Theme.*Blue/ })).toBeTruthy();
});
