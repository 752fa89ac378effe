import { act, screen } from "@testing-library/react-native";
import { expect, test } from "vitest";

import { Device } from "@photo-vault/test-kit";

import { phone, renderAccount, tap } from "../../testing/app";

test("a guest accepts an invitation, sees the album, and is told when it is out of reach", async () => {
  const { engine, server } = await renderAccount("bob");
  const ada = await Device.signUp(server, "ada");
  const albumId = await ada.vault.albums.create("photos", "Paris");
  await ada.vault.sharing.invite({ albumId, username: "bob", role: "view" });

  await tap("open-shared");
  expect(await screen.findByText("ada invites you to view this album.")).toBeOnTheScreen();
  await tap("accept");
  await screen.findByTestId("shared-album-row");
  phone.network.goOffline();
  await tap("shared-album-row");
  expect(await screen.findByText("The album didn’t load")).toBeOnTheScreen();

  await act(async () => {
    phone.network.goOnline();
    await engine.state.getState().vault.sharing.refresh();
  });
  expect(await screen.findByText("Nothing here yet")).toBeOnTheScreen();
  expect(screen.queryByTestId("shared-add")).toBeNull();
});

test("an owner who stops sharing from the shared view returns to the list", async () => {
  const { engine, server } = await renderAccount("ada");
  await Device.signUp(server, "bob");
  const { albums, sharing } = engine.state.getState().vault;
  await act(async () => {
    const albumId = await albums.create("photos", "Paris");
    await sharing.invite({ albumId, username: "bob", role: "view" });
  });
  for (const id of ["open-shared", "shared-album-row", "manage-guests", "stop-sharing", "confirm"])
    await tap(id);
  expect(await screen.findByText("No shared albums")).toBeOnTheScreen();
  expect(screen.queryByText("No longer shared")).toBeNull();
});
