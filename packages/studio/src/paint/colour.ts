"worklet";

import type { Adjustments, Curves, Edit, Filter } from "./jobs.ts";

const LUMA = [0.2126, 0.7152, 0.0722];

/** What each filter adds to the adjustments. */
export const filters: Record<Filter, Partial<Adjustments>> = {
  none: {},
  vivid: { saturation: 0.4, contrast: 0.2 },
  warm: { warmth: 0.6, saturation: 0.1 },
  cool: { warmth: -0.6 },
  faded: { saturation: -0.35, contrast: -0.4, brightness: 0.1 },
  sepia: { saturation: -1, warmth: 1 },
  mono: { saturation: -1 },
  noir: { saturation: -1, contrast: 0.8, brightness: -0.1 },
};

/** Skia's 4 × 5 matrix for the filter and the adjustments, or null where they change nothing. */
export function colourMatrix({ filter, adjustments }: Edit): number[] | null {
  const amount = (name: keyof Adjustments) => adjustments[name] + (filters[filter][name] ?? 0);
  const [brightness, contrast] = [amount("brightness"), amount("contrast")];
  const [saturation, warmth] = [amount("saturation"), amount("warmth")];
  if (!brightness && !contrast && !saturation && !warmth) return null;
  const colourful = Math.max(0, 1 + saturation);
  const slope = 2 ** (0.7 * contrast);
  const rows = [1 + 0.16 * warmth, 1, 1 - 0.2 * warmth].flatMap((tint, row) => [
    ...LUMA.map(
      (luma, column) => slope * tint * ((1 - colourful) * luma + (row === column ? colourful : 0)),
    ),
    0,
    (1 - slope) / 2 + 0.3 * brightness,
  ]);
  return [...rows, 0, 0, 0, 1, 0];
}

/** A Catmull-Rom spline through the points, for an input from 0 to 1. */
export function curveAt(points: readonly number[], input: number): number {
  const along = input * (points.length - 1);
  const index = Math.min(points.length - 2, Math.floor(along));
  const [from, to] = [points[index] ?? 0, points[index + 1] ?? 1];
  const leaving = (to - (points[index - 1] ?? 2 * from - to)) / 2;
  const arriving = ((points[index + 2] ?? 2 * to - from) - from) / 2;
  const t = along - index;
  const bend = t * (1 - t) * ((1 - t) * (leaving - (to - from)) - t * (arriving - (to - from)));
  return Math.min(1, Math.max(0, from + t * (to - from) + bend));
}

/** 256 outputs each for red, green and blue. */
export function curveTable(curves: Curves): Uint8Array {
  const table = new Uint8Array(3 * 256);
  [curves.red, curves.green, curves.blue].forEach((points, channel) => {
    for (let level = 0; level < 256; level++) {
      const output = curveAt(points, curveAt(curves.all, level / 255));
      table[channel * 256 + level] = Math.round(255 * output);
    }
  });
  return table;
}
