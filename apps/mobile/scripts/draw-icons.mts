// Draws the app's icon and its five disguises into assets/icons. Run it after changing a drawing.
import { execFileSync } from "node:child_process";
import { join } from "node:path";

import { chromium } from "@playwright/test";

import grounds from "../plugins/icon-grounds.json" with { type: "json" };

const line = (colour: string, width: number, path: string) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
const disc = (colour: string, x: number, y: number, r: number) =>
  `<circle cx="${x}" cy="${y}" r="${r}" fill="${colour}"/>`;
const box = (colour: string, x: number, y: number, width: number, height: number, r: number) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${r}" fill="${colour}"/>`;
const around = (count: number, shape: string, x = 50, y = 50) =>
  Array.from(
    { length: count },
    (_, index) => `<g transform="rotate(${(index * 360) / count} ${x} ${y})">${shape}</g>`,
  ).join("");

/** On a square of 100. */
const drawings: Record<keyof typeof grounds, string[]> = {
  default: [
    line("#FDFDFC", 5, "M37 44v-8a13 13 0 0 1 26 0v8"),
    box("#FDFDFC", 26, 43, 48, 36, 7),
    disc(grounds.default, 50, 58, 4.6),
    line(grounds.default, 4, "M50 60v8"),
  ],
  calculator: [
    ...[20, 52].map((y) => box("#5C6068", 20, y, 28, 28, 8)),
    box("#5C6068", 52, 20, 28, 28, 8),
    box("#F08A24", 52, 52, 28, 28, 8),
    line(
      "#FFF",
      3,
      "M28 34h12M34 28v12M60 34h12M29.5 61.5l9 9M38.5 61.5l-9 9M60 62.5h12M60 69.5h12",
    ),
  ],
  notes: [
    box("#FFFDF5", 25, 20, 50, 60, 6),
    line("#3D3A33", 3.5, "M34 35h20"),
    line("#B9B4A5", 3, "M34 46h32M34 56h32M34 66h22"),
  ],
  weather: [
    disc("#FFD24A", 39, 41, 12),
    around(8, line("#FFD24A", 3, "M39 24v-4"), 39, 41),
    box("#FFF", 30, 54, 51, 20, 10),
    disc("#FFF", 59, 55, 14),
    disc("#FFF", 45, 57, 8),
  ],
  clock: [
    disc("#FFF", 50, 50, 35),
    around(12, line("#22252B", 1.8, "M50 19.5v3.5")),
    line("#22252B", 3.6, "M36 41l14 9l19-14"),
    line("#E8552F", 1.5, "M50 50l-7 23"),
    disc("#E8552F", 50, 50, 2.8),
  ],
  compass: [
    around(36, line("#8FA5A3", 1.2, "M50 16v3")),
    around(4, line("#FFF", 2.4, "M50 15v6")),
    '<g transform="rotate(40 50 50)"><path d="M50 23l8 27H42z" fill="#EE5A47"/><path d="M50 77l8-27H42z" fill="#FFF"/></g>',
    disc(grounds.compass, 50, 50, 2.6),
  ],
};

const executablePath =
  process.env.CHROMIUM ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();
const browser = await chromium.launch({ executablePath });
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });

async function save(file: string, viewBox: string, ground: string, shapes: string[]) {
  await page.setContent(
    `<body style="margin:0;background:${ground}"><svg style="display:block" viewBox="${viewBox}">${shapes.join("")}</svg>`,
  );
  const path = join(import.meta.dirname, "../assets/icons", file);
  await page.screenshot({ path, omitBackground: true });
}

for (const name of Object.keys(grounds) as (keyof typeof grounds)[]) {
  await save(`${name}.png`, "0 0 100 100", grounds[name], drawings[name]);
  // Android shows only the middle two thirds of an adaptive icon.
  await save(`${name}-mark.png`, "-25 -25 150 150", "transparent", drawings[name]);
}
await browser.close();
