import { sourceOf } from "@photo-vault/core";
import type { Previews } from "@photo-vault/vault";

import { holds, pattern, same } from "./check.ts";
import type { Contract } from "./check.ts";

export interface PreviewsSubject {
  previews: Previews;
  /** A JPEG of 400 by 300 pixels. */
  photo: Uint8Array;
}

export const previewsContract: Contract<PreviewsSubject> = {
  async "fits a photo into the edge as a JPEG, and leaves the source open"({ previews, photo }) {
    let closed = false;
    const source = { ...sourceOf(photo.slice()), close: async () => void (closed = true) };
    const rendering = await previews.render(source, "image/jpeg", 100);
    holds(rendering, "a JPEG has a preview");
    same([rendering.width, rendering.height, closed], [100, 75, false]);
    same([...rendering.jpeg.subarray(0, 2)], [0xff, 0xd8]);
  },

  async "answers null for what it cannot decode"({ previews }) {
    for (const mime of ["image/jxl", "application/octet-stream"]) {
      same(await previews.render(sourceOf(pattern(500)), mime, 100), null);
    }
  },
};
