import { act, screen, userEvent } from "@testing-library/react-native";
import { Platform } from "react-native";
import { expect, test } from "vitest";

import { sourceOf } from "@photo-vault/core";
import { makeJpeg } from "@photo-vault/test-kit";

import { services } from "../../session/services";
import { phone, renderVault, tap } from "../../testing/app";

test("a kept original is listed with its reason, and removal says what this platform does", async () => {
  const vault = await renderVault();
  const picks = ["a.jpg", "b.jpg"].map((name) => ({
    name,
    id: phone.gallery.add({ name, bytes: makeJpeg() }),
  }));
  await act(() => vault.imports.fromGallery(picks, { albumId: "imported" }));
  phone.gallery.edit(picks[1].id, makeJpeg());

  await tap("review-originals");
  await tap("kept-remove");
  expect(
    await screen.findByText(Platform.OS === "ios" ? /Recently Deleted/u : /deleted for good/u),
  ).toBeTruthy();
  await tap("confirm");
  expect(await screen.findByText("1 original removed")).toBeTruthy();
  expect(await screen.findByText("Changed since import")).toBeTruthy();
  expect([...phone.gallery.assets.keys()]).toEqual([picks[1].id]);

  await tap("kept-reimport");
  await tap("remove-originals");
  expect(await screen.findByText("Verified, original removed")).toBeTruthy();
  expect(phone.gallery.assets.size).toBe(0);
});

test("a duplicate's row says which album holds it", async () => {
  const vault = await renderVault();
  const file = { name: "passport.jpg", open: async () => sourceOf(makeJpeg({ seed: 1 })) };
  await act(() => vault.imports.fromFiles([file], { albumId: "imported" }));
  await act(() => services().shareIn.receive([file]));
  await screen.findByTestId("share-in-file");
  await tap("share-in-documents");
  await userEvent.press((await screen.findAllByText("Documents")).at(-1));
  expect(await screen.findByText("Already in “Imported”")).toBeOnTheScreen();
});
