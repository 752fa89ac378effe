import { execFileSync } from "node:child_process";

import { chromium, type CDPSession, type Locator, type Page } from "@playwright/test";

import { readBrowserStorage } from "./browser-storage.ts";
import { addToGallery, galleryFolder, galleryPickerScript, listGallery } from "./gallery.ts";
import type { Stored, TestFile } from "./plaintext.ts";

export interface DeviceOptions {
  /** False: the browser refuses persistent storage. */
  durable?: boolean;
  /** False: the browser refuses the camera and the microphone. */
  camera?: boolean;
  locale?: string;
  timezoneId?: string;
  colorScheme?: "light" | "dark";
  reducedMotion?: "reduce";
  viewport?: { width: number; height: number };
  /** More Chromium switches. */
  args?: string[];
  /** Runs before the app first loads: the place for `page.clock.install` and init scripts. */
  prepare?: (page: Page) => Promise<unknown>;
}

const switches = [
  "--disable-quic",
  "--no-first-run",
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
  "--use-fake-device-for-media-stream",
  "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
];

const sensors = ["accelerometer", "linear-acceleration", "gyroscope"] as const;
const gravity = 9.80665;

const findChromium = () =>
  process.env.CHROMIUM ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();

/** One browser profile the size of a phone, with a gallery, a camera and motion sensors. */
export class Device {
  /** Uncaught errors and requests to other origins. A test fails unless this ends empty. */
  readonly faults: string[] = [];
  readonly page: Page;
  readonly devTools: CDPSession;

  private constructor(page: Page, devTools: CDPSession, origin: string) {
    this.page = page;
    this.devTools = devTools;
    page.context().on("weberror", (event) => this.faults.push(String(event.error().stack)));
    page.context().on("request", (request) => {
      const url = new URL(request.url());
      if (url.protocol.startsWith("http") && url.origin !== origin) this.faults.push(url.href);
    });
  }

  static async open(profile: string, origin: string, options: DeviceOptions = {}): Promise<Device> {
    const { durable = true, camera = true, args = [], prepare, ...settings } = options;
    const cameraAnswer = camera ? "--use-fake-ui-for-media-stream" : "--deny-permission-prompts";
    const context = await chromium.launchPersistentContext(profile, {
      executablePath: findChromium(),
      // In a locale without UTF-8, Chromium drops a download's name unless it is ASCII.
      env: { ...process.env, LC_ALL: "C.UTF-8" },
      args: [...switches, cameraAnswer, ...args],
      baseURL: origin,
      viewport: { width: 390, height: 844 },
      locale: "en-GB",
      ...settings,
    });
    context.setDefaultTimeout(Number(process.env.E2E_WAIT_MS ?? 60_000));
    await context.addInitScript(galleryPickerScript);
    const page = context.pages()[0] ?? (await context.newPage());
    const device = new Device(page, await context.newCDPSession(page), origin);
    if (durable) await device.setPermission("persistent-storage", "granted");
    for (const type of sensors) {
      await device.devTools.send("Emulation.setSensorOverrideEnabled", { type, enabled: true });
    }
    await device.setMotion({ z: 1 });
    await prepare?.(page);
    await page.goto("/");
    return device;
  }

  /** What is on show with this test id, leaving out screens further back in the stack. */
  id(testId: string): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  /** By the name that the Permissions API uses. */
  async setPermission(name: string, setting: "granted" | "denied"): Promise<void> {
    await this.devTools.send("Browser.setPermission", { permission: { name }, setting });
  }

  /** In g, with z = 1 when the screen faces up. The reading holds until the next one. */
  async setMotion({ x = 0, y = 0, z = 0 }): Promise<void> {
    for (const type of sensors) {
      const scale = type === "accelerometer" ? gravity : 0;
      const reading = { xyz: { x: x * scale, y: y * scale, z: z * scale } };
      await this.devTools.send("Emulation.setSensorOverrideReadings", { type, reading });
    }
  }

  setOffline(offline: boolean): Promise<void> {
    return this.page.context().setOffline(offline);
  }

  addToGallery(files: TestFile[]): Promise<void> {
    return addToGallery(this.page, files);
  }

  galleryNames(): Promise<string[]> {
    return listGallery(this.page);
  }

  /** All that the app has stored in this browser. */
  stored(): Promise<Stored[]> {
    return readBrowserStorage(this.page, galleryFolder);
  }

  close(): Promise<void> {
    return this.page.context().close();
  }
}
