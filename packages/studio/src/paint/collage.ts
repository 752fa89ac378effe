"worklet";

import { blank, decode, drawScaled, encode, sk } from "./easel.ts";
import type { Easel } from "./easel.ts";
import { inPixels } from "./edit.ts";
import type { Job, Painting } from "./jobs.ts";

/** Each photo fills its cell from its middle, undistorted. */
export function paintCollage(easel: Easel, job: Extract<Job, { kind: "collage" }>): Painting {
  const surface = blank(easel, job.size, "white");
  const canvas = surface.getCanvas();
  for (const { picture, rect } of job.cells) {
    const image = decode(easel, picture);
    const cell = inPixels(rect, job.size);
    const scale = Math.max(cell.width / image.width(), cell.height / image.height());
    const [width, height] = [image.width() * scale, image.height() * scale];
    const [x, y] = [cell.x + (cell.width - width) / 2, cell.y + (cell.height - height) / 2];
    canvas.save();
    canvas.clipRect(cell, sk.intersect, false);
    drawScaled(canvas, image, { x, y, width, height });
    canvas.restore();
  }
  return encode(easel, surface);
}
