"worklet";

import { blank, decode, encode, sk } from "./easel.ts";
import type { Easel } from "./easel.ts";
import type { Corners, Job, Painting, Point } from "./jobs.ts";

/** The perspective that takes the corners to those of a square of side 1, row by row. */
function ontoSquare([p, q, r, s]: Corners): number[] {
  // First the way from the square to the corners, which has a closed form, then its adjugate.
  const [skewX, skewY] = [p.x - q.x + r.x - s.x, p.y - q.y + r.y - s.y];
  const determinant = (q.x - r.x) * (s.y - r.y) - (s.x - r.x) * (q.y - r.y);
  const g = (skewX * (s.y - r.y) - (s.x - r.x) * skewY) / determinant;
  const h = ((q.x - r.x) * skewY - skewX * (q.y - r.y)) / determinant;
  const [a, b, c] = [q.x - p.x + g * q.x, s.x - p.x + h * s.x, p.x];
  const [d, e, f] = [q.y - p.y + g * q.y, s.y - p.y + h * s.y, p.y];
  const adjugate = [
    [e - f * h, c * h - b, b * f - c * e],
    [f * g - d, a - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ].flat();
  const scale = a * (e - f * h) + b * (f * g - d) + c * (d * h - e * g);
  return adjugate.map((value) => value / scale);
}

export function paintPage(easel: Easel, job: Extract<Job, { kind: "straighten" }>): Painting {
  const image = decode(easel, job.picture);
  const span = (from: Point, to: Point) =>
    Math.hypot((to.x - from.x) * image.width(), (to.y - from.y) * image.height());
  const [a, b, c, d] = job.corners;
  const [width, height] = [(span(a, b) + span(d, c)) / 2, (span(a, d) + span(b, c)) / 2];
  const scale = Math.min(1, job.maxEdge / Math.max(width, height));
  const surface = blank(easel, { width: width * scale, height: height * scale }, "white");
  const canvas = surface.getCanvas();
  canvas.scale(surface.width(), surface.height());
  canvas.concat(easel.skia.Matrix(ontoSquare(job.corners)));
  canvas.scale(1 / image.width(), 1 / image.height());
  canvas.drawImageOptions(image, 0, 0, sk.linear, scale < 0.5 ? sk.mipmaps : sk.noMipmaps);
  return encode(easel, surface);
}
