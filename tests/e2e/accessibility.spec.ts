import { AxeBuilder } from "@axe-core/playwright";

import { layoutFaults, settle } from "./accessibility/layout.ts";
import { takeTour } from "./accessibility/tour.ts";
import { defaultPin, expect, signUp, startDemo, test } from "./harness/index.ts";
import { importAndOpen, madePhotos } from "./harness/library.ts";

async function axeFaults(page) {
  // Loading axe takes longer than running it, so the first copy serves the whole tour.
  const axeSource = (await page.evaluate(() => "axe" in window)) ? ";" : undefined;
  // The app has no frames, and the other mode opens a second page for each run.
  const { violations } = await new AxeBuilder({ page, axeSource }).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test("the main screens pass axe, and fit a 320 pt phone in German", async ({ newDevice }, info) => {
  const [bob, device] = await Promise.all([
    newDevice(),
    newDevice({ locale: "de-DE", viewport: { width: 320, height: 568 }, reducedMotion: "reduce" }),
  ]);
  const { page } = device;
  await signUp(bob, "bob");
  await expect(page.locator("html")).toHaveAttribute("lang", "de");

  const faults = [];
  await takeTour(device, {
    friend: "bob",
    clipPath: info.outputPath("clip.mp4"),
    async look(name) {
      await settle(page);
      const found = [...(await layoutFaults(page)), ...(await axeFaults(page))];
      faults.push(...found.map((fault) => `${name}: ${fault}`));
    },
  });
  expect(faults).toEqual([]);
});

const hasFocus = (element) => element === document.activeElement;
const ringWidth = (element) => getComputedStyle(element, "::after").borderTopWidth;

/** Reaches a control with Tab, as it must show, and presses a key on it. */
async function pressOn(target, key) {
  const { keyboard } = target.page();
  for (let presses = 0; !(await target.evaluate(hasFocus)); presses++) {
    expect(presses, "presses of Tab").toBeLessThan(40);
    await keyboard.press("Tab");
  }
  expect(await target.evaluate(ringWidth)).toBe("2px");
  await keyboard.press(key);
}

test("a keyboard alone sets up a vault, works a switch and answers a sheet", async ({ device }) => {
  const { keyboard } = device.page;
  await pressOn(device.id("welcome-demo"), "Enter");
  for (const title of ["Choose a PIN", /again/u]) {
    await expect(device.id("pin-setup").getByRole("heading")).toHaveText(title);
    await keyboard.type(defaultPin);
    await keyboard.press("Enter");
  }
  await pressOn(device.id("skip"), "Space");
  await pressOn(device.id("tab-settings"), "Space");
  await pressOn(device.id("setting-stealth"), "Space");
  await expect(device.id("setting-stealth")).toBeChecked();
  await keyboard.press("Enter");
  await expect(device.id("setting-stealth")).not.toBeChecked();

  const sheet = device.page.getByRole("dialog");
  await pressOn(device.id("setting-theme"), "Enter");
  await expect(sheet).toBeFocused();
  for (let presses = 0; presses < 12; presses++) {
    await keyboard.press("Tab");
    await expect(device.page.locator("[role=main] :focus")).toHaveCount(0);
  }
  await pressOn(device.id("sheet-close"), "Escape");
  await expect(sheet).toBeHidden();
  await expect(device.id("setting-theme")).toBeFocused();
  await keyboard.press("Enter");
  await pressOn(sheet.getByRole("radio", { name: "Pink" }), "Space");
  await expect(device.id("setting-theme")).toContainText("Pink");
});

/** Every place on the screen at which the next sheet is drawn, until it rests. */
async function pathOfSheet(device) {
  await device.page.evaluate(() => {
    const places = (window.sheetPlaces = new Set());
    const watch = () => {
      const top = document.querySelector("[data-testid=sheet-close]")?.getBoundingClientRect().top;
      if (top < innerHeight) places.add(top);
      requestAnimationFrame(watch);
    };
    watch();
  });
  await device.id("add").click();
  await device.page.waitForFunction(() => window.sheetPlaces.size > 0);
  await settle(device.page);
  const places = await device.page.evaluate(() => [...window.sheetPlaces]);
  await device.id("sheet-close").click();
  return places;
}

test("with reduced motion a sheet does not slide, and a wide screen has more columns", async ({
  newDevice,
}) => {
  const device = await newDevice({ reducedMotion: "reduce" });
  await startDemo(device);
  expect(await pathOfSheet(device)).toHaveLength(1);

  await importAndOpen(device, madePhotos(9));
  const columns = () =>
    device
      .id("item-tile")
      .evaluateAll((tiles) => new Set(tiles.map((tile) => tile.getBoundingClientRect().x)).size);
  await expect.poll(columns).toBe(3);
  await device.page.setViewportSize({ width: 1280, height: 800 });
  await expect.poll(columns).toBeGreaterThan(5);
});
