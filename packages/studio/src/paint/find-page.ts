"worklet";

import type { Corners, Point, Size } from "./jobs.ts";

const SMALLEST_PAGE = 0.1;
const SMALLEST_PATCH = 0.004;
const ON_EDGE = 0.015;
const LARGEST_PAGE = 0.98;
/** How much of the outline must be paper. Print and pictures take the rest. */
const LEAST_FILL = 0.55;

/** Positive where `point` is to the right of the way from `from` to `to`. */
export function sideOf(from: Point, to: Point, point: Point): number {
  return (to.x - from.x) * (point.y - from.y) - (to.y - from.y) * (point.x - from.x);
}

/** Otsu's method: the level that best splits the picture into dark and light. */
function thresholdOf(levels: Uint8Array): number {
  const counts = new Uint32Array(256);
  let sum = 0;
  for (const level of levels) {
    counts[level] = (counts[level] ?? 0) + 1;
    sum += level;
  }
  let [dark, darkSum, best, threshold] = [0, 0, 0, 255];
  counts.forEach((count, level) => {
    dark += count;
    darkSum += count * level;
    const light = levels.length - dark;
    const spread = dark * light * (darkSum / dark - (sum - darkSum) / light) ** 2;
    if (spread > best) [best, threshold] = [spread, level];
  });
  return threshold;
}

/** Largest first. */
function lightPatches(levels: Uint8Array, width: number): number[][] {
  const threshold = thresholdOf(levels);
  const unseen = levels.map((level) => (level > threshold ? 1 : 0));
  const patches: number[][] = [];
  for (let start = 0; start < unseen.length; start++) {
    if (!unseen[start]) continue;
    const patch: number[] = [];
    const visit = (at: number) => {
      if (!unseen[at]) return;
      unseen[at] = 0;
      patch.push(at);
    };
    visit(start);
    for (const at of patch) {
      if (at % width > 0) visit(at - 1);
      if (at % width < width - 1) visit(at + 1);
      visit(at - width);
      visit(at + width);
    }
    if (patch.length > SMALLEST_PATCH * levels.length) patches.push(patch);
  }
  return patches.sort((one, other) => other.length - one.length);
}

/** Starts at the diagonal extremes, and moves each corner to where it encloses the most. */
function outlineOf(points: Point[]): Corners {
  const best = (score: (point: Point) => number) =>
    points.reduce((leader, point) => (score(point) > score(leader) ? point : leader));
  let [a, c] = [best(({ x, y }) => -x - y), best(({ x, y }) => x + y)];
  let [b, d] = [a, c];
  const leftmost = (from: Point, to: Point) => best((point) => -sideOf(from, to, point));
  for (let round = 0; round < 3; round++) {
    [b, d] = [leftmost(a, c), leftmost(c, a)];
    [a, c] = [leftmost(d, b), leftmost(b, d)];
  }
  return [a, b, c, d];
}

function isOnEdge(outline: Corners, point: Point): boolean {
  return outline.some((from, at) => {
    const to = outline[(at + 1) % 4] ?? from;
    return Math.abs(sideOf(from, to, point)) < ON_EDGE * Math.hypot(to.x - from.x, to.y - from.y);
  });
}

/** The corners of a light sheet on a darker ground, or null where the picture shows none. */
export function findCorners(pixels: Uint8Array, { width, height }: Size): Corners | null {
  // Paper is light in every channel, which a bright wooden table is not.
  const levels = new Uint8Array(width * height).map((_, at) =>
    Math.min(pixels[4 * at] ?? 0, pixels[4 * at + 1] ?? 0, pixels[4 * at + 2] ?? 0),
  );
  const outlineOfPatch = (patch: number[]) =>
    outlineOf(
      patch.map((at) => ({
        x: ((at % width) + 0.5) / width,
        y: (Math.floor(at / width) + 0.5) / height,
      })),
    );
  const [largest, ...others] = lightPatches(levels, width);
  if (!largest) return null;
  let corners = outlineOfPatch(largest);
  let paper = largest.length;
  // A letterhead's band cuts a page in two. Parts of one sheet share its edges; a cup beside it does not.
  for (const patch of others) {
    const both = [...corners, ...outlineOfPatch(patch)];
    const joined = outlineOf(both);
    if (!both.every((corner) => isOnEdge(joined, corner))) continue;
    corners = joined;
    paper += patch.length;
  }
  const [a, b, c, d] = corners;
  const area = (sideOf(a, b, c) + sideOf(a, c, d)) / 2;
  const fill = paper / levels.length / area;
  return area > SMALLEST_PAGE && area < LARGEST_PAGE && fill > LEAST_FILL ? corners : null;
}
