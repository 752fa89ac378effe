import { makeJpeg } from "@photo-vault/test-kit";

import { bubble, openChat, say, signUpBoth } from "./harness/chat.ts";
import { dropFiles } from "./harness/documents.ts";
import { expect, findPlaintext, signUp, test, unlock } from "./harness/index.ts";

async function drag(device, target, from, to) {
  const { x, y, width, height } = await target.boundingBox();
  const { mouse } = device.page;
  await mouse.move(x + width * from, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * to, y + height / 2, { steps: 12 });
  await mouse.up();
}

async function record(device) {
  await device.id("record").hover();
  await device.page.mouse.down();
  await expect(device.id("recording")).toContainText(/Recording 0:(0[2-9]|[1-5])/);
}

test("two people meet by QR code and talk", async ({ newDevice, server }, info) => {
  const inView = info.outputPath("camera.mjpeg");
  const ada = await newDevice({ args: [`--use-file-for-fake-video-capture=${inView}`] });
  const bob = await newDevice();
  await signUpBoth(ada, bob);

  await test.step("a scan adds and verifies", async () => {
    for (const device of [bob, ada]) {
      await device.id("tab-chats").click();
      await device.id("add-contact").click();
      if (device === bob) await bob.id("my-code").screenshot({ path: inView, type: "jpeg" });
    }
    await ada.id("scan-code").click();
    await ada.id("conversation-menu").click();
    await ada.id("open-profile").click();
    await expect(ada.id("verification")).toHaveText("Verified by QR code");
    for (const device of [ada, bob]) await device.id("back").click();
  });

  await test.step("unread counts, stealth and receipts", async () => {
    await say(ada, "Dinner at <b>eight</b>?");
    await expect(bob.id("chat-row")).toHaveText([/Notes to self/, /ada.*<b>eight<\/b>\?1$/]);
    await bob.id("stealth").click();
    await expect(bob.id("chat-row").last()).toContainText("Hidden");
    await bob.id("stealth").click();
    await openChat(bob, "ada");
    await expect(ada.id("state-read")).toBeVisible();
  });

  await test.step("a swipe replies, and a reaction arrives", async () => {
    await drag(bob, bubble(bob, "Dinner"), 0.9, 0.1);
    await expect(bob.id("replying")).toContainText("Dinner");
    await say(bob, "Gladly");
    await expect(bubble(ada, "Gladly").getByTestId("quote")).toContainText("Dinner");
    await bubble(ada, "Gladly").click();
    await ada.button("❤️").click();
    await expect(bob.id("reactions")).toHaveText("❤️");
  });

  await test.step("a held recording is sent, and can be scrubbed and played", async () => {
    await record(ada);
    await ada.page.mouse.up();
    await drag(bob, bob.id("voice-seek"), 0.05, 0.45);
    await expect(bob.id("replying")).toBeHidden();
    const scrubbedTo = await bob.id("voice-time").textContent();
    expect(scrubbedTo).not.toBe(await ada.id("voice-time").textContent());
    await bob.id("voice-play").click();
    await expect(bob.id("voice-time")).toHaveText(await ada.id("voice-time").textContent());
    await expect(bob.button("Play")).toBeVisible();
    await expect(bob.id("status-line")).toBeHidden();
  });

  await test.step("face down stops a recording, and both drafts outlive the lock", async () => {
    await ada.id("record").click();
    await expect(ada.id("recording")).toContainText(/Recording 0:(0[1-9]|[1-5])/);
    await bob.id("message-input").fill("Half a thought");
    for (const device of [ada, bob]) await device.setMotion({ z: -1 });
    for (const device of [ada, bob]) {
      await expect(device.id("lock-screen")).toBeVisible();
      await device.setMotion({ z: 1 });
      await unlock(device);
      await openChat(device, device === ada ? "bob" : "ada");
    }
    await expect(bob.id("message-input")).toHaveValue("Half a thought");
    await ada.id("voice-draft").getByTestId("send").click();
    await expect(bob.id("voice-play")).toHaveCount(2);
  });

  await test.step("without the server a message waits with a clock", async () => {
    await server.stop();
    await expect(ada.text("Waiting for a connection")).toBeVisible();
    await say(ada, "Are you there?");
    await expect(ada.id("state-queued")).toBeVisible();
    await server.start();
    await expect(bubble(bob, "Are you there?")).toHaveCount(1);
  });

  await test.step("a file from another app goes to a chat", async () => {
    await ada.id("back").click();
    await dropFiles(ada, [{ name: "IMG_1.jpg", bytes: makeJpeg({ seed: 1 }) }]);
    await ada.id("share-in-chat").click();
    await ada.id("chat-row").filter({ hasText: "bob" }).click();
    await expect(ada.id("send-clean")).toBeChecked();
    await ada.id("confirm").click();
    await expect(bob.id("message-picture").locator("img")).toBeVisible();
    await bob.id("message-picture").click();
    await bob.id("save-to-vault").click();
    await expect(bob.id("status-line").last()).toContainText("Saved to Imported");
  });

  await test.step("a video from the camera plays, and goes when its sender deletes it", async () => {
    await bob.page.keyboard.press("Escape");
    await ada.id("attach").click();
    await ada.id("attach-camera").click();
    await ada.id("mode-video").click();
    await ada.id("shutter").click();
    await expect(ada.id("recording-time")).toHaveText(/0:(0[1-9]|[1-5])/);
    await ada.id("shutter").click();
    await ada.id("confirm").click();
    await bob.page.getByRole("img", { name: "Video" }).click();
    await expect(bob.id("video-seek")).toBeVisible();
    await ada.page.getByRole("img", { name: "Video" }).click({ delay: 1000 });
    await ada.id("delete").click();
    await ada.id("confirm").click();
    await expect(bob.id("attachment-viewer")).toBeHidden();
  });

  const stored = [...(await ada.stored()), ...(await bob.stored()), ...(await server.stored())];
  expect(findPlaintext(stored, ["Dinner at", "Gladly", "Half a thought"])).toEqual([]);
});

test("without a camera, contacts are added by username", async ({ newDevice }) => {
  const ada = await newDevice({ camera: false });
  await signUp(ada);
  await ada.id("tab-chats").click();
  await ada.id("add-contact").click();
  await ada.id("scan-code").click();
  await expect(ada.id("no-camera")).toBeVisible();
  await ada.id("contact-username").fill("nobody");
  await ada.id("submit").click();
  await expect(ada.text(/Nobody has that username/)).toBeVisible();
});
