import type { Sticker } from "./jobs.ts";

const DISC = "M50 2a48 48 0 1 0 0 96a48 48 0 1 0 0-96z";
const GRIN = "M27 60h46a23 21 0 0 1-46 0z";
const [INK, YELLOW] = ["#141414", "#FFC933"];

/** Opaque shapes, 100 high, as SVG paths with their colours. */
export const stickers: Record<Sticker, { width: number; shapes: [string, string][] }> = {
  heart: {
    width: 100,
    shapes: [
      [
        "M50 94C20 70 2 54 2 33C2 18 14 7 28 7C37 7 45 12 50 20C55 12 63 7 72 7C86 7 98 18 98 33C98 54 80 70 50 94z",
        "#E5384F",
      ],
    ],
  },
  star: {
    width: 100,
    shapes: [["M50 3L65 34L99 39L74 63L80 97L50 81L20 97L26 63L1 39L35 34z", YELLOW]],
  },
  smile: {
    width: 100,
    shapes: [
      [DISC, YELLOW],
      [`M35 30a6 8 0 1 0 0 16a6 8 0 1 0 0-16zM65 30a6 8 0 1 0 0 16a6 8 0 1 0 0-16z${GRIN}`, INK],
    ],
  },
  shades: {
    width: 100,
    shapes: [
      [DISC, YELLOW],
      [`M10 31h80v7a17 16 0 0 1-34 0h-12a17 16 0 0 1-34 0z${GRIN}`, INK],
    ],
  },
  arrow: { width: 100, shapes: [["M2 36h50V10L98 50L52 90V64H2z", "#E5384F"]] },
  tick: {
    width: 100,
    shapes: [
      [DISC, "#2E9E5B"],
      ["M24 52l8-8l11 11l25-25l8 8l-33 33z", "#FFFFFF"],
    ],
  },
  bar: { width: 360, shapes: [["M0 0h360v100H0z", INK]] },
};
