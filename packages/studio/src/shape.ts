import type { Point, Rect, Shape } from "./paint/jobs.ts";

/** The least share of a side that a crop keeps. */
const LEAST = 0.08;

export const whole: Rect = { x: 0, y: 0, width: 1, height: 1 };
export const unshaped: Shape = { turns: 0, mirrored: false, crop: whole };

export const within = (value: number, least = 0, most = 1): number =>
  Math.min(most, Math.max(least, value));

/** A quarter turn clockwise as the user sees it. The crop stays on the same part of the photo. */
export function turn({ turns, mirrored, crop }: Shape): Shape {
  return {
    turns: (turns + (mirrored ? 3 : 1)) % 4,
    mirrored,
    crop: { x: 1 - crop.y - crop.height, y: crop.x, width: crop.height, height: crop.width },
  };
}

export function mirror({ turns, mirrored, crop }: Shape): Shape {
  return { turns, mirrored: !mirrored, crop: { ...crop, x: 1 - crop.x - crop.width } };
}

/** The largest crop in the middle whose width is `ratio` times its height, both as shares. */
export function largestCrop(ratio: number): Rect {
  const [width, height] = ratio > 1 ? [1, 1 / ratio] : [ratio, 1];
  return { x: (1 - width) / 2, y: (1 - height) / 2, width, height };
}

export function moveCrop(crop: Rect, to: Point): Rect {
  return { ...crop, x: within(to.x, 0, 1 - crop.width), y: within(to.y, 0, 1 - crop.height) };
}

/** Drags one corner, named by 0 or 1 on each axis, while the opposite one stays. */
export function dragCorner(crop: Rect, corner: Point, to: Point, ratio: number | null): Rect {
  const fixedX = corner.x ? crop.x : crop.x + crop.width;
  const fixedY = corner.y ? crop.y : crop.y + crop.height;
  const [roomX, roomY] = [corner.x ? 1 - fixedX : fixedX, corner.y ? 1 - fixedY : fixedY];
  let width = within(corner.x ? to.x - fixedX : fixedX - to.x, LEAST, roomX);
  let height = within(corner.y ? to.y - fixedY : fixedY - to.y, LEAST, roomY);
  if (ratio) {
    width = Math.min((width + height * ratio) / 2, roomX, roomY * ratio);
    height = width / ratio;
  }
  const [x, y] = [corner.x ? fixedX : fixedX - width, corner.y ? fixedY : fixedY - height];
  return { x, y, width, height };
}
