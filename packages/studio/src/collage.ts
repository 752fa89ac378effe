import { AppError, limits } from "@photo-vault/core";
import { isProtected } from "@photo-vault/vault";

import { placedNow } from "./capture.ts";
import type { Rect, Size } from "./paint/jobs.ts";
import { whole } from "./shape.ts";
import { develop, paintingFile, renderItem } from "./studio.ts";
import type { Studio } from "./studio.ts";

export type Layout = "grid" | "top" | "side" | "rows" | "columns";

export const collageSizes = {
  square: { width: 3000, height: 3000 },
  portrait: { width: 2700, height: 3600 },
  landscape: { width: 3600, height: 2700 },
} satisfies Record<string, Size>;

export interface Collage {
  itemIds: string[];
  layout: Layout;
  format: keyof typeof collageSizes;
}

/** In pixels, between the photos and around them. */
const GAP = 24;

export function layoutsFor(count: number): Layout[] {
  if (count === 2) return ["columns", "rows"];
  return count <= 4 ? ["grid", "top", "side", "rows", "columns"] : ["grid", "top", "side"];
}

/** Rows of equal height that share out the cells as evenly as they can. */
function inRows(count: number, rows: number, area: Rect): Rect[] {
  const height = area.height / rows;
  return Array.from({ length: rows }, (_, row) => {
    const cells = Math.floor((count + row) / rows);
    const width = area.width / cells;
    const y = area.y + row * height;
    return Array.from({ length: cells }, (__, at) => ({
      x: area.x + at * width,
      y,
      width,
      height,
    }));
  }).flat();
}

const transposed = ({ x, y, width, height }: Rect) => ({
  x: y,
  y: x,
  width: height,
  height: width,
});

function tile(layout: Layout, count: number): Rect[] {
  switch (layout) {
    case "grid":
      return inRows(count, Math.round(Math.sqrt(count)), whole);
    case "rows":
      return inRows(count, count, whole);
    case "columns":
      return inRows(count, 1, whole);
    case "side":
      return tile("top", count).map(transposed);
    case "top": {
      const [rows, height] = count > 5 ? [2, 0.5] : [1, 0.66];
      const rest = inRows(count - 1, rows, { ...whole, y: height, height: 1 - height });
      return [{ ...whole, height }, ...rest];
    }
  }
}

/** Where each photo goes, in the collage's order. */
export function cellsOf({ itemIds, layout, format }: Collage): Rect[] {
  const [gapX, gapY] = [GAP / collageSizes[format].width, GAP / collageSizes[format].height];
  return tile(layout, itemIds.length).map(({ x, y, width, height }) => ({
    x: gapX + x * (1 - gapX),
    y: gapY + y * (1 - gapY),
    width: width * (1 - gapX) - gapX,
    height: height * (1 - gapY) - gapY,
  }));
}

/** Adds the collage as a new item, and returns its id. */
export async function saveCollage(
  studio: Studio,
  collage: Collage,
  { name, albumId }: { name: string; albumId: string },
): Promise<string> {
  const { vault } = studio;
  const count = collage.itemIds.length;
  if (count < 2 || count > limits.collagePhotos) throw new AppError("badCollage");
  const size = collageSizes[collage.format];
  const cells = [];
  let home = albumId;
  for (const [index, rect] of cellsOf(collage).entries()) {
    const item = await vault.items.get(collage.itemIds[index] ?? "");
    // A protected photo must not reach an ordinary album by way of a collage.
    if (isProtected(item.albumId)) home = item.albumId;
    const [width, height] = [item.width ?? 1, item.height ?? 1];
    const cover = Math.max((rect.width * size.width) / width, (rect.height * size.height) / height);
    const edge = Math.ceil(cover * Math.max(width, height));
    cells.push({ rect, picture: (await renderItem(vault, item, edge)).jpeg });
  }
  const painting = await develop(studio, { kind: "collage", size, cells });
  return vault.imports.addMade(paintingFile(name, painting), placedNow(vault, home));
}
