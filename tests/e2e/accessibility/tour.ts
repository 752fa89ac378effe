import { readFileSync } from "node:fs";

import { expect } from "@playwright/test";

import { addContact, say } from "../harness/chat.ts";
import { confirmPin, lockFaceDown } from "../harness/defences.ts";
import type { Device } from "../harness/device.ts";
import { addDocuments, dropFiles, makePdfFile } from "../harness/documents.ts";
import { accountOf, enterPin, unlock } from "../harness/steps.ts";
import { drawJpeg, ffmpeg } from "../harness/studio.ts";

/** Walks by test ids alone, so it works in any language. */
class Tour {
  readonly device: Device;
  private readonly look: (name: string) => Promise<unknown>;

  constructor(device: Device, look: Tour["look"]) {
    this.device = device;
    this.look = look;
  }

  async tap(...ids: string[]): Promise<void> {
    for (const id of ids) await this.device.id(id).last().click();
  }

  /** Takes a look once `sign` shows. */
  async see(name: string, sign: string): Promise<void> {
    await expect(this.device.id(sign).first()).toBeVisible();
    await this.look(name);
  }

  /** Opens a screen, takes a look and goes back. */
  async visit(name: string, door: string, sign: string): Promise<void> {
    await this.tap(door);
    await this.see(name, sign);
    await this.tap("back");
  }

  /** Opens a sheet, takes a look and closes it. */
  async peek(name: string, door: string): Promise<void> {
    await this.tap(door);
    await this.see(name, "sheet-close");
    await this.tap("sheet-close");
  }
}

const photos = () =>
  Array.from({ length: 5 }, (_, seed) =>
    drawJpeg(`IMG_${seed}.jpg`, `gradients=size=640x480:seed=${seed + 1}`),
  );

async function signingUp(tour: Tour) {
  const { device } = tour;
  await tour.see("Welcome", "welcome-screen");
  await tour.visit("Sign in", "welcome-sign-in", "email");
  await tour.tap("welcome-sign-up", "submit");
  await tour.see("Sign up, with errors", "username");
  for (const [id, text] of Object.entries(accountOf("ada"))) await device.id(id).fill(text);
  await tour.tap("submit");
  await tour.see("PIN Setup", "pin-setup");
  await enterPin(device);
  await enterPin(device);
  await tour.see("Decoy offer", "add-decoy");
  await tour.tap("skip");
  await tour.see("Empty vault", "import");
}

async function importing(tour: Tour, clipPath: string) {
  const { device } = tour;
  await tour.tap("add");
  await tour.see("Add menu", "new-album");
  await tour.tap("new-album");
  await device.id("prompt").fill("Sommer in Paris");
  await tour.see("New album", "prompt");
  await tour.tap("confirm", "album-tile");
  ffmpeg(["-f", "lavfi", "-i", "testsrc2=320x240:d=3", "-pix_fmt", "yuv420p", "-g", "9", clipPath]);
  await device.addToGallery([...photos(), { name: "clip.mp4", bytes: readFileSync(clipPath) }]);
  await tour.tap("import", "gallery-select-all");
  await tour.see("Gallery", "gallery-tile");
  await tour.tap("gallery-import");
  await tour.see("Removal question", "remove-originals");
  await tour.tap("remove-originals");
  await tour.see("Removal summary", "removal-summary");
  await tour.tap("import-done");
}

async function browsing(tour: Tour) {
  const { device } = tour;
  await tour.see("Album", "item-tile");
  await tour.peek("Album menu", "album-more");
  await tour.tap("album-more");
  await tour.peek("Share album", "album-share");
  await tour.tap("filter-videos");
  await expect(device.id("item-tile")).toHaveCount(1);
  await tour.tap("item-tile", "viewer-play");
  await tour.see("Video", "video-seek");
  await tour.tap("action-more");
  await tour.visit("Trim", "action-trim", "trim-part");
  await tour.tap("back", "filter-photos");
  await expect(device.id("item-tile")).toHaveCount(5);
  await tour.tap("item-tile");
  await tour.see("Viewer", "viewer-original");
  await tour.peek("Details", "viewer-details");
  await tour.tap("action-more", "action-edit");
  await tour.see("Editor", "picture");
  for (const tool of ["crop", "adjust", "curves"]) {
    await tour.tap(`tool-${tool}`);
    await tour.see(`Editor, ${tool}`, "picture");
  }
  await tour.tap("back", "back", "select", "item-tile");
  await tour.see("Selection", "action-delete");
  await tour.tap("action-delete", "back");
  await tour.see("Vault", "album-tile");
  await tour.visit("Trash", "open-trash", "item-tile");
}

async function making(tour: Tour) {
  await tour.tap("add");
  await tour.visit("Camera", "add-camera", "shutter");
  await tour.tap("add");
  await tour.visit("Scanner", "add-scan", "shutter");
  await tour.tap("add", "add-collage");
  const tiles = tour.device.id("item-picker").getByTestId("item-tile");
  for (const index of [0, 1]) await tiles.nth(index).click();
  await tour.see("Picker", "picker-done");
  await tour.tap("picker-done");
  await tour.see("Collage", "collage-cell");
  await tour.tap("studio-save");
  await expect(tour.device.id("collage")).toBeHidden();
  await tour.tap("back");
}

async function filing(tour: Tour) {
  const pdf = await makePdfFile("Mietvertrag.pdf");
  await tour.tap("tab-documents");
  await addDocuments(tour.device, [pdf]);
  await tour.see("Documents", "file-row");
  await tour.tap("file-row");
  await tour.see("Document", "pdf-page");
  await tour.peek("Expiry", "expiry");
  await tour.tap("back");
  await dropFiles(tour.device, [pdf]);
  await tour.see("Shared in", "share-in-file");
  await tour.tap("share-in-discard");
  await tour.see("Question", "confirm");
  await tour.tap("confirm");
}

async function chatting(tour: Tour, friend: string) {
  const { device } = tour;
  await tour.tap("tab-chats");
  await tour.visit("Add contact", "add-contact", "my-code");
  await addContact(device, friend);
  await say(device, "Die Fotos vom Wochenende sind da. Soll ich sie dir schicken?");
  await tour.peek("Message menu", "message");
  await tour.tap("record");
  await expect(device.id("recording")).toContainText(/0:(?!00)/u);
  await tour.tap("record", "attach", "attach-photos");
  await device.id("item-picker").getByTestId("item-tile").first().click();
  await tour.tap("picker-done");
  await tour.see("Photo Compose", "picture");
  await tour.tap("compose-send");
  await tour.see("Conversation", "message-picture");
  await tour.tap("conversation-menu");
  await tour.see("Conversation menu", "open-profile");
  await tour.visit("Profile", "open-profile", "verification");
  await tour.tap("back");
  await tour.see("Chats", "chat-row");
}

async function settings(tour: Tour) {
  await tour.tap("tab-settings");
  await tour.see("Settings", "setting-security");
  await tour.peek("Themes", "setting-theme");
  await tour.visit("Plan", "setting-plan", "current-plan");
  await tour.visit("Devices", "setting-devices", "devices-screen");
  await tour.tap("setting-account");
  await tour.see("Account", "recovery-key");
  await tour.tap("recovery-key", "recovery-show");
  await tour.see("Second authentication", "second-auth");
  await confirmPin(tour.device);
  await tour.see("Recovery key", "recovery-key-text");
  await tour.tap("back", "back", "setting-security");
  await tour.see("Security", "setting-face-down");
  await tour.peek("Disguises", "setting-disguise");
  await lockFaceDown(tour.device);
  await tour.see("Lock", "lock-screen");
  await unlock(tour.device);
}

interface TourOptions {
  /** The name of an account that exists. */
  friend: string;
  /** Where a video may be written. */
  clipPath: string;
  look: (name: string) => Promise<unknown>;
}

/** Takes a new user through the main screens and sheets, and calls `look` on each. */
export async function takeTour(device: Device, { friend, clipPath, look }: TourOptions) {
  const tour = new Tour(device, look);
  await signingUp(tour);
  await importing(tour, clipPath);
  await browsing(tour);
  await making(tour);
  await filing(tour);
  await chatting(tour, friend);
  await settings(tour);
}
