import { createRequire } from "node:module";

import { imageOf } from "../paint/easel.ts";
import type { Tools } from "../paint/easel.ts";
import { paint } from "../paint/paint.ts";
import type { Darkroom } from "../studio.ts";

const require = createRequire(import.meta.url);

async function start(): Promise<Tools> {
  const { JsiSkApi } = require("@shopify/react-native-skia/lib/commonjs/skia/web");
  const skia = JsiSkApi(await require("canvaskit-wasm/full")());
  // Node has no fonts, so a line of text is a white block.
  const letter: Tools["letter"] = (text, height) => {
    const width = (text.length * height) / 2;
    return imageOf({ skia }, new Uint8Array(4 * width * height).fill(255), { width, height });
  };
  return { skia, letter };
}

let starting: Promise<Tools> | undefined;

/** The Skia that browsers run, started on first use. */
export const nodeTools = () => (starting ??= start());

export const nodeDarkroom: Darkroom = { paint: async (job) => paint(await nodeTools(), job) };
