import { AppError, limits, readExactly } from "@photo-vault/core";
import type { Item } from "@photo-vault/vault";

import type { Curves, Edit } from "./paint/jobs.ts";
import { requirePaidPlan } from "./plan.ts";
import { unshaped } from "./shape.ts";
import { develop, paintingFile, renderItem, withShown } from "./studio.ts";
import type { Studio } from "./studio.ts";
import { addVersion, stemOf } from "./versions.ts";

const SKIA_DECODES = new Set(["image/jpeg", "image/png", "image/webp"]);
/** The longest side that a JPEG can have, so nothing is scaled down. */
const ANY_EDGE = 65_500;

const straight = [0, 0.25, 0.5, 0.75, 1];
export const straightCurves: Curves = {
  all: straight,
  red: straight,
  green: straight,
  blue: straight,
};

export const unedited: Edit = {
  shape: unshaped,
  filter: "none",
  adjustments: { brightness: 0, contrast: 0, saturation: 0, warmth: 0 },
  curves: null,
};

/** For values of plain data whose keys are in the same order. */
export const isSame = <Value>(one: Value, other: Value): boolean =>
  JSON.stringify(one) === JSON.stringify(other);

export function checkEditable({ width, height, parts: [part] }: Item): void {
  const tooLarge = (width ?? 0) * (height ?? 0) > limits.editPixels || part.size > limits.editBytes;
  if (tooLarge) throw new AppError("tooLargeToEdit");
}

/** Adds the edit as a new item at full resolution, and returns its id. A PNG stays lossless. */
export async function saveEdit(studio: Studio, item: Item, edit: Edit): Promise<string> {
  const { vault, darkroom } = studio;
  checkEditable(item);
  if (edit.curves) await requirePaidPlan(vault);
  const direct = SKIA_DECODES.has(item.parts[0].mime);
  const mime = direct ? item.parts[0].mime : "image/jpeg";
  const original = direct
    ? await withShown(vault, item, (source) => readExactly(source, 0, source.size))
    : (await renderItem(vault, item, ANY_EDGE)).jpeg;
  const reshaped = isSame(edit.shape, unshaped)
    ? undefined
    : await darkroom.reshape?.(original, mime, edit.shape);
  const painting = await develop(studio, {
    kind: "edit",
    picture: reshaped ?? original,
    edit: reshaped ? { ...edit, shape: unshaped } : edit,
    lossless: mime === "image/png",
  });
  return addVersion(vault, item, paintingFile(stemOf(item), painting));
}
