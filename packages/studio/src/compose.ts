import { sourceOf } from "@photo-vault/core";
import { outgoingFiles } from "@photo-vault/vault";
import type { Item, SharedFile } from "@photo-vault/vault";

import type { Marks } from "./paint/jobs.ts";
import { develop, renderItem, withShown } from "./studio.ts";
import type { Studio } from "./studio.ts";

const SENT_EDGE = 4096;

export const unmarked: Marks = { strokes: [], stamps: [] };

export const isMarked = ({ strokes, stamps }: Marks): boolean => strokes.length + stamps.length > 0;

/** Make a preview from these. The item's own would show what the marks cover. */
export interface Composed {
  files: [SharedFile, ...SharedFile[]];
}

/** What to send. A marked photo is a new file, so it has no metadata and no Live Photo's clip. */
export async function compose(
  studio: Studio,
  item: Item,
  marks: Marks,
  { clean = true } = {},
): Promise<Composed> {
  const { vault } = studio;
  if (!isMarked(marks)) {
    const files = await withShown(vault, item, () => outgoingFiles(vault, item, { clean }));
    return { files };
  }
  const { jpeg } = await renderItem(vault, item, SENT_EDGE);
  const { bytes, mime } = await develop(studio, { kind: "flatten", picture: jpeg, marks });
  const open = async () => sourceOf(bytes);
  return {
    files: [{ name: "photo.jpg", mime, role: "original", size: bytes.length, open }],
  };
}
