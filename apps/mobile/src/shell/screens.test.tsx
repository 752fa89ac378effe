import { execFileSync } from "node:child_process";

import { act, screen } from "@testing-library/react-native";
import { expect, onTestFinished, test, vi } from "vitest";

import { openChat } from "@photo-vault/chat";
import { sourceOf } from "@photo-vault/core";
import { Device, makeJpeg, TEST_PIN } from "@photo-vault/test-kit";
import { builtInAlbums } from "@photo-vault/vault";

import { enterPin, renderAccount, renderApp, tap } from "../testing/app";
import { routeTable, tabTable } from "./testing/route-table";

const stack = vi.hoisted(() => ({ navigation: undefined }));

// The app has no use for a handle on its navigator, so the first screen lends its own.
vi.mock("./Tabs", async (original) => {
  const { Tabs } = await original();
  return {
    Tabs({ navigation }) {
      stack.navigation = navigation;
      return <Tabs />;
    },
  };
});

// The system's picker stays open, as it does until the user answers.
vi.mock("expo-image-picker", () => ({ launchImageLibraryAsync: () => new Promise(() => {}) }));

const file = (name, bytes) => ({ name, open: async () => sourceOf(bytes) });

const filmed = () =>
  execFileSync(
    "ffmpeg",
    "-v error -f lavfi -i color=red:64x64:d=2 -movflags empty_moov -f mp4 -".split(" "),
  );

/** Gives each screen something to show. */
async function furnish({ vault, server }) {
  const add = (name, bytes, albumId) => vault.imports.addMade(file(name, bytes), { albumId });
  const albumId = await vault.albums.create("photos", "Paris");
  const folderId = await vault.albums.create("documents", "Home");
  const [photo, other] = await Promise.all(
    ["a.jpg", "b.jpg"].map((name) => add(name, makeJpeg(), albumId)),
  );
  const video = await add("c.mp4", filmed(), albumId);
  const letter = await add("Letter.pages", new Uint8Array(99), folderId);
  await add("d.jpg", makeJpeg(), builtInAlbums.security);

  const bob = await Device.signUp(server, "bob");
  onTestFinished(() => bob.engine.close());
  const chat = await openChat(bob.vault);
  await chat.composer.sendText(await chat.contacts.add("ada"), "Hello");

  await vault.sharing.invite({ albumId, username: "bob", role: "view" });
  await vault.cloud.sync();
  await vault.sharing.refresh();
  const [{ id: shareId }] = vault.sharing.state.getState().shares;
  const shared = vault.sharing.open(shareId);
  await shared.refresh();
  const [{ id: sharedId }] = shared.state.getState().items;
  return { albumId, folderId, photo, other, video, letter, bob: bob.userId, shareId, sharedId };
}

/** The screen has loaded, and a screen reader can name each of its controls. */
async function expectShown(testId: string, name = testId) {
  await screen.findAllByTestId(testId).catch((cause) => {
    throw new Error(`${name} did not open.`, { cause });
  });
  const role = /^(?:button|tab|radio|switch|checkbox)$/u;
  const named = screen.queryAllByRole(role, { name: /\S/u });
  const unnamed = screen.queryAllByRole(role).filter((control) => !named.includes(control));
  expect({ [name]: unnamed.map(({ props }) => props.testID) }).toEqual({ [name]: [] });
}

test("every route of an open vault renders", { timeout: 240_000 }, async () => {
  const account = await renderAccount();
  const table = routeTable(await act(() => furnish(account)));

  for (const [name, testId] of Object.entries(tabTable)) {
    await tap(`tab-${name.toLowerCase()}`);
    await expectShown(testId, name);
  }
  for (const [name, [testId, params]] of Object.entries(table)) {
    await act(() => stack.navigation.navigate(name, params));
    await expectShown(testId, name);
    await act(() => stack.navigation.popToTop());
  }
});

test("every screen before the first unlock renders", async () => {
  await renderApp();
  const steps = [
    ["welcome-sign-up", "username"],
    ["back", "welcome-screen"],
    ["welcome-sign-in", "forgot-password"],
    ["forgot-password", "recoveryKey"],
    ["back", "forgot-password"],
    ["back", "welcome-screen"],
    ["welcome-demo", "pin-setup"],
  ];
  for (const [door, testId] of steps) {
    await tap(door);
    await expectShown(testId);
  }
  await enterPin();
  await enterPin();
  await expectShown("use-biometrics");
  await tap("skip");
  await expectShown("add-decoy");
  await tap("add-decoy");
  await expectShown("key-enter");
});

test("the Lock screen, Forgot PIN and every disguise render", async () => {
  const { engine } = await renderAccount();
  for (const iconVariant of ["calculator", "notes", "weather", "clock", "compass", "default"]) {
    await act(async () => {
      await engine.setSecurity({ iconVariant });
      engine.lock();
    });
    await expectShown(iconVariant === "default" ? "lock-screen" : `disguise-${iconVariant}`);
    if (iconVariant !== "default") await act(() => engine.unlock(TEST_PIN));
  }
  await tap("forgot-pin");
  await expectShown("password");
});
