import { makeJpeg } from "@photo-vault/test-kit";

import { openChat } from "./harness/chat.ts";
import {
  accountOf,
  enterPin,
  expect,
  filmClip,
  findPlaintext,
  importFromGallery,
  lockFaceDown,
  openSecurity,
  signUp,
  startDemo,
  test,
  unlock,
} from "./harness/index.ts";
import { importAndOpen } from "./harness/library.ts";

const photo = { name: "Geheimes Foto.jpg", bytes: makeJpeg({ seed: 7, size: 200_000 }) };

function trackObjectUrls() {
  const { createObjectURL, revokeObjectURL } = URL;
  const live = (window.liveUrls = new Set());
  URL.createObjectURL = (blob) => {
    const url = createObjectURL(blob);
    live.add(url);
    return url;
  };
  URL.revokeObjectURL = (url) => {
    live.delete(url);
    revokeObjectURL(url);
  };
}

async function importPhoto(device) {
  await importFromGallery(device, [photo]);
  await device.id("keep-originals").click();
  await device.id("import-done").click();
}

test("face down locks from a sheet over the viewer, and leaves nothing behind", async ({
  newDevice,
}) => {
  const device = await newDevice({ prepare: (page) => page.addInitScript(trackObjectUrls) });
  const { page } = device;
  await startDemo(device);
  await importPhoto(device);
  await device.id("album-tile").click();
  await device.id("item-tile").click();
  await expect(device.id("viewer-original")).toBeVisible();
  await device.id("viewer-details").click();
  await expect(device.id("details")).toContainText(photo.name);
  expect(await page.evaluate(() => window.liveUrls.size)).toBeGreaterThan(0);

  for (const pose of [{ y: 1 }, { x: 1 }]) {
    await device.setMotion(pose);
    await page.waitForTimeout(1200);
  }
  await expect(device.id("details")).toBeVisible();
  await lockFaceDown(device);

  await expect(device.text("Locked when the phone faced down.")).toBeVisible();
  await expect(page.locator("img, video, audio, canvas")).toHaveCount(0);
  expect(await page.evaluate(() => [...window.liveUrls])).toEqual([]);
  const tree = await device.devTools.send("Accessibility.getFullAXTree");
  const onPage = {
    place: "the page",
    bytes: Buffer.from((await page.content()) + JSON.stringify(tree)),
  };
  expect(findPlaintext([onPage], [photo, "Imported"])).toEqual([]);
  expect(findPlaintext(await device.stored(), [photo])).toEqual([]);

  await page.keyboard.press("Escape");
  await expect(device.id("lock-screen")).toBeVisible();
  await page.goto("/?screen=Album#imported");
  await expect(device.id("lock-screen")).toBeVisible();
  await page.goBack();
  await expect(device.id("lock-screen")).toBeVisible();
  await page.keyboard.type("25801");
  await page.keyboard.press("Backspace");
  await page.keyboard.press("Enter");
  await expect(device.id("album-tile")).toHaveCount(1);
});

test("a disguise opens first, calculates, and gives way to a long press on its title", async ({
  device,
}) => {
  await startDemo(device);
  await openSecurity(device);
  await expect(device.id("pose")).toHaveText("Face up");
  await device.id("setting-disguise").click();
  await device.id("disguise-option-calculator").click();
  await device.id("confirm").click();
  await expect(device.page).toHaveTitle("Calculator");
  await device.page.reload();

  for (const key of "12×3=") await device.button(key).click();
  await expect(device.id("calculator-display")).toHaveText("36");
  await expect(device.page.locator("body")).not.toContainText(/vault|PIN/iu);
  await device.id("disguise-title").click();
  await expect(device.id("lock-screen")).toBeHidden();
  await device.id("disguise-title").hover();
  await device.page.mouse.down();
  await expect(device.id("lock-screen")).toBeVisible();
  await device.page.mouse.up();
  await unlock(device);

  await device.id("tab-settings").click();
  await device.id("setting-self-check").click();
  await device.id("run-self-check").click();
  await expect(device.text("Passed")).toHaveCount(6);
});

test("a demo becomes an account with its items, locks in the background, and the password resets the PIN", async ({
  device,
}) => {
  await startDemo(device);
  await importPhoto(device);
  await device.id("tab-settings").click();
  await device.id("demo-sign-up").click();
  await device.id("second-auth").waitFor();
  await device.page.keyboard.type("2580\n", { delay: 20 });
  const { email, password, username } = accountOf("ada");
  for (const [id, value] of Object.entries({ email, password, username }))
    await device.id(id).fill(value);
  await expect(device.id("demo-items-move")).toBeChecked();
  await device.id("submit").click();
  await expect(device.id("album-tile")).toHaveAccessibleName("Imported, 1 item, Synced");

  await device.page.evaluate(() => {
    for (const value of ["hidden", "visible"]) {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }
  });
  await device.id("forgot-pin").click();
  for (const [id, value] of Object.entries({ email, password })) await device.id(id).fill(value);
  await device.id("submit").click();
  await enterPin(device, "86420");
  await enterPin(device, "86420");
  await expect(device.id("album-tile")).toHaveCount(1);
});

function trackMedia() {
  const [players, tracks] = [new Set(), new Set()];
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    players.add(this);
    // Looping, so that only the lock can end it.
    this.loop = true;
    return play.call(this);
  };
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (wanted) => {
    const stream = await getUserMedia(wanted);
    for (const track of stream.getTracks()) tracks.add(track);
    return stream;
  };
  window.runningMedia = () => [
    ...[...players].filter((player) => !player.paused).map(() => "player"),
    ...[...tracks].filter((track) => track.readyState === "live").map((track) => track.kind),
  ];
}

test("face down stops a video, the microphone and a voice message", async ({ newDevice }) => {
  const device = await newDevice({ prepare: (page) => page.addInitScript(trackMedia) });
  const running = () => expect.poll(() => device.page.evaluate(() => window.runningMedia()));
  async function lockWhile(kind) {
    await running().toEqual([kind]);
    await lockFaceDown(device);
    await running().toEqual([]);
    await device.page.mouse.up();
    await unlock(device);
  }
  await signUp(device);
  await importAndOpen(device, [await filmClip(device, 1000)]);
  await device.id("item-tile").click();
  await device.id("viewer-play").click();
  await lockWhile("player");

  await openChat(device, "Notes");
  await device.id("record").hover();
  await device.page.mouse.down();
  await expect(device.id("recording")).toContainText(/0:(0[1-9]|[1-5])/u);
  await lockWhile("audio");

  await openChat(device, "Notes");
  await device.id("voice-draft").getByTestId("send").click();
  await device.id("message").getByTestId("voice-play").click();
  await lockWhile("player");
});
