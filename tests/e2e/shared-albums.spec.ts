import { makeJpeg } from "@photo-vault/test-kit";

import { expect, findPlaintext, importFromGallery, signUp, test } from "./harness/index.ts";

async function importOne(device, photo) {
  await importFromGallery(device, [photo]);
  await device.id("keep-originals").click();
  await device.id("import-done").click();
}

test("an owner shares an album, a guest views and adds, and is then removed", async ({
  device: ada,
  newDevice,
  server,
}) => {
  const bob = await newDevice();
  await Promise.all([signUp(ada, "ada"), signUp(bob, "bob")]);
  const photos = ["ada.jpg", "bob.jpg"].map((name) => ({ name, bytes: makeJpeg() }));
  await importOne(bob, photos[1]);
  await ada.id("add").click();
  await ada.id("new-album").click();
  await ada.id("prompt").fill("Summer in Paris");
  await ada.id("prompt").press("Enter");
  await ada.id("album-tile").click();
  await importOne(ada, photos[0]);

  await ada.id("album-more").click();
  await ada.id("album-share").click();
  await ada.id("invite-username").fill("nobody");
  await ada.id("invite").click();
  await expect(ada.id("share-sheet")).toContainText("Nobody has that username");
  await ada.id("invite-username").fill(" Bob ");
  await ada.id("invite-add").click();
  await ada.id("invite").click();
  await expect(ada.id("guest-row")).toContainText("Invited");

  await bob.id("invitation-banner").getByRole("button").click();
  await expect(bob.id("invitation")).toContainText("Summer in Paris");
  await bob.id("accept").click();
  await bob.id("shared-album-row").click();
  await bob.id("item-tile").click();
  await expect(bob.id("viewer-original")).toBeVisible();
  await expect(bob.id("shared-remove")).toBeHidden();
  await bob.id("shared-save").click();
  await expect(bob.text("Saved to your vault")).toBeVisible();
  await bob.id("back").click();

  await bob.id("shared-add").click();
  await expect(bob.id("item-picker").getByTestId("item-tile")).toHaveCount(2);
  await bob.id("item-picker").getByTestId("item-tile").first().click();
  await bob.id("picker-done").click();
  await expect(bob.id("shared-album").getByTestId("item-tile")).toHaveCount(2);
  expect(findPlaintext(await server.stored(), [...photos, "Summer in Paris"])).toEqual([]);

  await ada.id("guest-row").click();
  await ada.id("remove-guest").click();
  await ada.id("confirm").click();
  await expect(bob.text("No longer shared")).toBeVisible();
  await expect(bob.id("item-tile")).toHaveCount(0);

  await ada.button("Close").click();
  await ada.id("shared-banner").getByRole("button").click();
  await expect(ada.id("shared-album").getByTestId("item-tile")).toHaveCount(1);
});
