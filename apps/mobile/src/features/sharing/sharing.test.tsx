import { act, screen } from "@testing-library/react-native";
import { expect, onTestFinished, test, vi } from "vitest";

import { accountOf, Device, startServer } from "@photo-vault/test-kit";

import { phone, renderApp, tap, testPin } from "../../testing/app";

// The double of the gesture library lacks its hooks.
vi.mock("../../session/library/use-drag-select", () => ({
  useDragSelect: () => ({ isHeld: () => false }),
}));

test("a guest accepts an invitation, sees the album, and is told when it is out of reach", async () => {
  const server = await startServer();
  onTestFinished(server.close);
  phone.network.handler = server.handle;
  const engine = await renderApp();
  await act(async () => {
    await engine.link.setAddress("http://127.0.0.1:8080");
    await engine.signUp(accountOf("bob"));
    await engine.setPin(testPin);
  });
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
