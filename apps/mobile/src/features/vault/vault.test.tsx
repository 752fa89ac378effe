import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { expect, test } from "vitest";

import { itemIdsIn } from "@photo-vault/vault";

import { getEngine } from "../../session/engine";
import { pickItems } from "../../session/library";
import { enterPin, phone, renderVault, tap } from "../../testing/app";

async function vaultWith(counts) {
  const vault = await renderVault();
  const ids = {};
  for (const [albumId, count] of Object.entries(counts)) {
    const picks = phone.gallery.addPhotos(count).map((id) => ({ id, name: `${id}.jpg` }));
    const rows = await act(() => vault.imports.fromGallery(picks, { albumId }));
    ids[albumId] = rows.map(({ itemId }) => itemId);
  }
  return { vault, ids };
}

const expectTiles = (count) =>
  waitFor(() => expect(screen.queryAllByTestId("item-tile")).toHaveLength(count));

test("the Trash lists protected items only after the PIN, and emptying it spares them before", async () => {
  const { vault, ids } = await vaultWith({ imported: 1, security: 2 });
  await act(() => vault.trash.add([...ids.imported, ...ids.security]));
  await tap("open-trash");
  await expectTiles(1);

  await tap("trash-empty");
  await tap("confirm");
  await expectTiles(0);
  await tap("trash-protected");
  await enterPin();
  await expectTiles(2);

  await userEvent.press(screen.getAllByTestId("item-tile")[0]);
  await tap("trash-restore");
  await expectTiles(1);
  expect(await itemIdsIn(vault, ["security"])).toHaveLength(1);
  expect(await vault.items.rows(ids.imported)).toEqual([]);
});

test("a protected item moves out only after the PIN is given again", async () => {
  const { vault } = await vaultWith({ security: 1 });
  await tap("tab-documents");
  await tap("open-security");
  await enterPin();
  await tap("select");
  await tap("select-all");

  await tap("action-more");
  await tap("action-move");

  await screen.findByTestId("second-auth");
  expect(screen.queryByText("Move to")).toBeNull();
  await enterPin();
  await userEvent.press(await screen.findByRole("button", { name: "Documents" }));
  await waitFor(async () => expect(await itemIdsIn(vault, ["documents"])).toHaveLength(1));
});

test("the picker offers neither protected nor deleted items, and a lock answers it with nothing", async () => {
  const { vault, ids } = await vaultWith({ imported: 3, idWallet: 1 });
  await act(() => vault.trash.add([ids.imported[0]]));
  const question = { title: "Choose", action: "Send" };
  let answer;

  await act(() => void (answer = pickItems(question)));
  await expectTiles(2);
  for (const tile of screen.getAllByTestId("item-tile")) await userEvent.press(tile);
  await tap("picker-done");
  expect(new Set(await answer)).toEqual(new Set(ids.imported.slice(1)));

  await act(() => void (answer = pickItems(question)));
  await expectTiles(2);
  await act(() => getEngine().lock());
  expect(await answer).toBeNull();
  expect(screen.getByTestId("lock-screen")).toBeTruthy();
});

test("deleting in the viewer shows the next item, and the last one closes it", async () => {
  const { vault } = await vaultWith({ imported: 2 });
  await tap("album-tile");
  await userEvent.press((await screen.findAllByTestId("item-tile"))[0]);

  await tap("action-delete");
  await waitFor(async () => expect(await vault.trash.list()).toHaveLength(1));
  await screen.findByText("1 item moved to the Trash");
  await tap("action-delete");

  await screen.findByText("Nothing here yet");
  expect(await vault.trash.list()).toHaveLength(2);
});

test("a deleted album takes its sub-album's items to the Trash, and Undo brings all back", async () => {
  const { vault, ids } = await vaultWith({ imported: 2 });
  const trips = await act(() => vault.albums.create("photos", "Trips"));
  const rome = await act(() => vault.albums.create("photos", "Rome", trips));
  await act(() => vault.items.change(ids.imported, { albumId: rome }));
  await userEvent.press(await screen.findByRole("button", { name: "Trips, 2 items" }));
  await screen.findByRole("button", { name: "Rome, 2 items" });

  await tap("album-more");
  await tap("album-delete");
  await tap("confirm");
  await screen.findByText("No albums yet");
  expect(await vault.trash.list()).toHaveLength(2);

  await userEvent.press(await screen.findByRole("button", { name: "Undo" }));
  await screen.findByRole("button", { name: "Trips, 2 items" });
});

test("a photo moves from an album to a document folder", async () => {
  const { vault, ids } = await vaultWith({ imported: 1 });
  const folderId = await act(() => vault.albums.create("documents", "Taxes"));
  for (const id of ["album-tile", "select", "select-all", "action-more", "action-move"])
    await tap(id);
  await userEvent.press(await screen.findByText("A document folder…"));
  await userEvent.press(await screen.findByText("Taxes"));
  await waitFor(async () => expect(await itemIdsIn(vault, [folderId])).toEqual(ids.imported));
});

test("a picture that cannot go into a PDF is named, and the selection stays", async () => {
  const { vault, ids } = await vaultWith({ imported: 1 });
  const { parts } = await vault.items.get(ids.imported[0]);
  phone.previews.undecodable.add("image/jpeg");
  for (const id of ["album-tile", "select", "select-all", "action-more", "action-pdf"])
    await tap(id);
  expect(
    await screen.findByText(`can’t read “${parts[0].name}”`, { exact: false }),
  ).toBeOnTheScreen();
  expect(screen.getByText("1 selected")).toBeOnTheScreen();
});
