"worklet";

import { blank, decode, encode, sk } from "./easel.ts";
import type { Easel } from "./easel.ts";
import { inPixels } from "./edit.ts";
import type { Job, Painting } from "./jobs.ts";

/** Each photo fills its cell from its middle, undistorted. */
export function paintCollage(easel: Easel, job: Extract<Job, { kind: "collage" }>): Painting {
  const surface = blank(easel, job.size, "white");
  for (const { picture, rect } of job.cells) {
    const image = decode(easel, picture);
    const cell = inPixels(rect, job.size);
    const scale = Math.min(image.width() / cell.width, image.height() / cell.height);
    const [width, height] = [cell.width * scale, cell.height * scale];
    const [x, y] = [(image.width() - width) / 2, (image.height() - height) / 2];
    const mipmaps = scale > 2 ? sk.mipmaps : sk.noMipmaps;
    surface
      .getCanvas()
      .drawImageRectOptions(image, { x, y, width, height }, cell, sk.linear, mipmaps);
  }
  return encode(easel, surface);
}
