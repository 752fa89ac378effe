import { makeJpeg } from "@photo-vault/test-kit";

import { addContact, bubble, openChat, signUpBoth } from "./harness/chat.ts";
import { expect, importFromGallery, test, unlock } from "./harness/index.ts";

test("a More Secure one-time photo opens once, and then its blob is gone", async ({
  newDevice,
  server,
}) => {
  const [ada, bob] = [await newDevice(), await newDevice()];
  const fetched = [];
  bob.page.on("request", (request) => {
    if (request.method() === "GET" && request.url().includes("/api/blobs/")) {
      fetched.push(request.url().split("/").at(-2));
    }
  });
  await signUpBoth(ada, bob);
  await importFromGallery(ada, [{ name: "secret.jpg", bytes: makeJpeg({ seed: 7 }) }]);
  await ada.id("keep-originals").click();
  await ada.id("import-done").click();
  await addContact(ada, "bob");

  async function sendOnce(...switches) {
    await ada.id("attach").click();
    await ada.id("attach-photos").click();
    await ada.id("item-tile").first().click();
    await ada.button(/^Continue/).click();
    for (const name of ["oneTime", ...switches]) await ada.id(`send-${name}`).click();
    await ada.id("compose-send").click();
    await expect(ada.id("send-oneTime")).toBeHidden();
  }

  await sendOnce("moreSecure", "inBrowser");
  await openChat(bob, "ada");
  await expect(bubble(bob, "Tap to open it once")).toBeVisible();
  expect(fetched).toEqual([]);

  const filesOf = async (blobId) =>
    (await server.stored()).filter(({ place }) => place.includes(blobId));
  const before = (await server.stored()).map(({ place }) => place).join();
  await bubble(bob, "One-time photo").click();
  await expect(bob.id("one-time-photo").locator("img")).not.toHaveJSProperty("naturalWidth", 0);
  await expect(bob.id("attachment-viewer").getByRole("button")).toHaveCount(1);
  await bob.id("attachment-viewer").getByTestId("back").click();

  for (const device of [ada, bob]) await expect(bubble(device, "Opened")).toBeVisible();
  expect(before).toContain(fetched[0]);
  expect(await filesOf(fetched[0])).toEqual([]);
  await bob.page.reload();
  await unlock(bob);
  await openChat(bob, "ada");
  await bubble(bob, "Opened").click();
  await expect(bob.id("delete")).toBeVisible();
  await expect(
    bob.id("one-time-photo").or(bob.id("reply")).or(bob.id("save-to-vault")),
  ).toHaveCount(0);
  await bob.button("Close").click();

  await test.step("by default a browser cannot open one", async () => {
    await sendOnce();
    await bubble(bob, "Open it on your phone").click();
    await expect(bob.id("status-line")).toContainText("opens only on a phone");
  });

  await test.step("face down locks over an open photo, which is then used up", async () => {
    await sendOnce("inBrowser");
    await bubble(bob, "Tap to open it once").click();
    await expect(bob.id("one-time-photo")).toBeVisible();
    await bob.setMotion({ z: -1 });
    await expect(bob.id("lock-screen")).toBeVisible();
    await expect(bob.page.getByTestId("one-time-photo")).toHaveCount(0);
    await bob.setMotion({ z: 1 });
    await unlock(bob);
    await openChat(bob, "ada");
    await expect(bubble(bob, "Opened")).toHaveCount(2);
  });
});
