"worklet";

import type { SkSurface } from "@shopify/react-native-skia";

import { colourMatrix, curveTable } from "./colour.ts";
import { blank, decode, encode, imageOf, pixelsOf, sizeOf, sk } from "./easel.ts";
import type { Easel } from "./easel.ts";
import type { Curves, Job, Painting, Rect, Size } from "./jobs.ts";

const STRIP_ROWS = 256;

export function turned({ width, height }: Size, turns: number): Size {
  return turns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** In whole pixels, so that cropping blurs nothing. */
export function inPixels(rect: Rect, { width, height }: Size): Rect {
  const x = Math.min(width - 1, Math.round(rect.x * width));
  const y = Math.min(height - 1, Math.round(rect.y * height));
  return {
    x,
    y,
    width: Math.max(1, Math.min(width - x, Math.round(rect.width * width))),
    height: Math.max(1, Math.min(height - y, Math.round(rect.height * height))),
  };
}

/** Skia offers no lookup filter here. Strips keep the copies small. */
function applyCurves(easel: Easel, surface: SkSurface, curves: Curves): void {
  const table = curveTable(curves);
  const paint = easel.own(easel.skia.Paint());
  paint.setBlendMode(sk.replace);
  for (let y = 0; y < surface.height(); y += STRIP_ROWS) {
    const size = { width: surface.width(), height: Math.min(STRIP_ROWS, surface.height() - y) };
    const before = surface.makeImageSnapshot({ x: 0, y, ...size });
    const pixels = pixelsOf(before);
    before.dispose();
    for (let at = 0; at < pixels.length; at += 4) {
      pixels[at] = table[pixels[at] ?? 0] ?? 0;
      pixels[at + 1] = table[256 + (pixels[at + 1] ?? 0)] ?? 0;
      pixels[at + 2] = table[512 + (pixels[at + 2] ?? 0)] ?? 0;
    }
    const after = imageOf(easel, pixels, size);
    surface.getCanvas().drawImage(after, 0, y, paint);
    after.dispose();
  }
}

export function paintEdit(easel: Easel, job: Extract<Job, { kind: "edit" }>): Painting {
  const { skia, own } = easel;
  const { shape, curves } = job.edit;
  const image = decode(easel, job.picture);
  const frame = turned(sizeOf(image), shape.turns);
  const crop = inPixels(shape.crop, frame);
  const surface = blank(easel, crop, job.lossless ? "transparent" : "white");
  const paint = own(skia.Paint());
  paint.setAntiAlias(false);
  const matrix = colourMatrix(job.edit);
  if (matrix) paint.setColorFilter(own(skia.ColorFilter.MakeMatrix(matrix)));

  const canvas = surface.getCanvas();
  canvas.save();
  canvas.translate(frame.width / 2 - crop.x, frame.height / 2 - crop.y);
  if (shape.mirrored) canvas.scale(-1, 1);
  canvas.rotate(90 * shape.turns, 0, 0);
  canvas.translate(-image.width() / 2, -image.height() / 2);
  canvas.drawImageOptions(image, 0, 0, sk.nearest, sk.noMipmaps, paint);
  canvas.restore();

  if (curves) applyCurves(easel, surface, curves);
  return encode(easel, surface, job.lossless);
}
